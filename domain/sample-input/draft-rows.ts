import { rowsOfPlaces, type SampleColumn } from "@/domain/tables/column";

import { BLANK, firstEndBlank, isBlank, rowText, type ValueRow } from "./rows";
import { idsFrom, type SampleInput, withOpenText, withTableRows } from "./sample-input";

export type EditedSample = Omit<SampleColumn, "excluded">;

interface Resumed {
  readonly input: SampleInput;
  readonly focusedId: number | null;
}

/**
 * Before tables, a draft listed only values. Each stored one goes back to its row. What was added
 * makes new rows, and so does a paste that still waits for its answer.
 */
function byTableRows({ input, focusedId }: Resumed, { record, cells }: EditedSample): Resumed {
  const rowOfPlace = rowsOfPlaces(cells, idsFrom(0, record.n));
  const rows = new Array<ValueRow>(cells.length).fill(BLANK);
  let focusedRow: number | null = null;
  input.rows.forEach((row, at) => {
    const id = input.ids[at];
    const to = rowOfPlace[id] ?? rows.length;
    rows[to] = typeof row !== "number" && rowText(row).trim() === "" ? BLANK : row;
    focusedRow = id === focusedId ? to : focusedRow;
  });
  const open = { ...input.open, place: input.open.place && { id: null, replaces: false } };
  const listed = withTableRows({ ...input, inTable: true, open, ids: [] }, rows);
  return { input: listed, focusedId: focusedRow };
}

/** Rows that other columns have added are blank here. What is in the box keeps the rows it had. */
function withRowCount(input: SampleInput, rowCount: number): SampleInput {
  const { rows, open } = input;
  if (rowCount <= rows.length) {
    return input;
  }
  const blanks = new Array<ValueRow>(rowCount - rows.length).fill(BLANK);
  const grown = withTableRows(input, rows.concat(blanks));
  const place = { id: open.place?.id ?? rows.length, replaces: true };
  return open.text === "" ? grown : { ...withOpenText(grown, { ...open, place }), removals: [] };
}

/** A sample whose table was lost to damage has no place for a blank. */
function withoutTable(input: SampleInput): SampleInput {
  const ids = input.ids.filter((id) => !isBlank(input.rows[id]));
  return { ...input, inTable: false, ids, rows: ids.map((id) => input.rows[id]) };
}

/** Fits a draft to its sample as that is stored now. */
export function onSample(draft: Resumed, edited: EditedSample): Resumed {
  const { input } = draft;
  if (edited.record.tableId === null) {
    return input.inTable ? { ...draft, input: withoutTable(input) } : draft;
  }
  if (!input.inTable) {
    return byTableRows(draft, edited);
  }
  const grown = withRowCount(input, edited.cells.length);
  const nextRow = grown === input || grown.open.place ? null : firstEndBlank(grown.rows);
  return { input: grown, focusedId: draft.focusedId ?? nextRow ?? null };
}
