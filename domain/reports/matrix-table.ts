import { showCount } from "@/domain/numbers/display";
import type { MatrixRecord } from "@/domain/records/index-records";
import type { Correlations } from "@/domain/records/matrix";

import { fixedCell, type ShownTable, showTable, tableOf } from "./report";

/** NaN stands for a cell that has not been filled in. */
export function showMatrix({ varNames, values }: Correlations, decimals: number): ShownTable {
  const rows = values.map((row, i) => [
    varNames[i],
    ...row.map((r) => (Number.isNaN(r) ? "?" : fixedCell(r))),
  ]);
  return showTable(tableOf("", ["r", ...varNames], rows), decimals);
}

export function matrixFacts({ k, n, origin }: MatrixRecord): string {
  return `${k} variables · ${n === null ? origin : `n = ${showCount(n)}`}`;
}
