import type { OrderStatistics } from "../sample/order-statistics";
import { SQRT_2PI } from "../special/stirling";
import type { Outcome } from "../unavailable";
import { requireP, type Test } from "./hypothesis-tests";

/** P(K > x) for Kolmogorov's distribution. Each series is used where these terms are exact. */
function kolmogorovTail(x: number): number {
  if (x < 1) {
    // q + q⁹ + q²⁵
    const q = Math.exp((-Math.PI * Math.PI) / (8 * x * x));
    const q8 = q ** 8;
    return 1 - (SQRT_2PI / x) * q * (1 + q8 * (1 + q8 * q8));
  }
  // q − q⁴ + q⁹ − q¹⁶
  const q = Math.exp(-2 * x * x);
  const q3 = q * q * q;
  return 2 * q * (1 - q3 * (1 - q3 * q * q * (1 - q3 * q3 * q)));
}

/**
 * max |Fn − F|. Both functions only rise, so their values at the ends of a run of points bound
 * the distance inside it, and most runs are dropped without evaluating F.
 */
function largestDistance({ n, at: valueAt }: OrderStatistics, cdf: (x: number) => number): number {
  // Distances are counted in values, n·|Fn − F|. A run lies strictly between its two ends.
  let largest = 0;
  // eslint-disable-next-line max-params -- An object for each run costs more on Hermes than F does.
  const search = (low: number, high: number, atLow: number, atHigh: number): void => {
    while (high - low > 1 && (high - atLow > largest || atHigh - low - 1 > largest)) {
      const middle = (low + high) >> 1;
      const atMiddle = n * cdf(valueAt(middle));
      const gap = atMiddle - middle;
      const distance = gap > 0.5 ? gap : 1 - gap;
      if (distance > largest) {
        largest = distance;
      }
      // The half that promises more goes first, since what it finds may rule out the other.
      const lowGap = atLow - low + gap;
      const highGap = atHigh - high + gap;
      if (lowGap * lowGap > highGap * highGap) {
        search(low, middle, atLow, atMiddle);
        low = middle;
        atLow = atMiddle;
      } else {
        search(middle, high, atMiddle, atHigh);
        high = middle;
        atHigh = atMiddle;
      }
    }
  };
  search(-1, n, 0, n);
  return largest / n;
}

/** D with its asymptotic p-value, which assumes that the parameters were known in advance. */
export function kolmogorovTest(sorted: OrderStatistics, cdf: (x: number) => number): Outcome<Test> {
  const statistic = largestDistance(sorted, cdf);
  return requireP({ statistic, p: kolmogorovTail(statistic * Math.sqrt(sorted.n)) });
}
