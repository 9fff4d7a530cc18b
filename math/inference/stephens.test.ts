import { stephensCorrection } from "./stephens";

/** Stephens (1974): the modified D, solved for D. */
const DISTANCE_AT = {
  normal: (modified: number, n: number) => modified / (Math.sqrt(n) - 0.01 + 0.85 / Math.sqrt(n)),
  exponential: (modified: number, n: number) =>
    modified / (Math.sqrt(n) + 0.26 + 0.5 / Math.sqrt(n)) + 0.2 / n,
};

describe.each([
  ["normal", 0.1, 0.819],
  ["normal", 0.05, 0.895],
  ["normal", 0.01, 1.035],
  ["exponential", 0.1, 0.99],
  ["exponential", 0.05, 1.094],
  ["exponential", 0.01, 1.308],
] as const)("the %s fit at α = %p", (kind, alpha, limit) => {
  test.each([5, 50, 2000])(`is rejected above ${limit} and not below, at n = %p`, (n) => {
    const verdictAt = (modified: number) =>
      stephensCorrection(kind, { distance: DISTANCE_AT[kind](modified, n), n }, alpha);
    expect(verdictAt(limit - 1e-6)).toMatchObject({ limit, correctedRejected: false });
    expect(verdictAt(limit + 1e-6)).toMatchObject({ limit, correctedRejected: true });
  });
});

test("there is no verdict at an α outside the table", () => {
  expect(stephensCorrection("normal", { distance: 0.5, n: 50 }, 0.02)).toMatchObject({
    limit: null,
    correctedRejected: null,
  });
});
