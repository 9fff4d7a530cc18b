import type { PropsWithChildren, ReactElement, ReactNode } from "react";

import { useDecimals } from "@/core/state/services";
import { type IntervalResult, SIDE_NAMES } from "@/domain/inference/interval-result";
import { PARAMETERS } from "@/domain/inference/study";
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
import { untilCorrected } from "@/shared/forms/number-input";
import { Withheld } from "@/shared/forms/withheld";

import { CopyLine } from "./copy-line";
import { LevelChips } from "./level-chips";
import { ReportCharts } from "./report-charts";

const SIDES = Object.keys(SIDE_NAMES) as Alternative[];

interface IntervalPartProps extends PropsWithChildren {
  readonly result: IntervalResult;
}

/** Its children stand under the caution. */
function IntervalFigures({ result, children }: IntervalPartProps): ReactElement {
  const decimals = useDecimals();
  const show = (line: readonly Cell[]): string => showLine(line, decimals);
  return (
    <>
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
      {children}
      <ReportCharts report={result.report} />
      <CopyLine line={result.line} />
    </>
  );
}

function IntervalWorking({ result }: IntervalPartProps): ReactElement {
  const decimals = useDecimals();
  const show = (line: readonly Cell[]): string => showLine(line, decimals);
  return (
    <>
      {result.working.map(({ label, formula, value }) => (
        <LabelValueRow key={label} label={label} value={show([value])} detail={show(formula)} />
      ))}
      <ThemedText color="secondary">{result.meaning}</ThemedText>
    </>
  );
}

interface IntervalCardProps extends PropsWithChildren {
  readonly interval: IntervalView;
  /** Under the caution: what the user can do about it. */
  readonly remedies?: ReactNode;
  /** Further fields among the options, what they are set to, and why one is refused. */
  readonly options?: {
    readonly fields: ReactNode;
    readonly detail: string;
    readonly problem?: string;
  };
}

function whyNoInterval({ result, refused }: IntervalView): string | null {
  return result && isUnavailable(result)
    ? `No interval: ${result.unavailable}.`
    : untilCorrected("No interval", refused);
}

/** The one card for every interval. Its children are further folds. */
export function IntervalCard({
  interval,
  remedies,
  options,
  children,
}: IntervalCardProps): ReactElement | null {
  const { study, side, setSide } = interval;
  if (!study) {
    return null;
  }
  const result = interval.result && !isUnavailable(interval.result) ? interval.result : null;
  const chosen = [side === "twoSided" ? "" : SIDE_NAMES[side], options?.detail];
  return (
    <Card lead title={result ? result.title : `Interval for the ${PARAMETERS[study.kind].noun}`}>
      <LevelChips />
      <Withheld because={whyNoInterval(interval)}>
        {result && <IntervalFigures result={result}>{remedies}</IntervalFigures>}
      </Withheld>
      <Fold title="Options" detail={chosen.filter(Boolean).join(" · ")} problem={options?.problem}>
        <ChoiceChips
          label="Sides"
          options={SIDES}
          nameOf={(one) => SIDE_NAMES[one]}
          value={side}
          onChange={setSide}
        />
        {options?.fields}
      </Fold>
      <Fold title="The working">{result && <IntervalWorking result={result} />}</Fold>
      {children}
    </Card>
  );
}
