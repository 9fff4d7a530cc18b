import type { ReactElement } from "react";

import { type ScreenProps, useStack } from "@/core/navigation";
import { SIGMA_RULE } from "@/domain/inference/input-rules";
import { showSampleSize } from "@/domain/numbers/display";
import { descriptivesReport } from "@/domain/reports/descriptives";
import { IntervalsSection } from "@/features/analysis/components/intervals-section";
import { ResultBar } from "@/features/analysis/components/result-bar";
import { SampleReport } from "@/features/analysis/components/sample-report";
import { TestCards } from "@/features/analysis/components/test-cards";
import { ValuesAndSaved } from "@/features/analysis/components/values-and-saved";
import { type LoadedSample, useLoadedSample } from "@/features/analysis/hooks/use-loaded-sample";
import { useSampleIntervals } from "@/features/analysis/hooks/use-sample-intervals";
import { Card } from "@/shared/components/card";
import { IconButton } from "@/shared/components/icon-button";
import { LoadingPage } from "@/shared/components/loading-page";
import { Page } from "@/shared/components/page";
import { useNumberInput } from "@/shared/forms/use-number-input";

interface SectionsProps {
  readonly sample: LoadedSample;
}

function Sections({ sample }: SectionsProps): ReactElement {
  const sigma = useNumberInput(SIGMA_RULE);
  const view = useSampleIntervals(sample, sigma);
  return (
    <>
      <IntervalsSection sample={sample} view={view} />
      <Card title="Intervals">
        {view.report && <ResultBar report={view.report} sources={[sample.record]} />}
      </Card>
      <Card title="Descriptives">
        <SampleReport
          sample={sample.record}
          report={descriptivesReport(sample.provenance, sample.summary)}
        />
      </Card>
      <TestCards sample={sample} sigma={sigma} />
      <ValuesAndSaved sample={sample} />
    </>
  );
}

export function AnalysisScreen({ route: { params } }: ScreenProps<"Analysis">): ReactElement {
  const stack = useStack();
  const { sample, problem } = useLoadedSample(params.sampleId);
  if (!sample) {
    return <LoadingPage title="Sample" problem={problem} />;
  }
  const edit = (
    <IconButton
      label="Edit sample"
      icon="pencil-outline"
      color="text"
      onPress={() => stack.navigate("SampleEditor", params)}
    />
  );
  return (
    <Page title={sample.record.name} subtitle={showSampleSize(sample.record)} action={edit}>
      <Sections sample={sample} />
    </Page>
  );
}
