import { areaBetween } from "./between";
import { chiSquareFunctions } from "./chi-square";
import { type CountDistribution, lawOf } from "./count-distribution";
import { countFunctions } from "./count-functions";
import { exponentialFunctions } from "./exponential";
import { fisherFunctions } from "./fisher";
import type { DistributionFunctions } from "./distribution-functions";
import { normalFunctions } from "./normal";
import { studentFunctions, studentQuantile } from "./student";
import { uniformFunctions } from "./uniform";

export type Distribution =
  | { readonly kind: "normal"; readonly mean: number; readonly sd: number }
  | { readonly kind: "t"; readonly df: number }
  | { readonly kind: "chiSquare"; readonly df: number }
  | { readonly kind: "f"; readonly df1: number; readonly df2: number }
  | { readonly kind: "exponential"; readonly rate: number }
  | { readonly kind: "uniform"; readonly min: number; readonly max: number }
  | CountDistribution;

const COUNT_KINDS: Record<CountDistribution["kind"], true> = {
  binomial: true,
  poisson: true,
  geometric: true,
  hypergeometric: true,
};

export function isCountDistribution(d: Distribution): d is CountDistribution {
  return d.kind in COUNT_KINDS;
}

function above(value: number, bound: number): number {
  if (value > bound && value < Infinity) {
    return value;
  }
  throw new RangeError(`Expected a finite number above ${bound}, not ${value}.`);
}

/** Throws a RangeError for parameters that describe no distribution. */
export function functionsOf(d: Distribution): DistributionFunctions {
  switch (d.kind) {
    case "t":
      return studentFunctions(above(d.df, 0));
    case "normal":
      return normalFunctions(above(d.mean, -Infinity), above(d.sd, 0));
    case "chiSquare":
      return chiSquareFunctions(above(d.df, 0));
    case "f":
      return fisherFunctions(above(d.df1, 0), above(d.df2, 0));
    case "exponential":
      return exponentialFunctions(above(d.rate, 0));
    case "uniform":
      return uniformFunctions(above(d.min, -Infinity), above(d.max, d.min));
    default:
      return countFunctions(lawOf(d));
  }
}

function point(x: number): number {
  if (Number.isNaN(x)) {
    throw new RangeError("Expected a number.");
  }
  return x;
}

/** For counts, P(X = x). */
export function density(d: Distribution, x: number): number {
  return functionsOf(d).density(point(x));
}

/** P(X ≤ x). */
export function cdf(d: Distribution, x: number): number {
  return functionsOf(d).cdf(point(x));
}

/** P(X > x), with its own digits however small it is. */
export function upperTail(d: Distribution, x: number): number {
  return functionsOf(d).upperTail(point(x));
}

/** P(from ≤ X ≤ to), with its digits in a far tail and between close limits. */
export function probabilityBetween(d: Distribution, from: number, to: number): number {
  return isCountDistribution(d)
    ? areaBetween(functionsOf(d), [Math.ceil(point(from)), Math.floor(point(to))], 1)
    : areaBetween(functionsOf(d), [point(from), point(to)], 0);
}

/** The x with P(X ≤ x) = p. For counts, the least x with P(X ≤ x) ≥ p. */
export function quantile(d: Distribution, p: number): number {
  // Building all its functions would take as long as the t quantile itself.
  if (p > 0 && p < 1) {
    return d.kind === "t" ? studentQuantile(above(d.df, 0), p) : functionsOf(d).quantile(p);
  }
  if (p === 0 || p === 1) {
    return functionsOf(d).support[p];
  }
  throw new RangeError(`Expected a probability, not ${p}.`);
}

/** The x with P(X > x) = p, also for a tiny p. For counts, the least x with P(X > x) ≤ p. */
export function upperQuantile(d: Distribution, p: number): number {
  if (p > 0 && p < 1) {
    return functionsOf(d).upperQuantile(p);
  }
  return quantile(d, p === 0 || p === 1 ? 1 - p : p);
}
