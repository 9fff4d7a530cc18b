import { type ReactElement, useMemo, useState } from "react";

import { useAlpha } from "@/core/state/use-levels";
import { numberField, positiveField } from "@/domain/numbers/number-field";
import {
  ALTERNATIVE_SIGNS,
  type Hypothesis,
  hypothesisReport,
  TESTED,
} from "@/domain/reports/hypothesis";
import type { Alternative } from "@/math";
import { SlideSheet } from "@/shared/components/slide-sheet";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { EntryField } from "@/shared/forms/entry-field";

import type { Subject } from "../hooks/use-subject";
import { AlphaChips } from "./alpha-chips";
import { SampleReport } from "./sample-report";

const RULES = { mean: numberField(), sd: positiveField("σ0") };
const ALTERNATIVES = Object.keys(ALTERNATIVE_SIGNS) as Alternative[];

interface Props {
  readonly subject: Subject;
  readonly about: Hypothesis["about"];
  readonly onClose: () => void;
}

export function HypothesisSheet({
  subject: { entry, summary },
  about,
  onClose,
}: Props): ReactElement {
  const [alpha] = useAlpha();
  const [text, setText] = useState("");
  const [alternative, setAlternative] = useState<Alternative>("twoSided");
  const { title, symbol } = TESTED[about];
  const { data: value, error } = useMemo(() => RULES[about].safeParse(text), [about, text]);
  const report = useMemo(
    () =>
      value === undefined
        ? null
        : hypothesisReport(entry.name, summary, { about, value, alternative, alpha }),
    [entry.name, summary, about, value, alternative, alpha],
  );
  return (
    <SlideSheet title={title} onClose={onClose}>
      <EntryField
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
      {report && <SampleReport sample={entry} kind="hypothesis" report={report} />}
    </SlideSheet>
  );
}
