import { type ReactElement, useDeferredValue, useMemo } from "react";

import { useConfidence } from "@/core/state/use-levels";
import { descriptivesReport } from "@/domain/reports/descriptives";
import { intervalsReport } from "@/domain/reports/intervals";
import type { LoadedSample } from "@/features/analysis/hooks/use-loaded-sample";
import { Card } from "@/shared/components/card";

import { SampleReport } from "./sample-report";

interface EstimateCardsProps {
  readonly sample: LoadedSample;
}

export function EstimateCards({ sample: { record, summary } }: EstimateCardsProps): ReactElement {
  // The lead card, where the level is chosen, is drawn first.
  const confidence = useDeferredValue(useConfidence()[0]);
  const descriptives = useMemo(
    () => descriptivesReport(record.name, summary),
    [record.name, summary],
  );
  const intervals = useMemo(
    () => intervalsReport(record.name, summary, confidence),
    [record.name, summary, confidence],
  );
  return (
    <>
      <Card title="Descriptives">
        <SampleReport sample={record} report={descriptives} />
      </Card>
      <Card title="Intervals">
        <SampleReport sample={record} report={intervals} />
      </Card>
    </>
  );
}
