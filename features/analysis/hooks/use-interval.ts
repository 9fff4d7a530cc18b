import { useMemo } from "react";

import { useChoice } from "@/core/state/use-choice";
import type { Numbering, RowNoun } from "@/domain/inference/interval-caution";
import {
  intervalContext,
  type IntervalResult,
  intervalResult,
} from "@/domain/inference/interval-result";
import type { Study } from "@/domain/inference/study";
import type { Alternative, Outcome } from "@/math";
import { firstRefused, type NumberInput, type RefusedField } from "@/shared/forms/number-input";

import { useLevel } from "./use-level";

const SAME_PLACE: Numbering = (index) => index;

export interface IntervalView {
  readonly study: Study | null;
  /** Null while the level is refused. */
  readonly confidence: number | null;
  readonly side: Alternative;
  readonly setSide: (side: Alternative) => void;
  /** The level or σ, if either is. */
  readonly refused: RefusedField | null;
  /** Null while there is no study, or a field is refused. */
  readonly result: Outcome<IntervalResult> | null;
}

interface IntervalOptions {
  readonly sigma?: NumberInput | null;
  readonly rowOf?: Numbering;
  readonly noun?: RowNoun;
}

export function useInterval(
  subject: string,
  study: Study | null,
  { sigma: typedSigma = null, rowOf = SAME_PLACE, noun }: IntervalOptions = {},
): IntervalView {
  const level = useLevel();
  const { confidence } = level;
  const [side, setSide] = useChoice<Alternative>(subject, "side", "twoSided");
  const sigma = typedSigma?.value ?? null;
  const refused = firstRefused([level, typedSigma]);
  const context = useMemo(() => study && intervalContext(study, rowOf, noun), [study, rowOf, noun]);
  const result = useMemo(
    () =>
      study && context && confidence !== null && !refused
        ? intervalResult(study, { confidence, side, sigma }, context)
        : null,
    [study, context, confidence, side, sigma, refused],
  );
  return { study, confidence, side, setSide, refused, result };
}
