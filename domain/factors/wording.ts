import { journalFigure, showFixed } from "@/domain/numbers/display";

/** "a, b and c". */
export function listed(items: readonly string[]): string {
  const last = items.length - 1;
  return last < 1 ? items.join("") : `${items.slice(0, last).join(", ")} and ${items[last]}`;
}

export function pPhrase(p: number): string {
  if (p < 0.001) {
    return "p < .001";
  }
  return p > 0.999 ? "p > .999" : `p = ${journalFigure(p, 3)}`;
}

export function chiSquarePhrase(test: Readonly<Record<"statistic" | "df" | "p", number>>): string {
  return `χ²(${test.df}) = ${showFixed(test.statistic, 2)}, ${pPhrase(test.p)}`;
}
