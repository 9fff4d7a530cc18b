import type { ReactElement } from "react";

import type { LoadedSample } from "@/domain/analysis/sample-analysis";
import type { SampleIntervals } from "@/features/analysis/hooks/use-sample-intervals";
import { Banner } from "@/shared/components/banner";
import { BelowTheFold } from "@/shared/components/below-the-fold";
import { Fold } from "@/shared/components/fold";
import { LabeledInput } from "@/shared/forms/labeled-input";
import type { NumberInput } from "@/shared/forms/number-input";

import { IntervalCard } from "./interval-card";
import { OutlierActions } from "./outlier-actions";
import { SampleSizeForm } from "./sample-size-form";
import { SpreadCard } from "./spread-card";

interface SigmaInputProps {
  readonly sigma: NumberInput;
}

export function SigmaInput({ sigma }: SigmaInputProps): ReactElement {
  return <LabeledInput help="Leave it empty to use the sample’s s." {...sigma.props} />;
}

interface IntervalsSectionProps {
  readonly sample: LoadedSample;
  readonly view: SampleIntervals;
}

export function IntervalsSection({ sample, view }: IntervalsSectionProps): ReactElement {
  const { interval, sigma } = view;
  const remedies = (
    <>
      <OutlierActions
        interval={interval}
        excluded={sample.provenance.excluded}
        onExclude={view.exclude}
        onInclude={view.includeAll}
      />
      <Banner tone="bad" text={view.problem} />
    </>
  );
  const options = {
    fields: <SigmaInput sigma={sigma} />,
    detail: sigma.value === undefined ? "" : "σ known",
    problem: sigma.refused?.reason,
  };
  return (
    <>
      <IntervalCard interval={interval} remedies={remedies} options={options}>
        <Fold title="How many values do I need?" problem={view.size.refused?.reason}>
          <SampleSizeForm size={view.size} facts={sample.provenance.facts} />
        </Fold>
      </IntervalCard>
      <BelowTheFold>{view.spread && <SpreadCard report={view.spread} />}</BelowTheFold>
    </>
  );
}
