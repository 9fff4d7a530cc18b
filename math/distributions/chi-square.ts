import { gammaTails } from "../special/incomplete-gamma";
import { powerLawBelow, type Tails } from "../special/tails";
import type { DistributionFunctions } from "./distribution-functions";
import { standardQuantile } from "./normal-quantile";
import { densityUpToTwo, POWER_LAW_BELOW, positiveSupportFunctions } from "./positive-support";

/** Wilson and Hilferty (1931): the cube root of χ²/df is nearly normal. */
function roughQuantile(df: number, p: number): number {
  const variance = 2 / (9 * df);
  return df * (1 - variance + standardQuantile(p) * Math.sqrt(variance)) ** 3;
}

function tailsAt(shape: number, x: number): Tails {
  return x > 0 && x < POWER_LAW_BELOW
    ? powerLawBelow(gammaTails(shape, POWER_LAW_BELOW / 2), shape, Math.log(x / POWER_LAW_BELOW))
    : gammaTails(shape, x / 2);
}

export function chiSquareFunctions(df: number): DistributionFunctions {
  const shape = Math.max(df / 2, 1e-100);
  return positiveSupportFunctions(
    (x) => tailsAt(shape, x),
    // The density is a multiple of x·f(x) at two degrees of freedom fewer.
    (x) =>
      df > 2
        ? tailsAt(shape - 1, x).slope / (df - 2)
        : densityUpToTwo(df, 0.5, { x, slope: tailsAt(shape, x).slope }),
    (p) => roughQuantile(df, p),
  );
}
