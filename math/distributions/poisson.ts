import { gammaTails } from "../special/incomplete-gamma";
import { countDeviance, factorialRest } from "../special/stirling";
import type { CountLaw } from "./count-functions";

export function poissonLaw(mean: number): CountLaw {
  return {
    support: [0, mean === 0 ? 0 : Infinity],
    mean,
    sd: Math.sqrt(mean),
    logMass: (x) => -factorialRest(x) - countDeviance(x, mean, x - mean),
    tailsAt: (x) => {
      // P(X ≤ x) = Q(x + 1, mean).
      const { lower, upper } = gammaTails(x + 1, mean);
      return { lower: upper, upper: lower };
    },
  };
}
