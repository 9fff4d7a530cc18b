import type { CountLaw } from "./count-functions";

/** The trial of the first success, counted from 1. */
export function geometricLaw(p: number): CountLaw {
  const logFailure = Math.log1p(-p);
  return {
    support: [1, p === 1 ? 1 : Infinity],
    mean: 1 / p,
    sd: Math.sqrt(1 - p) / p,
    logMass: (x) => Math.log(p) + (x === 1 ? 0 : (x - 1) * logFailure),
    tailsAt: (x) => ({ lower: -Math.expm1(x * logFailure), upper: Math.exp(x * logFailure) }),
  };
}
