import { inverse } from "../linear-algebra/cholesky";
import { diagonalOf, dot, type Matrix, multiply, transpose } from "../linear-algebra/matrix";
import type { Outcome, Unavailable } from "../unavailable";
import { kaiserLengths, type Pattern } from "./loadings";
import { varimax } from "./varimax";

const POWER = 4;
/** Factors whose inverse products pass this are, but for rounding, mixtures of each other. */
const COLLAPSED_ABOVE = 1e8;
const COLLAPSED: Unavailable = {
  unavailable: "promax cannot tell this many factors apart; keep fewer, or use oblimin",
};

function inverseOfProducts(rows: Matrix): number[][] | null {
  return inverse(multiply(rows, transpose(rows)));
}

function toUnitLength(row: readonly number[]): number[] {
  const length = Math.sqrt(dot(row, row));
  return row.map((x) => x / length);
}

/** Hendrickson and White (1964): the least-squares fit of varimax's loadings to their own powers. */
export function* promax(unrotated: Matrix, kaiser: boolean): Generator<number, Outcome<Pattern>> {
  const { factors, converged } = yield* varimax(unrotated);
  const lengths = kaiserLengths(factors).map((length) => (kaiser ? length : 1));
  const target = factors.map((factor) =>
    factor.map((x, i) => Math.sign(x) * Math.abs(x / lengths[i]) ** POWER),
  );
  const weights = inverseOfProducts(factors);
  const turn = weights && multiply(multiply(target, transpose(factors)), weights).map(toUnitLength);
  const covariances = turn && inverseOfProducts(turn);
  if (!covariances || Math.max(...diagonalOf(covariances)) > COLLAPSED_ABOVE) {
    return COLLAPSED;
  }
  const sds = diagonalOf(covariances).map(Math.sqrt);
  const correlation = (p: number, q: number): number =>
    p === q ? 1 : (covariances[p][q] + covariances[q][p]) / (2 * (sds[p] * sds[q]));
  return {
    factors: multiply(turn, factors).map((factor, p) => factor.map((x) => x * sds[p])),
    correlations: sds.map((_, p) => sds.map((__, q) => correlation(p, q))),
    converged,
  };
}
