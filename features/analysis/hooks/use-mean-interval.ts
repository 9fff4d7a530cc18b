import { useMemo, useState } from "react";

import { useDecimals, useServices } from "@/core/state/services";
import { useConfidence } from "@/core/state/use-levels";
import { intervalChart } from "@/domain/charts/interval-chart";
import { spreadOf } from "@/domain/charts/interval-layout";
import type { Chart } from "@/domain/charts/svg-canvas";
import { CONFIDENCE_LEVELS } from "@/domain/records/settings";
import {
  intervalCaution,
  type IntervalWording,
  intervalWording,
} from "@/domain/reports/mean-interval";
import { isUnavailable, meanInterval } from "@/math";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

import type { LoadedSample } from "./use-loaded-sample";

export interface MeanIntervalView {
  readonly confidence: number;
  readonly setConfidence: (confidence: number) => void;
  /** Null when n is too small. */
  readonly wording: IntervalWording | null;
  readonly caution: string | null;
  readonly chart: Chart;
  readonly copied: boolean;
  readonly copy: (line: string) => void;
  readonly problem: string | null;
}

export function useMeanInterval({
  record: { name },
  values,
  summary,
}: LoadedSample): MeanIntervalView {
  const { clipboard } = useServices();
  const decimals = useDecimals();
  const [confidence, setConfidence] = useConfidence();
  const [copiedLine, setCopiedLine] = useState<string | null>(null);
  const { runAction, problem } = useAsyncAction();
  const spread = useMemo(() => spreadOf(values, summary), [values, summary]);
  const levels = CONFIDENCE_LEVELS.flatMap((level) => {
    const interval = meanInterval(summary, level);
    return isUnavailable(interval) ? [] : { confidence: level, interval };
  });
  const chosen = levels.find((level) => level.confidence === confidence);
  const wording = chosen ? intervalWording({ name, summary, ...chosen }, decimals) : null;
  return {
    confidence,
    setConfidence,
    wording,
    caution: intervalCaution(summary, confidence),
    chart: intervalChart({ summary, spread, levels, confidence }, decimals),
    copied: copiedLine === wording?.reportLine,
    copy: (line) => runAction(() => clipboard.write(line).then(() => setCopiedLine(line))),
    problem,
  };
}
