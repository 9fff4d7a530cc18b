import { DISTRIBUTION_NAMES } from "@/domain/distribution-names";
import { showBrief } from "@/domain/numbers/display";
import { density, type Distribution, isCountDistribution, quantile } from "@/math";

import type { Span } from "./axis";
import { countPlot } from "./count-plot";
import { highestPoint, type PlotData } from "./plot-data";

/** The body of the distribution, widened to take in each x that would not flatten the curve. */
function windowOf(distribution: Distribution, xs: readonly number[]): Span {
  const [start, low, lower, upper, high, end] = [0, 0.0005, 0.25, 0.75, 0.9995, 1].map((p) =>
    quantile(distribution, p),
  );
  const reach = 4 * (upper - lower);
  const from = Math.max(low, lower - reach);
  const to = Math.min(high, upper + reach);
  const width = to - from;
  const margin = width / 12;
  const near = xs.filter((x) => x > from - 1.5 * width && x < to + 1.5 * width);
  const left = Math.min(from, ...near.map((x) => x - margin));
  const right = Math.max(to, ...near.map((x) => x + margin));
  if (end < Infinity) {
    return [Math.min(left, start - margin), Math.max(right, end + margin)];
  }
  return [left - start < margin ? start : left, right];
}

function inWords([from, to]: Span): string {
  const resolution = to - from < Infinity ? to - from : 0;
  const [low, high] = [showBrief(from, resolution), showBrief(to, resolution)];
  if (from === -Infinity) {
    return to === Infinity ? "throughout" : `up to ${high}`;
  }
  return to === Infinity ? `from ${low} up` : `from ${low} to ${high}`;
}

/**
 * The density, shaded over each range and with an upright line at `mark`, or null where doubles are
 * too coarse to draw it. An open end of a range is ±Infinity. A discrete distribution is drawn as
 * bars, and its ranges include both ends.
 */
export function densityPlot(
  distribution: Distribution,
  shaded: readonly Span[],
  mark?: number,
): PlotData | null {
  const xs = [...shaded.flat(), mark ?? Infinity];
  const name = DISTRIBUTION_NAMES[distribution.kind];
  const where = shaded.map(inWords).join(" and ");
  if (isCountDistribution(distribution)) {
    const summary = `The ${name} probability of each count, shaded ${where}.`;
    return { ...countPlot(distribution, shaded, xs), summary, mark };
  }
  const span = windowOf(distribution, xs);
  const width = span[1] - span[0];
  if (!(width > 1e-13 * Math.abs(span[1]) && width > 1e-290 && width < 1e290)) {
    return null;
  }
  const shape = (at: number): number => density(distribution, at);
  const top = 1.1 * highestPoint(shape, span);
  if (!(top > 0 && top < Infinity)) {
    return null;
  }
  return {
    summary: `The ${name} density, shaded ${where}.`,
    span,
    top,
    xTitle: "x",
    yTitle: "Density",
    series: [{ label: "Density and shaded area", color: "accent", shape, shaded }],
    mark,
  };
}
