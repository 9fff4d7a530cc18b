export const FORMAT_VERSION = 2;
export const COPY_PREFIX = "copy:";

const COPY = /^\{"format":(\d+),"checksum":(\d+),"content":/;

/** FNV-1a, over UTF-16 code units. */
function checksum(text: string): number {
  let hash = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) {
    hash = Math.imul(hash ^ text.charCodeAt(i), 0x01000193);
  }
  return hash >>> 0;
}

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
