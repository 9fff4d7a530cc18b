/** Cut in the middle, since long names often differ only at their ends. */
export function shorten(text: string, length: number): string {
  if (text.length <= length) {
    return text;
  }
  const tail = Math.floor(length / 2);
  // Neither cut may leave half of a surrogate pair.
  const start = text.slice(0, length - tail - 1).replace(/[\ud800-\udbff]$/, "");
  return `${start}…${text.slice(-tail).replace(/^[\udc00-\udfff]/, "")}`;
}
