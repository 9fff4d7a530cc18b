import type { PropsWithChildren, ReactElement, ReactNode } from "react";

import { useDecimals } from "@/core/state/services";
import { SIDE_NAMES } from "@/domain/inference/interval-result";
import { type Cell, showLine } from "@/domain/reports/report";
import type { IntervalView } from "@/features/analysis/hooks/use-interval";
import { type Alternative, isUnavailable } from "@/math";
import { Banner } from "@/shared/components/banner";
import { Card } from "@/shared/components/card";
import { Fold } from "@/shared/components/fold";
import { LabelValueRow } from "@/shared/components/label-value-row";
import { StatTile } from "@/shared/components/stat-tile";
import { ThemedText } from "@/shared/components/themed-text";
import { ChoiceChips } from "@/shared/forms/choice-chips";

import { CopyLine } from "./copy-line";
import { LevelChips } from "./level-chips";
import { ReportCharts } from "./report-charts";

const SIDES = Object.keys(SIDE_NAMES) as Alternative[];

interface IntervalCardProps extends PropsWithChildren {
  readonly interval: IntervalView;
  /** Under the caution: what the user can do about it. */
  readonly remedies?: ReactNode;
  /** Further fields among the options, and what they are set to. */
  readonly options?: { readonly fields: ReactNode; readonly detail: string };
}

/** The one card for every interval. Its children are further folds. */
export function IntervalCard({
  interval,
  remedies,
  options,
  children,
}: IntervalCardProps): ReactElement | null {
  const decimals = useDecimals();
  const { result, side, setSide } = interval;
  if (!result || isUnavailable(result)) {
    return <Banner tone="caution" text={result && `No interval: ${result.unavailable}.`} />;
  }
  const show = (line: readonly Cell[]): string => showLine(line, decimals);
  const chosen = [side === "twoSided" ? "" : SIDE_NAMES[side], options?.detail];
  return (
    <Card lead title={result.title}>
      <LevelChips />
      <StatTile
        label={result.label}
        value={show(result.limits)}
        detail={show(result.estimate)}
        note={show(result.basis)}
      />
      {result.others.map(({ label, limits }) => (
        <LabelValueRow key={label} label={label} value={show(limits)} />
      ))}
      <Banner tone="caution" text={result.caution && show(result.caution.text)} />
      {remedies}
      <ReportCharts report={result.report} />
      <CopyLine line={result.line} />
      <Fold title="Options" detail={chosen.filter(Boolean).join(" · ")}>
        <ChoiceChips
          label="Sides"
          options={SIDES}
          nameOf={(one) => SIDE_NAMES[one]}
          value={side}
          onChange={setSide}
        />
        {options?.fields}
      </Fold>
      <Fold title="The working">
        {result.working.map(({ label, formula, value }) => (
          <LabelValueRow key={label} label={label} value={show([value])} detail={show(formula)} />
        ))}
        <ThemedText color="secondary">{result.meaning}</ThemedText>
      </Fold>
      {children}
    </Card>
  );
}
