import { useCallback, useMemo, useState } from "react";

import { readGaps, readValues } from "@/core/library/samples";
import { useActiveFolder, useServices } from "@/core/state/services";
import { usePacedJob } from "@/core/state/use-paced";
import { type Compared, comparisonStudy, type Study } from "@/domain/inference/study";
import { oldestFirst, type Pairing, pairingOf } from "@/domain/pairing";
import type { SampleRecord } from "@/domain/records/index-records";
import { messageForUser } from "@/domain/refusal";
import { joinReports, reportIn } from "@/domain/reports/join-reports";
import type { Report } from "@/domain/reports/report";

import { type IntervalView, useInterval } from "./use-interval";
import { type TestView, useTest } from "./use-test";

export type Design = "paired" | "independent";

interface Comparison {
  readonly study?: Study;
  readonly consent?: Pairing["consent"];
  readonly problem?: string;
}

export interface ComparisonView extends Comparison {
  /** The first less the second. */
  readonly samples: readonly SampleRecord[];
  /** Null until the user has said which it is: a wrong guess would give a wrong interval. */
  readonly design: Design | null;
  readonly setDesign: (design: Design) => void;
  readonly swap: () => void;
  readonly agree: () => void;
  readonly interval: IntervalView;
  readonly test: TestView;
  readonly report: Report | null;
}

function compare(samples: readonly Compared[], design: Design, agreed: boolean): Comparison {
  try {
    const pairing = design === "paired" ? pairingOf(samples, "comparison") : null;
    return pairing?.consent && !agreed
      ? { consent: pairing.consent }
      : { study: comparisonStudy(samples, pairing) };
  } catch (error) {
    return { problem: messageForUser(error) };
  }
}

export function useComparison(sampleIds: readonly string[]): ComparisonView {
  const { library } = useServices();
  const { contents } = useActiveFolder();
  const [chosen] = useState(() =>
    oldestFirst(contents?.samples.filter(({ id }) => sampleIds.includes(id)) ?? []),
  );
  const [design, setDesign] = useState<Design | null>(null);
  const [swapped, setSwapped] = useState(false);
  const [agreed, setAgreed] = useState(false);
  const read = useCallback(
    () =>
      Promise.all(
        chosen.map(async (sample) => ({
          ...sample,
          gaps: await readGaps(library, sample),
          values: await readValues(library, sample),
        })),
      ),
    [library, chosen],
  );
  const { value: loaded, problem } = usePacedJob(read);
  const outcome = useMemo(
    () =>
      loaded && design ? compare(swapped ? [...loaded].reverse() : loaded, design, agreed) : {},
    [loaded, design, swapped, agreed],
  );
  const interval = useInterval(outcome.study ?? null, null);
  const test = useTest(outcome.study ?? null, "difference", null);
  return {
    problem,
    ...outcome,
    samples: swapped ? [...chosen].reverse() : chosen,
    design,
    setDesign,
    swap: () => setSwapped(!swapped),
    agree: () => setAgreed(true),
    interval,
    test,
    report: joinReports([reportIn(interval.result), test.result?.report]),
  };
}
