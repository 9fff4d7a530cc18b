import { MIN_VALUES } from "@/domain/limits";
import { quoted } from "@/domain/numbers/token";
import type { SampleRecord } from "@/domain/records/index-records";
import { claimName, namesOf } from "@/domain/records/names";
import { type Recipe, recipeSourceIds } from "@/domain/records/recipe";
import { fingerprintOfSources, isStale, sourceIdsOf, sourcesById } from "@/domain/records/sources";
import { Refusal } from "@/domain/refusal";
import type { Columns } from "@/domain/tables/alignment";
import { packColumn, withCells } from "@/domain/tables/column";
import { deriveCells } from "@/domain/tables/derive";

import { columnRecord, readColumns, readSampleColumn, tableOfGroups } from "./columns";
import type { Library, Snapshot } from "./library";
import { newSample, rewritten, type SampleWrite, updateSample } from "./samples";

export interface NamedRecipe {
  readonly name: string;
  readonly recipe: Recipe;
}

interface Derivation {
  readonly sources: Columns;
  readonly cells: readonly number[];
  readonly derived: SampleRecord["derived"];
}

async function derive(
  snapshot: Snapshot,
  { name, recipe, tableId }: NamedRecipe & Pick<SampleRecord, "tableId">,
  earlier?: Columns,
): Promise<Derivation> {
  const ids = recipeSourceIds(recipe);
  const all = snapshot.catalog.contentsByFolder;
  const records = ids.map((id) => columnRecord(all, id));
  const tableIds = records.map((one) =>
    "n" in one ? one.tableId : tableOfGroups(all, one.id)?.id,
  );
  if (tableId === null || tableIds.some((id) => id !== tableId)) {
    throw new Refusal(`${quoted(name)} can be computed only from the columns of its own table.`);
  }
  const sources = await readColumns(snapshot, ids, { earlier });
  const { cells, excludedCount } = deriveCells(recipe, sources);
  if (cells.filter((value) => value === value).length < MIN_VALUES) {
    throw new Refusal(`${quoted(name)} would have fewer than ${MIN_VALUES} values.`);
  }
  return {
    sources,
    cells,
    derived: { recipe, sourceFingerprint: fingerprintOfSources(records), excludedCount },
  };
}

/** They join the table of their sources, as its last columns. Resolves to their ids. */
export async function addDerivedSamples(
  library: Library,
  { folderId, tableId }: Pick<SampleRecord, "folderId" | "tableId">,
  recipes: readonly NamedRecipe[],
): Promise<string[]> {
  const added: SampleWrite[] = [];
  await library.changeContents(folderId, async (contents, snapshot) => {
    const taken = namesOf(contents.samples);
    let earlier: Columns | undefined;
    for (const named of recipes) {
      const { sources, cells, derived } = await derive(snapshot, { ...named, tableId }, earlier);
      const data = { name: claimName(named.name, taken), ...packColumn({ cells, excluded: [] }) };
      const { record, bulk } = newSample(folderId, data, tableId);
      added.push({ record: { ...record, derived }, bulk });
      earlier = sources;
    }
    const samples = [...contents.samples];
    const at = samples.map((one) => one.tableId).lastIndexOf(tableId) + 1;
    samples.splice(at, 0, ...added.map(({ record }) => record));
    return { contents: { ...contents, samples }, bulk: added.flatMap(({ bulk }) => bulk) };
  });
  return added.map(({ record }) => record.id);
}

/** Computes again those of these samples that are stale, each after its own stale sources. */
export async function rebuildStaleSamples(library: Library, ids: readonly string[]): Promise<void> {
  for (const id of ids) {
    const all = library.catalog.getState().contentsByFolder;
    const sample = sourcesById(all).get(id);
    if (sample && "derived" in sample && sample.derived && isStale(all, sample)) {
      const { recipe } = sample.derived;
      await rebuildStaleSamples(library, sourceIdsOf(sample));
      await updateSample(library, sample, async (record, snapshot) => {
        const { cells, derived } = await derive(snapshot, { ...record, recipe });
        // Damaged values are no obstacle to computing them again.
        const old = await readSampleColumn(snapshot, record).catch(() => ({ cells, excluded: [] }));
        return rewritten({ ...record, derived }, withCells(old, cells));
      });
    }
  }
}
