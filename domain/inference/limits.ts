import { type Cell, exactCell, storable } from "@/domain/reports/report";
import type { Alternative, Interval } from "@/math";

const OPEN_END = "none";

/** Limits, and the margin whose first two digits they must show. */
export interface Limits extends Interval {
  readonly resolution: number;
}

/** Both in one notation. An open end has no figure. */
export function limitCells({ lower, upper, resolution }: Limits): [Cell, Cell] {
  const finite = [lower, upper].filter(Number.isFinite);
  const size = Math.max(0, ...finite.map(Math.abs));
  const cell = (value: number): Cell =>
    Number.isFinite(value) ? { value, format: resolution, size } : OPEN_END;
  return [cell(lower), cell(upper)];
}

/** What follows the ±, in the notation of the estimate unless it is the larger. */
export function marginCell(margin: number, estimate: number): Cell {
  return storable({ value: margin, format: margin, size: Math.max(margin, Math.abs(estimate)) });
}

/** A proportion's limit of exactly 0 or 1 needs no decimals. */
export function proportionCells(limits: Limits): [Cell, Cell] {
  const [lower, upper] = limitCells(limits);
  return [limits.lower === 0 ? exactCell(0) : lower, limits.upper === 1 ? exactCell(1) : upper];
}

/** "[a, b]", or for one side "μ ≥ a". */
export function limitsLine(
  [lower, upper]: readonly Cell[],
  side: Alternative = "twoSided",
  symbol: string = "",
): Cell[] {
  if (side === "twoSided") {
    return ["[", lower, ", ", upper, "]"];
  }
  return side === "greater" ? [`${symbol} ≥ `, lower] : [`${symbol} ≤ `, upper];
}
