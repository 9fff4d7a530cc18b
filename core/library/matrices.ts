import { type Bulk, recordBulk } from "@/core/storage/bulk";
import { parseMatrix } from "@/core/storage/content";
import { type CorrelationMethod, USUAL_CORRELATION } from "@/domain/records/correlation-method";
import type { MatrixRecord, SampleRecord } from "@/domain/records/index-records";
import { type Correlations, correlationsSchema } from "@/domain/records/matrix";
import type { MatrixData } from "@/domain/records/matrix-form";
import { claimName, nameRule, namesOf } from "@/domain/records/names";
import type { FactorSettings } from "@/domain/records/result-settings";
import { fingerprintOfSources } from "@/domain/records/sources";

import { checkedName, type Library, updateById } from "./library";
import { matrixFigures, matrixRecord, newItem } from "./new-records";

export type MatrixSource =
  | { readonly origin: "entered" | "imported"; readonly n?: number | null }
  | {
      readonly origin: "computed";
      readonly samples: readonly SampleRecord[];
      readonly n: number;
      readonly remarks?: readonly string[];
      readonly pairedByPosition?: boolean;
      readonly correlation?: CorrelationMethod;
      readonly hasFewAnswers?: boolean;
    };

function matrixBulk(matrix: Correlations): Bulk {
  return recordBulk(correlationsSchema.parse(matrix));
}

export function readCorrelations(library: Library, record: MatrixRecord): Promise<Correlations> {
  return library.read(record, parseMatrix);
}

function sourceFields(source: MatrixSource): Partial<MatrixRecord> {
  const {
    samples = [],
    remarks = [],
    pairedByPosition = false,
    correlation = USUAL_CORRELATION,
    hasFewAnswers = false,
  } = source.origin === "computed" ? source : {};
  return {
    origin: source.origin,
    sourceSampleIds: samples.map(({ id }) => id),
    n: source.n ?? null,
    remarks: [...remarks],
    pairedByPosition,
    correlation,
    hasFewAnswers,
    sourceFingerprint: fingerprintOfSources(samples),
  };
}

/** Resolves to the new matrix's id. A name that is in use gets a number. */
export async function addMatrix(
  library: Library,
  folderId: string,
  { source, ...data }: MatrixData & { readonly source: MatrixSource },
): Promise<string> {
  const bulk = matrixBulk(data);
  const item = newItem(folderId, bulk.ref);
  await library.changeContents(folderId, (contents) => {
    const record: MatrixRecord = {
      ...matrixRecord(item, { ...data, name: claimName(data.name, namesOf(contents.matrices)) }),
      ...sourceFields(source),
    };
    return { contents: { ...contents, matrices: [record, ...contents.matrices] }, bulk: [bulk] };
  });
  return item.id;
}

function updateMatrix(
  library: Library,
  { id, folderId }: MatrixRecord,
  { matrix, ...fields }: Partial<MatrixRecord> & { readonly matrix?: Correlations },
): Promise<void> {
  return library.changeContents(folderId, (contents) => {
    const bulk = matrix && matrixBulk(matrix);
    const matrices = updateById(contents.matrices, id, (record): MatrixRecord => {
      const changed = {
        ...record,
        updatedAt: new Date().toISOString(),
        ...(bulk && { bulk: bulk.ref, ...matrixFigures(matrix) }),
        ...fields,
      };
      return { ...changed, name: checkedName(nameRule(contents.matrices, id), changed.name) };
    });
    return { contents: { ...contents, matrices }, bulk: bulk && [bulk] };
  });
}

export function renameMatrix(library: Library, record: MatrixRecord, name: string): Promise<void> {
  return updateMatrix(library, record, { name });
}

export function setFactorSettings(
  library: Library,
  record: MatrixRecord,
  factorSettings: FactorSettings,
): Promise<void> {
  return updateMatrix(library, record, { factorSettings, updatedAt: record.updatedAt });
}

/** The number of rows behind a matrix that was typed or imported. Null if it is not known. */
export function setSampleSize(
  library: Library,
  record: MatrixRecord,
  n: number | null,
): Promise<void> {
  return updateMatrix(library, record, { n });
}

/** Its correlations, computed again from its samples. */
export function rebuildMatrix(
  library: Library,
  record: MatrixRecord,
  { source, ...matrix }: Correlations & { source: MatrixSource },
): Promise<void> {
  return updateMatrix(library, record, { matrix, ...sourceFields(source) });
}

/**
 * New numbers make its saved results stale; new names do not. While any of its correlations is
 * still one that its samples gave, it stays tied to them, and stale if it was. It keeps its n
 * unless it is given another.
 */
export async function editMatrix(
  library: Library,
  record: MatrixRecord,
  { name, n = record.n, ...matrix }: MatrixData & Partial<Pick<MatrixRecord, "n">>,
): Promise<void> {
  const { values, pearson } = await readCorrelations(library, record);
  const isChanged = String(values) !== String(matrix.values);
  const keepsAny = matrix.values.some((row, i) =>
    row.some((r, j) => j > i && r === values[i]?.[j]),
  );
  const keepsKind = keepsAny && values.length === matrix.values.length;
  await updateMatrix(library, record, {
    matrix: { ...matrix, ...(keepsKind && pearson && { pearson }) },
    name,
    ...(!keepsKind && { correlation: USUAL_CORRELATION }),
    ...(isChanged && { origin: "entered" }),
    ...(isChanged && !keepsAny && sourceFields({ origin: "entered" })),
    n,
  });
}
