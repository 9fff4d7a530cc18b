/** A row that is no data, or may be none. */
export interface Finding {
  /** From 1. */
  readonly row: number;
  readonly reason: string;
  /** For a summary row; empty if it matches none. */
  readonly statistic?: string;
  /** Why it is in doubt, as the end of a sentence about the row; empty if it is certain. */
  readonly doubt: string;
}

export function summaryFinding(row: number, statistic: string, isCertain: boolean): Finding {
  return {
    row,
    statistic,
    reason: statistic ? `the ${statistic} of other rows` : "among the summary rows",
    doubt: isCertain
      ? ""
      : statistic
        ? `may be a summary, the ${statistic} of other rows`
        : "stands beside a summary row",
  };
}
