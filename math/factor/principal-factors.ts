import {
  diagonalize,
  type Eigensystem,
  eigenvaluesOf,
  shiftDiagonal,
  type Slack,
} from "../linear-algebra/jacobi";
import { type Matrix, transpose } from "../linear-algebra/matrix";
import {
  ABOVE_ONE,
  type Extraction,
  SINGULAR_BELOW,
  squaredMultipleCorrelations,
} from "./extraction";
import { communalitiesOf, leadingFactors, NEGLIGIBLE } from "./loadings";
import { rowProducts } from "../linear-algebra/products";

const ITERATION_CAP = 100;
const CONVERGED_BELOW = 1e-4;
const TIED_BELOW = 1e-8;
/** What an iteration leaves off the diagonal, as shares of the distances from the cut. */
const ACROSS = 2e-5;
const WITHIN = 3e-3;
/** What the last one leaves beside a kept eigenvalue. */
const FINAL_FLOOR = 1e-10;

function largestCorrelations(matrix: Matrix): number[] {
  return matrix.map((row, i) => Math.max(...row.map((r, j) => (i === j ? 0 : Math.abs(r)))));
}

function keptCount(diagonal: readonly number[], count: number): number {
  return diagonal.slice(0, count).filter((value) => value > NEGLIGIBLE).length;
}

/**
 * Communalities depend only on which eigenvalues lie above the cut between kept and dropped ones.
 * Entries that are small beside both their rows' distances from it can move none across.
 */
function iterationSlack(diagonal: readonly number[], count: number): Slack {
  const cut = count < diagonal.length ? Math.max(0, diagonal[count - 1] + diagonal[count]) / 2 : 0;
  return {
    floor: NEGLIGIBLE,
    scales: diagonal.map((value) => Math.sqrt(Math.abs(value - cut))),
    kept: keptCount(diagonal, count),
    across: ACROSS,
    within: WITHIN,
  };
}

/** Loadings need each kept eigenvector by itself. */
function finalSlack(diagonal: readonly number[], count: number): Slack {
  const slack = iterationSlack(diagonal, count);
  const scales = slack.scales.map((scale, p) => (p < slack.kept ? 0 : scale));
  return { ...slack, scales, floor: FINAL_FLOOR };
}

/**
 * The diagonal of the kept part of M. What A still has between a kept and a dropped row enters
 * to first order, as entry · λ / gap (Daleckii and Krein, 1965), which spares its rotation.
 */
function keptDiagonal(system: Eigensystem, count: number): number[] {
  const { a, vectors } = system;
  const diagonal = eigenvaluesOf(system);
  const kept = keptCount(diagonal, count);
  const weights = a.slice(0, kept).map((row, p) => {
    const weight = row.slice();
    for (let q = kept; q < row.length; q++) {
      const gap = diagonal[p] - diagonal[q];
      weight[q] *= gap > TIED_BELOW ? (2 * diagonal[p]) / gap : 0;
    }
    return weight;
  });
  const mixed = rowProducts(weights, transpose(vectors), false);
  return diagonal.map((_, i) => {
    let sum = 0;
    for (let p = 0; p < kept; p++) {
      sum += vectors[p][i] * mixed[p][i];
    }
    return sum;
  });
}

/** Iterated principal axes. `system` starts as the matrix's decomposition, and is used up. */
export function* principalFactors(
  matrix: Matrix,
  system: Eigensystem,
  count: number,
): Generator<number, Extraction> {
  const singular = Math.min(...eigenvaluesOf(system)) < SINGULAR_BELOW;
  const initialCommunalities = singular
    ? largestCorrelations(matrix)
    : squaredMultipleCorrelations(system);
  let communalities = initialCommunalities;
  let change = communalities.map((h) => h - 1);
  for (let iterations = 1; ; iterations++) {
    shiftDiagonal(system, change);
    diagonalize(system, (diagonal) => iterationSlack(diagonal, count));
    const previous = communalities;
    communalities = keptDiagonal(system, count);
    change = communalities.map((h, i) => h - previous[i]);
    const converged = change.every((step) => Math.abs(step) < CONVERGED_BELOW);
    yield iterations / ITERATION_CAP;
    if (converged || iterations === ITERATION_CAP) {
      diagonalize(system, (diagonal) => finalSlack(diagonal, count));
      const factors = leadingFactors(system, count);
      const heywoodVariables = communalitiesOf(factors).flatMap((h, i) =>
        h > ABOVE_ONE ? [i] : [],
      );
      return { factors, initialCommunalities, iterations, converged, singular, heywoodVariables };
    }
  }
}
