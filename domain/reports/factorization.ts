import { counted, showFigure } from "@/domain/numbers/display";
import type { Correlations } from "@/domain/records/matrix";
import type { FactorSettings } from "@/domain/records/result-settings";
import {
  type Factorization,
  factorize,
  type FactorOptions,
  isUnavailable,
  type Unfactorable,
} from "@/math";

import { type MatrixFacts, rowFacts } from "./matrix-table";
import { type Cell, countCell, fixedCell, type Report, type Table, tableOf } from "./report";

export const METHOD_NAMES: Record<FactorOptions["method"], string> = {
  components: "Principal components",
  principalFactors: "Principal factors",
  maximumLikelihood: "Maximum likelihood",
};
export const ROTATION_NAMES: Record<FactorOptions["rotation"], string> = {
  none: "None",
  varimax: "Varimax",
  oblimin: "Oblimin",
  promax: "Promax",
};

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

function flags(
  { heywood, converged, singular, iterations, communalities, extractedVariance }: Factorization,
  varNames: readonly string[],
): string[] {
  const highest = varNames[communalities.indexOf(Math.max(...communalities))];
  return [
    heywood &&
      `Heywood case: the communality of “${highest}” is above 1, so this solution is not proper.`,
    !converged &&
      `Not converged: the communalities were still changing after ${iterations} iterations.`,
    singular &&
      "The matrix is singular, so each initial communality is the largest |r| in its row.",
    extractedVariance.includes(0) && "A factor with no positive eigenvalue has zero loadings.",
  ].filter((flag) => flag !== false);
}

export const LARGE_LOADING = 0.4;

function loadingCell(value: number): Cell {
  return { value, format: "fixed", weight: Math.abs(value) >= LARGE_LOADING ? "large" : "small" };
}

export function factorizationReport(
  matrix: MatrixFacts & Pick<Correlations, "varNames">,
  options: FactorSettings,
  result: Factorization,
): Report {
  const { name, remarks, varNames } = matrix;
  const k = varNames.length;
  const count = result.extractedVariance.length;
  const iterated = options.method === "principalFactors";
  const rotated = options.rotation === "varimax" && count > 1;
  const unit = iterated ? "Factor" : "Component";
  const columns = result.extractedVariance.map((_, f) => `${iterated ? "F" : "PC"}${f + 1}`);
  const sums = "Sum of squares";
  const params: Report["params"] = [
    ...rowFacts(matrix),
    ["Variables", countCell(k)],
    ["Method", METHOD_NAMES[options.method]],
    [`${unit}s kept`, `${count} (${options.factors ? "by hand" : "eigenvalue > 1"})`],
    ["Rotation", ROTATION_NAMES[rotated ? options.rotation : "none"]],
  ];
  if (iterated) {
    params.push(["Iterations", countCell(result.iterations)]);
  }
  return {
    kind: "factorization",
    title: METHOD_NAMES[options.method],
    sources: [{ label: "Matrix", name }],
    settings: options,
    headline: [
      `${counted(count, unit.toLowerCase())}${rotated ? " · Varimax" : ""} · `,
      fixedCell((100 * result.extractedVariance.reduce((sum, x) => sum + x)) / k),
      "% of variance",
    ],
    params,
    tables: [
      tableOf(
        rotated ? "Rotated loadings" : "Loadings",
        ["Variable", ...columns, "h²"],
        varNames.map((variable, i) => [
          variable,
          ...result.loadings[i].map(loadingCell),
          fixedCell(result.communalities[i]),
        ]),
      ),
      varianceTable(["Initial eigenvalues", "Eigenvalue"], result.eigenvalues, k),
      varianceTable(["Extracted variance", sums], result.extractedVariance, k),
      ...(rotated ? [varianceTable(["Rotated variance", sums], result.rotatedVariance, k)] : []),
      ...(iterated
        ? [
            tableOf(
              "Initial communalities",
              ["Variable", "Initial"],
              varNames.map((variable, i) => [variable, fixedCell(result.initialCommunalities[i])]),
            ),
          ]
        : []),
    ],
    charts: [{ kind: "scree", eigenvalues: result.eigenvalues }],
    notes: [...remarks, ...flags(result, varNames)],
  };
}

/** The most that rounding each r to its last written decimal can move an eigenvalue. */
function roundingReach({ values }: Correlations): number {
  const places = [2, 3, 4, 5, 6, 7, 8].find((digits) =>
    values.flat().every((r) => Number(r.toFixed(digits)) === r),
  );
  return places === undefined ? 0 : (values.length - 1) * 0.5 * 10 ** -places;
}

export function unfactorableMessage(
  { unavailable, smallestEigenvalue }: Unfactorable,
  matrix: Correlations,
): string {
  if (smallestEigenvalue === undefined) {
    return `This cannot be factorized: ${unavailable}.`;
  }
  const advice =
    -smallestEigenvalue <= roundingReach(matrix)
      ? "Rounding of the correlations could be the cause; enter them with more decimals."
      : "No data can have all these correlations at once; check their values and signs.";
  return `This matrix is ${unavailable}: its smallest eigenvalue is ${showFigure(smallestEigenvalue, 3)}. ${advice}`;
}

/** Why the matrix cannot be factorized; null if it can. */
export function factorizationProblem(matrix: Correlations): string | null {
  const result = factorize(matrix.values, { method: "components", rotation: "none" });
  return isUnavailable(result) ? unfactorableMessage(result, matrix) : null;
}
