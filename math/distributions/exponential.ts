import { type DistributionFunctions, POSITIVE_LINE, scaledExp } from "./distribution-functions";

export function exponentialFunctions(rate: number): DistributionFunctions {
  return {
    support: POSITIVE_LINE,
    density: (x) => (x < 0 ? 0 : scaledExp(-rate * x, rate)),
    cdf: (x) => (x <= 0 ? 0 : -Math.expm1(-rate * x)),
    upperTail: (x) => (x <= 0 ? 1 : Math.exp(-rate * x)),
    quantile: (p) => -Math.log1p(-p) / rate,
    upperQuantile: (p) => -Math.log(p) / rate,
  };
}
