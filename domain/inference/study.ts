import { showCount } from "@/domain/numbers/display";
import { Refusal } from "@/domain/refusal";
import {
  byPositionFact,
  droppedRowsFact,
  excludedFact,
  sampleFacts,
  selectionPhrases,
  sigmaPhrase,
} from "@/domain/reports/qualifiers";
import { type Cell, countCell, type Report } from "@/domain/reports/report";
import { type Alignment, completeValues, excludedPairs } from "@/domain/tables/alignment";
import { type SampleColumn, usedValues } from "@/domain/tables/column";
import { exclusionsOf } from "@/domain/tables/exclusions";
import {
  type Estimate,
  extentOf,
  isUnavailable,
  type Proportion,
  summarize,
  type Summary,
} from "@/math";

import type { Compared } from "./conclusion";

/** Where a result's figures come from, as its report states it. */
export interface Provenance {
  /** Leads the report line. Empty for a typed summary. */
  readonly name: string;
  readonly sources: Report["sources"];
  readonly facts: Report["params"];
  /** The values left out, in words; empty if none are. */
  readonly excluded: string;
}

/** The values behind an estimate, where they are known. */
export interface Observed {
  readonly values: readonly number[];
  readonly summary: Summary;
}

export type StudyData =
  | { readonly kind: "mean" | "paired"; readonly estimate: Estimate; readonly observed?: Observed }
  | {
      readonly kind: "independent";
      readonly pair: readonly [Estimate, Estimate];
      /** The estimates' SDs are the populations'. */
      readonly sigmaKnown?: boolean;
    }
  | { readonly kind: "proportion"; readonly proportion: Proportion }
  | { readonly kind: "twoProportions"; readonly pair: readonly [Proportion, Proportion] };

/** What an interval or a test is about. */
export type Study = Provenance & StudyData & { readonly compared?: Compared };

export const PARAMETERS: Record<Study["kind"], { symbol: string; noun: string; label: string }> = {
  mean: { symbol: "μ", noun: "mean", label: "Mean" },
  paired: { symbol: "difference", noun: "mean difference", label: "Difference" },
  independent: { symbol: "difference", noun: "difference of means", label: "Difference" },
  proportion: { symbol: "π", noun: "proportion", label: "Proportion" },
  twoProportions: { symbol: "difference", noun: "difference of proportions", label: "Difference" },
};

export const DIFFERENCE_FACT: [string, Cell] = ["Difference", "sample 1 − sample 2"];

export function sampleSources(name: string): Report["sources"] {
  return [{ label: "Sample", name }];
}

export function sampleProvenance(name: string, n: number, excluded: string = ""): Provenance {
  return { name, sources: sampleSources(name), facts: sampleFacts(n, excluded), excluded };
}

export function sampleStudy(provenance: Provenance, observed: Observed): Study {
  return { ...provenance, kind: "mean", estimate: observed.summary, observed };
}

/** The count of 1s in a sample that holds only 0s and 1s. */
export function binaryProportion({ values, summary }: Observed): Proportion | null {
  const { n, mean, min, max } = summary;
  const isBinary = min >= 0 && max <= 1 && values.every((value) => value === 0 || value === 1);
  return isBinary ? { successes: Math.round(n * mean), n } : null;
}

function summaryOf(values: readonly number[]): Summary {
  const summary = summarize(values);
  if (isUnavailable(summary)) {
    throw new Refusal(`These samples cannot be compared: ${summary.unavailable}.`);
  }
  return summary;
}

/** Differences of decimals that are equal as written can differ in their last bits. */
function differencesOf(a: readonly number[], b: readonly number[]): Observed {
  const values = a.map((value, i) => value - b[i]);
  const summary = summaryOf(values);
  const size = Math.max(...[a, b].map(extentOf).flatMap(({ min, max }) => [-min, max]));
  const spread = summary.max - summary.min;
  if (spread === 0 || spread > 2 * Number.EPSILON * size || a.concat(b).every(Number.isInteger)) {
    return { values, summary };
  }
  const equal = values.map(() => summary.mean);
  return { values: equal, summary: summaryOf(equal) };
}

/** The first sample less the second: on the rows of `alignment`, or as independent without one. */
export function comparisonStudy(
  samples: readonly SampleColumn[],
  alignment: Alignment | null,
): Study {
  const [a, b] = samples.map(({ record }) => record);
  const excluded = exclusionsOf(samples)
    .concat((alignment && excludedPairs(alignment)) || [])
    .join("; ");
  const about = (counts: Report["params"]): Provenance => ({
    name: `${a.name} − ${b.name}`,
    sources: [
      { label: "Sample 1", name: a.name },
      { label: "Sample 2", name: b.name },
    ],
    facts: [DIFFERENCE_FACT, ...counts, ...excludedFact(excluded)],
    excluded,
  });
  const names = [a.name, b.name] as const;
  if (alignment) {
    const [first, second] = [completeValues(alignment, 0), completeValues(alignment, 1)];
    const observed = differencesOf(first, second);
    const compared: Compared = {
      names,
      pair: [summaryOf(first), summaryOf(second)],
      differences: observed.summary,
    };
    const facts: Report["params"] = [
      ["Design", "Paired"],
      ["Pairs", countCell(observed.summary.n)],
      ...byPositionFact(alignment.isByPosition),
      ...droppedRowsFact({
        kept: observed.summary.n + (alignment.excludedRows?.length ?? 0),
        rows: alignment.rowCount,
      }),
    ];
    return { ...about(facts), compared, kind: "paired", estimate: observed.summary, observed };
  }
  const [first, second] = samples.map((sample) => summaryOf(usedValues(sample)));
  const facts: Report["params"] = [
    ["Design", "Independent (Welch)"],
    ["n1", countCell(first.n)],
    ["n2", countCell(second.n)],
  ];
  const pair = [first, second] as const;
  return { ...about(facts), compared: { names, pair }, kind: "independent", pair };
}

function sizePhrase(study: Study): string {
  const sizes =
    "pair" in study ? study.pair : ["estimate" in study ? study.estimate : study.proportion];
  return `, n = ${sizes.map(({ n }) => showCount(n)).join(" and ")}`;
}

/** For a list of saved results, where a typed study has only its n to go by. */
export function headlineOf(study: Study, known: Report["params"], finding: Cell[]): Cell[] {
  const size = study.sources.length === 0 ? [sizePhrase(study)] : [];
  return [...finding, ...sigmaPhrase([...study.facts, ...known]), ...size];
}

/** A report line: the study's name, the finding, n, and the report's facts that qualify them. */
export function reportLine(study: Study, { params }: Report, finding: readonly Cell[]): Cell[] {
  return [
    study.name && `${study.name}: `,
    ...finding,
    ...sigmaPhrase(params),
    sizePhrase(study),
    study.kind === "paired" ? " pairs" : "",
    ...selectionPhrases(params),
  ];
}
