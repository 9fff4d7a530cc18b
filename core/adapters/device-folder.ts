import { Directory, File } from "expo-file-system";

import { fileType } from "@/core/files/file-gateway";
import { Refusal } from "@/domain/refusal";

import { codeOf, discard } from "./file-access";

/** `write` puts the whole file on Java's heap. */
const MAX_WRITE_BYTES = 32 * 1024 * 1024;

const NOT_SAVED =
  "The file could not be saved there. Choose another folder, or free some storage and try again.";

/**
 * In one write: a cloud folder may refuse to append, and a handle on a content URI lets go of its
 * descriptor. A cloud folder may also state the size late, so that proves nothing.
 */
function writeInto(folder: Directory, source: File): void {
  const bytes = source.bytesSync();
  // The folder's provider numbers a name that is taken.
  const target = folder.createFile(source.name, fileType(source.name).mimeType);
  if (target.size > 0) {
    throw new Error("The folder gave an existing file");
  }
  try {
    target.write(bytes);
  } catch (error) {
    discard(target);
    throw error;
  }
}

/**
 * `copy` streams, but refuses a name that is taken and does not say which file it made. In a folder
 * of its own the name is free, and half a file can be removed.
 */
async function streamInto(folder: Directory, source: File): Promise<void> {
  const own = folder.createDirectory(source.name.replace(/\.\w+$/, ""));
  if (own.list().length > 0) {
    throw new Error("The folder gave an existing folder");
  }
  try {
    await source.copy(own);
  } catch (error) {
    discard(own);
    throw error;
  }
}

export async function saveToFolder(uri: string): Promise<boolean> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    const source = new File(uri);
    if (!source.exists) {
      throw new Error("The system has cleared the cache");
    }
    await (source.size > MAX_WRITE_BYTES ? streamInto : writeInto)(folder, source);
    return true;
  } catch (cause) {
    if (codeOf(cause) === "ERR_PICKER_CANCELLED") {
      return false;
    }
    throw new Refusal(NOT_SAVED, { cause });
  }
}
