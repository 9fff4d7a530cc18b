import * as fc from "fast-check";

import { hasHermes, runOnHermes } from "@/scripts/hermes";
import { assertProperty } from "@/testing/assertions";
import { matrices } from "@/testing/fixtures/reference/studies.json";
import { draw, seededRandom } from "@/testing/random";

import { correlate, factorizationSteps, factorize } from "..";
import { STUDY_TARGETS, studyErrors } from "../testing/study-errors";

const ML = { method: "maximumLikelihood", rotation: "none" };
const square = (k, cell) => draw(k, (i) => draw(k, (j) => (i === j ? 1 : cell(i, j))));
const alike = (k, r) => square(k, () => r);
const near = (values, digits) => values.map((x) => expect.closeTo(x, digits));

function expectWithinTargets(errors) {
  Object.entries(STUDY_TARGETS).forEach(([kind, target]) =>
    expect(errors[kind]).toBeLessThanOrEqual(target),
  );
}

test.each(matrices)("$name meets the reference", (study) =>
  expectWithinTargets(studyErrors(study)),
);

(hasHermes ? test : test.skip)(
  "every study meets the reference on Hermes",
  async () => {
    const errors = JSON.parse(await runOnHermes("testing/studies-on-hermes.ts", matrices));
    expect(errors).toHaveLength(matrices.length);
    errors.forEach(expectWithinTargets);
  },
  60_000,
);

test("a search gives the same answer each time, and its progress never falls", () => {
  const choice = { ...ML, rotation: "oblimin", factors: 4, n: 301 };
  const { matrix } = matrices[0];
  const shares = [...factorizationSteps(matrix, choice)];
  expect(factorize(matrix, choice)).toEqual(factorize(matrix, choice));
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.every((share) => share >= 0 && share <= 1)).toBe(true);
});

test("pattern, structure and residuals add up to any matrix, or there is a reason", () => {
  const choices = fc.record({
    method: fc.constantFrom("components", "principalFactors", "maximumLikelihood"),
    rotation: fc.constantFrom("oblimin", "promax"),
    kaiser: fc.boolean(),
    n: fc.integer({ min: 3, max: 40 }),
  });
  assertProperty(
    fc.property(fc.nat(), fc.integer({ min: 2, max: 8 }), choices, (seed, k, choice) => {
      const { normal } = seededRandom(seed);
      const { matrix } = correlate(draw(k, () => draw(choice.n, normal)));
      const result = factorize(matrix, { ...choice, factors: 1 + (seed % k) });
      if (result.unavailable) {
        expect(result.unavailable).toMatch(
          choice.method === ML.method ? /^maximum|^promax/ : /^promax/,
        );
        return;
      }
      const { loadings, structure, residuals } = result;
      const rebuilt = loadings.flatMap((row, i) =>
        structure.map((other, j) => row.reduce((sum, x, f) => sum + x * other[f], residuals[i][j])),
      );
      expect(rebuilt).toEqual(near(matrix.flat(), 7));
    }),
    100,
  );
});

test.each([
  [alike(2, 0.6), 1, "needs at least 3 variables"],
  [alike(5, 1), 1, "needs a matrix that is not singular"],
  [alike(4, 0.5), 2, "can fit at most 1 factor to 4 variables"],
  [alike(9, 0.5), 6, "can fit at most 5 factors to 9 variables"],
])("maximum likelihood says why it cannot fit, case %#", (matrix, factors, reason) =>
  expect(factorize(matrix, { ...ML, factors })).toEqual({
    unavailable: `maximum likelihood ${reason}`,
  }),
);

test.each([
  [3, 100, { unavailable: "no degrees of freedom are left" }],
  [5, 5, { unavailable: "n too small" }],
  [5, NaN, { unavailable: "out of range" }],
  [5, undefined, undefined],
])("%i variables with n = %d have loadings but no fit", (k, n, fit) => {
  const result = factorize(alike(k, 0.49), { ...ML, n });
  expect(result.loadings.flat()).toEqual(
    near(
      draw(k, () => 0.7),
      6,
    ),
  );
  expect(result.fit).toEqual(fit);
});

test.each(["none", "oblimin", "promax"])("the identity has empty factors under %s", (rotation) =>
  expect(factorize(alike(6, 0), { ...ML, rotation, factors: 2, n: 100 })).toMatchObject({
    loadings: draw(6, () => [0, 0]),
    factorCorrelations: alike(2, 0),
    rmsr: 0,
    heywood: false,
    fit: { statistic: 0, p: 1, rmsea: 0, rmseaLower: 0, rmseaUpper: 0, tli: null },
  }),
);

test.each(["principalFactors", "maximumLikelihood"])("%s names a Heywood variable", (method) => {
  // One factor would need a squared loading of 0.8 · 0.8 / 0.5 for the second variable.
  const matrix = square(3, (i, j) => (i + j === 2 ? 0.5 : 0.8));
  expect(factorize(matrix, { ...ML, method })).toMatchObject({
    heywood: true,
    heywoodVariables: [1],
  });
});

test("oblimin recovers a simple structure, and leaves a spare factor empty", () => {
  const matrix = square(8, (i, j) => (i % 2 === j % 2 ? 0.64 : 0.32));
  const result = factorize(matrix, { method: "principalFactors", rotation: "oblimin", factors: 3 });
  expect(result.factorCorrelations.flat()).toEqual(near([1, 0.5, 0, 0.5, 1, 0, 0, 0, 1], 3));
  expect([...result.loadings[0]].sort((a, b) => a - b)).toEqual(near([0, 0, 0.8], 3));
});
