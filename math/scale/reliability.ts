import { quantile } from "../distributions/distribution";
import { factorizationSteps } from "../factor/factorize";
import { confidenceFault } from "../inference/confidence";
import type { Interval } from "../inference/intervals";
import { diagonalOf, type Matrix, sumOf } from "../linear-algebra/matrix";
import { runToEnd } from "../steps";
import { isUnavailable, type Outcome, type Unavailable, ZERO_VARIANCE } from "../unavailable";
import { correlationsOf, covarianceSteps, type Items } from "./covariances";
import { opposedItems } from "./opposed-items";

/** All of a scale's reliability that needs no confidence level. */
export interface Consistency {
  /** The complete rows. */
  readonly n: number;
  readonly alpha: number;
  readonly omega: Outcome<number>;
  /** ω's factor leaves an item no variance of its own. */
  readonly heywood: boolean;
  readonly itemRest: Outcome<number>[];
  readonly alphaIfDropped: Outcome<number>[];
  /** The places of the items that run against the rest, and of those that do not vary. */
  readonly opposed: number[];
  readonly constant: number[];
}

export type Reliability = Consistency & Interval;

/** A total whose variance is a smaller share of its items' has only rounding error left. */
const CANCELLED_BELOW = 1e-12;

function totalVariance(matrix: Matrix): number {
  const total = sumOf(matrix.map(sumOf));
  return total > CANCELLED_BELOW * sumOf(diagonalOf(matrix)) ? total : 0;
}

function without(matrix: Matrix, item: number): Matrix {
  return matrix.filter((_, i) => i !== item).map((row) => row.filter((_, j) => j !== item));
}

function alphaOf(matrix: Matrix): Outcome<number> {
  const k = matrix.length;
  if (k < 2) {
    return { unavailable: "needs 2 items" };
  }
  const total = totalVariance(matrix);
  return total > 0
    ? Math.min(1, (k / (k - 1)) * (1 - sumOf(diagonalOf(matrix)) / total))
    : ZERO_VARIANCE;
}

function itemRestOf(matrix: Matrix, item: number): Outcome<number> {
  const spread = Math.sqrt(matrix[item][item]) * Math.sqrt(totalVariance(without(matrix, item)));
  const covariance = sumOf(matrix[item].filter((_, j) => j !== item));
  return spread > 0 ? Math.max(-1, Math.min(1, covariance / spread)) : ZERO_VARIANCE;
}

/** McDonald's (1999) total ω, on the items' own scale. A loading keeps its sign. */
function* omegaSteps(matrix: Matrix): Generator<number, Pick<Consistency, "omega" | "heywood">> {
  const variances = diagonalOf(matrix);
  const none = (omega: Unavailable): Pick<Consistency, "omega" | "heywood"> => ({
    omega,
    heywood: false,
  });
  if (matrix.length < 3 || variances.includes(0)) {
    return none({ unavailable: matrix.length < 3 ? "needs 3 items" : "an item does not vary" });
  }
  const fit = yield* factorizationSteps(correlationsOf(matrix), {
    method: "maximumLikelihood",
    rotation: "none",
    factors: 1,
  });
  if (isUnavailable(fit) || !fit.converged) {
    return none(isUnavailable(fit) ? fit : { unavailable: "its factor did not converge" });
  }
  const common = sumOf(variances.map((v, i) => fit.loadings[i][0] * Math.sqrt(v))) ** 2;
  const unique = sumOf(variances.map((v, i) => v * (1 - fit.communalities[i])));
  return { omega: common / (common + unique), heywood: fit.heywood };
}

/** Over the rows with no blank, which is NaN. Items must be reversed already. */
export function* consistencySteps(items: Items): Generator<number, Outcome<Consistency>> {
  if (items.length < 2 || items.some(({ length }) => length !== items[0].length)) {
    return { unavailable: "needs 2 or more items of one length" };
  }
  const found = yield* covarianceSteps(items);
  if (isUnavailable(found)) {
    return found;
  }
  const { n, matrix } = found;
  const alpha = alphaOf(matrix);
  if (typeof alpha !== "number") {
    return alpha;
  }
  return {
    n,
    alpha,
    itemRest: matrix.map((_, i) => itemRestOf(matrix, i)),
    alphaIfDropped: matrix.map((_, i) => alphaOf(without(matrix, i))),
    opposed: opposedItems(matrix),
    constant: diagonalOf(matrix).flatMap((variance, i) => (variance === 0 ? [i] : [])),
    ...(yield* omegaSteps(matrix)),
  };
}

/** Feldt's (1965): (1 − true α)/(1 − α) is F, with n − 1 and (n − 1)(k − 1) degrees of freedom. */
export function alphaInterval({ n, alpha, itemRest }: Consistency, confidence: number): Interval {
  const fisher = { kind: "f", df1: n - 1, df2: (n - 1) * (itemRest.length - 1) } as const;
  const limit = (p: number): number => 1 - (1 - alpha) * quantile(fisher, p);
  return { lower: limit((1 + confidence) / 2), upper: limit((1 - confidence) / 2) };
}

export function reliability(items: Items, confidence: number): Outcome<Reliability> {
  const found = confidenceFault(confidence, "twoSided") ?? runToEnd(consistencySteps(items));
  return isUnavailable(found) ? found : { ...found, ...alphaInterval(found, confidence) };
}
