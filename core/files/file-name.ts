/** File systems take 255 bytes. The rest is room for the " (2)" that a folder gives a second copy. */
const MAX_NAME_BYTES = 240;

/** iOS decomposes a name, which can make it three times as long. */
function byteLength(name: string): number {
  const encoder = new TextEncoder();
  return Math.max(encoder.encode(name).length, encoder.encode(name.normalize("NFD")).length);
}

/** Cuts a name that is too long in its middle, since its end says what the file is. */
export function fitFileName(name: string): string {
  const characters = Array.from(name);
  let fitted = name;
  for (let kept = Math.floor(characters.length / 2); byteLength(fitted) > MAX_NAME_BYTES; kept--) {
    fitted = [...characters.slice(0, kept), "…", ...characters.slice(-kept)].join("");
  }
  return fitted;
}

/** A picked file's name without its ending, as the name of what is imported from it. */
export function withoutEnding(fileName: string): string {
  return fileName.replace(/(?!^)\.\w{1,4}$/, "");
}
