// The facts without which a figure would be misread. A report holds them among its params, and
// the print, the CSV, a chart's image and a copied line all read them there.
import { showCount } from "@/domain/numbers/display";
import { type SavedHistogram, totalCount } from "@/domain/records/saved-histogram";

import { type Cell, countCell, exactCell, type Report } from "./report";

type Facts = Report["params"];

const SIGMA = "Known σ";
const EXCLUDED = "Excluded";
const DROPPED = "Rows dropped";
const ROWS = "Rows";
const CAUTION = "Caution";

/** Two samples' σs are given in words. */
export function sigmaFact(sigma: number | string | null): Facts {
  return sigma === null ? [] : [[SIGMA, typeof sigma === "string" ? sigma : exactCell(sigma)]];
}

export function excludedFact(excluded: string): Facts {
  return excluded === "" ? [] : [[EXCLUDED, excluded]];
}

export function sampleFacts(n: number, excluded: string = ""): Facts {
  return [["n", countCell(n)], ...excludedFact(excluded)];
}

export function histogramFacts(histogram: SavedHistogram): Facts {
  return sampleFacts(totalCount(histogram), histogram.excluded);
}

export function droppedRowsFact({ kept, rows }: Record<"kept" | "rows", number>): Facts {
  return kept === rows ? [] : [[DROPPED, `${showCount(rows - kept)} of ${showCount(rows)}`]];
}

export function driftFact(finding: string): Facts {
  return [[CAUTION, finding]];
}

export function byPositionFact(isByPosition: boolean): Facts {
  return isByPosition ? [[ROWS, "paired by position"]] : [];
}

/** " (σ = 2)", to follow the figure that rests on it. */
export function sigmaPhrase(facts: Facts): Cell[] {
  return facts.flatMap(([label, cell]) => (label === SIGMA ? [" (σ = ", cell, ")"] : []));
}

const PHRASE_ENDINGS: Partial<Record<string, string>> = {
  [ROWS]: "",
  [CAUTION]: "",
  [DROPPED]: " rows dropped",
  [EXCLUDED]: " excluded",
};

/** How the values were chosen, to end a line: ", value 6 (28.9) excluded". */
export function selectionPhrases(facts: Facts): Cell[] {
  return facts.flatMap(([label, cell]) => {
    const ending = PHRASE_ENDINGS[label];
    return ending === undefined ? [] : [", ", cell, ending];
  });
}
