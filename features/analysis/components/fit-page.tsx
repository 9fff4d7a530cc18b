import type { ReactElement } from "react";
import { View } from "react-native";

import { DISTRIBUTION_NAMES } from "@/domain/distribution-names";
import { useFitView } from "@/features/analysis/hooks/use-fit-view";
import type { LoadedSample } from "@/features/analysis/hooks/use-loaded-sample";
import { ChartView } from "@/shared/charts/chart-view";
import { ActionBar } from "@/shared/components/action-bar";
import { Card } from "@/shared/components/card";
import { Page } from "@/shared/components/page";
import { Chip } from "@/shared/forms/choice-chips";
import { LabeledInput } from "@/shared/forms/labeled-input";
import { layout } from "@/shared/theme/sizes";

import { AlphaChips } from "./alpha-chips";
import { SampleReport } from "./sample-report";

export const FIT_TITLE = "Histogram and fit";

interface FitPageProps {
  readonly sample: LoadedSample;
}

export function FitPage({ sample }: FitPageProps): ReactElement {
  const view = useFitView(sample);
  const { drawn } = view;
  return (
    <Page title={FIT_TITLE} subtitle={sample.record.name}>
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
        {drawn && (
          <>
            <ChartView {...drawn.bars} />
            <ActionBar saveLabel="Save histogram" {...drawn.actionBar} />
          </>
        )}
      </Card>
      {drawn && (
        <>
          <Card title="Empirical and fitted CDF">
            <ChartView {...drawn.cumulative} />
          </Card>
          <Card title="Fit tests">
            <AlphaChips />
            <SampleReport sample={sample.record} report={view.report} />
          </Card>
        </>
      )}
    </Page>
  );
}
