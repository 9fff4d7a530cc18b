import { showCount, showLevel } from "@/domain/numbers/display";
import { type Cell, countCell, exactCell, type Report, tableOf } from "@/domain/reports/report";
import { isUnavailable, type Outcome, sampleSize } from "@/math";

/** What a sample size is planned from. */
export type SizeBasis =
  { readonly sd: number; readonly sigmaKnown: boolean } | { readonly proportion: number };

export interface SizeResult {
  readonly n: number;
  readonly line: readonly Cell[];
  readonly report: Report;
}

/** The least n whose two-sided margin is no larger than `margin`. */
export function sizeResult(
  basis: SizeBasis,
  margin: number,
  confidence: number,
): Outcome<SizeResult> {
  const spread =
    "sd" in basis
      ? basis
      : { sd: Math.sqrt(basis.proportion * (1 - basis.proportion)), sigmaKnown: true };
  const size =
    spread.sd > 0 ? sampleSize({ ...spread, margin }, confidence) : { unavailable: "the SD is 0" };
  if (isUnavailable(size)) {
    return size;
  }
  const [assumed, value]: [string, number] =
    "sd" in basis ? [basis.sigmaKnown ? "σ" : "s", basis.sd] : ["π", basis.proportion];
  const line = [
    `n = ${showCount(size.n)} for a margin of ${margin} at ${showLevel(confidence)}, if ${assumed} is `,
    value,
  ];
  const rows = [
    ["Values needed", countCell(size.n)],
    ["Margin, two-sided", exactCell(margin)],
    [`Assumed ${assumed}`, value],
  ];
  return {
    n: size.n,
    line,
    report: {
      kind: "sampleSize",
      title: "Sample size",
      sources: [],
      settings: { confidence, margin },
      params: [["Confidence", showLevel(confidence)]],
      headline: [`n ${showCount(size.n)} for ± ${margin} at ${showLevel(confidence)}`],
      tables: [tableOf("", ["Sample size", "Value"], rows)],
      charts: [],
      notes: [],
    },
  };
}
