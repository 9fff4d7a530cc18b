import type { LoadedSample } from "./sample-analysis";
import { DISTRIBUTION_NAMES } from "@/domain/distribution-names";
import { showBrief } from "@/domain/numbers/display";
import { type FitName, FITS } from "@/domain/records/saved-histogram";
import {
  findTies,
  type FitTests,
  isUnavailable,
  type Outcome,
  type RoundedFitTests,
  roundedFitTests,
  type Test,
  type Ties,
} from "@/math";

import { type Cell, countCell, pCell, type Table, tableOf } from "@/domain/reports/report";

const LEAST_VALUES = 3;
const PER_VALUE = ["Per-value χ²", "χ²"];

/** The one answer for a distribution, from the most trustworthy of its tests. */
export interface Verdict {
  readonly name: string;
  readonly finding:
    "rejected" | "rejected unless rounded" | "not rejected" | "not applicable" | "no verdict";
  readonly isRejected: boolean;
  readonly sentence: string;
  readonly test: string;
  readonly figure: readonly Cell[];
  /** The test that allows for rounding, where the verdict follows one. */
  readonly table?: Table;
}

type Tests = Pick<RoundedFitTests, "shapiro" | "kolmogorov">;

interface Decision extends Pick<Verdict, "test" | "figure" | "isRejected"> {
  /** Each figure of the test, under its heading. */
  readonly figures: Readonly<Record<string, Cell>>;
}

function byP(
  [test, symbol]: readonly string[],
  outcome: Outcome<Test & { readonly df?: number }>,
  alpha: number,
): Decision | null {
  if (isUnavailable(outcome)) {
    return null;
  }
  const p = pCell(outcome.p);
  const figures = {
    [symbol]: outcome.statistic,
    ...(outcome.df && { df: countCell(outcome.df) }),
    p,
  };
  return { test, figure: ["p ", p], figures, isRejected: outcome.p < alpha };
}

function byCorrectedKs(outcome: Tests["kolmogorov"]["normal"]): Decision | null {
  return isUnavailable(outcome)
    ? null
    : {
        test: "Corrected KS",
        figure: ["D* ", outcome.modified],
        figures: { "D*": outcome.modified, Limit: outcome.limit ?? "" },
        isRejected: outcome.correctedRejected === true,
      };
}

function decide({ shapiro, kolmogorov }: Tests, alpha: number): Record<FitName, Decision | null> {
  return {
    normal: byP(["Shapiro–Wilk", "W"], shapiro, alpha) ?? byCorrectedKs(kolmogorov.normal),
    uniform: byP(["KS", "D"], kolmogorov.uniform, alpha),
    exponential: byCorrectedKs(kolmogorov.exponential),
  };
}

function decideRounded(tests: RoundedFitTests, alpha: number): Record<FitName, Decision | null> {
  const decisions = decide(tests, alpha);
  const byCounts = byP(PER_VALUE, tests.wholeSteps, alpha);
  return { ...decisions, uniform: byCounts ?? decisions.uniform };
}

const knownTies = new WeakMap<LoadedSample, Ties | null>();

/** Found once for a sample, and not again at each change of α or of the bins. */
function tiesOf(sample: LoadedSample): Ties | null {
  if (!knownTies.has(sample)) {
    knownTies.set(sample, findTies(sample.sorted()));
  }
  return knownTies.get(sample) ?? null;
}

function undecided(name: string, finding: Verdict["finding"], sentence: string): Verdict {
  return { name, finding, sentence, isRejected: false, test: "", figure: [] };
}

function decided(name: string, { test, figure, isRejected }: Decision): Verdict {
  const finding = isRejected ? "rejected" : "not rejected";
  const sentence = `${test} finds ${isRejected ? "" : "too little "}evidence against it.`;
  return { name, finding, sentence, isRejected, test, figure };
}

function decisionTable(caption: string, { test, figures, isRejected }: Decision): Table {
  return tableOf(
    caption,
    ["Test", ...Object.keys(figures), "Decision"],
    [[test, ...Object.values(figures), { rejected: isRejected }]],
  );
}

function retested(fit: FitName, retest: Decision, step: number): Verdict {
  const { test, isRejected } = retest;
  const name = DISTRIBUTION_NAMES[fit];
  const ends = fit === "uniform" ? ", which can make the end values rarer" : "";
  const rounding = `rounding to steps of ${showBrief(step, 0)}`;
  return {
    ...decided(name, retest),
    test: `${test}, allowing for ${rounding}`,
    sentence: isRejected
      ? `${test} finds evidence against it, even allowing for ${rounding}.`
      : `${test} finds too little evidence against it, allowing for ${rounding}${ends}. The tests that reject it ignore the ties.`,
    table: decisionTable(`${name}, allowing for rounding`, retest),
  };
}

/** Only the user knows whether the values are a die's faces or rounded measurements. */
function withRareEnds(counts: Decision): Verdict {
  const name = DISTRIBUTION_NAMES.uniform;
  return {
    ...decided(name, counts),
    finding: "rejected unless rounded",
    sentence: `${counts.test} finds evidence that the values are not equally likely, as a fair die’s would be: the lowest or highest is too rare. In rounded measurements, rounding alone can cause that.`,
    table: decisionTable(`${name}, as equally likely values`, counts),
  };
}

/** The usual tests take ties for a misfit, so where values tie, a rejection is tested again. */
export function fitVerdicts(
  sample: LoadedSample,
  { kolmogorov }: FitTests,
  alpha: number,
): Verdict[] {
  const { summary } = sample;
  const ties = tiesOf(sample);
  const decisions = decide({ kolmogorov, shapiro: sample.shapiroWilk() }, alpha);
  const rounded = ties && roundedFitTests(ties, summary, alpha);
  const retests = rounded && decideRounded(rounded, alpha);
  const counts = rounded && byP(PER_VALUE, rounded.equalCounts, alpha);
  const ofRetest = (fit: FitName, retest: Decision, step: number): Verdict =>
    fit === "uniform" && counts?.isRejected && !retest.isRejected
      ? withRareEnds(counts)
      : retested(fit, retest, step);
  return FITS.map((fit) => {
    const [name, decision, retest] = [DISTRIBUTION_NAMES[fit], decisions[fit], retests?.[fit]];
    if (!decision) {
      return undecided(name, "not applicable", "It needs values of 0 or more.");
    }
    if (summary.n < LEAST_VALUES) {
      return undecided(name, "no verdict", "There are too few values to tell.");
    }
    if (ties && ties.places.length < LEAST_VALUES) {
      return undecided(name, "no verdict", "Two different values are too few to show a shape.");
    }
    return ties && retest && decision.isRejected
      ? ofRetest(fit, retest, ties.step)
      : decided(name, decision);
  });
}
