import { showCount } from "@/domain/numbers/display";
import type { GroupColumnRecord, SampleRecord } from "@/domain/records/index-records";
import type { SampleColumn } from "@/domain/tables/column";
import type { GroupColumn } from "@/domain/tables/groups";
import type { GridCell } from "@/shared/components/windowed-grid/grid-cell";

export interface TableColumn {
  readonly record: SampleRecord | GroupColumnRecord;
  /** Null if it could not be read, and undefined until it has been. */
  readonly content: SampleColumn | GroupColumn | null | undefined;
  readonly isStale: boolean;
}

export function rowNumber(row: number): GridCell {
  return { text: showCount(row + 1), kind: "figure", color: "secondary" };
}

function noteOn({ record, content, isStale }: TableColumn): string | undefined {
  if (content === null) {
    return "Damaged";
  }
  if (!("n" in record)) {
    return "Groups";
  }
  return isStale ? "Stale" : record.derived ? "Computed" : undefined;
}

export function columnHeading(column: TableColumn): GridCell {
  const { name } = column.record;
  const note = noteOn(column);
  return {
    text: name,
    note,
    spoken: `Column ${name}${note ? `, ${note}` : ""}`,
    kind: "heading",
    color: column.content === null ? "bad" : column.isStale ? "caution" : "accentText",
  };
}

function contentCell({ content }: TableColumn, row: number): GridCell {
  if (!content) {
    return content === null
      ? { text: "?", spoken: "unreadable", color: "secondary" }
      : { text: "", spoken: "loading" };
  }
  const blank: GridCell = { text: "–", spoken: "blank", color: "secondary" };
  if ("codes" in content) {
    const text = content.labels[content.codes[row]];
    return text === undefined ? blank : { text };
  }
  if (!Number.isFinite(content.cells[row])) {
    return { ...blank, kind: "figure" };
  }
  const text = String(content.cells[row]);
  return content.excluded.includes(row)
    ? { text, spoken: `${text}, excluded`, kind: "figure", color: "caution", isStruck: true }
    : { text, kind: "figure" };
}

export function cellName({ name }: TableColumn["record"], row: number): string {
  return `${name}, row ${showCount(row + 1)}`;
}

export function tableCell(column: TableColumn, row: number): GridCell {
  const cell = contentCell(column, row);
  return { ...cell, spoken: `${cellName(column.record, row)}: ${cell.spoken ?? cell.text}` };
}
