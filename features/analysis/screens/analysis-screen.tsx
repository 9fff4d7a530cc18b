import type { ReactElement } from "react";

import type { ScreenProps } from "@/core/navigation";
import type { LoadedSample } from "@/domain/analysis/sample-analysis";
import { showSampleSize } from "@/domain/numbers/display";
import { OpenSection } from "@/features/analysis/components/analysis-sections";
import { ByGroupLink } from "@/features/analysis/components/by-group-link";
import { FiguresPage } from "@/features/analysis/components/figures-page";
import { ResultBar } from "@/features/analysis/components/result-bar";
import { SECTIONS, useAnalysis } from "@/features/analysis/hooks/use-analysis";
import { useLoadedSample } from "@/features/analysis/hooks/use-loaded-sample";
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
  const { section, report, refused, histogram } = view;
  const actions = (
    <>
      <TextButton label="Report" onPress={view.sharePage} />
      {!record.derived && (
        <IconButton
          label="Edit sample"
          icon="pencil-outline"
          color="text"
          onPress={() => view.open("SampleEditor")}
        />
      )}
    </>
  );
  return (
    <FiguresPage
      samples={[record]}
      title={record.name}
      subtitle={showSampleSize(record)}
      problem={view.problem}
      action={actions}
      toolbar={<SectionTabs names={SECTIONS} value={section} onChange={view.setSection} />}
      scrollKey={section}
      footer={
        (report ?? refused) &&
        !view.hypotheses.isOpen && (
          <ResultBar report={report} refused={refused} sources={[record]} histogram={histogram} />
        )
      }
    >
      <ByGroupLink sample={record} />
      <OpenSection sample={sample} view={view} />
      <ReportNote {...view.reportNote} onReport={view.sharePage} />
      <SavedList rows={view.saved} onOpen={view.openSaved} />
    </FiguresPage>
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
