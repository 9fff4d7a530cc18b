import type { Pace } from "@/core/pacing";
import { type Bulk, freshId, groupsBulk } from "@/core/storage/bulk";
import { quoted } from "@/domain/numbers/token";
import type { FolderContents } from "@/domain/records/folder-contents";
import type { GroupColumnRecord, SampleRecord, TableRecord } from "@/domain/records/index-records";
import { claimName, nameRule, namesOf } from "@/domain/records/names";
import type { SampleData } from "@/domain/tables/sample";
import { Refusal } from "@/domain/refusal";
import { rowCountOf } from "@/domain/tables/column";
import {
  fingerprintOfGroups,
  type Groups,
  withoutTrailingBlanks,
  withRenamedLabel,
} from "@/domain/tables/groups";

import { readGroupColumn } from "./columns";
import { checkedName, findById, type Library, updateById } from "./library";
import { newSample, type SampleWrite } from "./samples";

export interface TableData {
  readonly name: string;
  /** Null for pasted columns. */
  readonly fileName: string | null;
  /** Their gaps may run on past their last value, to the table's last row. */
  readonly samples: readonly SampleData[];
  readonly groups?: readonly (Groups & { readonly name: string })[];
  readonly onProgress?: Pace;
}

/** A group column, by its table and its own id. */
export interface GroupsAddress {
  readonly table: TableRecord;
  readonly groupsId: string;
}

function groupsWrite(
  { id, name }: Pick<GroupColumnRecord, "id" | "name">,
  groups: Groups,
): { record: GroupColumnRecord; bulk: Bulk } {
  const stored = withoutTrailingBlanks(groups);
  const bulk = groupsBulk(stored);
  return { record: { id, name, bulk: bulk.ref, fingerprint: fingerprintOfGroups(stored) }, bulk };
}

/** Stores all of it or none, and resolves to its id. A name that is in use gets a number. */
export async function importTable(
  library: Library,
  folderId: string,
  { name, fileName, samples, groups = [], onProgress }: TableData,
): Promise<string> {
  const [id, createdAt] = [freshId(), new Date().toISOString()];
  const added: SampleWrite[] = [];
  for (const data of samples) {
    added.push(newSample(folderId, data, id));
    await onProgress?.(0);
  }
  const grouped = groups.map((one) => groupsWrite({ id: freshId(), name: one.name }, one));
  const rowCount = Math.max(
    ...samples.map(({ values, gaps = [] }) => rowCountOf({ values, gaps })),
    ...groups.map(({ codes }) => codes.length),
  );
  await library.changeContents(folderId, (contents) => {
    const taken = namesOf(contents.samples);
    const table: TableRecord = {
      id,
      folderId,
      createdAt,
      name: claimName(name, namesOf(contents.tables)),
      fileName,
      rowCount,
      groups: grouped.map(({ record }) => record),
    };
    const named = added.map(({ record }) => ({
      ...record,
      createdAt,
      name: claimName(record.name, taken),
    }));
    return {
      contents: {
        ...contents,
        tables: [table, ...contents.tables],
        samples: [...named, ...contents.samples],
      },
      bulk: [...added, ...grouped].flatMap(({ bulk }) => bulk),
      onProgress,
    };
  });
  return id;
}

export function renameTable(
  library: Library,
  { id, folderId }: TableRecord,
  name: string,
): Promise<void> {
  return library.changeContents(folderId, (contents) => {
    const tables = updateById(contents.tables, id, (table) => ({
      ...table,
      name: checkedName(nameRule(contents.tables, id), name),
    }));
    return { contents: { ...contents, tables } };
  });
}

function changeGroups(
  library: Library,
  { table: { id, folderId }, groupsId }: GroupsAddress,
  plan: (groups: Groups, contents: FolderContents) => [Groups, FolderContents],
): Promise<void> {
  return library.changeContents(folderId, async (before, snapshot) => {
    const old = findById(findById(before.tables, id).groups, groupsId);
    const [groups, contents] = plan(await readGroupColumn(snapshot, old), before);
    const { record, bulk } = groupsWrite(old, groups);
    const tables = updateById(contents.tables, id, (table) => ({
      ...table,
      groups: updateById(table.groups, groupsId, () => record),
    }));
    return { contents: { ...contents, tables }, bulk: [bulk] };
  });
}

/** A null label leaves a blank. */
export function setGroupCell(
  library: Library,
  address: GroupsAddress,
  { row, label }: { readonly row: number; readonly label: string | null },
): Promise<void> {
  return changeGroups(library, address, ({ labels, codes }, contents) => {
    const chosen = labels.findIndex((other) => other === label);
    if (label !== null && chosen < 0) {
      throw new Refusal(`There is no longer a group ${quoted(label)}.`);
    }
    return [{ labels, codes: codes.map((code, at) => (at === row ? chosen : code)) }, contents];
  });
}

/** The name of another label merges the two. A sample that was split off follows its label, in its name too. */
export function renameLabel(
  library: Library,
  address: GroupsAddress,
  change: { readonly label: string; readonly name: string },
): Promise<void> {
  return changeGroups(library, address, (old, contents) => {
    const { label, ...groups } = withRenamedLabel(old, change.label, change.name);
    const taken = namesOf(contents.samples);
    const samples = contents.samples.map((sample): SampleRecord => {
      const { derived } = sample;
      if (
        derived?.recipe.kind !== "group" ||
        derived.recipe.groupsId !== address.groupsId ||
        derived.recipe.label !== change.label
      ) {
        return sample;
      }
      const wanted = sample.name.replace(`${change.label})`, () => `${label})`);
      const name = wanted === sample.name ? wanted : claimName(wanted, taken);
      return { ...sample, name, derived: { ...derived, recipe: { ...derived.recipe, label } } };
    });
    return [groups, { ...contents, samples }];
  });
}
