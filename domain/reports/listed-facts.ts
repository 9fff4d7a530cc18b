import { DISTRIBUTION_NAMES } from "@/domain/distribution-names";
import type { SavedHistogram } from "@/domain/records/saved-histogram";
import { shorten } from "@/domain/shorten";

import { histogramFacts } from "./qualifiers";
import { exactCell, type Report, showFacts, showLine } from "./report";

type Facts = Report["params"];

/** They lie in a folder's index, whose size is capped. */
const LONGEST_FACT = 80;

function shown(facts: Facts, decimals: number): string[] {
  return facts.map((fact) => shorten(showFacts([fact], decimals), LONGEST_FACT));
}

/** The choices that a report states in a table, and not among its params. */
function tabledFacts({ kind, settings, tables }: Report): Facts {
  if (kind === "factorization") {
    return tables[0].columns.slice(1, -1).flatMap((title): Facts => {
      const [code, ...name] = title.split(" ");
      return name.length > 0 ? [[code, name.join(" ")]] : [];
    });
  }
  if (kind === "sampleSize") {
    return tables[0].rows.map(([label, cell]) => [String(label), cell]);
  }
  return settings.predictAt === undefined
    ? []
    : [["Prediction at x", exactCell(settings.predictAt)]];
}

/** What can tell a saved result from its neighbours in a list. */
export function listedResultFacts(report: Report, decimals: number): string[] {
  return shown([...report.params, ...tabledFacts(report)], decimals);
}

export function listedHistogramFacts(histogram: SavedHistogram, decimals: number): string[] {
  const { edges, fittedDensities } = histogram;
  const curves = fittedDensities.map(({ dist }) => DISTRIBUTION_NAMES[dist]);
  const facts: Facts = [
    ["Curves", curves.join(", ") || "none"],
    ["Bars", showLine([edges[0], " to ", edges[edges.length - 1]], decimals)],
  ];
  return shown([...facts, ...histogramFacts(histogram)], decimals);
}
