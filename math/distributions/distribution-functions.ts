/** One distribution with its parameters fixed. The quantiles are only asked for 0 < p < 1. */
export interface DistributionFunctions {
  readonly support: readonly [number, number];
  density(x: number): number;
  cdf(x: number): number;
  upperTail(x: number): number;
  quantile(p: number): number;
  /** The x with P(X > x) = p, which keeps the digits that 1 − p would lose. */
  upperQuantile(p: number): number;
}

export const WHOLE_LINE = [-Infinity, Infinity] as const;
export const POSITIVE_LINE = [0, Infinity] as const;

/**
 * Keeps products of degrees of freedom inside the range of doubles. Beyond these bounds t and F
 * equal their limiting distributions.
 */
export function boundedDf(df: number): number {
  if (df < 1e-100) {
    return 1e-100;
  }
  return df > 1e100 ? 1e100 : df;
}

/** e^exponent·factor, also where the power underflows and a large factor brings it back. */
export function scaledExp(exponent: number, factor: number): number {
  return exponent > -700 ? Math.exp(exponent) * factor : Math.exp(exponent + Math.log(factor));
}
