import { DISTRIBUTION_NAMES } from "@/domain/distribution-names";
import { density, type Distribution, quantile } from "@/math";

import { highestPoint, type PlotData } from "./plot-data";

/** The body of the distribution, widened to take in x unless that would flatten the curve. */
function windowOf(distribution: Distribution, x: number): PlotData["span"] {
  const [start, low, lower, upper, high, end] = [0, 0.0005, 0.25, 0.75, 0.9995, 1].map((p) =>
    quantile(distribution, p),
  );
  const reach = 4 * (upper - lower);
  const from = Math.max(low, lower - reach);
  const to = Math.min(high, upper + reach);
  const width = to - from;
  const margin = width / 12;
  const near = x > from - 1.5 * width && x < to + 1.5 * width;
  const [left, right] = near ? [Math.min(from, x - margin), Math.max(to, x + margin)] : [from, to];
  if (end < Infinity) {
    return [Math.min(left, start - margin), Math.max(right, end + margin)];
  }
  return [left - start < margin ? start : left, right];
}

/** The density with P(X ≤ x) shaded, or null where doubles are too coarse to draw it. */
export function densityPlot(distribution: Distribution, x: number): PlotData | null {
  const span = windowOf(distribution, x);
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
    summary: `The ${DISTRIBUTION_NAMES[distribution.kind]} density, with the area to the left of x shaded.`,
    span,
    top,
    xTitle: "x",
    yTitle: "Density",
    series: [{ label: "Density; shaded area P(X ≤ x)", color: "accent", shape, shadeUpTo: x }],
  };
}
