import { showCount, showFixed } from "../numbers/display";
import type { MatrixEntry } from "../records/entries";
import type { Correlations } from "../records/matrix";
import type { ShownTable } from "./report";

/** NaN stands for a cell that has not been filled in. */
export function showMatrix({ varNames, values }: Correlations, decimals: number): ShownTable {
  const rows = values.map((row, i) => [
    varNames[i],
    ...row.map((r) => (Number.isNaN(r) ? "?" : showFixed(r, decimals))),
  ]);
  return { caption: "", columns: ["r", ...varNames], rows };
}

export function matrixFacts({ k, n, origin }: MatrixEntry): string {
  return `${k} variables · ${n === null ? origin : `n = ${showCount(n)}`}`;
}
