import { saddlePointTail } from "./incomplete-gamma";
import { deviance, SQRT_2PI, stirlingError } from "./stirling";
import {
  AT_INFINITY,
  AT_ZERO,
  fromLowerTail,
  fromUpperTail,
  HUGE_SHAPE,
  type Tails,
  TERM_CAP,
} from "./tails";

/**
 * The continued fraction of DiDonato and Morris (1992), summed by Steed's method. Written in
 * gap = a(1 − x) − bx, it does not cancel when a is huge and x is next to 1.
 */
export function continuedFraction(
  shapeA: number,
  shapeB: number,
  point: { x: number; gap: number },
): number {
  // The unary plus tells Hermes that these are numbers.
  const a = +shapeA;
  const b = +shapeB;
  const x = +point.x;
  const gap = +point.gap;
  let ratio = (a + 1) / (a * (gap + 1));
  let change = ratio;
  let sum = ratio;
  for (let k = 1; k < TERM_CAP && change * change > 1e-34 * sum * sum; k++) {
    const span = a + (2 * k - 1);
    const part = (k * (b - k) * x) / span;
    const carried = ((a + (k - 1)) / span) * (a + b + (k - 1)) * x * part * ratio;
    ratio = 1 / (k + part + ((a + k) / (span + 2)) * (gap + 1 + k * (2 - x)) + carried);
    change *= -carried * ratio;
    sum += change;
  }
  return sum;
}

/**
 * The regularized incomplete beta function I_x(a, b) and its complement. The point is given as
 * `odds` = x/(1 − x), from which x and 1 − x both follow with all their digits.
 */
export function betaTails(a: number, b: number, odds: number): Tails {
  if (odds <= 0) {
    return AT_ZERO;
  }
  if (odds === Infinity) {
    return AT_INFINITY;
  }
  const x = odds / (1 + odds);
  const y = 1 / (1 + odds);
  const total = a + b;
  const gap = a * y - b * x;
  const drop = a * deviance(-gap / a, x * (total / a)) + b * deviance(gap / b, y * (total / b));
  const spread = Math.sqrt(a * (b / total));
  const stirling = stirlingError(total) - stirlingError(a) - stirlingError(b);
  const slope = (spread / SQRT_2PI) * Math.exp(stirling - drop);
  if (a > HUGE_SHAPE && b > HUGE_SHAPE) {
    const area = saddlePointTail(drop, -gap / spread, (2 * (b - a)) / total / spread);
    return gap > 0 ? fromLowerTail(area, slope, gap) : fromUpperTail(area, slope, gap);
  }
  // x < (a + 1)/(a + b + 2), the side on which the fraction converges quickly.
  return gap > x - y
    ? fromLowerTail(slope * continuedFraction(a, b, { x, gap }), slope, gap)
    : fromUpperTail(slope * continuedFraction(b, a, { x: y, gap: -gap }), slope, gap);
}
