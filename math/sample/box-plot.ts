import { isUnavailable, type Outcome } from "../unavailable";
import { decimalFences } from "./decimal-fences";
import { countLowest, type OrderStatistics } from "./order-statistics";
import { checkedOrder, type Quartiles, quartilesOf } from "./quartiles";

export interface BoxPlot extends Quartiles {
  /** The farthest values within 1.5 IQR of the box. With few values, one may lie inside the box. */
  readonly low: number;
  readonly high: number;
  /** Ascending. Past 200 they are thinned evenly by rank, and the two extremes stay. */
  readonly outliers: number[];
  /** Before thinning. */
  readonly outlierCount: number;
}

const WHISKER_REACH = 1.5;
const MAX_OUTLIERS = 200;

/** Tukey's (1977) box plot, on the interpolated quartiles. A value on a fence, in decimal, is inside. */
export function boxPlotOf(sorted: OrderStatistics): BoxPlot {
  const { n, at } = sorted;
  const box = quartilesOf(sorted);
  const fences = decimalFences(sorted);
  const reach = WHISKER_REACH * (box.q3 - box.q1);
  // This close to a fence, rounding to binary may have put a value on the wrong side.
  const doubt = 64 * Number.EPSILON * Math.max(-box.q1, box.q3);
  const isOut = (distance: number, inDecimal: boolean): boolean =>
    Math.abs(distance - reach) < doubt ? inDecimal : distance > reach;
  const below = countLowest(sorted, (x) => isOut(box.q1 - x, x < fences.lower));
  const inside = countLowest(sorted, (x) => !isOut(x - box.q3, x > fences.upper)) - below;
  const outlierCount = n - inside;
  const length = Math.min(outlierCount, MAX_OUTLIERS);
  const step = length > 1 ? (outlierCount - 1) / (length - 1) : 0;
  const outliers = Array.from({ length }, (_, i) => {
    const place = Math.round(i * step);
    return at(place < below ? place : place + inside);
  });
  return { ...box, low: at(below), high: at(below + inside - 1), outliers, outlierCount };
}

export function boxPlot(values: ArrayLike<number>): Outcome<BoxPlot> {
  const sorted = checkedOrder(values);
  return isUnavailable(sorted) ? sorted : boxPlotOf(sorted);
}
