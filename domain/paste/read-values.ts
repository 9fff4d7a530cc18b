import { MAX_VALUES } from "@/domain/limits";
import { asStage } from "@/math";

import { withBrokenValueJoined } from "./broken-value";
import { excerptOf } from "./excerpt";
import { type NumberStyle, parseCell } from "./number-style";
import { plansFor, type ReadingPlan } from "./reading-plans";
import { splitCells, withPlainLineEnds } from "./split-cells";
import { LINE_NUMBER, type PasteContext, shapeOf, type TextShape } from "./text-shape";

export interface TextReading {
  /** The user's answer; unique among the readings. */
  readonly label: string;
  /** Governs later edits; null for plain numbers. */
  readonly style: NumberStyle | null;
  /** One for each cell, NaN where marked. */
  readonly values: readonly number[];
  /** The text of each marked cell, by its index. */
  readonly marked: ReadonlyMap<number, string>;
  /** There are more than MAX_VALUES cells, and `values` has only the first few. */
  readonly tooMany: boolean;
}

export interface ValueText {
  /** At least one, the likely one first. */
  readonly readings: readonly TextReading[];
  /** Null when the only reading is certain. */
  readonly question: string | null;
  /** A sample for each column is an answer too. */
  readonly isTable: boolean;
}

const CELLS_A_STEP = 1000;
const CELLS_OF_REFUSED_TEXT = 100;

function parseNumberedCell(cell: string, style: NumberStyle): number {
  const rest = cell.replace(LINE_NUMBER, "");
  return rest === cell ? NaN : parseCell(rest, style);
}

function* parseCells(
  cells: readonly string[],
  { label, style }: ReadingPlan,
  kind: TextShape["kind"],
): Generator<number, TextReading> {
  const tooMany = cells.length > MAX_VALUES;
  const count = tooMany ? CELLS_OF_REFUSED_TEXT : cells.length;
  const parse = kind === "numbered" ? parseNumberedCell : parseCell;
  const values: number[] = [];
  const marked = new Map<number, string>();
  for (let i = 0; i < count; i++) {
    const value = parse(cells[i], style);
    values.push(value);
    if (Number.isNaN(value)) {
      marked.set(i, cells[i]);
    }
    if (values.length % CELLS_A_STEP === 0) {
      yield i / count;
    }
  }
  const isPlain = style.decimal === "point" && style.thousands === "" && style.unit === "";
  return { label, style: isPlain ? null : style, values, marked, tooMany };
}

/** Every way to read typed or pasted values. It yields the share done. */
export function* readValueText(text: string, context: PasteContext): Generator<number, ValueText> {
  const excerpt = withPlainLineEnds(excerptOf(text));
  const shape = shapeOf(excerpt, context);
  yield 0;
  const { plans, question } = plansFor(excerpt, shape, context.style);
  yield 0;
  const readings: TextReading[] = [];
  let cells: string[] = [];
  for (const [i, plan] of plans.entries()) {
    const [from, to] = [i / plans.length, (i + 1) / plans.length];
    if (plan.splitting !== plans[i - 1]?.splitting) {
      cells = yield* splitCells(text, plan.splitting, from);
    }
    const checked = shape.kind === "list" ? withBrokenValueJoined(cells, plan.style) : cells;
    readings.push(yield* asStage(parseCells(checked, plan, shape.kind), from, to));
  }
  return { readings, question, isTable: shape.kind === "table" || shape.kind === "pairs" };
}
