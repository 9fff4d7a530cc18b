// Which value of each sample goes with which of the others. Nothing else matches rows.
import { MAX_VARIABLES, MIN_VARIABLES } from "@/domain/limits";
import { counted, showCount } from "@/domain/numbers/display";
import { exactText, quoted } from "@/domain/numbers/token";
import { Refusal } from "@/domain/refusal";

import { packColumn, type SampleColumn, usedCells } from "./column";
import type { GroupColumn } from "./groups";

const LEAST_ROWS = { correlation: 3, "pairwise correlation": 0, comparison: 2 };

export const UNMATCHED_REMARK =
  "Its samples were paired by position, though their rows could not be matched.";

/** Columns as they are loaded: each has all the rows of its table. */
export interface Columns {
  readonly samples: readonly SampleColumn[];
  readonly groups: readonly GroupColumn[];
}

/** What the user must agree to first. */
export interface Consent {
  readonly question: string;
  readonly answer: string;
  /** It is about rows with a blank, which a pairwise matrix would keep. */
  readonly dropsRows?: boolean;
}

export interface Alignment {
  /** Of one length, with NaN where a value is blank or excluded. */
  readonly columns: readonly (readonly number[])[];
  readonly rowCount: number;
  /** Those in which every column has a value. */
  readonly completeRows: readonly number[];
  /** They are not paired by the rows of one table. */
  readonly isByPosition: boolean;
  /** They are paired by position, though one has blanks. */
  readonly isUnmatched: boolean;
  readonly consent: Consent | null;
  /** Complete rows that the user took out of this pairing alone. */
  readonly excludedRows?: readonly number[];
}

/** Blanks are the cause, so pairs may still have enough rows. */
export class TooFewCompleteRows extends Refusal {}

const hasBlanks = ({ cells, record }: SampleColumn): boolean => cells.length > record.n;

function withCompleteRows(
  samples: readonly SampleColumn[],
  isByPosition: boolean,
): Omit<Alignment, "isUnmatched" | "consent"> {
  const columns = samples.map((sample) => {
    const packed = isByPosition && hasBlanks(sample) && packColumn(sample);
    return usedCells(packed ? { cells: packed.values, excluded: packed.excluded } : sample);
  });
  const rowCount = columns[0].length;
  let completeRows = new Array<number>(rowCount);
  for (let row = 0; row < rowCount; row++) {
    completeRows[row] = row;
  }
  columns.forEach((cells, i) => {
    if (samples[i].record.n - samples[i].excluded.length < rowCount) {
      completeRows = completeRows.filter((row) => cells[row] === cells[row]);
    }
  });
  return { columns, rowCount, completeRows, isByPosition };
}

function consentFor(
  samples: readonly SampleColumn[],
  { isUnmatched, completeRows: { length: n }, rowCount }: Omit<Alignment, "consent">,
): Consent | null {
  if (isUnmatched) {
    const names = samples.filter(hasBlanks).map(({ record }) => quoted(record.name));
    return {
      question: areSplitGroups(samples)
        ? "These groups lie in different rows of their table. Pairing by position is right only if both list the same subjects in the same order."
        : `These samples share no rows of a table, and ${names.join(", ")} ${names.length === 1 ? "has" : "have"} blanks. Pairing by position may give wrong results.`,
      answer: "Pair by position",
    };
  }
  const cause = samples.some(({ excluded }) => excluded.length > 0)
    ? "Some values are excluded."
    : "These samples have blanks in different rows.";
  return samples.every(({ record }) => record.n === n)
    ? null
    : {
        question: `${cause} ${showCount(n)} of the ${counted(rowCount, "row")} have a value in ${samples.length === 2 ? "both" : "all of them"}.`,
        answer: `Use the ${counted(n, "complete row")}`,
        dropsRows: true,
      };
}

/** Two groups split from one column lie in one table, but in different rows of it. */
function areSplitGroups(samples: readonly SampleColumn[]): boolean {
  const recipes = samples.map(({ record }) => record.derived?.recipe);
  const [first] = recipes;
  return (
    first?.kind === "group" &&
    recipes.every((recipe) => recipe?.kind === "group" && recipe.groupsId === first.groupsId) &&
    recipes.some((recipe) => recipe?.kind === "group" && recipe.label !== first.label)
  );
}

/** Samples of one table pair by row, and others by position. Throws a Refusal if they cannot. */
export function alignSamples(
  samples: readonly SampleColumn[],
  purpose: keyof typeof LEAST_ROWS,
): Alignment {
  if (samples.length < MIN_VARIABLES || samples.length > MAX_VARIABLES) {
    throw new Refusal(`Select ${MIN_VARIABLES} to ${MAX_VARIABLES} samples.`);
  }
  const records = samples.map(({ record }) => record);
  const [first] = records;
  const isByPosition =
    records.some(({ tableId }) => tableId === null || tableId !== first.tableId) ||
    areSplitGroups(samples);
  if (isByPosition && records.some(({ n }) => n !== first.n)) {
    throw new Refusal(
      `The samples must have equal lengths. ${records.map(({ name, n }) => `${name}: n = ${showCount(n)}`).join("; ")}.`,
    );
  }
  const aligned = {
    ...withCompleteRows(samples, isByPosition),
    isUnmatched: isByPosition && samples.some(hasBlanks),
  };
  if (aligned.completeRows.length < LEAST_ROWS[purpose]) {
    throw new (aligned.completeRows.length < aligned.rowCount ? TooFewCompleteRows : Refusal)(
      `A ${purpose} needs at least ${LEAST_ROWS[purpose]} complete rows, and these samples have ${aligned.completeRows.length}.`,
    );
  }
  const losesNoRows = purpose === "pairwise correlation" && !aligned.isUnmatched;
  return { ...aligned, consent: losesNoRows ? null : consentFor(samples, aligned) };
}

export function withoutRows(alignment: Alignment, excludedRows: readonly number[]): Alignment {
  if (excludedRows.length === 0) {
    return alignment;
  }
  const excluded = new Set(excludedRows);
  const completeRows = alignment.completeRows.filter((row) => !excluded.has(row));
  return { ...alignment, completeRows, excludedRows };
}

/** Samples that are paired by position share no rows. */
export function pairNoun({ isByPosition }: Alignment): "pair" | "row" {
  return isByPosition ? "pair" : "row";
}

/** Each of `excludedRows` of two samples, as "row 6 (12.1 and 3.4)". */
export function excludedPairs(alignment: Alignment): string {
  const { columns, excludedRows = [] } = alignment;
  return excludedRows
    .map((row) => {
      const values = columns.map((cells) => exactText(cells[row])).join(" and ");
      return `${pairNoun(alignment)} ${showCount(row + 1)} (${values})`;
    })
    .join(", ");
}

/** The values of one column on the complete rows. */
export function completeValues(
  { columns, completeRows, rowCount }: Alignment,
  index: number,
): readonly number[] {
  const cells = columns[index];
  return completeRows.length === rowCount ? cells : completeRows.map((row) => cells[row]);
}

function rowRemarks(
  { completeRows: { length: n }, rowCount }: Alignment,
  leastPairs?: number,
): string[] {
  const complete = `${showCount(n)} of the ${counted(rowCount, "row")} are complete.`;
  const pairs =
    leastPairs === undefined
      ? ""
      : ` Each pair of variables uses all the rows that have both, and n is the least of any pair, ${showCount(leastPairs)}.`;
  return n < rowCount ? [complete + pairs] : [];
}

/** What every report of a matrix must say of how its rows were chosen. A pairwise one has `leastPairs`. */
export function alignmentRemarks(
  samples: readonly SampleColumn[],
  alignment: Alignment,
  leastPairs?: number,
): string[] {
  const count = samples.reduce((sum, { excluded }) => sum + excluded.length, 0);
  const lost =
    leastPairs === undefined
      ? "Rows with an excluded value are left out"
      : "Excluded values count as blanks";
  return [
    ...(alignment.isUnmatched ? [UNMATCHED_REMARK] : []),
    ...rowRemarks(alignment, leastPairs),
    ...(count > 0 ? [`${lost} (${counted(count, "value")}).`] : []),
  ];
}
