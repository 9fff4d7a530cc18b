import { readBackup } from "@/core/backup/read-backup";
import { planRestore, restoreBackup } from "@/core/backup/restore-backup";
import { writeBackup } from "@/core/backup/write-backup";
import { parseAny, readContent } from "@/core/storage/content";
import { itemsOf } from "@/domain/records/folder-contents";
import { isStale } from "@/domain/records/sources";

import { RecordingFiles } from "./recording-files";

/**
 * All that the user can see of a library, without the ids of its bulk. An item's `content` is
 * "unreadable" if its bulk is damaged; a sample's is its values. Tables are listed apart.
 */
export function everything(library) {
  return library.inspect(async ({ catalog: { folders, settings, contentsByFolder }, storage }) => {
    const opened = async (record) => {
      const { bulk, gaps, ...rest } = record;
      const content = await readContent(storage, record, parseAny).catch(() => "unreadable");
      return "excluded" in record && content !== "unreadable"
        ? { ...rest, content: content.values, gaps: gaps && content.gaps }
        : { ...rest, content };
    };
    const [tables, items] = [[], []];
    for (const item of folders.flatMap(({ id }) => itemsOf(contentsByFolder[id]))) {
      if ("groups" in item) {
        tables.push({ ...item, groups: await Promise.all(item.groups.map(opened)) });
      } else {
        items.push({ ...(await opened(item)), stale: isStale(contentsByFolder, item) });
      }
    }
    return { folders, settings: { ...settings, lastBackupAt: undefined }, tables, items };
  });
}

export async function backupOf(library) {
  const files = new RecordingFiles();
  const { uri } = await writeBackup(library, files, async () => undefined);
  return files.written.get(uri);
}

/** Resolves to the counts that the user is shown. */
export async function restore(library, text) {
  const files = Object.assign(new RecordingFiles(), {
    toPick: { name: "b.jsonl", bytes: Buffer.from(text) },
  });
  const pace = async () => undefined;
  const backup = await readBackup(library, await files.pickLarge(), pace);
  const { counts } = planRestore(library.catalog.getState(), backup);
  await restoreBackup(library, backup, pace);
  return counts;
}
