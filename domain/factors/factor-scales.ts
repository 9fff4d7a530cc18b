import { showFixed } from "@/domain/numbers/display";
import type { MatrixRecord } from "@/domain/records/index-records";
import { type Cell, countCell, type Table, tableOf } from "@/domain/reports/report";
import type { ScaleItem } from "@/domain/scales/scale-score";
import { alignSamples } from "@/domain/tables/alignment";
import type { SampleColumn } from "@/domain/tables/column";
import { alphaInterval, consistencySteps, isUnavailable } from "@/math";

import { loadingsView, salientFrom } from "./loadings";
import type { FactorStudy } from "./study";

const FEWEST_ITEMS = 2;
const CONFIDENCE = 0.95;

export interface FactorScale {
  /** "F1 Verbal", or "F1". */
  readonly title: string;
  /** The factor's name, or else its code. */
  readonly name: string;
  readonly items: ScaleItem[];
  /** Such as "A1 (reversed), A2, A3". */
  readonly itemNames: string;
}

export interface ScaleReliabilities {
  readonly table: Table;
  readonly notes: string[];
}

/** Each factor's variables: those whose largest loading is on it, and reaches the cut-off. */
export function factorScales(
  { sourceSampleIds }: Pick<MatrixRecord, "sourceSampleIds">,
  study: FactorStudy,
): FactorScale[] {
  const { columns, rows } = loadingsView({
    ...study,
    settings: { ...study.settings, sorted: false },
  });
  const scales = columns.map(({ title, name, code }, factor): FactorScale => {
    const members = rows
      .filter((row) => row.factor === factor && row.place < sourceSampleIds.length)
      .map((row) => ({ ...row, reversed: row.loadings[factor].value < 0 }));
    return {
      title,
      name: name || code,
      items: members.map(({ place, reversed }) => ({ sampleId: sourceSampleIds[place], reversed })),
      itemNames: members.map((row) => row.name + (row.reversed ? " (reversed)" : "")).join(", "),
    };
  });
  return scales.filter(({ items }) => items.length >= FEWEST_ITEMS);
}

function* reliabilityCells(
  { items }: FactorScale,
  samples: readonly SampleColumn[],
): Generator<number, { cells: Cell[]; caution?: string }> {
  const own = items.flatMap(
    ({ sampleId }) => samples.find(({ record }) => record.id === sampleId) ?? [],
  );
  // Neither α nor ω changes with an item's origin, so a minus reverses it on any range.
  const keyed = alignSamples(own, "correlation").columns.map((cells, i) =>
    items[i].reversed ? cells.map((answer) => -answer) : cells,
  );
  const found = yield* consistencySteps(keyed);
  if (isUnavailable(found)) {
    return { cells: ["—", "—", "—", "—", "—"], caution: `No α: ${found.unavailable}.` };
  }
  const { n, alpha, omega, heywood } = found;
  const { lower, upper } = alphaInterval(found, CONFIDENCE);
  const cells = [countCell(n), alpha, lower, upper];
  if (typeof omega !== "number") {
    return { cells: [...cells, "—"], caution: `No ω: ${omega.unavailable}.` };
  }
  return {
    cells: [...cells, omega],
    caution: heywood ? "Its ω rests on a Heywood case." : undefined,
  };
}

/** `samples` are those of the matrix. Null if no factor makes a scale. */
export function* scaleReliabilitySteps(
  study: FactorStudy,
  samples: readonly SampleColumn[],
): Generator<number, ScaleReliabilities | null> {
  const scales = factorScales({ sourceSampleIds: samples.map(({ record }) => record.id) }, study);
  const rows: Cell[][] = [];
  const notes = [
    `A scale has the variables whose largest loading, of ${showFixed(salientFrom(study.settings), 2)} or more, is on its factor. n counts the rows with all of them. α has Feldt’s 95% interval, and ω is McDonald’s total.`,
  ];
  for (const scale of scales) {
    const { cells, caution } = yield* reliabilityCells(scale, samples);
    rows.push([scale.title, countCell(scale.items.length), ...cells]);
    notes.push([`${scale.title}: ${scale.itemNames}.`, caution].filter(Boolean).join(" "));
  }
  const columns = ["Scale", "Items", "n", "α", "Lower", "Upper", "ω"];
  return rows.length > 0
    ? { table: tableOf("Reliability of the scales", columns, rows), notes }
    : null;
}
