import { showCount } from "@/domain/numbers/display";
import { countCell, resolvedCell } from "@/domain/reports/report";
import {
  differenceInterval,
  type Estimate,
  isUnavailable,
  meanDifference,
  type MeanInterval,
  meanInterval,
  type Outcome,
} from "@/math";

import {
  criticalStep,
  dfCell,
  type IntervalChoices,
  type MethodResult,
  step,
} from "./interval-working";
import { forProportion, forTwoProportions } from "./proportion-method";
import type { StudyData } from "./study";

const KNOWN_SIGMA = "z, with σ known";

function withMargin(
  interval: MeanInterval,
  choices: IntervalChoices,
  start: Pick<MethodResult, "method" | "estimate" | "working">,
): MethodResult {
  const { lower, upper, margin, critical, standardError, df } = interval;
  const product = `${df === Infinity ? "z" : "t"} × standard error = `;
  return {
    ...start,
    lower,
    upper,
    margin,
    resolution: margin,
    working: [
      ...start.working,
      criticalStep(interval, choices),
      step("Margin", margin, product, critical, " × ", standardError),
    ],
  };
}

function forOneMean(estimate: Estimate, choices: IntervalChoices): Outcome<MethodResult> {
  const { confidence, side, sigma } = choices;
  const { n, mean } = estimate;
  const sd = sigma ?? estimate.sd;
  const interval = meanInterval({ n, mean, sd }, confidence, { side, sigmaKnown: sigma !== null });
  if (isUnavailable(interval)) {
    return interval;
  }
  const error = step(
    "Standard error",
    interval.standardError,
    `${sigma === null ? "s" : "σ"} / √n = `,
    sd,
    ` / √${showCount(n)}`,
  );
  const df = step("Degrees of freedom", countCell(n - 1), `n − 1 = ${showCount(n)} − 1`);
  return withMargin(interval, choices, {
    method: sigma === null ? "Student’s t" : KNOWN_SIGMA,
    estimate: mean,
    working: sigma === null ? [error, df] : [error],
  });
}

function forTwoMeans(
  { pair, sigmaKnown }: Extract<StudyData, { kind: "independent" }>,
  choices: IntervalChoices,
): Outcome<MethodResult> {
  const interval = differenceInterval(pair, choices.confidence, { ...choices, sigmaKnown });
  if (isUnavailable(interval)) {
    return interval;
  }
  const { standardError, margin } = interval;
  const sdName = sigmaKnown ? "σ" : "s";
  return withMargin(interval, choices, {
    method: sigmaKnown ? KNOWN_SIGMA : "Welch’s t",
    estimate: meanDifference(pair),
    working: [
      ...pair.map(({ n, mean, sd }, i) =>
        step(
          `Mean ${i + 1}`,
          resolvedCell(mean, margin),
          `n${i + 1} = ${showCount(n)}, ${sdName}${i + 1} = `,
          sd,
        ),
      ),
      step("Standard error", standardError, `√(${sdName}1²/n1 + ${sdName}2²/n2)`),
      ...(sigmaKnown
        ? []
        : [step("Degrees of freedom", dfCell(interval.df), "Welch–Satterthwaite")]),
    ],
  });
}

/** The study's main interval, with its working. */
export function computeInterval(study: StudyData, choices: IntervalChoices): Outcome<MethodResult> {
  switch (study.kind) {
    case "mean":
      return forOneMean(study.estimate, choices);
    case "paired":
      return forOneMean(study.estimate, { ...choices, sigma: null });
    case "independent":
      return forTwoMeans(study, choices);
    case "proportion":
      return forProportion(study.proportion, choices);
    case "twoProportions":
      return forTwoProportions(study.pair, choices);
  }
}
