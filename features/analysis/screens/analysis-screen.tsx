import type { ReactElement } from "react";

import type { ScreenProps } from "@/core/navigation";
import type { LoadedSample } from "@/domain/analysis/sample-analysis";
import { SECTIONS } from "@/domain/analysis/sections";
import { showSampleSize } from "@/domain/numbers/display";
import { OpenSection, SectionBar } from "@/features/analysis/components/analysis-sections";
import { ByGroupLink } from "@/features/analysis/components/by-group-link";
import { FiguresPage } from "@/features/analysis/components/figures-page";
import { AnalysisContext, useAnalysis } from "@/features/analysis/hooks/use-analysis";
import { useLoadedSample } from "@/features/analysis/hooks/use-loaded-sample";
import { BelowTheFold } from "@/shared/components/below-the-fold";
import { IconButton } from "@/shared/components/icon-button";
import { LoadingPage } from "@/shared/components/loading-page";
import { ReportNote } from "@/shared/components/report-note";
import { SavedList } from "@/shared/components/saved-list";
import { SectionTabs } from "@/shared/components/section-tabs";
import { TextButton } from "@/shared/components/text-button";

interface AnalysisPageProps {
  readonly sample: LoadedSample;
}

function AnalysisPage({ sample }: AnalysisPageProps): ReactElement {
  const view = useAnalysis(sample);
  const { record } = sample;
  const { section, open } = view;
  const hasBar = (view.report ?? view.refused) !== null && !view.hypotheses.isOpen;
  const actions = (
    <>
      <TextButton label="Report" onPress={view.sharePage} />
      {!record.derived && (
        <IconButton
          label="Edit sample"
          icon="pencil-outline"
          color="text"
          onPress={() => open("SampleEditor")}
        />
      )}
    </>
  );
  return (
    <AnalysisContext value={view}>
      <FiguresPage
        samples={[record]}
        title={record.name}
        subtitle={showSampleSize(record)}
        problem={view.problem}
        action={actions}
        toolbar={<SectionTabs names={SECTIONS} value={section} onChange={view.setSection} />}
        scrollKey={section}
        footer={hasBar && <SectionBar sample={sample} />}
      >
        <ByGroupLink sample={record} />
        <OpenSection sample={sample} />
        <ReportNote {...view.reportNote} onReport={view.sharePage} />
        <BelowTheFold>
          <SavedList rows={view.saved} onOpen={view.openSaved} />
        </BelowTheFold>
      </FiguresPage>
    </AnalysisContext>
  );
}

export function AnalysisScreen({ route: { params } }: ScreenProps<"Analysis">): ReactElement {
  const { sample, problem } = useLoadedSample(params.sampleId);
  return sample ? (
    <AnalysisPage sample={sample} />
  ) : (
    <LoadingPage title="Sample" problem={problem} />
  );
}
