import { counted, showCount, showLevel } from "@/domain/numbers/display";
import { byPositionFact, excludedFact, selectionPhrases } from "@/domain/reports/qualifiers";
import { type Cell, countCell, fixedCell, type Report, tableOf } from "@/domain/reports/report";
import { alphaInterval, type Outcome } from "@/math";

import { rangeText } from "./scale-score";
import { commonTableId, type ScaleStudy, type StudiedItem } from "./scale-study";

export interface ItemFigures {
  readonly id: string;
  readonly itemRest: Cell;
  readonly alphaWithout: Cell;
  readonly isOpposed: boolean;
}

export interface ScaleResult {
  readonly alpha: Cell;
  readonly interval: readonly Cell[];
  readonly omega: Cell;
  readonly rows: string;
  readonly items: readonly ItemFigures[];
  /** Names the items that run against the rest; null if none does. */
  readonly opposition: string | null;
  /** Those items are all reversed, so the reversal is the slip, and not the lack of one. */
  readonly isMisreversed: boolean;
  readonly cautions: readonly string[];
  /** To copy. */
  readonly line: readonly Cell[];
  readonly report: Report;
}

const METHOD =
  "α is Cronbach’s raw one, with Feldt’s interval. ω is McDonald’s total, from one maximum-likelihood factor. Both use the complete rows.";
/** Answers from 1 to 5 span this share of those from 1 to 7. */
const NARROW_UP_TO = 2 / 3;

const namesOf = (items: readonly StudiedItem[]): string =>
  items.map(({ record }) => record.name).join(", ");

const figure = (outcome: Outcome<number>): Cell =>
  typeof outcome === "number" ? fixedCell(outcome) : `none (${outcome.unavailable})`;

function oppositionOf({ items, consistency: { opposed } }: ScaleStudy): string | null {
  const names = namesOf(opposed.map((i) => items[i]));
  return opposed.length === 0
    ? null
    : `${names} ${opposed.length === 1 ? "runs" : "run"} against the rest`;
}

function rangeCaution({ items }: ScaleStudy): string | false {
  const varying = items.flatMap(({ record: { name }, range }) =>
    range && range.min < range.max ? { name, ...range } : [],
  );
  const whole =
    Math.max(...varying.map(({ max }) => max)) - Math.min(...varying.map(({ min }) => min));
  varying.sort((a, b) => a.max - a.min - (b.max - b.min));
  const [narrowest, ...others] = varying;
  const distance = ({ min, max }: typeof narrowest): number =>
    Math.abs(min - narrowest.min) + Math.abs(max - narrowest.max);
  const [farthest] = others.sort((a, b) => distance(b) - distance(a));
  return (
    others.length > 0 &&
    (narrowest.max - narrowest.min) / whole <= NARROW_UP_TO &&
    `The items’ ranges differ: ${narrowest.name} has ${rangeText(narrowest)}, and ${farthest.name} has ${rangeText(farthest)}. If they were asked on different scales, the wider ones weigh more, and one range cannot reverse them all.`
  );
}

function cautionsOf(study: ScaleStudy): string[] {
  const { alpha, constant, heywood } = study.consistency;
  const unvarying = namesOf(constant.map((i) => study.items[i]));
  return [
    alpha < 0 && "A negative α is no reliability: as they stand, the items disagree on average.",
    unvarying && `Every complete row has the same answer to ${unvarying}, which only lowers α.`,
    rangeCaution(study),
    heywood && "ω is uncertain: its factor leaves an item no variance of its own (a Heywood case).",
  ].filter((caution) => typeof caution === "string" && caution !== "") as string[];
}

function selectionFacts({ items, excluded }: ScaleStudy): Report["params"] {
  const isByPosition = commonTableId(items.map(({ record }) => record)) === null;
  return [...byPositionFact(isByPosition), ...excludedFact(excluded)];
}

function itemFigures({ items, consistency }: ScaleStudy): ItemFigures[] {
  return items.map(({ record: { id } }, i) => ({
    id,
    itemRest: figure(consistency.itemRest[i]),
    alphaWithout: figure(consistency.alphaIfDropped[i]),
    isOpposed: consistency.opposed.includes(i),
  }));
}

export function scaleResult(study: ScaleStudy, confidence: number, name?: string): ScaleResult {
  const { consistency, rowCount } = study;
  const { lower, upper } = alphaInterval(consistency, confidence);
  const [alpha, omega] = [consistency.alpha, consistency.omega].map(figure);
  const level = showLevel(confidence);
  const interval = [`${level} CI [`, fixedCell(lower), ", ", fixedCell(upper), "]"];
  const items = itemFigures(study);
  const opposition = oppositionOf(study);
  const cautions = cautionsOf(study);
  const reversed = namesOf(study.items.filter((item) => item.reversed));
  const selection = selectionFacts(study);
  const rows = `${showCount(consistency.n)} of ${counted(rowCount, "row")} complete`;
  const isMisreversed = consistency.opposed.every((i) => study.items[i].reversed);
  const warning = opposition
    ? [`${opposition}, which may be a ${isMisreversed ? "mistaken" : "forgotten"} reversal.`]
    : [];
  const report: Report = {
    kind: "scale",
    title: name ? `Reliability of ${name}` : "Reliability",
    sources: study.items.map(({ record }) => ({ label: "Item", name: record.name })),
    settings: { confidence },
    params: [
      ["n", countCell(consistency.n)],
      ["Of rows", countCell(rowCount)],
      ["Reversed", reversed ? `${reversed}, on ${rangeText(study.range)}` : "none"],
      ...selection,
      ["Confidence", level],
    ],
    headline: ["α = ", alpha, ", ", ...interval, opposition ? `; ${opposition}` : ""],
    tables: [
      tableOf(
        `Reliability, with a ${level} interval`,
        ["Coefficient", "Estimate", "Lower", "Upper"],
        [
          ["Cronbach’s α", alpha, fixedCell(lower), fixedCell(upper)],
          ["McDonald’s ω", omega, "", ""],
        ],
      ),
      tableOf(
        "Items",
        ["Item", "Item–rest r", "α without it"],
        study.items.map((item, i) => [
          item.record.name + (item.reversed ? " (reversed)" : ""),
          items[i].itemRest,
          items[i].alphaWithout,
        ]),
      ),
    ],
    charts: [],
    notes: [...warning, ...cautions, METHOD],
  };
  const line = [
    ...["Cronbach’s α = ", alpha, ", ", ...interval],
    ...(typeof omega === "string" ? [] : [", ω = ", omega]),
    `, ${counted(items.length, "item")}, n = ${showCount(consistency.n)}`,
    ...selectionPhrases(selection),
    [".", ...warning, ...cautions].join(" "),
  ];
  const basis = [rows, ...selectionPhrases(selection)].join("");
  return {
    alpha,
    interval,
    omega,
    rows: basis,
    items,
    opposition,
    isMisreversed,
    cautions,
    line,
    report,
  };
}
