import Papa from "papaparse";

import {
  EXCLUDED,
  guardedHeading,
  guardInnerFormulas,
  statusHeading,
} from "@/domain/csv/3-cells/cells";
import { exactText } from "@/domain/numbers/token";
import { DEFAULT_SETTINGS } from "@/domain/records/settings";
import type { Columns } from "@/domain/tables/alignment";
import type { SampleColumn } from "@/domain/tables/column";
import type { GroupColumn } from "@/domain/tables/groups";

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

const CELLS_PER_STEP = 2000;

interface WrittenColumn {
  readonly name: string;
  readonly cellAt: (row: number) => string;
}

const quotedText = (text: string): string => `"${guardedHeading(text).replace(/"/g, '""')}"`;

function groupColumn({ record: { name }, labels, codes }: GroupColumn): WrittenColumn {
  const texts = labels.map(quotedText);
  return { name, cellAt: (row) => texts[codes[row]] ?? "" };
}

function sampleColumns({ record: { name }, cells, excluded }: SampleColumn): WrittenColumn[] {
  const rows = new Set(excluded);
  const values: WrittenColumn = {
    name,
    cellAt: (row) => (Number.isFinite(cells[row]) ? exactText(cells[row]) : ""),
  };
  return rows.size === 0
    ? [values]
    : [values, { name: statusHeading(name), cellAt: (row) => (rows.has(row) ? EXCLUDED : "") }];
}

/**
 * A table or a lone sample, by its rows. The reader knows our files by the BOM and the quoted names.
 * A row of blanks holds one NA, since readers skip an empty row and would renumber the rest.
 */
export function* columnsCsv({ samples, groups }: Columns): Generator<number, string> {
  const columns = [...groups.map(groupColumn), ...samples.flatMap(sampleColumns)];
  const rowCount = samples[0]?.cells.length ?? groups[0]?.codes.length ?? 0;
  const rowsPerStep = Math.ceil(CELLS_PER_STEP / columns.length);
  const parts = [BOM + columns.map(({ name }) => quotedText(name)).join(",")];
  for (let row = 0; row < rowCount;) {
    const lines: string[] = [];
    for (; row < rowCount && lines.length < rowsPerStep; row++) {
      const cells = columns.map(({ cellAt }) => cellAt(row));
      if (samples.length > 0 && !cells.some(Boolean)) {
        cells[groups.length] = "NA";
      }
      lines.push(cells.join(","));
    }
    parts.push(lines.join(LINE_END));
    yield row / rowCount;
  }
  return parts.join(LINE_END) + LINE_END;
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
