import { betaTails } from "../special/incomplete-beta";
import { boundedDf, type Law } from "./law";
import { densityAtOrigin, positiveLaw } from "./positive-law";

export function fisherLaw(df1: number, df2: number): Law {
  const a = boundedDf(df1) / 2;
  const b = boundedDf(df2) / 2;
  return positiveLaw(
    (x) => betaTails(a, b, x * (a / b)),
    densityAtOrigin(df1, 1),
    () => 1,
  );
}
