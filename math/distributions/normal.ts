import { SQRT_2PI } from "../special/stirling";
import { type DistributionFunctions, WHOLE_LINE } from "./distribution-functions";
import { standardCdf } from "./normal-cdf";
import { standardQuantile } from "./normal-quantile";

export function normalFunctions(mean: number, sd: number): DistributionFunctions {
  // Halving keeps a term finite where only the result lies inside the doubles.
  const score = (x: number): number => {
    const gap = x - mean;
    return gap > -Infinity && gap < Infinity ? gap / sd : 2 * ((x / 2 - mean / 2) / sd);
  };
  const valueAt = (z: number): number =>
    Number.isFinite(sd * z) ? mean + sd * z : 2 * (mean / 2 + (sd / 2) * z);
  return {
    support: WHOLE_LINE,
    density: (x) => Math.exp(-0.5 * score(x) ** 2 - Math.log(sd)) / SQRT_2PI,
    cdf: (x) => standardCdf(score(x)),
    upperTail: (x) => standardCdf(-score(x)),
    quantile: (p) => valueAt(standardQuantile(p)),
    upperQuantile: (p) => valueAt(-standardQuantile(p)),
  };
}
