import { eigenvaluesOf } from "../linear-algebra/jacobi";
import { dot, type Matrix, multiply, transpose } from "../linear-algebra/matrix";
import { asStage, runToEnd } from "../steps";
import { isUnavailable, type Outcome, type Unavailable } from "../unavailable";
import { ABOVE_ONE, type Extraction } from "./extraction";
import { communalitiesOf, NEGLIGIBLE, type Pattern, sortAndOrient, variancesOf } from "./loadings";
import { type Method, type MethodRow, METHODS } from "./methods";
import { type ModelFit, modelFit } from "./model-fit";
import { type Residuals, residualsOf } from "./residuals";
import { isRotation, rotate, type Rotation } from "./rotations";

export interface FactorOptions {
  readonly method: Method;
  readonly rotation: Rotation;
  /** Without it, as many as have an eigenvalue above 1, and at least one. */
  readonly factors?: number;
  /** Kaiser normalization for oblimin and promax: on by default as in SPSS, off as in R. */
  readonly kaiser?: boolean;
  /** The number of rows behind the matrix, which the fit needs. */
  readonly n?: number;
}

interface RotatedSolution {
  /** The pattern, with a row for each variable. */
  readonly loadings: number[][];
  /** Each variable's correlations with the factors. */
  readonly structure: number[][];
  readonly factorCorrelations: number[][];
  /** The diagonal of ΦΛ′Λ, which sums to the extracted variance. */
  readonly rotatedVariance: number[];
  readonly rotationConverged: boolean;
}

export interface Factorization
  extends Omit<Extraction, "factors" | "discrepancy">, RotatedSolution, Residuals {
  /** Of the original matrix, largest first. */
  readonly eigenvalues: number[];
  readonly communalities: number[];
  /** Each factor's sum of squared loadings before rotation. */
  readonly extractedVariance: number[];
  readonly heywood: boolean;
  /** Only of maximum likelihood, and only with `n`. */
  readonly fit?: Outcome<ModelFit>;
}

export interface Unfactorable extends Unavailable {
  readonly smallestEigenvalue?: number;
}

const EXTRACTION_SHARE = 0.7;
/** Rounding leaves up to about 1e-14 of an eigenvalue that is zero. */
const ZERO_BELOW = 1e-13;
export const SEMIDEFINITE_FROM = -1e-8;

export function isCorrelationMatrix(matrix: Matrix): boolean {
  const near = (x: number, y: number): boolean => Math.abs(x - y) <= NEGLIGIBLE;
  const fits = (r: number, i: number, j: number): boolean =>
    Math.abs(r) <= 1 + NEGLIGIBLE && near(r, i === j ? 1 : matrix[j][i]);
  return (
    matrix.length >= 2 &&
    matrix.every((row) => row.length === matrix.length) &&
    matrix.every((row, i) => row.every((r, j) => fits(r, i, j)))
  );
}

function inputProblem(matrix: Matrix, { method, rotation }: FactorOptions): Unavailable | null {
  if (!Object.keys(METHODS).includes(method)) {
    return { unavailable: "unknown method" };
  }
  if (!isRotation(rotation)) {
    return { unavailable: "unknown rotation" };
  }
  return isCorrelationMatrix(matrix) ? null : { unavailable: "not a correlation matrix" };
}

function rotatedSolution(pattern: Pattern): RotatedSolution {
  const { factors, correlations } = sortAndOrient(pattern);
  const loadings = transpose(factors);
  return {
    loadings,
    structure: multiply(loadings, correlations),
    factorCorrelations: correlations,
    rotatedVariance: variancesOf({ factors, correlations }),
    rotationConverged: pattern.converged,
  };
}

export function factorize(matrix: Matrix, options: FactorOptions): Factorization | Unfactorable {
  return runToEnd(factorizationSteps(matrix, options));
}

function* solutionSteps(
  matrix: Matrix,
  { factors, discrepancy, ...extraction }: Extraction,
  { rotation, kaiser = true, n, eigenvalues }: FactorOptions & Pick<Factorization, "eigenvalues">,
): Generator<number, Outcome<Factorization>> {
  const pattern = yield* rotate(factors, rotation, kaiser);
  if (isUnavailable(pattern)) {
    return pattern;
  }
  yield 1;
  const hasFit = discrepancy !== undefined && n !== undefined;
  return {
    ...extraction,
    ...rotatedSolution(pattern),
    ...residualsOf(matrix, factors),
    ...(hasFit && { fit: modelFit({ discrepancy, count: factors.length, eigenvalues }, n) }),
    eigenvalues,
    communalities: communalitiesOf(factors),
    extractedVariance: factors.map((factor) => dot(factor, factor)),
    heywood: extraction.heywoodVariables.length > 0,
  };
}

/** Yields after each iteration and each sweep of the rotation, with the share of their caps used. */
export function* factorizationSteps(
  matrix: Matrix,
  options: FactorOptions,
): Generator<number, Factorization | Unfactorable> {
  const problem = inputProblem(matrix, options);
  if (problem) {
    return problem;
  }
  const k = matrix.length;
  const { start, extract }: MethodRow = METHODS[options.method];
  const system = start(matrix);
  yield 0;
  const smallestEigenvalue = system.a[k - 1][k - 1];
  if (smallestEigenvalue < SEMIDEFINITE_FROM) {
    return { unavailable: "not positive semidefinite", smallestEigenvalue };
  }
  const eigenvalues = eigenvaluesOf(system).map((value) => (value < ZERO_BELOW ? 0 : value));
  const count =
    options.factors ?? Math.max(1, eigenvalues.filter((value) => value > ABOVE_ONE).length);
  if (!Number.isInteger(count) || count < 1 || count > k) {
    return { unavailable: `the number of factors must be 1 to ${k}` };
  }
  const extraction = yield* asStage(extract(matrix, system, count), 0, EXTRACTION_SHARE);
  return isUnavailable(extraction)
    ? extraction
    : yield* asStage(
        solutionSteps(matrix, extraction, { ...options, eigenvalues }),
        EXTRACTION_SHARE,
        1,
      );
}
