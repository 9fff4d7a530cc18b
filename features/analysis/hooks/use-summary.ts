import { useChoice } from "@/core/state/use-choice";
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
import {
  firstRefused,
  type NumberInput,
  numberInput,
  type RefusedField,
} from "@/shared/forms/number-input";

import { type IntervalView, useInterval } from "./use-interval";
import { type SampleSizeView, useSampleSize } from "./use-sample-size";
import { type TestView, useTest } from "./use-test";

export const SUMMARY_KINDS = {
  s: "Mean and s",
  sigma: "Mean and σ",
  proportion: "Proportion",
} as const;
export type SummaryKind = keyof typeof SUMMARY_KINDS;

const SUBJECT = "typed summary";
const MEAN_RULE = valueRule("The mean");
const EXPECTED_RULE = shareRule("The expected proportion");
const UNKNOWN_PROPORTION = 0.5;

export interface SummaryView {
  readonly kind: SummaryKind;
  readonly setKind: (kind: SummaryKind) => void;
  readonly fields: readonly LabeledInputProps[];
  readonly interval: IntervalView;
  /** Whether s and n are there. `spread` needs the level too. */
  readonly hasSpread: boolean;
  readonly spread: Report | null;
  readonly testsSd: boolean;
  readonly setTestsSd: (testsSd: boolean) => void;
  /** Null while there is nothing to test. */
  readonly test: TestView | null;
  readonly size: SampleSizeView;
  /** The proportion that a sample size is planned for; null for a mean. */
  readonly expected: LabeledInputProps | null;
  readonly report: Report | null;
  readonly refused: RefusedField | null;
}

interface Typed {
  readonly fields: readonly NumberInput[];
  readonly study: Study | null;
  /** From s and n alone, the SD has an interval and a test. */
  readonly spreadStudy: Study | null;
  readonly sd: NumberInput;
}

function spreadOfFields(n: NumberInput, sd: NumberInput): Omit<Estimate, "mean"> | null {
  return n.value === undefined || sd.value === undefined ? null : { n: n.value, sd: sd.value };
}

function useTypedSummary(kind: SummaryKind): Typed {
  const n = numberInput(
    "Sample size n",
    countRule("n", kind === "s" ? 2 : 1),
    useChoice(SUBJECT, "n", ""),
  );
  const mean = numberInput("Mean", MEAN_RULE, useChoice(SUBJECT, "mean", ""));
  const sdText = useChoice(SUBJECT, "sd", "");
  const sd =
    kind === "s"
      ? numberInput("SD s", SD_RULE, sdText)
      : numberInput("Known σ", SIGMA_RULE, sdText);
  const successes = numberInput(
    "Successes",
    countRule("Successes", 0, n.value),
    useChoice(SUBJECT, "successes", ""),
  );
  if (kind === "proportion") {
    const isWhole = successes.value !== undefined && n.value !== undefined;
    return {
      fields: [successes, n],
      study: isWhole ? proportionStudy({ successes: successes.value, n: n.value }) : null,
      spreadStudy: null,
      sd,
    };
  }
  const spread = spreadOfFields(n, sd);
  return {
    fields: [n, mean, sd],
    study:
      spread && mean.value !== undefined
        ? summaryStudy({ ...spread, mean: mean.value }, kind === "sigma")
        : null,
    spreadStudy: spread && kind === "s" ? sdStudy(spread) : null,
    sd,
  };
}

/** What a sample size is planned for while no proportion is typed. */
function plannedProportion(study: Study | null): number {
  const observed =
    study?.kind === "proportion" ? study.proportion.successes / study.proportion.n : 0;
  return observed > 0 && observed < 1 ? observed : UNKNOWN_PROPORTION;
}

function useSummarySize(
  kind: SummaryKind,
  { study, sd, fields }: Typed,
): Pick<SummaryView, "size" | "expected" | "refused"> {
  const expected = numberInput(
    "Expected proportion",
    EXPECTED_RULE,
    useChoice(SUBJECT, "expected", ""),
  );
  const isProportion = kind === "proportion";
  const fallback = plannedProportion(study);
  const proportion = expected.value ?? (firstRefused([expected, ...fields]) ? null : fallback);
  const forShare = proportion === null ? null : { proportion };
  const forMean = sd.value === undefined ? null : { sd: sd.value, sigmaKnown: kind === "sigma" };
  const size = useSampleSize(SUBJECT, isProportion ? forShare : forMean, isProportion);
  return {
    size,
    expected: isProportion ? { placeholder: showBrief(fallback, 0), ...expected.props } : null,
    refused: firstRefused([size, isProportion ? expected : null]),
  };
}

function useSummaryTest(
  kind: SummaryKind,
  typed: Typed,
): Pick<SummaryView, "test" | "testsSd" | "setTestsSd"> {
  const [wantsSd, setTestsSd] = useChoice(SUBJECT, "tests the SD", false);
  const { study, spreadStudy } = typed;
  const tests = {
    mean: useTest(SUBJECT, study, { about: "mean", sigma: kind === "sigma" ? typed.sd : null }),
    sd: useTest(SUBJECT, spreadStudy, { about: "sd" }),
    proportion: useTest(SUBJECT, study, { about: "proportion" }),
  };
  const testsSd = spreadStudy !== null && (wantsSd || study === null);
  const ownTest = study && tests[kind === "proportion" ? "proportion" : "mean"];
  return { test: testsSd ? tests.sd : ownTest, testsSd, setTestsSd };
}

export function useSummary(): SummaryView {
  const [kind, setKind] = useChoice<SummaryKind>(SUBJECT, "kind", "s");
  const typed = useTypedSummary(kind);
  const interval = useInterval(SUBJECT, typed.study, { sigma: kind === "sigma" ? typed.sd : null });
  const testing = useSummaryTest(kind, typed);
  const sizing = useSummarySize(kind, typed);
  const { confidence } = interval;
  const spread =
    typed.spreadStudy && confidence !== null ? spreadReport(typed.spreadStudy, confidence) : null;
  return {
    kind,
    setKind,
    fields: typed.fields.map(({ props }) => props),
    interval,
    hasSpread: typed.spreadStudy !== null,
    spread,
    ...testing,
    ...sizing,
    refused: firstRefused([...typed.fields, interval, testing.test, sizing]),
    report: joinReports([
      reportIn(interval.result),
      spread,
      testing.test?.result?.report,
      sizing.size.report,
    ]),
  };
}
