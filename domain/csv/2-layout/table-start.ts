import { isNumber, isWord } from "@/domain/csv/3-cells/cells";
import { hasNumber, isLabelLike, type Line, SPOILED_VALUE } from "./head-lines";
import { numberedHeader, type Verdict, verdictBy } from "./numbered-header";
import { cellsIn, namesGiven } from "./text-header";

/** The first line with numbers that belongs to the table, by its place among the lines. */
export interface TableStart {
  readonly place: number;
  readonly verdict: Verdict;
  /** A text line whose role is in doubt: the lines above it may be data, or settings. */
  readonly doubtful?: Line;
}

const MOST_HEADINGS_TRIED = 60;

const startsWithWord = ({ cells }: Line): boolean => isWord(cells[0]);

function isHeaded(lines: readonly Line[], first: number): boolean {
  const { numeric, filled } = lines[first];
  return lines
    .slice(Math.max(0, first - 3), first)
    .some((line) => cellsIn(line, numeric).length === numeric.length && 2 * line.filled > filled);
}

function mayHead(heading: Line, next: Line): boolean {
  return (
    namesGiven(heading, next.numeric) > 0 &&
    2 * heading.filled > next.filled &&
    !isLabelLike(heading.cells[0], [next.cells[0]])
  );
}

/** Whether the text line `at` is the header, and the numbers above it settings such as "Rate,100". */
function endsSettings(lines: readonly Line[], first: number, at: number): Verdict {
  const [heading, next] = [lines[at], lines.slice(at).find(hasNumber)];
  const settings = lines.slice(first, at).filter(hasNumber);
  const hasHeader = isHeaded(lines, first);
  if (!next || !mayHead(heading, next) || (hasHeader && settings[0].numeric.length > 1)) {
    return "data";
  }
  const areKeyed = settings.every(startsWithWord);
  const isWider = lines.slice(0, at).every(({ filled }) => filled < heading.filled);
  const isOnly = !hasHeader && namesGiven(heading, next.numeric) === next.numeric.length;
  const areUnlike = settings.every(({ numeric }) => String(numeric) !== String(next.numeric));
  return verdictBy(
    [
      [areKeyed, isNumber(next.cells[0])],
      [areKeyed, isWider, next.filled > settings[0].filled],
      [isOnly, areUnlike],
      [isOnly, areKeyed, settings.length < (heading.afterBlank ? 4 : 2)],
    ],
    [[isOnly, areKeyed]],
  );
}

/** Narrow lines of settings may stand above a header of numbers, or above bare numbers. */
function pastNarrowLines(lines: readonly Line[], first: number): TableStart | undefined {
  const isSetting = (line: Line): boolean =>
    startsWithWord(line) && line.filled <= 2 && !SPOILED_VALUE.test(line.cells[0]);
  const place = lines.findIndex((line, at) => (at < first ? line.filled > 2 : !isSetting(line)));
  if (place <= first || !hasNumber(lines[place])) {
    return undefined;
  }
  const verdict = numberedHeader(lines[place], lines.slice(place + 1));
  const isApart =
    lines.length - place > place - first &&
    lines.slice(place).every(({ cells }) => isNumber(cells[0]));
  const isStart = !isHeaded(lines, first) && (verdict === "doubtful" || isApart);
  return verdict === "header" || isStart ? { place, verdict } : undefined;
}

export function tableStart(lines: readonly Line[]): TableStart {
  const first = lines.findIndex(hasNumber);
  if (first < 0) {
    return { place: lines.length, verdict: "data" };
  }
  const texts = [...lines.keys()].filter((at) => at > first && !hasNumber(lines[at]));
  for (const at of texts.slice(0, MOST_HEADINGS_TRIED)) {
    const verdict = endsSettings(lines, first, at);
    if (verdict !== "data") {
      const start = tableStart(lines.slice(at));
      const doubtful = verdict === "doubtful" ? lines[at] : start.doubtful;
      return { ...start, place: at + start.place, doubtful };
    }
  }
  const rest = lines.slice(first + 1);
  const verdict = isHeaded(lines, first) ? "data" : numberedHeader(lines[first], rest);
  return pastNarrowLines(lines, first) ?? { place: first, verdict };
}
