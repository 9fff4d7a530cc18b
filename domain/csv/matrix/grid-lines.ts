import type { CsvQuestion } from "@/domain/csv/6-preview/sheet";

import type { Entry } from "./entry";

/** A row or a column of the grid. */
export interface GridLine {
  readonly side: "row" | "column";
  readonly index: number;
  readonly label: string;
  /** Whether the user said that it is a variable. */
  readonly chosen: boolean | undefined;
}

export type Sides = Record<"rows" | "columns", readonly (GridLine | undefined)[]>;

/** Each variable's row and column, of which a triangle's outermost may lack one. */
export interface Placement extends Sides {
  readonly cells: Entry[][];
  /** Whether the diagonal may instead be the long edge of a triangle of correlations. */
  readonly mayBeEdge: boolean;
  readonly question: CsvQuestion | null;
}
