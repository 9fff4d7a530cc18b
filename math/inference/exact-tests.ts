import { binomialLaw } from "../distributions/binomial";
import { countFunctions, type CountLaw, firstCount } from "../distributions/count-functions";
import { hypergeometricLaw } from "../distributions/hypergeometric";
import type { Alternative } from "./hypothesis-tests";

export interface Proportion {
  readonly successes: number;
  readonly n: number;
}

/** As in R, an outcome whose probability is within this of the one seen counts as its equal. */
const LOG_TIE = Math.log1p(1e-7);

const OPPOSITE = { twoSided: "twoSided", less: "greater", greater: "less" } as const;

/**
 * Where the other tail begins: the first count past the mean that is no likelier than x, or the
 * one past the support if there is none.
 */
function oppositeCount({ logMass, mean, support }: CountLaw, x: number): number {
  const limit = logMass(x) + LOG_TIE;
  const isRare = (count: number): boolean => logMass(count) <= limit;
  return x < mean
    ? firstCount(isRare, Math.ceil(mean) - 1, support[1] + 1)
    : firstCount(isRare, Math.floor(mean) + 1, support[0] - 1);
}

/** Two-sided, it sums the outcomes that are no likelier than x. */
function exactP(law: CountLaw, x: number, alternative: Alternative): number {
  const { cdf, upperTail } = countFunctions(law);
  if (alternative !== "twoSided") {
    return alternative === "less" ? cdf(x) : upperTail(x - 1);
  }
  if (x === law.mean) {
    return 1;
  }
  const opposite = oppositeCount(law, x);
  return Math.min(1, cdf(Math.min(x, opposite)) + upperTail(Math.max(x, opposite) - 1));
}

/** The same trials, counting the failures. The rarer outcome is the one that keeps its digits. */
export function failuresOf({ successes, n }: Proportion): Proportion {
  return { successes: n - successes, n };
}

/** The p-value of R's binom.test. */
export function exactBinomialP(seen: Proportion, p0: number, alternative: Alternative): number {
  return p0 > 0.5
    ? exactBinomialP(failuresOf(seen), 1 - p0, OPPOSITE[alternative])
    : exactP(binomialLaw(seen.n, p0), seen.successes, alternative);
}

/** The p-value of R's fisher.test, where "greater" says that a's proportion is the larger. */
export function fisherExactP(a: Proportion, b: Proportion, alternative: Alternative): number {
  const population = a.n + b.n;
  const successes = a.successes + b.successes;
  // The smallest cell is the one counted, since its mean keeps its fraction.
  if (successes > population / 2) {
    return fisherExactP(failuresOf(a), failuresOf(b), OPPOSITE[alternative]);
  }
  return a.n > b.n
    ? fisherExactP(b, a, OPPOSITE[alternative])
    : exactP(hypergeometricLaw({ population, successes, draws: a.n }), a.successes, alternative);
}
