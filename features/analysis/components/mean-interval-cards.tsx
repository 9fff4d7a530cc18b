import type { ReactElement } from "react";

import { showLevel } from "@/domain/numbers/display";
import { CONFIDENCE_LEVELS } from "@/domain/records/settings";
import type { LoadedSample } from "@/features/analysis/hooks/use-loaded-sample";
import { useMeanInterval } from "@/features/analysis/hooks/use-mean-interval";
import { TOO_FEW } from "@/math";
import { ChartView } from "@/shared/charts/chart-view";
import { Banner } from "@/shared/components/banner";
import { Card } from "@/shared/components/card";
import { LabelValueRow } from "@/shared/components/label-value-row";
import { PillButton } from "@/shared/components/pill-button";
import { StatTile } from "@/shared/components/stat-tile";
import { ThemedText } from "@/shared/components/themed-text";
import { ChoiceChips } from "@/shared/forms/choice-chips";

interface MeanIntervalCardsProps {
  readonly sample: LoadedSample;
}

export function MeanIntervalCards({ sample }: MeanIntervalCardsProps): ReactElement {
  const { confidence, setConfidence, wording, caution, chart, copied, copy, problem } =
    useMeanInterval(sample);
  if (!wording) {
    return <Banner tone="caution" text={TOO_FEW.unavailable} />;
  }
  return (
    <>
      <Card lead title="Interval for the mean">
        <ChoiceChips
          hideLabel
          label="Confidence level"
          options={CONFIDENCE_LEVELS}
          nameOf={showLevel}
          value={confidence}
          onChange={setConfidence}
        />
        <StatTile
          label={`${showLevel(confidence)} confidence interval`}
          value={wording.limits}
          detail={wording.plusMinus}
        />
        <Banner tone="caution" text={caution} />
        <ChartView {...chart} />
        <ThemedText color="secondary">{wording.meaning}</ThemedText>
        <ThemedText selectable>{wording.reportLine}</ThemedText>
        <PillButton
          variant="outlined"
          icon={copied ? "check" : "content-copy"}
          label={copied ? "Copied" : "Copy report line"}
          onPress={() => copy(wording.reportLine)}
        />
        <Banner tone="bad" text={problem} />
      </Card>
      <Card title="The working">
        {wording.working.map(({ label, formula, value }) => (
          <LabelValueRow key={label} label={label} value={value} detail={formula} />
        ))}
      </Card>
    </>
  );
}
