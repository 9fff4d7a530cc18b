/** A list that starts with a number must hold only numbers. It counts by its bits, which is quick. */
function wordsOf(piece: unknown): Int32Array | Uint16Array {
  if (Array.isArray(piece) && typeof piece[0] === "number") {
    return new Int32Array(new Float64Array(piece).buffer);
  }
  const text = JSON.stringify(piece);
  const units = new Uint16Array(text.length);
  for (let i = 0; i < units.length; i++) {
    units[i] = text.charCodeAt(i);
  }
  return units;
}

/**
 * 64 bits that stand for JSON content. Fingerprints are stored, so this must never change. Each
 * step is one-to-one, so one changed word always shows. It is no defence against forgery.
 */
export function fingerprint(...pieces: readonly unknown[]): string {
  const { imul } = Math;
  let state = 0x811c9dc5 | 0;
  let sum = 0;
  for (const words of pieces.map(wordsOf)) {
    for (let i = -1, { length } = words; i < length; i++) {
      state = imul(state ^ (i < 0 ? length : words[i]), 0x2c1b3c6d);
      state ^= state >>> 15;
      sum = (sum + state) | 0;
    }
  }
  return [state, sum].map((half) => (half >>> 0).toString(36).padStart(7, "0")).join("");
}
