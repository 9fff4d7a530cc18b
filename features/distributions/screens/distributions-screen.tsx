import type { ReactElement } from "react";
import { Keyboard } from "react-native";

import { KINDS, type Mode } from "@/domain/calculator";
import { LAW_NAMES } from "@/domain/distribution-names";
import { Plot } from "@/shared/charts/plot";
import { FactRow } from "@/shared/components/fact-row";
import { Page } from "@/shared/components/page";
import { Panel } from "@/shared/components/panel";
import { PillButton } from "@/shared/components/pill-button";
import { StatTile } from "@/shared/components/stat-tile";
import { Words } from "@/shared/components/words";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { EntryField } from "@/shared/forms/entry-field";

import { useCalculator } from "../hooks/use-calculator";

const MODE_NAMES: Record<Mode, string> = { cdf: "CDF P(X ≤ x)", quantile: "Quantile for p" };
const MODES = Object.keys(MODE_NAMES) as Mode[];

export function DistributionsScreen(): ReactElement {
  const { input, change, fields, compute, result } = useCalculator();
  return (
    <Page title="Distributions" showEnd={result !== null}>
      <Panel>
        <ChoiceChips
          label="Distribution"
          options={KINDS}
          nameOf={(kind) => LAW_NAMES[kind]}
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
          <EntryField key={field.label} numeric {...field} />
        ))}
        <PillButton
          label="Compute"
          disabled={!compute}
          onPress={() => {
            Keyboard.dismiss();
            compute?.();
          }}
        />
      </Panel>
      {result && (
        <Panel lead title="Result">
          <StatTile label={result.label} value={result.value} />
          {result.otherTail && <FactRow {...result.otherTail} />}
          {result.plot ? (
            <Plot content={result.plot} />
          ) : (
            <Words ink="secondary">This density is too narrow or too wide to draw.</Words>
          )}
        </Panel>
      )}
    </Page>
  );
}
