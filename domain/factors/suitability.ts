import { listed } from "@/domain/listed";
import { showFixed } from "@/domain/numbers/display";
import { cellName } from "@/domain/records/matrix";
import {
  type Cell,
  countCell,
  fixedCell,
  pCell,
  type Table,
  tableOf,
} from "@/domain/reports/report";
import { type Adequacy, isUnavailable } from "@/math";

import { type MatrixStudy, NEEDS_N, onPearson } from "./study";
import { chiSquarePhrase } from "./wording";

/** After Kaiser (1974), in today's words. */
const KMO_GRADES = [
  [0.9, "excellent"],
  [0.8, "good"],
  [0.7, "adequate"],
  [0.6, "mediocre"],
  [0.5, "poor"],
] as const;
const LEAST_KMO = 0.5;
const SOUND_KMO = 0.6;
const ALPHA = 0.05;

export interface Suitability {
  readonly tone: "good" | "caution" | "bad";
  /** A few words. */
  readonly verdict: string;
  readonly reasons: readonly string[];
  /** Bartlett's test is missing for want of n. */
  readonly needsN: boolean;
  /** KMO, Bartlett's test and the determinant. */
  readonly overall: Table;
  /** In the matrix's order. Null where there is no KMO. */
  readonly byVariable: Table | null;
}

/** Graded as it is shown, so that 0.500 is never called less than 0.5. */
const asShown = (kmo: number): number => Number(kmo.toFixed(3));

function kmoGrade(kmo: number): string {
  return KMO_GRADES.find(([from]) => asShown(kmo) >= from)?.[1] ?? "unacceptable";
}

function weakVariables({ msa }: Adequacy, { variables }: MatrixStudy): string[] {
  return isUnavailable(msa) ? [] : variables.varNames.filter((_, i) => asShown(msa[i]) < LEAST_KMO);
}

/** Correlations of k variables in k cases or fewer are singular, whatever their rounding hides. */
function hasTooFewCases({ facts: { n }, variables }: MatrixStudy): boolean {
  return n !== null && n <= variables.varNames.length;
}

/** What makes the matrix singular, and the way out. Null if it is not. */
export function singularSentence({
  adequacy,
  variables: { varNames, values },
}: MatrixStudy): string | null {
  if (adequacy.determinant > 0) {
    return null;
  }
  const pairs = values.flatMap((row, i) =>
    row.flatMap((r, j) => (j > i && Math.abs(r) === 1 ? cellName(varNames, i, j) : [])),
  );
  const cause =
    pairs.length > 0
      ? `${listed(pairs)} correlate perfectly`
      : "a variable follows from the others";
  return `The matrix is singular: ${cause}, so one should be left out.`;
}

function verdictOf(study: MatrixStudy, weak: string[]): Pick<Suitability, "tone" | "verdict"> {
  const { kmo, bartlett } = study.adequacy;
  const isUnrelated = !isUnavailable(bartlett) && bartlett.p >= ALPHA;
  if (isUnrelated || hasTooFewCases(study) || typeof kmo !== "number" || asShown(kmo) < LEAST_KMO) {
    return { tone: "bad", verdict: "Not suitable for factor analysis" };
  }
  return asShown(kmo) < SOUND_KMO || weak.length > 0
    ? { tone: "caution", verdict: "Suitable only with caution" }
    : { tone: "good", verdict: "Suitable for factor analysis" };
}

function bartlettSentence(study: MatrixStudy): string {
  const { bartlett } = study.adequacy;
  if (isUnavailable(bartlett)) {
    return study.facts.n === null
      ? `Bartlett’s test ${NEEDS_N}.`
      : `Bartlett’s test is not available: ${bartlett.unavailable}.`;
  }
  const finding =
    bartlett.p < ALPHA ? "that the variables are correlated" : "no correlation beyond chance";
  return `Bartlett’s test${onPearson(study)} shows ${finding}: ${chiSquarePhrase(bartlett)}.`;
}

function overallTable(study: MatrixStudy): Table {
  const { kmo, bartlett, determinant } = study.adequacy;
  const { n } = study.facts;
  const test: Cell[][] = isUnavailable(bartlett)
    ? [["Bartlett’s test", n === null ? NEEDS_N : bartlett.unavailable]]
    : [
        [`Bartlett’s χ²${onPearson(study)}`, fixedCell(bartlett.statistic)],
        ["df", countCell(bartlett.df)],
        ["p", pCell(bartlett.p)],
      ];
  return tableOf(
    "Suitability",
    ["Measure", "Value"],
    [
      ["KMO", typeof kmo === "number" ? fixedCell(kmo) : kmo.unavailable],
      ...test,
      ["Determinant", determinant],
    ],
  );
}

export function suitability(study: MatrixStudy): Suitability {
  const { adequacy, variables, facts } = study;
  const { kmo, msa } = adequacy;
  const weak = weakVariables(adequacy, study);
  return {
    ...verdictOf(study, weak),
    reasons: [
      typeof kmo === "number"
        ? `KMO is ${showFixed(kmo, 3)}, which is ${kmoGrade(kmo)}.`
        : `KMO is not available: ${kmo.unavailable}.`,
      bartlettSentence(study),
      ...(hasTooFewCases(study) ? ["n must be larger than the number of variables."] : []),
      ...[singularSentence(study) ?? []].flat(),
      ...(weak.length > 0 ? [`KMO is under 0.5 for ${listed(weak)}.`] : []),
    ],
    needsN: facts.n === null,
    overall: overallTable(study),
    byVariable: isUnavailable(msa)
      ? null
      : tableOf(
          "KMO by variable",
          ["Variable", "KMO", "Grade"],
          variables.varNames.map((name, i) => [name, fixedCell(msa[i]), kmoGrade(msa[i])]),
        ),
  };
}
