// Tests of fit for rounded values. A value stands for its whole step, and a tie is spread over that
// step as the fitted distribution would spread it: the non-randomized probability integral
// transform of Czado, Gneiting and Held (2009). Lengths are in steps, from the sample's minimum.
import { normalFunctions } from "../distributions/normal";
import { MAX_BINS } from "../sample/histogram";
import { empiricalCdf } from "../sample/order-statistics";
import type { Summary } from "../sample/summary";
import type { Ties } from "../sample/ties";
import type { Outcome } from "../unavailable";
import { exponentialApplies, type FitTests, NOT_APPLICABLE, withCorrections } from "./fit-tests";
import type { Test } from "./hypothesis-tests";
import { kolmogorovTest } from "./kolmogorov";
import { equalCountsTest, type PearsonTest } from "./pearson";
import { normalBeforeRounding, spreadScores } from "./rounded-normal";
import { SHAPIRO_WILK_MAX_SIZE, shapiroWilk, TOO_MANY_FOR_SHAPIRO_WILK } from "./shapiro-wilk";

export interface RoundedFitTests {
  readonly shapiro: Outcome<Test>;
  readonly kolmogorov: FitTests["kolmogorov"];
  /** Whether a few steps are equally frequent. KS would miss a die that is loaded on its 3. */
  readonly equalCounts: Outcome<PearsonTest>;
  /** The same without the ends that are rarer, which may be parts of a step. */
  readonly wholeSteps: Outcome<PearsonTest>;
}

type Cdf = (place: number) => number;

function spreadKolmogorovTest({ places, starts }: Ties, cdf: Cdf): Outcome<Test> {
  const runs = { n: places.length, at: (i: number) => starts[i] };
  const shareAt = (rank: number): number => {
    const i = Math.round(empiricalCdf(runs, rank) * runs.n) - 1;
    const within = (rank - starts[i] + 0.5) / (starts[i + 1] - starts[i]);
    return (1 - within) * cdf(places[i] - 0.5) + within * cdf(places[i] + 0.5);
  };
  return kolmogorovTest({ n: starts[runs.n], at: shareAt }, (share) => share);
}

/**
 * The maximum-likelihood uniform distribution: how many values a whole step expects, and how much
 * of the first and last steps it covers. An end that is rarer than the rest is a part of a step.
 */
function uniformBeforeRounding({ places, starts }: Ties): { perStep: number; ends: number[] } {
  const last = places.length - 1;
  const n = starts[last + 1];
  const steps = places[last] + 1;
  const counts = [starts[1], n - starts[last]];
  const perStep = Math.max(
    n / steps,
    (n - Math.min(...counts)) / (steps - 1),
    last > 1 ? (n - counts[0] - counts[1]) / (steps - 2) : 0,
  );
  return { perStep, ends: counts.map((count) => Math.min(1, count / perStep)) };
}

function uniformCdf(ties: Ties, n: number): Cdf {
  const { perStep, ends } = uniformBeforeRounding(ties);
  return (place) => Math.min(1, Math.max(0, ((place - 0.5 + ends[0]) * perStep) / n));
}

function countTests(ties: Ties): Pick<RoundedFitTests, "equalCounts" | "wholeSteps"> {
  const { places, starts } = ties;
  const steps = Math.round(places[places.length - 1]) + 1;
  if (steps > MAX_BINS) {
    return { equalCounts: NOT_APPLICABLE, wholeSteps: NOT_APPLICABLE };
  }
  // Gap by gap, since thirds that were written as 0.33 drift from any one grid.
  const counts = places.flatMap((place, i) => [
    ...new Array<number>(i === 0 ? 0 : Math.round(place - places[i - 1]) - 1).fill(0),
    starts[i + 1] - starts[i],
  ]);
  const [first, last] = uniformBeforeRounding(ties).ends.map((end) => (end < 1 - 1e-9 ? 1 : 0));
  return {
    equalCounts: equalCountsTest(counts),
    wholeSteps: equalCountsTest(counts.slice(first, counts.length - last)),
  };
}

/**
 * By maximum likelihood. Rounding down, to the nearest or up leaves all, half or none of the step
 * at 0, so that one may be a part. The counts of the later steps are geometric.
 */
function exponentialCdf({ step, starts }: Ties, { n, mean, min }: Summary): Cdf {
  const stepsToMin = Math.floor(min / step + 1e-9);
  const meanSteps = stepsToMin + (mean - min) / step;
  const firstShare = stepsToMin === 0 ? starts[1] / n : 0;
  const beyondFirst = 1 - Math.min(firstShare, 1 / (1 + meanSteps));
  const logRatio = Math.log1p(-Math.min(beyondFirst / meanSteps, 1 - Number.EPSILON));
  return (place) => Math.max(0, 1 - beyondFirst * Math.exp(logRatio * (stepsToMin + place - 0.5)));
}

export function roundedFitTests(ties: Ties, summary: Summary, alpha: number): RoundedFitTests {
  const { n } = summary;
  const normal = normalBeforeRounding(ties, summary);
  const distances = {
    normal: spreadKolmogorovTest(ties, normalFunctions(normal.mean, normal.sd).cdf),
    uniform: spreadKolmogorovTest(ties, uniformCdf(ties, n)),
    exponential: exponentialApplies(summary)
      ? spreadKolmogorovTest(ties, exponentialCdf(ties, summary))
      : NOT_APPLICABLE,
  };
  return {
    shapiro:
      n > SHAPIRO_WILK_MAX_SIZE
        ? TOO_MANY_FOR_SHAPIRO_WILK
        : shapiroWilk(spreadScores(ties, normal)),
    kolmogorov: withCorrections(distances, { n, alpha }),
    ...countTests(ties),
  };
}
