import { betaTails } from "../special/incomplete-beta";
import { boundedDf, type DistributionFunctions } from "./distribution-functions";
import { densityAtOrigin, positiveSupportFunctions } from "./positive-support";

export function fisherFunctions(df1: number, df2: number): DistributionFunctions {
  const a = boundedDf(df1) / 2;
  const b = boundedDf(df2) / 2;
  return positiveSupportFunctions(
    (x) => betaTails(a, b, x * (a / b)),
    densityAtOrigin(df1, 1),
    () => 1,
  );
}
