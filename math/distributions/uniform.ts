import type { DistributionFunctions } from "./distribution-functions";

export function uniformFunctions(min: number, max: number): DistributionFunctions {
  // Halving keeps max − min finite for the widest bounds.
  const scale = Number.isFinite(max - min) ? 1 : 0.5;
  const width = max * scale - min * scale;
  const share = (from: number, to: number): number => {
    const part = (to * scale - from * scale) / width;
    return part <= 0 ? 0 : part > 1 ? 1 : part;
  };
  /** The point a share p of the way from one bound to the other, measured from the nearer. */
  const along = (from: number, to: number, p: number): number => {
    const way = from < to ? width : -width;
    const x = p < 0.5 ? from + (p * way) / scale : to - ((1 - p) * way) / scale;
    // What is left where the way cancels its start is the rounding of the decimals given.
    return min < 0 && max > 0 && Math.abs(x) < 4 * Number.EPSILON * Math.abs(from) ? 0 : x;
  };
  return {
    support: [min, max],
    density: (x) => (x < min || x > max ? 0 : scale / width),
    cdf: (x) => share(min, x),
    upperTail: (x) => share(x, max),
    quantile: (p) => along(min, max, p),
    upperQuantile: (p) => along(max, min, p),
  };
}
