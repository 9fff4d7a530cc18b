import { quantile, suggestedFactors, suggestedFactorsSteps } from "@/math";
import { hasHermes, runOnHermes } from "@/scripts/hermes";
import others from "@/testing/fixtures/reference/adequacy.json";
import studies from "@/testing/fixtures/reference/studies.json";
import { draw, seededRandom } from "@/testing/random";
import { simulatedStudy, STUDY_DESIGNS } from "@/testing/simulated-study";

import { cholesky } from "../linear-algebra/cholesky";
import { identity } from "../linear-algebra/matrix";
import { seededDraws } from "../seeded-draws";
import { correlationsFromRoot, randomRoot, triangleProduct } from "./random-correlations";

const [holzinger, harman] = studies.matrices;
const all = (count) => ({ parallel: count, nest: count, suggested: count });
const filled = (k, r) => draw(k, (i) => draw(k, (j) => (i === j ? 1 : r(i, j))));

function expectThresholds(thresholds, row) {
  expect(thresholds).toHaveLength(row.thresholds.length);
  const errors = thresholds.map((x, i) => Math.abs(x - row.thresholds[i]));
  expect(Math.max(...errors)).toBeLessThan(0.5 / Math.sqrt(row.n));
}

test.each([...studies.matrices, ...others])("$name has R's thresholds", (row) => {
  expectThresholds(suggestedFactors(row.matrix, row.n).thresholds, row);
});

test.each(others)("$name has R's count by parallel analysis", ({ matrix, n, parallel }) => {
  expect(suggestedFactors(matrix, n).parallel).toBe(parallel);
});

test("the classic studies have their known counts", () => {
  expect(suggestedFactors(holzinger.matrix, holzinger.n)).toMatchObject(all(3));
  expect(suggestedFactors(harman.matrix, harman.n).suggested).toBe(4);
});

test("the steps only move forward, and end at the same answer every time", () => {
  const steps = suggestedFactorsSteps(harman.matrix, harman.n);
  const shares = [0];
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    shares.push(step.value);
  }
  shares.push(1);
  expect(shares.length).toBeGreaterThan(500);
  expect(shares.slice(1).filter((share, i) => !(share >= shares[i] - 1e-12))).toEqual([]);
  expect(step.value).toEqual(suggestedFactors(harman.matrix, harman.n));
});

test("one study from each cell of the design is mostly counted right", () => {
  const random = seededRandom(1);
  const right = STUDY_DESIGNS.filter(
    (design) =>
      suggestedFactors(simulatedStudy(random, design), design.n).suggested === design.factors,
  );
  // The target is 89% of the 1,800 studies in bench/factor-counts.ts. A rule that meets it falls
  // below this bound in at most 5% of runs this short.
  const standardError = Math.sqrt((0.89 * 0.11) / STUDY_DESIGNS.length);
  expect(right.length / STUDY_DESIGNS.length).toBeGreaterThan(0.89 - 2 * standardError);
});

test("closely related factors count, though parallel analysis misses them", () => {
  const matrix = filled(12, (i, j) => (i % 3 === j % 3 ? 0.49 : 0.49 * 0.7));
  expect(suggestedFactors(matrix, 500)).toMatchObject({ parallel: 1, nest: 3, suggested: 3 });
});

test("a minor factor does not count, though NEST finds it", () => {
  const minor = (i) => (i < 4 ? 0.25 * (i < 2 ? 1 : -1) : 0);
  const matrix = filled(12, (i, j) => (i % 2 === j % 2 ? 0.49 : 0) + minor(i) * minor(j));
  expect(suggestedFactors(matrix, 5000)).toMatchObject({ parallel: 2, nest: 3, suggested: 2 });
});

test("matrices drawn from a model have its correlations, with Fisher's spread", () => {
  const [n, draws, model] = [400, seededDraws(1), cholesky(holzinger.matrix)];
  const drawn = draw(1000, () =>
    correlationsFromRoot(triangleProduct(model, randomRoot(draws, 9, n))),
  );
  for (const [i, j] of [
    [1, 0],
    [4, 3],
    [8, 2],
  ]) {
    const z = drawn.map(
      (r) => (Math.atanh(r[i][j]) - Math.atanh(holzinger.matrix[i][j])) * Math.sqrt(n - 3),
    );
    expect(Math.abs(z.reduce((sum, x) => sum + x) / z.length)).toBeLessThan(0.12);
    expect(z.reduce((sum, x) => sum + x * x, 0) / z.length).toBeCloseTo(1, 0.5);
  }
});

test.each([3, 30, 1e6])("two variables at n = %i have the critical r as their threshold", (n) => {
  const t = quantile({ kind: "t", df: n - 2 }, 0.975);
  const { thresholds } = suggestedFactors(identity(2), n);
  expect(Math.abs(thresholds[0] - 1 - t / Math.hypot(t, Math.sqrt(n - 2)))).toBeLessThan(
    0.5 / Math.sqrt(n),
  );
});

test.each([
  ["the identity", identity(6), 100, 0],
  ["the identity at a huge n", identity(6), 1e15, 0],
  ["a related pair", filled(2, () => 0.6), 100, 1],
  ["an unrelated pair", filled(2, () => 0.05), 100, 0],
  ["one variable five times", filled(5, () => 1), 100, 1],
  ["two variables three times each", filled(6, (i, j) => (i % 2 === j % 2 ? 1 : 0.2)), 100, 2],
])("%s", (_, matrix, n, count) => {
  expect(suggestedFactors(matrix, n)).toMatchObject(all(count));
});

test("a huge n keeps the major factors", () => {
  const { parallel, suggested, thresholds } = suggestedFactors(holzinger.matrix, 1e15);
  expect([parallel, suggested]).toEqual([3, 3]);
  expect(thresholds).toEqual(draw(9, () => expect.closeTo(1, 6)));
});

test("bad input gets its reason", () => {
  const reason = (matrix, n) => suggestedFactors(matrix, n).unavailable;
  expect(reason(holzinger.matrix, 9)).toBe("n must exceed the number of variables");
  for (const n of [undefined, NaN, Infinity, 30.5]) {
    expect(reason(holzinger.matrix, n)).toMatch("whole number");
  }
  expect(
    reason(
      filled(3, () => 2),
      50,
    ),
  ).toBe("not a correlation matrix");
  expect(
    reason(
      filled(3, () => -0.9),
      50,
    ),
  ).toBe("not positive semidefinite");
});

(hasHermes ? test : test.skip)(
  "Hermes meets the reference, with Node's counts",
  async () => {
    const got = JSON.parse(await runOnHermes("testing/counts-on-hermes.ts", studies.matrices));
    studies.matrices.forEach((row, i) => {
      const [{ kmo, msa, bartlett }, { thresholds, ...counts }] = got[i];
      expect([kmo, ...msa]).toEqual([row.kmo, ...row.msa].map((x) => expect.closeTo(x, 10)));
      expect(bartlett.statistic / row.bartlett.statistic).toBeCloseTo(1, 10);
      expectThresholds(thresholds, row);
      expect(suggestedFactors(row.matrix, row.n)).toMatchObject(counts);
    });
  },
  60_000,
);
