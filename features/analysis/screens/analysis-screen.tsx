import type { ReactElement } from "react";

import { type ScreenProps, useStack } from "@/core/navigation";
import { useDecimals } from "@/core/state/workbench";
import { counted } from "@/domain/numbers/display";
import { descriptivesReport } from "@/domain/reports/descriptives";
import { showReport } from "@/domain/reports/report";
import { GlyphButton } from "@/shared/components/glyph-button";
import { Page } from "@/shared/components/page";
import { Panel } from "@/shared/components/panel";
import { ReportView } from "@/shared/components/report-view";
import { WaitingPage } from "@/shared/components/waiting-page";

import { MeanIntervalPanels } from "../components/mean-interval-panels";
import { useSubject } from "../hooks/use-subject";

export function AnalysisScreen({ route: { params } }: ScreenProps<"Analysis">): ReactElement {
  const stack = useStack();
  const decimals = useDecimals();
  const { subject, problem } = useSubject(params.sampleId);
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
      <Panel title="Descriptives">
        <ReportView
          shown={showReport(descriptivesReport(subject.entry.name, subject.summary), decimals)}
        />
      </Panel>
    </Page>
  );
}
