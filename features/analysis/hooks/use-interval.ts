import { useMemo, useState } from "react";

import { useConfidence } from "@/core/state/use-levels";
import type { Numbering } from "@/domain/inference/interval-caution";
import {
  intervalContext,
  type IntervalResult,
  intervalResult,
} from "@/domain/inference/interval-result";
import type { Study } from "@/domain/inference/study";
import type { Alternative, Outcome } from "@/math";

const SAME_PLACE: Numbering = (index) => index;

export interface IntervalView {
  readonly confidence: number;
  readonly setConfidence: (confidence: number) => void;
  readonly side: Alternative;
  readonly setSide: (side: Alternative) => void;
  /** Null while there is no study. */
  readonly result: Outcome<IntervalResult> | null;
}

export function useInterval(
  study: Study | null,
  sigma: number | null,
  placeOf: Numbering = SAME_PLACE,
): IntervalView {
  const [confidence, setConfidence] = useConfidence();
  const [side, setSide] = useState<Alternative>("twoSided");
  const context = useMemo(() => study && intervalContext(study, placeOf), [study, placeOf]);
  const result = useMemo(
    () => study && context && intervalResult(study, { confidence, side, sigma }, context),
    [study, context, confidence, side, sigma],
  );
  return { confidence, setConfidence, side, setSide, result };
}
