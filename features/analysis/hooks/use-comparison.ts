import { useMemo, useState } from "react";

import { useActiveFolder } from "@/core/state/services";
import { useChoice } from "@/core/state/use-choice";
import { type LoadedColumns, useColumns } from "@/core/state/use-columns";
import { compareSamples, type Comparison } from "@/domain/inference/comparison";
import type { SampleRecord } from "@/domain/records/index-records";
import { oldestFirst } from "@/domain/tables/sample";
import { joinReports, reportIn } from "@/domain/reports/join-reports";
import type { Report } from "@/domain/reports/report";
import { firstRefused, type RefusedField } from "@/shared/forms/number-input";

import { type IntervalView, useInterval } from "./use-interval";
import { type TestView, useTest } from "./use-test";

export type Design = "paired" | "independent" | "related";

const NO_ROWS: readonly number[] = [];

export interface ComparisonView extends Comparison {
  /** The first less the second. */
  readonly samples: readonly SampleRecord[];
  /** The oldest first, however they are swapped. */
  readonly loaded: LoadedColumns;
  /** Null until the user has said which it is: a wrong guess would give a wrong interval. */
  readonly design: Design | null;
  readonly setDesign: (design: Design) => void;
  readonly swap: () => void;
  readonly agree: () => void;
  /** From this comparison alone: neither value of an odd pair need be wrong by itself. */
  readonly excludePairs: (rows: readonly number[]) => void;
  readonly includePairs: () => void;
  readonly interval: IntervalView;
  readonly test: TestView;
  readonly report: Report | null;
  readonly refused: RefusedField | null;
}

export function useComparison(sampleIds: readonly string[]): ComparisonView {
  const { contents } = useActiveFolder();
  const [chosen] = useState(() =>
    oldestFirst(contents?.samples.filter(({ id }) => sampleIds.includes(id)) ?? []),
  );
  const subject = chosen.map(({ id }) => id).join(" and ");
  const [design, setDesign] = useChoice<Design | null>(subject, "design", null);
  const [swapped, setSwapped] = useChoice(subject, "swapped", false);
  // An edit can change the question, and it is then asked again.
  const [agreedTo, setAgreedTo] = useChoice(subject, "agreed to", "");
  const { columns, problem } = useColumns(chosen.map(({ id }) => id));
  const loaded = columns?.samples;
  const records = loaded?.map(({ record }) => record) ?? chosen;
  // An edit can move the rows, so it includes every pair again.
  const edition = records.map(({ bulk, gaps, excluded }) => [bulk.id, gaps?.id, excluded]).join();
  const [excludedRows, setExcludedRows] = useChoice(subject, `excluded pairs ${edition}`, NO_ROWS);
  const outcome = useMemo<Comparison>(
    () =>
      loaded && design && design !== "related"
        ? compareSamples(swapped ? [...loaded].reverse() : loaded, {
            design,
            agreedTo,
            excludedRows,
          })
        : {},
    [loaded, design, swapped, agreedTo, excludedRows],
  );
  const interval = useInterval(subject, outcome.study ?? null, outcome.pairs);
  const test = useTest(subject, outcome.study ?? null, { about: "difference" });
  return {
    problem,
    ...outcome,
    samples: swapped ? [...records].reverse() : records,
    loaded: { columns, problem },
    design,
    setDesign,
    swap: () => setSwapped(!swapped),
    agree: () => setAgreedTo(outcome.consent?.question ?? ""),
    excludePairs: (rows) => setExcludedRows([...excludedRows, ...rows].sort((a, b) => a - b)),
    includePairs: () => setExcludedRows(NO_ROWS),
    interval,
    test,
    report: joinReports([reportIn(interval.result), test.result?.report]),
    refused: outcome.study ? firstRefused([interval, test]) : null,
  };
}
