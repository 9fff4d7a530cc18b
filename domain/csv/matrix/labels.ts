const NUMBERED = /^(?:[([],?(\d+),?[)\]]|(\d+)(?:[.):](?!\d)|\s|$))/;
const COUNT = /^(?:n|obs\.?|observations|cases|sample size)$/i;
// These only break a tie that the numbers leave, and word the reasons.
const STATISTICS: readonly (readonly [RegExp, string])[] = [
  [COUNT, "n"],
  [/^(?:m|mw|means?|average|mdn|median)(?:\s*\(sd\))?$/i, "means"],
  [/^(?:s\.?\s?d\.?|st(?:d|andard)?\.?\s?dev\w*\.?)$/i, "standard deviations"],
  [/^(?:(?:cronbach\S*\s)?(?:α|alpha)|ω|omega|reliability|cr|ave)$/i, "reliabilities"],
  [/^(?:p|p.values?|sig\b.*)$/i, "p-values"],
  [/^(?:min|max|range|skew(?:ness)?|kurtosis|se|df)\.?$/i, "other statistics"],
];

/** Without Markdown's bold, or the apostrophe that our export puts before a formula or a number. */
export function labelText(cell: string = ""): string {
  return cell
    .trim()
    .replace(/^\*\*(.+)\*\*$/, "$1")
    .replace(/^'(?=[=+\-@(\d.,\u2010-\u2015\u2212\uff0b-\uff19])/, "")
    .normalize();
}

/** The 2 of "2", "(2)" or "2. Gloom"; else NaN. */
export function labelNumber(label: string): number {
  const found = NUMBERED.exec(label);
  return found ? Number(found[1] ?? found[2]) : NaN;
}

export function withoutNumber(label: string): string {
  return label.replace(NUMBERED, "").trim();
}

/** What a row's label and a column's heading are compared by. */
export interface LabelKey {
  readonly number: number;
  readonly name: string;
}

export function labelKey(label: string): LabelKey {
  return { number: labelNumber(label), name: withoutNumber(label).toLowerCase() };
}

export function isSameVariable(a: LabelKey, b: LabelKey): boolean {
  if (a.name === "" || b.name === "") {
    return a.number === b.number;
  }
  return a.name === b.name && (a.number === b.number || Number.isNaN(a.number + b.number));
}

export function isCountLabel(label: string): boolean {
  return COUNT.test(label);
}

/** "means" for M; undefined for a label that is no usual statistic. */
export function statisticNamed(label: string): string | undefined {
  return STATISTICS.find(([pattern]) => pattern.test(label))?.[1];
}
