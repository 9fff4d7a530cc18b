import { MAX_VARIABLES, MIN_VARIABLES } from "./limits";
import { counted, showCount } from "@/domain/numbers/display";
import { quoted } from "@/domain/numbers/token";
import { type Gaps, sameValues } from "@/domain/records/sample";
import { Refusal } from "./refusal";

const LEAST_ROWS = 3;

export interface Pairable {
  readonly name: string;
  readonly n: number;
  readonly fileId: string | null;
  readonly gaps: Gaps;
}

/** Which value of each sample goes with which of the others. */
export interface Pairing {
  readonly n: number;
  /** What the user must agree to first. */
  readonly consent: { readonly question: string; readonly answer: string } | null;
  /** The values to correlate of the sample at `index`. Throws a Refusal if they are all equal. */
  readonly column: (index: number, values: readonly number[]) => readonly number[];
}

/** Calls `visit` with each value's place in the sample and its row in the file. */
function forEachRow({ n, gaps }: Pairable, visit: (place: number, row: number) => void): void {
  for (let place = 0, row = 0, run = 0; place < n; place++, row++) {
    if (gaps[run] === row) {
      row += gaps[run + 1];
      run += 2;
    }
    visit(place, row);
  }
}

function byCompleteRows(samples: readonly Pairable[]): Pairing {
  const lengths = samples.map(({ n, gaps }) => gaps.reduce((rows, x, i) => rows + (i % 2) * x, n));
  const present = new Uint8Array(Math.max(...lengths));
  for (const sample of samples) {
    forEachRow(sample, (_, row) => present[row]++);
  }
  const n = present.filter((count) => count === samples.length).length;
  return {
    n,
    consent: {
      question: `These samples come from one file but skipped different rows. ${showCount(n)} of its ${counted(present.length, "row")} have a value in all of them.`,
      answer: `Use the ${counted(n, "complete row")}`,
    },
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

function byPosition(samples: readonly Pairable[], aligned: boolean): Pairing {
  const { n } = samples[0];
  if (samples.some((sample) => sample.n !== n)) {
    throw new Refusal(
      `The samples must have equal lengths. ${samples.map((sample) => `${sample.name}: n = ${showCount(sample.n)}`).join("; ")}.`,
    );
  }
  const gapped = aligned ? [] : samples.filter(({ gaps }) => gaps.length > 0);
  const question = `Rows were skipped in the import of ${gapped.map(({ name }) => quoted(name)).join(", ")}. These samples come from different files or have been edited, so their rows cannot be matched. Pairing them by position may give wrong correlations.`;
  return {
    n,
    consent: gapped.length > 0 ? { question, answer: "Pair by position" } : null,
    column: (_, values) => values,
  };
}

/** Throws a Refusal if these samples cannot be correlated. */
export function pairingOf(samples: readonly Pairable[]): Pairing {
  if (samples.length < MIN_VARIABLES || samples.length > MAX_VARIABLES) {
    throw new Refusal(`Select ${MIN_VARIABLES} to ${MAX_VARIABLES} samples.`);
  }
  const [first] = samples;
  const oneFile = first.fileId !== null && samples.every(({ fileId }) => fileId === first.fileId);
  const sameRows = samples.every(({ n, gaps }) => n === first.n && sameValues(gaps, first.gaps));
  const pairing = oneFile && !sameRows ? byCompleteRows(samples) : byPosition(samples, oneFile);
  if (pairing.n < LEAST_ROWS) {
    throw new Refusal(
      `A correlation needs at least ${LEAST_ROWS} complete rows, and these samples have ${pairing.n}.`,
    );
  }
  const column: Pairing["column"] = (index, values) => {
    const kept = pairing.column(index, values);
    if (kept.some((value) => value !== kept[0])) {
      return kept;
    }
    throw new Refusal(
      `“${samples[index].name}” is constant${kept.length < values.length ? " on the complete rows" : ""}, so its correlations are undefined. Leave it out.`,
    );
  };
  return { ...pairing, column };
}
