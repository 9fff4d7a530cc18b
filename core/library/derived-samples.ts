import { type Pace, pacer, runPaced } from "@/core/pacing";
import { parseMatrix, readContent } from "@/core/storage/content";
import { factorScoreSteps } from "@/domain/factors/factor-scores";
import { MIN_VALUES } from "@/domain/limits";
import { quoted } from "@/domain/numbers/token";
import type { SampleRecord } from "@/domain/records/index-records";
import { claimName, namesOf } from "@/domain/records/names";
import {
  type FactorRecipe,
  type Recipe,
  recipeColumnIds,
  recipeSourceIds,
} from "@/domain/records/recipe";
import { fingerprintOfSources, isStale, sourceIdsOf, sourcesById } from "@/domain/records/sources";
import { Refusal } from "@/domain/refusal";
import type { Columns } from "@/domain/tables/alignment";
import { packColumn, withCells } from "@/domain/tables/column";
import { deriveCells, type DerivedCells, withExclusionsOf } from "@/domain/derived/derive";

import { columnRecord, readColumns, readSampleColumn, tableOfGroups } from "./columns";
import { buildMatrix, type CorrelationOutcome, type CorrelationRequest } from "./correlations";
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

async function factorScores(
  { catalog, storage }: Snapshot,
  recipe: FactorRecipe,
  sources: Columns,
): Promise<DerivedCells> {
  const record = sourcesById(catalog.contentsByFolder).get(recipe.matrixId);
  if (!record || !("k" in record)) {
    throw new Refusal("The matrix behind these scores has been deleted.");
  }
  if (record.origin === "computed" && isStale(catalog.contentsByFolder, record)) {
    throw new Refusal(`${quoted(record.name)} is stale. Rebuild it first.`);
  }
  const matrix = { record, ...(await readContent(storage, record, parseMatrix)) };
  const steps = factorScoreSteps(recipe, matrix, sources.samples);
  return withExclusionsOf(sources, await runPaced(steps, pacer()));
}

async function derive(
  snapshot: Snapshot,
  { name, recipe, tableId }: NamedRecipe & Pick<SampleRecord, "tableId">,
  earlier?: Columns,
): Promise<Derivation> {
  const ids = recipeColumnIds(recipe);
  const all = snapshot.catalog.contentsByFolder;
  const tableIds = ids
    .map((id) => columnRecord(all, id))
    .map((one) => ("n" in one ? one.tableId : tableOfGroups(all, one.id)?.id));
  if (tableId === null || tableIds.some((id) => id !== tableId)) {
    throw new Refusal(`${quoted(name)} can be computed only from the columns of its own table.`);
  }
  const sources = await readColumns(snapshot, ids, { earlier });
  const { cells, excludedCount } =
    recipe.kind === "factor"
      ? await factorScores(snapshot, recipe, sources)
      : deriveCells(recipe, sources);
  const records = recipeSourceIds(recipe).flatMap((id) => sourcesById(all).get(id) ?? []);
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

/** Builds a matrix. One that exists is built again after those of its samples that are stale. */
export async function buildFreshMatrix(
  library: Library,
  request: CorrelationRequest,
  pace: Pace,
): Promise<CorrelationOutcome> {
  await rebuildStaleSamples(library, request.matrixId === undefined ? [] : request.sampleIds);
  return buildMatrix(library, request, pace);
}

/**
 * Computes again those of these samples that are stale, each after its own stale sources, a matrix
 * among them. A matrix that was edited by hand is left as it is.
 */
export async function rebuildStaleSamples(library: Library, ids: readonly string[]): Promise<void> {
  for (const id of ids) {
    const all = library.catalog.getState().contentsByFolder;
    const source = sourcesById(all).get(id);
    if (source && "k" in source && source.origin === "computed" && isStale(all, source)) {
      const request = { sampleIds: source.sourceSampleIds, matrixId: id, agreed: false };
      await buildFreshMatrix(library, request, pacer());
    } else if (source && "derived" in source && source.derived && isStale(all, source)) {
      const { recipe } = source.derived;
      await rebuildStaleSamples(library, sourceIdsOf(source));
      await updateSample(library, source, async (record, snapshot) => {
        const { cells, derived } = await derive(snapshot, { ...record, recipe });
        // Damaged values are no obstacle to computing them again.
        const old = await readSampleColumn(snapshot, record).catch(() => ({ cells, excluded: [] }));
        return rewritten({ ...record, derived }, withCells(old, cells));
      });
    }
  }
}
