import type { Pace } from "@/core/pacing";
import { type Bulk, freshId, numberBulk, numbersIn } from "@/core/storage/bulk";
import { withStaleDependants } from "@/domain/records/folder-contents";
import type { SampleRecord } from "@/domain/records/index-records";
import { claimName, nameRule, namesOf } from "@/domain/records/names";
import { type Gaps, listFigures, sameValues, type SampleData } from "@/domain/records/sample";

import { checkedName, type Library, removeById, updateById } from "./library";
import { newItem, sampleRecord } from "./new-records";

export function readValues(library: Library, sample: SampleRecord): Promise<readonly number[]> {
  return library.read(sample.bulk, (parts) => numbersIn(parts, sample.n));
}

export async function readGaps(library: Library, sample: SampleRecord): Promise<Gaps> {
  return sample.gaps ? library.read(sample.gaps, numbersIn) : [];
}

function newSample(
  folderId: string,
  data: SampleData,
  fileId: string | null,
): { record: SampleRecord; bulk: Bulk[] } {
  const values = numberBulk(data.values);
  const gaps = data.gaps?.length ? numberBulk(data.gaps) : null;
  const record = {
    ...sampleRecord(newItem(folderId, values.ref), data),
    fileId,
    gaps: gaps?.ref ?? null,
  };
  return { record, bulk: gaps ? [values, gaps] : [values] };
}

/** Resolves to the new sample's id. */
export async function addSample(
  library: Library,
  folderId: string,
  data: SampleData,
): Promise<string> {
  const { record, bulk } = newSample(folderId, data, null);
  await library.changeContents(folderId, (contents) => {
    const name = checkedName(nameRule(contents.samples), data.name);
    return { contents: { ...contents, samples: [{ ...record, name }, ...contents.samples] }, bulk };
  });
  return record.id;
}

/** Stores all of a file's columns or none. A name that is in use gets a number. */
export function importSamples(
  library: Library,
  folderId: string,
  { columns, onProgress }: { columns: readonly SampleData[]; onProgress?: Pace },
): Promise<void> {
  const fileId = freshId();
  return library.changeContents(folderId, (contents) => {
    const taken = namesOf(contents.samples);
    const added = columns.map((data) =>
      newSample(folderId, { ...data, name: claimName(data.name, taken) }, fileId),
    );
    const samples = [...added.map(({ record }) => record), ...contents.samples];
    return {
      contents: { ...contents, samples },
      bulk: added.flatMap(({ bulk }) => bulk),
      onProgress,
    };
  });
}

/** Renames a sample. Given `values` too, replaces them and marks what derives from it as stale. */
function updateSample(
  library: Library,
  { id, folderId }: SampleRecord,
  { name, values }: { name: string; values?: readonly number[] },
): Promise<void> {
  return library.changeContents(folderId, (contents) => {
    const bulk = values && numberBulk(values);
    const samples = updateById(contents.samples, id, (sample) => ({
      ...sample,
      ...(bulk && { ...listFigures(values, []), excluded: [], bulk: bulk.ref, fileId: null }),
      name: checkedName(nameRule(contents.samples, id), name),
      updatedAt: new Date().toISOString(),
    }));
    if (!bulk) {
      return { contents: { ...contents, samples } };
    }
    return { contents: { ...withStaleDependants(contents, id), samples }, bulk: [bulk] };
  });
}

export function renameSample(library: Library, sample: SampleRecord, name: string): Promise<void> {
  return updateSample(library, sample, { name });
}

export async function editSample(
  library: Library,
  sample: SampleRecord,
  { name, values }: SampleData,
): Promise<void> {
  const unchanged = sameValues(await readValues(library, sample), values);
  await updateSample(library, sample, { name, values: unchanged ? undefined : values });
}

export function deleteSample(library: Library, { id, folderId }: SampleRecord): Promise<void> {
  return library.changeContents(folderId, (contents) => ({
    contents: {
      ...withStaleDependants(contents, id),
      samples: removeById(contents.samples, id),
      histograms: contents.histograms.filter(({ sampleId }) => sampleId !== id),
    },
    isDeletion: true,
  }));
}
