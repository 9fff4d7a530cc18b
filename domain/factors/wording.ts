import { journalFigure, showFixed } from "@/domain/numbers/display";

function journalP(p: number): string {
  if (p < 0.001) {
    return "p < .001";
  }
  return p > 0.999 ? "p > .999" : `p = ${journalFigure(p, 3)}`;
}

export function chiSquarePhrase(test: Readonly<Record<"statistic" | "df" | "p", number>>): string {
  return `χ²(${test.df}) = ${showFixed(test.statistic, 2)}, ${journalP(test.p)}`;
}
