/** Both tails of a positive variable X at a point x. The smaller one is computed directly. */
export interface Tails {
  readonly lower: number;
  readonly upper: number;
  /** x·f(x), which is the density of ln X. */
  readonly slope: number;
  /** The derivative of ln(slope) by ln x. */
  readonly bend: number;
}

export const AT_ZERO: Tails = { lower: 0, upper: 1, slope: 0, bend: 0 };
export const AT_INFINITY: Tails = { lower: 1, upper: 0, slope: 0, bend: 0 };

/** Series and continued fractions need about 9√shape terms, and stop at this many. */
export const TERM_CAP = 20_000;

/** Past this shape the saddle-point formula takes over; its relative error is below 1e-10. */
export const HUGE_SHAPE = 1e6;

export function fromLowerTail(area: number, slope: number, bend: number): Tails {
  const lower = Math.min(area, 1);
  return { lower, upper: 1 - lower, slope, bend };
}

export function fromUpperTail(area: number, slope: number, bend: number): Tails {
  const upper = Math.min(area, 1);
  return { lower: 1 - upper, upper, slope, bend };
}

/** The tails at e^`logRatio` times the point of `edge`, below which the lower one goes as x^power. */
export function powerLawBelow(edge: Tails, power: number, logRatio: number): Tails {
  const lower = edge.lower * Math.exp(power * logRatio);
  const upper = Math.min(1, edge.upper - edge.lower * Math.expm1(power * logRatio));
  return { lower, upper, slope: power * lower, bend: power };
}

/** The tails of 1/X at 1/x. */
export function reciprocalTails({ lower, upper, slope, bend }: Tails): Tails {
  return { lower: upper, upper: lower, slope, bend: -bend };
}
