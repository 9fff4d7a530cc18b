const NUMBERED = /^(?:[([],?(\d+),?[)\]]|(\d+)(?:[.):](?!\d)|\s|$))/;
const STATISTICS: readonly (readonly [RegExp, string])[] = [
  [/^(?:n|obs\.?|observations|cases|sample size)$/i, "n"],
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
function labelNumber(label: string): number {
  const found = NUMBERED.exec(label);
  return found ? Number(found[1] ?? found[2]) : NaN;
}

export const isNumbered = (label: string): boolean => NUMBERED.test(label);

export function withoutNumber(label: string): string {
  return label.replace(NUMBERED, "").trim();
}

/** By name, or by number where one of the two is only a number. */
export function isSameVariable(a: string, b: string): boolean {
  const [nameA, nameB] = [a, b].map((label) => withoutNumber(label).toLowerCase());
  const gap = labelNumber(a) - labelNumber(b);
  return nameA === "" || nameB === "" ? gap === 0 : nameA === nameB && !gap;
}

/** "means" for M; undefined for a label that is no usual statistic. */
export function statisticNamed(label: string): string | undefined {
  return STATISTICS.find(([pattern]) => pattern.test(label))?.[1];
}
