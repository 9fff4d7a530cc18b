import { showLevel } from "@/domain/numbers/display";
import { isUnavailable, meanInterval, sdInterval, type Summary, varianceInterval } from "@/math";

import { meanCell, sampleSource, varianceCell } from "./descriptives";
import { intervalCaution } from "./mean-interval";
import { countCell, type Report, resolvedCell, rowOf, tableOf } from "./report";

export function intervalsReport(name: string, summary: Summary, confidence: number): Report {
  const mean = meanInterval(summary, confidence);
  const limits = [
    rowOf("Mean", mean, ({ lower, upper, margin }) => [
      meanCell(summary, margin),
      resolvedCell(lower, margin),
      resolvedCell(upper, margin),
    ]),
    rowOf("Variance", varianceInterval(summary, confidence), ({ lower, upper }) =>
      [summary.variance, lower, upper].map((value) =>
        varianceCell(value, summary, (upper - lower) / 2),
      ),
    ),
    rowOf("SD", sdInterval(summary, confidence), ({ lower, upper }) =>
      [summary.sd, lower, upper].map((value) => resolvedCell(value, (upper - lower) / 2)),
    ),
  ];
  const tables = [tableOf("", ["Parameter", "Estimate", "Lower", "Upper"], limits)];
  if (!isUnavailable(mean)) {
    const working = [
      ["Standard error", mean.standardError],
      ["df", countCell(mean.df)],
      ["Critical t", mean.critical],
      ["Margin", mean.margin],
    ];
    tables.push(tableOf("", ["For the mean", "Value"], working));
  }
  const note = intervalCaution(summary, confidence);
  return {
    kind: "intervals",
    title: "Intervals",
    sources: sampleSource(name),
    settings: { confidence },
    headline: [`${showLevel(confidence)} CI [`, limits[0][2], ", ", limits[0][3], "]"],
    params: [
      ["n", countCell(summary.n)],
      ["Confidence", showLevel(confidence)],
    ],
    tables,
    notes: note ? [note] : [],
  };
}
