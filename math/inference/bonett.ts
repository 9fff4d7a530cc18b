import { type OrderStatistics, orderStatistics } from "../sample/order-statistics";
import { safeScale, summarize, type Summary } from "../sample/summary";
import { isUnavailable, OUT_OF_RANGE, type Outcome, TOO_FEW } from "../unavailable";
import { confidenceFault, criticalMultiple } from "./confidence";
import { requireSpread } from "./hypothesis-tests";
import { type Interval, squared } from "./intervals";

const LEAST_SIZE = 5;

/** The trimmed mean less the mean, times `scale`. Far from zero, the sum of the two would round. */
function trimmedOffset(
  values: ArrayLike<number>,
  summary: Summary,
  { at }: OrderStatistics,
): number {
  const n = +summary.n;
  const scale = +safeScale(summary);
  const centre = summary.mean * scale;
  const dropped = Math.floor(n / (2 * Math.sqrt(n - 4)));
  const low = at(dropped) * scale - centre;
  const high = at(n - 1 - dropped) * scale - centre;
  // Pulling each dropped value in to its cut, and taking those out again, gets ties right.
  let sum = -dropped * (low + high);
  for (let i = 0; i < n; i++) {
    const deviation = values[i] * scale - centre;
    sum += deviation < low ? low : deviation > high ? high : deviation;
  }
  return sum / (n - 2 * dropped);
}

/** γ = n·Σ(x − m)⁴/(Σ(x − x̄)²)², where m is the trimmed mean. */
function trimmedKurtosis(
  values: ArrayLike<number>,
  summary: Summary,
  sorted: OrderStatistics,
): number {
  const n = +summary.n;
  const scale = +safeScale(summary);
  const centre = summary.mean * scale;
  const offset = +trimmedOffset(values, summary, sorted);
  let fourthPowers = 0;
  for (let i = 0; i < n; i++) {
    const deviation = values[i] * scale - centre - offset;
    const square = deviation * deviation;
    fourthPowers += square * square;
  }
  return (n * fourthPowers) / ((n - 1) * (summary.sd * scale) ** 2) ** 2;
}

/** Bonett's (2006) interval for σ, at any level. The passes over the values are made once, here. */
export function bonettFor(
  values: ArrayLike<number>,
  summary: Outcome<Summary>,
  sorted: OrderStatistics = orderStatistics(values),
): (confidence: number) => Outcome<Interval> {
  const sample = values.length < LEAST_SIZE ? TOO_FEW : requireSpread(summary);
  if (isUnavailable(sample)) {
    return () => sample;
  }
  const { n, sd } = sample;
  const logError = Math.sqrt((trimmedKurtosis(values, sample, sorted) - (n - 3) / n) / (n - 1));
  return (confidence) => {
    const fault = confidenceFault(confidence, "twoSided");
    if (fault) {
      return fault;
    }
    const z = criticalMultiple(Infinity, confidence, "twoSided");
    if (n <= z) {
      return TOO_FEW;
    }
    const c = n / (n - z);
    const centre = sd * Math.sqrt(c);
    const factor = Math.exp((z * c * logError) / 2);
    const upper = centre * factor;
    return upper < Infinity ? { lower: centre / factor, upper } : OUT_OF_RANGE;
  };
}

/** The same for σ². */
export function bonettInterval(values: ArrayLike<number>, confidence: number): Outcome<Interval> {
  return squared(bonettFor(values, summarize(values))(confidence));
}
