import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { checkFileSize, type OpenFile, type PickedFile } from "@/core/files/file-gateway";
import { freshId } from "@/core/storage/bulk";

import { discard, readRange, refusing } from "./file-access";

// With text/csv alone, Android greys out CSV files that were labelled otherwise.
const CSV_TYPES = [
  "text/csv",
  "text/*",
  "application/csv",
  "application/vnd.ms-excel",
  "application/octet-stream",
];
/** Where expo-document-picker puts its copies on iOS, and we put ours on Android. */
export const PICKER_COPIES = "DocumentPicker";

const NOT_OPENED =
  "The file could not be opened. Check that it is on this device and that some storage is free, then try again.";

/** The file that the user chose. Only a copy in our cache is ever deleted. */
class Choice {
  private readonly source: File;
  private copying: Promise<File> | undefined;
  private copy: File | undefined;
  private closed = false;

  constructor(
    readonly name: string,
    uri: string,
    isCopy: boolean,
  ) {
    this.source = new File(uri);
    if (isCopy) {
      this.copy = this.source;
      this.copying = Promise.resolve(this.source);
    }
  }

  /** Zero when the file's provider does not say. */
  get statedSize(): number {
    return this.source.size ?? 0;
  }

  async local(): Promise<File> {
    if (this.closed) {
      throw new Error("The file is closed");
    }
    const copy = await (this.copying ??= this.makeCopy());
    // A copy that we may not read has no size, and would pass for an empty file.
    if (!copy.exists) {
      throw new Error("The copy cannot be read");
    }
    return copy;
  }

  /**
   * The start is read in place, so that a file of the wrong kind is refused uncopied. The rest is
   * not, as each handle on a content URI leaks its descriptor.
   */
  async read(offset: number, length: number): Promise<Uint8Array> {
    if (offset === 0 && !this.copying && !this.closed) {
      try {
        const start = readRange(this.source, 0, length);
        if (start.length === Math.min(length, this.statedSize)) {
          return start;
        }
      } catch {
        // A cloud provider may give a pipe, which cannot be read by ranges but can be copied.
      }
    }
    return readRange(await this.local(), offset, length);
  }

  close(): void {
    this.closed = true;
    if (this.copy) {
      discard(this.copy);
    }
  }

  private async makeCopy(): Promise<File> {
    const folder = new Directory(Paths.cache, PICKER_COPIES);
    folder.create({ idempotent: true });
    const copy = new File(folder, freshId());
    this.copy = copy;
    try {
      await this.source.copy(copy);
    } catch (error) {
      discard(copy);
      throw error;
    }
    if (this.closed) {
      discard(copy);
    }
    return copy;
  }
}

async function choose(type: string[]): Promise<Choice | null> {
  // Android's picker would copy a file of any size, to a place that Expo Go may not let us read.
  const copyToCacheDirectory = Platform.OS !== "android";
  const { assets } = await getDocumentAsync({ type, copyToCacheDirectory });
  return assets && new Choice(assets[0].name, assets[0].uri, copyToCacheDirectory);
}

export function pick(): Promise<PickedFile | null> {
  return refusing(NOT_OPENED, async () => {
    const choice = await choose(CSV_TYPES);
    if (!choice) {
      return null;
    }
    try {
      checkFileSize(choice.statedSize);
      const copy = await choice.local();
      checkFileSize(copy.size);
      return { name: choice.name, bytes: await copy.bytes() };
    } finally {
      choice.close();
    }
  });
}

export function pickLarge(): Promise<OpenFile | null> {
  return refusing(NOT_OPENED, async () => {
    const choice = await choose(["*/*"]);
    return (
      choice && {
        name: choice.name,
        size: choice.statedSize || (await choice.local()).size,
        read: (offset, length) => refusing(NOT_OPENED, () => choice.read(offset, length)),
        close: () => choice.close(),
      }
    );
  });
}
