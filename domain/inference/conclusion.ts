import {
  type Cell,
  countCell,
  fixedCell,
  pCell,
  storable,
  type Table,
  tableOf,
} from "@/domain/reports/report";
import { meanCell } from "@/domain/reports/rounding-noise";
import {
  type Alternative,
  differenceTest,
  type Estimate,
  isUnavailable,
  meanDifference,
  meanTest,
} from "@/math";

/** Two means, of which the second is taken from the first. */
export interface Compared {
  readonly names: readonly [string, string];
  /** What was measured, where the names are those of its groups. */
  readonly subject?: string;
  readonly pair: readonly [Estimate, Estimate];
  /** Of the pairs, in a paired design. */
  readonly differences?: Estimate;
}

export interface DifferenceQuestion {
  readonly alpha: number;
  readonly nullValue?: number;
  readonly alternative?: Alternative;
}

export interface Conclusion {
  /** "Paragraphs is higher in Grant-White, by 0.495". */
  readonly finding: Cell[];
  /** Both means and Cohen's d. */
  readonly sizes: Cell[];
  /** The sizes, p and α. */
  readonly figures: Cell[];
  /** The finding and the figures, as sentences: a report's `conclusion`. */
  readonly line: Cell[];
  /** Each side's n, mean and SD, and Cohen's d. */
  readonly tables: Table[];
}

/** In shares of the larger SD, so that no square overflows. */
function pooledSd([a, b]: Compared["pair"]): number {
  const part = ({ n, sd }: Estimate): number => sd * Math.sqrt((n - 1) / (a.n + b.n - 2));
  return Math.hypot(part(a), part(b));
}

/** None without a spread to measure it in. */
function effectCells({ pair, differences }: Compared, difference: number): Cell[] {
  const sd = differences?.sd ?? pooledSd(pair);
  const d = Math.abs(difference) / sd;
  return sd > 0 ? [d < 1 ? fixedCell(d) : storable(d)] : [];
}

/** The name at `higher` is said to be the higher one. */
function ranking({ names, subject }: Compared, higher: 0 | 1, verb: string): string {
  return subject
    ? `${subject} ${verb} higher in ${names[higher]}`
    : `${names[higher]} ${verb} higher than ${names[1 - higher]}`;
}

function notShown(compared: Compared, alternative: Alternative): string {
  const { names, subject } = compared;
  return alternative === "twoSided"
    ? `No difference${subject ? ` in ${subject}` : ""} is shown between ${names[0]} and ${names[1]}`
    : ranking(compared, alternative === "greater" ? 0 : 1, "is not shown to be");
}

function againstValue(side: Alternative, isShown: boolean, nullValue: number): string {
  const relation = { twoSided: "differ from", less: "be below", greater: "be above" }[side];
  return `, which is ${isShown ? "" : "not "}shown to ${relation} ${nullValue}`;
}

interface Evidence {
  readonly difference: number;
  /** A figure in the precision of the difference. */
  readonly cell: (value: number) => Cell;
  /** Or why there is no test. */
  readonly p: number | string;
}

function findingOf(
  compared: Compared,
  { alpha, nullValue = 0, alternative = "twoSided" }: DifferenceQuestion,
  { difference, cell, p }: Evidence,
): Cell[] {
  const { names, subject, differences } = compared;
  const average = differences ? " on average" : "";
  const stated = [
    `${subject ? `${subject} in ` : ""}${names[0]} − ${names[1]} is `,
    cell(difference),
    average,
  ];
  if (typeof p === "string") {
    return [...stated, `, with no test: ${p}`];
  }
  const isAbove = difference > nullValue;
  if (nullValue !== 0) {
    const side = p < alpha ? (isAbove ? "greater" : "less") : alternative;
    return [...stated, againstValue(side, p < alpha, nullValue)];
  }
  return p < alpha
    ? [`${ranking(compared, isAbove ? 0 : 1, "is")}, by `, cell(Math.abs(difference)), average]
    : [notShown(compared, alternative)];
}

/** "p = 0.0123", or "p < 1e-300". */
export function pPhrase(p: number): Cell[] {
  const cell = pCell(p);
  return [typeof cell === "number" ? "p = " : "p ", cell];
}

/**
 * What Welch's or the paired test shows, in the user's names. Cohen's d is a size, without a sign:
 * in pooled SDs, or in SDs of the pairs' differences.
 */
export function differenceConclusion(compared: Compared, question: DifferenceQuestion): Conclusion {
  const { names, pair, differences } = compared;
  const { alpha, nullValue = 0, alternative = "twoSided" } = question;
  const test = differences
    ? meanTest(differences, nullValue, alternative)
    : differenceTest(pair, nullValue, alternative);
  const difference = differences?.mean ?? meanDifference(pair);
  const errors = (differences ? [differences] : pair).map(({ n, sd }) => sd / Math.sqrt(n));
  const resolution = 2 * Math.hypot(...errors);
  const size = Math.max(...pair.map(({ mean, sd }) => Math.abs(mean) + sd));
  const cell = (mean: number): Cell => meanCell({ mean, min: -size, max: size }, resolution);
  const effect = effectCells(
    compared,
    Math.abs(difference) < (Number.EPSILON * size) / 2 ? 0 : difference,
  );
  const effectName = differences ? "Cohen’s d of the differences" : "Cohen’s d";
  const finding = findingOf(compared, question, {
    difference,
    cell,
    p: isUnavailable(test) ? test.unavailable : test.p,
  });
  const sides = alternative === "twoSided" ? "" : "one-sided ";
  const sizes = [
    ...["Means: ", cell(pair[0].mean), ` (${names[0]}), `, cell(pair[1].mean), ` (${names[1]})`],
    ...effect.flatMap((d) => [` · ${effectName} `, d]),
  ];
  const figures = isUnavailable(test)
    ? sizes
    : [...sizes, ` · ${sides}`, ...pPhrase(test.p), ` at α = ${alpha}`];
  const rows = pair.map(({ n, mean, sd }, i) => [names[i], countCell(n), cell(mean), sd]);
  return {
    finding,
    sizes,
    figures,
    line: [...finding, ". ", ...figures, "."],
    tables: [
      tableOf("", ["Sample", "n", "Mean", "SD"], rows),
      ...effect.map((d) => tableOf("", ["Effect size", "Value"], [[effectName, d]])),
    ],
  };
}
