import { OUT_OF_RANGE, showLevel } from "@/domain/numbers/display";
import {
  type Cell,
  type Report,
  resolvedCell,
  rowOf,
  type Table,
  tableOf,
} from "@/domain/reports/report";
import { isTooSmallToSquare } from "@/domain/reports/rounding-noise";
import { type Estimate, type Interval, type Outcome, sdInterval, varianceInterval } from "@/math";

import { limitCells, limitsLine } from "./limits";
import type { Study } from "./study";

const CHI_SQUARE_NOTE =
  "The χ² intervals for the variance and SD hold only for normal data, however large n is.";
const BONETT_NOTE = " Bonett’s allows for other shapes.";

type Bonett = (confidence: number) => Outcome<Interval>;

function spreadRow(label: string, value: number, interval: Outcome<Interval>): Cell[] {
  return rowOf(label, interval, ({ lower, upper }) => {
    const resolution = (upper - lower) / 2;
    return [resolvedCell(value, resolution), ...limitCells({ lower, upper, resolution })];
  });
}

function spreadTable(estimate: Estimate, confidence: number, bonett?: Bonett): Table {
  const { sd } = estimate;
  const variance = isTooSmallToSquare(sd)
    ? { unavailable: OUT_OF_RANGE }
    : varianceInterval(estimate, confidence);
  const rows = [
    spreadRow("Variance", sd * sd, variance),
    spreadRow("SD", sd, sdInterval(estimate, confidence)),
    ...(bonett ? [spreadRow("SD, Bonett", sd, bonett(confidence))] : []),
  ];
  return tableOf("", ["Two-sided", "Estimate", "Lower", "Upper"], rows);
}

/** The intervals for the variance and the SD. Null unless the study is of one mean. */
export function spreadReport(study: Study, confidence: number, bonett?: Bonett): Report | null {
  if (study.kind !== "mean") {
    return null;
  }
  const table = spreadTable(study.estimate, confidence, bonett);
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
    charts: [],
    notes: [CHI_SQUARE_NOTE + (bonett ? BONETT_NOTE : "")],
  };
}
