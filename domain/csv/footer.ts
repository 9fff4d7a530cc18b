import { isNumber, isWord } from "./cells";
import { isBlankRow, type Row } from "./rows";

const TOTAL = /^(?:grand )?(?:totals?|sum|mean|average|avg|summe|gesamt)\s*:?$/i;
const OTHER_SUMMARY =
  /^(?:sd|st\.? ?dev\.?|std|variance|median|min(?:imum)?|max(?:imum)?|count|n)\s*:?$/i;

function labelOf(row: Row): string {
  return row.find((cell) => cell.trim() !== "")?.trim() ?? "";
}

/** Totals open with a word such as Total, which must not occur above: "Average" can be a rating. */
function totalsFrom(rows: readonly Row[]): number {
  let from = rows.length;
  for (let i = rows.length - 1; i > 0; i--) {
    const label = labelOf(rows[i]);
    if (TOTAL.test(label)) {
      from = i;
    } else if (!OTHER_SUMMARY.test(label) && !isBlankRow(rows[i])) {
      break;
    }
  }
  if (from === rows.length) {
    return from;
  }
  const label = labelOf(rows[from]);
  return rows.slice(0, from).some((row) => labelOf(row) === label) ? rows.length : from;
}

/** Notes come after an empty row, and start with words where the data start with numbers. */
function notesFrom(rows: readonly Row[]): number {
  let from = rows.length;
  let i = rows.length - 1;
  for (; i >= 0 && (isBlankRow(rows[i]) || isWord(rows[i][0])); i--) {
    if (i > 0 && !isBlankRow(rows[i]) && isBlankRow(rows[i - 1])) {
      from = i;
    }
  }
  const dataAbove = i > 0 && isNumber(rows[i][0]) && isNumber(rows[i - 1][0]);
  return dataAbove ? from : rows.length;
}

/** Where the totals or notes under a table start, or the row count if there are none. */
export function footerFrom(rows: readonly Row[]): number {
  return Math.min(totalsFrom(rows), notesFrom(rows));
}
