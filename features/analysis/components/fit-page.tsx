import type { ReactElement } from "react";

import { FIT_TITLE } from "@/domain/analysis/drawn-fit";
import type { LoadedSample } from "@/domain/analysis/sample-analysis";
import { DISTRIBUTION_NAMES } from "@/domain/distribution-names";
import { useFitView } from "@/features/analysis/hooks/use-fit-view";
import { BelowTheFold } from "@/shared/components/below-the-fold";
import { Card } from "@/shared/components/card";
import { ChipGroup } from "@/shared/forms/chips";
import { LabeledInput } from "@/shared/forms/labeled-input";
import { untilCorrected } from "@/shared/forms/number-input";
import { Withheld } from "@/shared/forms/withheld";

import { BarChips } from "./bar-chips";
import { FiguresPage } from "./figures-page";
import { FitCards } from "./fit-cards";
import { ReportCharts } from "./report-charts";
import { ResultBar } from "./result-bar";

interface FitPageProps {
  readonly sample: LoadedSample;
}

export function FitPage({ sample }: FitPageProps): ReactElement {
  const view = useFitView(sample);
  const { drawn, fit, refused } = view;
  const sources = [sample.record];
  return (
    <FiguresPage
      samples={sources}
      title={FIT_TITLE}
      subtitle={sample.record.name}
      footer={
        (drawn ?? refused) && (
          <ResultBar
            report={view.report}
            refused={refused}
            sources={sources}
            histogram={drawn?.histogram}
          />
        )
      }
    >
      <Card lead title="Histogram">
        <Withheld because={untilCorrected("No histogram", refused)}>
          {drawn && <ReportCharts report={drawn.bars} />}
        </Withheld>
        <ChipGroup
          label="Fitted curves"
          chips={view.applicable.map((name) => ({
            role: "checkbox",
            label: DISTRIBUTION_NAMES[name],
            checked: view.curves.includes(name),
            onPress: () => view.toggle(name),
          }))}
        />
        <BarChips sample={sample} isCentred={view.isCentred} onChange={view.setCentred} />
        <LabeledInput keyboardType="number-pad" {...view.bins} />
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
