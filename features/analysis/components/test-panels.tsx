import { type ReactElement, useMemo, useState } from "react";

import { useStack } from "@/core/navigation";
import { histogramPlot } from "@/domain/plots/fit-plots";
import { ZERO_VARIANCE_NOTE } from "@/domain/reports/descriptives";
import type { Hypothesis } from "@/domain/reports/hypothesis";
import { automaticBins } from "@/math";
import { Plot } from "@/shared/charts/plot";
import { Banner } from "@/shared/components/banner";
import { ButtonRow } from "@/shared/components/button-row";
import { Panel } from "@/shared/components/panel";
import { PillButton } from "@/shared/components/pill-button";
import { Words } from "@/shared/components/words";

import { useFit } from "../hooks/use-fit";
import type { Subject } from "../hooks/use-subject";
import { AlphaChips } from "./alpha-chips";
import { HypothesisSheet } from "./hypothesis-sheet";
import { SampleReport } from "./sample-report";

const NORMAL_ONLY = ["normal"] as const;

export function TestPanels({ subject }: { readonly subject: Subject }): ReactElement {
  const stack = useStack();
  const { report, binned } = useFit(subject, automaticBins(subject.summary.n), NORMAL_ONLY);
  const plot = useMemo(() => binned && histogramPlot(binned), [binned]);
  const [about, setAbout] = useState<Hypothesis["about"] | null>(null);
  if (!plot) {
    return (
      <Panel title="Fit, hypotheses and histogram">
        <Banner
          tone="caution"
          text={
            subject.summary.sd === 0
              ? ZERO_VARIANCE_NOTE
              : "The spread of this sample is too small to test or bin."
          }
        />
      </Panel>
    );
  }
  return (
    <>
      <Panel title="Normality/Fit">
        <AlphaChips />
        <SampleReport sample={subject.entry} kind="fit" report={report} />
      </Panel>
      <Panel title="Hypotheses">
        <Words ink="secondary">Compare the mean or the SD with a value that you expect.</Words>
        <ButtonRow>
          <PillButton grow look="outlined" label="Test the mean" onPress={() => setAbout("mean")} />
          <PillButton grow look="outlined" label="Test the SD" onPress={() => setAbout("sd")} />
        </ButtonRow>
        {about && (
          <HypothesisSheet subject={subject} about={about} onClose={() => setAbout(null)} />
        )}
      </Panel>
      <Panel title="Histogram">
        <Plot content={plot} />
        <PillButton
          look="outlined"
          label="Open histogram and fit"
          onPress={() => stack.navigate("Fit", { sampleId: subject.entry.id })}
        />
      </Panel>
    </>
  );
}
