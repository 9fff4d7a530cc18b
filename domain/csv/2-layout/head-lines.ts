import { isNumber } from "@/domain/csv/3-cells/cells";
import { isBlankRow, type Row } from "@/domain/csv/1-text/rows";
import { unitKey, writtenNumber } from "@/domain/csv/3-cells/written-number";

/** A row near the top that is not blank. */
export interface Line {
  /** From 1. */
  readonly row: number;
  readonly cells: Row;
  readonly filled: number;
  /** The columns in which it has a value. */
  readonly numeric: readonly number[];
  readonly afterBlank: boolean;
}

/** A value with a remark, or one below a limit: "about 1.5", "<2", "n.d.". */
export const SPOILED_VALUE = /^\s*(?:[<>~≈≤≥]|(?:n\.?\s?d\.?|bdl|lo[dq])\s*$)|(?:^|\s)-?\d+[.,]\d/i;
const COLUMNS_SEEN = 48;
const [EMPTY, BARE, LABELLED, WORD] = ["", "bare", "labelled", "word"];

export const hasNumber = ({ numeric }: Line): boolean => numeric.length > 0;

/** Whether a cell is one more of these row labels: a repeat, or a code such as P3 among P1, P2. */
export function isLabelLike(cell: string, labels: readonly string[]): boolean {
  const shapeOf = (label: string): string => label.trim().replace(/\d+|\b[a-z]$/gi, "0");
  return (
    cell.trim() !== "" &&
    labels.some((label) => !isNumber(label) && shapeOf(label) === shapeOf(cell))
  );
}

function kindOf(cell: string, column: number): string {
  if (cell.trim() === "") {
    return EMPTY;
  }
  if (isNumber(cell)) {
    return BARE;
  }
  const number = writtenNumber(cell);
  if (!number) {
    return WORD;
  }
  return number.isLabelled ? LABELLED : `${column} ${unitKey(number.unit)}`;
}

/** "5 kg" is a value if its column has more of the unit. "1. Age" is a name in the first full row. */
export function* headLines(rows: readonly Row[]): Generator<number, Line[]> {
  const kinds: string[][] = [];
  const counts = new Map<string, number>();
  for (const cells of rows) {
    const found = cells.slice(0, COLUMNS_SEEN).map(kindOf);
    found.forEach((kind) => kind !== BARE && counts.set(kind, (counts.get(kind) ?? 0) + 1));
    if (kinds.push(found) % 20 === 0) {
      yield 0;
    }
  }
  const hasUnit = (kind: string): boolean => kind.includes(" ") && (counts.get(kind) ?? 0) > 1;
  let fullest = 0;
  return rows.flatMap((cells, i) => {
    if (isBlankRow(cells)) {
      return [];
    }
    const filled = kinds[i].filter((kind) => kind !== EMPTY).length;
    const isAnswer = (c: number): boolean =>
      filled <= fullest || rows.some((other, k) => k > i && other[c] === cells[c]);
    const numeric = [...kinds[i].keys()].filter((c) => {
      const kind = kinds[i][c];
      return kind === BARE || hasUnit(kind) || (kind === LABELLED && isAnswer(c));
    });
    fullest = Math.max(fullest, filled);
    const afterBlank = i > 0 && rows[i - 1].every((cell) => cell.trim() === "");
    return { row: i + 1, cells, filled, numeric, afterBlank };
  });
}
