// The normal distribution behind rounded values. Lengths are in steps, from the sample's minimum.
import { standardCdf } from "../distributions/normal-cdf";
import { standardQuantile } from "../distributions/normal-quantile";
import type { Summary } from "../sample/summary";
import type { Ties } from "../sample/ties";
import { SQRT_2PI } from "../special/stirling";

interface Normal {
  readonly mean: number;
  readonly sd: number;
}

/** A step in standard scores. One above the mean is mirrored, since only the lower tail is exact. */
interface Slice {
  readonly sign: number;
  readonly from: number;
  readonly to: number;
  readonly below: number;
  readonly mass: number;
}

const MAX_ITERATIONS = 500;
/** In a step so far out, the density falls so fast that its values lie at the inner edge. */
const LEAST_MASS = 1e-290;

function sliceAt(place: number, { mean, sd }: Normal): Slice {
  const distance = Math.abs(place - mean);
  const from = (-distance - 0.5) / sd;
  const to = (-distance + 0.5) / sd;
  const below = standardCdf(from);
  return { sign: place > mean ? -1 : 1, from, to, below, mass: standardCdf(to) - below };
}

/** One EM step: the mean and SD that the values would have had before rounding, under `fit`. */
function refit({ places, starts }: Ties, fit: Normal): Normal {
  const n = starts[places.length];
  let first = 0;
  let second = 0;
  places.forEach((place, i) => {
    const { sign, from, to, mass } = sliceAt(place, fit);
    const share = (starts[i + 1] - starts[i]) / n;
    const atFrom = Math.exp(-0.5 * from * from) / (SQRT_2PI * mass);
    const atTo = Math.exp(-0.5 * to * to) / (SQRT_2PI * mass);
    first += share * sign * (mass > LEAST_MASS ? atFrom - atTo : to);
    second += share * (mass > LEAST_MASS ? 1 + from * atFrom - to * atTo : to * to);
  });
  return { mean: fit.mean + fit.sd * first, sd: fit.sd * Math.sqrt(second - first * first) };
}

/** By Sheppard's correction, or by maximum likelihood where the SD is below a step and that fails. */
export function normalBeforeRounding(ties: Ties, summary: Summary): Normal {
  const mean = (summary.mean - summary.min + (summary.meanRemainder ?? 0)) / ties.step;
  const sd = summary.sd / ties.step;
  if (sd >= 1) {
    return { mean, sd: Math.sqrt(sd * sd - 1 / 12) };
  }
  let fit = { mean, sd: Math.sqrt(sd * sd + 1 / 12) };
  for (let i = 0, change = 1; i < MAX_ITERATIONS && change > 1e-9; i++) {
    const next = refit(ties, fit);
    change = Math.abs(next.mean - fit.mean) + Math.abs(next.sd - fit.sd);
    fit = next;
  }
  return fit;
}

/** The sample's standard scores, with each tie spread over its step in equal shares of `fit`. */
export function spreadScores({ places, starts }: Ties, fit: Normal): number[] {
  const scores: number[] = [];
  places.forEach((place, i) => {
    const { sign, to, below, mass } = sliceAt(place, fit);
    const count = starts[i + 1] - starts[i];
    for (let j = 0.5; j < count; j++) {
      scores.push(sign * (mass > LEAST_MASS ? standardQuantile(below + (mass * j) / count) : to));
    }
  });
  return scores;
}
