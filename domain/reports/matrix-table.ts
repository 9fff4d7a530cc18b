import { showCount } from "@/domain/numbers/display";
import type { MatrixRecord } from "@/domain/records/index-records";
import type { Correlations } from "@/domain/records/matrix";

import { byPositionFact } from "./qualifiers";
import {
  countCell,
  fixedCell,
  type Report,
  type ShownTable,
  showTable,
  type Table,
} from "./report";

export type MatrixFacts = Pick<MatrixRecord, "name" | "n" | "remarks" | "pairedByPosition">;

/** NaN stands for a cell that has not been filled in. */
function matrixTable({ varNames, values }: Correlations): Table {
  const rows = values.map((row, i) => [
    varNames[i],
    ...row.map((r) => (Number.isNaN(r) ? "?" : fixedCell(r))),
  ]);
  return { caption: "", columns: ["r", ...varNames], rows };
}

export function showMatrix(matrix: Correlations, decimals: number): ShownTable {
  return showTable(matrixTable(matrix), decimals);
}

/** How many rows were correlated, and how they were paired. */
export function rowFacts({ n, pairedByPosition }: MatrixFacts): Report["params"] {
  const facts: Report["params"] = n === null ? [] : [["n", countCell(n)]];
  return [...facts, ...byPositionFact(pairedByPosition)];
}

/** The matrix itself. As a CSV it imports back unchanged. */
export function matrixReport(record: MatrixFacts, matrix: Correlations): Report {
  return {
    kind: "factorization",
    title: "Correlation matrix",
    sources: [{ label: "Matrix", name: record.name }],
    settings: {},
    params: rowFacts(record),
    headline: [],
    tables: [matrixTable(matrix)],
    charts: [],
    notes: record.remarks,
  };
}

export function matrixFacts({ k, n, origin, pairedByPosition }: MatrixRecord): string {
  return `${k} variables · ${n === null ? origin : `n = ${showCount(n)}`}${pairedByPosition ? " · paired by position" : ""}`;
}
