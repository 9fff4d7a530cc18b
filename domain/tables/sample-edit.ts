import type { Column } from "./column";

/** An excluded value stays so wherever it moves to, unless it was corrected. An id is a stored row. */
export function exclusionRule(old: Column): (id: number, value: number) => boolean {
  const excluded = new Set(old.excluded);
  return (id, value) => excluded.has(id) && old.cells[id] === value;
}

/** `ids` has each cell's row in the stored column, or a number past those for an added one. */
export function columnAfterEdit(
  old: Column,
  cells: readonly number[],
  ids: readonly number[],
): Column {
  const isExcluded = exclusionRule(old);
  return { cells, excluded: ids.flatMap((id, row) => (isExcluded(id, cells[row]) ? row : [])) };
}
