import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { checkFileSize, type FileGateway, type PickedFile } from "@/core/files/file-gateway";
import { freshId } from "@/core/storage/bulk";

// With text/csv alone, Android greys out CSV files that were labelled otherwise.
const CSV_TYPES = [
  "text/csv",
  "text/*",
  "application/csv",
  "application/vnd.ms-excel",
  "application/octet-stream",
];
const EXPORTS = "exports";
/** Where expo-document-picker puts its copies. */
const PICKER_COPIES = "DocumentPicker";

async function pick(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: CSV_TYPES, copyToCacheDirectory: true });
  if (!assets) {
    return null;
  }
  const copy = new File(assets[0].uri);
  try {
    // The picker's own `size` can be missing.
    checkFileSize(copy.size);
    return { name: assets[0].name, bytes: await copy.bytes() };
  } finally {
    if (copy.exists) {
      copy.delete();
    }
  }
}

async function write(name: string, text: string): Promise<string> {
  // A folder of its own: the app that got an earlier file of this name may not have read it yet.
  const folder = new Directory(Paths.cache, EXPORTS, freshId());
  folder.create({ intermediates: true });
  const file = new File(folder, name);
  file.create();
  file.write(text);
  return file.uri;
}

async function print(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // This is how iOS reports that the user closed the dialog.
    if ((error as { code?: string }).code !== "ERR_PRINT_INCOMPLETE") {
      throw error;
    }
  }
}

/** Sharing never says when the other app is done with a file, so old ones go at the next launch. */
export function clearTemporaryFiles(): void {
  for (const name of [EXPORTS, PICKER_COPIES]) {
    try {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) {
        folder.delete();
      }
    } catch {
      // The next launch tries again.
    }
  }
}

export const deviceFiles: FileGateway = {
  pick,
  write,
  print,
  share: (uri) =>
    shareAsync(uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" }),
  canMail: () => isAvailableAsync().catch(() => false),
  // Android reports "sent" whatever happened, so the status is dropped.
  mail: async (uri, subject) => void (await composeAsync({ subject, attachments: [uri] })),
};
