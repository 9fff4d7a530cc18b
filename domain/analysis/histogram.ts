import { DISTRIBUTION_NAMES } from "@/domain/distribution-names";
import { sampleSources } from "@/domain/inference/study";
import { binWidth, FIT_PARAMETERS, type SavedHistogram } from "@/domain/records/saved-histogram";

import { histogramFacts } from "@/domain/reports/qualifiers";
import { type Cell, countCell, type Report, tableOf } from "@/domain/reports/report";
import { cellAboveNoise } from "@/domain/reports/rounding-noise";

export function histogramReport(name: string, histogram: SavedHistogram): Report {
  const { edges, counts, fittedDensities } = histogram;
  const width = binWidth(histogram);
  const onAxis = (value: number): Cell => cellAboveNoise(value, width * 1e-13, width);
  const bins = counts.map((count, i) => [
    countCell(i + 1),
    onAxis(edges[i]),
    onAxis(edges[i + 1]),
    countCell(count),
  ]);
  const curves = fittedDensities.flatMap(({ dist, params }) =>
    params.map((value, i) => [
      `${DISTRIBUTION_NAMES[dist]} ${FIT_PARAMETERS[dist][i]}`,
      dist === "exponential" ? value : onAxis(value),
    ]),
  );
  return {
    kind: "fit",
    title: "Histogram",
    sources: sampleSources(name),
    settings: { bins: counts.length },
    params: [...histogramFacts(histogram), ["Bins", countCell(counts.length)]],
    headline: [`${counts.length} bins`],
    tables: [
      tableOf("", ["Bin", "From", "To", "Count"], bins),
      ...(curves.length > 0 ? [tableOf("", ["Fitted curve", "Value"], curves)] : []),
    ],
    charts: [{ kind: "histogram", histogram }],
    notes: ["A bin holds its lower edge but not its upper one; the last holds both."],
  };
}
