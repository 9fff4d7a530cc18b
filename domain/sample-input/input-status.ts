import { MIN_VALUES } from "@/domain/limits";
import { showCount } from "@/domain/numbers/display";
import { isUnfinishedNumber, valueProblem } from "@/domain/paste/number-style";
import { showCell } from "@/domain/reports/report";
import { meanCell } from "@/domain/reports/rounding-noise";

import { isBlank, rowText, type ValueRow } from "./rows";
import { boxRows, boxText, chosenReading, editStyle, type SampleInput } from "./sample-input";
import { joinTallies, type Tally, tallyRows } from "./tally";

/** What the editor shows of its input. */
export interface InputStatus {
  readonly tally: Tally;
  /** The rows in the list. A lone value in the box is not repeated there. */
  readonly rowCount: number;
  readonly rowAt: (index: number) => ValueRow;
  readonly idAt: (index: number) => number;
  /** Where the row with this id is in the list, or −1. */
  readonly indexOf: (id: number | null) => number;
  /** −1 while the box has the focus. */
  readonly focusedRow: number;
  /** The marked rows, less one that is still being typed. */
  readonly errorRows: readonly number[];
  readonly errorAt: (index: number) => string | undefined;
  readonly canSave: boolean;
}

/** `listed` is the tally of `input.rows`, and `focusedId` is null while the box has the focus. */
export function inputStatus(
  input: SampleInput,
  listed: Tally,
  focusedId: number | null,
): InputStatus {
  const { rows, ids, nextId, open } = input;
  const inBox = boxRows(input);
  const tally = joinTallies(listed, tallyRows(inBox, { offset: rows.length }));
  const rowAt = (index: number): ValueRow => rows[index] ?? inBox[index - rows.length];
  const endsInValue = inBox.length > 0 && /[^\s,;]/.test(boxText(open).slice(-1));
  const rowCount = rows.length + (inBox.length === 1 && endsInValue ? 0 : inBox.length);
  const indexOf = (id: number | null): number => {
    if (id === null) {
      return -1;
    }
    const index = id < nextId ? ids.indexOf(id) : rows.length + id - nextId;
    return index < rowCount ? index : -1;
  };
  const focusedRow = indexOf(focusedId);
  const typing = focusedRow < 0 && endsInValue ? rows.length + inBox.length - 1 : focusedRow;
  const errorRows = tally.markedRows.filter(
    (index) => index !== typing || !isUnfinishedNumber(rowText(rowAt(index))),
  );
  return {
    tally,
    rowCount,
    rowAt,
    idAt: (index) => ids[index] ?? nextId + index - rows.length,
    indexOf,
    focusedRow,
    errorRows,
    errorAt: (index) =>
      errorRows.includes(index) ? valueProblem(rowText(rowAt(index)), editStyle(input)) : undefined,
    canSave:
      tally.n >= MIN_VALUES && tally.markedRows.length === 0 && chosenReading(open) !== undefined,
  };
}

/** The id of the row that Next leads to: a blank just below, or the next to mend. Null for the box. */
export function rowAfter(status: InputStatus, id: number): number | null {
  const { tally, rowCount, indexOf, idAt, rowAt } = status;
  const from = indexOf(id);
  if (from + 1 < rowCount && isBlank(rowAt(from + 1))) {
    return idAt(from + 1);
  }
  const marked = tally.markedRows.find((index) => index > from && index < rowCount);
  return marked === undefined ? null : idAt(marked);
}

export function showRunningMean({ n, sum, min, max }: Tally, decimals: number): string {
  const count = `n\u00a0${showCount(n)}`;
  if (n === 0) {
    return count;
  }
  const mean = meanCell({ mean: min === max ? min : sum / n, min, max }, max - min);
  return `${count} · mean\u00a0${showCell(mean, decimals)}`;
}
