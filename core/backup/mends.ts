import type { Snapshot } from "@/core/library/library";
import type { Pace } from "@/core/pacing";
import { parseAny, readContent } from "@/core/storage/content";
import { succeeds } from "@/core/storage/transactional-store";
import {
  allItems,
  contentLineage,
  type ContentRecord,
  contentRecordsOf,
  type ContentsByFolder,
} from "@/domain/records/folder-contents";

/**
 * For each record on this device that can no longer be read, the backup's record with the very
 * content that it had. A name or an id proves nothing: the item may have been edited since.
 */
export async function findMends(
  { catalog, storage }: Snapshot,
  backedUp: ContentsByFolder,
  pace: Pace,
): Promise<Map<string, ContentRecord>> {
  const offered = allItems(backedUp).flatMap(contentRecordsOf);
  const byFingerprint = new Map(offered.map((record) => [record.fingerprint ?? record.id, record]));
  const byLineage = new Map(offered.map((record) => [contentLineage(record), record]));
  const mends = new Map<string, ContentRecord>();
  for (const here of allItems(catalog.contentsByFolder).flatMap(contentRecordsOf)) {
    const same = byFingerprint.get(here.fingerprint ?? "") ?? byLineage.get(contentLineage(here));
    if (same && !(await succeeds(readContent(storage, here, parseAny)))) {
      mends.set(here.id, same);
    }
    await pace(1);
  }
  return mends;
}
