import { useCallback, useEffect, useState } from "react";

import type { CorrelationOutcome } from "@/core/library/correlations";
import { buildFreshMatrix } from "@/core/library/derived-samples";
import { type StackParams, useStack } from "@/core/navigation";
import type { Pace } from "@/core/pacing";
import { useServices } from "@/core/state/services";
import { usePacedJob } from "@/core/state/use-paced";
import { USUAL_CORRELATION } from "@/domain/records/correlation-method";
import { type Consent, TooFewCompleteRows } from "@/domain/tables/alignment";

export interface CorrelationRun {
  readonly progress: number;
  readonly problem: string | null;
  readonly consent: Consent | null;
  readonly agree: () => void;
  /** Offered for a new matrix, where blanks cost rows. */
  readonly goPairwise: (() => void) | null;
  readonly leave: () => void;
}

type Attempt = CorrelationOutcome & { readonly shortage?: string };

function asShortage(error: unknown): Attempt {
  if (error instanceof TooFewCompleteRows) {
    return { shortage: error.message };
  }
  throw error;
}

/** Starts at once unless the pairing needs the user's consent. Leaving the screen cancels it. */
export function useCorrelation(params: StackParams["Correlation"]): CorrelationRun {
  const { library, session } = useServices();
  const stack = useStack();
  const [request, setRequest] = useState({ ...params, agreed: false });
  const { progress, problem, value } = usePacedJob<Attempt>(
    useCallback(
      (pace: Pace) => buildFreshMatrix(library, request, pace).catch(asShortage),
      [library, request],
    ),
  );
  const { matrixId, consent, shortage } = value ?? {};

  useEffect(() => {
    if (matrixId && matrixId === request.matrixId) {
      stack.goBack();
    } else if (matrixId) {
      session.setState({ selection: null });
      stack.reset({
        index: 1,
        routes: [
          { name: "Tabs", params: { screen: "Factors" } },
          request.sampleIds.length === 2
            ? { name: "Related", params: { sampleIds: request.sampleIds, builtMatrixId: matrixId } }
            : { name: "Factorization", params: { matrixId } },
        ],
      });
    }
  }, [matrixId, request, session, stack]);

  return {
    progress: progress ?? 1,
    problem: problem ?? shortage ?? null,
    consent: consent ?? null,
    agree: () => setRequest({ ...request, agreed: true }),
    goPairwise:
      !params.matrixId && (shortage || consent?.dropsRows)
        ? () => setRequest({ ...request, method: { ...USUAL_CORRELATION, pairwise: true } })
        : null,
    leave: stack.goBack,
  };
}
