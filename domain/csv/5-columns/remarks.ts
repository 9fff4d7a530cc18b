import { counted, showCount } from "@/domain/numbers/display";
import { quoted } from "@/domain/numbers/token";
import type { CsvColumn, CsvGroupColumn } from "@/domain/csv/read-samples";

const LABELS_LISTED = 6;

function skipRemark({ skipped: kept, skippedCount }: CsvColumn, examples: number): string {
  const skipped = kept.slice(0, examples);
  const rowsByText = new Map<string, number[]>();
  for (const { row, text } of skipped) {
    rowsByText.set(text, [...(rowsByText.get(text) ?? []), row]);
  }
  const groups = [...rowsByText].map(
    ([text, rows]) =>
      `${rows.length > 1 ? "rows" : "row"} ${rows.join(", ")} (${text === "" ? "empty" : quoted(text)})`,
  );
  if (skippedCount > skipped.length) {
    groups.push(`and ${showCount(skippedCount - skipped.length)} more`);
  }
  return `${counted(skippedCount, "cell")} skipped${examples > 0 ? `: ${groups.join("; ")}` : ""}.`;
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
