import * as fc from "fast-check";

import { intervalChart } from "@/domain/charts/interval-chart";
import { joinReports } from "@/domain/reports/join-reports";
import { reportSchema, showLine, showReport } from "@/domain/reports/report";
import { alignSamples } from "@/domain/tables/alignment";
import { summarize } from "@/math";
import { assertProperty } from "@/testing/assertions";

import { testResult } from "./hypothesis";
import { LEVEL_RULE } from "./input-rules";
import { intervalContext, intervalResult } from "./interval-result";
import { limitCells, limitsLine } from "./limits";
import { spreadReport } from "./spread-intervals";
import { comparisonStudy, sampleProvenance, sampleStudy } from "./study";
import { meanStudy, proportionStudy } from "./summary-studies";

const choices = { confidence: 0.95, side: "twoSided", sigma: null };
const sample = (name, cells, tableId = null) => ({
  record: { name, n: cells.filter(Number.isFinite).length, tableId, derived: null },
  cells,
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
  return comparisonStudy(samples, paired ? alignSamples(samples, "comparison") : null);
}

describe("a sample of 0s and 1s", () => {
  const study = ofValues([...Array(19).fill(0), 1]);
  const under = ({ others: [first] }) => [first.label, show(first.limits)];

  test("leads with Wilson's interval everywhere, and has Student's under it", () => {
    // R's prop.test(1, 20, correct = FALSE), and t.test.
    const wilson = "[0.0089, 0.2361]";
    const result = intervalOf(study);
    const { limits, line, plot, working, report } = result;
    expect(show(limits)).toBe(wilson);
    expect(under(result)).toEqual(["Student’s t", "[-0.055, 0.155]"]);
    expect(show(line)).toBe(`S: proportion 0.0500, 95% CI ${wilson} (Wilson), n = 20`);
    expect(show(report.headline)).toBe(`95% CI ${wilson} (Wilson)`);
    expect(plot.levels[1].lower).toBeCloseTo(0.008881449, 9);
    expect(working.map(({ label }) => label)).toEqual([
      "Critical z",
      "Centre",
      "Half-width",
      "Textbook standard error",
      "Textbook margin",
    ]);
    expect(showReport(report, 3).tables[0].rows.slice(0, 2)).toEqual([
      ["Proportion", "0.0500", "0.0089", "0.2361"],
      ["Student’s t", "0.050", "-0.055", "0.155"],
    ]);
    expect(show(intervalOf(study, { side: "less" }).limits)).toBe("π ≤ 0.196");
  });

  test("obeys a known σ, and keeps zero width at zero variance", () => {
    // 0.05 ± 1.96 × 0.1 / √20
    const known = intervalOf(study, { sigma: 0.1 });
    const flat = intervalOf(ofValues(Array(20).fill(0)));
    expect([known, flat].map((result) => [show(result.limits), ...under(result)])).toEqual([
      ["[0.0062, 0.0938]", "As a proportion (Wilson)", "[0.0089, 0.2361]"],
      ["[0.000, 0.000]", "As a proportion (Wilson)", "[0, 0.161]"],
    ]);
  });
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

// R's binom.test. The z test's p is 0.0253, 0.0455 and 0.0519.
test.each([
  [5, 20, 0.1, "0.0432", "Reject", []],
  [4, 16, 0.5, "0.0768", "Accept (do not reject)", [/z test would reject.*exact p decides/]],
  [0, 34, 0.1, "0.0447", "Reject", [/z test would not reject.*exact p decides/]],
])("for %p of %p against %p the exact p decides", (successes, n, p0, p, decision, remarks) => {
  const { line, report } = testOf(proportionStudy([{ successes, n }]), "proportion", p0);
  expect(show(line)).toBe(
    `Exact binomial test, π ≠ ${p0}: ${successes} successes, exact p = ${p}, n = ${n}`,
  );
  expect(showReport(report, 3).tables[0].rows.slice(0, 2)).toEqual([
    ["Exact binomial p", p],
    ["Decision", decision],
  ]);
  expect(report.notes).toEqual(remarks.map((remark) => expect.stringMatching(remark)));
});

test("a variance limit that overflows is out of range, not an open end", () => {
  const study = meanStudy([{ n: 2, mean: 0, sd: 1e149 }], false);
  const stored = reportSchema.parse(JSON.parse(JSON.stringify(spreadReport(study, 0.99999))));
  // 1e149 / sqrt(qchisq(c(1 - 5e-6, 5e-6), 1))
  expect(showReport(stored, 3).tables[0].rows).toEqual([
    ["Variance", "out of range"],
    ["SD", "1.00e149", "2.19e148", "1.60e154"],
  ]);
});

test("both limits are in one notation", () => {
  const shown = (lower, upper) =>
    show(limitsLine(limitCells({ lower, upper, resolution: (upper - lower) / 2 })));
  expect(shown(9.51e-5, 1.23e-4)).toBe("[0.000095, 0.000123]");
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
          proportionStudy([{ successes: a.length - 2, n: 6 }]),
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
    { ...sample("A", [1, 2, NaN, 4, 8, 9], "t"), excluded: [0] },
    sample("B", [3, 1, 5, 2, 7, NaN], "t"),
  ];
  const study = comparisonStudy(samples, alignSamples(samples, "comparison"));
  for (const { line, report } of [intervalOf(study), testOf(study, "difference", 0)]) {
    expect(show(line)).toMatch(/, n = 3 pairs, 3 of 6 rows dropped, row 1 \(1\) of A excluded$/);
    expect(showReport(report, 3).subtitle).toContain("Rows dropped:\u00a03 of 6");
  }
  expect(show(intervalOf(compared([1, 2, 4], [3, 1, 5], true)).line)).toMatch(
    /, n = 3 pairs, paired by position$/,
  );
});

test("the exact binomial p decides a test of the mean of 0s and 1s, as it does from a summary", () => {
  const { report } = testOf(ofValues([...new Array(12).fill(0), 1, 1, 1, 1]), "mean", 0.5);
  const { tables, notes } = showReport(report, 3);
  // R's binom.test(4, 16), and its t.test of the values.
  expect(Object.fromEntries(tables[0].rows)).toMatchObject({
    "Exact binomial p": "0.0768",
    Decision: "Accept (do not reject)",
    "t test’s p": "0.0410",
  });
  expect(notes[1]).toMatch(/^The t test would reject/);
});

test("two proportions get Newcombe's interval, and the textbook's under it", () => {
  const study = proportionStudy([
    { successes: 56, n: 70 },
    { successes: 48, n: 80 },
  ]);
  const { limits, others, working, line } = intervalOf(study);
  // Newcombe (1998), table II: 0.0524 to 0.3339, and 0.0575 to 0.3425 by the simple method.
  expect(showLine(limits, 4)).toBe("[0.0524, 0.3339]");
  expect(showLine(others[0].limits, 4)).toBe("[0.0575, 0.3425]");
  expect(working.at(-1)).toMatchObject({
    label: "Textbook margin",
    value: expect.closeTo(0.1425, 4),
  });
  expect(show(line)).toBe("difference of proportions 0.200, 95% CI [0.052, 0.334], n = 70 and 80");
  expect(show(testOf(study, "difference", 0).line)).toBe(
    "Fisher’s exact test, π1 ≠ π2: exact p = 0.0125, n = 70 and 80",
  );
});

test("two known σs are stated wherever their figures go", () => {
  const study = meanStudy(
    [
      { n: 1, mean: 5, sd: 3 },
      { n: 1, mean: 2, sd: 4 },
    ],
    true,
  );
  // 3 ± 1.95996 × 5, and z = 0.6.
  const [interval, test] = [intervalOf(study), testOf(study, "difference", 0)];
  expect(show(interval.report.headline)).toBe("95% CI [-6.800, 12.800] (σ = 3 and 4), n = 1 and 1");
  expect(show(test.line)).toContain("z = 0.600, p = 0.549 (σ = 3 and 4), n = 1 and 1");
  expect(show(test.report.headline)).toContain("μ1 ≠ μ2: not shown at α 0.05 · z = 0.600");
  expect(test.report.conclusion).toEqual([
    "At α = 0.05, the data do not give enough evidence that the first mean differs from the second.",
  ]);
});

test("the figures on a line share their decimals", () => {
  const margins = [
    [10.0237, 0.00321],
    [2.001856, 0.000032],
    [0.0421, 0.25],
    [1234.5678, 12.3456],
  ].map(([mean, margin]) => {
    const study = meanStudy([{ n: 1, mean, sd: margin / 1.959964 }], true);
    return show(intervalOf(study, { sigma: margin / 1.959964 }).estimate);
  });
  expect(margins).toEqual([
    "10.0237 ± 0.0032",
    "2.001856 ± 0.000032",
    "0.042 ± 0.250",
    "1234.568 ± 12.346",
  ]);
});

test.each([0, 9])("two proportions with %d of 9 each have an interval and no test", (successes) => {
  const study = proportionStudy(Array(2).fill({ successes, n: 9 }));
  // Wilson's reach from 0 of 9 is z² / (9 + z²).
  expect(show(intervalOf(study).limits)).toBe("[-0.299, 0.299]");
  expect(testOf(study, "difference", 0).report).toMatchObject({
    tables: [{ rows: [["No test", "every trial ended alike"]] }],
    charts: [],
  });
});
