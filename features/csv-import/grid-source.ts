import { isNumber } from "@/domain/csv/3-cells/cells";
import type { FileRows, PreviewRow } from "@/domain/csv/6-preview/sheet";
import type { RowRole } from "@/domain/csv/options";
import { shorten } from "@/domain/shorten";
import type { GridCell } from "@/shared/components/windowed-grid/grid-cell";
import type { GridSource } from "@/shared/components/windowed-grid/use-grid-window";

const LONGEST_CELL = 60;

export const ROLE_NAMES: Record<RowRole, string> = {
  header: "Header",
  data: "Data",
  leftOut: "Left out",
};
const LOOKS: Record<RowRole, Partial<GridCell>> = {
  header: { kind: "heading", color: "accentText" },
  data: {},
  leftOut: { color: "caution", isStruck: true },
};

export function verdictOf({ role, reason }: PreviewRow): string {
  return ROLE_NAMES[role] + (reason ? `: ${reason}` : "");
}

/** The file's rows as cells of a grid, each in the look of its role. */
export function gridSource({ count, width, at }: FileRows): GridSource {
  const parsed = new Map<number, PreviewRow>();
  const rowAt = (index: number): PreviewRow => {
    const row = parsed.get(index) ?? at(index + 1);
    parsed.set(index, row);
    return row;
  };
  return {
    headings: Array.from({ length: width }, (_, c) => ({
      text: `Col ${c + 1}`,
      color: "secondary",
    })),
    rowCount: count,
    rowHeading: (index) => {
      const row = rowAt(index);
      const spoken = `Row ${row.number}, ${verdictOf(row)}`;
      return {
        text: String(row.number),
        spoken,
        color: "secondary",
        ...LOOKS[row.role],
        kind: "figure",
      };
    },
    cellAt: (index, column) => {
      const { number, cells, role } = rowAt(index);
      const text = shorten((cells[column] ?? "").trim(), LONGEST_CELL).replace(/\s+/g, " ");
      const spoken = `${text || "Empty"} in row ${number}`;
      return { text, spoken, kind: isNumber(text) ? "figure" : undefined, ...LOOKS[role] };
    },
  };
}
