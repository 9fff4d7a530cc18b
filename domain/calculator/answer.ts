import type { Span } from "@/domain/charts/axis";
import { OUT_OF_RANGE, showLevel, showSignificant, SMALLEST_P } from "@/domain/numbers/display";
import {
  countMoments,
  type Distribution,
  isCountDistribution,
  probabilityBetween,
  quantile,
  upperQuantile,
} from "@/math";

import { titleOf } from "./kinds";
import type { Query, Tail } from "./query";

interface Figure {
  readonly label: string;
  readonly value: string;
  readonly note?: string;
}

interface Finding {
  /** What was asked for. */
  readonly figures: readonly Figure[];
  /** The probabilities that go with it. */
  readonly related: readonly Figure[];
  readonly shaded: Span;
}

export interface Answer extends Finding {
  readonly title: string;
  /** The mean and SD of a discrete distribution. */
  readonly moments: readonly Figure[];
}

const showDigits = (value: number): string => showSignificant(value, 6);

/** A result that is known not to be 0, though a double may be too coarse to say so. */
function showNonZero(value: number): string {
  return value < SMALLEST_P ? `< ${SMALLEST_P}` : showDigits(value);
}

/** P(from ≤ X ≤ to). It reads "0" only if it is impossible, and "1" only if it is certain. */
function showProbability(d: Distribution, [from, to]: Span): string {
  const [least, most] = [quantile(d, 0), quantile(d, 1)];
  if (from <= least && to >= most) {
    return "1";
  }
  const [low, high] = [Math.max(from, least), Math.min(to, most)];
  const isPossible = isCountDistribution(d) ? low <= high : low < high;
  return isPossible ? showNonZero(probabilityBetween(d, from, to)) : "0";
}

function showQuantile(d: Distribution, x: number): string {
  if (isCountDistribution(d)) {
    return String(x);
  }
  const isPositive = quantile(d, 0) === 0;
  if (!Number.isFinite(x) || (isPositive && x === 0)) {
    return OUT_OF_RANGE;
  }
  return isPositive ? showNonZero(x) : showDigits(x);
}

function probability(d: Distribution, label: string, range: Span): Figure {
  return { label, value: showProbability(d, range) };
}

function atValue(d: Distribution, x: number): Finding {
  const shaded: Span = [-Infinity, x];
  if (!isCountDistribution(d)) {
    return {
      figures: [probability(d, `P(X ≤ ${x})`, shaded)],
      related: [probability(d, `P(X > ${x})`, [x, Infinity])],
      shaded,
    };
  }
  return {
    figures: [probability(d, `At most: P(X ≤ ${x})`, shaded)],
    related: [
      probability(d, `Exactly: P(X = ${x})`, [x, x]),
      probability(d, `Fewer: P(X < ${x})`, [-Infinity, x - 1]),
      probability(d, `At least: P(X ≥ ${x})`, [x, Infinity]),
      probability(d, `More: P(X > ${x})`, [x + 1, Infinity]),
    ],
    shaded,
  };
}

function between(d: Distribution, [from, to]: Span): Finding {
  const figure = probability(d, `P(${from} ≤ X ≤ ${to})`, [from, to]);
  return {
    figures: [isCountDistribution(d) ? { ...figure, note: "Both ends are included." } : figure],
    related: [],
    shaded: [from, to],
  };
}

function tailLimit(d: Distribution, p: number, tail: Tail): Finding {
  const isCount = isCountDistribution(d);
  const { x, sign, reaches } =
    tail === "lower"
      ? { x: quantile(d, p), sign: "≤", reaches: "≥" }
      : { x: upperQuantile(d, p), sign: ">", reaches: "≤" };
  const shaded: Span = tail === "lower" ? [-Infinity, x] : [isCount ? x + 1 : x, Infinity];
  const label = isCount
    ? `Least x with P(X ${sign} x) ${reaches} ${p}`
    : `x with P(X ${sign} x) = ${p}`;
  return {
    figures: [{ label, value: showQuantile(d, x) }],
    related: isCount ? [probability(d, `P(X ${sign} ${x})`, shaded)] : [],
    shaded,
  };
}

function centralLimits(d: Distribution, area: number): Finding {
  // In doubles, 1 − 0.9 falls short of 0.1, which can move a count's limit by one.
  const eachTail = (Number((1 - area).toFixed(15)) || 1 - area) / 2;
  const shaded: Span = [quantile(d, eachTail), upperQuantile(d, eachTail)];
  return {
    figures: ["Lower", "Upper"].map((side, i) => ({
      label: `${side} limit of the central ${showLevel(area)}`,
      value: showQuantile(d, shaded[i]),
    })),
    related: isCountDistribution(d) ? between(d, shaded).figures : [],
    shaded,
  };
}

function find({ distribution, mode, tail, given: [first, second] }: Query): Finding {
  switch (mode) {
    case "cdf":
      return atValue(distribution, first);
    case "quantile":
      return tailLimit(distribution, first, tail);
    case "between":
      return between(distribution, [first, second]);
    case "central":
      return centralLimits(distribution, first);
  }
}

function momentsOf(d: Distribution): Figure[] {
  if (!isCountDistribution(d)) {
    return [];
  }
  const { mean, sd } = countMoments(d);
  return [
    { label: "Mean", value: showDigits(mean) },
    { label: "SD", value: showDigits(sd) },
  ];
}

export function answer(query: Query): Answer {
  const { distribution } = query;
  return { title: titleOf(distribution), moments: momentsOf(distribution), ...find(query) };
}
