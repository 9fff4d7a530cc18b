import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { isDiscrete, type Kind, KINDS } from "@/domain/calculator/kinds";
import type { Mode, Tail } from "@/domain/calculator/query";
import { DISTRIBUTION_NAMES } from "@/domain/distribution-names";
import { AnswerCard } from "@/features/distributions/components/answer-card";
import { useCalculator } from "@/features/distributions/hooks/use-calculator";
import { Card } from "@/shared/components/card";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { SectionTabs } from "@/shared/components/section-tabs";
import { ThemedText } from "@/shared/components/themed-text";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { LabeledInput } from "@/shared/forms/labeled-input";

const FAMILIES = ["Continuous", "Discrete"] as const;
const ALL_KINDS = Object.keys(KINDS) as Kind[];
const FAMILY_KINDS = {
  Continuous: ALL_KINDS.filter((kind) => !isDiscrete(kind)),
  Discrete: ALL_KINDS.filter(isDiscrete),
};
const MODE_NAMES: Record<Mode, string> = {
  cdf: "CDF P(X ≤ x)",
  quantile: "Quantile for p",
  between: "Between values",
  central: "Central limits",
};
const MODES = Object.keys(MODE_NAMES) as Mode[];
const TAIL_NAMES: Record<Tail, string> = { lower: "Lower tail", upper: "Upper tail" };

export function DistributionsScreen(): ReactElement {
  const { input, change, fields, compute, result } = useCalculator();
  const family = isDiscrete(input.kind) ? "Discrete" : "Continuous";
  const { counts } = KINDS[input.kind];
  const [otherKind, setOtherKind] = useState(FAMILY_KINDS.Discrete[0]);
  const openFamily = (name: typeof family): void => {
    if (name !== family) {
      setOtherKind(input.kind);
      change({ kind: otherKind });
    }
  };
  return (
    <Page
      title="Distributions"
      showEnd={result !== null}
      scrollKey={family}
      toolbar={<SectionTabs names={FAMILIES} value={family} onChange={openFamily} />}
    >
      <Card>
        <ChoiceChips
          label="Distribution"
          options={FAMILY_KINDS[family]}
          nameOf={(kind) => DISTRIBUTION_NAMES[kind]}
          value={input.kind}
          onChange={(kind) => change({ kind })}
        />
        {counts && (
          <ThemedText variant="small" color="secondary">
            {counts}
          </ThemedText>
        )}
        <ChoiceChips
          label="Find"
          options={MODES}
          nameOf={(mode) => (counts && mode === "cdf" ? "P(X = x), ≤, ≥" : MODE_NAMES[mode])}
          value={input.mode}
          onChange={(mode) => change({ mode })}
        />
        {input.mode === "quantile" && (
          <ChoiceChips<Tail>
            label="p lies in the"
            options={["lower", "upper"]}
            nameOf={(tail) => TAIL_NAMES[tail]}
            value={input.tail}
            onChange={(tail) => change({ tail })}
          />
        )}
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
      {result && <AnswerCard {...result} />}
    </Page>
  );
}
