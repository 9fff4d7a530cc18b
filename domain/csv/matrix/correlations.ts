import { quoted } from "@/domain/numbers/token";
import { cellName, type Correlations, defaultVariable, mirrored } from "@/domain/records/matrix";
import { claimName } from "@/domain/records/names";
import { Refusal } from "@/domain/refusal";
import { range, type Square } from "./diagonal";
import { type Entry, isCorrelation, isEmpty, isOne, isReliability, ROUNDING } from "./entry";
import type { Grid } from "./grid";
import { statisticNamed, withoutNumber } from "./labels";
import { ownLines, squareCells } from "./square-cells";

function variableNames(grid: Grid, square: Square): string[] {
  const { offset, first, last } = square;
  const own = ownLines(grid, square);
  const taken = new Set<string>();
  return range(first, last).map((i) => {
    const above = (own.columns.includes(i) && grid.headings[i + offset]) || "";
    const beside = (own.rows.includes(i) && grid.rows[i]?.name) || "";
    const prefersBeside = withoutNumber(above) === "" || statisticNamed(above) !== undefined;
    const name = prefersBeside ? beside || above : above;
    return claimName(
      name === "" || /^\[\d+,\]$/.test(name) ? defaultVariable(i - first) : name,
      taken,
    );
  });
}

/** Bare positive numbers on the diagonal, not all 1, and no cell too large for them. */
export function mayBeCovariances(cells: readonly (readonly Entry[])[]): boolean {
  const diagonal = cells.map((row, i) => row[i]);
  const fits = ({ value }: Entry, i: number, j: number): boolean =>
    !(value ** 2 > diagonal[i].value * diagonal[j].value * (1 + ROUNDING));
  return (
    diagonal.every(({ value, bracketed }) => value > 0 && !bracketed) &&
    !diagonal.every(isOne) &&
    cells.every((row, i) => row.every((cell, j) => fits(cell, i, j)))
  );
}

/** Throws a Refusal that names the first cell that is wrong. */
export function correlationsIn(grid: Grid, square: Square, areCovariances: boolean): Correlations {
  const varNames = variableNames(grid, square);
  const cells = squareCells(grid, square);
  const refuse = (i: number, j: number, problem: string): never => {
    throw new Refusal(`The cell ${cellName(varNames, i, j)} ${problem}.`);
  };
  const sds = cells.map((row, i) => {
    const cell = row[i];
    if (!areCovariances && !isEmpty(cell) && !isOne(cell) && !isReliability(cell)) {
      refuse(i, i, `is ${quoted(cell.text)}, but the diagonal must be 1, blank or a reliability`);
    }
    return areCovariances ? Math.sqrt(cell.value) : 1;
  });
  const read = (i: number, j: number): number | null => {
    const cell = cells[i][j];
    const value = cell.value / sds[i] / sds[j];
    if (!isEmpty(cell) && !isCorrelation({ ...cell, value })) {
      const wanted = areCovariances ? "a covariance of these variances" : "a number from −1 to 1";
      refuse(i, j, `is ${quoted(cell.text)}, not ${wanted}`);
    }
    return isEmpty(cell) ? null : Math.max(-1, Math.min(1, value));
  };
  const values = mirrored(varNames.length, (i, j) => {
    const [upper, lower] = [read(i, j), read(j, i)];
    if (upper !== null && lower !== null && Math.abs(upper - lower) > ROUNDING) {
      refuse(i, j, `is ${cells[i][j].value} above the diagonal but ${cells[j][i].value} below it`);
    }
    return upper ?? lower ?? refuse(i, j, "is empty");
  });
  return { varNames, values };
}
