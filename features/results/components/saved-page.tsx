import { type ReactElement, type ReactNode, useState } from "react";

import { deleteSaved } from "@/core/library/saved";
import { useStack } from "@/core/navigation";
import { useReportOutlets } from "@/core/state/use-outlets";
import { useWorkbench } from "@/core/state/workbench";
import { showTime } from "@/domain/numbers/display";
import type { HistogramEntry, ResultEntry } from "@/domain/records/entries";
import type { Report } from "@/domain/reports/report";
import { STALE_NOTE } from "@/domain/reports/staleness";
import { Banner } from "@/shared/components/banner";
import { ConfirmDelete } from "@/shared/components/confirm-delete";
import { GlyphButton } from "@/shared/components/glyph-button";
import { Page } from "@/shared/components/page";
import { Panel } from "@/shared/components/panel";
import { ReportView } from "@/shared/components/report-view";
import { SlideSheet } from "@/shared/components/slide-sheet";

interface Props {
  readonly entry: ResultEntry | HistogramEntry;
  readonly report: Report;
  readonly chart?: ReactNode;
}

export function SavedPage({ entry, report, chart }: Props): ReactElement {
  const { library } = useWorkbench();
  const stack = useStack();
  const outlets = useReportOutlets(report, entry.stale);
  const [deleting, setDeleting] = useState(false);
  const close = (): void => setDeleting(false);
  const bin = (
    <GlyphButton
      label="Delete result"
      icon="trash-can-outline"
      ink="text"
      onPress={() => setDeleting(true)}
    />
  );
  return (
    <Page title={report.title} subtitle={`Saved ${showTime(entry.createdAt)}`} action={bin}>
      {entry.stale && <Banner tone="caution" text={STALE_NOTE} />}
      <Panel>
        <ReportView
          {...outlets}
          chart={chart}
          warnings={"kind" in entry && entry.kind === "factorization"}
        />
      </Panel>
      {deleting && (
        <SlideSheet title="Delete this result?" onClose={close}>
          <ConfirmDelete
            consequence="Its source is not affected."
            remove={() => deleteSaved(library, entry).then(stack.goBack)}
            onDone={close}
          />
        </SlideSheet>
      )}
    </Page>
  );
}
