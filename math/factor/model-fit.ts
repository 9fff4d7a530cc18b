import { upperTail } from "../distributions/distribution";
import { noncentralityFor } from "../distributions/noncentral-chi-square";
import { OUT_OF_RANGE, type Outcome, TOO_FEW } from "../unavailable";

export interface ModelFit {
  /** χ², with Bartlett's correction. */
  readonly statistic: number;
  readonly df: number;
  readonly p: number;
  readonly rmsea: number;
  /** The 90% interval. */
  readonly rmseaLower: number;
  readonly rmseaUpper: number;
  /** Null where even no factors fit as well as chance allows, so that nothing is left to improve. */
  readonly tli: number | null;
}

interface Model {
  readonly discrepancy: number;
  readonly count: number;
  /** Of the correlation matrix. */
  readonly eigenvalues: readonly number[];
}

export function degreesOfFreedom(k: number, count: number): number {
  return ((k - count) ** 2 - k - count) / 2;
}

export function modelFit({ discrepancy, count, eigenvalues }: Model, n: number): Outcome<ModelFit> {
  const k = eigenvalues.length;
  const df = degreesOfFreedom(k, count);
  if (df === 0) {
    return { unavailable: "no degrees of freedom are left" };
  }
  if (!(n > k && n <= Number.MAX_SAFE_INTEGER)) {
    return n <= k ? TOO_FEW : OUT_OF_RANGE;
  }
  const corrected = n - 1 - (2 * k + 5) / 6;
  const statistic = (corrected - (2 * count) / 3) * discrepancy;
  const logDeterminant = eigenvalues.reduce((sum, value) => sum + Math.log(value), 0);
  const nullRatio = (-corrected * logDeterminant) / degreesOfFreedom(k, 0);
  const rmseaAt = (noncentrality: number): number => Math.sqrt(noncentrality / (df * (n - 1)));
  return {
    statistic,
    df,
    p: upperTail({ kind: "chiSquare", df }, statistic),
    rmsea: rmseaAt(Math.max(0, statistic - df)),
    rmseaLower: rmseaAt(noncentralityFor(statistic, df, 0.95)),
    rmseaUpper: rmseaAt(noncentralityFor(statistic, df, 0.05)),
    tli: nullRatio > 1 ? (nullRatio - statistic / df) / (nullRatio - 1) : null,
  };
}
