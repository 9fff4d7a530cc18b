/** FNV-1a, over UTF-16 code units. `earlier` is the checksum of the text before this one. */
export function checksum(text: string, earlier: number = 0x811c9dc5): number {
  const { imul } = Math;
  let hash = earlier;
  for (let i = 0, { length } = text; i < length; i++) {
    hash = imul(hash ^ text.charCodeAt(i), 0x01000193);
  }
  return hash >>> 0;
}
