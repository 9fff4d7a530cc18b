import { MAX_FILE_BYTES } from "@/domain/limits";
import { Refusal } from "@/domain/refusal";

export interface PickedFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

/** Files in and out of the app. When the user cancels, a call resolves: that is no error. */
export interface FileGateway {
  /** Null when cancelled. A file over the limit is refused before it is read. */
  pick(): Promise<PickedFile | null>;
  /** Writes a temporary CSV file, and resolves to its URI. */
  write(name: string, text: string): Promise<string>;
  share(uri: string): Promise<void>;
  canMail(): Promise<boolean>;
  mail(uri: string, subject: string): Promise<void>;
  print(html: string): Promise<void>;
}

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) {
    throw new Refusal("This file is larger than the limit of 5 MB. Split it, or remove columns.");
  }
}
