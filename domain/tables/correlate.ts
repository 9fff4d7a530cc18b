import { quoted } from "@/domain/numbers/token";
import { type CorrelationMethod, USUAL_CORRELATION } from "@/domain/records/correlation-method";
import { cellName, type Correlations } from "@/domain/records/matrix";
import { Refusal } from "@/domain/refusal";
import {
  asStage,
  type Correlation,
  correlationSteps,
  isUnavailable,
  MOST_ANSWERS,
  TOO_FEW,
  TOO_MANY_ANSWERS,
  ZERO_VARIANCE,
} from "@/math";

import { type Alignment, alignmentRemarks, completeValues } from "./alignment";
import type { SampleColumn } from "./column";

/** Reading the values is about this share of the work, and correlating them goes on from there. */
export const READING_SHARE = 0.5;
const CORRECTED_NAMED = 5;
/** Fewer measurements could have few different values by their number alone. */
const LEAST_RATINGS = 2 * MOST_ANSWERS;

export interface CorrelatedSamples extends Omit<Correlations, "varNames"> {
  readonly n: number;
  readonly remarks: readonly string[];
  readonly hasFewAnswers: boolean;
}

function hasFewAnswers(cells: readonly number[]): boolean {
  const answers = new Set<number>();
  return cells.every(
    (x) => x !== x || answers.has(x) || (x % 1 === 0 && answers.add(x).size <= MOST_ANSWERS),
  );
}

function isConstant(cells: readonly number[]): boolean {
  const first = cells.find((x) => x === x);
  return cells.every((x) => x !== x || x === first);
}

function reasonFor(
  { unavailable, variables = [] }: { unavailable: string; variables?: readonly number[] },
  samples: readonly SampleColumn[],
  { columns }: Alignment,
): string {
  const [name, partner] = variables.map((i) => quoted(samples[i].record.name));
  if (name && unavailable === ZERO_VARIANCE.unavailable) {
    const rows = partner ? ` on the rows that it shares with ${partner}` : " on the complete rows";
    return `${name} is constant${isConstant(columns[variables[0]]) ? "" : rows}, so its correlations are undefined. Leave it out.`;
  }
  if (partner && unavailable === TOO_FEW.unavailable) {
    return `${name} and ${partner} have fewer than 3 rows in common, so they cannot be correlated. Leave one of them out.`;
  }
  return unavailable === TOO_MANY_ANSWERS.unavailable
    ? `${name} has ${unavailable}, and polychoric correlations are for ratings with few. Use Pearson or Spearman for measurements.`
    : `These samples cannot be correlated: ${unavailable}.`;
}

function correctionRemarks({ corrected }: Correlation, samples: readonly SampleColumn[]): string[] {
  const names = samples.map(({ record }) => record.name);
  const pairs = corrected.slice(0, CORRECTED_NAMED).map(([i, j]) => cellName(names, i, j));
  const more = corrected.length - pairs.length;
  return pairs.length > 0
    ? [
        `An empty cell of a 2 × 2 table was corrected by ½, with the margins kept, for ${pairs.join(", ")}${more > 0 ? ` and ${more} more` : ""}.`,
      ]
    : [];
}

/** Throws a Refusal that names the sample that cannot be correlated. */
export function* correlateSamples(
  samples: readonly SampleColumn[],
  alignment: Alignment,
  { kind, pairwise }: CorrelationMethod = USUAL_CORRELATION,
): Generator<number, CorrelatedSamples> {
  const columns: (readonly number[])[] = [];
  let areRatings = true;
  for (const [i, cells] of alignment.columns.entries()) {
    columns.push(pairwise ? cells : completeValues(alignment, i));
    areRatings &&= samples[i].record.n >= LEAST_RATINGS && hasFewAnswers(cells);
    yield READING_SHARE;
  }
  function* correlated(method: CorrelationMethod): Generator<number, Correlation> {
    const result = yield* correlationSteps(columns, method);
    if (isUnavailable(result)) {
      throw new Refusal(reasonFor(result, samples, alignment));
    }
    return result;
  }
  const result = yield* asStage(correlated({ kind, pairwise }), READING_SHARE, 1);
  const plain =
    kind === "polychoric" && (yield* asStage(correlated({ kind: "pearson", pairwise }), 1, 1));
  return {
    values: result.matrix,
    ...(plain && { pearson: plain.matrix }),
    n: result.n,
    remarks: [
      ...alignmentRemarks(samples, alignment, pairwise ? result.n : undefined),
      ...correctionRemarks(result, samples),
    ],
    hasFewAnswers: areRatings,
  };
}
