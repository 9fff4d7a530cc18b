import { counted } from "@/domain/numbers/display";
import { countCell, type Table, tableOf } from "@/domain/reports/report";
import { ABOVE_ONE, isUnavailable, type SuggestedFactors } from "@/math";

import { isPolychoric, type MatrixStudy, onPearson } from "./study";

const BY_EIGENVALUE = "Eigenvalue > 1";

export interface CountRule {
  readonly name: string;
  readonly meaning: string;
  /** 0 if the rule finds no factor; it cannot then be used. */
  readonly count: number;
  /** The settings' `factors` that uses this rule. */
  readonly factors: number | null;
}

export interface CountAdvice {
  /** Null until the simulations have ended, and where they cannot run. */
  readonly suggested: number | null;
  /** How the suggestion came about, or why there is none. Null while the simulations run. */
  readonly sentence: string | null;
  readonly needsN: boolean;
  /** Those that are known so far. */
  readonly rules: readonly CountRule[];
}

export function arrivedCounts({ counts }: MatrixStudy): SuggestedFactors | null {
  return counts && !isUnavailable(counts) ? counts : null;
}

export function eigenvaluesAboveOne({ eigenvalues }: MatrixStudy): number {
  return eigenvalues.filter((value) => value > ABOVE_ONE).length;
}

function origin({ parallel, nest, suggested }: SuggestedFactors): string {
  if (parallel === 0 && nest === 0) {
    return "Neither parallel analysis nor NEST finds a factor beyond chance.";
  }
  if (parallel === nest) {
    return `Parallel analysis and NEST agree on ${counted(nest, "factor")}.`;
  }
  const found = `Parallel analysis finds ${counted(parallel, "factor")} and NEST ${nest}`;
  if (suggested < nest) {
    return `${found}, but with more than ${suggested} a factor has fewer than two strong variables of its own.`;
  }
  if (nest < parallel) {
    return `${found}; NEST leads, since it allows for the factors that are already found.`;
  }
  return suggested > 1
    ? `${found}; NEST leads, since each of its factors has two or more strong variables, and parallel analysis can miss related factors.`
    : `${found}, so even this one is in doubt.`;
}

function rulesOf(study: MatrixStudy): CountRule[] {
  const counts = arrivedCounts(study);
  const simulated = counts
    ? [
        {
          name: "Parallel analysis",
          meaning: "Eigenvalues above those of random data",
          count: counts.parallel,
        },
        {
          name: "NEST",
          meaning: "Adds factors until the next one is within chance",
          count: counts.nest,
        },
      ]
    : [];
  return [
    ...simulated.map((rule) => ({ ...rule, factors: rule.count })),
    {
      name: BY_EIGENVALUE,
      meaning:
        eigenvaluesAboveOne(study) > 0
          ? "The traditional rule, which often keeps too many"
          : "None exceeds 1, but at least one is kept",
      count: Math.max(1, eigenvaluesAboveOne(study)),
      factors: null,
    },
  ];
}

function sentenceOf(study: MatrixStudy): string | null {
  const { counts, facts } = study;
  if (facts.n === null) {
    return "Parallel analysis and NEST need the sample size n.";
  }
  if (counts === null) {
    return null;
  }
  return isUnavailable(counts)
    ? `Parallel analysis and NEST are not available: ${counts.unavailable}.`
    : `${origin(counts)}${isPolychoric(study) ? " Both use the same rows’ Pearson correlations." : ""}`;
}

export function countAdvice(study: MatrixStudy): CountAdvice {
  return {
    suggested: arrivedCounts(study)?.suggested || null,
    sentence: sentenceOf(study),
    needsN: study.facts.n === null,
    rules: rulesOf(study),
  };
}

export function countsTable(study: MatrixStudy): Table {
  const { suggested, rules } = countAdvice(study);
  return tableOf(
    "Number of factors",
    ["Rule", "Factors"],
    [...(suggested ? [{ name: "Suggested", count: suggested }] : []), ...rules].map(
      ({ name, count }) => [
        name === BY_EIGENVALUE ? name : name + onPearson(study),
        countCell(count),
      ],
    ),
  );
}
