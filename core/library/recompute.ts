import { pacer, runPaced } from "@/core/pacing";
import { groupResult } from "@/domain/groups/group-result";
import { GROUPED_BY, studyByColumn, studyOfSamples } from "@/domain/groups/group-study";
import type { ContentsByFolder } from "@/domain/records/folder-contents";
import type { ResultRecord } from "@/domain/records/index-records";
import { hasAllSources, sourceIdsOf } from "@/domain/records/sources";

import { loadColumns } from "./columns";
import { rebuildStaleSamples } from "./derived-samples";
import { contentsOf, type Library } from "./library";
import { readResult, savedResult, saveResult } from "./saved";

export function canRecompute(all: ContentsByFolder, record: ResultRecord): boolean {
  return record.kind === "groups" && hasAllSources(all, record);
}

/**
 * Saves a comparison of groups again, from today's data and at its own level. The old figures may
 * be in a report, so they stay. Resolves to the id of the result that is fresh.
 */
export async function recomputeResult(library: Library, record: ResultRecord): Promise<string> {
  const pace = pacer();
  const ids = sourceIdsOf(record);
  const old = await readResult(library, record);
  await rebuildStaleSamples(library, ids);
  const columns = await loadColumns(library, ids, { pace });
  const isByColumn = old.sources.some(({ label }) => label === GROUPED_BY);
  const study = await runPaced((isByColumn ? studyByColumn : studyOfSamples)(columns), pace);
  const { confidence = library.catalog.getState().settings.defaultConfidence } = old.settings;
  const { report } = groupResult(study, confidence);
  await saveResult(library, record.folderId, { report, sources: study.records });
  const contents = contentsOf(library.catalog.getState(), record.folderId);
  return (savedResult(contents, report, ids) ?? record).id;
}
