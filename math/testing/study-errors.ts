// For tests: one comparison with studies.json, which runs on Node and on Hermes.
import { type FactorOptions, factorize, isUnavailable, type ModelFit } from "..";

interface Solution {
  readonly loadings: number[][];
  readonly factorCorrelations: number[][];
  readonly variances: number[];
}

const METHODS = ["components", "maximumLikelihood"] as const;
const INDICES = ["df", "rmsea", "rmseaLower", "rmseaUpper", "tli"] as const;

/** Solutions go by their rotation's name, with "Raw" where Kaiser normalization is off. */
interface Study extends Record<(typeof METHODS)[number], Record<string, Solution>> {
  readonly matrix: number[][];
  readonly n: number;
  readonly factors: number;
  readonly heywood: boolean;
  readonly rmsr: number;
  readonly fit: ModelFit;
}

/** Absolute, but for the test's statistic and p. */
export const STUDY_TARGETS = { solution: 3e-4, indices: 1e-4, test: 1e-6, heywood: 0 };

type Errors = Record<keyof typeof STUDY_TARGETS, number>;

function solutionError(study: Study, method: (typeof METHODS)[number], name: string): number {
  const known = study[method][name];
  const result = factorize(study.matrix, {
    method,
    rotation: name.replace("Raw", "") as FactorOptions["rotation"],
    kaiser: name.endsWith("Raw") ? false : undefined,
    factors: study.factors,
  });
  if (isUnavailable(result)) {
    throw new Error(result.unavailable);
  }
  const got = [result.loadings, result.factorCorrelations, result.rotatedVariance].flat(2);
  const expected = [known.loadings, known.factorCorrelations, known.variances].flat(2);
  return Math.max(...expected.map((x, i) => Math.abs(x - got[i])));
}

/** The largest error of each kind. */
export function studyErrors(study: Study): Errors {
  const { matrix, factors, n, fit: known } = study;
  const result = factorize(matrix, { method: "maximumLikelihood", rotation: "none", factors, n });
  if (isUnavailable(result) || !result.fit || isUnavailable(result.fit)) {
    throw new Error("The model has no fit.");
  }
  const { fit, rmsr, heywood } = result;
  const gap = (key: keyof ModelFit): number => Math.abs(Number(fit[key]) - Number(known[key]));
  const solutions = METHODS.flatMap((method) =>
    Object.keys(study[method]).map((name) => solutionError(study, method, name)),
  );
  return {
    solution: Math.max(...solutions),
    indices: Math.max(...INDICES.map(gap), Math.abs(rmsr - study.rmsr)),
    test: Math.max(gap("statistic") / known.statistic, gap("p") / (known.p || 1)),
    heywood: Number(heywood !== study.heywood),
  };
}
