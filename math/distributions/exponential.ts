import { type Law, POSITIVE_LINE } from "./law";

export function exponentialLaw(rate: number): Law {
  return {
    support: POSITIVE_LINE,
    density: (x) => (x < 0 ? 0 : rate * Math.exp(-rate * x)),
    cdf: (x) => (x <= 0 ? 0 : -Math.expm1(-rate * x)),
    upperTail: (x) => (x <= 0 ? 1 : Math.exp(-rate * x)),
    quantile: (p) => -Math.log1p(-p) / rate,
  };
}
