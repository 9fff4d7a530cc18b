import { checksum } from "./checksum";

export const FORMAT_VERSION = 3;
export const COPY_PREFIX = "copy:";

const COPY = /^\{"format":(\d+),"checksum":(\d+),"content":/;

/** From format 3 on it covers the format's number too. */
function copyChecksum(format: number, json: string): number {
  return format === 2 ? checksum(json) : checksum(json, checksum(String(format)));
}

export function copyText(json: string, format: number = FORMAT_VERSION): string {
  return `{"format":${format},"checksum":${copyChecksum(format, json)},"content":${json}}`;
}

/** The index's JSON and the format it was written in, or null unless the copy is intact. */
export function openCopy(text: string): { format: number; json: string } | null {
  const head = COPY.exec(text.slice(0, 100));
  if (!head) {
    return null;
  }
  const [format, json] = [Number(head[1]), text.trimEnd().slice(head[0].length, -1)];
  return copyChecksum(format, json) === Number(head[2]) ? { format, json } : null;
}
