import { type Alternative, isUnavailable, meanTest, sdTest, type Summary } from "@/math";

import { sampleSource } from "./descriptives";
import { countCell, decisionCells, exactCell, pCell, type Report, rowOf, tableOf } from "./report";

export const ALTERNATIVE_SIGNS: Record<Alternative, string> = {
  twoSided: "≠",
  less: "<",
  greater: ">",
};

export const TESTED = {
  mean: { title: "t test of the mean", symbol: "μ", statistic: "t", run: meanTest },
  sd: { title: "χ² test of the SD", symbol: "σ", statistic: "χ²", run: sdTest },
} as const;

export interface Hypothesis {
  readonly about: keyof typeof TESTED;
  readonly value: number;
  readonly alternative: Alternative;
  readonly alpha: number;
}

export function hypothesisReport(
  name: string,
  summary: Summary,
  { about, value, alternative, alpha }: Hypothesis,
): Report {
  const { title, symbol, statistic, run } = TESTED[about];
  const test = run(summary, value, alternative);
  const claim = `${symbol} ${ALTERNATIVE_SIGNS[alternative]} ${value}`;
  const row = rowOf(`${symbol} = ${value}`, test, (result) => [
    result.statistic,
    countCell(summary.n - 1),
    ...decisionCells(result, alpha),
  ]);
  const finding =
    !isUnavailable(test) && test.p < alpha ? "give evidence" : "do not give enough evidence";
  return {
    kind: "hypothesis",
    title,
    sources: sampleSource(name),
    settings: { about, nullValue: value, alternative, alpha },
    headline: [
      `${claim} · α ${alpha} · p `,
      isUnavailable(test) ? test.unavailable : pCell(test.p),
    ],
    params: [
      ["n", countCell(summary.n)],
      [`${symbol}0`, exactCell(value)],
      ["Alternative", claim],
      ["α", exactCell(alpha)],
    ],
    tables: [tableOf("", ["H0", statistic, "df", "p", "Decision"], [row])],
    notes: isUnavailable(test) ? [] : [`At α = ${alpha}, the data ${finding} that ${claim}.`],
  };
}
