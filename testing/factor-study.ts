import { countSteps, type FactorStudy, studySteps } from "@/domain/factors/study";
import type { Correlations } from "@/domain/records/matrix";
import { DEFAULT_FACTOR_SETTINGS, type FactorSettings } from "@/domain/records/result-settings";
import { isUnavailable, runToEnd } from "@/math";

/** A solved study, without its counts. */
export function studyOf(
  matrix: Correlations,
  settings: Partial<FactorSettings> = {},
  facts: Partial<FactorStudy["facts"]> = {},
): FactorStudy {
  const study = runToEnd(
    studySteps(
      { name: "M", n: null, origin: "entered", remarks: [], pairedByPosition: false, ...facts },
      matrix,
      { ...DEFAULT_FACTOR_SETTINGS, ...settings },
    ),
  );
  if (isUnavailable(study)) {
    throw new Error(study.unavailable);
  }
  return study;
}

export function withCounts(study: FactorStudy): FactorStudy {
  return { ...study, counts: runToEnd(countSteps(study.variables, study.facts.n)) };
}
