import { quoted } from "@/domain/numbers/token";
import {
  type CsvOptions,
  type RowRole,
  SEPARATOR_NAMES,
  type Separator,
} from "@/domain/csv/options";
import type { Row } from "@/domain/csv/1-text/rows";
import type { CsvQuestion } from "./sheet";

/** A question whose answers hold only the options that they change. */
export type Doubt = CsvQuestion;

export function questionFrom({ text, answers }: Doubt, earlier: CsvOptions): CsvQuestion {
  return {
    text,
    answers: answers.map(({ label, options }) => ({
      label,
      options: {
        ...earlier,
        ...options,
        ...(options.rowRoles && { rowRoles: { ...earlier.rowRoles, ...options.rowRoles } }),
      },
    })),
  };
}

/** The answers are by their labels, the likely one first. */
export function ask(text: string, answers: Record<string, CsvOptions>): Doubt {
  return { text, answers: Object.entries(answers).map(([label, options]) => ({ label, options })) };
}

function withRole(rows: readonly number[], role: RowRole): CsvOptions {
  return { rowRoles: Object.fromEntries(rows.map((row) => [row, role])) };
}

function excerpt(cells: Row): string {
  const filled = cells.slice(0, 12).filter((cell) => cell.trim() !== "");
  return quoted(filled.map((cell) => cell.trim().slice(0, 30)).join(", "));
}

export function separatorDoubt(line: string, choices: readonly Separator[]): Doubt {
  const text = `A row such as ${quoted(line)} can be one number or several columns. Choose the separator.`;
  const answers = choices.map((separator) => [SEPARATOR_NAMES[separator], { separator }] as const);
  return ask(text, Object.fromEntries(answers));
}

export function decimalDoubt(cell: string, column: string): Doubt {
  const other = /,\d\d?$/.test(cell) ? "a list" : "thousands";
  const text = `${quoted(cell)} in column ${quoted(column)} can be a decimal or ${other}. Choose the decimal mark.`;
  return ask(text, { Point: { decimal: "point" }, Comma: { decimal: "comma" } });
}

export function headerDoubt(row: number, cells: Row): Doubt {
  const text = `Row ${row} (${excerpt(cells)}) is unlike the rows under it. Is it the header?`;
  return ask(text, { Header: withRole([row], "header"), Data: withRole([row], "data") });
}

/** `cause` follows "It" or "The first". */
export function leftOutDoubt(rows: readonly number[], first: Row, cause: string): Doubt {
  const more = rows.length > 5 ? ` and ${rows.length - 5} more` : "";
  const text =
    rows.length === 1
      ? `Row ${rows[0]} (${excerpt(first)}) ${cause}. Is it data?`
      : `Are rows ${rows.slice(0, 5).join(", ")}${more} data? The first (${excerpt(first)}) ${cause}.`;
  return ask(text, {
    "Leave out": withRole(rows, "leftOut"),
    "Keep as data": withRole(rows, "data"),
  });
}

export function tablesDoubt(row: number, cells: Row): Doubt {
  const text = `Row ${row} (${excerpt(cells)}) looks like the header of another table. How many tables are there?`;
  return ask(text, {
    "Separate tables": { tables: "separate" },
    "One table": { tables: "joined" },
  });
}

export function codesDoubt(column: string, likely: CsvOptions): Doubt {
  const codes = likely.missingCodes ?? [];
  const [lie, they] = codes.length > 1 ? ["lie", "Do they"] : ["lies", "Does it"];
  const text = `${codes.join(" and ")} ${lie} far outside the other values, as in column ${quoted(column)}. ${they} stand for a missing value?`;
  return ask(text, { Missing: likely, "Keep as data": { missingCodes: [] } });
}
