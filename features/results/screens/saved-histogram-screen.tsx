import type { ReactElement } from "react";

import { readHistogram } from "@/core/library/saved";
import type { ScreenProps } from "@/core/navigation";
import { useStored } from "@/core/state/use-stored";
import { histogramReport } from "@/domain/analysis/histogram";
import { DeleteSavedButton } from "@/features/results/components/delete-saved-button";
import { SavedPage } from "@/features/results/components/saved-page";
import { useSaved } from "@/features/results/hooks/use-saved";
import { LoadingPage } from "@/shared/components/loading-page";

export function SavedHistogramScreen({
  route: { params },
}: ScreenProps<"SavedHistogram">): ReactElement {
  const record = useSaved(params.folderId).histograms.find(({ id }) => id === params.id);
  const saved = useStored(record, readHistogram);
  if (!saved.ready) {
    return (
      <LoadingPage
        title="Saved histogram"
        problem={saved.problem}
        action={record && <DeleteSavedButton record={record} />}
      />
    );
  }
  const report = histogramReport(saved.record.sourceName, saved.content);
  return <SavedPage record={saved.record} report={report} />;
}
