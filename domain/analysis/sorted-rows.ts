import { levelSteps } from "@/math";

/** The rows of the values from least to greatest. A sort with a comparator would hold the thread. */
export function* sortedRows(cells: readonly number[]): Generator<number, Uint32Array> {
  const filled = cells.filter((cell) => !Number.isNaN(cell));
  const { codes, sizes } = yield* levelSteps(cells, filled);
  let below = 0;
  const nextPlace = sizes.map((size) => (below += size) - size);
  const rows = new Uint32Array(filled.length);
  codes.forEach((code, row) => {
    if (code >= 0) {
      rows[nextPlace[code]++] = row;
    }
  });
  return rows;
}
