import type { ReactElement } from "react";

import { readHistogram } from "@/core/library/saved";
import type { ScreenProps } from "@/core/navigation";
import { useStored } from "@/core/state/use-stored";
import { useCatalog } from "@/core/state/workbench";
import { histogramPlot } from "@/domain/plots/fit-plots";
import { histogramReport } from "@/domain/reports/histogram";
import { Plot } from "@/shared/charts/plot";
import { WaitingPage } from "@/shared/components/waiting-page";

import { SavedPage } from "../components/saved-page";

export function SavedHistogramScreen({
  route: { params },
}: ScreenProps<"SavedHistogram">): ReactElement {
  const entry = useCatalog(({ shelves }) =>
    shelves[params.folderId]?.histograms.find(({ id }) => id === params.id),
  );
  const saved = useStored(entry, readHistogram);
  if (!saved.ready) return <WaitingPage title="Saved histogram" problem={saved.problem} />;
  const report = histogramReport(saved.entry.sourceName, saved.content);
  return (
    <SavedPage
      entry={saved.entry}
      report={report}
      chart={<Plot content={histogramPlot(saved.content)} />}
    />
  );
}
