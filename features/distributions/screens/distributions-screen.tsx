import type { ReactElement } from "react";
import { Keyboard } from "react-native";

import { KINDS, type Mode } from "@/domain/calculator";
import { DISTRIBUTION_NAMES } from "@/domain/distribution-names";
import { useCalculator } from "@/features/distributions/hooks/use-calculator";
import { ChartView } from "@/shared/charts/chart-view";
import { Card } from "@/shared/components/card";
import { LabelValueRow } from "@/shared/components/label-value-row";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { StatTile } from "@/shared/components/stat-tile";
import { ThemedText } from "@/shared/components/themed-text";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { LabeledInput } from "@/shared/forms/labeled-input";

const MODE_NAMES: Record<Mode, string> = { cdf: "CDF P(X ≤ x)", quantile: "Quantile for p" };
const MODES = Object.keys(MODE_NAMES) as Mode[];

export function DistributionsScreen(): ReactElement {
  const { input, change, fields, compute, result } = useCalculator();
  return (
    <Page title="Distributions" showEnd={result !== null}>
      <Card>
        <ChoiceChips
          label="Distribution"
          options={KINDS}
          nameOf={(kind) => DISTRIBUTION_NAMES[kind]}
          value={input.kind}
          onChange={(kind) => change({ kind })}
        />
        <ChoiceChips
          label="Find"
          options={MODES}
          nameOf={(mode) => MODE_NAMES[mode]}
          value={input.mode}
          onChange={(mode) => change({ mode })}
        />
        {fields.map((field) => (
          <LabeledInput key={field.label} numeric {...field} />
        ))}
        <PillButton
          label="Compute"
          disabled={!compute}
          onPress={() => {
            Keyboard.dismiss();
            compute?.();
          }}
        />
      </Card>
      {result && (
        <Card lead title="Result">
          <ThemedText>{result.title}</ThemedText>
          <StatTile label={result.label} value={result.value} />
          {result.otherTail && <LabelValueRow {...result.otherTail} />}
          {result.chart ? (
            <ChartView {...result.chart} />
          ) : (
            <ThemedText color="secondary">
              This density is too narrow or too wide to draw.
            </ThemedText>
          )}
        </Card>
      )}
    </Page>
  );
}
