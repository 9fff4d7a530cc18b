import { useCallback, useEffect, useState } from "react";

import { buildFreshMatrix } from "@/core/library/derived-samples";
import { type StackParams, useStack } from "@/core/navigation";
import type { Pace } from "@/core/pacing";
import { useServices } from "@/core/state/services";
import { usePacedJob } from "@/core/state/use-paced";
import type { Consent } from "@/domain/tables/alignment";

export interface CorrelationRun {
  readonly progress: number;
  readonly problem: string | null;
  readonly consent: Consent | null;
  readonly agree: () => void;
  readonly leave: () => void;
}

/** Starts at once unless the pairing needs the user's consent. Leaving the screen cancels it. */
export function useCorrelation(params: StackParams["Correlation"]): CorrelationRun {
  const { library, session } = useServices();
  const stack = useStack();
  const [request, setRequest] = useState({ ...params, agreed: false });
  const { progress, problem, value } = usePacedJob(
    useCallback((pace: Pace) => buildFreshMatrix(library, request, pace), [library, request]),
  );
  const matrixId = value?.matrixId;

  useEffect(() => {
    if (matrixId && matrixId === request.matrixId) {
      stack.goBack();
    } else if (matrixId) {
      session.setState({ selection: null });
      stack.reset({
        index: 1,
        routes: [
          { name: "Tabs", params: { screen: "Factors" } },
          { name: "Factorization", params: { matrixId } },
        ],
      });
    }
  }, [matrixId, request, session, stack]);

  return {
    progress: progress ?? 1,
    problem: problem ?? null,
    consent: value?.consent ?? null,
    agree: () => setRequest({ ...params, agreed: true }),
    leave: stack.goBack,
  };
}
