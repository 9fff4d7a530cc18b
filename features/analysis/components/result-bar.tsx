import type { ReactElement } from "react";

import { isSaved, saveHistogram, saveResult } from "@/core/library/saved";
import { useActiveFolder, useServices } from "@/core/state/services";
import { useReportExporter } from "@/core/state/use-export-actions";
import type { SampleRecord } from "@/domain/records/index-records";
import type { SavedHistogram } from "@/domain/records/saved-histogram";
import type { Report } from "@/domain/reports/report";
import { ActionBar } from "@/shared/components/action-bar";

interface ResultBarProps {
  readonly report: Report;
  /** In the order of the report's own. */
  readonly sources: readonly SampleRecord[];
  /** With it, Save keeps this histogram of the first source, in place of the report. */
  readonly histogram?: SavedHistogram | null;
}

/** Save, Export, Share and Print for one report. */
export function ResultBar({ report, sources, histogram }: ResultBarProps): ReactElement {
  const { library } = useServices();
  const { folder, contents } = useActiveFolder();
  return (
    <ActionBar
      actions={useReportExporter()(report)}
      isSaved={isSaved(contents, histogram ?? report, sources)}
      saveLabel={histogram ? "Save histogram" : undefined}
      save={() =>
        histogram
          ? saveHistogram(library, sources[0], histogram)
          : saveResult(library, folder.id, { report, sources })
      }
    />
  );
}
