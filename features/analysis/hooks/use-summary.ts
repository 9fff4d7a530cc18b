import { useChoice } from "@/core/state/use-choice";
import { shareRule } from "@/domain/inference/input-rules";
import type { SizeBasis } from "@/domain/inference/sample-size";
import { spreadReport } from "@/domain/inference/spread-intervals";
import { showBrief } from "@/domain/numbers/display";
import { joinReports, reportIn } from "@/domain/reports/join-reports";
import type { Report } from "@/domain/reports/report";
import type { LabeledInputProps } from "@/shared/forms/labeled-input";
import { firstRefused, numberInput, type RefusedField } from "@/shared/forms/number-input";

import { type IntervalView, useInterval } from "./use-interval";
import { useLevel } from "./use-level";
import { type SampleSizeView, useSampleSize } from "./use-sample-size";
import { type TestView, useTest } from "./use-test";
import { SUMMARY, type TypedSummary, useTypedSummary } from "./use-typed-summary";

export const SUMMARY_SECTIONS = ["Interval", "Test", "Sample size"] as const;
type Section = (typeof SUMMARY_SECTIONS)[number];

const EXPECTED_RULE = shareRule("The expected proportion");
const EXPECTED_HELP = "If it is empty, the counts above give it. With no idea, use 0.5.";
const UNKNOWN_PROPORTION = 0.5;

/** What a section's bar acts on, and the field that holds it up. */
interface Outgoing {
  readonly report: Report | null;
  readonly refused: RefusedField | null;
}

interface SummaryTest extends Outgoing {
  /** Null while there is nothing to test. */
  readonly test: TestView | null;
  readonly testsSd: boolean;
  readonly setTestsSd: (testsSd: boolean) => void;
}

interface SummarySize extends Outgoing {
  readonly size: SampleSizeView;
  /** The proportion that a sample size is planned for; null for a mean. */
  readonly expected: LabeledInputProps | null;
}

export interface SummaryView extends Outgoing {
  readonly typed: TypedSummary;
  readonly section: Section;
  readonly setSection: (section: Section) => void;
  readonly interval: IntervalView;
  readonly spread: Report | null;
  readonly testing: SummaryTest;
  readonly sizing: SummarySize;
}

/** What a sample size is planned for while no expected proportion is typed. */
function seenProportions({ fields }: TypedSummary): number[] {
  return fields.map(([successes, n]) => {
    const seen = (successes.value ?? 0) / (n.value ?? 0);
    return seen > 0 && seen < 1 ? seen : UNKNOWN_PROPORTION;
  });
}

function useSummarySize(typed: TypedSummary): SummarySize {
  const { kind, fields, sds } = typed;
  const level = useLevel();
  const expected = numberInput(
    "Expected proportion",
    EXPECTED_RULE,
    useChoice(SUMMARY, "expected", ""),
  );
  const isProportion = kind === "proportion";
  const seen = seenProportions(typed);
  const hasShare = expected.value !== undefined || !firstRefused([expected, ...fields.flat()]);
  const values = isProportion ? hasShare && seen.map((share) => expected.value ?? share) : sds;
  const assumed = ({ s: "s", sigma: "σ", proportion: "π" } as const)[kind];
  const basis: SizeBasis | null = values ? { assumed, values } : null;
  const size = useSampleSize(SUMMARY, basis, isProportion);
  const placeholder = seen.map((share) => showBrief(share, 0)).join(" and ");
  return {
    size,
    expected: isProportion ? { placeholder, help: EXPECTED_HELP, ...expected.props } : null,
    report: size.report,
    refused: firstRefused([level, size, isProportion ? expected : null]),
  };
}

function useSummaryTest({
  kind,
  sampleCount,
  study,
  spreadStudy,
  sigma,
}: TypedSummary): SummaryTest {
  const [wantsSd, setTestsSd] = useChoice(SUMMARY, "tests the SD", false);
  const testsSd = spreadStudy !== null && (wantsSd || study === null);
  const tested = testsSd ? spreadStudy : study;
  const single = kind === "proportion" ? "proportion" : "mean";
  // A difference typed for two means must not become that of two proportions.
  const test = useTest(`${SUMMARY} ${single}`, tested, {
    about: testsSd ? "sd" : sampleCount === 2 ? "difference" : single,
    sigma,
  });
  return {
    test: tested && test,
    testsSd,
    setTestsSd,
    report: test.result?.report ?? null,
    refused: tested && test.refused,
  };
}

export function useSummary(): SummaryView {
  const typed = useTypedSummary();
  const [section, setSection] = useChoice<Section>(SUMMARY, "section", "Interval");
  const interval = useInterval(SUMMARY, typed.study, { sigma: typed.sigma });
  const testing = useSummaryTest(typed);
  const sizing = useSummarySize(typed);
  const { confidence } = interval;
  const spread =
    typed.spreadStudy && confidence !== null ? spreadReport(typed.spreadStudy, confidence) : null;
  const outgoing: Outgoing = {
    Interval: { ...interval, report: joinReports([reportIn(interval.result), spread]) },
    Test: testing,
    "Sample size": sizing,
  }[section];
  return {
    typed,
    section,
    setSection,
    interval,
    spread,
    testing,
    sizing,
    report: outgoing.report,
    refused: firstRefused([...typed.fields.flat(), outgoing]),
  };
}
