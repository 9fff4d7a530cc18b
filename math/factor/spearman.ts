import { ZERO_VARIANCE } from "../unavailable";
import type { Levels } from "./levels";
import type { Blamed } from "./pearson-matrix";

interface Ranks {
  readonly codes: readonly number[];
  /** Each code's rank, less the mean rank. Ties share their mean rank. */
  readonly ofCode: readonly number[];
  readonly sumOfSquares: number;
}

/** The ranks among the `n` rows that are left without those in `leftOut`. */
export function ranksWithout(
  { codes, sizes }: Levels,
  leftOut: readonly number[],
  n: number,
): Ranks {
  const ofCode = sizes.slice();
  for (let i = 0, count = leftOut.length; i < count; i++) {
    const code = codes[leftOut[i]];
    if (code >= 0) {
      ofCode[code]--;
    }
  }
  let sumOfSquares = 0;
  for (let code = 0, below = -n / 2, count = sizes.length; code < count; code++) {
    const ties = +ofCode[code];
    const rank = below + ties / 2;
    ofCode[code] = rank;
    sumOfSquares += ties * rank * rank;
    below += ties;
  }
  return { codes, ofCode, sumOfSquares };
}

/** Ranks are multiples of ½, so these sums are exact. */
export function spearmanOfPair(x: Ranks, y: Ranks): { r: number } | Blamed {
  if (x.sumOfSquares === 0 || y.sumOfSquares === 0) {
    return { ...ZERO_VARIANCE, variables: [x.sumOfSquares === 0 ? 0 : 1] };
  }
  const [{ codes: xCodes, ofCode: xRanks }, { codes: yCodes, ofCode: yRanks }] = [x, y];
  let products = 0;
  for (let i = 0, n = xCodes.length; i < n; i++) {
    const xCode = xCodes[i];
    const yCode = yCodes[i];
    if ((xCode | yCode) >= 0) {
      products += xRanks[xCode] * yRanks[yCode];
    }
  }
  const r = products / Math.sqrt(x.sumOfSquares * y.sumOfSquares);
  return { r: Math.max(-1, Math.min(1, r)) };
}
