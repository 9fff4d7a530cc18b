import type { DistributionFunctions } from "./distribution-functions";

export function uniformFunctions(min: number, max: number): DistributionFunctions {
  // Halving keeps max − min finite for the widest bounds.
  const scale = Number.isFinite(max - min) ? 1 : 0.5;
  const width = max * scale - min * scale;
  const share = (from: number, to: number): number => {
    const part = (to * scale - from * scale) / width;
    return part <= 0 ? 0 : part > 1 ? 1 : part;
  };
  return {
    support: [min, max],
    density: (x) => (x < min || x > max ? 0 : scale / width),
    cdf: (x) => share(min, x),
    upperTail: (x) => share(x, max),
    quantile: (p) => (p < 0.5 ? min + (p * width) / scale : max - ((1 - p) * width) / scale),
    upperQuantile: (p) => min * p + max * (1 - p),
  };
}
