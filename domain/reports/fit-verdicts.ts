import { DISTRIBUTION_NAMES } from "@/domain/distribution-names";
import { type FitName, FITS } from "@/domain/records/saved-histogram";
import { type FitTests, isUnavailable, type Outcome, type Test } from "@/math";

import { type Cell, pCell } from "./report";

const LEAST_VALUES = 3;

/** The one answer for a distribution, from the most trustworthy of its tests. */
export interface Verdict {
  readonly name: string;
  readonly finding: "rejected" | "not rejected" | "not applicable" | "no verdict";
  readonly isRejected: boolean;
  readonly sentence: string;
  readonly test: string;
  readonly figure: readonly Cell[];
}

type Tests = FitTests["kolmogorov"] & { readonly shapiro: Outcome<Test> };
type Decision = Pick<Verdict, "test" | "figure" | "isRejected">;

function byP(test: string, outcome: Outcome<Test>, alpha: number): Decision | null {
  return isUnavailable(outcome)
    ? null
    : { test, figure: ["p ", pCell(outcome.p)], isRejected: outcome.p < alpha };
}

function byCorrectedKs(outcome: Tests["normal"]): Decision | null {
  return isUnavailable(outcome)
    ? null
    : {
        test: "Corrected KS",
        figure: ["D* ", outcome.modified],
        isRejected: outcome.correctedRejected === true,
      };
}

export function fitVerdicts(tests: Tests, n: number, alpha: number): Verdict[] {
  const decisions: Record<FitName, Decision | null> = {
    normal: byP("Shapiro–Wilk", tests.shapiro, alpha) ?? byCorrectedKs(tests.normal),
    uniform: byP("KS", tests.uniform, alpha),
    exponential: byCorrectedKs(tests.exponential),
  };
  return FITS.map((fit): Verdict => {
    const decision = decisions[fit];
    const none = { name: DISTRIBUTION_NAMES[fit], isRejected: false, test: "", figure: [] };
    if (!decision) {
      return { ...none, finding: "not applicable", sentence: "It needs values of 0 or more." };
    }
    if (n < LEAST_VALUES) {
      return { ...none, finding: "no verdict", sentence: "There are too few values to tell." };
    }
    const evidence = decision.isRejected ? "finds evidence" : "finds too little evidence";
    return {
      ...none,
      ...decision,
      finding: decision.isRejected ? "rejected" : "not rejected",
      sentence: `${decision.test} ${evidence} against it.`,
    };
  });
}
