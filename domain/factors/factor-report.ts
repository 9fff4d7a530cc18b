import { listed } from "@/domain/listed";
import { counted, showFixed } from "@/domain/numbers/display";
import { USUAL_CUTOFF } from "@/domain/records/result-settings";
import { rowFacts } from "./matrix-table";
import { countCell, type Report } from "@/domain/reports/report";

import { diagramSpec, screeSpec } from "./charts";
import { eigenvaluesAboveOne, arrivedCounts, countsTable } from "./counts";
import type { ScaleReliabilities } from "./factor-scales";
import { appliedRotation, isOblique, METHODS, ROTATIONS } from "./methods";
import { modelFit } from "./model-fit";
import { factorCount, type FactorStudy, isPolychoric, type MatrixStudy } from "./study";
import { singularSentence, suitability } from "./suitability";
import {
  eigenvalueTable,
  explainedVariance,
  extractionTables,
  loadingsTable,
  obliqueTables,
} from "./tables";

/** Where the matrix does not determine as many factors as are kept. */
function countWarnings(study: FactorStudy): string[] {
  const [k, m] = [study.variables.varNames.length, factorCount(study)];
  const isUndetermined = study.settings.method !== "components" && (k - m) ** 2 < k + m;
  return [
    isUndetermined &&
      `Too many factors for ${k} variables: other loadings would fit as well, so keep fewer or add variables.`,
    eigenvaluesAboveOne(study) === 0 &&
      "The variables are uncorrelated, so these loadings are arbitrary.",
  ].filter((warning) => warning !== false);
}

/** What is wrong with the solution. */
export function solutionWarnings(study: FactorStudy): string[] {
  const { solution, variables, settings } = study;
  const { heywood, heywoodVariables, converged, singular, iterations } = solution;
  const names = listed(heywoodVariables.map((i) => `“${variables.varNames[i]}”`));
  const excess = settings.method === "maximumLikelihood" ? "is at its upper bound" : "is above 1";
  return [
    ...countWarnings(study),
    heywood &&
      `Heywood case: the communality of ${names} ${excess}, so this solution is not proper.`,
    !converged &&
      `Not converged: the communalities were still changing after ${iterations} iterations.`,
    !solution.rotationConverged && "Not converged: the rotation was still changing at its limit.",
    singularSentence(study) ?? (false as const),
    singular && "Each initial communality is therefore the largest |r| in its row.",
    solution.extractedVariance.includes(0) &&
      "A factor with no positive eigenvalue has zero loadings.",
  ].filter((warning) => warning !== false);
}

/** n and the variables, which every export of the study names. */
export function matrixParams({ facts, variables }: MatrixStudy): Report["params"] {
  const { varNames, leftOutNames } = variables;
  const leftOut: Report["params"] =
    leftOutNames.length > 0 ? [["Left out", leftOutNames.join(", ")]] : [];
  return [...rowFacts(facts), ["Variables", countCell(varNames.length)], ...leftOut];
}

function modelParams(study: FactorStudy): Report["params"] {
  const { method, factors, kaiser } = study.settings;
  const { name, unit } = METHODS[method];
  const rotation = appliedRotation(study);
  const params: Report["params"] = [
    ["Method", name],
    [`${unit}s kept`, `${factorCount(study)} (${factors ? "by hand" : "eigenvalue > 1"})`],
    ["Rotation", ROTATIONS[rotation].name],
  ];
  if (isOblique(rotation)) {
    params.push(["Kaiser normalization", kaiser ? "On, as in SPSS" : "Off, as in R"]);
  }
  if (method === "principalFactors") {
    params.push(["Iterations", countCell(study.solution.iterations)]);
  }
  return params;
}

/**
 * The result to save. It does not depend on the counts, the order or the cut-off, so none of them
 * makes a saved result look unsaved.
 */
export function factorReport(study: FactorStudy): Report {
  const { facts, settings } = study;
  const { method, rotation, factors, kaiser } = settings;
  const { name, unit } = METHODS[method];
  const applied = appliedRotation(study);
  const oblique = obliqueTables(study);
  const fit = modelFit(study);
  const { overall, byVariable } = suitability(study);
  const plain = { ...study, counts: null, settings: { ...settings, cutoff: USUAL_CUTOFF } };
  return {
    kind: "factorization",
    title: name,
    sources: [{ label: "Matrix", name: facts.name }],
    settings: { method, rotation, factors, ...(oblique && { kaiser }) },
    headline: [
      `${counted(factorCount(study), unit.toLowerCase())} · `,
      applied === "none" ? "" : `${ROTATIONS[applied].name} · `,
      `${showFixed(explainedVariance(study), 1)}% of variance`,
      study.variables.leftOutNames.length > 0
        ? ` · ${study.variables.leftOutNames.length} left out`
        : "",
    ].filter((piece) => piece !== ""),
    params: [...matrixParams(study), ...modelParams(study)],
    tables: [
      loadingsTable(study),
      eigenvalueTable(study),
      ...extractionTables(study),
      ...(oblique ? [oblique.correlations, oblique.structure] : []),
      fit.indices,
      fit.residuals,
      overall,
      ...(byVariable ? [byVariable] : []),
    ],
    charts: [screeSpec(plain), diagramSpec(plain)],
    notes: [...facts.remarks, ...solutionWarnings(study)],
  };
}

/** The result to export, share or print: the saved one, its scales, and the counts once they are there. */
export function exportedFactorReport(
  study: FactorStudy,
  scales?: ScaleReliabilities | null,
): Report {
  const saved = factorReport(study);
  const report = scales
    ? {
        ...saved,
        tables: [...saved.tables, scales.table],
        notes: [...saved.notes, ...scales.notes],
      }
    : saved;
  const counts = arrivedCounts(study);
  if (!counts) {
    return report;
  }
  const thresholds = {
    caption: "Parallel analysis",
    columns: ["No.", "Eigenvalue", "Random, 95th percentile"],
    rows: counts.thresholds.map((random, i) => [countCell(i + 1), study.eigenvalues[i], random]),
  };
  return {
    ...report,
    tables: [...report.tables, countsTable(study), ...(isPolychoric(study) ? [] : [thresholds])],
    charts: report.charts.map((chart) => (chart.kind === "scree" ? screeSpec(study) : chart)),
  };
}
