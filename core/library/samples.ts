import type { BulkRef, SampleEntry } from "@/domain/records/entries";
import { claimName, nameRule, namesOf } from "@/domain/records/names";
import { type Gaps, listFigures, sameValues, type SampleDraft } from "@/domain/records/sample";
import { withoutOrphanHistograms, withStaleDependants } from "@/domain/records/shelf";

import { type Bulk, freshId, numberBulk } from "../storage/bulk";
import { checkedName, type Library, newItem, replaced, type ShelfChange, without } from "./library";

function readNumbers(library: Library, ref: BulkRef, count?: number): Promise<number[]> {
  return library.read(ref, (parts) => {
    const numbers = ([] as unknown[]).concat(...parts);
    if (numbers.every(Number.isFinite) && numbers.length === (count ?? numbers.length))
      return numbers as number[];
    throw new TypeError("Not the stored list of numbers.");
  });
}

export function readValues(library: Library, sample: SampleEntry): Promise<readonly number[]> {
  return readNumbers(library, sample.bulk, sample.n);
}

export async function readGaps(library: Library, sample: SampleEntry): Promise<Gaps> {
  return sample.gaps ? readNumbers(library, sample.gaps) : [];
}

function newSample(
  folderId: string,
  draft: SampleDraft,
  fileId: string | null,
): { entry: SampleEntry; bulk: Bulk[] } {
  const values = numberBulk(draft.values);
  const gaps = draft.gaps?.length ? numberBulk(draft.gaps) : null;
  const item = newItem(folderId, values);
  const entry = {
    ...item,
    name: draft.name,
    ...listFigures(draft.values),

    fileId,
    gaps: gaps?.ref ?? null,
    updatedAt: item.createdAt,
  };
  return { entry, bulk: gaps ? [values, gaps] : [values] };
}

/** Resolves to the new sample's id. */
export async function addSample(
  library: Library,
  folderId: string,
  draft: SampleDraft,
): Promise<string> {
  const { entry, bulk } = newSample(folderId, draft, null);
  await library.changeShelf(folderId, (shelf) => {
    const name = checkedName(nameRule(shelf.samples), draft.name);
    return { shelf: { ...shelf, samples: [{ ...entry, name }, ...shelf.samples] }, bulk };
  });
  return entry.id;
}

/** Stores all of a file's columns or none. A name that is in use gets a number. */
export function importSamples(
  library: Library,
  folderId: string,
  drafts: readonly SampleDraft[],
  onProgress?: ShelfChange["onProgress"],
): Promise<void> {
  const fileId = freshId();
  return library.changeShelf(folderId, (shelf) => {
    const taken = namesOf(shelf.samples);
    const added = drafts.map((draft) =>
      newSample(folderId, { ...draft, name: claimName(draft.name, taken) }, fileId),
    );
    const samples = [...added.map(({ entry }) => entry), ...shelf.samples];
    return { shelf: { ...shelf, samples }, bulk: added.flatMap(({ bulk }) => bulk), onProgress };
  });
}

/** Renames a sample. Given `values` too, replaces them and marks what derives from it as stale. */
function updateSample(
  library: Library,
  { id, folderId }: SampleEntry,
  name: string,
  values?: readonly number[],
): Promise<void> {
  return library.changeShelf(folderId, (shelf) => {
    const bulk = values && numberBulk(values);
    const samples = replaced(shelf.samples, id, (sample) => ({
      ...sample,
      ...(bulk && { ...listFigures(values), bulk: bulk.ref, fileId: null }),
      name: checkedName(nameRule(shelf.samples, id), name),
      updatedAt: new Date().toISOString(),
    }));
    if (!bulk) return { shelf: { ...shelf, samples } };
    return { shelf: { ...withStaleDependants(shelf, id), samples }, bulk: [bulk] };
  });
}

export function renameSample(library: Library, sample: SampleEntry, name: string): Promise<void> {
  return updateSample(library, sample, name);
}

export async function editSample(
  library: Library,
  sample: SampleEntry,
  { name, values }: SampleDraft,
): Promise<void> {
  const unchanged = sameValues(await readValues(library, sample), values);
  await updateSample(library, sample, name, unchanged ? undefined : values);
}

export function deleteSample(library: Library, { id, folderId }: SampleEntry): Promise<void> {
  return library.changeShelf(folderId, (shelf) => ({
    shelf: withoutOrphanHistograms({
      ...withStaleDependants(shelf, id),
      samples: without(shelf.samples, id),
    }),
    // Its histograms go last: if the app dies before that, the next launch drops them.
    order: ["results", "matrices", "samples", "histograms"],
  }));
}
