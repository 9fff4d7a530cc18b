import { isNumber, isWord } from "@/domain/csv/3-cells/cells";
import { type Line, SPOILED_VALUE } from "./head-lines";
import { labelEvidence } from "./labels";
import { numberedHeader, type Verdict } from "./numbered-header";
import { namesGiven } from "./text-header";

/** The first line with numbers that belongs to the table, by its place among the lines. */
export interface TableStart {
  readonly place: number;
  readonly verdict: Verdict;
  /** A text line whose role is in doubt: the lines above it may be data, or settings. */
  readonly doubtful?: Line;
}

const hasNumber = ({ numeric }: Line): boolean => numeric.length > 0;
const startsWithWord = ({ cells }: Line): boolean => isWord(cells[0]);

function isHeadedFully(lines: readonly Line[], first: number): boolean {
  const { numeric, filled } = lines[first];
  return lines
    .slice(Math.max(0, first - 3), first)
    .some((line) => namesGiven(line, numeric) === numeric.length && 2 * line.filled > filled);
}

/** Keys and values, under a wider header or above a column of numbers that they would not fit. */
function areSettings(above: readonly Line[], heading: Line, next: Line): boolean {
  const settings = above.filter(hasNumber);
  const isWider =
    above.every(({ filled }) => filled < heading.filled) && next.filled > settings[0].filled;
  return settings.every(startsWithWord) && (isWider || isNumber(next.cells[0]));
}

/** Whether the numbers from `first` to the text line `at` are settings, such as "Rate,100". */
function endsSettings(lines: readonly Line[], first: number, at: number): Verdict {
  const next = lines.slice(at).find(hasNumber);
  const heading = lines[at];
  if (!next || namesGiven(heading, next.numeric) === 0) {
    return "data";
  }
  const settings = lines.slice(first, at).filter(hasNumber);
  const isHeaded = isHeadedFully(lines, first);
  const label = labelEvidence(heading.cells, [next.cells]) ?? 0;
  if (label < 0 || (isHeaded && settings[0].numeric.length > 1)) {
    return "data";
  }
  if (areSettings(lines.slice(0, at), heading, next)) {
    return "header";
  }
  const isPartial = namesGiven(heading, next.numeric) < next.numeric.length;
  return isHeaded || isPartial
    ? "data"
    : amongHeaderless({ settings, next, afterBlank: heading.afterBlank });
}

function amongHeaderless(found: { settings: Line[]; next: Line; afterBlank: boolean }): Verdict {
  const { settings, next, afterBlank } = found;
  if (settings.every(({ numeric }) => String(numeric) !== String(next.numeric))) {
    return "header";
  }
  if (!settings.every(startsWithWord)) {
    return "data";
  }
  return settings.length === 1 || (afterBlank && settings.length < 4) ? "header" : "doubtful";
}

/** Narrow lines of settings may stand above a header of numbers, or above bare numbers. */
function pastNarrowLines(lines: readonly Line[], first: number): TableStart | undefined {
  const isSetting = (line: Line): boolean =>
    startsWithWord(line) && line.filled <= 2 && !SPOILED_VALUE.test(line.cells[0]);
  const place = lines.findIndex((line, at) => at >= first && !isSetting(line));
  if (place <= first || !hasNumber(lines[place])) {
    return undefined;
  }
  const verdict = numberedHeader(lines[place], lines.slice(place + 1));
  const areBare = lines.slice(place).every(({ cells }) => isNumber(cells[0]));
  const isApart = areBare && lines.length - place > place - first;
  return verdict !== "data" || isApart ? { place, verdict } : undefined;
}

function pastSettings(lines: readonly Line[], first: number): TableStart | undefined {
  const texts = [...lines.keys()].filter((at) => at > first && !hasNumber(lines[at]));
  for (const at of texts.slice(0, 60)) {
    const verdict = endsSettings(lines, first, at);
    if (verdict !== "data") {
      const start = tableStart(lines.slice(at));
      const doubtful = verdict === "doubtful" ? lines[at] : start.doubtful;
      return { ...start, place: at + start.place, doubtful };
    }
  }
  return undefined;
}

export function tableStart(lines: readonly Line[]): TableStart {
  const first = lines.findIndex(hasNumber);
  if (first < 0) {
    return { place: lines.length, verdict: "data" };
  }
  const later = pastSettings(lines, first);
  if (later) {
    return later;
  }
  if (!isHeadedFully(lines, first)) {
    const verdict = (): Verdict => numberedHeader(lines[first], lines.slice(first + 1));
    return pastNarrowLines(lines, first) ?? { place: first, verdict: verdict() };
  }
  const isNarrow = lines.slice(0, first).every(({ filled }) => filled <= 2);
  const narrow = isNarrow ? pastNarrowLines(lines, first) : undefined;
  return narrow?.verdict === "header" ? narrow : { place: first, verdict: "data" };
}
