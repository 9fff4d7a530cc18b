import { type Spread, spreadOf } from "@/domain/charts/interval-layout";
import { signsOf } from "@/domain/inference/signs";
import { counted } from "@/domain/numbers/display";
import { quoted } from "@/domain/numbers/token";
import { Refusal } from "@/domain/refusal";
import type { Report } from "@/domain/reports/report";
import type { Columns } from "@/domain/tables/alignment";
import { usedCells, usedValues } from "@/domain/tables/column";
import { exclusionsOf } from "@/domain/tables/exclusions";
import { type Groups, groupsOfCodes, NO_GROUP } from "@/domain/tables/groups";
import { isUnavailable, summarize, type Summary } from "@/math";

import type { Grouping } from "./groupings";

export const GROUPED_BY = "Grouped by";

export interface Group {
  /** As its column has it. */
  readonly label: string;
  /** As it is shown: the code 2 of Batch is "Batch 2". */
  readonly name: string;
  readonly values: readonly number[];
  /** Null below two values. */
  readonly summary: Summary | null;
  readonly data: Spread;
  /** What the group's own analysis would caution about. */
  readonly drifts?: boolean;
  readonly outliers?: readonly number[];
}

/** All of a comparison of groups that takes a pass over the values. */
export interface GroupStudy {
  readonly title: string;
  /** What was measured. Selected samples have only their own names. */
  readonly subject?: string;
  /** In the order of `sources`. */
  readonly records: readonly Grouping[];
  readonly sources: Report["sources"];
  readonly groups: readonly Group[];
  /** In words; empty if none are. */
  readonly excluded: string;
  /** The values that have no label, in words; empty if all have one. */
  readonly unlabelled: string;
}

type Steps<T> = Generator<number, T>;

function groupOf(label: string, values: readonly number[]): Group {
  const summary = summarize(values);
  if (isUnavailable(summary)) {
    return { label, name: label, values, summary: null, data: { dots: [...values] } };
  }
  const { drift, outliers } = signsOf({
    kind: "mean",
    estimate: summary,
    observed: { values, summary },
  });
  const signs = {
    drifts: drift !== null,
    outliers: outliers?.indexes.map((index) => values[index]),
  };
  return { label, name: label, values, summary, data: spreadOf(values, summary), ...signs };
}

function partition(
  cells: readonly number[],
  { labels, codes }: Groups,
): { parts: number[][]; unlabelled: number } {
  const parts = labels.map((): number[] => []);
  let unlabelled = 0;
  for (let row = 0; row < cells.length; row++) {
    const value = cells[row];
    const code = codes[row] ?? NO_GROUP;
    if (value === value && code === NO_GROUP) {
      unlabelled++;
    } else if (value === value) {
      parts[code].push(value);
    }
  }
  return { parts, unlabelled };
}

/** The first sample, by the group column or by the codes in the second sample. */
export function* studyByColumn({ samples, groups: [column] }: Columns): Steps<GroupStudy> {
  const [sample, coded] = samples;
  const { record } = column ?? coded;
  const found = column ?? groupsOfCodes(coded);
  if (!found) {
    throw new Refusal(`${quoted(record.name)} no longer holds group codes.`);
  }
  yield 0;
  const { parts, unlabelled } = partition(usedCells(sample), found);
  const groups: Group[] = [];
  for (const [i, label] of found.labels.entries()) {
    yield i / parts.length;
    groups.push({
      ...groupOf(label, parts[i]),
      name: /^-?\d+$/.test(label) ? `${record.name} ${label}` : label,
    });
  }
  return {
    title: `${sample.record.name} by ${record.name}`,
    subject: sample.record.name,
    records: [sample.record, record],
    sources: [
      { label: "Sample", name: sample.record.name },
      { label: GROUPED_BY, name: record.name },
    ],
    groups,
    excluded: exclusionsOf(samples).join("; "),
    unlabelled: unlabelled > 0 ? `${counted(unlabelled, "value")} with no ${record.name}` : "",
  };
}

/** Each sample is a group. */
export function* studyOfSamples({ samples }: Columns): Steps<GroupStudy> {
  const groups: Group[] = [];
  for (const sample of samples) {
    yield groups.length / samples.length;
    groups.push(groupOf(sample.record.name, usedValues(sample)));
  }
  return {
    title: `${samples.length} samples compared`,
    records: samples.map(({ record }) => record),
    sources: groups.map(({ label }, i) => ({ label: `Sample ${i + 1}`, name: label })),
    groups,
    excluded: exclusionsOf(samples).join("; "),
    unlabelled: "",
  };
}
