import type { ReactElement } from "react";
import { Keyboard } from "react-native";

import { isDiscrete, type Kind, KINDS } from "@/domain/calculator/kinds";
import type { Mode, Tail } from "@/domain/calculator/query";
import { DISTRIBUTION_NAMES } from "@/domain/distribution-names";
import { AnswerCard } from "@/features/distributions/components/answer-card";
import { ChipRows } from "@/features/distributions/components/chip-rows";
import { useCalculator } from "@/features/distributions/hooks/use-calculator";
import { Card } from "@/shared/components/card";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { SectionTabs } from "@/shared/components/section-tabs";
import { ThemedText } from "@/shared/components/themed-text";
import { LabeledInput } from "@/shared/forms/labeled-input";

const FAMILIES = ["Continuous", "Discrete"] as const;
const KIND_ROWS: Record<(typeof FAMILIES)[number], Kind[][]> = {
  Continuous: [
    ["normal", "t", "chiSquare"],
    ["f", "exponential", "uniform"],
  ],
  Discrete: [
    ["binomial", "poisson"],
    ["geometric", "hypergeometric"],
  ],
};
const MODE_ROWS: Mode[][] = [
  ["cdf", "quantile"],
  ["between", "central"],
];
const MODE_NAMES: Record<Mode, string> = {
  cdf: "CDF P(X ≤ x)",
  quantile: "Quantile for p",
  between: "Between values",
  central: "Central limits",
};
const TAIL_NAMES: Record<Tail, string> = { lower: "Lower tail", upper: "Upper tail" };

export function DistributionsScreen(): ReactElement {
  const { input, change, fields, compute, result } = useCalculator();
  const family = isDiscrete(input.kind) ? "Discrete" : "Continuous";
  const { counts } = KINDS[input.kind];
  return (
    <Page
      title="Distributions"
      showEnd={result !== null}
      scrollKey={family}
      toolbar={
        <SectionTabs
          names={FAMILIES}
          value={family}
          onChange={(name) => name !== family && change({ kind: KIND_ROWS[name][0][0] })}
        />
      }
    >
      <Card>
        <ChipRows
          label="Distribution"
          rows={KIND_ROWS[family]}
          names={DISTRIBUTION_NAMES}
          value={input.kind}
          onChange={(kind) => change({ kind })}
        />
        {counts && (
          <ThemedText variant="small" color="secondary">
            {counts}
          </ThemedText>
        )}
        <ChipRows
          label="Find"
          rows={MODE_ROWS}
          names={counts ? { ...MODE_NAMES, cdf: "P(X = x), ≤, ≥" } : MODE_NAMES}
          value={input.mode}
          onChange={(mode) => change({ mode })}
        />
        {input.mode === "quantile" && (
          <ChipRows<Tail>
            label="p lies in the"
            rows={[["lower", "upper"]]}
            names={TAIL_NAMES}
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
