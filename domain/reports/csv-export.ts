import Papa from "papaparse";

import { guardedHeading, guardInnerFormulas } from "@/domain/csv/cells";
import { exactText } from "@/domain/numbers/token";
import { DEFAULT_SETTINGS } from "@/domain/records/settings";

import { cellValue, type Report, reportFacts, showNotes } from "./report";

const BOM = "\ufeff";
const LINE_END = "\r\n";
const FORMULA_START = /^[=+\-@\t\r]/;

/** Papa guards strings alone, so a negative number stays a number. */
function toCsv(rows: (string | number)[][]): string {
  const guarded = rows.map((row) =>
    row.map((cell) => (typeof cell === "string" ? guardInnerFormulas(cell) : cell)),
  );
  return Papa.unparse(guarded, {
    newline: LINE_END,
    escapeFormulae: FORMULA_START,
    quotes: (cell: unknown) => typeof cell === "string" && /[;\t]/.test(cell),
  });
}

/**
 * The first line is the first table's header. The source, settings and notes follow the tables.
 * Only the figures inside a note's sentence are rounded.
 */
export function reportCsv(report: Report, decimals: number = DEFAULT_SETTINGS.decimals): string {
  const { title, tables } = report;
  const body = tables.flatMap(({ caption, columns, rows }, i) => [
    ...(i > 0 && caption ? [[caption]] : []),
    columns,
    ...rows.map((row) => row.map(cellValue)),
    [],
  ]);
  const first = tables[0].caption ? [["First table", tables[0].caption]] : [];
  const rows = [
    ...body,
    ["Result", title],
    ...first,
    ...reportFacts(report).map((fact) => fact.map(cellValue)),
    ...showNotes(report, decimals).map((note) => ["Note", note]),
  ];
  return BOM + toCsv(rows) + LINE_END;
}

/** One column under the sample's name. The reader knows our files by the BOM and the quoted name. */
export function valuesCsv(
  name: string,
  values: readonly number[],
  excluded: readonly number[] = [],
): string {
  const header = Papa.unparse([[guardedHeading(name)]], { quotes: true });
  const lines = values.map(exactText);
  excluded.forEach((place) => (lines[place] += ",excluded"));
  return BOM + [excluded.length > 0 ? `${header},Status` : header].concat(lines, "").join(LINE_END);
}

/** Without the characters that a path, a URI or a shell gives meaning to, and short in UTF-8. */
export function exportFileName(parts: readonly string[], extension: string): string {
  const safe = parts.map((part) =>
    Array.from(
      part
        .replace(
          /[\u0000-\u001f\u007f-\u009f\u200e\u200f\u202a-\u202e\u2066-\u2069<>:"/\\|?*#%&=+@$`^[\]{}~;\s.-]+/g,
          " ",
        )
        .trim(),
    )
      .slice(0, 40)
      .join("")
      .trim(),
  );
  return `${safe.filter((part) => part !== "").join(" - ")}.${extension}`;
}
