import { readSampleColumn } from "@/core/library/columns";
import type { Library } from "@/core/library/library";
import { pacer, runPaced } from "@/core/pacing";
import { succeeds } from "@/core/storage/transactional-store";
import type { SampleRecord } from "@/domain/records/index-records";
import { sourcesById } from "@/domain/records/sources";
import { sameValues } from "@/domain/same-values";
import { isSavedSince, readSampleDraft } from "@/domain/sample-input/sample-draft";
import { allValues } from "@/domain/sample-input/sample-input";

import { type DraftStore, NEW_SAMPLE } from "./draft-store";

/** A save that changes only the name leaves the bulk as it was, so the values must be compared. */
async function isSavedRename(
  library: Library,
  record: SampleRecord,
  json: unknown,
): Promise<boolean> {
  if ((json as { name?: unknown }).name !== record.name) {
    return false;
  }
  const column = await library.inspect((snapshot) => readSampleColumn(snapshot, record));
  const draft = await runPaced(readSampleDraft(json, column), pacer());
  return draft?.input.open.text === "" && sameValues(allValues(draft.input), column.cells);
}

async function removeIfSaved(drafts: DraftStore, library: Library, owner: string): Promise<void> {
  const sources = sourcesById(library.catalog.getState().contentsByFolder);
  const source = sources.get(owner);
  const edited = source && "excluded" in source ? source : undefined;
  if (!edited && !owner.startsWith(NEW_SAMPLE)) {
    return;
  }
  const json = await drafts.read(owner);
  if (
    isSavedSince(json, edited, (id) => sources.has(id)) ||
    (edited && (await isSavedRename(library, edited, json)))
  ) {
    await drafts.write(owner, null);
  }
}

/** Removes the samples' drafts that a kill left behind after their save. A damaged one stays. */
export async function removeSavedDrafts(drafts: DraftStore, library: Library): Promise<void> {
  for (const owner of drafts.owners.getState()) {
    await succeeds(removeIfSaved(drafts, library, owner));
  }
}
