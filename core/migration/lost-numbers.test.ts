import { printPage } from "@/domain/reports/print-page";
import { showReport } from "@/domain/reports/report";
import released from "@/testing/fixtures/reports-1.1.0.json";

import { parseStoredReport } from "./upgrade-report";

const opened = (json) => showReport(parseStoredReport(json), 3);

test("a released result whose variance limit overflowed opens, with its other figures", () => {
  const shown = opened(released.varianceOverflow);
  // 1e298 / qchisq(1 - 5e-6, 1)
  expect(shown.tables[2].rows[0]).toEqual(["Variance", "1.00e298", "4.80e296", "out of range"]);
  expect(shown.charts).toEqual(released.varianceOverflow.charts);
  expect(printPage(shown)).not.toMatch(/NaN|Infinity|null/);
});

test("a released result whose chart lost a number opens without that chart", () => {
  const stored = released.boxWithoutWhiskers;
  expect(parseStoredReport(stored)).toEqual({ ...stored, charts: [] });
});

test("a released caution opens as the note that it was", () => {
  expect(parseStoredReport(released.cautionAsNote)).toStrictEqual(released.cautionAsNote);
  expect(opened(released.cautionAsNote).notes).toEqual([expect.stringMatching(/^Value 6, 28.9/)]);
});

test("a lost figure among the params or in the list line reads as out of range", () => {
  const lost = { params: [["s", { value: null, format: "exact" }]], headline: ["s ", null] };
  expect(parseStoredReport({ ...released.cautionAsNote, ...lost })).toMatchObject({
    params: [["s", "out of range"]],
    headline: ["s ", "out of range"],
  });
});

test.each([{ tables: null }, { tables: [null] }, { title: null }, { charts: [{ kind: "box" }] }])(
  "other damage is still refused: %j",
  (damage) => expect(() => parseStoredReport({ ...released.cautionAsNote, ...damage })).toThrow(),
);
