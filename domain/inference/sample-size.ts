import { listedPieces } from "@/domain/listed";
import { showCount, showLevel } from "@/domain/numbers/display";
import { type Cell, countCell, exactCell, type Report, tableOf } from "@/domain/reports/report";
import { isUnavailable, type Outcome, sampleSize } from "@/math";

/** What a sample size is planned from: one figure, or one for each of two samples. */
export interface SizeBasis {
  readonly assumed: "s" | "σ" | "π";
  readonly values: readonly number[];
}

export interface SizeResult {
  /** Such as "n = 385 in each sample". */
  readonly needed: string;
  /** What it rests on. */
  readonly basis: readonly Cell[];
  readonly line: readonly Cell[];
  readonly report: Report;
}

/** The least n whose two-sided margin is no larger than `margin`. */
export function sizeResult(
  { assumed, values }: SizeBasis,
  margin: number,
  confidence: number,
): Outcome<SizeResult> {
  const [sd, secondSd] = values.map((x) => (assumed === "π" ? Math.sqrt(x * (1 - x)) : x));
  const size = values.some((value) => value > 0)
    ? sampleSize({ sd, secondSd, margin, sigmaKnown: assumed !== "s" }, confidence)
    : { unavailable: "the SD is 0" };
  if (isUnavailable(size)) {
    return size;
  }
  const each = values.length > 1 ? " in each sample" : "";
  const needed = `n = ${showCount(size.n)}${each}`;
  const line = [
    `${needed} for a margin of ${margin} at ${showLevel(confidence)}, if ${assumed} is `,
    ...listedPieces(values),
  ];
  const rows = [
    [`Values needed${each}`, countCell(size.n)],
    ["Margin, two-sided", exactCell(margin)],
    ...values.map((value, i) => [`Assumed ${assumed}${each && i + 1}`, value]),
  ];
  return {
    needed,
    basis: [`With ${assumed === "s" ? "t" : "z"}, if ${assumed} is `, ...listedPieces(values)],
    line,
    report: {
      kind: "sampleSize",
      title: "Sample size",
      sources: [],
      settings: { confidence, margin },
      params: [["Confidence", showLevel(confidence)]],
      headline: [`n ${showCount(size.n)}${each} for ± ${margin} at ${showLevel(confidence)}`],
      tables: [tableOf("", ["Sample size", "Value"], rows)],
      charts: [],
      notes: [],
    },
  };
}
