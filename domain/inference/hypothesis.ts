import type { ResultSettings } from "@/domain/records/result-settings";
import { sigmaFact, sigmaPhrase } from "@/domain/reports/qualifiers";
import {
  type Cell,
  decisionCells,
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

import { dfCell } from "./interval-method";
import { reportLine, type Study, type StudyData } from "./study";

export const ALTERNATIVE_SIGNS: Record<Alternative, string> = {
  twoSided: "≠",
  less: "<",
  greater: ">",
};

export type Tested = NonNullable<ResultSettings["about"]>;

export const TESTED_SYMBOLS: Record<Tested, string> = {
  mean: "μ",
  sd: "σ",
  proportion: "p",
  difference: "μ1 − μ2",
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
}

interface Method {
  readonly title: string;
  readonly statistic: string;
  readonly distribution: Distribution;
  readonly test: Outcome<Test & { readonly exactP?: number }>;
}

const STANDARD_NORMAL: Distribution = { kind: "normal", mean: 0, sd: 1 };
/** With fewer successes or failures expected, the z test's p is too rough to decide by. */
const LEAST_EXPECTED = 5;

function methodOf(study: StudyData, { about, nullValue, alternative, sigma }: Hypothesis): Method {
  const z = { statistic: "z", distribution: STANDARD_NORMAL };
  if (study.kind === "proportion") {
    return {
      ...z,
      title: "z test of the proportion",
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
  const title = kind === "paired" ? "Paired t test" : "t test of the mean";
  return {
    title,
    statistic: "t",
    distribution: { kind: "t", df },
    test: meanTest(estimate, nullValue, alternative),
  };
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
  readonly notes: string[];
}

function findingOf(
  study: StudyData,
  hypothesis: Hypothesis,
  { method, claim }: { method: Method; claim: string },
): Finding {
  const { test, statistic, distribution } = method;
  if (isUnavailable(test)) {
    return { rows: [["No test", test.unavailable]], figures: [test.unavailable], notes: [] };
  }
  const { alpha, nullValue } = hypothesis;
  const expected =
    study.kind === "proportion"
      ? study.proportion.n * Math.min(nullValue, 1 - nullValue)
      : Infinity;
  const exactP = expected < LEAST_EXPECTED ? test.exactP : undefined;
  const [p, decision] = decisionCells({ ...test, p: exactP ?? test.p }, alpha);
  const df = "df" in distribution ? [dfCell(distribution.df)] : [];
  const evidence = (exactP ?? test.p) < alpha ? "give evidence" : "do not give enough evidence";
  return {
    rows: [
      [statistic, test.statistic],
      ...df.map((cell) => ["df", cell]),
      ...criticalRows(method, hypothesis),
      ["p", pCell(test.p)],
      ...(test.exactP === undefined ? [] : [["Exact binomial p", pCell(test.exactP)]]),
      ["Decision", decision],
    ],
    figures: [
      statistic,
      ...df.flatMap((cell) => ["(", cell, ")"]),
      " = ",
      storable(test.statistic),
      exactP === undefined ? ", p " : ", exact p ",
      typeof p === "number" ? "= " : "",
      p,
    ],
    notes: [
      `At α = ${alpha}, the data ${evidence} that ${claim}.`,
      ...(exactP === undefined
        ? []
        : ["Few successes or failures are expected, so the decision follows the exact p."]),
    ],
  };
}

export function testResult(study: Study, hypothesis: Hypothesis): TestResult {
  const { about, nullValue, alternative, alpha, sigma } = hypothesis;
  const method = methodOf(study, hypothesis);
  const symbol = TESTED_SYMBOLS[about];
  const claim = `${symbol} ${ALTERNATIVE_SIGNS[alternative]} ${nullValue}`;
  const { rows, figures, notes } = findingOf(study, hypothesis, { method, claim });
  const usesSigma = about === "mean" && sigma !== null;
  const known = sigmaFact(usesSigma ? sigma : null);
  const report: Report = {
    kind: "hypothesis",
    title: method.title,
    sources: study.sources,
    settings: { about, nullValue, alternative, alpha, ...(usesSigma && { sigma }) },
    params: [...study.facts, ...known, ["Alternative", claim], ["α", exactCell(alpha)]],
    headline: [`${claim} · α ${alpha} · `, ...figures, ...sigmaPhrase(known)],
    tables: [tableOf("", [`H0: ${symbol} = ${nullValue}`, "Value"], rows)],
    charts: [],
    notes,
  };
  return { report, line: reportLine(study, report, [`${method.title}, ${claim}: `, ...figures]) };
}
