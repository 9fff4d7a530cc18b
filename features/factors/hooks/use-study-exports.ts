import { useMemo } from "react";

import { loadScaleReliabilities } from "@/core/library/factor-scales";
import { isSaved, saveResult } from "@/core/library/saved";
import { pacer } from "@/core/pacing";
import { useActiveFolder, useIsStale, useServices } from "@/core/state/services";
import { type ExportActions, useReportExporter } from "@/core/state/use-export-actions";
import { type ReportPageView, useReportPage } from "@/core/state/use-report-page";
import { factorPage } from "@/domain/factors/factor-page";
import { exportedFactorReport, factorReport } from "@/domain/factors/factor-report";
import { methodsParagraph } from "@/domain/factors/paragraph";
import type { FactorStudy } from "@/domain/factors/study";
import type { MatrixRecord } from "@/domain/records/index-records";
import { STALE_NOTE } from "@/domain/reports/staleness";
import type { ActionBarProps } from "@/shared/components/action-bar";

import type { StudyProgress } from "./use-study";

export interface StudyExports {
  readonly bar: ActionBarProps;
  readonly note: ReportPageView["note"];
  readonly sharePage: () => Promise<void>;
  /** Resolves to the text. */
  readonly copyParagraph: () => Promise<string>;
}

/** What leaves the app waits for the simulations, so that it never depends on when it was asked for. */
export function useStudyExports(
  record: MatrixRecord,
  { study, counting }: StudyProgress,
): StudyExports | null {
  const { library, clipboard } = useServices();
  const { contents } = useActiveFolder();
  const stale = useIsStale(record);
  const exportReport = useReportExporter();
  const page = useReportPage(record.id, [record]);
  const report = useMemo(() => study && factorReport(study), [study]);
  if (!study || !report) {
    return null;
  }
  const whole = async (): Promise<FactorStudy> => ({
    ...study,
    counts: await counting.finish(pacer()),
  });
  const scales = (): ReturnType<typeof loadScaleReliabilities> =>
    loadScaleReliabilities(library, record, study);
  const leaveBy = (way: keyof ExportActions) => async () =>
    exportReport(exportedFactorReport(await whole(), await scales()), stale)[way]?.();
  return {
    bar: {
      actions: { Export: leaveBy("Export"), Share: leaveBy("Share"), Print: leaveBy("Print") },
      isSaved: isSaved(contents, report, [record]),
      save: () => saveResult(library, record.folderId, { report, sources: [record] }),
    },
    note: page.note,
    sharePage: async () => page.share(factorPage(await whole(), await scales())),
    copyParagraph: async () => {
      const text = [methodsParagraph(await whole()), ...(stale ? [STALE_NOTE] : [])].join(" ");
      await clipboard.write(text);
      return text;
    },
  };
}
