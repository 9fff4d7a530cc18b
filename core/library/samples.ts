import { type Bulk, numberBulk } from "@/core/storage/bulk";
import type { SampleRecord } from "@/domain/records/index-records";
import { nameRule } from "@/domain/records/names";
import { listFigures, type SampleData } from "@/domain/tables/sample";
import { Refusal } from "@/domain/refusal";
import { sameValues } from "@/domain/same-values";
import {
  type Column,
  innerGaps,
  packColumn,
  type SampleColumn,
  withCells,
  withExclusion,
} from "@/domain/tables/column";

import { readSampleColumn } from "./columns";
import { checkedName, findById, type Library, type Snapshot, updateById } from "./library";
import { newItem, sampleRecord } from "./new-records";

const DERIVED = "This sample is computed from others. Change those, and then rebuild it.";

/** A sample's record, and the bulk that must be written with it. */
export interface SampleWrite {
  readonly record: SampleRecord;
  readonly bulk: readonly Bulk[];
}

export function newSample(folderId: string, data: SampleData, tableId: string | null): SampleWrite {
  const gaps = tableId === null ? [] : innerGaps({ gaps: [], ...data });
  const bulk = [data.values, ...(gaps.length > 0 ? [gaps] : [])].map(numberBulk);
  const record = sampleRecord(newItem(folderId, bulk[0].ref), { ...data, gaps });
  return { record: { ...record, tableId, gaps: bulk.at(1)?.ref ?? null }, bulk };
}

/** The same sample with other cells. */
export function rewritten(old: SampleRecord, column: Column): SampleWrite {
  const { id, name, folderId, tableId, createdAt, derived } = old;
  const { record, bulk } = newSample(folderId, { name, ...packColumn(column) }, tableId);
  return { record: { ...record, id, createdAt, derived }, bulk };
}

/** Resolves to the new sample's id. An editor chooses it, so that its draft can tell of the save. */
export async function addSample(
  library: Library,
  folderId: string,
  data: SampleData & { readonly id?: string },
): Promise<string> {
  const { record, bulk } = newSample(folderId, data, null);
  const { id = record.id } = data;
  await library.changeContents(folderId, (contents) => {
    const name = checkedName(nameRule(contents.samples), data.name);
    return {
      contents: { ...contents, samples: [{ ...record, id, name }, ...contents.samples] },
      bulk,
    };
  });
  return id;
}

/** `plan` gets the sample as it is stored when its turn comes, not as the screen read it. */
export function updateSample(
  library: Library,
  { id, folderId }: SampleRecord,
  plan: (sample: SampleRecord, snapshot: Snapshot) => Promise<SampleWrite>,
): Promise<void> {
  return library.changeContents(folderId, async (contents, snapshot) => {
    const { record, bulk } = await plan(findById(contents.samples, id), snapshot);
    const samples = updateById(contents.samples, id, () => ({
      ...record,
      name: checkedName(nameRule(contents.samples, id), record.name),
      updatedAt: new Date().toISOString(),
    }));
    return { contents: { ...contents, samples }, bulk };
  });
}

export function renameSample(library: Library, sample: SampleRecord, name: string): Promise<void> {
  return updateSample(library, sample, async (old) => ({ record: { ...old, name }, bulk: [] }));
}

/** Any change gets new bulk, by which a draft knows that it has been saved. */
export function editSample(
  library: Library,
  sample: SampleRecord,
  edit: { readonly name?: string; readonly change: (old: SampleColumn) => Column },
): Promise<void> {
  return updateSample(library, sample, async (record, snapshot) => {
    const old = await readSampleColumn(snapshot, record);
    const column = edit.change(old);
    const named = { ...record, name: edit.name ?? record.name };
    if (sameValues(old.cells, column.cells) && sameValues(old.excluded, column.excluded)) {
      return { record: named, bulk: [] };
    }
    if (record.derived) {
      throw new Refusal(DERIVED);
    }
    return rewritten(named, column);
  });
}

/** NaN leaves a blank. */
export function setCell(
  library: Library,
  sample: SampleRecord,
  { row, value }: { readonly row: number; readonly value: number },
): Promise<void> {
  return editSample(library, sample, {
    change: (old) =>
      withCells(
        old,
        old.cells.map((cell, at) => (at === row ? value : cell)),
      ),
  });
}

/** Leaves the values of these rows out of every analysis, or takes them back. None is deleted. */
export function setExcluded(
  library: Library,
  sample: SampleRecord,
  change: { readonly rows: readonly number[]; readonly excluded: boolean },
): Promise<void> {
  return updateSample(library, sample, async (record, snapshot) => {
    const column = await readSampleColumn(snapshot, record);
    const { values, excluded } = packColumn(withExclusion(column, change.rows, change.excluded));
    return {
      record: { ...record, ...listFigures(values, excluded), excluded: [...excluded] },
      bulk: [],
    };
  });
}
