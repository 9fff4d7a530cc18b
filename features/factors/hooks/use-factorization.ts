import { useCallback, useState } from "react";

import { usePaced } from "@/core/state/use-paced";
import { wholeField } from "@/domain/numbers/number-field";
import type { PlotData } from "@/domain/plots/plot-data";
import { screePlot } from "@/domain/plots/scree-plot";
import { factorizationReport, unfactorableMessage } from "@/domain/reports/factorization";
import type { Report } from "@/domain/reports/report";
import { factorizationSteps, type FactorOptions, isUnavailable } from "@/math";

import type { StoredMatrix } from "./use-matrix";

/** Most solutions take less, and then need no progress line. */
const HEAD_START_MS = 150;

interface Choices extends Omit<FactorOptions, "factors"> {
  readonly byHand: boolean;
  readonly count: string;
}

interface Outcome {
  readonly countError?: string;
  readonly problem?: string;
  readonly solution?: { readonly report: Report; readonly scree: PlotData };
}

export interface FactorizationView extends Outcome {
  readonly choices: Choices;
  readonly choose: (change: Partial<Choices>) => void;
  readonly progress?: number;
}

function* solve(
  { record, content }: StoredMatrix,
  { method, rotation, byHand, count }: Choices,
): Generator<number, Outcome> {
  const typed = byHand ? wholeField(1, record.k).safeParse(count) : undefined;
  if (typed?.error) {
    return { countError: typed.error.issues[0].message };
  }
  const options = { method, rotation, factors: typed?.data };
  const result = yield* factorizationSteps(content.values, options);
  if (isUnavailable(result)) {
    return { problem: unfactorableMessage(result, content) };
  }
  return {
    solution: {
      report: factorizationReport(record, content.varNames, options, result),
      scree: screePlot(result.eigenvalues),
    },
  };
}

export function useFactorization({ record, content }: StoredMatrix): FactorizationView {
  const [choices, setChoices] = useState<Choices>({
    method: "components",
    rotation: "none",
    byHand: false,
    count: "2",
  });
  const start = useCallback(() => solve({ record, content }, choices), [record, content, choices]);
  const { value, ...rest } = usePaced(start, HEAD_START_MS);
  return { ...rest, ...value, choices, choose: (change) => setChoices({ ...choices, ...change }) };
}
