import { LAW_NAMES } from "../distribution-names";
import { type Binned, binWidth, FIT_PARAMETERS, totalCount } from "../records/saved-histogram";
import { cellAboveNoise, sampleParams } from "./descriptives";
import { type Cell, countCell, type Report, tableOf } from "./report";

export function histogramReport(name: string, binned: Binned): Report {
  const { edges, counts, fittedDensities } = binned;
  const width = binWidth(binned);
  const onAxis = (value: number): Cell => cellAboveNoise(value, width * 1e-13, width);
  const bins = counts.map((count, i) => [
    countCell(i + 1),
    onAxis(edges[i]),
    onAxis(edges[i + 1]),
    countCell(count),
  ]);
  const curves = fittedDensities.flatMap(({ dist, params }) =>
    params.map((value, i) => [
      `${LAW_NAMES[dist]} ${FIT_PARAMETERS[dist][i]}`,
      dist === "exponential" ? value : onAxis(value),
    ]),
  );
  return {
    title: "Histogram",
    params: [...sampleParams(name, { n: totalCount(binned) }), ["Bins", counts.length]],
    tables: [
      tableOf("", ["Bin", "From", "To", "Count"], bins),
      ...(curves.length > 0 ? [tableOf("", ["Fitted curve", "Value"], curves)] : []),
    ],
    notes: ["A bin holds its lower edge but not its upper one; the last holds both."],
  };
}
