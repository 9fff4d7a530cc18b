import type { Row } from "@/domain/csv/1-text/rows";
import { isWord } from "@/domain/csv/3-cells/cells";
import type { Statistic } from "./statistics";

/** Without accents. The first that fits wins, so "Mean SD" is an SD. */
const LABELS: readonly (readonly [Statistic, string])[] = [
  ["standard error", "standard error|std err(?:or)?"],
  ["SD", "sd|s d|stdev|std|st dev|standard deviation|standardabweichung|ecart type"],
  ["SD", "desvio padrao|desviacion (?:estandar|tipica)|deviazione standard"],
  ["variance", "variance|varianz|varianza|variancia"],
  ["median", "median[ae]?"],
  ["mean", "mean|average|avg|moyenne|mittelwert|durchschnitt|promedio|gemiddelde|среднее|平均"],
  ["sum", "(?:sub)?total[es]?|totaal|sum|summe|somme|suma|gesamt|insgesamt|итого|всего|合計|合计"],
];

/** These also name people and things, so they count only as a whole cell, and with more to show. */
const SHORT_LABELS: readonly (readonly [Statistic, string])[] = [
  ["standard error", "se|sem"],
  ["mean", "m|media"],
  ["sum", "all|overall|soma"],
  ["count", "n|count"],
  ["minimum", "min|minimum"],
  ["maximum", "max|maximum"],
  ["range", "range"],
];

const LONGEST_LABEL = 40;
const PATTERNS = [
  ...LABELS.map(([statistic, words]) => ({
    statistic,
    isShort: false,
    pattern: new RegExp(`^(?:${words})(?: |$)| (?:${words})$`),
  })),
  ...SHORT_LABELS.map(([statistic, words]) => ({
    statistic,
    isShort: true,
    pattern: new RegExp(`^(?:${words})$`),
  })),
];

export interface SummaryLabel {
  readonly statistic: Statistic;
  readonly isShort: boolean;
}

/** What a cell such as "Mean:" or "North total" names. */
export function labelIn(cell: string = ""): SummaryLabel | undefined {
  if (cell.length > LONGEST_LABEL) {
    return undefined;
  }
  const words = cell
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[\s.:_*=()-]+/g, " ")
    .trim();
  return PATTERNS.find(({ pattern }) => pattern.test(words));
}

/** A label stands in the first two cells, or is the row's first word. */
export function labelOf(cells: Row): SummaryLabel | undefined {
  return labelIn(cells[0]) ?? labelIn(cells[1]) ?? labelIn(cells.slice(0, 12).find(isWord));
}
