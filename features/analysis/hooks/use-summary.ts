import { useState } from "react";

import {
  countRule,
  SD_RULE,
  shareRule,
  SIGMA_RULE,
  valueRule,
} from "@/domain/inference/input-rules";
import { spreadReport } from "@/domain/inference/spread-intervals";
import { proportionStudy, sdStudy, type Study, summaryStudy } from "@/domain/inference/study";
import { showBrief } from "@/domain/numbers/display";
import { joinReports, reportIn } from "@/domain/reports/join-reports";
import type { Report } from "@/domain/reports/report";
import type { Estimate } from "@/math";
import type { LabeledInputProps } from "@/shared/forms/labeled-input";
import { type NumberInput, useNumberInput } from "@/shared/forms/use-number-input";

import { type IntervalView, useInterval } from "./use-interval";
import { type SampleSizeView, useSampleSize } from "./use-sample-size";
import { type TestView, useTest } from "./use-test";

export const SUMMARY_KINDS = {
  s: "Mean and s",
  sigma: "Mean and σ",
  proportion: "Proportion",
} as const;
export type SummaryKind = keyof typeof SUMMARY_KINDS;

const MEAN_RULE = valueRule("The mean");
const EXPECTED_RULE = shareRule("The expected proportion");
const UNKNOWN_PROPORTION = 0.5;

export interface SummaryView {
  readonly kind: SummaryKind;
  readonly setKind: (kind: SummaryKind) => void;
  readonly fields: readonly LabeledInputProps[];
  readonly interval: IntervalView;
  readonly spread: Report | null;
  readonly testsSd: boolean;
  readonly setTestsSd: (testsSd: boolean) => void;
  /** Null while there is nothing to test. */
  readonly test: TestView | null;
  readonly size: SampleSizeView;
  /** The proportion that a sample size is planned for; null for a mean. */
  readonly expected: LabeledInputProps | null;
  readonly report: Report | null;
}

interface Typed {
  readonly fields: readonly LabeledInputProps[];
  readonly study: Study | null;
  /** From s and n alone, the SD has an interval and a test. */
  readonly spreadStudy: Study | null;
  readonly sd: number | undefined;
}

function spreadOfFields(n: NumberInput, sd: NumberInput): Omit<Estimate, "mean"> | null {
  return n.value === undefined || sd.value === undefined ? null : { n: n.value, sd: sd.value };
}

function useTypedSummary(kind: SummaryKind): Typed {
  const n = useNumberInput(countRule("n", kind === "s" ? 2 : 1));
  const mean = useNumberInput(MEAN_RULE);
  const sd = useNumberInput(kind === "s" ? SD_RULE : SIGMA_RULE);
  const successes = useNumberInput(countRule("Successes", 0, n.value));
  const size = { label: "Sample size n", ...n.props };
  if (kind === "proportion") {
    const isWhole = successes.value !== undefined && n.value !== undefined;
    return {
      fields: [{ label: "Successes", ...successes.props }, size],
      study: isWhole ? proportionStudy({ successes: successes.value, n: n.value }) : null,
      spreadStudy: null,
      sd: undefined,
    };
  }
  const spread = spreadOfFields(n, sd);
  return {
    fields: [
      size,
      { label: "Mean", ...mean.props },
      { label: kind === "s" ? "SD s" : "Known σ", ...sd.props },
    ],
    study:
      spread && mean.value !== undefined
        ? summaryStudy({ ...spread, mean: mean.value }, kind === "sigma")
        : null,
    spreadStudy: spread && kind === "s" ? sdStudy(spread) : null,
    sd: sd.value,
  };
}

function useSummarySize(
  kind: SummaryKind,
  { study, sd }: Typed,
  confidence: number,
): Pick<SummaryView, "size" | "expected"> {
  const expected = useNumberInput(EXPECTED_RULE);
  const observed =
    study?.kind === "proportion" ? study.proportion.successes / study.proportion.n : 0;
  const fallback = observed > 0 && observed < 1 ? observed : UNKNOWN_PROPORTION;
  const isProportion = kind === "proportion";
  const forShare = expected.props.error ? null : { proportion: expected.value ?? fallback };
  const forMean = sd === undefined ? null : { sd, sigmaKnown: kind === "sigma" };
  return {
    size: useSampleSize(isProportion ? forShare : forMean, confidence),
    expected: isProportion
      ? { label: "Expected proportion", placeholder: showBrief(fallback, 0), ...expected.props }
      : null,
  };
}

function useSummaryTest(
  kind: SummaryKind,
  typed: Typed,
): Pick<SummaryView, "test" | "testsSd" | "setTestsSd"> {
  const [wantsSd, setTestsSd] = useState(false);
  const { study, spreadStudy } = typed;
  const tests = {
    mean: useTest(study, "mean", kind === "sigma" ? (typed.sd ?? null) : null),
    sd: useTest(spreadStudy, "sd", null),
    proportion: useTest(study, "proportion", null),
  };
  const testsSd = spreadStudy !== null && (wantsSd || study === null);
  const ownTest = study && tests[kind === "proportion" ? "proportion" : "mean"];
  return { test: testsSd ? tests.sd : ownTest, testsSd, setTestsSd };
}

export function useSummary(): SummaryView {
  const [kind, setKind] = useState<SummaryKind>("s");
  const typed = useTypedSummary(kind);
  const interval = useInterval(typed.study, kind === "sigma" ? (typed.sd ?? null) : null);
  const testing = useSummaryTest(kind, typed);
  const sizing = useSummarySize(kind, typed, interval.confidence);
  const spread = typed.spreadStudy && spreadReport(typed.spreadStudy, interval.confidence);
  return {
    kind,
    setKind,
    fields: typed.fields,
    interval,
    spread,
    ...testing,
    ...sizing,
    report: joinReports([
      reportIn(interval.result),
      spread,
      testing.test?.result?.report,
      sizing.size.report,
    ]),
  };
}
