import { counted, showCount } from "../numbers/display";
import { quoted } from "../numbers/token";
import type { CsvColumn } from "./read-samples";

/** What the user should know of a column before importing it; empty if nothing. */
export function columnRemark({ problem, doubt, skipped, skippedCount }: CsvColumn): string {
  if (problem) return `Not imported: it ${problem}.`;
  const cells = skipped.map(
    ({ row, text }) => `row ${row} (${text === "" ? "empty" : quoted(text)})`,
  );
  if (skippedCount > skipped.length)
    cells.push(`and ${showCount(skippedCount - skipped.length)} more`);
  const skips =
    skippedCount > 0 && `${counted(skippedCount, "cell")} skipped: ${cells.join(", ")}.`;
  return [doubt && `It ${doubt}.`, skips].filter(Boolean).join(" ");
}
