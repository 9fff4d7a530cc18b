import { counted } from "@/domain/numbers/display";
import type { ResultSettings } from "@/domain/records/result-settings";
import { sigmaFact, sigmaPhrase } from "@/domain/reports/qualifiers";
import {
  type Cell,
  exactCell,
  pCell,
  type Report,
  storable,
  tableOf,
} from "@/domain/reports/report";
import {
  type Alternative,
  criticalValues,
  differenceTest,
  type Distribution,
  isUnavailable,
  meanTest,
  type Outcome,
  proportionTest,
  sdTest,
  type Test,
  zTest,
} from "@/math";

import { type Conclusion, differenceConclusion, pPhrase } from "./conclusion";
import { withDriftCaution } from "./drift-caution";
import { dfCell } from "./interval-method";
import { binaryProportion, reportLine, type Study, type StudyData } from "./study";

export const ALTERNATIVE_SIGNS: Record<Alternative, string> = {
  twoSided: "≠",
  less: "<",
  greater: ">",
};

export type Tested = NonNullable<ResultSettings["about"]>;

export const TESTED_SYMBOLS: Record<Tested, string> = {
  mean: "μ",
  sd: "σ",
  proportion: "π",
  difference: "difference",
};

const TESTED_NOUNS: Record<Tested, string> = {
  mean: "the mean",
  sd: "the SD",
  proportion: "the proportion",
  difference: "the difference",
};

const RELATIONS: Record<Alternative, string> = {
  twoSided: "differs from",
  less: "is below",
  greater: "is above",
};

export interface Hypothesis {
  readonly about: Tested;
  readonly nullValue: number;
  readonly alternative: Alternative;
  readonly alpha: number;
  readonly sigma: number | null;
}

export interface TestResult {
  readonly line: readonly Cell[];
  readonly report: Report;
  /** Of a comparison. */
  readonly conclusion?: Conclusion;
}

/** The alternative in a few words. A difference is the first of `names` less the second. */
export function claimOf(
  { about, nullValue, alternative }: Pick<Hypothesis, "about" | "nullValue" | "alternative">,
  names: readonly string[] = ["Sample 1", "Sample 2"],
): string {
  if (about !== "difference") {
    return `${TESTED_SYMBOLS[about]} ${ALTERNATIVE_SIGNS[alternative]} ${nullValue}`;
  }
  if (nullValue !== 0) {
    return `Difference ${alternative === "twoSided" ? "is not" : RELATIONS[alternative]} ${nullValue}`;
  }
  const higher = { twoSided: "Either", greater: names[0], less: names[1] }[alternative];
  return `${higher} is higher`;
}

interface Method {
  readonly title: string;
  readonly statistic: string;
  readonly distribution: Distribution;
  readonly test: Outcome<Test & { readonly exactP?: number }>;
}

const STANDARD_NORMAL: Distribution = { kind: "normal", mean: 0, sd: 1 };

/** The mean of 0s and 1s is a proportion, and the t test only approximates its exact test. */
function tTest(
  { kind, estimate, observed }: Extract<StudyData, { kind: "mean" | "paired" }>,
  { nullValue, alternative }: Hypothesis,
): Pick<Method, "title" | "test"> {
  const test = meanTest(estimate, nullValue, alternative);
  const binary = kind === "mean" && observed && binaryProportion(observed);
  const exact = binary && proportionTest(binary, nullValue, alternative);
  return exact && !isUnavailable(exact)
    ? { title: "Exact binomial test", test: { ...test, exactP: exact.exactP } }
    : { title: kind === "paired" ? "Paired t test" : "t test of the mean", test };
}

function methodOf(study: StudyData, hypothesis: Hypothesis): Method {
  const { about, nullValue, alternative, sigma } = hypothesis;
  const z = { statistic: "z", distribution: STANDARD_NORMAL };
  if (study.kind === "proportion") {
    return {
      ...z,
      title: "Exact binomial test",
      test: proportionTest(study.proportion, nullValue, alternative),
    };
  }
  if (study.kind === "independent") {
    const test = differenceTest(study.pair, nullValue, alternative);
    return {
      title: "Welch’s t test",
      statistic: "t",
      distribution: { kind: "t", df: isUnavailable(test) ? 1 : test.df },
      test,
    };
  }
  const { estimate, kind } = study;
  const df = estimate.n - 1;
  if (about === "sd") {
    return {
      title: "χ² test of the SD",
      statistic: "χ²",
      distribution: { kind: "chiSquare", df },
      test: sdTest(estimate, nullValue, alternative),
    };
  }
  if (sigma !== null && kind === "mean") {
    return {
      ...z,
      title: "z test of the mean",
      test: zTest({ ...estimate, sd: sigma }, nullValue, alternative),
    };
  }
  return { statistic: "t", distribution: { kind: "t", df }, ...tTest(study, hypothesis) };
}

function criticalRows(
  { statistic, distribution }: Method,
  { alpha, alternative }: Hypothesis,
): Cell[][] {
  const bounds = criticalValues(distribution, alpha, alternative);
  if (isUnavailable(bounds)) {
    return [];
  }
  if (alternative !== "twoSided") {
    return [[`Critical ${statistic}`, alternative === "less" ? bounds.lower : bounds.upper]];
  }
  return distribution.kind === "chiSquare"
    ? [
        ["Critical χ², lower", bounds.lower],
        ["Critical χ², upper", bounds.upper],
      ]
    : [[`Critical |${statistic}|`, bounds.upper]];
}

interface Finding {
  readonly rows: Cell[][];
  readonly figures: Cell[];
  /** The decision, as a sentence; none without a test. */
  readonly verdict: string[];
  readonly notes: string[];
}

/** Said only where the z or t test, which the table shows too, would have decided otherwise. */
function disagreement(statistic: string, itRejects: boolean, rejected: boolean): string[] {
  return itRejects === rejected
    ? []
    : [
        `The ${statistic} test would ${itRejects ? "reject" : "not reject"}, but it is an approximation. The exact p decides.`,
      ];
}

/** A two-sided test that rejects also tells on which side the truth lies. */
function verdictOf(
  { about, nullValue, alternative, alpha }: Hypothesis,
  { rejected, isAbove }: Record<"rejected" | "isAbove", boolean>,
): string {
  const found = isAbove ? "greater" : "less";
  const evidence = rejected ? "give evidence" : "do not give enough evidence";
  const relation = RELATIONS[rejected && alternative === "twoSided" ? found : alternative];
  return `At α = ${alpha}, the data ${evidence} that ${TESTED_NOUNS[about]} ${relation} ${nullValue}.`;
}

function findingOf(method: Method, hypothesis: Hypothesis): Finding {
  const { test, statistic, distribution } = method;
  if (isUnavailable(test)) {
    return {
      rows: [["No test", test.unavailable]],
      figures: [test.unavailable],
      verdict: [],
      notes: [],
    };
  }
  const { alpha } = hypothesis;
  const rejected = (test.exactP ?? test.p) < alpha;
  const p = pCell(test.exactP ?? test.p);
  const stated = pPhrase(test.exactP ?? test.p);
  const decision = ["Decision", { rejected }];
  const df = "df" in distribution ? [dfCell(distribution.df)] : [];
  const working = [
    [statistic, test.statistic],
    ...df.map((cell) => ["df", cell]),
    ...criticalRows(method, hypothesis),
  ];
  const centre = distribution.kind === "chiSquare" ? distribution.df : 0;
  const verdict = [verdictOf(hypothesis, { rejected, isAbove: test.statistic > centre })];
  if (test.exactP !== undefined) {
    return {
      rows: [
        ["Exact binomial p", p],
        decision,
        ...working,
        [`${statistic} test’s p`, pCell(test.p)],
      ],
      figures: ["exact ", ...stated],
      verdict,
      notes: disagreement(statistic, test.p < alpha, rejected),
    };
  }
  const named = [statistic, ...df.flatMap((cell) => ["(", cell, ")"])];
  return {
    rows: [...working, ["p", p], decision],
    figures: [...named, " = ", storable(test.statistic), ", ", ...stated],
    verdict,
    notes: [],
  };
}

function leadOf(conclusion?: Conclusion): Cell[] {
  return conclusion ? [...conclusion.finding, ". ", ...conclusion.sizes, ". "] : [];
}

/** What stands between the test's name and its figures in a line. */
function askedOf(study: Study, hypothesis: Hypothesis): string {
  if (study.compared) {
    return hypothesis.alternative === "twoSided" ? "two-sided: " : "one-sided: ";
  }
  const seen =
    study.kind === "proportion"
      ? `${counted(study.proportion.successes, "success", "successes")}, `
      : "";
  return `${claimOf(hypothesis)}: ${seen}`;
}

export function testResult(study: Study, hypothesis: Hypothesis): TestResult {
  const { about, nullValue, alternative, alpha, sigma } = hypothesis;
  const method = methodOf(study, hypothesis);
  const symbol = TESTED_SYMBOLS[about];
  const claim = claimOf(hypothesis);
  const { rows, figures, verdict, notes } = findingOf(method, hypothesis);
  const conclusion = study.compared && differenceConclusion(study.compared, hypothesis);
  const usesSigma = about === "mean" && sigma !== null;
  const known = sigmaFact(usesSigma ? sigma : null);
  const plain: Report = {
    kind: "hypothesis",
    title: method.title,
    sources: study.sources,
    settings: { about, nullValue, alternative, alpha, ...(usesSigma && { sigma }) },
    params: [...study.facts, ...known, ["Alternative", claim], ["α", exactCell(alpha)]],
    headline: [`${claim} · α ${alpha} · `, ...figures, ...sigmaPhrase(known)],
    tables: [
      tableOf("", [`H0: ${symbol} = ${nullValue}`, "Value"], rows),
      ...(conclusion?.tables ?? []),
    ],
    charts: [],
    conclusion: conclusion?.line ?? (verdict.length > 0 ? verdict : undefined),
    notes,
  };
  const report = about === "sd" ? plain : withDriftCaution(study, plain);
  return {
    report,
    conclusion,
    line: [
      ...leadOf(conclusion),
      ...reportLine(study, report, [`${method.title}, ${askedOf(study, hypothesis)}`, ...figures]),
    ],
  };
}
