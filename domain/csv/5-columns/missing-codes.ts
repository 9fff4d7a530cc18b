import { type RawColumn, SKIPS_LISTED } from "@/domain/csv/3-cells/raw-column";
import { packColumn, rowCountOf, unpackCells, usedCells } from "@/domain/tables/column";

/** Turns the coded cells of a column into gaps. */
export function dropCodes(
  column: RawColumn,
  chosen: readonly number[],
  kept: readonly number[],
): void {
  const { values, skippedTexts } = column;
  column.codes = [...new Set(chosen)]
    .filter((code) => values.includes(code))
    .map((code) => ({
      code,
      count: values.filter((value) => value === code).length,
      isKept: kept.includes(code),
    }));
  const codes = column.codes.filter(({ isKept }) => !isKept).map(({ code }) => code);
  if (codes.length === 0) {
    return;
  }
  const cells = unpackCells(column, 0);
  const coded = [...cells.keys()].filter((row) => codes.includes(cells[row]));
  coded.slice(0, SKIPS_LISTED).forEach((row) => skippedTexts.set(row, String(cells[row])));
  const rest = packColumn({ cells: usedCells({ cells, excluded: coded }), excluded: [] });
  Object.assign(column, { values: rest.values, gaps: rest.gaps, nextRow: rowCountOf(rest) });
  column.kept = rest.values.length;
}
