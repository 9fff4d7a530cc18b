import { type ReactElement, useDeferredValue, useMemo } from "react";
import { View } from "react-native";

import { saveHistogram } from "@/core/library/saved";
import type { ScreenProps } from "@/core/navigation";
import { useReportExport } from "@/core/state/use-export-actions";
import { useServices } from "@/core/state/services";
import { DISTRIBUTION_NAMES } from "@/domain/distribution-names";
import { cumulativePlot, histogramPlot } from "@/domain/plots/fit-plots";
import type { SampleRecord } from "@/domain/records/index-records";
import type { SavedHistogram } from "@/domain/records/saved-histogram";
import { histogramReport } from "@/domain/reports/histogram";
import type { OrderStatistics } from "@/math";
import { Plot } from "@/shared/charts/plot";
import { ActionBar } from "@/shared/components/action-bar";
import { Page } from "@/shared/components/page";
import { Card } from "@/shared/components/card";
import { LoadingPage } from "@/shared/components/loading-page";
import { Chip } from "@/shared/forms/choice-chips";
import { LabeledInput } from "@/shared/forms/labeled-input";
import { layout } from "@/shared/theme/sizes";

import { AlphaChips } from "@/features/analysis/components/alpha-chips";
import { SampleReport } from "@/features/analysis/components/sample-report";
import { useFitView } from "@/features/analysis/hooks/use-fit-view";
import { type LoadedSample, useLoadedSample } from "@/features/analysis/hooks/use-loaded-sample";

const TITLE = "Histogram and fit";

interface BarsProps {
  readonly sample: SampleRecord;
  readonly histogram: SavedHistogram;
}

function Bars({ sample, histogram }: BarsProps): ReactElement {
  const { library } = useServices();
  const { shown, ...exportActions } = useReportExport(
    useMemo(() => histogramReport(sample.name, histogram), [sample.name, histogram]),
  );
  return (
    <>
      <Plot content={useMemo(() => histogramPlot(histogram), [histogram])} />
      <ActionBar
        {...exportActions}
        content={shown}
        saveLabel="Save histogram"
        save={() => saveHistogram(library, sample, histogram)}
      />
    </>
  );
}

interface CumulativeProps {
  readonly histogram: SavedHistogram;
  readonly sorted: OrderStatistics;
}

function Cumulative({ histogram, sorted }: CumulativeProps): ReactElement {
  // The histogram, beside the toggles, is drawn first.
  const settled = useDeferredValue(histogram);
  return (
    <Card title="Empirical and fitted CDF">
      <Plot content={useMemo(() => cumulativePlot(settled, sorted), [settled, sorted])} />
    </Card>
  );
}

interface FitPageProps {
  readonly sample: LoadedSample;
}

function FitPage({ sample }: FitPageProps): ReactElement {
  const view = useFitView(sample);
  const histogram = view.binError ? null : view.histogram;
  return (
    <Page title={TITLE} subtitle={sample.record.name}>
      <Card lead title="Histogram">
        <LabeledInput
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
              label={DISTRIBUTION_NAMES[fit]}
              checked={view.curves.includes(fit)}
              onPress={() => view.toggle(fit)}
            />
          ))}
        </View>
        {histogram && <Bars sample={sample.record} histogram={histogram} />}
      </Card>
      {histogram && (
        <>
          <Cumulative histogram={histogram} sorted={view.sorted} />
          <Card title="Fit tests">
            <AlphaChips />
            <SampleReport sample={sample.record} kind="fit" report={view.report} />
          </Card>
        </>
      )}
    </Page>
  );
}

export function FitScreen({ route: { params } }: ScreenProps<"Fit">): ReactElement {
  const { sample, problem } = useLoadedSample(params.sampleId);
  return sample ? <FitPage sample={sample} /> : <LoadingPage title={TITLE} problem={problem} />;
}
