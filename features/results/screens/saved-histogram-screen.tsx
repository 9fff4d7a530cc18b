import type { ReactElement } from "react";

import { readHistogram } from "@/core/library/saved";
import type { ScreenProps } from "@/core/navigation";
import { useStored } from "@/core/state/use-stored";
import { useCatalog } from "@/core/state/services";
import { histogramPlot } from "@/domain/plots/fit-plots";
import { histogramReport } from "@/domain/reports/histogram";
import { Plot } from "@/shared/charts/plot";
import { LoadingPage } from "@/shared/components/loading-page";

import { SavedPage } from "@/features/results/components/saved-page";

export function SavedHistogramScreen({
  route: { params },
}: ScreenProps<"SavedHistogram">): ReactElement {
  const record = useCatalog(({ contentsByFolder }) =>
    contentsByFolder[params.folderId]?.histograms.find(({ id }) => id === params.id),
  );
  const saved = useStored(record, readHistogram);
  if (!saved.ready) {
    return <LoadingPage title="Saved histogram" problem={saved.problem} />;
  }
  const report = histogramReport(saved.record.sourceName, saved.content);
  return (
    <SavedPage
      record={saved.record}
      report={report}
      chart={<Plot content={histogramPlot(saved.content)} />}
    />
  );
}
