import { chartCaption } from "@/domain/reports/chart-caption";
import { showLine } from "@/domain/reports/report";
import { alignSamples, withoutRows } from "@/domain/tables/alignment";
import { summarize } from "@/math";
import groups from "@/testing/fixtures/reference/groups.json";

import { testResult } from "./hypothesis";
import { intervalContext, intervalResult } from "./interval-result";
import { comparisonStudy, sampleProvenance, sampleStudy } from "./study";

const [{ values: michelson }] = groups.series;
const show = (line) => showLine(line, 3);
const ofValues = (values) =>
  sampleStudy(sampleProvenance("S", values.length), { values, summary: summarize(values) });
const intervalOf = (study, more) =>
  intervalResult(
    study,
    { confidence: 0.95, side: "twoSided", sigma: null, ...more },
    intervalContext(study, (i) => i),
  );
const testOf = (study, about) =>
  testResult(study, { about, nullValue: 1, alternative: "twoSided", alpha: 0.05, sigma: null });
const under = ({ others }) => others.map(({ label, limits }) => `${label} ${show(limits)}`);
const columns = (...all) =>
  all.map((cells, i) => ({
    record: { name: "AB"[i], n: cells.filter(Number.isFinite).length, tableId: "t", derived: null },
    cells,
    excluded: [],
  }));

test("the line for drift takes the place of that for skew, and the caution leaves the app", () => {
  const result = intervalOf(ofValues(michelson));
  const caption = chartCaption(result.plot, result.report, { decimals: 3, stale: false });
  expect(under(result)).toEqual(["Allowing for drift [816.373, 888.427]"]);
  expect(show(result.report.caution)).toContain("serial correlation 0.535");
  expect(show(result.line)).toMatch(
    /allowing for drift \[816.373, 888.427\].*values drift or cluster/,
  );
  expect(caption.join()).toContain("values drift or cluster");
});

test("with a known σ, the caution points to no line that is not there", () => {
  const result = intervalOf(ofValues(michelson), { sigma: 80 });
  expect(under(result)).toEqual([]);
  expect(show(result.caution.text)).toContain("the true level may be below 95%");
});

test("0s and 1s in runs get an interval within 0 and 1", () => {
  const runs = [0, 1, 0].flatMap((value) => Array(6).fill(value));
  expect(under(intervalOf(ofValues(runs)))).toEqual(["Allowing for drift [0, 1]"]);
});

test("the tests of a mean and of pairs carry the caution", () => {
  const samples = columns(
    michelson,
    michelson.map(() => 800),
  );
  const paired = comparisonStudy(samples, alignSamples(samples, "comparison"));
  expect(show(testOf(ofValues(michelson), "mean").report.caution)).toContain("0.535");
  expect(show(testOf(paired, "difference").line)).toContain("differences drift or cluster");
  expect(under(intervalOf(paired))).toEqual(["Allowing for drift [16.373, 88.427]"]);
  expect(testOf(ofValues([2, 4, 4, 4, 5, 5, 7, 9]), "mean").report.caution).toBeUndefined();
});

test("an excluded pair is stated, and not counted among the dropped rows", () => {
  const samples = columns([1, NaN, 3, 40, 5], [2, 2, 5, 4, 5]);
  const study = comparisonStudy(samples, withoutRows(alignSamples(samples, "comparison"), [3]));
  expect(study.observed.values).toEqual([-1, -2, 0]);
  expect(show(intervalOf(study).line)).toContain("1 of 5 rows dropped, row 4 (40 and 4) excluded");
});
