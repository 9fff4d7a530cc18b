import { cdf } from "@/math";
import { draw } from "@/testing/random";

import { seededDraws } from "./seeded-draws";

const COUNT = 5000;

/** Kolmogorov's distance; √n times it stays under 1.95 in 999 of 1,000 samples. */
function expectToFollow(distribution, next) {
  const sorted = draw(COUNT, next).sort((a, b) => a - b);
  const gaps = sorted.map((x, i) => Math.abs(cdf(distribution, x) - (i + 0.5) / COUNT));
  expect(Math.max(...gaps) * Math.sqrt(COUNT)).toBeLessThan(1.95);
}

test("a seed gives one sequence, and another seed another", () => {
  const [a, b, c] = [1, 1, 2].map((seed) => draw(5, seededDraws(seed).uniform));
  expect(a).toEqual(b);
  expect(a).not.toEqual(c);
});

test.each([0, 1965])("seed %i draws uniform and normal values", (seed) => {
  expectToFollow({ kind: "uniform", min: 0, max: 1 }, seededDraws(seed).uniform);
  expectToFollow({ kind: "normal", mean: 0, sd: 1 }, seededDraws(seed).normal);
});

test.each([1, 2, 7, 300, 1e6])("χ² with %i degrees of freedom", (df) => {
  const { chiSquare } = seededDraws(3);
  expectToFollow({ kind: "chiSquare", df }, () => chiSquare(df));
});
