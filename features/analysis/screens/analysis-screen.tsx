import { type ReactElement, useDeferredValue } from "react";

import { type ScreenProps, useStack } from "@/core/navigation";
import { counted } from "@/domain/numbers/display";
import { EstimateCards } from "@/features/analysis/components/estimate-cards";
import { MeanIntervalCards } from "@/features/analysis/components/mean-interval-cards";
import { TestCards } from "@/features/analysis/components/test-cards";
import { ValuesAndSaved } from "@/features/analysis/components/values-and-saved";
import { useLoadedSample } from "@/features/analysis/hooks/use-loaded-sample";
import { IconButton } from "@/shared/components/icon-button";
import { LoadingPage } from "@/shared/components/loading-page";
import { Page } from "@/shared/components/page";

export function AnalysisScreen({ route: { params } }: ScreenProps<"Analysis">): ReactElement {
  const stack = useStack();
  const { sample, problem } = useLoadedSample(params.sampleId);
  // The interval is drawn first; the sections below the fold follow.
  const showRest = useDeferredValue(sample !== null);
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
    <Page title={sample.record.name} subtitle={counted(sample.record.n, "value")} action={edit}>
      <MeanIntervalCards sample={sample} />
      {showRest && (
        <>
          <EstimateCards sample={sample} />
          <TestCards sample={sample} />
          <ValuesAndSaved sample={sample} />
        </>
      )}
    </Page>
  );
}
