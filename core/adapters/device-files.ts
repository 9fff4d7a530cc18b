import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import {
  checkFileSize,
  type FileGateway,
  fileType,
  type OpenFile,
  type PickedFile,
} from "@/core/files/file-gateway";
import { freshId } from "@/core/storage/bulk";
import { Refusal } from "@/domain/refusal";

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
const SAVE_CHUNK_BYTES = 4 * 1024 * 1024;

const NOT_OPENED =
  "The file could not be opened. Check that it is on this device and that some storage is free, then try again.";
const NOT_WRITTEN =
  "The file could not be written. Free some storage on this device, then try again.";
const NOT_SAVED =
  "The file could not be saved there. Choose another folder, or free some storage and try again.";

const codeOf = (error: unknown): string | undefined => (error as { code?: string }).code;

function discard(entry: File | Directory): void {
  try {
    if (entry.exists) {
      entry.delete();
    }
  } catch {
    // This must not hide the caller's own result. The cache is cleared again at the next launch.
  }
}

function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

async function pickCopy(type: string[]): Promise<{ name: string; copy: File } | null> {
  try {
    // Without the copy, Android gives the user's original, which must never be deleted.
    const { assets } = await getDocumentAsync({ type, copyToCacheDirectory: true });
    return assets ? { name: assets[0].name, copy: new File(assets[0].uri) } : null;
  } catch (cause) {
    throw new Refusal(NOT_OPENED, { cause });
  }
}

async function pick(): Promise<PickedFile | null> {
  const picked = await pickCopy(CSV_TYPES);
  if (!picked) {
    return null;
  }
  const { name, copy } = picked;
  try {
    // The picker's own `size` can be missing.
    checkFileSize(copy.size);
    return { name, bytes: await copy.bytes() };
  } finally {
    discard(copy);
  }
}

async function pickLarge(): Promise<OpenFile | null> {
  const picked = await pickCopy(["*/*"]);
  if (!picked) {
    return null;
  }
  const { name, copy } = picked;
  // A copy that we may not read has no size, and would pass for an empty file.
  if (!copy.exists) {
    throw new Refusal(NOT_OPENED);
  }
  return {
    name,
    size: copy.size,
    read: async (offset, length) => {
      try {
        return readRange(copy, offset, length);
      } catch (cause) {
        throw new Refusal(NOT_OPENED, { cause });
      }
    },
    close: () => discard(copy),
  };
}

async function write(name: string, text: string): Promise<string> {
  // A folder of its own: the app that got an earlier file of this name may not have read it yet.
  const folder = new Directory(Paths.cache, EXPORTS, freshId());
  const file = new File(folder, name);
  try {
    folder.create({ intermediates: true });
    file.create();
    file.write(text);
    return file.uri;
  } catch (cause) {
    discard(folder);
    throw new Refusal(NOT_WRITTEN, { cause });
  }
}

async function append(uri: string, text: string): Promise<void> {
  const file = new File(uri);
  // Android would start a new file if the system has cleared the cache meanwhile.
  if (!file.exists) {
    throw new Refusal(NOT_WRITTEN);
  }
  try {
    // On a full disk, iOS's `write` with `append` raises an exception that Swift cannot catch.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(new TextEncoder().encode(text));
    } finally {
      handle.close();
    }
  } catch (cause) {
    discard(file);
    throw new Refusal(NOT_WRITTEN, { cause });
  }
}

/**
 * `copy` does not say which file it made, and deletes a target that it is given. A handle on a
 * content URI lets go of its descriptor, which can then be closed in mid-write.
 */
function copyInto(folder: Directory, source: File): void {
  // The folder's provider numbers a name that is taken.
  const target = folder.createFile(source.name, fileType(source.name).mimeType);
  if (target.size > 0) {
    throw new Error("The folder gave an existing file");
  }
  try {
    const { size } = source;
    // No pauses: Android stops timers in the background, which would leave half a file.
    for (let offset = 0; offset < size; offset += SAVE_CHUNK_BYTES) {
      target.write(readRange(source, offset, SAVE_CHUNK_BYTES), { append: offset > 0 });
    }
    if (target.size !== size) {
      throw new Error("The saved file is incomplete");
    }
  } catch (error) {
    discard(target);
    throw error;
  }
}

async function save(uri: string): Promise<boolean> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    const source = new File(uri);
    if (!source.exists) {
      throw new Error("The system has cleared the cache");
    }
    copyInto(folder, source);
    return true;
  } catch (cause) {
    if (codeOf(cause) === "ERR_PICKER_CANCELLED") {
      return false;
    }
    throw new Refusal(NOT_SAVED, { cause });
  }
}

async function print(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // This is how iOS reports that the user closed the dialog.
    if (codeOf(error) !== "ERR_PRINT_INCOMPLETE") {
      throw error;
    }
  }
}

/** Sharing never says when the other app is done with a file, so old ones go at the next launch. */
export function clearTemporaryFiles(): void {
  for (const name of [EXPORTS, PICKER_COPIES]) {
    discard(new Directory(Paths.cache, name));
  }
}

export const deviceFiles: FileGateway = {
  pick,
  pickLarge,
  write,
  append,
  save,
  canSave: Platform.OS === "android",
  print,
  share: (uri) => shareAsync(uri, fileType(uri)),
  canMail: () => isAvailableAsync().catch(() => false),
  // Android reports "sent" whatever happened, so the status is dropped.
  mail: async (uri, subject) => void (await composeAsync({ subject, attachments: [uri] })),
};
