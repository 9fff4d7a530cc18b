import { showCount } from "@/domain/numbers/display";
import { resolvedCell } from "@/domain/reports/report";
import {
  isUnavailable,
  type MeanInterval,
  type Outcome,
  type Proportion,
  proportionDifference,
  proportionInterval,
  waldInterval,
} from "@/math";

import {
  criticalStep,
  type IntervalChoices,
  type MethodResult,
  step,
  type WorkingStep,
} from "./interval-working";

/** What a first course asks for, beside the interval that holds its level better. */
function textbookSteps(textbook: Outcome<MeanInterval>, formula: string): WorkingStep[] {
  if (isUnavailable(textbook)) {
    return [];
  }
  const { standardError, critical, margin } = textbook;
  return [
    step("Textbook standard error", standardError, formula),
    step("Textbook margin", margin, "z × standard error = ", critical, " × ", standardError),
  ];
}

export function forProportion(
  proportion: Proportion,
  choices: IntervalChoices,
): Outcome<MethodResult> {
  const interval = proportionInterval(proportion, choices.confidence, choices);
  if (isUnavailable(interval)) {
    return interval;
  }
  const { successes, n } = proportion;
  const { lower, upper, critical } = interval;
  const square = critical ** 2;
  const halfWidth =
    (critical * Math.sqrt((successes * (n - successes)) / n + square / 4)) / (n + square);
  return {
    method: "Wilson’s score",
    estimate: successes / n,
    lower,
    upper,
    margin: null,
    resolution: halfWidth,
    working: [
      criticalStep({ critical, df: Infinity }, choices),
      step(
        "Centre",
        resolvedCell((successes + square / 2) / (n + square), halfWidth),
        "(x + z²/2) / (n + z²)",
      ),
      step("Half-width", halfWidth, "z·√(x(n − x)/n + z²/4) / (n + z²)"),
      ...textbookSteps(
        waldInterval(proportion, choices.confidence, choices),
        "√(p(1 − p)/n), with p = x/n",
      ),
    ],
  };
}

export function forTwoProportions(
  pair: readonly [Proportion, Proportion],
  choices: IntervalChoices,
): Outcome<MethodResult> {
  const interval = proportionDifference(pair, choices.confidence, choices);
  if (isUnavailable(interval)) {
    return interval;
  }
  const textbook = waldInterval(pair, choices.confidence, choices);
  const { lower, upper } = interval;
  const [first, second] = pair.map(({ successes, n }) => successes / n);
  const estimate = first - second;
  const reaches = [
    { open: "less", label: "Reach below", size: estimate - lower, sum: "(p1 − l1)² + (u2 − p2)²" },
    {
      open: "greater",
      label: "Reach above",
      size: upper - estimate,
      sum: "(u1 − p1)² + (p2 − l2)²",
    },
  ].filter(({ open }) => open !== choices.side);
  const resolution = Math.max(...reaches.map(({ size }) => size));
  return {
    method: "Newcombe’s score",
    estimate,
    lower,
    upper,
    margin: null,
    resolution,
    working: [
      ...pair.map(({ successes, n }, i) =>
        step(
          `Proportion ${i + 1}`,
          resolvedCell(successes / n, resolution),
          `p${i + 1} = ${showCount(successes)} / ${showCount(n)}`,
        ),
      ),
      ...(isUnavailable(textbook) ? [] : [criticalStep(textbook, choices)]),
      ...reaches.map(({ label, size, sum }) =>
        step(label, size, `√(${sum}), from Wilson’s limits l and u`),
      ),
      ...textbookSteps(textbook, "√(p1(1 − p1)/n1 + p2(1 − p2)/n2)"),
    ],
  };
}
