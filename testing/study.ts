import { activeFolder } from "@/core/library/catalog";
import { addDerivedSamples, buildFreshMatrix } from "@/core/library/derived-samples";
import { Library } from "@/core/library/library";
import { saveResult } from "@/core/library/saved";
import { importTable } from "@/core/library/tables";
import { allItems } from "@/domain/records/folder-contents";
import { isStale } from "@/domain/records/sources";
import { packColumn } from "@/domain/tables/column";
import { groupsOfTexts } from "@/domain/tables/groups";

import { MemoryStore } from "./memory-store";

export const X = [10, 20, 35, 40, 57, 60];
export const Y = [11, 22, 36, 42, 58, 62];

export const reportTitled = (title) => ({
  kind: "descriptives",
  title,
  sources: [],
  settings: {},
  params: [],
  headline: [],
  tables: [],
  charts: [],
  notes: [],
});

/** A library whose items go by their names. */
export async function openStudy(store = new MemoryStore()) {
  const library = await Library.open(store);
  const all = () => library.catalog.getState().contentsByFolder;
  const folderId = () => activeFolder(library.catalog.getState()).id;
  const nameOf = (item) => item.name ?? item.title;
  const named = (name) => allItems(all()).find((item) => nameOf(item) === name);
  const correlate = (sampleIds, matrixId) =>
    buildFreshMatrix(library, { sampleIds, matrixId, agreed: !matrixId }, async () => undefined);
  return {
    store,
    library,
    named,
    names: (id = folderId()) => allItems({ [id]: all()[id] }).map(nameOf),
    stale: () => allItems(all()).flatMap((item) => (isStale(all(), item) ? nameOf(item) : [])),
    /** NaN is a blank. The group column has a in its first four rows, and b in the next two. */
    importTable: (columns = { x: X, y: Y }) =>
      importTable(library, folderId(), {
        name: "T",
        fileName: "T.csv",
        samples: Object.entries(columns).map(([name, cells]) => ({
          name,
          ...packColumn({ cells, excluded: [] }),
        })),
        groups: [{ name: "g", ...groupsOfTexts([..."aaaabb"]) }],
      }),
    /** Splits off group a, as "xa" for "x". */
    split: (name, groupsId = named("T").groups[0].id) =>
      addDerivedSamples(library, named(name), [
        {
          name: `${name}a`,
          recipe: { kind: "group", sampleId: named(name).id, groupsId, label: "a" },
        },
      ]),
    correlate: (...names) => correlate(names.map((name) => named(name).id)),
    rebuild: (matrix) => correlate(matrix.sourceSampleIds, matrix.id),
    save: (title, ...names) =>
      saveResult(library, folderId(), { report: reportTitled(title), sources: names.map(named) }),
  };
}
