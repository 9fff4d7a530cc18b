import { betaTails } from "../special/incomplete-beta";
import { powerLawBelow, reciprocalTails, type Tails } from "../special/tails";
import { boundedDf, type DistributionFunctions } from "./distribution-functions";
import { densityUpToTwo, POWER_LAW_BELOW, positiveSupportFunctions } from "./positive-support";

/** The beta tails at the odds x·scale, which may lie beyond the doubles though x does not. */
function tailsAt([a, b]: readonly [number, number], x: number, scale: number): Tails {
  const odds = x * scale;
  if (x <= 0 || (odds > POWER_LAW_BELOW && odds < 1 / POWER_LAW_BELOW)) {
    return betaTails(a, b, odds);
  }
  const logRatio = -Math.abs(Math.log(x) + Math.log(scale)) - Math.log(POWER_LAW_BELOW);
  return odds < 1
    ? powerLawBelow(betaTails(a, b, POWER_LAW_BELOW), a, logRatio)
    : reciprocalTails(powerLawBelow(betaTails(b, a, POWER_LAW_BELOW), b, logRatio));
}

export function fisherFunctions(df1: number, df2: number): DistributionFunctions {
  const a = boundedDf(df1) / 2;
  const b = boundedDf(df2) / 2;
  return positiveSupportFunctions(
    (x) => tailsAt([a, b], x, a / b),
    // The density is a multiple of x·f(x) at the shapes a − 1 and b + 1.
    (x) =>
      df1 > 2
        ? tailsAt([a - 1, b + 1], x, a / b).slope * (a / (a - 1))
        : densityUpToTwo(df1, 1, { x, slope: tailsAt([a, b], x, a / b).slope }),
    () => 1,
  );
}
