import { freshId } from "@/core/storage/bulk";
import type {
  BulkRef,
  MatrixRecord,
  ResultRecord,
  SampleRecord,
} from "@/domain/records/index-records";
import type { Correlations } from "@/domain/records/matrix";
import type { MatrixData } from "@/domain/records/matrix-form";
import { DEFAULT_FACTOR_SETTINGS } from "@/domain/records/result-settings";
import { listFigures, type SampleData } from "@/domain/records/sample";
import { factorizationProblem } from "@/domain/reports/factorization";
import { type Report, showLine } from "@/domain/reports/report";

type NewItem = Pick<ResultRecord, "id" | "folderId" | "bulk" | "createdAt">;

/** The fields that every item in a folder starts with. */
export function newItem(folderId: string, bulk: BulkRef): NewItem {
  return { id: freshId(), folderId, bulk, createdAt: new Date().toISOString() };
}

export function sampleRecord(item: NewItem, { name, values }: SampleData): SampleRecord {
  return {
    ...item,
    name,
    ...listFigures(values, []),
    excluded: [],
    fileId: null,
    gaps: null,
    updatedAt: item.createdAt,
  };
}

export function matrixShape(matrix: Correlations): Pick<MatrixRecord, "k" | "isFactorizable"> {
  return { k: matrix.varNames.length, isFactorizable: factorizationProblem(matrix) === null };
}

export function matrixRecord(item: NewItem, { name, ...matrix }: MatrixData): MatrixRecord {
  return {
    ...item,
    name,
    ...matrixShape(matrix),
    origin: "entered",
    sourceSampleIds: [],
    n: null,
    stale: false,
    factorSettings: DEFAULT_FACTOR_SETTINGS,
    pairedByPosition: false,
    remarks: [],
    updatedAt: item.createdAt,
  };
}

export function resultRecord(item: NewItem, report: Report, decimals: number): ResultRecord {
  const { kind, title, settings, headline } = report;
  return {
    ...item,
    sources: [],
    kind,
    title,
    settings,
    line: showLine(headline, decimals),
    stale: false,
  };
}
