import type { SampleRecord } from "./index-records";

/** Zero where the mean is only the error of holding decimal values in binary. */
export function listedMean({ n, excluded, mean, standardError }: SampleRecord): number {
  const sd = standardError * Math.sqrt(n - excluded.length);
  return Math.abs(mean) < 2 * Number.EPSILON * sd ? 0 : mean;
}
