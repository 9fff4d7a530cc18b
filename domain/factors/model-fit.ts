import { journalFigure, showFixed } from "@/domain/numbers/display";
import {
  type Cell,
  countCell,
  fixedCell,
  pCell,
  type Table,
  tableOf,
} from "@/domain/reports/report";
import { isUnavailable } from "@/math";

import { type FactorStudy, isPolychoric, NEEDS_N } from "./study";
import { chiSquarePhrase } from "./wording";

const LARGEST_RESIDUALS = 5;
const NOTABLE_RESIDUAL = 0.05;

export interface ModelFit {
  /** "χ²(12) = 22.38, p = .033, RMSEA = .054, 90% CI [.015, .088], TLI = .964, RMSR = .019". */
  readonly line: string;
  /** What the figures mean. */
  readonly sentences: readonly string[];
  /** The χ² test is missing for want of n. */
  readonly needsN: boolean;
  readonly indices: Table;
  readonly residuals: Table;
}

function residualPairs({ solution, variables }: FactorStudy): { pair: string; value: number }[] {
  const { varNames } = variables;
  return solution.residuals
    .flatMap((row, i) =>
      row.flatMap((value, j) => (j > i ? { pair: `${varNames[i]} × ${varNames[j]}`, value } : [])),
    )
    .sort((a, b) => Math.abs(b.value) - Math.abs(a.value));
}

/** Browne and Cudeck's (1992) guide. */
function rmseaGrade(rmsea: number): string {
  if (rmsea <= 0.05) {
    return "close";
  }
  return rmsea <= 0.08 ? "reasonable" : rmsea <= 0.1 ? "mediocre" : "poor";
}

function likelihoodTest(
  study: FactorStudy,
  needsN: boolean,
): {
  phrases: string[];
  sentences: string[];
  rows: Cell[][];
} {
  const isWithheld = isPolychoric(study) && study.settings.method === "maximumLikelihood";
  const fit = isWithheld
    ? { unavailable: "it does not hold for polychoric correlations" }
    : study.solution.fit;
  if (needsN) {
    return { phrases: [], sentences: [`The χ² test ${NEEDS_N}.`], rows: [["χ² test", NEEDS_N]] };
  }
  if (!fit) {
    return { phrases: [], sentences: [], rows: [] };
  }
  if (isUnavailable(fit)) {
    const sentences = [`The χ² test is not available: ${fit.unavailable}.`];
    return { phrases: [], sentences, rows: [["χ² test", fit.unavailable]] };
  }
  const { rmsea, rmseaLower, rmseaUpper, tli } = fit;
  const index = (value: number): string => journalFigure(value, 3);
  return {
    phrases: [
      chiSquarePhrase(fit),
      `RMSEA = ${index(rmsea)}, 90% CI [${index(rmseaLower)}, ${index(rmseaUpper)}]`,
      ...(tli === null ? [] : [`TLI = ${index(tli)}`]),
    ],
    sentences: [`By its RMSEA of ${showFixed(rmsea, 3)}, the fit is ${rmseaGrade(rmsea)}.`],
    rows: [
      ["χ²", fixedCell(fit.statistic)],
      ["df", countCell(fit.df)],
      ["p", pCell(fit.p)],
      ["RMSEA", fixedCell(rmsea)],
      ["RMSEA, lower 90% limit", fixedCell(rmseaLower)],
      ["RMSEA, upper 90% limit", fixedCell(rmseaUpper)],
      ["TLI", tli === null ? "no correlation to explain" : fixedCell(tli)],
    ],
  };
}

export function modelFit(study: FactorStudy): ModelFit {
  const { rmsr } = study.solution;
  const needsN = study.settings.method === "maximumLikelihood" && study.facts.n === null;
  const test = likelihoodTest(study, needsN);
  const pairs = residualPairs(study);
  const notable = pairs.filter(({ value }) => Math.abs(value) > NOTABLE_RESIDUAL).length;
  return {
    line: [...test.phrases, `RMSR = ${journalFigure(rmsr, 3)}`].join(", "),
    sentences: [
      ...test.sentences,
      `A residual is what the solution misses of a correlation. Beyond ±${NOTABLE_RESIDUAL}: ${notable} of ${pairs.length}.`,
    ],
    needsN,
    indices: tableOf("Fit", ["Index", "Value"], [...test.rows, ["RMSR", fixedCell(rmsr)]]),
    residuals: tableOf(
      "Largest residuals",
      ["Pair", "Residual"],
      pairs.slice(0, LARGEST_RESIDUALS).map(({ pair, value }) => [pair, fixedCell(value)]),
    ),
  };
}
