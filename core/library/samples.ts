import type { Pace } from "@/core/pacing";
import { type Bulk, freshId, numberBulk, numbersIn } from "@/core/storage/bulk";
import { MAX_EXCLUDED } from "@/domain/limits";
import { showCount } from "@/domain/numbers/display";
import { withoutSources, withStaleDependants } from "@/domain/records/folder-contents";
import type { SampleRecord } from "@/domain/records/index-records";
import { claimName, nameRule, namesOf } from "@/domain/records/names";
import { type Gaps, listFigures, type SampleData } from "@/domain/records/sample";
import {
  addsValues,
  exclusionsAfterEdit,
  gapsAfterEdit,
  gapsWithoutFile,
  type SampleEdit,
} from "@/domain/records/sample-edit";
import { Refusal } from "@/domain/refusal";
import { sameValues } from "@/domain/same-values";

import { checkedName, findById, type Library, updateById } from "./library";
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
export async function importSamples(
  library: Library,
  folderId: string,
  { columns, onProgress }: { columns: readonly SampleData[]; onProgress?: Pace },
): Promise<void> {
  const fileId = freshId();
  const added: ReturnType<typeof newSample>[] = [];
  for (const data of columns) {
    added.push(newSample(folderId, data, fileId));
    await onProgress?.(0);
  }
  return library.changeContents(folderId, (contents) => {
    const taken = namesOf(contents.samples);
    const named = added.map(({ record }) => ({ ...record, name: claimName(record.name, taken) }));
    const samples = [...named, ...contents.samples];
    return {
      contents: { ...contents, samples },
      bulk: added.flatMap(({ bulk }) => bulk),
      onProgress,
    };
  });
}

interface SampleUpdate {
  readonly fields: Partial<SampleRecord>;
  readonly bulk?: readonly Bulk[];
  /** What derives from the sample becomes stale. */
  readonly outdates: boolean;
}

function updateSample(
  library: Library,
  { id, folderId }: SampleRecord,
  plan: (sample: SampleRecord) => SampleUpdate,
): Promise<void> {
  return library.changeContents(folderId, (contents) => {
    const { fields, bulk, outdates } = plan(findById(contents.samples, id));
    const samples = updateById(contents.samples, id, (sample) => ({
      ...sample,
      ...fields,
      name: checkedName(nameRule(contents.samples, id), fields.name ?? sample.name),
      updatedAt: new Date().toISOString(),
    }));
    return {
      contents: { ...(outdates ? withStaleDependants(contents, id) : contents), samples },
      bulk,
    };
  });
}

export function renameSample(library: Library, sample: SampleRecord, name: string): Promise<void> {
  return updateSample(library, sample, () => ({ fields: { name }, outdates: false }));
}

export async function editSample(
  library: Library,
  sample: SampleRecord,
  { name, values, ids }: SampleEdit,
): Promise<void> {
  const old = await readValues(library, sample);
  const excluded = exclusionsAfterEdit({ values: old, excluded: sample.excluded }, { values, ids });
  const rows = await rowsAfterEdit(library, sample, ids);
  const keepsFile = rows.fields.fileId === sample.fileId;
  if (keepsFile && sameValues(old, values) && sameValues(sample.excluded, excluded)) {
    return renameSample(library, sample, name);
  }
  const bulk = numberBulk(values);
  const fields = {
    name,
    ...listFigures(values, excluded),
    excluded,
    bulk: bulk.ref,
    ...rows.fields,
  };
  return updateSample(library, sample, () => ({
    fields,
    bulk: [bulk, ...rows.bulk],
    outdates: true,
  }));
}

/** Changing or removing a value keeps each other one in its row of the file. Adding one cannot. */
async function rowsAfterEdit(
  library: Library,
  sample: SampleRecord,
  ids: SampleEdit["ids"],
): Promise<{ fields: Partial<SampleRecord>; bulk: Bulk[] }> {
  if (sample.fileId === null) {
    return { fields: { fileId: null }, bulk: [] };
  }
  const old = { n: sample.n, gaps: await readGaps(library, sample) };
  const staysInFile = ids !== undefined && !addsValues(old, ids);
  const gaps = staysInFile ? gapsAfterEdit(old, ids) : gapsWithoutFile(old, ids ?? []);
  const bulk = gaps.length > 0 ? [numberBulk(gaps)] : [];
  return {
    fields: { fileId: staysInFile ? sample.fileId : null, gaps: bulk[0]?.ref ?? null },
    bulk,
  };
}

interface Exclusion {
  /** All the sample's values. */
  readonly values: readonly number[];
  readonly places: readonly number[];
  readonly excluded: boolean;
}

/** Leaves values out of every analysis, or takes them back. None is deleted. */
export function setExcluded(
  library: Library,
  sample: SampleRecord,
  change: Exclusion,
): Promise<void> {
  return updateSample(library, sample, (current) => {
    const others = current.excluded.filter((place) => !change.places.includes(place));
    const excluded = change.excluded ? [...others, ...change.places].sort((a, b) => a - b) : others;
    if (excluded.length > MAX_EXCLUDED) {
      throw new Refusal(
        `At most ${showCount(MAX_EXCLUDED)} values can be excluded. Remove them instead.`,
      );
    }
    return { fields: { ...listFigures(change.values, excluded), excluded }, outdates: true };
  });
}

export function deleteSamples(
  library: Library,
  folderId: string,
  ids: readonly string[],
): Promise<void> {
  return library.changeContents(folderId, (contents) => ({
    contents: withoutSources(contents, ids),
    isDeletion: true,
  }));
}

export function deleteSample(library: Library, { id, folderId }: SampleRecord): Promise<void> {
  return deleteSamples(library, folderId, [id]);
}
