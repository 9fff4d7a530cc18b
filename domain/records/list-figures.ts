import { showCount, showFigure } from "@/domain/numbers/display";

import type { SampleRecord } from "./index-records";

/** Zero where the mean is only the error of holding decimal values in binary. */
function listedMean({ n, excluded, mean, standardError }: SampleRecord): number {
  const sd = standardError * Math.sqrt(n - excluded.length);
  return Math.abs(mean) < 2 * Number.EPSILON * sd ? 0 : mean;
}

export function showListFigures(sample: SampleRecord, decimals: number): string {
  const { n, excluded, standardError } = sample;
  const mean = showFigure(listedMean(sample), decimals, standardError);
  return (
    `n ${showCount(n - excluded.length)} · mean ${mean}` +
    (excluded.length > 0 ? ` · ${showCount(excluded.length)} excluded` : "")
  );
}
