import { counted, showCount } from "@/domain/numbers/display";
import { quoted } from "@/domain/numbers/token";
import type { SampleRecord } from "@/domain/records/index-records";
import type { Gaps } from "@/domain/records/sample";

import { MAX_VARIABLES, MIN_VARIABLES } from "./limits";
import { Refusal } from "./refusal";
import { sameValues } from "./same-values";

const LEAST_ROWS = { correlation: 3, comparison: 2 };

const NAMES_LISTED = 3;

export const UNMATCHED_REMARK =
  "Its samples were paired by position, though their rows could not be matched.";

export interface Pairable {
  readonly name: string;
  /** Of all its values. */
  readonly n: number;
  readonly fileId: string | null;
  readonly gaps: Gaps;
  readonly excluded: readonly number[];
}

/** Which value of each sample goes with which of the others. */
export interface Pairing {
  readonly n: number;
  /** Complete or not. */
  readonly rows: number;
  /** They share no file whose rows could be matched. */
  readonly isByPosition: boolean;
  /** They are paired by position, though an import skipped rows. */
  readonly isUnmatched: boolean;
  /** What the user must agree to first. */
  readonly consent: { readonly question: string; readonly answer: string } | null;
  /** The paired values of the sample at `index`. For a correlation, throws if they are all equal. */
  readonly column: (index: number, values: readonly number[]) => readonly number[];
}

/** Calls `visit` with each value's place in the sample and its row in the file. */
export function forEachRow(
  { n, gaps }: Pick<Pairable, "n" | "gaps">,
  visit: (place: number, row: number) => void,
): void {
  for (let place = 0, row = 0, run = 0; place < n; place++, row++) {
    if (gaps[run] === row) {
      row += gaps[run + 1];
      run += 2;
    }
    visit(place, row);
  }
}

/** The rows in which every sample has a value that is not excluded. */
function completeRows(samples: readonly Pairable[]): Pick<Pairing, "n" | "rows" | "column"> {
  const [first] = samples;
  if (
    samples.every(
      ({ n, gaps, excluded }) =>
        n === first.n && sameValues(gaps, first.gaps) && excluded.length === 0,
    )
  ) {
    return { n: first.n, rows: first.n, column: (_, values) => values };
  }
  const lengths = samples.map(({ n, gaps }) => gaps.reduce((rows, x, i) => rows + (i % 2) * x, n));
  const present = new Uint8Array(Math.max(...lengths));
  for (const sample of samples) {
    let next = 0;
    forEachRow(sample, (place, row) => (sample.excluded[next] === place ? next++ : present[row]++));
  }
  return {
    n: present.filter((count) => count === samples.length).length,
    rows: present.length,
    column: (index, values) => {
      const kept: number[] = [];
      forEachRow(
        samples[index],
        (place, row) => present[row] === samples.length && kept.push(values[place]),
      );
      return kept;
    },
  };
}

function consentFor(
  samples: readonly Pairable[],
  unmatched: readonly Pairable[],
  { n, rows }: { n: number; rows: number },
): Pairing["consent"] {
  if (unmatched.length > 0) {
    return {
      question: `The rows of ${unmatched.map(({ name }) => quoted(name)).join(", ")} cannot be matched with the others: rows were skipped in another file, or values have been added since the import. Pairing by position may give wrong results.`,
      answer: "Pair by position",
    };
  }
  const cause = samples.some(({ excluded }) => excluded.length > 0)
    ? "Some values are excluded."
    : "These samples come from one file but skipped different rows.";
  return n === rows
    ? null
    : {
        question: `${cause} ${showCount(n)} of the ${counted(rows, "row")} have a value in ${samples.length === 2 ? "both" : "all of them"}.`,
        answer: `Use the ${counted(n, "complete row")}`,
      };
}

function checkNotConstant(name: string, kept: readonly number[], isCut: boolean): void {
  if (kept.every((value) => value === kept[0])) {
    throw new Refusal(
      `“${name}” is constant${isCut ? " on the complete rows" : ""}, so its correlations are undefined. Leave it out.`,
    );
  }
}

/** Throws a Refusal if these samples cannot be paired. */
export function pairingOf(
  samples: readonly Pairable[],
  purpose: keyof typeof LEAST_ROWS = "correlation",
): Pairing {
  if (samples.length < MIN_VARIABLES || samples.length > MAX_VARIABLES) {
    throw new Refusal(`Select ${MIN_VARIABLES} to ${MAX_VARIABLES} samples.`);
  }
  const [first] = samples;
  const oneFile = first.fileId !== null && samples.every(({ fileId }) => fileId === first.fileId);
  if (!oneFile && samples.some(({ n }) => n !== first.n)) {
    throw new Refusal(
      `The samples must have equal lengths. ${samples.map(({ name, n }) => `${name}: n = ${showCount(n)}`).join("; ")}.`,
    );
  }
  const complete = completeRows(
    oneFile ? samples : samples.map((sample) => ({ ...sample, gaps: [] })),
  );
  if (complete.n < LEAST_ROWS[purpose]) {
    throw new Refusal(
      `A ${purpose} needs at least ${LEAST_ROWS[purpose]} complete rows, and these samples have ${complete.n}.`,
    );
  }
  const unmatched = oneFile ? [] : samples.filter(({ gaps }) => gaps.length > 0);
  return {
    n: complete.n,
    rows: complete.rows,
    isByPosition: !oneFile,
    isUnmatched: unmatched.length > 0,
    consent: consentFor(samples, unmatched, complete),
    column: (index, values) => {
      const kept = complete.column(index, values);
      if (purpose === "correlation") {
        checkNotConstant(samples[index].name, kept, kept.length < values.length);
      }
      return kept;
    },
  };
}

/** The list shows the newest first. The samples of one file keep the order of its columns. */
export function oldestFirst(samples: SampleRecord[]): SampleRecord[] {
  return samples.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

/** What every report of a matrix must say of how its rows were chosen. */
export function pairingRemarks(
  samples: readonly Pick<Pairable, "excluded">[],
  { isUnmatched, n, rows }: Pairing,
): string[] {
  const count = samples.reduce((sum, { excluded }) => sum + excluded.length, 0);
  return [
    ...(isUnmatched ? [UNMATCHED_REMARK] : []),
    ...(n < rows ? [`${showCount(n)} of the ${counted(rows, "row")} are complete.`] : []),
    ...(count > 0
      ? [`Rows with an excluded value are left out (${counted(count, "value")}).`]
      : []),
  ];
}

/** "A1 to A20" only for samples that are neighbours in their folder. */
export function matrixName(
  chosen: readonly SampleRecord[],
  folder: readonly SampleRecord[],
): string {
  const names = chosen.map(({ name }) => name);
  const all = oldestFirst([...folder]);
  const first = all.findIndex(({ id }) => id === chosen[0].id);
  if (names.length > NAMES_LISTED && chosen.every(({ id }, i) => all[first + i]?.id === id)) {
    return `${names[0]} to ${names[names.length - 1]}`;
  }
  const more = names.length - NAMES_LISTED;
  return more > 1
    ? `${names.slice(0, NAMES_LISTED).join(", ")} and ${more} more`
    : names.join(", ");
}
