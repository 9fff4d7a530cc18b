import { type ReactElement, useDeferredValue, useMemo } from "react";
import { View } from "react-native";

import { saveHistogram } from "@/core/library/saved";
import type { ScreenProps } from "@/core/navigation";
import { useReportOutlets } from "@/core/state/use-outlets";
import { useWorkbench } from "@/core/state/workbench";
import { LAW_NAMES } from "@/domain/distribution-names";
import { cumulativePlot, histogramPlot } from "@/domain/plots/fit-plots";
import type { SampleEntry } from "@/domain/records/entries";
import type { Binned } from "@/domain/records/saved-histogram";
import { histogramReport } from "@/domain/reports/histogram";
import type { OrderStatistics } from "@/math";
import { Plot } from "@/shared/charts/plot";
import { ActionStrip } from "@/shared/components/action-strip";
import { Page } from "@/shared/components/page";
import { Panel } from "@/shared/components/panel";
import { WaitingPage } from "@/shared/components/waiting-page";
import { Chip } from "@/shared/forms/choice-chips";
import { EntryField } from "@/shared/forms/entry-field";
import { layout } from "@/shared/theme/measures";

import { AlphaChips } from "../components/alpha-chips";
import { SampleReport } from "../components/sample-report";
import { useFitView } from "../hooks/use-fit-view";
import { type Subject, useSubject } from "../hooks/use-subject";

const TITLE = "Histogram and fit";

function Bars({
  sample,
  binned,
}: {
  readonly sample: SampleEntry;
  readonly binned: Binned;
}): ReactElement {
  const { library } = useWorkbench();
  const { shown, ...outlets } = useReportOutlets(
    useMemo(() => histogramReport(sample.name, binned), [sample.name, binned]),
  );
  return (
    <>
      <Plot content={useMemo(() => histogramPlot(binned), [binned])} />
      <ActionStrip
        {...outlets}
        content={shown}
        saveLabel="Save histogram"
        save={() => saveHistogram(library, sample, binned)}
      />
    </>
  );
}

function Cumulative({
  binned,
  sorted,
}: {
  readonly binned: Binned;
  readonly sorted: OrderStatistics;
}): ReactElement {
  // The histogram, beside the toggles, is drawn first.
  const settled = useDeferredValue(binned);
  return (
    <Panel title="Empirical and fitted CDF">
      <Plot content={useMemo(() => cumulativePlot(settled, sorted), [settled, sorted])} />
    </Panel>
  );
}

function FitPage({ subject }: { readonly subject: Subject }): ReactElement {
  const view = useFitView(subject);
  const binned = view.binError ? null : view.binned;
  return (
    <Page title={TITLE} subtitle={subject.entry.name}>
      <Panel lead title="Histogram">
        <EntryField
          numeric
          keyboardType="number-pad"
          label="Bins"
          placeholder="Automatic"
          value={view.binText}
          onChangeText={view.setBinText}
          help={view.binHelp}
          error={view.binError}
        />
        <View role="group" aria-label="Fitted curves" style={layout.wrap}>
          {view.applicable.map((fit) => (
            <Chip
              key={fit}
              role="checkbox"
              label={LAW_NAMES[fit]}
              checked={view.curves.includes(fit)}
              onPress={() => view.toggle(fit)}
            />
          ))}
        </View>
        {binned && <Bars sample={subject.entry} binned={binned} />}
      </Panel>
      {binned && (
        <>
          <Cumulative binned={binned} sorted={view.sorted} />
          <Panel title="Fit tests">
            <AlphaChips />
            <SampleReport sample={subject.entry} kind="fit" report={view.report} />
          </Panel>
        </>
      )}
    </Page>
  );
}

export function FitScreen({ route: { params } }: ScreenProps<"Fit">): ReactElement {
  const { subject, problem } = useSubject(params.sampleId);
  return subject ? <FitPage subject={subject} /> : <WaitingPage title={TITLE} problem={problem} />;
}
