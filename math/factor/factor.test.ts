import * as fc from "fast-check";

import { draw, seededRandom } from "@/testing/random";
import { assertProperty } from "@/testing/assertions";
import reference from "@/testing/fixtures/reference/factorizations.json";

import { correlate, factorizationSteps, factorize } from "..";

const CHOICES = ["components", "principalFactors"].flatMap((method) =>
  ["none", "varimax"].map((rotation) => ({ method, rotation })),
);
const farthest = (actual, expected) =>
  Math.max(...expected.flat().map((x, i) => Math.abs(x - actual.flat()[i])));
const square = (k, cell) => draw(k, (i) => draw(k, (j) => (i === j ? 1 : cell(i, j))));
const reproduced = ({ loadings }) =>
  loadings.map((x) => loadings.map((y) => x.reduce((sum, l, f) => sum + l * y[f], 0)));

describe.each(reference)("$name", (known) => {
  test.each(CHOICES)("meets the reference by $method with rotation $rotation", (choice) => {
    const result = factorize(known.matrix, choice);
    const {
      communalities,
      converged = true,
      heywood = false,
      iterations = 0,
      ...loadings
    } = known[choice.method];
    const tolerance = choice.method === "components" ? 1e-6 : 3e-4;
    expect(result).toMatchObject({ converged, heywood, iterations });
    expect(result.loadings[0]).toHaveLength(known.factors);
    expect(farthest(result.eigenvalues, known.eigenvalues)).toBeLessThan(1e-12);
    expect(farthest(result.loadings, loadings[choice.rotation])).toBeLessThan(tolerance);
    expect(farthest(result.communalities, communalities)).toBeLessThan(tolerance);
  });
});

describe.each([
  ["the identity", square(4, () => 0), [1, 1, 1, 1]],
  ["a matrix of ones", square(4, () => 1), [4, 0, 0, 0]],
  ["an unrelated variable", square(4, (i, j) => (i === 3 || j === 3 ? 0 : 0.5)), [2, 1, 0.5, 0.5]],
])("%s", (_, matrix, eigenvalues) => {
  test.each(CHOICES)("is sound by $method with rotation $rotation, at any count", (choice) => {
    for (const factors of [undefined, 1, 2, 3, 4]) {
      const result = factorize(matrix, { ...choice, factors });
      expect(farthest(result.eigenvalues, eigenvalues)).toBeLessThan(1e-14);
      expect(result.loadings[0]).toHaveLength(factors ?? 1);
      expect(
        farthest(
          reproduced(result).map((row, i) => row[i]),
          result.communalities,
        ),
      ).toBeLessThan(1e-12);
      expect(result).toMatchObject({ heywood: false, converged: true });
    }
  });
});

test("matrices that cannot be factorized say why", () => {
  expect(
    factorize(
      [
        [1, 0.9, 0.9],
        [0.9, 1, -0.9],
        [0.9, -0.9, 1],
      ],
      CHOICES[0],
    ),
  ).toEqual({
    unavailable: "not positive semidefinite",
    smallestEigenvalue: expect.closeTo(-0.8, 12),
  });
  expect(
    factorize(
      [
        [1, 0.5],
        [0.4, 1],
      ],
      CHOICES[0],
    ),
  ).toEqual({ unavailable: "not a correlation matrix" });
  expect(
    factorize(
      square(2, () => 0.5),
      { ...CHOICES[0], factors: 3 },
    ).unavailable,
  ).toMatch("1 to 2");
});

test("all k components reproduce the matrix, rotated or not", () => {
  assertProperty(
    fc.property(
      fc.nat(),
      fc.integer({ min: 2, max: 12 }),
      fc.integer({ min: 3, max: 30 }),
      fc.constantFrom("none", "varimax"),
      (seed, k, n, rotation) => {
        const { normal } = seededRandom(seed);
        const { matrix } = correlate(draw(k, () => draw(n, normal)));
        expect(
          farthest(
            reproduced(factorize(matrix, { method: "components", rotation, factors: k })),
            matrix,
          ),
        ).toBeLessThan(1e-10);
      },
    ),
    100,
  );
});

test.each(CHOICES)(
  "26 factors of 30 by $method with rotation $rotation come in steps",
  (choice) => {
    const { normal } = seededRandom(1);
    const { matrix } = correlate(draw(30, () => draw(100, normal)));
    const shares = [...factorizationSteps(matrix, { ...choice, factors: 26 })];
    expect(shares.length).toBeGreaterThan(choice.rotation === "varimax" ? 20 : 1);
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect(shares.every((share) => share >= 0 && share <= 1)).toBe(true);
  },
);

test("r matches exact integer arithmetic, however far from zero", () => {
  assertProperty(
    fc.property(
      fc.nat(),
      fc.integer({ min: 2, max: 8 }),
      fc.constantFrom(0, 1e15),
      fc.constantFrom(1, 2 ** -600, 2 ** 400),
      (seed, k, offset, scale) => {
        const { normal } = seededRandom(seed);
        const columns = draw(k, () => draw(21, () => Math.round(30 * normal())));
        const sum = (x) => x.reduce((total, value) => total + value);
        const co = (x, y) => 21 * sum(x.map((value, i) => value * y[i])) - sum(x) * sum(y);
        const expected = columns.map((x) =>
          columns.map((y) => co(x, y) / Math.sqrt(co(x, x) * co(y, y))),
        );
        expect(
          farthest(
            correlate(columns.map((x) => x.map((value) => (value + offset) * scale))).matrix,
            expected,
          ),
        ).toBeLessThan(1e-14);
      },
    ),
  );
});

test.each([
  [
    [
      [1, 2, 3],
      [1, 2],
    ],
    "unequal lengths",
  ],
  [
    [
      [1, 2],
      [2, 1],
    ],
    "n too small",
  ],
  [
    [
      [1, 2, 3],
      [14.3, 14.3, 14.3],
    ],
    "zero variance",
  ],
  [
    [
      [1, 2, 3],
      [1, Infinity, 3],
    ],
    "a value is not a finite number",
  ],
])("%j has no correlation", (columns, unavailable) =>
  expect(correlate(columns).unavailable).toBe(unavailable),
);

test.each([
  ["components", "geomin", "unknown rotation"],
  ["principalFactors", "toString", "unknown rotation"],
  ["components", undefined, "unknown rotation"],
  ["constructor", "none", "unknown method"],
])("method %s with rotation %s gives no loadings", (method, rotation, unavailable) =>
  expect(factorize(reference[0].matrix, { method, rotation })).toEqual({ unavailable }),
);
