import { listed } from "@/domain/listed";
import { counted, journalFigure, showCount, showFixed } from "@/domain/numbers/display";
import { KINDS, knownMethod } from "@/domain/records/correlation-method";
import { isUnavailable } from "@/math";

import { arrivedCounts, eigenvaluesAboveOne } from "./counts";
import { solutionWarnings } from "./factor-report";
import { loadingsView, salientFrom } from "./loadings";
import { appliedRotation, isOblique, METHODS, ROTATIONS } from "./methods";
import { modelFit } from "./model-fit";
import { factorCount, type FactorStudy, onPearson, type StudyFacts } from "./study";
import { explainedVariance } from "./tables";
import { chiSquarePhrase } from "./wording";

const unitOf = ({ settings }: FactorStudy): string => METHODS[settings.method].unit.toLowerCase();

/** A computed matrix has a remark whenever a row was dropped, and it says of how many. */
function rowSentences({ n, origin, remarks }: StudyFacts): readonly string[] {
  return origin === "computed" && n !== null && remarks.length === 0
    ? [`All ${counted(n, "row")} were complete and were used.`]
    : remarks;
}

function dataSentences({ facts, variables }: FactorStudy): string[] {
  const { varNames, leftOutNames } = variables;
  const size = facts.n === null ? "" : ` (N = ${showCount(facts.n)})`;
  const without = leftOutNames.length > 0 ? `, after leaving out ${listed(leftOutNames)}` : "";
  const method = knownMethod(facts);
  return [
    `The ${method ? `${KINDS[method.kind].phrase} ` : ""}correlations of ${counted(varNames.length, "variable")} were analyzed${size}${without}.`,
    ...rowSentences(facts),
  ];
}

function adequacySentences(study: FactorStudy): string[] {
  const { kmo, msa, bartlett } = study.adequacy;
  const lowest = isUnavailable(msa)
    ? ""
    : ` (lowest for a variable: ${journalFigure(Math.min(...msa))})`;
  return [
    typeof kmo === "number" &&
      `The Kaiser–Meyer–Olkin measure of sampling adequacy was ${journalFigure(kmo)}${lowest}.`,
    !isUnavailable(bartlett) &&
      `Bartlett’s test of sphericity${onPearson(study)} gave ${chiSquarePhrase(bartlett)}.`,
  ].filter((sentence) => sentence !== false);
}

function countSentence(study: FactorStudy): string {
  const counts = arrivedCounts(study);
  const rule = `${counted(eigenvaluesAboveOne(study), "eigenvalue")} exceeded 1`;
  return counts
    ? `Parallel analysis (Horn, 1965) indicated ${counted(counts.parallel, unitOf(study))} and the next eigenvalue sufficiency test (Achim, 2017) indicated ${counts.nest}${onPearson(study)}, while ${rule}.`
    : `In the correlation matrix, ${rule}.`;
}

function extractionSentence(study: FactorStudy): string {
  const { method, kaiser } = study.settings;
  const rotation = appliedRotation(study);
  const count = factorCount(study);
  const isNormalized = kaiser || !isOblique(rotation);
  const normalization =
    rotation === "none" ? "" : ` ${isNormalized ? "and" : "without"} Kaiser normalization`;
  return `The solution has ${counted(count, unitOf(study))}, extracted by ${METHODS[method].phrase} with ${ROTATIONS[rotation].phrase}${normalization}, and accounts for ${showFixed(explainedVariance(study), 1)}% of the variance.`;
}

function loadingSentences(study: FactorStudy): string[] {
  const { columns, rows } = loadingsView(study);
  const groups = columns.map(
    ({ code, name, variables }) =>
      `${name ? `${name} (${code})` : code} had ${variables.length > 0 ? listed(variables) : "no variable"}`,
  );
  const marked = (mark: string, where: string): string[] => {
    const names = rows.filter((row) => row.mark === mark).map(({ name }) => name);
    return names.length > 0 ? [`${listed(names)} loaded on ${where}.`] : [];
  };
  return [
    `At loadings of ${journalFigure(salientFrom(study.settings))} or more in size, ${groups.join("; ")}.`,
    ...marked("several", `more than one ${unitOf(study)}`),
    ...marked("none", `no ${unitOf(study)}`),
  ];
}

function correlationSentences(study: FactorStudy): string[] {
  if (!isOblique(appliedRotation(study))) {
    return [];
  }
  const all = study.solution.factorCorrelations.flatMap((row, f) => row.slice(f + 1));
  const [low, high] = [Math.min(...all), Math.max(...all)].map((r) => journalFigure(r));
  return [
    `The ${unitOf(study)}s correlated ${low === high ? `at ${low}` : `from ${low} to ${high}`}.`,
  ];
}

/** The methods and results as a paper words them. It states no count that has not arrived. */
export function methodsParagraph(study: FactorStudy): string {
  return [
    ...dataSentences(study),
    ...adequacySentences(study),
    countSentence(study),
    extractionSentence(study),
    `Its fit was ${modelFit(study).line}.`,
    ...loadingSentences(study),
    ...correlationSentences(study),
    ...solutionWarnings(study),
  ].join(" ");
}
