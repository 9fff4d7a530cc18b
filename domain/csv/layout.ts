import { areRowNames, isNumber, isWord } from "./cells";
import { firstData, type Line, SPOILED_VALUE } from "./data-start";
import type { Separator } from "./options";
import { commonestWidth, filledCells, isBlankRow, type Row } from "./rows";

export interface Layout {
  /** Empty when the file has no header. */
  readonly names: Row;
  /** The index of the first data row. */
  readonly start: number;
  /** The cells in a full data row. */
  readonly width: number;
  /** How many rows of titles and notes lie above the table. */
  readonly preamble: number;
}

const UNIT_SYMBOL =
  "(?:[kcmµμunpMG]?(?:m|g|s|l|L|V|A|W|Wh|J|N|Pa|Hz|mol|Ω|ohm|bar|B)|°\\s?[CF]?|deg\\s?[CF]?|[KCF%‰$€£h-]|min|sec|hr|yr|years?|days?|rpm|ppm|psi|dB|lbs?|ft|in|USD|EUR|counts?|units?)[²³23]?";
const UNIT = new RegExp(`^(?:[[(].*[\\])]|${UNIT_SYMBOL}(?:[/·*]${UNIT_SYMBOL})*)$`);
const COMMENT = /^\s*(?:#\s|#\w.*:|\/\/)/;

function linesOf(rows: readonly Row[]): Line[] {
  return rows.flatMap((cells, index) => {
    if (isBlankRow(cells)) {
      return [];
    }
    const afterBlank = index > 0 && rows[index - 1].join("").trim() === "";
    const numeric = cells.flatMap((cell, c) => (isNumber(cell) ? c : []));
    return { index, cells, filled: filledCells(cells), numeric, afterBlank };
  });
}

function isUnitsRow({ cells }: Line, numeric: readonly number[]): boolean {
  const units = numeric.map((c) => cells[c]?.trim() ?? "").filter((cell) => cell !== "");
  return 2 * units.filter((cell) => UNIT.test(cell)).length >= Math.max(1, units.length);
}

/** Of the text rows above the data, the one that names the most numeric columns. */
function findHeader(
  above: readonly Line[],
  numeric: readonly number[],
  width: number,
): Line | undefined {
  const named = ({ cells }: Line): number => numeric.filter((c) => cells[c]?.trim()).length;
  const isTitle = ({ cells, filled }: Line): boolean =>
    width > 1 && filled === 1 && cells[0].trim() !== "" && numeric.length > 1;
  const texts = above.filter(
    (line) =>
      !isTitle(line) && (line.numeric.length > 0 || numeric.some((c) => isWord(line.cells[c]))),
  );
  const block = texts
    .slice(Math.max(0, texts.map(({ afterBlank }) => afterBlank).lastIndexOf(true)))
    .slice(-3);
  const uncommented = block.filter(
    ({ cells }, i) => i === block.length - 1 || !COMMENT.test(cells[0]),
  );
  const most = Math.max(...uncommented.map(named));
  const fullest = uncommented.filter((line) => named(line) === most);
  // A title seldom fills three columns, so there the first row has the names and the next the units.
  if (most >= 3) {
    return fullest[0];
  }
  const isValues = ({ cells }: Line): boolean =>
    numeric.some((c) => SPOILED_VALUE.test(cells[c] ?? ""));
  return fullest
    .filter((line, i) => i === 0 || !(isUnitsRow(line, numeric) || isValues(line)))
    .pop();
}

function namesFor(
  header: Row,
  data: readonly Row[],
  { width, separator }: { readonly width: number; readonly separator: Separator },
): Row {
  const hasRowNames = areRowNames(data.map((row) => row[0]));
  // R leaves out the heading of its row names.
  const shifted = header.length === width - 1 && data.some((row) => row[width - 1]?.trim());
  if (separator !== "comma" && shifted && hasRowNames) {
    return ["", ...header];
  }
  if (separator !== "spaces") {
    return header;
  }
  const names = header[0] === "#" ? header.slice(1) : header;
  return names.length === width ? names : [];
}

/** Finds the header and the start of the data among a file's first rows. */
export function findLayout(rows: readonly Row[], separator: Separator): Layout {
  const lines = linesOf(rows);
  const first = firstData(lines);
  const data = lines.slice(first).map(({ cells }) => cells);
  const width = commonestWidth(data);
  const numeric = [...new Set(lines.slice(first).flatMap((line) => line.numeric))];
  const header = numeric.length > 0 ? findHeader(lines.slice(0, first), numeric, width) : lines[0];
  if (!header) {
    return { names: [], start: lines[first]?.index ?? 0, width, preamble: first };
  }
  const place = lines.indexOf(header);
  const last =
    place + 1 < first && isUnitsRow(lines[place + 1], numeric) ? lines[place + 1] : header;
  const names = namesFor(header.cells, data, { width, separator });
  return { names, start: last.index + 1, width, preamble: names.length > 0 ? place : place + 1 };
}
