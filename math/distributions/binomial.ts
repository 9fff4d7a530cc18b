import { betaTails } from "../special/incomplete-beta";
import { countDeviance, factorialRest } from "../special/stirling";
import type { CountLaw } from "./count-functions";

/** The successes in n trials. The mass is in Loader's (2000) form, which holds at any n. */
export function binomialLaw(n: number, p: number): CountLaw {
  const q = 1 - p;
  return {
    support: [p === 1 ? n : 0, p === 0 ? 0 : n],
    mean: n * p,
    sd: Math.sqrt(n * p * q),
    logMass: (x) => {
      const y = n - x;
      // Counting the rarer outcome keeps the digits where p is next to 1.
      const excess = p > 0.5 ? n * q - y : x - n * p;
      const drop = countDeviance(x, n * p, excess) + countDeviance(y, n * q, -excess);
      return factorialRest(n) - factorialRest(x) - factorialRest(y) - drop;
    },
    tailsAt: (x) => {
      // P(X > x) = I_p(x + 1, n − x).
      const { lower, upper } = betaTails(x + 1, n - x, p / q);
      return { lower: upper, upper: lower };
    },
  };
}
