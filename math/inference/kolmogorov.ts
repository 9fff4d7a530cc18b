import type { OrderStatistics } from "../sample/order-statistics";
import { SQRT_2PI } from "../special/stirling";
import type { Outcome } from "../unavailable";
import { requireP, type Test } from "./hypothesis-tests";

/** P(K > x) for Kolmogorov's distribution. Each series is used where 5 terms are exact. */
function kolmogorovTail(x: number): number {
  let sum = 0;
  for (let k = 1; k <= 5; k++) {
    if (x < 1) {
      sum += Math.exp(-(((2 * k - 1) * Math.PI) ** 2) / (8 * x * x));
    } else {
      sum += (k % 2 === 1 ? 2 : -2) * Math.exp(-2 * k * k * x * x);
    }
  }
  return x < 1 ? 1 - (SQRT_2PI / x) * sum : sum;
}

/**
 * max |Fn − F|. Both functions only rise, so their values at the ends of a run of points bound
 * the distance inside it, and most runs are dropped without evaluating F.
 */
function largestDistance({ n, at: valueAt }: OrderStatistics, cdf: (x: number) => number): number {
  // Distances are counted in values, n·|Fn − F|.
  let largest = 0;
  const visit = (i: number): number => {
    const expected = n * cdf(valueAt(i));
    if (expected - i > largest) {
      largest = expected - i;
    }
    if (i + 1 - expected > largest) {
      largest = i + 1 - expected;
    }
    return expected;
  };
  // Breadth first, so that a good bound is known before any run is searched in detail.
  const runs = [0, n - 1, visit(0), visit(n - 1)];
  for (let at = 0; at < runs.length; at += 4) {
    const low = runs[at];
    const high = runs[at + 1];
    const atLow = runs[at + 2];
    const atHigh = runs[at + 3];
    if (high - low < 2 || (high - atLow <= largest && atHigh - low - 1 <= largest)) {
      continue;
    }
    const middle = (low + high) >> 1;
    const atMiddle = visit(middle);
    runs.push(low, middle, atLow, atMiddle, middle, high, atMiddle, atHigh);
  }
  return largest / n;
}

/** D with its asymptotic p-value, which assumes that the parameters were known in advance. */
export function kolmogorovTest(sorted: OrderStatistics, cdf: (x: number) => number): Outcome<Test> {
  const statistic = largestDistance(sorted, cdf);
  return requireP({ statistic, p: kolmogorovTail(statistic * Math.sqrt(sorted.n)) });
}
