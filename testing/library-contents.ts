import { itemLines, parseContent } from "@/core/backup/backup-format";
import { readBackup } from "@/core/backup/read-backup";
import { restoreBackup } from "@/core/backup/restore-backup";
import { writeBackup } from "@/core/backup/write-backup";
import { numbersIn } from "@/core/storage/bulk";

import { RecordingFiles } from "./recording-files";

/** All that the user can see of a library, without the ids of its bulk. */
export function everything(library) {
  return library.inspect(async ({ folders, settings, contentsByFolder }, storage) => {
    const items = [];
    for (const item of folders.flatMap(({ id }) => itemLines(contentsByFolder[id]))) {
      const { bulk, gaps, ...record } = item.record;
      const read = (ref, check) => storage.readBulk(ref, check).catch(() => "unreadable");
      items.push({
        ...record,
        content: await read(bulk, (parts) => parseContent(item, parts)),
        gaps: gaps && (await read(gaps, numbersIn)),
      });
    }
    return { folders, settings: { ...settings, lastBackupAt: undefined }, items };
  });
}

export async function backupOf(library) {
  const files = new RecordingFiles();
  const { uri } = await writeBackup(library, files, async () => undefined);
  return files.written.get(uri);
}

export async function restore(library, text) {
  const files = Object.assign(new RecordingFiles(), {
    toPick: { name: "b.jsonl", bytes: Buffer.from(text) },
  });
  const pace = async () => undefined;
  await restoreBackup(library, await readBackup(library, await files.pickLarge(), pace), pace);
}
