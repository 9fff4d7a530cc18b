import { type ReactElement, useDeferredValue } from "react";

import { type ScreenProps, useStack } from "@/core/navigation";
import { counted } from "@/domain/numbers/display";
import { GlyphButton } from "@/shared/components/glyph-button";
import { Page } from "@/shared/components/page";
import { WaitingPage } from "@/shared/components/waiting-page";

import { EstimatePanels } from "../components/estimate-panels";
import { MeanIntervalPanels } from "../components/mean-interval-panels";
import { TestPanels } from "../components/test-panels";
import { ValuesAndSaved } from "../components/values-and-saved";
import { useSubject } from "../hooks/use-subject";

export function AnalysisScreen({ route: { params } }: ScreenProps<"Analysis">): ReactElement {
  const stack = useStack();
  const { subject, problem } = useSubject(params.sampleId);
  // The interval is drawn first; the sections below the fold follow.
  const showRest = useDeferredValue(subject !== null);
  if (!subject) return <WaitingPage title="Sample" problem={problem} />;
  const edit = (
    <GlyphButton
      label="Edit sample"
      icon="pencil-outline"
      ink="text"
      onPress={() => stack.navigate("SampleEditor", params)}
    />
  );
  return (
    <Page title={subject.entry.name} subtitle={counted(subject.entry.n, "value")} action={edit}>
      <MeanIntervalPanels subject={subject} />
      {showRest && (
        <>
          <EstimatePanels subject={subject} />
          <TestPanels subject={subject} />
          <ValuesAndSaved subject={subject} />
        </>
      )}
    </Page>
  );
}
