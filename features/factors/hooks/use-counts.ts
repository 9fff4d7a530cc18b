import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";

import { resumable } from "@/core/pacing";
import { type Paced, type PacedJob, usePacedJob } from "@/core/state/use-paced";
import { countSteps } from "@/domain/factors/study";
import type { Correlations } from "@/domain/records/matrix";
import type { SuggestedFactors, Outcome } from "@/math";

export interface Counting extends Paced<Outcome<SuggestedFactors>> {
  /** For what cannot do without the counts. */
  readonly finish: PacedJob<Outcome<SuggestedFactors>>;
}

/** The simulations run between frames, and only while their screen is in front. */
export function useCounts(variables: Correlations, n: number | null): Counting {
  const finish = useMemo(() => resumable(countSteps(variables, n)), [variables, n]);
  return { ...usePacedJob(useIsFocused() ? finish : null), finish };
}
