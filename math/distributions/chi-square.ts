import { gammaTails } from "../special/incomplete-gamma";
import type { DistributionFunctions } from "./distribution-functions";
import { standardQuantile } from "./normal-quantile";
import { densityAtOrigin, positiveSupportFunctions } from "./positive-support";

/** Wilson and Hilferty (1931): the cube root of χ²/df is nearly normal. */
function roughQuantile(df: number, p: number): number {
  const variance = 2 / (9 * df);
  return df * (1 - variance + standardQuantile(p) * Math.sqrt(variance)) ** 3;
}

export function chiSquareFunctions(df: number): DistributionFunctions {
  const shape = Math.max(df / 2, 1e-100);
  return positiveSupportFunctions(
    (x) => gammaTails(shape, x / 2),
    densityAtOrigin(df, 0.5),
    (p) => roughQuantile(df, p),
  );
}
