/** A row that is no data, or may be none. */
export interface Finding {
  /** From 1. */
  readonly row: number;
  readonly reason: string;
  /** Why it is in doubt, as the end of a sentence about the row; empty if it is certain. */
  readonly doubt: string;
}
