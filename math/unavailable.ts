/** Stands in place of a result that cannot be computed. */
export interface Unavailable {
  readonly unavailable: string;
}

export type Outcome<T> = T | Unavailable;

export const TOO_FEW: Unavailable = { unavailable: "n too small" };
export const ZERO_VARIANCE: Unavailable = { unavailable: "zero variance" };
export const OUT_OF_RANGE: Unavailable = { unavailable: "out of range" };
export const NOT_FINITE: Unavailable = { unavailable: "a value is not a finite number" };

export function isUnavailable(outcome: object): outcome is Unavailable {
  return "unavailable" in outcome;
}
