import { useCallback, useMemo } from "react";

import { usePaced } from "@/core/state/use-paced";
import {
  examinationSteps,
  type FactorStudy,
  type KeptVariables,
  keptVariables,
  type MatrixStudy,
  solutionSteps,
} from "@/domain/factors/study";
import type { FactorSettings } from "@/domain/records/result-settings";
import { unfactorableMessage } from "@/domain/factors/unfactorable";
import { isUnavailable } from "@/math";

import { type Counting, useCounts } from "./use-counts";
import type { StoredMatrix } from "./use-matrix";

/** Most solutions take less, and then need no progress bar. */
const HEAD_START_MS = 60;

export interface StudyProgress {
  readonly variables: KeptVariables;
  /** Null if no settings can factorize the matrix. */
  readonly examined: MatrixStudy | null;
  /** Null while there is no solution. */
  readonly study: FactorStudy | null;
  readonly progress: number | undefined;
  /** Why there is no solution. */
  readonly problem: string | undefined;
  readonly counting: Counting;
}

/** Each part is computed again only when what it depends on changes. */
export function useStudy(
  { record, content }: StoredMatrix,
  settings: FactorSettings,
): StudyProgress {
  const { name, n, origin, correlation, remarks, pairedByPosition } = record;
  const { method, rotation, factors, kaiser, leftOut } = settings;
  const variables = useMemo(() => keptVariables(content, leftOut), [content, leftOut]);
  const examining = usePaced(
    useCallback(() => examinationSteps(variables, n), [variables, n]),
    HEAD_START_MS,
  );
  const solving = usePaced(
    useCallback(
      () => solutionSteps(variables, { method, rotation, factors, kaiser }, n),
      [variables, method, rotation, factors, kaiser, n],
    ),
    HEAD_START_MS,
  );
  const counting = useCounts(variables, n);
  const [examination, solution, counts = null] = [examining.value, solving.value, counting.value];
  const examined = useMemo(
    () =>
      examination && !isUnavailable(examination)
        ? {
            ...examination,
            facts: { name, n, origin, correlation, remarks, pairedByPosition },
            variables,
            counts,
          }
        : null,
    [examination, name, n, origin, correlation, remarks, pairedByPosition, variables, counts],
  );
  const study = useMemo(
    () =>
      examined && solution && !isUnavailable(solution) ? { ...examined, settings, solution } : null,
    [examined, settings, solution],
  );
  return {
    variables,
    examined,
    study,
    counting,
    progress: solving.progress ?? examining.progress,
    problem:
      solution && isUnavailable(solution)
        ? unfactorableMessage(solution, variables, correlation)
        : (solving.problem ?? examining.problem),
  };
}
