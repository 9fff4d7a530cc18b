import { type Cell, countCell, storable } from "@/domain/reports/report";
import type { Alternative, MeanInterval } from "@/math";

import type { Limits } from "./limits";

export interface IntervalChoices {
  readonly confidence: number;
  readonly side: Alternative;
  /** The population's SD, where it is known. Only a single mean uses it. */
  readonly sigma: number | null;
}

export interface WorkingStep {
  readonly label: string;
  readonly formula: readonly Cell[];
  readonly value: Cell;
}

export interface MethodResult extends Limits {
  readonly method: string;
  readonly estimate: number;
  /** Null unless the limits are the estimate ± this. */
  readonly margin: number | null;
  readonly working: readonly WorkingStep[];
}

export const step = (label: string, value: Cell, ...formula: Cell[]): WorkingStep => ({
  label,
  formula: formula.map(storable),
  value: storable(value),
});

export function dfCell(df: number): Cell {
  return Number.isInteger(df) ? countCell(df) : df;
}

export function criticalStep(
  { critical, df }: Pick<MeanInterval, "critical" | "df">,
  { confidence, side }: IntervalChoices,
): WorkingStep {
  const isTwoSided = side === "twoSided";
  const area = isTwoSided ? "1 − α/2" : "1 − α";
  const p = Number((isTwoSided ? (1 + confidence) / 2 : confidence).toPrecision(12));
  return df === Infinity
    ? step("Critical z", critical, `z(${area}) = z(${p})`)
    : step("Critical t", critical, `t(${area}, df) = t(${p}, `, dfCell(df), ")");
}
