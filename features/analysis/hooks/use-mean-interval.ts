import { useMemo, useState } from "react";

import { useConfidence } from "@/core/state/use-levels";
import { useDecimals, useServices } from "@/core/state/services";
import { showBrief, showLevel } from "@/domain/numbers/display";
import { type Confidence, CONFIDENCE_LEVELS } from "@/domain/records/settings";
import {
  intervalCaution,
  type IntervalWording,
  intervalWording,
  showLimits,
} from "@/domain/reports/mean-interval";
import { isUnavailable, meanInterval } from "@/math";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

import type { IntervalChartProps } from "@/features/analysis/components/interval-chart";
import { spreadOf } from "@/features/analysis/components/interval-layout";
import type { LoadedSample } from "./use-loaded-sample";

export interface MeanIntervalView {
  readonly confidence: Confidence;
  readonly setConfidence: (confidence: Confidence) => void;
  /** Null when n is too small. */
  readonly wording: IntervalWording | null;
  readonly caution: string | null;
  readonly chart: IntervalChartProps;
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
  const range = `Data from ${showBrief(summary.min, summary.sd)} to ${showBrief(summary.max, summary.sd)}`;
  const spokenLevels = levels.map(
    (level) => `${showLevel(level.confidence)} ${showLimits(level.interval, decimals)}`,
  );
  const spoken = `Intervals for the mean: ${spokenLevels.join("; ")}. ${range}.`;
  return {
    confidence,
    setConfidence,
    wording,
    caution: intervalCaution(summary, confidence),
    chart: { summary, spread, levels, confidence, range, spoken },
    copied: copiedLine === wording?.reportLine,
    copy: (line) => runAction(() => clipboard.write(line).then(() => setCopiedLine(line))),
    problem,
  };
}
