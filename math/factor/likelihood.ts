import { eigenpairs } from "../linear-algebra/eigenpairs";
import { dot, type Matrix, scaleColumns, transpose } from "../linear-algebra/matrix";
import { rowProducts } from "../linear-algebra/products";
import { ABOVE_ONE } from "./extraction";

/**
 * The discrepancy F at given uniquenesses Ψ, with the loadings that are best for them
 * (Jöreskog, 1967). It follows from the eigenpairs of Ψ^−½·R·Ψ^−½, which are held smallest first.
 */
export interface Likelihood {
  readonly uniquenesses: readonly number[];
  /** The eigenvectors, with a row for each variable. */
  readonly vectors: Matrix;
  readonly roots: readonly number[];
  /** How many roots belong to no factor. */
  readonly dropped: number;
  readonly discrepancy: number;
}

export const LEAST_UNIQUENESS = 0.005;
const TIED_BELOW = 1e-8;

export function boundedUniqueness(uniqueness: number): number {
  return Math.min(1, Math.max(LEAST_UNIQUENESS, uniqueness));
}

export function likelihoodAt(
  matrix: Matrix,
  uniquenesses: readonly number[],
  count: number,
): Likelihood {
  const k = uniquenesses.length;
  const scales = uniquenesses.map((psi) => 1 / Math.sqrt(psi));
  const { values: roots, vectors } = eigenpairs(
    scaleColumns(transpose(scaleColumns(matrix, scales)), scales),
  );
  const dropped = Math.max(k - count, roots.filter((root) => root <= ABOVE_ONE).length);
  const discrepancy = roots
    .slice(0, dropped)
    .reduce((sum, root) => sum + Math.max(0, root - 1 - Math.log(root)), 0);
  return { uniquenesses, vectors: transpose(vectors), roots, dropped, discrepancy };
}

/** ∂F/∂ψᵢ. */
export function gradientOf({ uniquenesses, roots, dropped, vectors }: Likelihood): number[] {
  const misfits = roots.slice(0, dropped).map((root) => 1 - root);
  return scaleColumns(vectors, misfits).map((row, i) => dot(row, vectors[i]) / uniquenesses[i]);
}

/**
 * ∂²F/∂ψᵢ∂ψⱼ, exactly (Jennrich and Robinson, 1969; Clarke, 1970). They work in ln ψ, where F is
 * so flat near the bound that Newton's steps creep.
 */
export function hessianOf(
  { uniquenesses, roots, dropped, vectors }: Likelihood,
  gradient: readonly number[],
): number[][] {
  const minor = roots.slice(0, dropped);
  const overDropped = (weights: readonly number[]): number[][] =>
    rowProducts(scaleColumns(vectors, weights), vectors, true);
  const projection = overDropped(minor.map(() => 1));
  const hessian = overDropped(minor);
  const couplings = roots
    .slice(dropped)
    .map((major) =>
      overDropped(
        minor.map((root) => ((1 - root) * (root + major)) / Math.max(major - root, TIED_BELOW)),
      ),
    );
  for (let i = 0, k = roots.length; i < k; i++) {
    for (let j = i; j < k; j++) {
      let sum = hessian[i][j] * projection[i][j];
      for (let f = dropped; f < k; f++) {
        sum += couplings[f - dropped][i][j] * vectors[i][f] * vectors[j][f];
      }
      hessian[j][i] = hessian[i][j] = sum / (uniquenesses[i] * uniquenesses[j]);
    }
    hessian[i][i] -= gradient[i] / uniquenesses[i];
  }
  return hessian;
}

/** A row for each of `count` factors. One whose root does not exceed 1 is empty. */
export function factorsAt(
  { uniquenesses, vectors, roots, dropped }: Likelihood,
  count: number,
): number[][] {
  return Array.from({ length: count }, (_, f) => {
    const j = roots.length - 1 - f;
    const excess = j < dropped ? 0 : roots[j] - 1;
    return uniquenesses.map((psi, i) => Math.sqrt(excess * psi) * vectors[i][j]);
  });
}
