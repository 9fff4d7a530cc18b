import { type ReactElement, useDeferredValue, useMemo } from "react";

import { useConfidence } from "@/core/state/use-levels";
import { descriptivesReport } from "@/domain/reports/descriptives";
import { intervalsReport } from "@/domain/reports/intervals";
import { Panel } from "@/shared/components/panel";

import type { Subject } from "../hooks/use-subject";
import { SampleReport } from "./sample-report";

export function EstimatePanels({
  subject: { entry, summary },
}: {
  readonly subject: Subject;
}): ReactElement {
  // The lead card, where the level is chosen, is drawn first.
  const confidence = useDeferredValue(useConfidence()[0]);
  const descriptives = useMemo(
    () => descriptivesReport(entry.name, summary),
    [entry.name, summary],
  );
  const intervals = useMemo(
    () => intervalsReport(entry.name, summary, confidence),
    [entry.name, summary, confidence],
  );
  return (
    <>
      <Panel title="Descriptives">
        <SampleReport sample={entry} kind="descriptives" report={descriptives} />
      </Panel>
      <Panel title="Intervals">
        <SampleReport sample={entry} kind="intervals" report={intervals} />
      </Panel>
    </>
  );
}
