import { counted } from "@/domain/numbers/display";
import { Refusal } from "@/domain/refusal";
import { isMissing, isNumber, isNumbering, isWord } from "./cells";
import { filledCells, type Row } from "./rows";

/** A square of cells, some perhaps blank, with the names that stood above and to its left. */
export interface MatrixGrid {
  readonly cells: readonly Row[];
  readonly top: Row;
  readonly left: Row;
}

export function withoutStars(cell: string = ""): string {
  return cell.replace(/[*†‡]/g, "").trim();
}

const holdsNumber = (cell: string): boolean => isNumber(withoutStars(cell));
const isName = (cell: string = ""): boolean => isWord(withoutStars(cell));

function usedWidth(row: Row, used: (cell: string) => boolean): number {
  return row.map(used).lastIndexOf(true) + 1;
}

/** Variables named 1, 2, 3 or 0, 1, 2. No row of correlations passes 1. */
function isNumberedHeader(row: Row): boolean {
  const names = row.slice(isNumber(row[0]) ? 0 : 1).filter((cell) => cell.trim() !== "");
  return isNumbering(names) && (Number(names[names.length - 1]) > 1 || row[0].trim() === "");
}

interface Parts {
  readonly header: Row | undefined;
  readonly body: readonly Row[];
  /** Rows that hold only a name, just before and after the body. */
  readonly before: Row | undefined;
  readonly after: Row | undefined;
}

function splitRows(rows: readonly Row[]): Parts {
  const top = rows.findIndex((row) => row.some(holdsNumber));
  const numbered = top >= 0 && top < rows.length - 2 && isNumberedHeader(rows[top]);
  // Under a numbered header with a corner, the first cell of a row is a name even if a number.
  const skipped = numbered && !isNumber(rows[top][0]) ? 1 : 0;
  const numeric = rows.map(
    (row, i) => !(numbered && i === top) && row.slice(skipped).some(holdsNumber),
  );
  const start = numeric.indexOf(true);
  if (start < 0) {
    throw new Refusal("This file holds no correlations.");
  }
  const end = numeric.lastIndexOf(true) + 1;
  const before = rows[start - 1]?.slice(1).every(isMissing) ? rows[start - 1] : undefined;
  const header = rows[start - (before ? 2 : 1)];
  return {
    header: header && filledCells(header) > 1 ? header : undefined,
    body: rows.slice(start, end),
    before,
    after: rows[end],
  };
}

function hasLeftNames({ header, body }: Parts): boolean {
  if (body.every((row) => isName(row[0]))) {
    return true;
  }
  const numberedRows = body.length > 1 && isNumbering(body.map((row) => row[0]));
  return numberedRows && (header?.[0].trim() === "" || Number(body[body.length - 1][0]) > 1);
}

function topNames(header: Row | undefined, hasLeft: boolean, body: readonly Row[]): Row {
  const names =
    header?.slice(
      0,
      usedWidth(header, (cell) => cell.trim() !== ""),
    ) ?? [];
  // R leaves out the corner.
  const cornerless =
    names.length === body.length &&
    names[0].trim() !== "" &&
    body.some((row) => row.length > names.length);
  return hasLeft && !cornerless ? names.slice(1) : names;
}

function nameOnly(row: Row | undefined, offset: number): Row {
  return row?.slice(0, offset) ?? [];
}

/** A triangle without its diagonal has a first or last row with no number in it. */
function completed(parts: Parts, offset: number): readonly Row[] {
  const { header, body, before, after } = parts;
  const cells = body.map((row) => row.slice(offset));
  const hasOwnDiagonal = cells.every(
    (row, i) => !holdsNumber(row[i]) || Number(withoutStars(row[i]).replace(",", ".")) === 1,
  );
  const widest = Math.max(...cells.map((row) => usedWidth(row, holdsNumber)));
  const isUpper = cells.every((row, i) => !row.slice(0, i + 1).some(holdsNumber));
  if (isUpper && widest === cells.length + 1) {
    return [...body, nameOnly(after, offset)];
  }
  const isLower = cells.every((row, i) => usedWidth(row, holdsNumber) <= i + 1);
  const roomForMore =
    (header && before) || Math.max(header?.length ?? 0, body[0].length) - offset > cells.length;
  return isLower && !hasOwnDiagonal && roomForMore ? [nameOnly(before, offset), ...body] : body;
}

/** Finds the square among rows that are not blank. Throws a Refusal if there is none. */
export function findGrid(rows: readonly Row[]): MatrixGrid {
  const parts = splitRows(rows);
  const hasLeft = hasLeftNames(parts);
  const offset = hasLeft ? 1 : 0;
  const body = completed(parts, offset);
  const cells = body.map((row) => row.slice(offset));
  const top = topNames(parts.header, hasLeft, body);
  const width = Math.max(
    ...cells.map((row) => usedWidth(row, (cell) => !isMissing(cell))),
    top.length,
  );
  const leavesLastBlank = width === body.length - 1 && usedWidth(cells[0], holdsNumber) === 0;
  if (width !== body.length && !leavesLastBlank) {
    throw new Refusal(
      `A correlation matrix must be square, but it has ${counted(body.length, "row")} and ${counted(width, "column")}.`,
    );
  }
  return { cells, top, left: hasLeft ? body.map((row) => row[0] ?? "") : [] };
}
