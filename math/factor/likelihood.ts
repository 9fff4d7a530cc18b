import { diagonalize, eigenvaluesOf, shiftDiagonal } from "../linear-algebra/jacobi";
import { dot, type Matrix, transpose } from "../linear-algebra/matrix";
import { rowProducts } from "../linear-algebra/products";
import { ABOVE_ONE } from "./extraction";

/**
 * The discrepancy F at given uniquenesses Ψ, with the loadings that are best for them
 * (Jöreskog, 1967). It follows from the eigenpairs of Ψ^−½·R·Ψ^−½, which are held smallest first.
 */
export interface Likelihood {
  readonly uniquenesses: readonly number[];
  /** Rows V with V·R·V′ = I and V·Ψ·V′ diagonal. Nearby uniquenesses need few rotations of them. */
  readonly basis: Matrix;
  readonly roots: readonly number[];
  /** How many roots belong to no factor. */
  readonly dropped: number;
  readonly discrepancy: number;
}

const SLACK = 1e-9;
const TIED_BELOW = 1e-8;

export function likelihoodAt(
  uniquenesses: readonly number[],
  nearbyBasis: Matrix,
  count: number,
): Likelihood {
  const k = uniquenesses.length;
  const system = {
    a: nearbyBasis.map(() => new Array<number>(k).fill(0)),
    vectors: nearbyBasis.map((row) => row.slice()),
  };
  shiftDiagonal(system, uniquenesses);
  diagonalize(system, (diagonal) => ({
    floor: 0,
    scales: diagonal.map(Math.sqrt),
    kept: 0,
    across: SLACK,
    within: SLACK,
  }));
  const roots = eigenvaluesOf(system).map((value) => 1 / value);
  const dropped = Math.max(k - count, roots.filter((root) => root <= ABOVE_ONE).length);
  const discrepancy = roots
    .slice(0, dropped)
    .reduce((sum, root) => sum + Math.max(0, root - 1 - Math.log(root)), 0);
  return { uniquenesses, basis: system.vectors, roots, dropped, discrepancy };
}

function weighted(rows: Matrix, weights: readonly number[]): number[][] {
  return rows.map((row) => {
    const product = weights.slice();
    for (let j = 0, n = product.length; j < n; j++) {
      product[j] *= row[j];
    }
    return product;
  });
}

/** The unit eigenvectors, with a row for each variable. */
function eigenvectorsOf({ uniquenesses, basis, roots }: Likelihood): number[][] {
  const scaled = transpose(weighted(basis, uniquenesses.map(Math.sqrt)));
  return weighted(scaled, roots.map(Math.sqrt));
}

/** ∂F/∂ ln ψᵢ. */
export function gradientOf(at: Likelihood): number[] {
  const vectors = eigenvectorsOf(at);
  const misfits = at.roots.slice(0, at.dropped).map((root) => 1 - root);
  return weighted(vectors, misfits).map((row, i) => dot(row, vectors[i]));
}

/** ∂²F/∂ ln ψᵢ ∂ ln ψⱼ, exactly (Jennrich and Robinson, 1969; Clarke, 1970). */
export function hessianOf(at: Likelihood): number[][] {
  const { roots, dropped } = at;
  const vectors = eigenvectorsOf(at);
  const minor = roots.slice(0, dropped);
  const overDropped = (weights: readonly number[]): number[][] =>
    rowProducts(weighted(vectors, weights), vectors, true);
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
      hessian[j][i] = hessian[i][j] = sum;
    }
  }
  return hessian;
}

/** A row for each of `count` factors. One whose root does not exceed 1 is empty. */
export function factorsAt(
  { uniquenesses, basis, roots, dropped }: Likelihood,
  count: number,
): number[][] {
  return Array.from({ length: count }, (_, f) => {
    const j = roots.length - 1 - f;
    const scale = j < dropped ? 0 : Math.sqrt(roots[j] * (roots[j] - 1));
    return basis[j].map((x, i) => scale * uniquenesses[i] * x);
  });
}
