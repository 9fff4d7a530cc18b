import type { ReactElement } from "react";
import { View } from "react-native";

import type { LoadedSample } from "@/domain/analysis/sample-analysis";
import { DISTRIBUTION_NAMES } from "@/domain/distribution-names";
import { useFitView } from "@/features/analysis/hooks/use-fit-view";
import { BelowTheFold } from "@/shared/components/below-the-fold";
import { Card } from "@/shared/components/card";
import { Chip } from "@/shared/forms/choice-chips";
import { LabeledInput } from "@/shared/forms/labeled-input";
import { layout } from "@/shared/theme/sizes";

import { BarChips } from "./bar-chips";
import { FiguresPage } from "./figures-page";
import { FitCards } from "./fit-cards";
import { ReportCharts } from "./report-charts";
import { ResultBar } from "./result-bar";

export const FIT_TITLE = "Histogram and fit";

interface FitPageProps {
  readonly sample: LoadedSample;
}

export function FitPage({ sample }: FitPageProps): ReactElement {
  const view = useFitView(sample);
  const { drawn, fit, refused } = view;
  const sources = [sample.record];
  const whole = drawn && {
    ...fit.report,
    charts: [...drawn.bars.charts, ...drawn.cumulative.charts],
  };
  return (
    <FiguresPage
      samples={sources}
      title={FIT_TITLE}
      subtitle={sample.record.name}
      footer={
        (whole ?? refused) && <ResultBar report={whole} refused={refused} sources={sources} />
      }
    >
      <Card lead title="Histogram">
        <LabeledInput keyboardType="number-pad" {...view.bins} />
        <BarChips sample={sample} isCentred={view.isCentred} onChange={view.setCentred} />
        <View role="group" aria-label="Fitted curves" style={layout.wrap}>
          {view.applicable.map((name) => (
            <Chip
              key={name}
              role="checkbox"
              label={DISTRIBUTION_NAMES[name]}
              checked={view.curves.includes(name)}
              onPress={() => view.toggle(name)}
            />
          ))}
        </View>
        {drawn && (
          <>
            <ReportCharts report={drawn.bars} />
            <ResultBar report={drawn.bars} sources={sources} histogram={drawn.histogram} />
          </>
        )}
      </Card>
      {drawn && (
        <BelowTheFold>
          <Card title="Empirical and fitted CDF">
            <ReportCharts report={drawn.cumulative} />
          </Card>
          <FitCards fit={fit} />
        </BelowTheFold>
      )}
    </FiguresPage>
  );
}
