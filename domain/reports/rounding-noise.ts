import type { Extent, Summary } from "@/math";

import { type Cell, fixedCell, resolvedCell } from "./report";

/** A figure that only rounding keeps from 0, such as the skewness of 0.1, 0.2, …, 0.5, reads as 0. */
export function cellAboveNoise(value: number, noise: number, resolution: number = 0): Cell {
  return Math.abs(value) < noise ? fixedCell(value) : resolvedCell(value, resolution);
}

/** The size of the rounding error that the values took on when they became doubles. */
function valueNoise({ min, max }: Extent): number {
  return Number.EPSILON * Math.max(-min, max);
}

export function shapeNoise(summary: Summary): number {
  return Math.min(1e-6, (8 * valueNoise(summary)) / summary.sd);
}

export function meanCell(summary: Extent, resolution: number): Cell {
  return cellAboveNoise(summary.mean, valueNoise(summary) / 2, resolution);
}

/** The square of a tiny SD is too small for a double, and must not read as 0. */
export function isTooSmallToSquare(sd: number): boolean {
  return sd > 0 && sd < 1e-150;
}
