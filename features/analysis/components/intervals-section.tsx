import type { ReactElement } from "react";

import type { LoadedSample } from "@/domain/analysis/sample-analysis";
import { showCount } from "@/domain/numbers/display";
import { rowNoun } from "@/domain/tables/column";
import type { SampleIntervals } from "@/features/analysis/hooks/use-sample-intervals";
import { Banner } from "@/shared/components/banner";
import { BelowTheFold } from "@/shared/components/below-the-fold";
import { Fold } from "@/shared/components/fold";
import { TextButton } from "@/shared/components/text-button";
import { LabeledInput } from "@/shared/forms/labeled-input";
import type { NumberInput } from "@/shared/forms/number-input";
import { useDoubleTapGuard } from "@/shared/hooks/use-double-tap-guard";

import { IntervalCard } from "./interval-card";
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
  const { interval, sigma, outlier } = view;
  const { excluded } = sample.provenance;
  // After a value is excluded, the next outlier's button may take the same place.
  const { guarded } = useDoubleTapGuard();
  const remedies = (
    <>
      {outlier !== null && (
        <TextButton
          label={`Exclude ${rowNoun(sample.record)} ${showCount(outlier + 1)}`}
          onPress={() => guarded(() => view.exclude(outlier))}
        />
      )}
      {excluded !== "" && (
        <>
          <Banner tone="accent" text={`Excluded: ${excluded}.`} />
          <TextButton label="Include again" onPress={() => guarded(view.includeAll)} />
        </>
      )}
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
