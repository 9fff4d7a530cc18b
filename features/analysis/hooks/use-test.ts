import { useMemo, useState } from "react";

import { useAlpha } from "@/core/state/use-levels";
import {
  type Tested,
  TESTED_SYMBOLS,
  type TestResult,
  testResult,
} from "@/domain/inference/hypothesis";
import { positiveRule, shareRule, valueRule } from "@/domain/inference/input-rules";
import type { Study } from "@/domain/inference/study";
import type { Alternative } from "@/math";
import { type NumberInput, useNumberInput } from "@/shared/forms/use-number-input";

const NULL_RULES = {
  mean: valueRule("μ0"),
  sd: positiveRule("σ0"),
  proportion: shareRule("p0"),
  difference: valueRule("The difference"),
};

export interface TestView {
  readonly symbol: string;
  readonly nullName: string;
  readonly nullValue: NumberInput;
  readonly alternative: Alternative;
  readonly setAlternative: (alternative: Alternative) => void;
  /** Null until there is a study and a hypothesized value. */
  readonly result: TestResult | null;
}

const NULL_NAMES = { mean: "μ0", sd: "σ0", proportion: "p0", difference: "difference" };

export function useTest(study: Study | null, about: Tested, sigma: number | null): TestView {
  const [alpha] = useAlpha();
  const nullValue = useNumberInput(NULL_RULES[about], about === "difference" ? "0" : "");
  const [alternative, setAlternative] = useState<Alternative>("twoSided");
  const { value } = nullValue;
  const result = useMemo(
    () =>
      study && value !== undefined
        ? testResult(study, { about, nullValue: value, alternative, alpha, sigma })
        : null,
    [study, about, value, alternative, alpha, sigma],
  );
  return {
    symbol: TESTED_SYMBOLS[about],
    nullName: NULL_NAMES[about],
    nullValue,
    alternative,
    setAlternative,
    result,
  };
}
