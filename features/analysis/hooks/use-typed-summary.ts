import { useChoice } from "@/core/state/use-choice";
import { SD_RULE, SIGMA_RULE, valueRule } from "@/domain/inference/input-rules";
import type { Study } from "@/domain/inference/study";
import { meanStudy, proportionStudy, sdStudy } from "@/domain/inference/summary-studies";
import { countField } from "@/domain/numbers/number-field";
import { type NumberInput, numberInput } from "@/shared/forms/number-input";

export const SUMMARY = "typed summary";

export const SUMMARY_KINDS = {
  s: "Mean and s",
  sigma: "Mean and σ",
  proportion: "Proportion",
} as const;
export type SummaryKind = keyof typeof SUMMARY_KINDS;

const MEAN_RULE = valueRule("The mean");

type SampleFields = Record<"n" | "mean" | "sd" | "successes", NumberInput>;

export interface TypedSummary {
  readonly kind: SummaryKind;
  readonly setKind: (kind: SummaryKind) => void;
  readonly sampleCount: 1 | 2;
  readonly setSampleCount: (count: 1 | 2) => void;
  /** Those on the screen, sample by sample. */
  readonly fields: readonly (readonly NumberInput[])[];
  readonly study: Study | null;
  /** From s and n alone, the SD has an interval and a test. */
  readonly spreadStudy: Study | null;
  /** The field of a single mean's known σ. */
  readonly sigma: NumberInput | null;
  /** Null until every sample has its s or σ. */
  readonly sds: readonly number[] | null;
}

/** `number` tells two samples apart. The first keeps its text when it stands alone. */
function useSampleFields(kind: SummaryKind, number: "" | "1" | "2"): SampleFields {
  const subject = number === "2" ? `second ${SUMMARY}` : SUMMARY;
  const numbered = (word: string): string => `${word} ${number}`.trim();
  const n = numberInput(
    `Sample size n${number}`,
    countField(`n${number}`, kind === "s" ? 2 : 1),
    useChoice(subject, "n", ""),
  );
  const [sdLabel, sdRule] = kind === "s" ? ["SD s", SD_RULE] : ["Known σ", SIGMA_RULE];
  return {
    n,
    mean: numberInput(numbered("Mean"), MEAN_RULE, useChoice(subject, "mean", "")),
    sd: numberInput(sdLabel + number, sdRule, useChoice(subject, "sd", "")),
    successes: numberInput(
      numbered("Successes"),
      countField("Successes", 0, n.value),
      useChoice(subject, "successes", ""),
    ),
  };
}

/** The named fields' values for each sample; null unless all are there. */
function valuesOf<Name extends keyof SampleFields>(
  samples: readonly SampleFields[],
  names: readonly Name[],
): Record<Name, number>[] | null {
  const entries = samples.map((fields) => names.map((name) => [name, fields[name].value]));
  return entries.flat().every(([, value]) => value !== undefined)
    ? entries.map((pairs) => Object.fromEntries(pairs))
    : null;
}

export function useTypedSummary(): TypedSummary {
  const [kind, setKind] = useChoice<SummaryKind>(SUMMARY, "kind", "s");
  const [sampleCount, setSampleCount] = useChoice<1 | 2>(SUMMARY, "sample count", 1);
  const isSingle = sampleCount === 1;
  const samples = [useSampleFields(kind, isSingle ? "" : "1"), useSampleFields(kind, "2")].slice(
    0,
    sampleCount,
  );
  const choices = { kind, setKind, sampleCount, setSampleCount };
  if (kind === "proportion") {
    const proportions = valuesOf(samples, ["successes", "n"]);
    return {
      ...choices,
      fields: samples.map(({ successes, n }) => [successes, n]),
      study: proportions && proportionStudy(proportions),
      spreadStudy: null,
      sigma: null,
      sds: null,
    };
  }
  const estimates = valuesOf(samples, ["n", "mean", "sd"]);
  const spreads = isSingle && kind === "s" ? valuesOf(samples, ["n", "sd"]) : null;
  return {
    ...choices,
    fields: samples.map(({ n, mean, sd }) => [n, mean, sd]),
    study: estimates && meanStudy(estimates, kind === "sigma"),
    spreadStudy: spreads && sdStudy(spreads[0]),
    sigma: isSingle && kind === "sigma" ? samples[0].sd : null,
    sds: valuesOf(samples, ["sd"])?.map(({ sd }) => sd) ?? null,
  };
}
