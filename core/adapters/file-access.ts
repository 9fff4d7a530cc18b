import { type Directory, type File, FileMode } from "expo-file-system";

import { Refusal } from "@/domain/refusal";

export function codeOf(error: unknown): string | undefined {
  return (error as { code?: string }).code;
}

export function discard(entry: File | Directory): void {
  try {
    if (entry.exists) {
      entry.delete();
    }
  } catch {
    // This must not hide the caller's own result. The cache is cleared again at the next launch.
  }
}

export function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Gives a native module's failure a message that is fit for the user. */
export async function refusing<T>(message: string, job: () => Promise<T>): Promise<T> {
  try {
    return await job();
  } catch (cause) {
    throw cause instanceof Refusal ? cause : new Refusal(message, { cause });
  }
}
