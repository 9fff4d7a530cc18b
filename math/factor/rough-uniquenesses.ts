import { cholesky } from "../linear-algebra/cholesky";
import { type Matrix, scaleColumns } from "../linear-algebra/matrix";
import { rowProducts } from "../linear-algebra/products";
import { boundedUniqueness } from "./likelihood";
import { communalitiesOf } from "./loadings";

/** The first steps only fit the loadings to the start, which would otherwise be forgotten. */
const HELD_STEPS = 4;
const STEP_CAP = 30;
const SETTLED_BELOW = 2e-3;

/** With B = Ψ⁻¹Λ, the new loadings are R·B·L′⁻¹, where L·L′ = I + B′(Λ + R·B). */
function nextFactors(matrix: Matrix, factors: Matrix, uniquenesses: readonly number[]): Matrix {
  const weights = scaleColumns(
    factors,
    uniquenesses.map((psi) => 1 / psi),
  );
  const next = rowProducts(weights, matrix, false).slice(0, factors.length);
  const sums = factors.map((factor, f) => factor.map((x, i) => x + next[f][i]));
  const inner = rowProducts(weights, sums, false).slice(0, factors.length);
  inner.forEach((row, f) => row[f]++);
  const lower = cholesky(inner);
  lower?.forEach((row, f) => {
    const factor = next[f];
    factor.length = matrix.length;
    for (let i = 0, k = factor.length; i < k; i++) {
      let rest = +factor[i];
      for (let p = 0; p < f; p++) {
        rest -= row[p] * next[p][i];
      }
      factor[i] = rest / row[f];
    }
  });
  return lower ? next : factors;
}

/**
 * Uniquenesses near the minimum that `start` leads to, by expanded EM (Liu, Rubin and Wu, 1998).
 * Its steps need no eigenvalues, so they cost a small part of Newton's.
 */
export function* roughUniquenesses(
  matrix: Matrix,
  start: { readonly factors: Matrix; readonly uniquenesses: readonly number[] },
): Generator<number, readonly number[]> {
  let { factors, uniquenesses } = start;
  for (let step = 0, isSettled = false; step < STEP_CAP && !isSettled; step++) {
    factors = nextFactors(matrix, factors, uniquenesses);
    if (step >= HELD_STEPS) {
      const next = communalitiesOf(factors).map((h) => boundedUniqueness(1 - h));
      isSettled = areWithin(SETTLED_BELOW, next, uniquenesses);
      uniquenesses = next;
    }
    yield 0;
  }
  return uniquenesses;
}

/** Whether no uniqueness differs from its fellow by more than this share. */
export function areWithin(share: number, x: readonly number[], y: readonly number[]): boolean {
  return x.every((psi, i) => Math.abs(psi - y[i]) <= share * psi);
}
