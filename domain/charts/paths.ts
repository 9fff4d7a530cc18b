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

/** The outline of the area under a curve's points, cut exactly at the ends of `range`. */
export function areaWithin(points: readonly Point[], range: Span): Point[] {
  const from = Math.max(range[0], points[0][0]);
  const to = Math.min(range[1], points[points.length - 1][0]);
  if (!(from < to)) {
    return [];
  }
  const inside = points.filter(([x]) => x > from && x < to);
  return [[from, 0], pointAt(points, from), ...inside, pointAt(points, to), [to, 0]];
}

function pointAt(points: readonly Point[], x: number): Point {
  const next = points.findIndex(([at]) => at >= x);
  const [[x0, y0], [x1, y1]] = [points[Math.max(next - 1, 0)], points[next]];
  const share = (x - x0) / (x1 - x0);
  return [x, x === x1 ? y1 : (1 - share) * y0 + share * y1];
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
