import { gammaTails } from "../special/incomplete-gamma";
import { SQRT_2PI } from "../special/stirling";
import { type DistributionFunctions, WHOLE_LINE } from "./distribution-functions";
import { standardQuantile } from "./normal-quantile";

function standardCdf(z: number): number {
  const beyond = gammaTails(0.5, (z * z) / 2).upper / 2;
  return z < 0 ? beyond : 1 - beyond;
}

export function normalFunctions(mean: number, sd: number): DistributionFunctions {
  return {
    support: WHOLE_LINE,
    density: (x) => Math.exp(-0.5 * ((x - mean) / sd) ** 2) / SQRT_2PI / sd,
    cdf: (x) => standardCdf((x - mean) / sd),
    upperTail: (x) => standardCdf((mean - x) / sd),
    quantile: (p) => mean + sd * standardQuantile(p),
    upperQuantile: (p) => mean - sd * standardQuantile(p),
  };
}
