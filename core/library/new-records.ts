import { freshId } from "@/core/storage/bulk";
import { USUAL_CORRELATION } from "@/domain/records/correlation-method";
import { fingerprint } from "@/domain/records/fingerprint";
import type {
  BulkRef,
  MatrixRecord,
  ResultRecord,
  SampleRecord,
} from "@/domain/records/index-records";
import { type Correlations, correlationsSchema } from "@/domain/records/matrix";
import type { MatrixData } from "@/domain/records/matrix-form";
import { DEFAULT_FACTOR_SETTINGS } from "@/domain/records/result-settings";
import { fingerprintOfValues, listFigures, type SampleData } from "@/domain/tables/sample";
import { fingerprintOfSources } from "@/domain/records/sources";
import { factorizationProblem } from "@/domain/factors/unfactorable";
import { type Report, showLine } from "@/domain/reports/report";
import { rowCountOf } from "@/domain/tables/column";

type NewItem = Pick<ResultRecord, "id" | "folderId" | "bulk" | "createdAt">;

/** The fields that every item with bulk starts with. */
export function newItem(folderId: string, bulk: BulkRef): NewItem {
  return { id: freshId(), folderId, bulk, createdAt: new Date().toISOString() };
}

/** With no table, and with its gaps still to be stored. */
export function sampleRecord(item: NewItem, data: SampleData): SampleRecord {
  const { name, values, gaps = [], excluded = [] } = data;
  return {
    ...item,
    name,
    ...listFigures(values, excluded),
    fingerprint: fingerprintOfValues({ values, gaps }),
    excluded: [...excluded],
    tableId: null,
    gaps: null,
    rowCount: rowCountOf({ values, gaps }),
    derived: null,
    updatedAt: item.createdAt,
  };
}

/** What a matrix's record says of its content. */
export function matrixFigures(
  matrix: Correlations,
): Pick<MatrixRecord, "k" | "isFactorizable" | "fingerprint" | "valuesFingerprint"> {
  return {
    k: matrix.varNames.length,
    isFactorizable: factorizationProblem(matrix) === null,
    fingerprint: fingerprint(correlationsSchema.parse(matrix)),
    valuesFingerprint: fingerprint(matrix.values),
  };
}

export function matrixRecord(item: NewItem, { name, ...matrix }: MatrixData): MatrixRecord {
  return {
    ...item,
    name,
    ...matrixFigures(matrix),
    origin: "entered",
    sourceSampleIds: [],
    sourceFingerprint: fingerprintOfSources([]),
    n: null,
    factorSettings: DEFAULT_FACTOR_SETTINGS,
    correlation: USUAL_CORRELATION,
    hasFewAnswers: false,
    pairedByPosition: false,
    remarks: [],
    updatedAt: item.createdAt,
  };
}

export function resultRecord(item: NewItem, report: Report, decimals: number): ResultRecord {
  const { kind, title, settings, headline } = report;
  return {
    ...item,
    fingerprint: fingerprint(report),
    sources: [],
    sourceFingerprint: fingerprintOfSources([]),
    kind,
    title,
    settings,
    line: showLine(headline, decimals),
  };
}
