import type { DecimalMark } from "@/domain/numbers/token";

import type { CsvOptions, RowRole, Separator } from "@/domain/csv/options";

/** A row of the file, as the preview shows it. */
export interface PreviewRow {
  /** From 1. */
  readonly number: number;
  readonly cells: readonly string[];
  readonly role: RowRole;
  /** Why it is left out, in a few words; else empty. */
  readonly reason: string;
}

export interface FileRows {
  readonly count: number;
  readonly width: number;
  readonly at: (number: number) => PreviewRow;
  /** In order. Without the empty rows, and the notes after the first few hundred. */
  readonly leftOut: readonly number[];
}

/** What the file leaves in doubt. Nothing is imported until it has been answered. */
export interface CsvQuestion {
  /** Names the cause. */
  readonly text: string;
  /** The likely one first. Each has all the options to read with, the earlier ones included. */
  readonly answers: readonly { readonly label: string; readonly options: CsvOptions }[];
}

/** How a file was read. With a question open, it was read by the likely answer. */
export interface Sheet {
  readonly separator: Separator;
  readonly decimal: DecimalMark;
  readonly rows: FileRows;
  readonly question: CsvQuestion | null;
  /** What else the user should know, a sentence each. */
  readonly notes: readonly string[];
}
