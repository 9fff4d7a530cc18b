// What a confirmation says before items are deleted or moved.
import { listed } from "@/domain/listed";
import { counted, showCount } from "@/domain/numbers/display";
import { quoted } from "@/domain/numbers/token";

import { withoutItems } from "./delete-items";
import {
  allItems,
  type ContentsByFolder,
  contentRecordsOf,
  type FolderContents,
  type ItemRecord,
} from "./folder-contents";
import type { SampleRecord, TableRecord } from "./index-records";
import { itemsThatMove } from "./move-items";
import { sourceIdsOf } from "./sources";

const LONE_DELETION =
  "Its values and saved histograms are deleted. Its saved results stay, marked as stale.";

/** Each kind by a field that only it has, and its name in the singular and the plural. */
const KINDS = [
  ["derived", "sample", "samples"],
  ["k", "matrix", "matrices"],
  ["sources", "saved result", "saved results"],
  ["binCount", "saved histogram", "saved histograms"],
] as const;

/** Such as ["2 samples", "1 saved result"]. */
function countedKinds(items: readonly ItemRecord[]): string[] {
  const groups = items.flatMap((item) => ("groups" in item ? item.groups : []));
  return [
    ...KINDS.map(
      ([field, one, many]) => [items.filter((item) => field in item).length, one, many] as const,
    ),
    [groups.length, "group column", "group columns"] as const,
  ].flatMap(([count, one, many]) => (count > 0 ? counted(count, one, many) : []));
}

function namedTables(items: readonly ItemRecord[]): string[] {
  const names = items.flatMap((item) => ("groups" in item ? item.name : []));
  return names.length > 1
    ? [counted(names.length, "table")]
    : names.map((name) => `the table ${quoted(name)}`);
}

function deletionConsequence(all: ContentsByFolder, ids: readonly string[]): string {
  const left = allItems(withoutItems(all, ids));
  const leftIds = new Set(left.map(({ id }) => id));
  const gone = allItems(all).filter(({ id }) => !leftIds.has(id));
  const goneIds = new Set(gone.flatMap(contentRecordsOf).map(({ id }) => id));
  const outdated = left.filter((item) => sourceIdsOf(item).some((id) => goneIds.has(id)));
  const verb = outdated.length === 1 ? "stays" : "stay";
  return (
    `This deletes ${listed([...namedTables(gone), ...countedKinds(gone)])}.` +
    (outdated.length > 0 ? ` ${listed(countedKinds(outdated))} ${verb}, marked as stale.` : "")
  );
}

export function sampleOrTableConsequence(
  all: ContentsByFolder,
  item: SampleRecord | TableRecord,
): string {
  const isLone = "tableId" in item && item.tableId === null;
  return isLone ? LONE_DELETION : deletionConsequence(all, [item.id]);
}

export interface DeletionQuestion {
  readonly title: string;
  /** Those that the search hides come first. */
  readonly names: readonly string[];
  readonly consequence: string;
}

/** For the ticked samples of a folder, of which a search may show only some. */
export function deletionQuestion(
  { all, contents }: { all: ContentsByFolder; contents: FolderContents },
  ids: readonly string[],
  shown: readonly SampleRecord[],
): DeletionQuestion {
  const ticked = new Set(ids);
  const inView = new Set(shown.map(({ id }) => id));
  const hidden = contents.samples.filter(({ id }) => ticked.has(id) && !inView.has(id));
  const ofThem = ids.length === 1 ? "it" : `${showCount(hidden.length)} of them`;
  return {
    title: `Delete ${counted(ids.length, "sample")}?`,
    names: [
      ...hidden.map(({ name }) => `${name} (hidden)`),
      ...shown.filter(({ id }) => ticked.has(id)).map(({ name }) => name),
    ],
    consequence:
      (hidden.length > 0 ? `The search hides ${ofThem}. ` : "") + deletionConsequence(all, ids),
  };
}

export function moveConsequence(
  contents: FolderContents,
  { id, name }: { readonly id: string; readonly name: string },
): string {
  const moving = [...itemsThatMove(contents, id)];
  const table = moving.find((item) => "groups" in item);
  const others = listed(countedKinds(moving.filter((item) => table || item.id !== id)));
  const moves = `${quoted(table?.name ?? name)} moves${others && ` with ${others}`}.`;
  return table && table.id !== id ? `A table’s sample moves only with its table. ${moves}` : moves;
}
