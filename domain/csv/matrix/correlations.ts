import { quoted } from "@/domain/numbers/token";
import { cellName, type Correlations, defaultVariable, mirrored } from "@/domain/records/matrix";
import { claimName } from "@/domain/records/names";
import { Refusal } from "@/domain/refusal";
import { range, type Square } from "./diagonal";
import { isCorrelation, isEmpty, isOne, isReliability, ROUNDING } from "./entry";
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

/** Throws a Refusal that names the first cell that is wrong. */
export function correlationsIn(grid: Grid, square: Square): Correlations {
  const varNames = variableNames(grid, square);
  const cells = squareCells(grid, square);
  const refuse = (i: number, j: number, problem: string): never => {
    throw new Refusal(`The cell ${cellName(varNames, i, j)} ${problem}.`);
  };
  const read = (i: number, j: number): number | null => {
    const cell = cells[i][j];
    if (isEmpty(cell)) {
      return null;
    }
    if (i === j && !isOne(cell) && !isReliability(cell)) {
      refuse(i, j, `is ${quoted(cell.text)}, but the diagonal must be 1, blank or a reliability`);
    }
    if (i !== j && !isCorrelation(cell)) {
      refuse(i, j, `is ${quoted(cell.text)}, not a number from −1 to 1`);
    }
    return Math.max(-1, Math.min(1, cell.value));
  };
  varNames.forEach((_, i) => read(i, i));
  const values = mirrored(varNames.length, (i, j) => {
    const [upper, lower] = [read(i, j), read(j, i)];
    if (upper !== null && lower !== null && Math.abs(upper - lower) > ROUNDING) {
      refuse(i, j, `is ${upper} above the diagonal but ${lower} below it`);
    }
    return upper ?? lower ?? refuse(i, j, "is empty");
  });
  return { varNames, values };
}
