import { counted, showCount } from "@/domain/numbers/display";
import { exactText } from "@/domain/numbers/token";

import { rowNoun, type SampleColumn } from "./column";

const EXCLUSIONS_NAMED = 5;

export function exclusionText({ record, cells, excluded }: SampleColumn): string {
  return excluded.length > EXCLUSIONS_NAMED
    ? counted(excluded.length, "value")
    : excluded
        .map((row) => `${rowNoun(record)} ${showCount(row + 1)} (${exactText(cells[row])})`)
        .join(", ");
}

/** A phrase for each sample that has exclusions, with its name. */
export function exclusionsOf(samples: readonly SampleColumn[]): string[] {
  return samples
    .filter(({ excluded }) => excluded.length > 0)
    .map((sample) => `${exclusionText(sample)} of ${sample.record.name}`);
}
