import { showFigure } from "@/domain/numbers/display";
import { type CorrelationMethod, USUAL_CORRELATION } from "@/domain/records/correlation-method";
import type { Correlations } from "@/domain/records/matrix";
import { factorize, isUnavailable, type Unfactorable } from "@/math";

/** The most that rounding each r to its last written decimal can move an eigenvalue. */
function roundingReach({ values }: Correlations): number {
  const places = [2, 3, 4, 5, 6, 7, 8].find((digits) =>
    values.flat().every((r) => Number(r.toFixed(digits)) === r),
  );
  return places === undefined ? 0 : (values.length - 1) * 0.5 * 10 ** -places;
}

/** Null if the way that it was computed cannot be the cause. */
function waysOut({ kind, pairwise }: CorrelationMethod): string | null {
  if (kind === "polychoric") {
    return `Polychoric correlations are estimated pair by pair, and need not fit together. Rebuild it as Pearson or Spearman${pairwise ? " on complete rows" : ""}, or leave out variables with rare answers.`;
  }
  return pairwise
    ? "Pairwise correlations come from different rows, and need not fit together. Rebuild it on complete rows, or leave out variables with many blanks."
    : null;
}

export function unfactorableMessage(
  { unavailable, smallestEigenvalue }: Unfactorable,
  matrix: Correlations,
  method: CorrelationMethod = USUAL_CORRELATION,
): string {
  if (smallestEigenvalue === undefined) {
    return `This cannot be factorized: ${unavailable}.`;
  }
  const advice =
    -smallestEigenvalue <= roundingReach(matrix)
      ? "Rounding of the correlations could be the cause; enter them with more decimals."
      : "No data can have all these correlations at once; check their values and signs.";
  return `This matrix is ${unavailable}: its smallest eigenvalue is ${showFigure(smallestEigenvalue, 3)}. ${waysOut(method) ?? advice}`;
}

/** Why the matrix cannot be factorized; null if it can. */
export function factorizationProblem(matrix: Correlations): string | null {
  const result = factorize(matrix.values, { method: "components", rotation: "none" });
  return isUnavailable(result) ? unfactorableMessage(result, matrix) : null;
}
