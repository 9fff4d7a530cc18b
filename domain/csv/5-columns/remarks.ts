import { counted, showCount } from "@/domain/numbers/display";
import { quoted } from "@/domain/numbers/token";
import type { CsvColumn, CsvGroupColumn } from "@/domain/csv/read-samples";

const LABELS_LISTED = 6;

function skipRemark({ skipped: kept, skippedCount }: CsvColumn, examples: number): string {
  const skipped = kept.slice(0, examples);
  const cells = skipped.map(({ row, text }) => `row ${row} (${text ? quoted(text) : "empty"})`);
  if (skippedCount > skipped.length) {
    cells.push(`and ${showCount(skippedCount - skipped.length)} more`);
  }
  return `${counted(skippedCount, "cell")} skipped${examples > 0 ? `: ${cells.join("; ")}` : ""}.`;
}

/** What the user should know of a column before importing it; empty if nothing. */
export function columnRemark(column: CsvColumn, examples: number = 3): string {
  const { problem, doubt, skippedCount, excluded = [] } = column;
  if (problem) {
    return `Not imported: it ${problem}.`;
  }
  return [
    doubt && `It ${doubt}.`,
    excluded.length > 0 && `${counted(excluded.length, "value")} excluded.`,
    skippedCount > 0 && skipRemark(column, examples),
  ]
    .filter(Boolean)
    .join(" ");
}

export function groupsRemark({ labels, doubt }: CsvGroupColumn): string {
  const more = labels.length > LABELS_LISTED ? ", …" : "";
  const listed = labels.slice(0, LABELS_LISTED).map(quoted).join(", ");
  return `${counted(labels.length, "group")}: ${listed}${more}.${doubt ? ` It ${doubt}.` : ""}`;
}
