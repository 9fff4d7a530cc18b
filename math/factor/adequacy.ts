import { chiSquareFunctions } from "../distributions/chi-square";
import { requireP, type Test } from "../inference/hypothesis-tests";
import { inverse } from "../linear-algebra/cholesky";
import { type Matrix, sumOf } from "../linear-algebra/matrix";
import { isUnavailable, type Outcome, type Unavailable } from "../unavailable";
import { SINGULAR_BELOW } from "./extraction";
import { observedEigenvalues, sampleSizeProblem } from "./observed-eigenvalues";

export interface Adequacy {
  readonly kmo: Outcome<number>;
  /** The KMO of each variable. */
  readonly msa: Outcome<number[]>;
  /** 0 for a singular matrix. */
  readonly determinant: number;
  readonly bartlett: Outcome<Test & { readonly df: number }>;
}

const SINGULAR: Unavailable = { unavailable: "the matrix is singular" };

function offDiagonalSquares(matrix: Matrix): number[] {
  return matrix.map((row, i) => sumOf(row.map((x, j) => (i === j ? 0 : x * x))));
}

/** Kaiser and Rice (1974): squared correlations against squared partial correlations. */
function samplingAdequacy(matrix: Matrix, inverted: Matrix): Pick<Adequacy, "kmo" | "msa"> {
  const plain = offDiagonalSquares(matrix);
  const partial = offDiagonalSquares(
    inverted.map((row, i) => row.map((x, j) => x / Math.sqrt(row[i] * inverted[j][j]))),
  );
  if (sumOf(plain) === 0) {
    const uncorrelated = { unavailable: "no variables correlate" };
    return { kmo: uncorrelated, msa: uncorrelated };
  }
  return {
    kmo: sumOf(plain) / (sumOf(plain) + sumOf(partial)),
    msa: plain.includes(0)
      ? { unavailable: "a variable correlates with no other" }
      : plain.map((squares, i) => squares / (squares + partial[i])),
  };
}

function sphericityTest(logDeterminant: number, k: number, n?: number): Adequacy["bartlett"] {
  if (n === undefined) {
    return { unavailable: "needs n" };
  }
  const df = (k * (k - 1)) / 2;
  const statistic = Math.max(0, -(n - 1 - (2 * k + 5) / 6) * logDeterminant);
  return (
    sampleSizeProblem(n, k) ??
    requireP({ statistic, df, p: chiSquareFunctions(df).upperTail(statistic) })
  );
}

/** Whether a correlation matrix is worth factoring. Only Bartlett's test needs n. */
export function adequacy(matrix: Matrix, n?: number): Outcome<Adequacy> {
  const values = observedEigenvalues(matrix);
  if (isUnavailable(values)) {
    return values;
  }
  const inverted = values[values.length - 1] < SINGULAR_BELOW ? null : inverse(matrix);
  if (!inverted) {
    return { kmo: SINGULAR, msa: SINGULAR, determinant: 0, bartlett: SINGULAR };
  }
  const logDeterminant = sumOf(values.map(Math.log));
  return {
    ...samplingAdequacy(matrix, inverted),
    determinant: Math.exp(logDeterminant),
    bartlett: sphericityTest(logDeterminant, matrix.length, n),
  };
}
