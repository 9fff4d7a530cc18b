import { counted, showCount, showTime } from "@/domain/numbers/display";
import { quoted } from "@/domain/numbers/token";
import { showItemCounts } from "@/domain/records/folder-contents";

import type { Backup } from "./read-backup";
import type { RestorePlan } from "./restore-backup";
import type { WrittenBackup } from "./write-backup";

const MOST_NAMED = 5;

export function madeText({ unread, itemCount }: WrittenBackup): string {
  const made = `The backup holds ${counted(itemCount, "item")}`;
  if (unread.length === 0) {
    return `${made}. Keep the file somewhere other than this device.`;
  }
  const names = unread.slice(0, MOST_NAMED).map(quoted).join(", ");
  const more = unread.length > MOST_NAMED ? " and more" : "";
  return `${made}. It lacks what could not be read of ${names}${more}.`;
}

/** What a backup holds, and what restoring it would do. */
export function backupFacts(
  { createdAt, folders, contentsByFolder }: Backup,
  { isBlank, counts: { added, present, mended }, renamed }: RestorePlan,
): string[] {
  const counts = showItemCounts(Object.values(contentsByFolder));
  const unnamed = renamed.length - MOST_NAMED;
  const merging = [
    `${counted(added, "item")} will be added.`,
    present > 0 && `${showCount(present)} already here will be skipped.`,
    mended > 0 && `${showCount(mended)} damaged here will be mended.`,
    "Nothing is overwritten.",
  ];
  return [
    `Made ${showTime(createdAt)}`,
    `${counted(folders.length, "folder")}, ${counts}`,
    isBlank
      ? "This device has no data yet, so it also gets the backup’s settings and active folder."
      : merging.filter(Boolean).join(" "),
    ...renamed
      .slice(0, MOST_NAMED)
      .map(({ from, to }) => `“${from}” differs from the one here, and is added as “${to}”.`),
    ...(unnamed > 0 ? [`The same goes for ${counted(unnamed, "more table")}.`] : []),
  ];
}
