import type { ReactElement } from "react";

import { useDecimals } from "@/core/state/services";
import { useValuesExport } from "@/core/state/use-export-actions";
import type { LoadedSample } from "@/domain/analysis/sample-analysis";
import { reportIn } from "@/domain/reports/join-reports";
import { showTable } from "@/domain/reports/report";
import { type AnalysisView, useAnalysisView } from "@/features/analysis/hooks/use-analysis";
import { ActionBar } from "@/shared/components/action-bar";
import { Banner } from "@/shared/components/banner";
import { BelowTheFold } from "@/shared/components/below-the-fold";
import { BottomSheet } from "@/shared/components/bottom-sheet";
import { ButtonRow } from "@/shared/components/button-row";
import { Card } from "@/shared/components/card";
import { DataGrid } from "@/shared/components/data-grid";
import { Fold } from "@/shared/components/fold";
import { PillButton } from "@/shared/components/pill-button";
import { ThemedText } from "@/shared/components/themed-text";
import { untilCorrected } from "@/shared/forms/number-input";

import { BarChips } from "./bar-chips";
import { FitCards } from "./fit-cards";
import { IntervalsSection, SigmaInput } from "./intervals-section";
import { ReportCharts } from "./report-charts";
import { ResultBar } from "./result-bar";
import { TestForm, TestOutcome } from "./test-form";

interface SectionProps {
  readonly sample: LoadedSample;
  readonly view: AnalysisView;
}

function DescriptivesSection({ sample, view: { report, open } }: SectionProps): ReactElement {
  const decimals = useDecimals();
  const valuesExport = useValuesExport(sample);
  return (
    <>
      {report && (
        <Card lead hideTitle title="Descriptives">
          <DataGrid {...showTable(report.tables[0], decimals)} />
          <BelowTheFold>
            <ReportCharts report={report} />
          </BelowTheFold>
        </Card>
      )}
      <BelowTheFold>
        <Card title="Values">
          <PillButton variant="outlined" label="Show values" onPress={() => open("Values")} />
          <ActionBar actions={valuesExport} />
        </Card>
      </BelowTheFold>
    </>
  );
}

function HypothesesSection({
  sample,
  view: { hypotheses, intervals },
}: SectionProps): ReactElement {
  const { about, test, isOpen, open, close } = hypotheses;
  return (
    <Card lead hideTitle title="Hypotheses">
      <ThemedText color="secondary">
        Compare the mean or the SD with a value that you expect.
      </ThemedText>
      <ButtonRow>
        <PillButton grow variant="outlined" label="Test the mean" onPress={() => open("mean")} />
        <PillButton grow variant="outlined" label="Test the SD" onPress={() => open("sd")} />
      </ButtonRow>
      {!isOpen && <Banner tone="caution" text={untilCorrected("No test", test.refused)} />}
      {!isOpen && test.result && <TestOutcome result={test.result} />}
      {isOpen && (
        <BottomSheet title={about === "mean" ? "Test the mean" : "Test the SD"} onClose={close}>
          <TestForm test={test} />
          {about === "mean" && (
            <Fold
              title="Options"
              detail={intervals.sigma.value === undefined ? "" : "σ known"}
              problem={intervals.sigma.refused?.reason}
            >
              <SigmaInput sigma={intervals.sigma} />
            </Fold>
          )}
          <ResultBar
            report={reportIn(test.result)}
            refused={test.refused}
            sources={[sample.record]}
          />
        </BottomSheet>
      )}
    </Card>
  );
}

function HistogramSection({ sample, view }: SectionProps): ReactElement {
  return (
    <Card lead hideTitle title="Histogram">
      <BarChips sample={sample} isCentred={view.isCentred} onChange={view.setCentred} />
      {view.report && <ReportCharts report={view.report} />}
      <PillButton
        variant="outlined"
        label="Open histogram and fit"
        onPress={() => view.open("Fit")}
      />
    </Card>
  );
}

export function OpenSection({ sample }: Pick<SectionProps, "sample">): ReactElement | null {
  const view = useAnalysisView();
  if (view.note) {
    return <Banner tone="caution" text={view.note} />;
  }
  switch (view.section) {
    case "Descriptives":
      return <DescriptivesSection sample={sample} view={view} />;
    case "Intervals":
      return <IntervalsSection sample={sample} view={view.intervals} />;
    case "Normality/Fit":
      return (
        view.fit && (
          <FitCards fit={view.fit}>
            <ReportCharts report={view.fit.report} />
          </FitCards>
        )
      );
    case "Hypotheses":
      return <HypothesesSection sample={sample} view={view} />;
    case "Histogram":
      return <HistogramSection sample={sample} view={view} />;
  }
}

export function SectionBar({ sample }: Pick<SectionProps, "sample">): ReactElement {
  const { report, refused, histogram } = useAnalysisView();
  return (
    <ResultBar report={report} refused={refused} sources={[sample.record]} histogram={histogram} />
  );
}
