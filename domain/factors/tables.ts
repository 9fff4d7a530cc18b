import { USUAL_CUTOFF } from "@/domain/records/result-settings";
import { type Cell, countCell, fixedCell, type Table, tableOf } from "@/domain/reports/report";
import { sumOf } from "@/math";

import { factorLabels, reaches } from "./factor-names";
import { loadingsCaption } from "./loadings";
import { appliedRotation, isOblique } from "./methods";
import type { FactorStudy, MatrixStudy } from "./study";

function loadingCell(value: number): Cell {
  return { value, format: "fixed", weight: reaches(value, USUAL_CUTOFF) ? "large" : "small" };
}

const titlesOf = (study: FactorStudy): string[] => factorLabels(study).map(({ title }) => title);

/** Every loading, in the matrix's order, whatever the screen sorts or hides. */
export function loadingsTable(study: FactorStudy): Table {
  const { loadings, communalities } = study.solution;
  return tableOf(
    loadingsCaption(study),
    ["Variable", ...titlesOf(study), "h²"],
    study.variables.varNames.map((name, i) => [
      name,
      ...loadings[i].map(loadingCell),
      fixedCell(communalities[i]),
    ]),
  );
}

/** Null unless the factors may correlate. */
export function obliqueTables(
  study: FactorStudy,
): Record<"correlations" | "structure", Table> | null {
  if (!isOblique(appliedRotation(study))) {
    return null;
  }
  const { factorCorrelations, structure } = study.solution;
  const labels = factorLabels(study);
  return {
    correlations: tableOf(
      "Factor correlations",
      ["Factor", ...labels.map(({ code }) => code)],
      labels.map(({ title }, f) => [title, ...factorCorrelations[f].map(fixedCell)]),
    ),
    structure: tableOf(
      "Structure matrix",
      ["Variable", ...titlesOf(study)],
      study.variables.varNames.map((name, i) => [name, ...structure[i].map(loadingCell)]),
    ),
  };
}

function varianceTable(
  [caption, measure]: readonly [string, string],
  variances: readonly number[],
  k: number,
): Table {
  let sum = 0;
  const rows = variances.map((variance, i) => {
    sum += variance;
    return [
      countCell(i + 1),
      variance,
      fixedCell((100 * variance) / k),
      fixedCell((100 * sum) / k),
    ];
  });
  return tableOf(caption, ["No.", measure, "% of variance", "Cum. %"], rows);
}

export function eigenvalueTable({ eigenvalues }: MatrixStudy): Table {
  return varianceTable(["Initial eigenvalues", "Eigenvalue"], eigenvalues, eigenvalues.length);
}

/** The extracted and rotated variance, and the communalities that the iteration started from. */
export function extractionTables(study: FactorStudy): Table[] {
  const { extractedVariance, rotatedVariance, initialCommunalities } = study.solution;
  const { varNames } = study.variables;
  const rotation = appliedRotation(study);
  const sums = "Sum of squares";
  return [
    varianceTable(["Extracted variance", sums], extractedVariance, varNames.length),
    rotation !== "none" &&
      varianceTable(
        ["Rotated variance", isOblique(rotation) ? "Variance" : sums],
        rotatedVariance,
        varNames.length,
      ),
    study.settings.method === "principalFactors" &&
      tableOf(
        "Initial communalities",
        ["Variable", "Initial"],
        varNames.map((name, i) => [name, fixedCell(initialCommunalities[i])]),
      ),
  ].filter((table) => table !== false);
}

/** In percent. */
export function explainedVariance({ solution, eigenvalues }: FactorStudy): number {
  return (100 * sumOf(solution.extractedVariance)) / eigenvalues.length;
}
