import type { ChartSpec } from "@/domain/charts/chart-spec";

import { histogramFacts } from "./qualifiers";
import { notesAreWarnings, type Report, showFacts } from "./report";
import { STALE_NOTE } from "./staleness";

/** A report, or no more of one than its charts, where these hold their own facts. */
export type Charted = Pick<Report, "charts" | "sources"> & Partial<Report>;

/** The lines under a chart's image: what the printed page says of the data behind it. */
export function chartCaption(
  spec: ChartSpec,
  { kind, params = [], notes = [] }: Pick<Charted, "kind" | "params" | "notes">,
  { decimals, stale }: { decimals: number; stale: boolean },
): string[] {
  return [
    ...(stale ? [STALE_NOTE] : []),
    showFacts("histogram" in spec ? histogramFacts(spec.histogram) : params, decimals),
    ...(kind && notesAreWarnings(kind) ? notes : []),
  ];
}
