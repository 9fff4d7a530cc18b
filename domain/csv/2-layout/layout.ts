import { areRowNames } from "@/domain/csv/3-cells/cells";
import { hasNumber, type Line } from "./head-lines";
import type { CsvOptions, Separator } from "@/domain/csv/options";
import { type Doubt, headerDoubt } from "@/domain/csv/6-preview/questions";
import { commonestWidth, type Row } from "@/domain/csv/1-text/rows";
import { tableStart, type TableStart } from "./table-start";
import { isSpoiledLine, isUnitsLine, textHeader } from "./text-header";

export interface Layout {
  /** Empty when the file has no header. */
  readonly names: Row;
  readonly headers: readonly Line[];
  /** The rows near the top that are no data, with the reason. */
  readonly leftOut: ReadonlyMap<number, string>;
  /** The cells in a full data row. */
  readonly width: number;
  readonly doubt?: Doubt;
}

type Roles = NonNullable<CsvOptions["rowRoles"]>;

function numericColumns(lines: readonly Line[]): number[] {
  return [...new Set(lines.slice(0, 30).flatMap(({ numeric }) => numeric))];
}

function namesFor(headers: readonly Line[], data: readonly Row[], separator: Separator): Row {
  const width = commonestWidth(data);
  const widest = Math.max(0, ...headers.map(({ cells }) => cells.length));
  const header = Array.from({ length: Math.min(widest, 2000) }, (_, c) =>
    headers.map(({ cells }) => cells[c] ?? "").join(" "),
  );
  // R leaves out the heading of its row names. Between commas, a decimal comma looks the same.
  const isShort = widest > 0 && widest === width - 1 && data.some((row) => row[width - 1]?.trim());
  const isRegular = separator !== "comma" || data.every((row) => row.length === width);
  if (isShort && isRegular && areRowNames(data.map((row) => row[0]))) {
    return ["", ...header];
  }
  if (separator !== "spaces") {
    return header;
  }
  const names = header[0] === "#" ? header.slice(1) : header;
  return names.length === width ? names : [];
}

function guessHeader(lines: readonly Line[], start: TableStart, roles: Roles): Line | undefined {
  const isFree = ({ row }: Line): boolean => roles[row] !== "data";
  if (start.place === lines.length) {
    const most = Math.max(...lines.slice(0, 5).map(({ filled }) => filled));
    return lines.find((line) => line.filled === most && isFree(line));
  }
  if (start.verdict !== "data" && isFree(lines[start.place])) {
    return lines[start.place];
  }
  const header = textHeader(lines.slice(0, start.place), numericColumns(lines.slice(start.place)));
  return header && isFree(header) ? header : undefined;
}

/** A header that the user sets under a table with a header of its own starts another table. */
function chosenHeaders(lines: readonly Line[], start: TableStart, roles: Roles): Line[] {
  const first = lines.findIndex(({ row }) => roles[row] === "header");
  if (first < 0 || (first > start.place + 2 && guessHeader(lines, start, roles))) {
    return [];
  }
  const end = lines.findIndex(({ row }, at) => at > first && roles[row] !== "header");
  return lines.slice(first, end < 0 ? lines.length : end);
}

function isUnderHeader(line: Line, header: Line, numeric: readonly number[]): boolean {
  const isText = !hasNumber(line) && !isSpoiledLine(line, numeric);
  return isText && (numeric.length > 1 || isUnitsLine(line, header, numeric));
}

function doubtOf(lines: readonly Line[], start: TableStart, roles: Roles): Doubt | undefined {
  const line = start.verdict === "doubtful" ? lines[start.place] : start.doubtful;
  return line && !roles[line.row] ? headerDoubt(line.row, line.cells) : undefined;
}

/** Finds the header, and what else is no data, among a file's first lines. */
export function findLayout(all: readonly Line[], separator: Separator, roles: Roles): Layout {
  const lines = all.filter(
    (line) => roles[line.row] !== "leftOut" && (roles[line.row] !== "data" || hasNumber(line)),
  );
  const start = tableStart(lines);
  const chosen = chosenHeaders(lines, start, roles);
  const headers = chosen.length > 0 ? chosen : [guessHeader(lines, start, roles) ?? []].flat();
  const last = headers[headers.length - 1];
  const below = lines.slice(last ? lines.indexOf(last) + 1 : start.place);
  const numeric = numericColumns(below);
  const units = last
    ? below.slice(0, 3).findIndex((line) => !isUnderHeader(line, last, numeric))
    : 0;
  const above = lines
    .slice(0, lines.length - below.length)
    .filter((line) => !headers.includes(line));
  const valued = below.filter(hasNumber);
  const data = (valued.length > 0 ? valued : below).map(({ cells }) => cells);
  return {
    names: namesFor(headers, data, separator),
    headers,
    leftOut: new Map([
      ...above.map(({ row }) => [row, "above the table"] as const),
      ...below
        .slice(0, Math.max(0, units))
        .map(({ row }) => [row, "units or more headings"] as const),
    ]),
    width: commonestWidth(data),
    doubt: chosen.length > 0 ? undefined : doubtOf(lines, start, roles),
  };
}
