import { cholesky, solve } from "../linear-algebra/cholesky";
import { type Eigensystem, eigenvaluesOf } from "../linear-algebra/jacobi";
import type { Matrix } from "../linear-algebra/matrix";
import { seededDraws } from "../seeded-draws";
import type { Outcome, Unavailable } from "../unavailable";
import { type Extraction, SINGULAR_BELOW, squaredMultipleCorrelations } from "./extraction";
import {
  boundedUniqueness,
  LEAST_UNIQUENESS,
  factorsAt,
  gradientOf,
  hessianOf,
  type Likelihood,
  likelihoodAt,
} from "./likelihood";
import { leadingFactors, sortAndOrient, uncorrelated } from "./loadings";
import { degreesOfFreedom } from "./model-fit";
import { areWithin, roughUniquenesses } from "./rough-uniquenesses";
import { bestOfStarts } from "./starts";

interface Minimum extends Likelihood {
  readonly iterations: number;
  readonly converged: boolean;
}

const SEED = 1967;
const SEEDED_STARTS = 14;
/** Of the most that a uniqueness can be. Lower starts linger at the bound, and find nothing better. */
const LEAST_SEEDED_SHARE = 0.3;
const ITERATION_CAP = 200;
const FLAT_BELOW = 1e-7;
/** The most that one step may change a uniqueness. */
const LONGEST_STEP = 0.4;
/** A search whose uniquenesses come this near to a known minimum would end there. */
const SAME_WITHIN = 0.03;
const ROUNDING = 1e-12;

/** Newton's step for the free variables, damped until it is a descent within `reach`. */
function dampedStep(hessian: Matrix, slopes: readonly number[], reach: number): number[] {
  for (let damping = 1e-8; damping < 1e12; damping = Math.max(4 * damping, 1e-4)) {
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
  if (free.every((i) => Math.abs(gradient[i] * next[i]) < FLAT_BELOW)) {
    return null;
  }
  const slopes = free.map((i) => gradient[i]);
  const hessian = hessianOf(at, gradient);
  const ofFree = free.map((i) => free.map((j) => hessian[i][j]));
  dampedStep(ofFree, slopes, reach).forEach((step, f) => {
    next[free[f]] = boundedUniqueness(next[free[f]] - step);
  });
  return next;
}

function minimumNear(uniquenesses: readonly number[], known: Minimum[]): Minimum | undefined {
  return known.find((end) => areWithin(SAME_WITHIN, end.uniquenesses, uniquenesses));
}

/** Newton's steps to a minimum, which joins the `known` ones if it is new. */
function* descend(
  start: readonly number[],
  evaluate: (uniquenesses: readonly number[]) => Likelihood,
  known: Minimum[],
): Generator<number, Minimum> {
  let at = evaluate(start);
  for (let iterations = 0, reach = LONGEST_STEP / 2; ; iterations++) {
    yield iterations / ITERATION_CAP;
    const next = nextUniquenesses(at, reach);
    if (!next || iterations === ITERATION_CAP) {
      known.push({ ...at, iterations, converged: !next });
      return known[known.length - 1];
    }
    const found = minimumNear(next, known);
    if (found) {
      return found;
    }
    yield iterations / ITERATION_CAP;
    const tried = evaluate(next);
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
  const problem = modelProblem(eigenvaluesOf(system), count);
  if (problem) {
    return problem;
  }
  const initialCommunalities = squaredMultipleCorrelations(system);
  const evaluate = (uniquenesses: readonly number[]): Likelihood =>
    likelihoodAt(matrix, uniquenesses, count);
  const { uniform, normal } = seededDraws(SEED);
  const seededShare = (): number => LEAST_SEEDED_SHARE + (1 - LEAST_SEEDED_SHARE) * uniform();
  const shares = [1, 1 - count / (2 * matrix.length)];
  const known: Minimum[] = [];
  function* from(start: number): Generator<number, Minimum> {
    const uniquenesses = initialCommunalities.map((h) =>
      boundedUniqueness((1 - h) * (shares[start] ?? seededShare())),
    );
    const factors = leadingFactors(system, count).map((factor) =>
      start < shares.length ? factor : factor.map(normal),
    );
    const rough =
      start === 0 ? uniquenesses : yield* roughUniquenesses(matrix, { factors, uniquenesses });
    return minimumNear(rough, known) ?? (yield* descend(rough, evaluate, known));
  }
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
