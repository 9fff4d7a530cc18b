import { useMemo } from "react";

import { useChoice } from "@/core/state/use-choice";
import { useAlpha } from "@/core/state/use-levels";
import {
  ALTERNATIVE_SIGNS,
  claimOf,
  TESTED_SYMBOLS,
  type TestResult,
  testResult,
} from "@/domain/inference/hypothesis";
import { positiveRule, shareRule, valueRule } from "@/domain/inference/input-rules";
import type { Study } from "@/domain/inference/study";
import type { Tested } from "@/domain/inference/test-method";
import { orPercent } from "@/domain/numbers/number-field";
import type { Alternative } from "@/math";
import {
  firstRefused,
  type NumberInput,
  numberInput,
  type RefusedField,
} from "@/shared/forms/number-input";

const NULL_RULES = {
  mean: valueRule("μ0"),
  sd: positiveRule("σ0"),
  proportion: shareRule("π0"),
  difference: valueRule("The difference"),
};
const BINARY_MEAN_RULE = orPercent(NULL_RULES.mean);

export interface TestView {
  readonly nameOf: (alternative: Alternative) => string;
  /** Null for two proportions, whose tests are of no difference alone. */
  readonly nullValue: NumberInput["props"] | null;
  readonly alternative: Alternative;
  readonly setAlternative: (alternative: Alternative) => void;
  /** The hypothesized value or σ, if either is. */
  readonly refused: RefusedField | null;
  /** Null until there is a study and a hypothesized value, and while a field is refused. */
  readonly result: TestResult | null;
}

const NULL_NAMES = { mean: "μ0", sd: "σ0", proportion: "π0", difference: "difference" };

interface TestOptions {
  readonly about: Tested;
  readonly sigma?: NumberInput | null;
  /** The values are 0s and 1s, so their mean is a proportion. */
  readonly isBinary?: boolean;
}

export function useTest(
  subject: string,
  study: Study | null,
  { about, sigma: typedSigma = null, isBinary }: TestOptions,
): TestView {
  const [alpha] = useAlpha();
  const nullValue = numberInput(
    `Hypothesized ${NULL_NAMES[about]}`,
    isBinary ? BINARY_MEAN_RULE : NULL_RULES[about],
    useChoice(subject, `hypothesized ${about}`, about === "difference" ? "0" : ""),
  );
  const [alternative, setAlternative] = useChoice<Alternative>(
    subject,
    `alternative ${about}`,
    "twoSided",
  );
  const sigma = typedSigma?.value ?? null;
  const refused = firstRefused([nullValue, typedSigma]);
  const value = nullValue.value ?? (about === "difference" ? 0 : undefined);
  const result = useMemo(
    () =>
      study && value !== undefined && !refused
        ? testResult(study, { about, nullValue: value, alternative, alpha, sigma })
        : null,
    [study, about, value, alternative, alpha, sigma, refused],
  );
  return {
    nameOf: (side) =>
      study && about === "difference"
        ? claimOf(study, { about, nullValue: value ?? 0, alternative: side }, study.compared?.names)
        : `${TESTED_SYMBOLS[about]} ${ALTERNATIVE_SIGNS[side]} ${NULL_NAMES[about]}`,
    nullValue: study?.kind === "twoProportions" ? null : nullValue.props,
    alternative,
    setAlternative,
    refused,
    result,
  };
}
