import * as fc from "fast-check";

import { intervalChart } from "@/domain/charts/interval-chart";
import { pairingOf } from "@/domain/pairing";
import { joinReports } from "@/domain/reports/join-reports";
import { reportSchema, showLine, showReport } from "@/domain/reports/report";
import { summarize } from "@/math";
import { assertProperty } from "@/testing/assertions";

import { testResult } from "./hypothesis";
import { LEVEL_RULE } from "./input-rules";
import { intervalContext, intervalResult } from "./interval-result";
import { limitCells, limitsLine } from "./limits";
import { spreadReport } from "./spread-intervals";
import { comparisonStudy, proportionStudy, sampleProvenance, sampleStudy } from "./study";

const choices = { confidence: 0.95, side: "twoSided", sigma: null };
const sample = (name, values) => ({
  name,
  values,
  n: values.length,
  fileId: null,
  gaps: [],
  excluded: [],
});
const intervalOf = (study, more) =>
  intervalResult(
    study,
    { ...choices, ...more },
    intervalContext(study, (i) => i),
  );
const testOf = (study, about, nullValue) =>
  testResult(study, { about, nullValue, alternative: "twoSided", alpha: 0.05, sigma: null });
const ofValues = (values) =>
  sampleStudy(sampleProvenance("S", values.length), { values, summary: summarize(values) });
const show = (line) => showLine(line, 3);

function compared(a, b, paired) {
  const samples = [sample("A", a), sample("B", b)];
  return comparisonStudy(samples, paired ? pairingOf(samples, "comparison") : null);
}

test("a sample of 0s and 1s also gets Wilson's interval", () => {
  const { others } = intervalOf(ofValues([...Array(42).fill(1), ...Array(108).fill(0)]));
  expect([others[0].label, show(others[0].limits)]).toEqual([
    "As a proportion (Wilson)",
    "[0.214, 0.357]",
  ]);
});

test("the skew caution points to the line that allows for skew", () => {
  const { caution, others } = intervalOf(ofValues([1, 1, 1, 2, 2, 2, 3, 3, 4, 5, 7, 9, 13, 17]));
  expect([show(caution.text), others[0].label]).toEqual([
    expect.stringContaining("allows for skew"),
    "Allowing for skew",
  ]);
});

test("zero variance in a comparison gives a sound answer or a reason", () => {
  // One-sample t of 1, 2, 3 about 5: 3 ± 4.303 / √3.
  expect(show(intervalOf(compared([5, 5, 5], [1, 2, 3])).limits)).toBe("[0.516, 5.484]");
  const flat = compared([5, 5], [2, 2, 2]);
  expect(show(intervalOf(flat).limits)).toBe("[3.000, 3.000]");
  expect(testOf(flat, "difference", 0).report.tables[0].rows).toEqual([
    ["No test", "zero variance"],
  ]);
  const shifted = compared([0.3, 1.4, 2.7], [0.2, 1.3, 2.6], true);
  expect(show(intervalOf(shifted).caution.text)).toMatch("differences are equal");
});

test("with few successes expected, the exact p decides", () => {
  // P(X ≥ 2) for 10 trials at 0.03 is 0.0345, and twice that is above α. The z test's p is 0.0016.
  const { line, report } = testOf(proportionStudy({ successes: 2, n: 10 }), "proportion", 0.03);
  expect(show(line)).toMatch("exact p = 0.0690");
  expect(report.tables[0].rows.at(-1)).toEqual(["Decision", { rejected: false }]);
});

test("both limits are in one notation", () => {
  const shown = (lower, upper) =>
    show(limitsLine(limitCells({ lower, upper, resolution: (upper - lower) / 2 })));
  expect(shown(9.51e-5, 1.23e-4)).toBe("[0.0000951, 0.000123]");
  expect(shown(9e14, 2e15)).toBe("[9.00e14, 2.00e15]");
});

test.each([
  ["96", 0.96],
  ["99,9 %", 0.999],
  ["0.9", 0.9],
  ["99.999", 0.99999],
  ["49", undefined],
  ["100", undefined],
])("the level %p is %p", (text, level) => expect(LEVEL_RULE.safeParse(text).data).toBe(level));

test("any study, level and side gives a report that can be stored, and a chart with no NaN", () => {
  const values = fc.array(
    fc.oneof(fc.integer({ min: 0, max: 1 }), fc.double({ min: -1e150, max: 1e150, noNaN: true })),
    { minLength: 2, maxLength: 8 },
  );
  const level = fc.constantFrom(0.5, 0.9, 0.96, 0.99999);
  const colors = new Proxy({}, { get: () => "x" });
  assertProperty(
    fc.property(
      values,
      values,
      level,
      fc.constantFrom("twoSided", "less", "greater"),
      (a, b, confidence, side) => {
        const studies = [
          ofValues(a),
          compared(a, b),
          compared(a, [...a].reverse(), true),
          proportionStudy({ successes: a.length - 2, n: 6 }),
        ];
        for (const study of studies) {
          const { report, line, plot } = intervalOf(study, { confidence, side });
          const whole = joinReports([
            report,
            spreadReport(study, confidence),
            testOf(study, "difference", 0.5).report,
          ]);
          const stored = reportSchema.parse(JSON.parse(JSON.stringify(whole)));
          const text =
            JSON.stringify(showReport(stored, 3)) +
            show(line) +
            intervalChart(plot).draw(300, { colors, fonts: colors });
          expect(text).not.toMatch(/NaN|Infinity|undefined/);
        }
      },
    ),
  );
});

test("the lines of a paired comparison state how its rows were chosen, as its page does", () => {
  const samples = [
    { ...sample("A", [1, 2, 4, 8, 9]), fileId: "f", gaps: [2, 1], excluded: [0] },
    { ...sample("B", [3, 1, 5, 2, 7]), fileId: "f", gaps: [5, 1] },
  ];
  const study = comparisonStudy(samples, pairingOf(samples, "comparison"));
  for (const { line, report } of [intervalOf(study), testOf(study, "difference", 0)]) {
    expect(show(line)).toMatch(/, n = 3 pairs, 3 of 6 rows dropped, value 1 \(1\) of A excluded$/);
    expect(showReport(report, 3).subtitle).toContain("Rows dropped:\u00a03 of 6");
  }
  expect(show(intervalOf(compared([1, 2, 4], [3, 1, 5], true)).line)).toMatch(
    /, n = 3 pairs, paired by position$/,
  );
});
