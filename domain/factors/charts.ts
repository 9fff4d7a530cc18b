import type { ChartSpec } from "@/domain/charts/chart-spec";

import { arrivedCounts } from "./counts";
import { loadingsView } from "./loadings";
import { appliedRotation, isOblique } from "./methods";
import { type FactorStudy, isPolychoric, type MatrixStudy } from "./study";

/** With parallel analysis's line, once it has arrived. That line is no measure for polychoric eigenvalues. */
export function screeSpec(study: MatrixStudy): ChartSpec {
  const counts = arrivedCounts(study);
  return {
    kind: "scree",
    eigenvalues: [...study.eigenvalues],
    ...(counts && !isPolychoric(study) && { thresholds: [...counts.thresholds] }),
  };
}

/** Always sorted by factor, so that few lines cross. */
export function diagramSpec(study: FactorStudy): ChartSpec {
  const { rows, columns } = loadingsView({
    ...study,
    settings: { ...study.settings, sorted: true },
  });
  return {
    kind: "factorDiagram",
    factors: columns.map(({ code, name }) => ({ code, name })),
    variables: rows.map(({ name, factor, loadings }) => ({
      name,
      links: loadings
        .flatMap(({ value, isSalient }, f) => (isSalient ? { factor: f, loading: value } : []))
        .sort((a, b) => Number(b.factor === factor) - Number(a.factor === factor)),
    })),
    correlations: isOblique(appliedRotation(study)) ? study.solution.factorCorrelations : [],
  };
}
