import { binomialLaw } from "./binomial";
import { type CountLaw, LARGEST_COUNT } from "./count-functions";
import { geometricLaw } from "./geometric";
import { hypergeometricLaw, type Urn } from "./hypergeometric";
import { poissonLaw } from "./poisson";

export type CountDistribution =
  | { readonly kind: "binomial"; readonly trials: number; readonly p: number }
  | { readonly kind: "poisson"; readonly mean: number }
  | { readonly kind: "geometric"; readonly p: number }
  | ({ readonly kind: "hypergeometric" } & Urn);

/** The most trials, the largest population and the largest Poisson mean with checked accuracy. */
export const MAX_COUNT = 1e9;

/** The least p of a geometric distribution with checked accuracy: its mean is MAX_COUNT. */
export const MIN_GEOMETRIC_P = 1 / MAX_COUNT;

function within(value: number, least: number, most: number): number {
  if (value >= least && value <= most) {
    // Adding 0 turns −0 into 0.
    return value + 0;
  }
  throw new RangeError(`Expected a number from ${least} to ${most}, not ${value}.`);
}

function count(value: number, most: number): number {
  if (Number.isInteger(value)) {
    return within(value, 0, most);
  }
  throw new RangeError(`Expected a whole number, not ${value}.`);
}

/** Throws a RangeError for parameters that describe no distribution. */
export function lawOf(d: CountDistribution): CountLaw {
  switch (d.kind) {
    case "binomial":
      return binomialLaw(count(d.trials, LARGEST_COUNT), within(d.p, 0, 1));
    case "poisson":
      return poissonLaw(within(d.mean, 0, LARGEST_COUNT));
    case "geometric":
      return geometricLaw(within(d.p, 1 / LARGEST_COUNT, 1));
    case "hypergeometric":
      return hypergeometricLaw({
        population: count(d.population, LARGEST_COUNT),
        successes: count(d.successes, d.population),
        draws: count(d.draws, d.population),
      });
  }
}

export function countMoments(d: CountDistribution): Pick<CountLaw, "mean" | "sd"> {
  const { mean, sd } = lawOf(d);
  return { mean, sd };
}
