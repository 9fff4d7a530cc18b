import { showCount } from "@/domain/numbers/display";
import { knownMethod, methodName } from "@/domain/records/correlation-method";
import type { MatrixRecord } from "@/domain/records/index-records";
import type { Correlations } from "@/domain/records/matrix";

import { byPositionFact } from "@/domain/reports/qualifiers";
import {
  countCell,
  fixedCell,
  type Report,
  type ShownTable,
  showTable,
  type Table,
} from "@/domain/reports/report";

export type MatrixFacts = Pick<MatrixRecord, "name" | "n" | "remarks" | "pairedByPosition"> &
  Partial<Pick<MatrixRecord, "origin" | "correlation">>;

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

/** The kind of correlation, how many rows were correlated, and how they were paired. */
export function rowFacts(facts: MatrixFacts): Report["params"] {
  const method = knownMethod(facts);
  const size: Report["params"] = facts.n === null ? [] : [["n", countCell(facts.n)]];
  const kind: Report["params"] = method ? [["Correlations", methodName(method)]] : [];
  return [...size, ...kind, ...byPositionFact(facts.pairedByPosition)];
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

export function matrixFacts(record: MatrixRecord): string {
  const { k, n, origin, pairedByPosition } = record;
  const method = knownMethod(record);
  return `${k} variables · ${n === null ? origin : `n = ${showCount(n)}`}${pairedByPosition ? " · paired by position" : ""}${method ? ` · ${methodName(method)}` : ""}`;
}
