import { type PValuePlot, pValuePlots } from "@/domain/charts/p-value-plot";
import { differenceConclusion, pPhrase } from "@/domain/inference/conclusion";
import { dfCell } from "@/domain/inference/interval-working";
import { limitCells, limitsLine } from "@/domain/inference/limits";
import { counted, OUT_OF_RANGE, showLevel } from "@/domain/numbers/display";
import {
  type Cell,
  countCell,
  fixedCell,
  pCell,
  rowOf,
  type Table,
  tableOf,
} from "@/domain/reports/report";
import { isTooSmallToSquare, meanCell } from "@/domain/reports/rounding-noise";
import {
  differenceTest,
  type FTest,
  type GroupTests,
  groupTests,
  isUnavailable,
  type Outcome,
  type PairDifference,
  pairwiseDifferences,
  type Summary,
} from "@/math";

/** A group of at least two values. */
export interface TestedGroup {
  readonly name: string;
  readonly summary: Summary;
}

export interface GroupQuestion {
  readonly subject?: string;
  readonly confidence: number;
  readonly alpha: number;
}

export interface GroupComparison {
  readonly finding: readonly Cell[];
  /** The figures behind the finding, a sentence each. */
  readonly evidence: readonly (readonly Cell[])[];
  /** The leading test, for a list of saved results. */
  readonly headline: readonly Cell[];
  readonly tests: readonly Table[];
  /** Of the leading test, if there is one. */
  readonly sketches: PValuePlot[];
  /** For three groups or more. */
  readonly pairs: { readonly table: Table; readonly names: readonly (readonly string[])[] } | null;
  readonly method: string;
}

const PAIR_COLUMNS = ["Pair", "Difference", "Lower", "Upper"];

function differenceCells([a, b]: readonly TestedGroup[], pair: PairDifference): Cell[] {
  const size = Math.max(Math.abs(a.summary.mean), Math.abs(b.summary.mean));
  return [
    meanCell({ mean: pair.difference, min: -size, max: size }, pair.margin),
    ...limitCells({ ...pair, resolution: pair.margin }),
  ];
}

function twoGroups(
  [a, b]: readonly TestedGroup[],
  { subject, confidence, alpha }: GroupQuestion,
): GroupComparison {
  // The higher goes first, so that the interval has the sign of "higher by".
  const both = a.summary.mean < b.summary.mean ? [b, a] : [a, b];
  const names = [both[0].name, both[1].name] as const;
  const pair = [both[0].summary, both[1].summary] as const;
  const { finding, figures } = differenceConclusion({ subject, names, pair }, { alpha });
  const test = differenceTest(pair, 0, "twoSided");
  const pairs = pairwiseDifferences(pair, confidence);
  const found = isUnavailable(pairs) ? pairs : pairs[0];
  const label = names.join(" − ");
  const interval = isUnavailable(found)
    ? []
    : [
        [
          `${label}: ${showLevel(confidence)} CI `,
          ...limitsLine(differenceCells(both, found).slice(1)),
        ],
      ];
  return {
    finding,
    evidence: [...interval, figures],
    headline: interval[0] ?? finding,
    tests: [
      tableOf("", PAIR_COLUMNS, [rowOf(label, found, (one) => differenceCells(both, one))]),
      tableOf(
        "",
        ["Test", "t", "df", "p"],
        [rowOf("Welch", test, ({ statistic, df, p }) => [statistic, dfCell(df), pCell(p)])],
      ),
    ],
    sketches: isUnavailable(test) ? [] : pValuePlots({ kind: "t", df: test.df }, test, "twoSided"),
    pairs: null,
    method: "Welch’s interval and t test do not assume equal SDs.",
  };
}

function fPhrase(name: string, { statistic, df1, df2, p }: FTest): Cell[] {
  return [`${name} F(${df1}, `, dfCell(df2), ") = ", statistic, ", ", ...pPhrase(p)];
}

function testTables(tests: Outcome<GroupTests>, groups: readonly TestedGroup[]): Table[] {
  const cells = ({ statistic, df1, df2, p }: FTest): Cell[] => [
    statistic,
    countCell(df1),
    dfCell(df2),
    pCell(p),
  ];
  const both = tableOf(
    "",
    ["Test", "F", "df1", "df2", "p"],
    [
      rowOf("Welch", isUnavailable(tests) ? tests : tests.welch, cells),
      rowOf("Classic", tests, ({ classic }) => cells(classic)),
    ],
  );
  if (isUnavailable(tests)) {
    return [both];
  }
  const { classic, squaresBetween, squaresWithin, etaSquared } = tests;
  const isLost = isTooSmallToSquare(Math.max(...groups.map(({ summary }) => summary.sd)));
  const row = (label: string, squares: number, df: number): Cell[] =>
    isLost ? [label, OUT_OF_RANGE] : [label, squares, countCell(df), squares / df];
  return [
    both,
    tableOf(
      "Classic ANOVA",
      ["Source", "SS", "df", "MS"],
      [
        row("Between", squaresBetween, classic.df1),
        row("Within", squaresWithin, classic.df2),
        row("Total", squaresBetween + squaresWithin, classic.df1 + classic.df2),
      ],
    ),
    tableOf("", ["Effect size", "Value"], [["η²", etaSquared]]),
  ];
}

interface Pair {
  readonly both: readonly TestedGroup[];
  readonly found: Outcome<PairDifference>;
}

function pairsOf(groups: readonly TestedGroup[], confidence: number): Pair[] {
  const all = pairwiseDifferences(
    groups.map(({ summary }) => summary),
    confidence,
  );
  return groups
    .flatMap((a, i) => groups.slice(i + 1).map((b) => [a, b]))
    .map((both, i) => ({ both, found: isUnavailable(all) ? all : all[i] }));
}

/** How many pairs differ, and the clearest of them. */
function pairsEvidence(pairs: readonly Pair[], { confidence }: GroupQuestion): Cell[] | null {
  const differing = pairs
    .flatMap(({ both, found }) =>
      !isUnavailable(found) && (found.lower > 0 || found.upper < 0) ? { both, found } : [],
    )
    .sort((a, b) => a.found.p - b.found.p);
  if (differing.length === 0) {
    return null;
  }
  const [{ both, found }] = differing;
  const [high, low] = found.difference > 0 ? both : [both[1], both[0]];
  const flipped = {
    ...found,
    difference: -found.difference,
    lower: -found.upper,
    upper: -found.lower,
  };
  const [by, ...limits] = differenceCells(both, found.difference > 0 ? found : flipped);
  const count = `${differing.length} of ${counted(pairs.length, "pair")}`;
  return [
    differing.length === 1 ? `${count} differs: ` : `${count} differ. The clearest: `,
    `${high.name} is higher than ${low.name} by `,
    by,
    `, adjusted ${showLevel(confidence)} CI `,
    ...limitsLine(limits),
  ];
}

function overallFinding(
  groups: readonly TestedGroup[],
  subject: string | undefined,
  differ: boolean,
): string {
  if (!differ) {
    return `No difference${subject ? ` in ${subject}` : ""} is shown among the ${groups.length} groups`;
  }
  const means = groups.map(({ summary }) => summary.mean);
  const at = (mean: number): string =>
    groups
      .filter((_, i) => means[i] === mean)
      .map(({ name }) => name)
      .join(" and ");
  return `${subject ? `${subject} differs by group` : "The means differ"}: highest in ${at(Math.max(...means))}, lowest in ${at(Math.min(...means))}`;
}

function manyGroups(groups: readonly TestedGroup[], question: GroupQuestion): GroupComparison {
  const { subject, confidence, alpha } = question;
  const tests = groupTests(groups.map(({ summary }) => summary));
  const welch = isUnavailable(tests) ? tests : tests.welch;
  const pairs = pairsOf(groups, confidence);
  const ofPairs = pairsEvidence(pairs, question);
  const differ = isUnavailable(welch) ? ofPairs !== null : welch.p < alpha;
  const headline = isUnavailable(welch)
    ? [`No Welch’s test (${welch.unavailable}), so the pairs decide`]
    : fPhrase("Welch’s", welch);
  const rows = pairs.map(({ both, found }) =>
    rowOf(`${both[0].name} − ${both[1].name}`, found, (one) => [
      ...differenceCells(both, one),
      pCell(one.p),
    ]),
  );
  const comparison = {
    tests: testTables(tests, groups),
    sketches: isUnavailable(welch)
      ? []
      : pValuePlots({ kind: "f", df1: welch.df1, df2: welch.df2 }, welch, "greater"),
    pairs: {
      table: tableOf(
        `Pairs, at ${showLevel(confidence)} together`,
        [...PAIR_COLUMNS, "Adjusted p"],
        rows,
      ),
      names: pairs.map(({ both }) => both.map(({ name }) => name)),
    },
    method:
      (isUnavailable(welch)
        ? ""
        : "Welch’s test leads, since it does not assume equal SDs, as the classic F does. ") +
      "η² is the share of the variation that lies between groups. The pairs are Tamhane’s T2: their level holds for all of them together.",
  };
  if (isUnavailable(tests)) {
    const finding = [`The groups cannot be tested: ${tests.unavailable}`];
    return { ...comparison, finding, evidence: [], headline: finding };
  }
  return {
    ...comparison,
    finding: [overallFinding(groups, subject, differ)],
    evidence: [
      [...headline, ` at α = ${alpha} · η² `, fixedCell(tests.etaSquared)],
      ...(ofPairs ? [differ ? ofPairs : ["Even so, ", ...ofPairs]] : []),
      ...(differ && !ofPairs ? [["No single pair is shown to differ"]] : []),
    ],
    headline,
  };
}

export function compareGroups(
  groups: readonly TestedGroup[],
  question: GroupQuestion,
): GroupComparison {
  if (groups.length < 2) {
    const finding = ["Nothing to compare: a test needs two groups of at least 2 values"];
    return {
      finding,
      evidence: [],
      headline: finding,
      tests: [],
      sketches: [],
      pairs: null,
      method: "",
    };
  }
  return (groups.length === 2 ? twoGroups : manyGroups)(groups, question);
}
