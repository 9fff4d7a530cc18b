import { checksum } from "./checksum";

export const FORMAT_VERSION = 2;
export const COPY_PREFIX = "copy:";

const COPY = /^\{"format":(\d+),"checksum":(\d+),"content":/;

export function copyText(json: string): string {
  return `{"format":${FORMAT_VERSION},"checksum":${checksum(json)},"content":${json}}`;
}

/** The index's JSON and the format it was written in, or null unless the copy is intact. */
export function openCopy(text: string): { format: number; json: string } | null {
  const head = COPY.exec(text.slice(0, 100));
  const json = head && text.trimEnd().slice(head[0].length, -1);
  return json !== null && checksum(json) === Number(head?.[2])
    ? { format: Number(head?.[1]), json }
    : null;
}
