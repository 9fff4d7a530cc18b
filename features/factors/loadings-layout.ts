import { MONO_ADVANCE } from "@/shared/theme/sizes";

const LARGEST_TYPE = 13;
const SMALLEST_TYPE = 10.5;
const GAP = 4;
const NAME_LETTER = 6.5;
/** Room for its padding, and for capitals. */
const NAME_EXTRA = 16;
/** A longer name wraps. */
const WIDEST_NAME = 84;

export interface LoadingsShape {
  readonly factors: number;
  /** In characters, as is the name. */
  readonly longestFigure: number;
  readonly longestName: number;
}

export interface LoadingsLayout {
  readonly fontSize: number;
  /** Null where each name stands on a line of its own, above its figures. */
  readonly nameWidth: number | null;
  /** The factors of each table. Those that do not fit in the first continue in the next. */
  readonly blocks: readonly (readonly number[])[];
}

/** No loading ever lies off the screen, where its variable would seem to load on nothing. */
export function layOutLoadings(
  { factors, longestFigure, longestName }: LoadingsShape,
  width: number,
  fontScale: number,
): LoadingsLayout {
  const perPoint = longestFigure * MONO_ADVANCE * fontScale;
  const narrowest = SMALLEST_TYPE * perPoint + GAP;
  const wholeName = (longestName * NAME_LETTER + NAME_EXTRA) * fontScale;
  const name = Math.min(wholeName, WIDEST_NAME * fontScale);
  // The communality takes one more column.
  const count = Math.ceil(factors / Math.max(1, Math.floor(width / narrowest) - 1));
  const columns = Math.ceil(factors / count) + 1;
  const spare = width - columns * narrowest;
  const roomy = width - columns * (LARGEST_TYPE * perPoint + 3 * GAP);
  const nameWidth = spare < name ? null : Math.max(name, Math.min(roomy, wholeName));
  const all = Array.from({ length: factors }, (_, factor) => factor);
  return {
    fontSize: Math.min(LARGEST_TYPE, ((width - (nameWidth ?? 0)) / columns - GAP) / perPoint),
    nameWidth,
    blocks: Array.from({ length: count }, (_, block) =>
      all.slice(block * (columns - 1), (block + 1) * (columns - 1)),
    ),
  };
}
