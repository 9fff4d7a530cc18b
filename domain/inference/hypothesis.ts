import { pValuePlots } from "@/domain/charts/p-value-plot";
import { counted } from "@/domain/numbers/display";
import { sigmaFact } from "@/domain/reports/qualifiers";
import {
  type Cell,
  exactCell,
  pCell,
  type Report,
  storable,
  tableOf,
} from "@/domain/reports/report";
import { type Alternative, criticalValues, isUnavailable, type Test } from "@/math";

import { type Conclusion, differenceConclusion, pPhrase } from "./conclusion";
import { withDriftCaution } from "./drift-caution";
import { dfCell } from "./interval-working";
import { headlineOf, reportLine, type Study } from "./study";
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
  difference: "the difference",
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

type Claim = Pick<Hypothesis, "about" | "nullValue" | "alternative">;

/** The alternative in a few words. Stored samples go by `names`, and typed ones by their symbols. */
export function claimOf(
  study: Study,
  { about, nullValue, alternative }: Claim,
  names: readonly string[] = ["Sample 1", "Sample 2"],
): string {
  const sign = ALTERNATIVE_SIGNS[alternative];
  if (about !== "difference") {
    return `${TESTED_SYMBOLS[about]} ${sign} ${nullValue}`;
  }
  if (!study.compared) {
    const [first, second] = study.kind === "twoProportions" ? ["π1", "π2"] : ["μ1", "μ2"];
    return nullValue === 0
      ? `${first} ${sign} ${second}`
      : `${first} − ${second} ${sign} ${nullValue}`;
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

function rejects({ p, exactP = p }: Test & { exactP?: number }, alpha: number): boolean {
  return exactP < alpha;
}

interface Finding {
  readonly rows: Cell[][];
  readonly figures: Cell[];
  /** Of the alternative, in a word or two. */
  readonly status: "shown" | "not shown" | "not tested";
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
  { test, distribution }: TestMethod,
  { kind }: Study,
): string[] {
  if (isUnavailable(test)) {
    return [];
  }
  const rejected = rejects(test, alpha);
  const centre = distribution.kind === "chiSquare" ? distribution.df : 0;
  const found = test.statistic > centre ? "greater" : "less";
  const relation = RELATIONS[rejected && alternative === "twoSided" ? found : alternative];
  const claim =
    about === "difference" && nullValue === 0
      ? `the first ${kind === "twoProportions" ? "proportion" : "mean"} ${relation} the second`
      : `${TESTED_NOUNS[about]} ${relation} ${nullValue}`;
  return [
    `At α = ${alpha}, the data ${rejected ? "give" : "do not give enough"} evidence that ${claim}.`,
  ];
}

function findingOf(method: TestMethod, hypothesis: Hypothesis): Finding {
  const { test, statistic, distribution, exactName } = method;
  if (isUnavailable(test)) {
    return {
      rows: [["No test", test.unavailable]],
      figures: [test.unavailable],
      status: "not tested",
      notes: [],
    };
  }
  const { alpha } = hypothesis;
  const rejected = rejects(test, alpha);
  const p = pCell(test.exactP ?? test.p);
  const stated = pPhrase(test.exactP ?? test.p);
  const decision = ["Decision", { rejected }];
  const df = "df" in distribution ? [dfCell(distribution.df)] : [];
  const working = [
    [statistic, test.statistic],
    ...df.map((cell) => ["df", cell]),
    ...criticalRows(method, hypothesis),
  ];
  const status = rejected ? "shown" : "not shown";
  if (exactName) {
    return {
      rows: [[exactName, p], decision, ...working, [`${statistic} test’s p`, pCell(test.p)]],
      figures: ["exact ", ...stated],
      status,
      notes: disagreement(statistic, test.p < alpha, rejected),
    };
  }
  const named = [statistic, ...df.flatMap((cell) => ["(", cell, ")"])];
  return {
    rows: [...working, ["p", p], decision],
    figures: [...named, " = ", storable(test.statistic), ", ", ...stated],
    status,
    notes: [],
  };
}

function leadOf(conclusion?: Conclusion): Cell[] {
  return conclusion ? [...conclusion.finding, ". ", ...conclusion.sizes, ". "] : [];
}

function listedFinding(study: Study, { alternative }: Hypothesis, { finding }: Conclusion): Cell[] {
  const design = study.kind === "paired" ? "Paired" : "Independent";
  return [`${design}${alternative === "twoSided" ? "" : ", one-sided"}: `, ...finding, ", "];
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
  return `${claimOf(study, hypothesis)}: ${seen}`;
}

export function testResult(study: Study, hypothesis: Hypothesis): TestResult {
  const { about, nullValue, alternative, alpha, sigma } = hypothesis;
  const method = testMethod(study, hypothesis);
  const symbol = TESTED_SYMBOLS[about];
  const claim = claimOf(study, hypothesis);
  const { rows, figures, status, notes } = findingOf(method, hypothesis);
  const verdict = verdictOf(hypothesis, method, study);
  const conclusion = study.compared && differenceConclusion(study.compared, hypothesis);
  const usesSigma = about === "mean" && sigma !== null;
  const known = sigmaFact(usesSigma ? sigma : null);
  const plain: Report = {
    kind: "hypothesis",
    title: method.title,
    sources: study.sources,
    settings: { about, nullValue, alternative, alpha, ...(usesSigma && { sigma }) },
    params: [...study.facts, ...known, ["Alternative", claim], ["α", exactCell(alpha)]],
    headline: headlineOf(study, known, [
      ...(conclusion ? listedFinding(study, hypothesis, conclusion) : [`${claim}: ${status} `]),
      `at α ${alpha} · `,
      ...figures,
    ]),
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
