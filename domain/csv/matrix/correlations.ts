import { quoted } from "@/domain/numbers/token";
import { cellName, type Correlations, defaultVariable, mirrored } from "@/domain/records/matrix";
import { claimName } from "@/domain/records/names";
import { Refusal } from "@/domain/refusal";
import { type Entry, isCorrelation, isEmpty, isOne, isReliability, ROUNDING } from "./entry";
import type { Placement } from "./grid-lines";
import { withoutNumber } from "./labels";

function variableNames({ rows, columns }: Placement): string[] {
  const taken = new Set<string>();
  return rows.map((row, i) => {
    const [above, beside] = [columns[i]?.label ?? "", row?.label ?? ""];
    const name = withoutNumber(above) === "" ? beside || above : above;
    return claimName(name === "" || /^\[\d+,\]$/.test(name) ? defaultVariable(i) : name, taken);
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
export function correlationsIn(placement: Placement, areCovariances: boolean): Correlations {
  const varNames = variableNames(placement);
  const { cells } = placement;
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
