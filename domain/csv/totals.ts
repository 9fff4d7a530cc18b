import { isBlankRow, type Row } from "./rows";

const TOTAL = /^(?:grand )?(?:totals?|sum|mean|average|avg|summe|gesamt)\s*:?$/i;
const OTHER_SUMMARY =
  /^(?:sd|st\.? ?dev\.?|std|variance|median|min(?:imum)?|max(?:imum)?|count|n)\s*:?$/i;

function labelOf(row: Row): string {
  return row.find((cell) => cell.trim() !== "")?.trim() ?? "";
}

/**
 * Where the closing rows of totals start, or the row count if there are none. They open with a
 * word such as Total, which must not occur above them: "Average" can also be a rating.
 */
export function totalsFrom(rows: readonly Row[]): number {
  let from = rows.length;
  for (let i = rows.length - 1; i > 0; i--) {
    const label = labelOf(rows[i]);
    if (TOTAL.test(label)) from = i;
    else if (!OTHER_SUMMARY.test(label) && !isBlankRow(rows[i])) break;
  }
  if (from === rows.length) return from;
  const label = labelOf(rows[from]);
  return rows.slice(0, from).some((row) => labelOf(row) === label) ? rows.length : from;
}
