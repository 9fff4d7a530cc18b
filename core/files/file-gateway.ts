import { MAX_FILE_BYTES } from "@/domain/limits";
import { Refusal } from "@/domain/refusal";

export interface PickedFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

/** A picked file that is read by ranges, in any order. */
export interface OpenFile {
  readonly name: string;
  readonly size: number;
  /** Gives fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Safe to call twice. */
  close(): void;
}

/** Files in and out of the app. When the user cancels, a call resolves: that is no error. */
export interface FileGateway {
  /** Null when cancelled. A file over the limit is refused before it is read. */
  pick(): Promise<PickedFile | null>;
  /** A file of any type and size, which the caller must close. Null when cancelled. */
  pickLarge(): Promise<OpenFile | null>;
  /** Writes a temporary file, and resolves to its URI. The name's extension gives its type. */
  write(name: string, text: string): Promise<string>;
  /** Adds to a file made by `write`. */
  append(uri: string, text: string): Promise<void>;
  /** Cannot tell whether the file was sent or the user cancelled. */
  share(uri: string): Promise<void>;
  readonly canSave: boolean;
  /** Asks for a folder and copies a written file there, overwriting none. False when cancelled. */
  save(uri: string): Promise<boolean>;
  canMail(): Promise<boolean>;
  mail(uri: string, subject: string): Promise<void>;
  /** The HTML sets `@page { margin: 16mm }` in a style element, and no body margin. */
  print(html: string): Promise<void>;
  /** Takes HTML as `print` does, and a name that ends in ".pdf". A browser prints instead. */
  sharePdf(name: string, html: string): Promise<void>;
  /** The name ends in ".png". */
  shareImage(name: string, pngBase64: string): Promise<void>;
}

interface FileType {
  readonly mimeType: string;
  readonly UTI: string;
}

const ANY_DATA: FileType = { mimeType: "application/octet-stream", UTI: "public.data" };
const FILE_TYPES: Record<string, FileType | undefined> = {
  ".csv": { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  ".pdf": { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  ".png": { mimeType: "image/png", UTI: "public.png" },
  // Given a type that does not match the extension, Android changes the end of a saved name.
  ".jsonl": ANY_DATA,
};

export function fileType(name: string): FileType {
  return FILE_TYPES[name.slice(name.lastIndexOf(".")).toLowerCase()] ?? ANY_DATA;
}

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) {
    throw new Refusal("This file is larger than the limit of 5 MB. Split it, or remove columns.");
  }
}
