import type { OpenFile } from "@/core/files/file-gateway";

const BLOCK_BYTES = 1 << 20;
/** No stored value is larger, so no line of a backup is. */
const LONGEST_LINE = 1_000_000;
const LINE_FEED = 10;

/** Where a line lies in its file, in bytes. */
export interface ByteRange {
  readonly offset: number;
  readonly length: number;
}

export async function readRange(file: OpenFile, { offset, length }: ByteRange): Promise<string> {
  return new TextDecoder().decode(await file.read(offset, length));
}

/** Reads a file line by line, holding one block of it at a time. */
export class FileLines {
  private block: Uint8Array = new Uint8Array(0);
  private blockStart = 0;
  private offset = 0;

  constructor(private readonly file: OpenFile) {}

  get share(): number {
    return this.offset / Math.max(1, this.file.size);
  }

  /** Null at the end of the file. Of a line that is too long, only the start is given. */
  async next(): Promise<(ByteRange & { readonly text: string }) | null> {
    const { file, offset } = this;
    if (offset >= file.size) {
      return null;
    }
    if (this.block.indexOf(LINE_FEED, offset - this.blockStart) < 0) {
      this.block = await file.read(offset, Math.min(BLOCK_BYTES, file.size - offset));
      this.blockStart = offset;
    }
    const from = offset - this.blockStart;
    const end = this.block.indexOf(LINE_FEED, from);
    const length = Math.min((end < 0 ? this.block.length : end) - from, LONGEST_LINE);
    this.offset += length + 1;
    return {
      offset,
      length,
      text: new TextDecoder().decode(this.block.subarray(from, from + length)),
    };
  }
}
