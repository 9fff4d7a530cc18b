/** Each row's place among a column's distinct values, in rising order, or −1 for a blank. */
export interface Levels {
  readonly codes: number[];
  readonly count: number;
}

/** Null if the column has more than `most` distinct values. */
export function fewLevels(column: ArrayLike<number>, most: number): Levels | null {
  const n = column.length;
  const places = new Map<number, number>();
  const codes = new Array<number>(n);
  for (let i = 0; i < n && places.size <= most; i++) {
    const value = column[i];
    let place = value === value ? places.get(value) : -1;
    if (place === undefined) {
      places.set(value, (place = places.size));
    }
    codes[i] = place;
  }
  if (places.size > most) {
    return null;
  }
  const seen = [...places.keys()];
  const rising = seen.map((value) => seen.filter((other) => other < value).length);
  for (let i = 0; i < n; i++) {
    codes[i] = codes[i] < 0 ? -1 : rising[codes[i]];
  }
  return { codes, count: seen.length };
}

/** Merges each two neighbouring runs of rows, which are in the order of their values. */
function mergeRuns(column: ArrayLike<number>, rows: Int32Array, width: number): Int32Array {
  const n = rows.length;
  const merged = new Int32Array(n);
  for (let start = 0; start < n; start += 2 * width) {
    const middle = start + width < n ? start + width : n;
    const end = middle + width < n ? middle + width : n;
    for (let i = start, left = start, right = middle; i < end; i++) {
      const takesLeft =
        right === end || (left < middle && column[rows[left]] <= column[rows[right]]);
      merged[i] = takesLeft ? rows[left++] : rows[right++];
    }
  }
  return merged;
}

function filledRows(column: ArrayLike<number>): Int32Array {
  const rows = new Int32Array(column.length);
  let count = 0;
  for (let i = 0, n = column.length; i < n; i++) {
    if (column[i] === column[i]) {
      rows[count++] = i;
    }
  }
  return rows.subarray(0, count);
}

/** A merge sort, since the engine's own cannot pause. */
export function* levelSteps(column: ArrayLike<number>): Generator<number, Levels> {
  let rows = filledRows(column);
  for (let width = 1; width < rows.length; width *= 2) {
    yield Math.log(width) / Math.log(rows.length);
    rows = mergeRuns(column, rows, width);
  }
  yield 1;
  return levelsInOrder(column, rows);
}

function levelsInOrder(column: ArrayLike<number>, rows: Int32Array): Levels {
  const codes = new Array<number>(column.length).fill(-1);
  let count = 0;
  for (let i = 0, n = rows.length; i < n; i++) {
    count += i === 0 || column[rows[i]] !== column[rows[i - 1]] ? 1 : 0;
    codes[rows[i]] = count - 1;
  }
  return { codes, count };
}

/** The ranks of the rows that `partner` has too. Ties share their mean rank. */
export function meanRanks({ codes, count }: Levels, { codes: partner }: Levels): Float64Array {
  const n = codes.length;
  const shared = new Float64Array(n);
  let size = 0;
  const rankOf = new Float64Array(count);
  for (let i = 0; i < n; i++) {
    const code = codes[i];
    if (code >= 0 && partner[i] >= 0) {
      shared[size++] = code;
      rankOf[code]++;
    }
  }
  for (let code = 0, below = 0; code < count; code++) {
    const ties = rankOf[code];
    rankOf[code] = below + (ties + 1) / 2;
    below += ties;
  }
  for (let i = 0; i < size; i++) {
    shared[i] = rankOf[shared[i]];
  }
  return shared.subarray(0, size);
}
