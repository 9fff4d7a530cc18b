import type { DecimalMark } from "@/domain/numbers/token";

export const SEPARATOR_NAMES = {
  comma: "Comma",
  semicolon: "Semicolon",
  tab: "Tab",
  pipe: "Pipe",
  spaces: "Spaces",
  none: "One column",
} as const;
export const DECIMAL_NAMES: Record<DecimalMark, string> = { point: "Point", comma: "Comma" };
export const ENCODING_NAMES = {
  "utf-8": "UTF-8",
  "utf-16le": "UTF-16",
  "windows-1252": "Windows-1252",
  "windows-1250": "Windows-1250",
  "windows-1251": "Windows-1251",
} as const;

export type Separator = keyof typeof SEPARATOR_NAMES;

// The unit separator stands for a mark that no file uses.
export const DELIMITERS: Record<Separator, string> = {
  comma: ",",
  semicolon: ";",
  tab: "\t",
  pipe: "|",
  spaces: " ",
  none: "\u001f",
};

export type RowRole = "header" | "data" | "leftOut";

/** What is left out is found from the file. */
export interface CsvOptions {
  readonly separator?: Separator;
  readonly decimal?: DecimalMark;
  readonly encoding?: keyof typeof ENCODING_NAMES;
  /** The roles that the user has set, by row number from 1. */
  readonly rowRoles?: Readonly<Record<number, RowRole>>;
  /** The values that stand for a missing one. Empty says that none does. */
  readonly missingCodes?: readonly number[];
  /** By column id, the codes that are real values in that column. */
  readonly realValues?: Readonly<Record<string, readonly number[]>>;
  /** Tables under one another are read as separate columns, or as one table. */
  readonly tables?: "separate" | "joined";
}
