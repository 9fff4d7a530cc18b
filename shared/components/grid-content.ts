import { Platform, type ViewProps } from "react-native";

import type { ColorName } from "@/shared/theme/colors";

export interface GridContent {
  readonly caption: string;
  readonly columns: readonly string[];
  /** The last cell of a short row spans the columns that are left. */
  readonly rows: readonly (readonly string[])[];
  /** For each cell: "figure", a "large" or "small" one, "rejected", or else it is text. */
  readonly kinds: readonly (readonly string[])[];
}

/** Table roles mean nothing to a phone's screen reader, so there a row is one labelled element. */
export function spokenRow(
  columns: readonly string[],
  [label, ...cells]: readonly string[],
): ViewProps | undefined {
  const spans = cells.length < columns.length - 1;
  const named = cells.map((text, i) =>
    spans || columns.length === 2 ? text : `${columns[i + 1]} ${text}`,
  );
  return Platform.OS === "web"
    ? undefined
    : { accessible: true, "aria-label": [label, ...named].join(", ") };
}

const CELL_COLORS: Partial<Record<string, ColorName>> = {
  rejected: "bad",
  large: "accentText",
  small: "secondary",
};

export function cellColor(kind: string | undefined): ColorName {
  return CELL_COLORS[kind ?? ""] ?? "text";
}

export function isFigureKind(kind: string | undefined): boolean {
  return kind === "figure" || kind === "large" || kind === "small";
}
