import type { MatrixEntry, SampleEntry } from "@/domain/records/entries";
import { type Correlations, correlationsSchema } from "@/domain/records/matrix";
import type { MatrixDraft } from "@/domain/records/matrix-form";
import { claimName, nameRule, namesOf } from "@/domain/records/names";
import { isCurrent, withStaleDependants } from "@/domain/records/shelf";

import { type Bulk, recordBulk } from "../storage/bulk";
import { checkedName, type Library, newItem, replaced, without } from "./library";

export type MatrixSource =
  | { readonly origin: "entered" | "imported" }
  | { readonly origin: "computed"; readonly samples: readonly SampleEntry[]; readonly n: number };

function matrixBulk(matrix: Correlations): Bulk {
  return recordBulk(correlationsSchema.parse(matrix));
}

export function readCorrelations(library: Library, { bulk }: MatrixEntry): Promise<Correlations> {
  return library.read(bulk, ([content]) => correlationsSchema.parse(content));
}

/** Resolves to the new matrix's id. A name that is in use gets a number. */
export async function addMatrix(
  library: Library,
  folderId: string,
  draft: MatrixDraft,
  source: MatrixSource,
): Promise<string> {
  const bulk = matrixBulk(draft);
  const item = newItem(folderId, bulk);
  const { samples, n } = source.origin === "computed" ? source : { samples: [], n: null };
  await library.changeShelf(folderId, (shelf) => {
    const entry: MatrixEntry = {
      ...item,
      name: claimName(draft.name, namesOf(shelf.matrices)),
      k: draft.varNames.length,
      origin: source.origin,
      sourceSampleIds: samples.map(({ id }) => id),
      n,
      stale: !samples.every((sample) => isCurrent(shelf, sample)),
      updatedAt: item.createdAt,
    };
    return { shelf: { ...shelf, matrices: [entry, ...shelf.matrices] }, bulk: [bulk] };
  });
  return item.id;
}

function updateMatrix(
  library: Library,
  { id, folderId }: MatrixEntry,
  name: string,
  content?: { matrix: Correlations; valuesChanged: boolean },
): Promise<void> {
  return library.changeShelf(folderId, (before) => {
    const shelf = content?.valuesChanged ? withStaleDependants(before, id) : before;
    const bulk = content && matrixBulk(content.matrix);
    const matrices = replaced(shelf.matrices, id, (entry): MatrixEntry => ({
      ...entry,
      ...(bulk && { bulk: bulk.ref, k: content.matrix.varNames.length }),
      // Once its numbers are changed by hand, it no longer comes from its samples or its file.
      ...(content?.valuesChanged && {
        origin: "entered",
        sourceSampleIds: [],
        n: null,
        stale: false,
      }),
      name: checkedName(nameRule(shelf.matrices, id), name),
      updatedAt: new Date().toISOString(),
    }));
    return { shelf: { ...shelf, matrices }, bulk: bulk && [bulk] };
  });
}

export function renameMatrix(library: Library, entry: MatrixEntry, name: string): Promise<void> {
  return updateMatrix(library, entry, name);
}

/** New numbers make its saved results stale; new names do not. */
export async function editMatrix(
  library: Library,
  entry: MatrixEntry,
  draft: MatrixDraft,
): Promise<void> {
  const { values } = await readCorrelations(library, entry);
  await updateMatrix(library, entry, draft.name, {
    matrix: draft,
    valuesChanged: String(values) !== String(draft.values),
  });
}

export function deleteMatrix(library: Library, { id, folderId }: MatrixEntry): Promise<void> {
  return library.changeShelf(folderId, (shelf) => ({
    shelf: { ...withStaleDependants(shelf, id), matrices: without(shelf.matrices, id) },
  }));
}
