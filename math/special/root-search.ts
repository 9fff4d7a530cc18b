import type { Tails } from "./tails";

/** A search that ends above this has run into the largest double. */
const LARGEST = Number.MAX_VALUE * (1 - 1e-14);
const STEP_CAP = 200;

/** Halley's step in ln x towards ln(target/area) = 0, or NaN where the tail has underflowed. */
function halleyStep(logRatio: number, rate: number, bend: number): number {
  const newton = logRatio / rate;
  const curvature = (newton * (bend - rate)) / 2;
  return Math.abs(curvature) < 0.5 ? newton / (1 + curvature) : newton;
}

function geometricMiddle(low: number, high: number): number {
  return Math.sqrt(low) * Math.sqrt(high);
}

/**
 * The x > 0 whose tails are `lower` and `upper`; the smaller of the two is matched. On log-log
 * axes each tail of ours is concave, so the steps converge; bisection replaces any that leave
 * the bracket. A root outside the range of doubles comes back as 0 or Infinity.
 */
export function invertTails(
  tailsAt: (x: number) => Tails,
  { lower, upper }: Pick<Tails, "lower" | "upper">,
  start: number,
): number {
  const side = lower < upper ? "lower" : "upper";
  const sign = lower < upper ? 1 : -1;
  const target = Math.min(lower, upper);
  let low = Number.MIN_VALUE;
  let high = Number.MAX_VALUE;
  let x = start > low && start < high ? start : 1;
  for (let count = 0; count < STEP_CAP && high > low * (1 + 4e-16); count++) {
    const tails = tailsAt(x);
    const area = tails[side];
    if (sign * (area - target) < 0) {
      low = x;
    } else {
      high = x;
    }
    const step = halleyStep(Math.log(target / area), (sign * tails.slope) / area, tails.bend);
    const next = x * Math.exp(step);
    // Convergence is cubic, so from this close one last step is exact.
    if (Math.abs(area / target - 1) + Math.abs(step) < 1e-6) {
      return next;
    }
    x = next > low && next < high ? next : geometricMiddle(low, high);
  }
  return withinRange(x);
}

function withinRange(x: number): number {
  if (x <= Number.MIN_VALUE) {
    return 0;
  }
  return x > LARGEST ? Infinity : x;
}
