import type { SampleRecord } from "@/domain/records/index-records";
import { reportSchema, showLine, showReport } from "@/domain/reports/report";
import { sampleColumn } from "@/domain/tables/column";
import { runToEnd } from "@/math";

import { scaleResult } from "./scale-result";
import { scaleScores } from "./scale-score";
import { studyScale } from "./scale-study";

function resultOf(columns, { reversed = [], range = {}, excluded = [] } = {}) {
  const items = Object.entries<number[]>(columns).map(([name, cells], i) => {
    const n = cells.filter((x) => x === x).length;
    const record = { id: name, name, n, tableId: "t", excluded: i === 0 ? excluded : [] };
    return {
      column: sampleColumn(record as SampleRecord, cells),
      reversed: reversed.includes(name),
    };
  });
  return scaleResult(runToEnd(studyScale(items, range)), 0.95);
}

const a = [1, 2, 3, 4, 5, 3];
const b = [2, 1, 3, 5, 4, 3];
const c = [5, 3, 4, 2, 1, 2];

test("an unreversed item is named in the headline, the notes and the copied line", () => {
  const { report, line } = resultOf({ a, b, c });
  for (const text of [showLine(report.headline, 3), report.notes[0], showLine(line, 3)]) {
    expect(text).toContain("c runs against the rest");
  }
  const mended = resultOf({ a, b, c }, { reversed: ["c"] });
  expect(mended.opposition).toBeNull();
  // The squared loading of a would be r(a, b)·r(a, c)/r(b, c), which is above 1.
  expect(mended.cautions).toEqual([expect.stringContaining("Heywood")]);
  expect(mended.report.params).toContainEqual(["Reversed", "c, on 1 to 5"]);
});

test("a constant item has reasons in place of figures, in a report that can be stored", () => {
  const { report, cautions } = resultOf({ a, b, same: a.map(() => 3) });
  expect(cautions).toEqual([expect.stringContaining("the same answer to same")]);
  expect(reportSchema.parse(JSON.parse(JSON.stringify(report)))).toEqual(report);
  expect(showReport(report, 3).tables[1].rows[2]).toEqual([
    "same",
    "none (zero variance)",
    "0.889",
  ]);
});

test("a stray code shows as a range that differs, until it is excluded", () => {
  const columns = { coded: [1, 2, 3, 4, 5, 99], b };
  expect(resultOf(columns).cautions[0]).toContain("b has 1 to 5, and coded has 1 to 99");
  const { cautions, rows } = resultOf(columns, { excluded: [5] });
  expect(cautions).toEqual([]);
  expect(rows).toBe("5 of 6 rows complete, row 6 (99) of coded excluded");
});

test.each([
  [{ a, turned: a.map((x) => 6 - x) }, {}, "cancel each other out"],
  [{ a, few: [1, 2, NaN, NaN, NaN, NaN] }, {}, "Fewer than 3 rows"],
  [{ a, b }, { min: 6 }, "must be below the highest"],
])("a scale with no α says why", (columns, range, reason) => {
  expect(() => resultOf(columns, { range })).toThrow(reason);
});

test("a slip does not stretch the range on which a score's items are reversed", () => {
  const answers = [
    [1, 2, 5, 4],
    [5, 4, 1, 2],
    [1, 33, 5, 3],
  ];
  const columns = answers.map((cells, i) => ({
    record: { name: `A${i + 1}` },
    cells,
    excluded: [],
  }));
  const items = columns.map((_, i) => ({ sampleId: `${i}`, reversed: i === 1 }));
  const recipe = { kind: "scale", items, range: null, score: "sum", leastShare: 1 };
  expect(() => scaleScores(recipe, columns)).toThrow("“A3” has 33 in row 2");
  columns[2].excluded = [1];
  expect(scaleScores(recipe, columns)).toEqual([3, NaN, 15, 11]);
});
