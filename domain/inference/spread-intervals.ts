import { OUT_OF_RANGE, showLevel } from "@/domain/numbers/display";
import { isTooSmallToSquare } from "@/domain/reports/descriptives";
import {
  type Cell,
  type Report,
  resolvedCell,
  rowOf,
  type Table,
  tableOf,
} from "@/domain/reports/report";
import { type Estimate, type Interval, type Outcome, sdInterval, varianceInterval } from "@/math";

import { limitCells, limitsLine } from "./limits";
import type { Study } from "./study";

function chiSquareTable(estimate: Estimate, confidence: number): Table {
  const { sd } = estimate;
  const row = (label: string, value: number, interval: Outcome<Interval>): Cell[] =>
    rowOf(label, interval, ({ lower, upper }) => {
      const resolution = (upper - lower) / 2;
      const underflows = value !== sd && isTooSmallToSquare(sd);
      return underflows
        ? [OUT_OF_RANGE]
        : [resolvedCell(value, resolution), ...limitCells({ lower, upper, resolution })];
    });
  return tableOf(
    "Two-sided χ², for normal data only",
    ["Spread", "Estimate", "Lower", "Upper"],
    [
      row("Variance", sd * sd, varianceInterval(estimate, confidence)),
      row("SD", sd, sdInterval(estimate, confidence)),
    ],
  );
}

/** The intervals for the variance and the SD. Null unless the study is of one mean. */
export function spreadReport(study: Study, confidence: number): Report | null {
  if (study.kind !== "mean") {
    return null;
  }
  const table = chiSquareTable(study.estimate, confidence);
  return {
    kind: "intervals",
    title: "Intervals",
    sources: study.sources,
    settings: { confidence },
    params: [...study.facts, ["Confidence", showLevel(confidence)]],
    headline: [
      `${showLevel(confidence)} CI for σ `,
      ...(table.rows[1].length > 2 ? limitsLine(table.rows[1].slice(2)) : []),
    ],
    tables: [table],
    notes: [],
  };
}
