import { betaTails } from "../special/incomplete-beta";
import { deviance, SQRT_2PI, stirlingError } from "../special/stirling";
import type { Alternative } from "./hypothesis-tests";

/** n trials, each a success with probability p. */
interface Binomial {
  readonly n: number;
  readonly p: number;
}

/** As in R, an outcome whose probability is within this of the one seen counts as its equal. */
const LOG_TIE = Math.log1p(1e-7);

function atMost({ n, p }: Binomial, x: number): number {
  if (x < 0) {
    return 0;
  }
  return x === n ? 1 : betaTails(x + 1, n - x, p / (1 - p)).upper;
}

/** P(X ≥ x) = I_p(x, n − x + 1). */
function atLeast({ n, p }: Binomial, x: number): number {
  if (x > n) {
    return 0;
  }
  return x === 0 ? 1 : betaTails(x, n - x + 1, p / (1 - p)).lower;
}

/** ln P(X = x), in Loader's (2000) form, which keeps its digits at any n. */
function logMass({ n, p }: Binomial, x: number): number {
  if (x === 0 || x === n) {
    return n * (x === 0 ? Math.log1p(-p) : Math.log(p));
  }
  const y = n - x;
  const excess = x - n * p;
  const drop = x * deviance(-excess / x, (n * p) / x) + y * deviance(excess / y, (n * (1 - p)) / y);
  const stirling = stirlingError(n) - stirlingError(x) - stirlingError(y);
  return stirling - drop - Math.log(SQRT_2PI * Math.sqrt((x * y) / n));
}

/**
 * Where the other tail begins: the first count past the mean that is no likelier than x, or −1 or
 * n + 1 if there is none. The mass falls from the mean outwards, so 53 halvings at most find it.
 */
function oppositeCount(binomial: Binomial, x: number): number {
  const { n, p } = binomial;
  const limit = logMass(binomial, x) + LOG_TIE;
  let [inside, outside] = x < n * p ? [Math.ceil(n * p) - 1, n + 1] : [Math.floor(n * p) + 1, -1];
  while (Math.abs(outside - inside) > 1) {
    const middle = inside + Math.trunc((outside - inside) / 2);
    if (logMass(binomial, middle) <= limit) {
      outside = middle;
    } else {
      inside = middle;
    }
  }
  return outside;
}

function twoSidedP(binomial: Binomial, x: number): number {
  if (x === binomial.n * binomial.p) {
    return 1;
  }
  const opposite = oppositeCount(binomial, x);
  const [low, high] = [Math.min(x, opposite), Math.max(x, opposite)];
  return Math.min(1, atMost(binomial, low) + atLeast(binomial, high));
}

/** The p-value of R's binom.test. Two-sided, it sums the outcomes that are no likelier than x. */
export function exactBinomialP(binomial: Binomial, x: number, alternative: Alternative): number {
  const { n, p } = binomial;
  if (alternative !== "twoSided") {
    return alternative === "less" ? atMost(binomial, x) : atLeast(binomial, x);
  }
  // Counting the rarer outcome keeps the digits where p is next to 1.
  return p > 0.5 ? twoSidedP({ n, p: 1 - p }, n - x) : twoSidedP(binomial, x);
}
