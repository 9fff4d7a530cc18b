import { pValuePlots } from "@/domain/charts/p-value-plot";
import { counted } from "@/domain/numbers/display";
import { sigmaFact, sigmaPhrase } from "@/domain/reports/qualifiers";
import {
  type Cell,
  exactCell,
  pCell,
  type Report,
  storable,
  tableOf,
} from "@/domain/reports/report";
import { type Alternative, criticalValues, isUnavailable } from "@/math";

import { type Conclusion, differenceConclusion, pPhrase } from "./conclusion";
import { withDriftCaution } from "./drift-caution";
import { dfCell } from "./interval-working";
import { reportLine, type Study } from "./study";
import { type Hypothesis, type Tested, type TestMethod, testMethod } from "./test-method";

export const ALTERNATIVE_SIGNS: Record<Alternative, string> = {
  twoSided: "≠",
  less: "<",
  greater: ">",
};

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
  // Two means have a conclusion of their own.
  difference: "the first proportion",
};

const RELATIONS: Record<Alternative, string> = {
  twoSided: "differs from",
  less: "is below",
  greater: "is above",
};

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

function criticalRows(
  { statistic, distribution }: TestMethod,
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
  const against = about === "difference" ? "the second" : nullValue;
  return `At α = ${alpha}, the data ${evidence} that ${TESTED_NOUNS[about]} ${relation} ${against}.`;
}

function findingOf(method: TestMethod, hypothesis: Hypothesis): Finding {
  const { test, statistic, distribution, exactName } = method;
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
  if (exactName) {
    return {
      rows: [[exactName, p], decision, ...working, [`${statistic} test’s p`, pCell(test.p)]],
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
  if (hypothesis.about === "difference") {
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
  const method = testMethod(study, hypothesis);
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
    headline: [`${claim} · α ${alpha} · `, ...figures, ...sigmaPhrase([...study.facts, ...known])],
    tables: [
      tableOf("", [`H0: ${symbol} = ${nullValue}`, "Value"], rows),
      ...(conclusion?.tables ?? []),
    ],
    charts: pValuePlots(method.distribution, method.test, alternative),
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
