import { cholesky, solve } from "../linear-algebra/cholesky";
import { type Eigensystem, eigenvaluesOf } from "../linear-algebra/jacobi";
import type { Matrix } from "../linear-algebra/matrix";
import type { Outcome, Unavailable } from "../unavailable";
import { type Extraction, SINGULAR_BELOW, squaredMultipleCorrelations } from "./extraction";
import { factorsAt, gradientOf, hessianOf, type Likelihood, likelihoodAt } from "./likelihood";
import { sortAndOrient, uncorrelated } from "./loadings";
import { degreesOfFreedom } from "./model-fit";
import { bestOfStarts, seededUniform } from "./starts";

interface Minimum extends Likelihood {
  readonly iterations: number;
  readonly converged: boolean;
}

const LEAST_UNIQUENESS = 0.005;
const SEEDED_STARTS = 8;
const ITERATION_CAP = 200;
const FLAT_BELOW = 1e-7;
/** The most that one step may change the logarithm of a uniqueness. */
const LONGEST_STEP = 2;
const ROUNDING = 1e-12;

function bounded(uniqueness: number): number {
  return Math.min(1, Math.max(LEAST_UNIQUENESS, uniqueness));
}

/** Newton's step in ln ψ for the free variables, damped until it is a descent within `reach`. */
function dampedStep(hessian: Matrix, slopes: readonly number[], reach: number): number[] {
  for (let damping = 1e-8; damping < 1e12; damping = Math.max(4 * damping, 1e-5)) {
    const damped = hessian.map((row) => row.slice());
    damped.forEach((row, i) => (row[i] += damping));
    const lower = cholesky(damped);
    const step = lower && solve(lower, slopes);
    if (step?.every((x) => Math.abs(x) <= reach)) {
      return step;
    }
  }
  return slopes.map(() => 0);
}

/** The next uniquenesses to try; null at a minimum. One that presses on its bound stays there. */
function nextUniquenesses(at: Likelihood, reach: number): number[] | null {
  const gradient = gradientOf(at);
  const next = at.uniquenesses.slice();
  const free = next.flatMap((psi, i) => (psi > LEAST_UNIQUENESS || gradient[i] < 0 ? [i] : []));
  const slopes = free.map((i) => gradient[i]);
  if (slopes.every((slope) => Math.abs(slope) < FLAT_BELOW)) {
    return null;
  }
  const hessian = hessianOf(at);
  const ofFree = free.map((i) => free.map((j) => hessian[i][j]));
  dampedStep(ofFree, slopes, reach).forEach((step, f) => {
    next[free[f]] = bounded(next[free[f]] * Math.exp(-step));
  });
  return next;
}

function* descend(start: Likelihood, count: number): Generator<number, Minimum> {
  let at = start;
  for (let iterations = 0, reach = LONGEST_STEP / 2; ; iterations++) {
    yield iterations / ITERATION_CAP;
    const next = nextUniquenesses(at, reach);
    if (!next || iterations === ITERATION_CAP) {
      return { ...at, iterations, converged: !next };
    }
    const tried = likelihoodAt(next, at.basis, count);
    const isLower = tried.discrepancy <= at.discrepancy + ROUNDING * (1 + at.discrepancy);
    at = isLower ? tried : at;
    reach = isLower ? Math.min(LONGEST_STEP, 2 * reach) : reach / 4;
  }
}

function modelProblem(eigenvalues: readonly number[], count: number): Unavailable | null {
  const k = eigenvalues.length;
  const most = eigenvalues.filter((_, f) => degreesOfFreedom(k, f + 1) >= 0).length;
  if (most === 0) {
    return { unavailable: "maximum likelihood needs at least 3 variables" };
  }
  if (Math.min(...eigenvalues) < SINGULAR_BELOW) {
    return { unavailable: "maximum likelihood needs a matrix that is not singular" };
  }
  const factors = most === 1 ? "1 factor" : `${most} factors`;
  return count > most
    ? { unavailable: `maximum likelihood can fit at most ${factors} to ${k} variables` }
    : null;
}

/**
 * The first start is the most that each uniqueness can be, so that of equally good solutions the
 * one that claims least is kept. The second is Jöreskog's, and the others are seeded.
 */
export function* maximumLikelihood(
  matrix: Matrix,
  system: Eigensystem,
  count: number,
): Generator<number, Outcome<Extraction>> {
  const eigenvalues = eigenvaluesOf(system);
  const problem = modelProblem(eigenvalues, count);
  if (problem) {
    return problem;
  }
  const initialCommunalities = squaredMultipleCorrelations(system);
  const basis = system.vectors.map((row, f) => row.map((x) => x / Math.sqrt(eigenvalues[f])));
  const uniform = seededUniform();
  const shares = [1, 1 - count / (2 * matrix.length)];
  const from = (start: number): Generator<number, Minimum> => {
    const uniquenesses = initialCommunalities.map((h) =>
      bounded((1 - h) * (shares[start] ?? uniform())),
    );
    return descend(likelihoodAt(uniquenesses, basis, count), count);
  };
  const best = yield* bestOfStarts(shares.length + SEEDED_STARTS, from, (end) => end.discrepancy);
  return {
    factors: sortAndOrient(uncorrelated(factorsAt(best, count))).factors,
    initialCommunalities,
    iterations: best.iterations,
    converged: best.converged,
    singular: false,
    heywoodVariables: best.uniquenesses.flatMap((psi, i) => (psi > LEAST_UNIQUENESS ? [] : [i])),
    discrepancy: best.discrepancy,
  };
}
