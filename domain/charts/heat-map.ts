import type { Correlations } from "@/domain/records/matrix";
import { shorten } from "@/domain/shorten";

import { disc, type Point } from "./paths";
import { type Chart, labelWidth, SvgCanvas } from "./svg-canvas";

const TOP = 18;
const LABEL_LINE = 12;
const LARGEST_CELL = 56;
const LONGEST_NAME = 12;

export interface HeatMap extends Correlations {
  /** The places of the variables, in the order of the rows, and in blocks that lines divide. */
  readonly blocks: readonly (readonly number[])[];
}

export interface HeatMapGrid {
  readonly left: number;
  readonly top: number;
  readonly cell: number;
  readonly side: number;
  readonly rowLabels: readonly string[];
  readonly isNamed: boolean;
}

/** Rows are named while each has room for a line of text. Beyond that they are only numbered. */
export function heatMapGrid({ varNames, blocks }: HeatMap, width: number): HeatMapGrid {
  const order = blocks.flat();
  const gridWith = (rowLabels: string[], isNamed: boolean): HeatMapGrid => {
    const left = Math.max(...rowLabels.map(labelWidth)) + 4;
    const cell = Math.min(LARGEST_CELL, (width - left - 1) / order.length);
    return { left, top: TOP, cell, side: cell * order.length, rowLabels, isNamed };
  };
  const names = order.map((place, i) => `${shorten(varNames[place], LONGEST_NAME)} (${i + 1})`);
  const numbers = order.map((_, i) => String(i + 1));
  const named = gridWith(names, true);
  return named.cell >= LABEL_LINE ? named : gridWith(numbers, false);
}

/** The places of the column's and the row's variable, at a point measured from the grid's corner. */
export function pairAt(
  { blocks }: HeatMap,
  { cell }: HeatMapGrid,
  [x, y]: Point,
): [number, number] {
  const order = blocks.flat();
  const at = (pixel: number): number =>
    order[Math.max(0, Math.min(order.length - 1, Math.floor(pixel / cell)))];
  return [at(x), at(y)];
}

function square([x, y]: Point, half: number): string {
  const side = (2 * half).toFixed(1);
  return `M${(x - half).toFixed(1)} ${(y - half).toFixed(1)}h${side}v${side}h-${side}z`;
}

/** Area shows the size of r, and shape its sign, so that no colour is needed. */
function drawMarks(
  canvas: SvgCanvas,
  marks: readonly (readonly [Point, number])[],
  cell: number,
): void {
  const half = (r: number): number => 0.47 * cell * Math.sqrt(Math.abs(r));
  canvas.path(marks.map(([at, r]) => (r > 0 ? square(at, half(r)) : "")).join(""), {
    fill: "accent",
  });
  canvas.path(marks.map(([at, r]) => (r < 0 ? disc(at, half(r)) : "")).join(""), {
    stroke: "caution",
    width: cell < 20 ? 1 : 2,
  });
}

function drawFrame(canvas: SvgCanvas, { blocks }: HeatMap, grid: HeatMapGrid): void {
  const { left, top, cell, side, rowLabels } = grid;
  const isLabelled = (i: number, room: number): boolean => cell >= room || i === 0 || i % 5 === 4;
  rowLabels.forEach((label, i) => {
    const middle = (i + 0.5) * cell;
    if (isLabelled(i, LABEL_LINE)) {
      canvas.label([left - 4, top + middle + 4], label, { anchor: "end" });
    }
    if (isLabelled(i, 17)) {
      canvas.label([Math.min(left + middle, canvas.width - 8), top - 5], String(i + 1), {
        anchor: "middle",
      });
    }
  });
  canvas.path(square([left + side / 2, top + side / 2], side / 2), { stroke: "border" });
  canvas.line([left, top], [left + side, top + side], { stroke: "border" });
  let offset = 0;
  for (const block of blocks.slice(0, -1)) {
    offset += block.length * cell;
    canvas.line([left + offset, top], [left + offset, top + side], { stroke: "secondary" });
    canvas.line([left, top + offset], [left + side, top + offset], { stroke: "secondary" });
  }
}

function drawHeatMap(canvas: SvgCanvas, map: HeatMap): string {
  const grid = heatMapGrid(map, canvas.width);
  const { left, top, cell, side } = grid;
  const order = map.blocks.flat();
  drawFrame(canvas, map, grid);
  const marks = order.flatMap((row, i) =>
    order.map((column, j): [Point, number] => [
      [left + (j + 0.5) * cell, top + (i + 0.5) * cell],
      i === j ? 0 : map.values[row][column],
    ]),
  );
  drawMarks(canvas, marks, cell);
  const y = top + side + 10 + cell / 2;
  const legend = [-0.9, -0.3, 0.3, 0.9].map((r, i): [Point, number] => [
    [canvas.width / 2 + (i - 1.5) * LARGEST_CELL, y],
    r,
  ]);
  drawMarks(canvas, legend, cell);
  legend.forEach(([[x], r]) =>
    canvas.label([x, y + cell / 2 + 12], `${r < 0 ? "−" : "+"}${Math.abs(r)}`, {
      anchor: "middle",
    }),
  );
  return canvas.toSvg(Math.ceil(y + cell / 2 + 16));
}

export function heatMapChart(map: HeatMap): Chart {
  const { varNames, values } = map;
  const pairs = values.flatMap((row, i) => row.slice(0, i).map((r, j) => ({ r, i, j })));
  const { r, i, j } = pairs.reduce((a, b) => (Math.abs(b.r) > Math.abs(a.r) ? b : a));
  const strongest = `The strongest is between ${varNames[j]} and ${varNames[i]}, and is ${r < 0 ? "negative" : "positive"}.`;
  return {
    summary: `Heat map of the correlations of ${varNames.length} variables. ${r === 0 ? "All are zero." : strongest}`,
    draw: (width, theme) => drawHeatMap(new SvgCanvas(width, theme), map),
  };
}
