import { type Bulk, recordBulk } from "@/core/storage/bulk";
import { isCurrent, withoutSources, withStaleDependants } from "@/domain/records/folder-contents";
import type { MatrixRecord, SampleRecord } from "@/domain/records/index-records";
import { type Correlations, correlationsSchema } from "@/domain/records/matrix";
import type { MatrixData } from "@/domain/records/matrix-form";
import { claimName, nameRule, namesOf } from "@/domain/records/names";

import { checkedName, type Library, updateById } from "./library";
import { matrixRecord, newItem } from "./new-records";

export type MatrixSource =
  | { readonly origin: "entered" | "imported"; readonly n?: number | null }
  | {
      readonly origin: "computed";
      readonly samples: readonly SampleRecord[];
      readonly n: number;
      readonly remarks?: readonly string[];
    };

function matrixBulk(matrix: Correlations): Bulk {
  return recordBulk(correlationsSchema.parse(matrix));
}

export function readCorrelations(library: Library, { bulk }: MatrixRecord): Promise<Correlations> {
  return library.read(bulk, ([content]) => correlationsSchema.parse(content));
}

/** Resolves to the new matrix's id. A name that is in use gets a number. */
export async function addMatrix(
  library: Library,
  folderId: string,
  { source, ...data }: MatrixData & { readonly source: MatrixSource },
): Promise<string> {
  const bulk = matrixBulk(data);
  const item = newItem(folderId, bulk.ref);
  const samples = source.origin === "computed" ? source.samples : [];
  await library.changeContents(folderId, (contents) => {
    const record: MatrixRecord = {
      ...matrixRecord(item, { ...data, name: claimName(data.name, namesOf(contents.matrices)) }),
      origin: source.origin,
      sourceSampleIds: samples.map(({ id }) => id),
      n: source.n ?? null,
      remarks: source.origin === "computed" ? [...(source.remarks ?? [])] : [],
      stale: !samples.every((sample) => isCurrent(contents, sample)),
    };
    return { contents: { ...contents, matrices: [record, ...contents.matrices] }, bulk: [bulk] };
  });
  return item.id;
}

interface MatrixUpdate {
  readonly name: string;
  readonly content?: { readonly matrix: Correlations; readonly valuesChanged: boolean };
}

function updateMatrix(
  library: Library,
  { id, folderId }: MatrixRecord,
  { name, content }: MatrixUpdate,
): Promise<void> {
  return library.changeContents(folderId, (before) => {
    const contents = content?.valuesChanged ? withStaleDependants(before, id) : before;
    const bulk = content && matrixBulk(content.matrix);
    const matrices = updateById(contents.matrices, id, (record): MatrixRecord => ({
      ...record,
      ...(bulk && { bulk: bulk.ref, k: content.matrix.varNames.length }),
      // Once its numbers are changed by hand, it no longer comes from its samples or its file.
      ...(content?.valuesChanged && {
        origin: "entered",
        sourceSampleIds: [],
        n: null,
        stale: false,
      }),
      name: checkedName(nameRule(contents.matrices, id), name),
      updatedAt: new Date().toISOString(),
    }));
    return { contents: { ...contents, matrices }, bulk: bulk && [bulk] };
  });
}

export function renameMatrix(library: Library, record: MatrixRecord, name: string): Promise<void> {
  return updateMatrix(library, record, { name });
}

/** New numbers make its saved results stale; new names do not. */
export async function editMatrix(
  library: Library,
  record: MatrixRecord,
  data: MatrixData,
): Promise<void> {
  const { values } = await readCorrelations(library, record);
  await updateMatrix(library, record, {
    name: data.name,
    content: {
      matrix: data,
      valuesChanged: String(values) !== String(data.values),
    },
  });
}

export function deleteMatrix(library: Library, { id, folderId }: MatrixRecord): Promise<void> {
  return library.changeContents(folderId, (contents) => ({
    contents: withoutSources(contents, [id]),
    isDeletion: true,
  }));
}
