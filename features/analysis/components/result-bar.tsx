import type { ReactElement } from "react";

import { saveResult } from "@/core/library/saved";
import { useActiveFolder, useServices } from "@/core/state/services";
import { useReportExporter } from "@/core/state/use-export-actions";
import type { SampleRecord } from "@/domain/records/index-records";
import type { Report } from "@/domain/reports/report";
import { ActionBar } from "@/shared/components/action-bar";

interface ResultBarProps {
  readonly report: Report;
  /** In the order of the report's own. */
  readonly sources: readonly SampleRecord[];
}

/** Save result, Export, Share and Print for one report. */
export function ResultBar({ report, sources }: ResultBarProps): ReactElement {
  const { library } = useServices();
  const { folder } = useActiveFolder();
  return (
    <ActionBar
      actions={useReportExporter()(report)}
      content={JSON.stringify([
        report.params,
        report.headline,
        sources.map(({ updatedAt }) => updatedAt),
      ])}
      save={() => saveResult(library, folder.id, { report, sources })}
    />
  );
}
