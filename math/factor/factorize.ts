import { runToEnd } from "../steps";
import type { Unavailable } from "../unavailable";
import { decompose, eigenvaluesOf } from "../linear-algebra/jacobi";
import { dot, type Matrix, transpose } from "../linear-algebra/matrix";
import { sortAndOrient, communalitiesOf, leadingFactors, NEGLIGIBLE } from "./loadings";
import { type Extraction, principalFactors } from "./principal-factors";
import { asStage } from "./progress";
import { type Rotation, ROTATIONS } from "./rotations";

const METHODS = ["components", "principalFactors"] as const;

export interface FactorOptions {
  readonly method: (typeof METHODS)[number];
  readonly rotation: Rotation;
  /** Without it, as many as have an eigenvalue above 1, and at least one. */
  readonly factors?: number;
}

export interface Factorization extends Omit<Extraction, "factors"> {
  /** Of the original matrix, largest first. */
  readonly eigenvalues: number[];
  /** A row for each variable. */
  readonly loadings: number[][];
  readonly communalities: number[];
  /** Each factor's sum of squared loadings, before and after rotation. */
  readonly extractedVariance: number[];
  readonly rotatedVariance: number[];
  readonly heywood: boolean;
}

export interface Unfactorable extends Unavailable {
  readonly smallestEigenvalue?: number;
}

const EXTRACTION_SHARE = 0.8;
const SEMIDEFINITE_FROM = -1e-8;
/** An eigenvalue or a communality exceeds 1 only if it does so by more than rounding. */
const ABOVE_ONE = 1 + 1e-9;

function isCorrelationMatrix(matrix: Matrix): boolean {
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
  if (!METHODS.includes(method)) {
    return { unavailable: "unknown method" };
  }
  if (!Object.keys(ROTATIONS).includes(rotation)) {
    return { unavailable: "unknown rotation" };
  }
  return isCorrelationMatrix(matrix) ? null : { unavailable: "not a correlation matrix" };
}

export function factorize(matrix: Matrix, options: FactorOptions): Factorization | Unfactorable {
  return runToEnd(factorizationSteps(matrix, options));
}

/** Yields after each iteration and each sweep of the rotation, with the share of their caps used. */
export function* factorizationSteps(
  matrix: Matrix,
  { method, rotation, factors: wanted }: FactorOptions,
): Generator<number, Factorization | Unfactorable> {
  const problem = inputProblem(matrix, { method, rotation });
  if (problem) {
    return problem;
  }
  const k = matrix.length;
  const system = decompose(matrix);
  yield 0;
  const smallestEigenvalue = system.a[k - 1][k - 1];
  if (smallestEigenvalue < SEMIDEFINITE_FROM) {
    return { unavailable: "not positive semidefinite", smallestEigenvalue };
  }
  const eigenvalues = eigenvaluesOf(system).map((value) => (value < 1e-14 ? 0 : value));
  const count = wanted ?? Math.max(1, eigenvalues.filter((value) => value > ABOVE_ONE).length);
  if (!Number.isInteger(count) || count < 1 || count > k) {
    return { unavailable: `the number of factors must be 1 to ${k}` };
  }
  const { factors, ...extraction }: Extraction =
    method === "principalFactors"
      ? yield* asStage(principalFactors(matrix, system, count), 0, EXTRACTION_SHARE)
      : {
          factors: leadingFactors(system, count),
          initialCommunalities: matrix.map(() => 1),
          iterations: 0,
          converged: true,
          singular: false,
        };
  const final = sortAndOrient(yield* asStage(ROTATIONS[rotation](factors), EXTRACTION_SHARE, 1));
  const communalities = communalitiesOf(factors);
  return {
    ...extraction,
    eigenvalues,
    loadings: transpose(final),
    communalities,
    extractedVariance: factors.map((factor) => dot(factor, factor)),
    rotatedVariance: final.map((factor) => dot(factor, factor)),
    heywood: method === "principalFactors" && communalities.some((h) => h > ABOVE_ONE),
  };
}
