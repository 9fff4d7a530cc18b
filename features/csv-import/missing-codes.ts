import type { CsvOptions } from "@/domain/csv/options";
import type { CsvColumn } from "@/domain/csv/read-samples";
import { exactText, quoted } from "@/domain/numbers/token";
import { shorten } from "@/domain/shorten";

const LONGEST_NAME = 14;

export interface CodeSwitch {
  readonly label: string;
  readonly isMissing: boolean;
  /** The options with this code turned the other way in this column. */
  readonly switched: CsvOptions;
}

/** None while the codes are only the reader's guess. */
export function codeSwitches({ id, name, codes }: CsvColumn, options: CsvOptions): CodeSwitch[] {
  const real = options.realValues?.[id] ?? [];
  return (options.missingCodes ? codes : []).map(({ code }) => {
    const isMissing = !real.includes(code);
    const turned = isMissing ? [...real, code] : real.filter((other) => other !== code);
    return {
      label: `${exactText(code)} is missing in ${shorten(name, LONGEST_NAME)}`,
      isMissing,
      switched: { ...options, realValues: { ...options.realValues, [id]: turned } },
    };
  });
}

/** Names each column in which a code stays a value; empty if there is none. */
export function keptCodesNote(columns: readonly CsvColumn[]): string {
  const keepers = new Map<number, string[]>();
  for (const { name, codes } of columns) {
    for (const { code } of codes.filter(({ isKept }) => isKept)) {
      keepers.set(code, [...(keepers.get(code) ?? []), quoted(name)]);
    }
  }
  return [...keepers]
    .map(([code, names]) => `${exactText(code)} is kept as a value in ${names.join(", ")}.`)
    .join(" ");
}
