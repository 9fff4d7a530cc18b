import { loadSample } from "./sample-analysis";
import { draw, seededRandom } from "@/testing/random";

import { fitResult } from "./fit";
import { fitVerdicts } from "./fit-verdicts";
import { reportSchema, showTable } from "@/domain/reports/report";

const { round, floor, ceil } = Math;
const loaded = (values) =>
  loadSample({ record: { name: "S", n: values.length }, cells: values, excluded: [] });
const resultOf = (values) => fitResult(loaded(values), { alpha: 0.05, binCount: 8 });
const faces = (counts) => counts.flatMap((count, i) => draw(count, () => i + 1));

function verdictOn(fit, values) {
  const sample = loaded(values);
  return fitVerdicts(sample, sample.fitTests(8, 0.05), 0.05).find(({ name }) => name === fit);
}

function rejectedShare(fit, next, { n, runs }) {
  const random = seededRandom(19);
  const samples = draw(runs, () => draw(n, () => next(random)));
  return samples.filter((values) => verdictOn(fit, values).finding === "rejected").length / runs;
}

const ROUNDED = [
  ["fair dice", "Uniform", ({ uniform }) => ceil(6 * uniform())],
  ["whole normal values", "Normal", ({ normal }) => round(5 + 2 * normal())],
  ["whole exponential values", "Exponential", ({ exponential }) => round(5 * exponential())],
  ["uniform values to 5", "Uniform", ({ uniform }) => 5 * round((23 * uniform()) / 5)],
  ["tenths far from zero", "Normal", ({ normal }) => 1e7 + round(2 * normal()) / 10],
  ["halves, with an SD of 0.2", "Normal", ({ normal }) => round(6.2 + 0.4 * normal()) / 2],
  ["waits rounded down", "Exponential", ({ exponential }) => floor(2 * exponential()) / 10],
  ["waits rounded up", "Exponential", ({ exponential }) => 5 * ceil(2 * exponential())],
];

test.each(ROUNDED)("%s keep their own fit, from 10 values to 100,000", (_, fit, next) => {
  expect(rejectedShare(fit, next, { n: 10, runs: 200 })).toBeLessThanOrEqual(0.08);
  expect(rejectedShare(fit, next, { n: 200, runs: 200 })).toBeLessThanOrEqual(0.08);
  expect(rejectedShare(fit, next, { n: 100_000, runs: 1 })).toBe(0);
});

test.each([
  ["whole exponential values", "Normal", ({ exponential }) => round(5 * exponential())],
  ["exponential values", "Normal", ({ exponential }) => exponential()],
  ["fair dice", "Normal", ({ uniform }) => ceil(6 * uniform())],
  ["fair dice", "Exponential", ({ uniform }) => ceil(6 * uniform())],
  ["whole normal values", "Uniform", ({ normal }) => round(5 + 2 * normal())],
  ["dice loaded on 6", "Uniform", ({ uniform }) => (uniform() < 0.2 ? 6 : ceil(6 * uniform()))],
  ["dice loaded on 3", "Uniform", ({ uniform }) => (uniform() < 0.2 ? 3 : ceil(6 * uniform()))],
])("%s are still rejected as %s", (_, fit, next) => {
  expect(rejectedShare(fit, next, { n: 200, runs: 40 })).toBeGreaterThanOrEqual(0.95);
});

test("1 to 6, twenty times each, is uniform in words, while the specified rows reject", () => {
  const { verdicts, report } = resultOf(faces([20, 20, 20, 20, 20, 20]));
  const rows = (caption) =>
    showTable(
      report.tables.find((table) => table.caption === caption),
      3,
    ).rows;
  expect(verdicts.map(({ finding }) => finding)).toEqual(["rejected", "not rejected", "rejected"]);
  expect(report.notes[1]).toMatch(/^Uniform: not rejected. Per-value χ² .* rounding to steps of 1/);
  expect(rows("Uniform, allowing for rounding")).toEqual([
    ["Per-value χ²", "0.000", "5", "1.000", "Accept (do not reject)"],
  ]);
  expect(rows("Kolmogorov–Smirnov")[1]).toEqual(["Uniform", "0.167", "0.00255", "Reject"]);
  expect(rows("Pearson χ²")[1]).toEqual(["Uniform", "40.000", "5", "1.49e-7", "Reject"]);
  expect(reportSchema.parse(JSON.parse(JSON.stringify(report))).tables).toEqual(report.tables);
});

test("the line of a saved fit follows the verdict", () => {
  const { report } = resultOf(faces([13, 48, 77, 48, 13]));
  expect(report.tables[0].rows[0].at(-1)).toEqual({ rejected: true });
  expect(report.headline.join("")).toContain("normal not rejected");
});

test("values without ties are never tested again", () => {
  const { verdicts } = resultOf(draw(30, (i) => i ** 4));
  expect(verdicts.map(({ sentence }) => sentence)).toEqual(
    ["Shapiro–Wilk", "KS", "Corrected KS"].map((name) => `${name} finds evidence against it.`),
  );
});

test.each([
  ["differences of tenths", (k, i) => (50 + i + k) / 10 - (50 + i) / 10, "0.1"],
  ["thirds to two decimals", (k) => Number((k / 3).toFixed(2)), "0.33"],
  ["hundredths beyond 10¹²", (k) => 1e12 + k / 100, "0.01"],
  ["tiny values", (k) => k * 5e-100, "5.00e-100"],
])("the step is found in %s", (_, recorded, step) => {
  expect(verdictOn("Normal", faces([13, 48, 77, 48, 13]).map(recorded))).toMatchObject({
    finding: "not rejected",
    test: `Shapiro–Wilk, allowing for rounding to steps of ${step}`,
  });
});

test.each([60, 4000, 20_000])("rounding does not excuse a wild value among %p", (n) => {
  const { normal } = seededRandom(4);
  const verdict = verdictOn("Normal", [...draw(n, () => round(0.5 * normal())), 50]);
  expect(verdict.sentence).toMatch(/finds evidence against it, even allowing for rounding/);
});

test("two different values get no verdict", () => {
  const { verdicts } = resultOf(faces([30, 30]));
  expect(verdicts.map(({ finding }) => finding)).toEqual(draw(3, () => "no verdict"));
});

// R's chisq.test of the counts.
test.each([
  [[40, 40, 40, 40, 40, 2], "1.07e-6"],
  [[10, 40, 40, 40, 40, 10], "1.49e-7"],
  [[5, 90, 5], "4.19e-32"],
])("the counts %j do not pass for a fair die’s", (counts, p) => {
  const { finding, table } = verdictOn("Uniform", faces(counts));
  expect([finding, showTable(table, 3).rows[0][3]]).toEqual(["rejected unless rounded", p]);
});
