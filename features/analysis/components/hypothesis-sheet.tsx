import { type ReactElement, useMemo, useState } from "react";

import { useAlpha } from "@/core/state/use-levels";
import { numberField, positiveField } from "@/domain/numbers/number-field";
import {
  ALTERNATIVE_SIGNS,
  type Hypothesis,
  hypothesisReport,
  TESTED,
} from "@/domain/reports/hypothesis";
import type { LoadedSample } from "@/features/analysis/hooks/use-loaded-sample";
import type { Alternative } from "@/math";
import { BottomSheet } from "@/shared/components/bottom-sheet";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { LabeledInput } from "@/shared/forms/labeled-input";

import { AlphaChips } from "./alpha-chips";
import { SampleReport } from "./sample-report";

const RULES = { mean: numberField(), sd: positiveField("σ0") };
const ALTERNATIVES = Object.keys(ALTERNATIVE_SIGNS) as Alternative[];

interface HypothesisSheetProps {
  readonly sample: LoadedSample;
  readonly about: Hypothesis["about"];
  readonly onClose: () => void;
}

export function HypothesisSheet({
  sample: { record, summary },
  about,
  onClose,
}: HypothesisSheetProps): ReactElement {
  const [alpha] = useAlpha();
  const [text, setText] = useState("");
  const [alternative, setAlternative] = useState<Alternative>("twoSided");
  const { title, symbol } = TESTED[about];
  const { data: value, error } = useMemo(() => RULES[about].safeParse(text), [about, text]);
  const report = useMemo(
    () =>
      value === undefined
        ? null
        : hypothesisReport(record.name, summary, { about, value, alternative, alpha }),
    [record.name, summary, about, value, alternative, alpha],
  );
  return (
    <BottomSheet title={title} onClose={onClose}>
      <LabeledInput
        numeric
        label={`Hypothesized ${symbol}0`}
        value={text}
        onChangeText={setText}
        error={text === "" ? undefined : error?.issues[0].message}
        help="The result appears as you type."
      />
      <ChoiceChips
        label="Alternative"
        options={ALTERNATIVES}
        nameOf={(side) => `${symbol} ${ALTERNATIVE_SIGNS[side]} ${symbol}0`}
        value={alternative}
        onChange={setAlternative}
      />
      <AlphaChips />
      {report && <SampleReport sample={record} report={report} />}
    </BottomSheet>
  );
}
