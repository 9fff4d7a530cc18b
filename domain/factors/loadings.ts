import { listed } from "@/domain/listed";
import { counted, showFixed } from "@/domain/numbers/display";
import { type FactorSettings, USUAL_CUTOFF } from "@/domain/records/result-settings";

import { type FactorLabel, factorLabels, mainFactor, reaches } from "./factor-names";
import { appliedRotation, isOblique, METHODS } from "./methods";
import type { FactorStudy } from "./study";

export const CUTOFF_OPTIONS = [0, 0.2, USUAL_CUTOFF, 0.4, 0.5] as const;
const FEWEST_VARIABLES = 3;

export const MARK_SIGNS = { none: "°", several: "*", few: "†" } as const;

interface Loading {
  readonly value: number;
  /** It reaches the cut-off, or the usual one while all loadings are shown. */
  readonly isSalient: boolean;
  readonly isHidden: boolean;
}

interface LoadingRow {
  readonly name: string;
  /** In the whole matrix, as `leftOut` holds it. */
  readonly place: number;
  readonly loadings: readonly Loading[];
  readonly communality: number;
  /** The factor of its largest loading; null if it loads on none. */
  readonly factor: number | null;
  readonly mark: "none" | "several" | null;
}

export interface LoadingColumn extends FactorLabel {
  readonly mark: "few" | null;
  /** Those that load on it, the strongest first. */
  readonly variables: readonly string[];
}

export interface LoadingsView {
  readonly caption: string;
  readonly columns: readonly LoadingColumn[];
  readonly rows: readonly LoadingRow[];
  /** A sentence for each kind of mark that appears. It starts with the mark's sign. */
  readonly marks: readonly string[];
}

export function salientFrom({ cutoff }: FactorSettings): number {
  return cutoff > 0 ? cutoff : USUAL_CUTOFF;
}

export function loadingsCaption(study: FactorStudy): string {
  const rotation = appliedRotation(study);
  if (rotation === "none") {
    return "Loadings";
  }
  return isOblique(rotation) ? "Pattern loadings" : "Rotated loadings";
}

function loadingRows({ solution, variables, settings }: FactorStudy): LoadingRow[] {
  return solution.loadings.map((row, i) => {
    const loadings = row.map((value) => ({
      value,
      isSalient: reaches(value, salientFrom(settings)),
      isHidden: !reaches(value, settings.cutoff),
    }));
    const salient = loadings.filter(({ isSalient }) => isSalient).length;
    return {
      name: variables.varNames[i],
      place: variables.places[i],
      loadings,
      communality: solution.communalities[i],
      factor: salient === 0 ? null : mainFactor(row),
      mark: salient === 0 ? "none" : salient > 1 ? "several" : null,
    };
  });
}

function byFactor(a: LoadingRow, b: LoadingRow): number {
  const group = ({ factor, loadings }: LoadingRow): number => factor ?? loadings.length;
  const size = ({ loadings }: LoadingRow): number =>
    Math.max(...loadings.map(({ value }) => Math.abs(value)));
  return group(a) - group(b) || size(b) - size(a) || a.place - b.place;
}

function markSentences(
  { settings }: FactorStudy,
  { rows, columns }: Pick<LoadingsView, "rows" | "columns">,
): string[] {
  const unit = METHODS[settings.method].unit.toLowerCase();
  const level = `${showFixed(salientFrom(settings), 2)} or more`;
  const marked = (kind: LoadingRow["mark"]): string[] =>
    rows.filter(({ mark }) => mark === kind).map(({ name }) => name);
  const kinds = [
    [MARK_SIGNS.none, `On no ${unit} at ${level}`, marked("none")],
    [MARK_SIGNS.several, `On several ${unit}s at ${level}`, marked("several")],
    [
      MARK_SIGNS.few,
      `Fewer than ${counted(FEWEST_VARIABLES, "variable")} at ${level}`,
      columns.filter(({ mark }) => mark).map(({ title }) => title),
    ],
  ] as const;
  return kinds.flatMap(([sign, what, names]) =>
    names.length > 0 ? `${sign} ${what}: ${listed(names)}.` : [],
  );
}

/** The loadings in the order, and with the cut-off, of the settings. */
export function loadingsView(study: FactorStudy): LoadingsView {
  const unsorted = loadingRows(study);
  const rows = study.settings.sorted ? [...unsorted].sort(byFactor) : unsorted;
  const columns = factorLabels(study).map((label, f): LoadingColumn => {
    const variables = unsorted
      .filter(({ loadings }) => loadings[f].isSalient)
      .sort((a, b) => Math.abs(b.loadings[f].value) - Math.abs(a.loadings[f].value))
      .map(({ name }) => name);
    return { ...label, variables, mark: variables.length < FEWEST_VARIABLES ? "few" : null };
  });
  const marks = markSentences(study, { rows, columns });
  return { caption: loadingsCaption(study), columns, rows, marks };
}
