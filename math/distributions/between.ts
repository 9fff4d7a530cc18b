import type { DistributionFunctions } from "./distribution-functions";

type Limits = readonly [number, number];

/** Where the density changes by less than this share, two tails would cancel. */
const FLAT = 1e-4;

/** The sum or integral of the parabola through three densities, or null unless they are flat. */
function flatArea(
  { density }: DistributionFunctions,
  [from, to]: Limits,
  step: 0 | 1,
): number | null {
  const width = to - from;
  if (!Number.isFinite(width)) {
    return null;
  }
  const middle = from + (step === 1 ? Math.floor(width / 2) : width / 2);
  const [first, centre, last] = [density(from), density(middle), density(to)];
  const least = Math.min(first, centre, last);
  if (!(Math.max(first, centre, last) - least < FLAT * least)) {
    return null;
  }
  // Rounding may have moved the middle, as far as to an end.
  const share = (middle - from) / width;
  const bulge = centre - first - share * (last - first);
  const curve = share > 0 && share < 1 ? (bulge / (share * (1 - share))) * (1 - step / width) : 0;
  return (width + step) * (first + (last - first) / 2 + curve / 6);
}

/** P(from ≤ X ≤ to). `step` is 1 for counts, whose limits are whole, and otherwise 0. */
export function areaBetween(functions: DistributionFunctions, limits: Limits, step: 0 | 1): number {
  const { support, cdf, upperTail } = functions;
  const from = Math.max(limits[0], support[0]);
  const to = Math.min(limits[1], support[1]);
  if (!(to - from + step > 0)) {
    return 0;
  }
  const [upTo, onwards] = [cdf(to), upperTail(from - step)];
  const area =
    flatArea(functions, [from, to], step) ??
    (upTo < onwards ? upTo - cdf(from - step) : onwards - upperTail(to));
  return Math.min(1, Math.max(0, area));
}
