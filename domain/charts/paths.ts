import { linearScale, type Scale, type Span } from "./axis";

export type Point = readonly [x: number, y: number];

/** From the data's units to pixels. */
export interface Projection {
  readonly toX: Scale;
  readonly toY: Scale;
  readonly top: number;
}

/** One point for each of `count` pixels. */
export function sampled(curve: (x: number) => number, span: Span, count: number): Point[] {
  const at = linearScale([0, count - 1], span);
  return Array.from({ length: count }, (_, i) => {
    const x = i === count - 1 ? span[1] : at(i);
    return [x, curve(x)];
  });
}

/** Heights above `top`, an infinite density among them, stop at the top. */
export function polyline(points: readonly Point[], { toX, toY, top }: Projection): string {
  return points
    .map(
      ([x, y], i) =>
        `${i === 0 ? "M" : "L"}${toX(x).toFixed(1)} ${toY(Math.min(y, top)).toFixed(1)}`,
    )
    .join("");
}

/** The outline of the area under the points, from the first of them up to `limit`. */
export function areaUpTo(points: readonly Point[], limit: number): Point[] {
  const under = points.filter(([x]) => x <= limit);
  if (under.length === 0) {
    return [];
  }
  return [[under[0][0], 0], ...under, [under[under.length - 1][0], 0]];
}

export function barOutlines(edges: readonly number[], heights: readonly number[]): Point[][] {
  return heights.map((height, i) => [
    [edges[i], 0],
    [edges[i], height],
    [edges[i + 1], height],
    [edges[i + 1], 0],
  ]);
}

/** A circle in pixels. Hundreds of them in one path draw far faster than as many elements. */
export function disc([x, y]: Point, radius: number): string {
  const r = Math.round(radius * 10) / 10;
  return `M${Math.round((x - r) * 10) / 10} ${Math.round(y * 10) / 10}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
}
