// For tests and benches: one comparison with intervals.json, which runs on Node and on Hermes.
import {
  type Alternative,
  bonettInterval,
  differenceInterval,
  differenceTest,
  type Interval,
  isUnavailable,
  meanInterval,
  meanTest,
  type Outcome,
  proportionInterval,
  proportionTest,
  quartiles,
  sampleSize,
  shapiroWilk,
  skewInterval,
  summarize,
  type Test,
} from "..";

/** In `limits`, null is an open end. */
type Limits = readonly (number | null)[];

interface Row {
  readonly confidence: number;
  readonly side: string;
  readonly limits: Limits;
}

export interface IntervalReference {
  readonly means: (Row & { n: number; mean: number; sd: number; known: boolean })[];
  readonly proportions: (Row & Record<"successes" | "n" | "p0" | "p" | "exactP", number>)[];
  readonly sizes: (Record<"sd" | "margin" | "confidence" | "n", number> & { known: boolean })[];
  readonly samples: {
    values: number[];
    confidence: number;
    quartiles: number[];
    shapiroWilk: Test;
    skewLimits: Limits | null;
    bonettLimits: Limits | null;
  }[];
  readonly differences: (Row &
    Record<"df" | "statistic" | "p", number> & { a: number[]; b: number[]; paired: boolean })[];
}

export const INTERVAL_TARGETS = {
  "Mean intervals": 1e-9,
  "Wilson intervals": 1e-9,
  "Proportion tests": 1e-6,
  "Sample sizes": 0,
  "Skew intervals": 1e-9,
  "Bonett intervals": 1e-9,
  Quartiles: 1e-13,
  "Shapiro–Wilk tests": 1e-5,
  "Difference intervals and df": 1e-9,
  "Difference tests": 1e-6,
};

/** Finite, so that it survives JSON. */
const WRONG = Number.MAX_VALUE;

function worst<Key extends string>(
  ours: Outcome<Record<NoInfer<Key>, number>>,
  known: Record<Key, number>,
): number {
  if (isUnavailable(ours)) {
    return WRONG;
  }
  const errors = (Object.keys(known) as Key[]).map((key) =>
    ours[key] === known[key] ? 0 : Math.abs(ours[key] / known[key] - 1),
  );
  return errors.every(Number.isFinite) ? Math.max(...errors) : WRONG;
}

function ends([lower, upper]: Limits): Interval {
  return { lower: lower ?? -Infinity, upper: upper ?? Infinity };
}

/** Null limits mean that the interval must be unavailable. */
function limitsError(ours: Outcome<Interval>, limits: Limits | null): number {
  if (limits === null) {
    return isUnavailable(ours) ? 0 : WRONG;
  }
  return worst(ours, ends(limits));
}

function sideOf({ side }: Row): Alternative {
  return side as Alternative;
}

function differenceErrors(row: IntervalReference["differences"][number]): [number, number] {
  const { a, b, confidence, df, statistic, p } = row;
  const side = sideOf(row);
  const pair = [summarize(a), summarize(b)] as const;
  const gaps = summarize(a.map((x, i) => x - b[i]));
  const [interval, test] = row.paired
    ? [meanInterval(gaps, confidence, { side }), meanTest(gaps, 0, side)]
    : [differenceInterval(pair, confidence, { side }), differenceTest(pair, 0, side)];
  return [worst(interval, { ...ends(row.limits), df }), worst(test, { statistic, p })];
}

/** The largest relative error in each row of the reference. */
export function intervalErrors(
  reference: IntervalReference,
): Record<keyof typeof INTERVAL_TARGETS, number[]> {
  const { means, proportions, sizes, samples } = reference;
  const differences = reference.differences.map(differenceErrors);
  return {
    "Mean intervals": means.map((row) =>
      worst(
        meanInterval(row, row.confidence, { side: sideOf(row), sigmaKnown: row.known }),
        ends(row.limits),
      ),
    ),
    "Wilson intervals": proportions.map((row) =>
      worst(proportionInterval(row, row.confidence, { side: sideOf(row) }), ends(row.limits)),
    ),
    "Proportion tests": proportions.map((row) =>
      worst(proportionTest(row, row.p0, sideOf(row)), { p: row.p, exactP: row.exactP }),
    ),
    "Sample sizes": sizes.map(({ sd, margin, known, confidence, n }) =>
      worst(sampleSize({ sd, margin, sigmaKnown: known }, confidence), { n }),
    ),
    "Skew intervals": samples.map(({ values, confidence, skewLimits }) =>
      limitsError(skewInterval(summarize(values), confidence), skewLimits),
    ),
    "Bonett intervals": samples.map(({ values, confidence, bonettLimits }) =>
      limitsError(bonettInterval(values, confidence), bonettLimits),
    ),
    Quartiles: samples.map(({ values, quartiles: [q1, median, q3] }) =>
      worst(quartiles(values), { q1, median, q3 }),
    ),
    "Shapiro–Wilk tests": samples.map((row) => worst(shapiroWilk(row.values), row.shapiroWilk)),
    "Difference intervals and df": differences.map(([interval]) => interval),
    "Difference tests": differences.map(([, test]) => test),
  };
}
