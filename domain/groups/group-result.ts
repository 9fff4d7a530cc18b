import type { GroupPlot } from "@/domain/charts/group-chart";
import { limitCells } from "@/domain/inference/limits";
import { counted, showLevel } from "@/domain/numbers/display";
import { exactText } from "@/domain/numbers/token";
import type { ReportPage } from "@/domain/reports/print-page";
import { excludedFact } from "@/domain/reports/qualifiers";
import {
  type Cell,
  countCell,
  exactCell,
  type Report,
  showLine,
  showTable,
  storable,
  type Table,
  tableOf,
} from "@/domain/reports/report";
import { meanCell } from "@/domain/reports/rounding-noise";
import { isUnavailable, type MeanInterval, meanInterval } from "@/math";

import { compareGroups, type GroupComparison } from "./group-comparison";
import type { Group, GroupStudy } from "./group-study";

export interface GroupResult extends GroupComparison {
  /** Each group's n, mean, SD and interval. */
  readonly table: Table;
  /** What was left out, or makes a figure unsafe. */
  readonly cautions: readonly string[];
  /** The conclusion and the cautions, to copy. */
  readonly line: readonly Cell[];
  readonly report: Report;
}

type Estimated = Group & { readonly interval: MeanInterval | null };

const NAMED_UP_TO = 5;

function groupNames(groups: readonly Group[]): string {
  return groups.length > NAMED_UP_TO
    ? counted(groups.length, "group")
    : groups.map(({ name }) => name).join(", ");
}

function cautionsOf({ groups, excluded, unlabelled }: GroupStudy): string[] {
  const small = groupNames(groups.filter(({ summary }) => !summary));
  const constant = groupNames(groups.filter(({ summary }) => summary?.sd === 0));
  const drifting = groupNames(groups.filter(({ drifts }) => drifts));
  const far = groups.flatMap(({ name, outliers = [] }) =>
    outliers.map((x) => `${exactText(x)} in ${name}`),
  );
  const outlying = far.length > NAMED_UP_TO ? counted(far.length, "value") : far.join(", ");
  return [
    drifting &&
      `The values drift or cluster within ${drifting}, so the intervals may be too narrow and p too small.`,
    outlying &&
      `Far from the rest of their group: ${outlying}. Exclude a slip under the sample’s Show values.`,
    small && `Left out of the comparison, with fewer than 2 values: ${small}.`,
    constant &&
      `All values are equal within ${constant}. An interval of zero width shows no real precision.`,
    unlabelled && `Left out: ${unlabelled}.`,
    excluded && `Excluded: ${excluded}.`,
  ].filter(Boolean);
}

function groupRow({ name, values, summary, interval }: Estimated): Cell[] {
  const start = [name, countCell(values.length)];
  if (!summary || !interval) {
    return [...start, ...values.slice(0, 1).map(exactCell), "n too small"];
  }
  const { margin } = interval;
  return [
    ...start,
    meanCell(summary, margin),
    summary.sd,
    ...limitCells({ ...interval, resolution: margin }),
  ];
}

function chartsOf(groups: readonly Estimated[], title: string, confidence: number): GroupPlot[] {
  const drawn = groups
    .filter(({ values }) => values.length > 0)
    .map(({ name, data, summary, interval }) => ({
      label: name,
      data,
      interval: summary &&
        interval && { mean: summary.mean, lower: interval.lower, upper: interval.upper },
    }));
  return drawn.length > 0 ? [{ kind: "groups", title, confidence, groups: drawn }] : [];
}

const valueCount = ({ groups }: GroupStudy): number =>
  groups.reduce((n, { values }) => n + values.length, 0);

/** The tests are at α = 1 − confidence, so that one choice sets them and the intervals. */
export function groupResult(study: GroupStudy, confidence: number): GroupResult {
  const { subject, sources } = study;
  const alpha = Number((1 - confidence).toFixed(14));
  const level = showLevel(confidence);
  const groups = study.groups.map((group) => {
    const interval = group.summary && meanInterval(group.summary, confidence);
    return { ...group, interval: interval && !isUnavailable(interval) ? interval : null };
  });
  const tested = groups.flatMap(({ name, summary }) => (summary ? { name, summary } : []));
  const comparison = compareGroups(tested, { subject, confidence, alpha });
  const { finding, evidence, headline, tests, pairs } = comparison;
  const table = tableOf(
    `Means, with ${level} intervals`,
    ["Group", "n", "Mean", "SD", "Lower", "Upper"],
    groups.map(groupRow),
  );
  const cautions = cautionsOf(study);
  const method = [
    comparison.method,
    "The groups are taken as independent: no subject is in two of them.",
  ]
    .join(" ")
    .trim();
  const report: Report = {
    kind: "groups",
    title: "By group",
    sources,
    settings: { confidence, alpha },
    params: [
      ["Groups", countCell(groups.length)],
      ["n", countCell(valueCount(study))],
      ...excludedFact(study.excluded),
      ...(study.unlabelled ? [["Left out", study.unlabelled] satisfies [string, Cell]] : []),
      ["Confidence", level],
    ],
    headline: headline.map(storable),
    tables: [table, ...tests, ...(pairs ? [pairs.table] : [])],
    charts: chartsOf(groups, subject ?? "Value", confidence),
    conclusion: [finding, ...evidence]
      .flatMap((line, i) => [i > 0 ? " " : "", ...line, "."])
      .map(storable),
    notes: [...cautions, method],
  };
  const line = [...(report.conclusion ?? []), ...cautions.map((caution) => ` ${caution}`)];
  return { ...comparison, method, table, cautions, line, report };
}

export function groupPage(study: GroupStudy, result: GroupResult, decimals: number): ReportPage {
  const { finding, evidence, cautions, table, tests, pairs, method, report } = result;
  const shown = (tables: readonly Table[]): ReturnType<typeof showTable>[] =>
    tables.map((one) => showTable(one, decimals));
  return {
    title: study.title,
    subtitle: `${counted(valueCount(study), "value")} in ${counted(study.groups.length, "group")}`,
    conclusion: [finding, ...evidence].map((line) => `${showLine(line, decimals)}.`),
    cautions,
    sections: [
      { heading: "Groups", tables: shown([table]), charts: report.charts },
      ...(tests.length > 0 ? [{ heading: "Comparison", tables: shown(tests) }] : []),
      ...(pairs ? [{ heading: "Pairs", tables: shown([pairs.table]) }] : []),
      {
        heading: "Methods",
        lead: [`Each group’s interval is Student’s, from its own values. ${method}`],
      },
    ],
  };
}
