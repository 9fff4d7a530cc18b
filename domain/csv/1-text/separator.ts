import { isNumber } from "@/domain/csv/3-cells/cells";
import type { Separator } from "@/domain/csv/options";
import { type Doubt, separatorDoubt } from "@/domain/csv/6-preview/questions";
import { commonestWidth, isBlankRow, looseRows, occursIn, type Row } from "./rows";
import { writtenNumber } from "@/domain/csv/3-cells/written-number";

export interface SeparatorGuess {
  readonly separator: Separator;
  readonly doubt?: Doubt;
}

/** How well one separator explains the top of a file. */
interface Trial {
  readonly separator: Separator;
  readonly rows: readonly Row[];
  /** The rows that it splits and that hold a number. */
  readonly data: readonly Row[];
  readonly support: number;
  /** The row just above the first number, unless that is blank. */
  readonly header: Row | null;
  readonly headerFits: boolean;
}

/** A separator is in the running if it explains this share of the rows that the best one does. */
const CONTENDER_SHARE = 0.6;
const CELLS_TRIED = 24;

const holdsNumber = (cell: string): boolean => isNumber(cell) || writtenNumber(cell) !== null;

/** Spaces split any sentence, so only an unbroken run of rows of one width counts for them. */
function longestRun(rows: readonly Row[], data: ReadonlySet<Row>): number {
  let longest = 0;
  let run = 0;
  rows.forEach((row, i) => {
    run = data.has(row) ? (rows[i - 1]?.length === row.length ? run : 0) + 1 : 0;
    longest = Math.max(longest, run);
  });
  return longest;
}

function trySeparator(head: string, separator: Separator): Trial {
  const rows = occursIn(head, separator) ? looseRows(head, separator) : [];
  const numbered = rows.filter((row) => row.slice(0, CELLS_TRIED).some(holdsNumber));
  const data = numbered.filter((row) => row.length > 1 || separator === "none");
  const above = rows[rows.indexOf(numbered[0]) - 1];
  const header = above && !isBlankRow(above) ? above : null;
  const filled = (): Row[] => rows.filter((row) => !isBlankRow(row));
  return {
    separator,
    rows,
    data,
    support: separator === "spaces" ? longestRun(filled(), new Set(data)) : data.length,
    header,
    headerFits: header?.length === commonestWidth(data),
  };
}

/** How many digits end up in numbers. */
function coverage({ data }: Trial): number {
  const cells = data.slice(0, 40).flatMap((row) => row.slice(0, CELLS_TRIED).filter(holdsNumber));
  return cells.join("").replace(/\D/g, "").length;
}

function ask(line: string, other: Separator): SeparatorGuess {
  return { separator: "none", doubt: separatorDoubt(line, ["none", other]) };
}

/** `36,7` on each line is one column with decimal commas, or two columns of whole numbers. */
function commaOrWhole(comma: Trial, whole: Trial): SeparatorGuess {
  const { header, data } = comma;
  if (header?.length === 1) {
    return { separator: "none" };
  }
  // "Mass, g" may well be one heading.
  if (header && !header[1].startsWith(" ")) {
    return { separator: "comma" };
  }
  const hasLeadingZero = data.some((row) => /^0\d/.test(row[1]));
  if (!header && (hasLeadingZero || whole.support > comma.support)) {
    return { separator: "none" };
  }
  return ask(data[0].join(","), "comma");
}

function spacesOrWhole(spaces: Trial, whole: Trial): SeparatorGuess {
  if (whole.support > spaces.support || spaces.support === 0) {
    return { separator: "none" };
  }
  if (whole.support < spaces.support) {
    return { separator: "spaces" };
  }
  const units = new Set(whole.data.map(([line]) => writtenNumber(line)?.unit));
  const isBare = whole.data.every(([line]) => isNumber(line));
  if (!isBare && (units.size === 1 || spaces.header?.length === 1)) {
    return { separator: "none" };
  }
  const isTable = isBare ? spaces.header?.length !== 1 : spaces.headerFits;
  return isTable ? { separator: "spaces" } : ask(spaces.data[0].join(" "), "spaces");
}

function bestMark(marks: readonly Trial[], whole: Trial, spaces: Trial): Trial | undefined {
  const most = Math.max(whole.support, spaces.support, ...marks.map(({ support }) => support));
  return marks
    .filter(
      ({ support, headerFits }) =>
        support > 0 &&
        (support >= CONTENDER_SHARE * most || (headerFits && whole.support === most)),
    )
    .sort((a, b) => Number(b.headerFits) - Number(a.headerFits) || coverage(b) - coverage(a))[0];
}

/** For a table with no number in sight. */
function splittingMost(marks: readonly Trial[]): Trial | undefined {
  return marks.find(({ rows }) => commonestWidth(rows.filter((row) => !isBlankRow(row))) > 1);
}

function commaOrOther(comma: Trial, whole: Trial, spaces: Trial): SeparatorGuess {
  const readWhole = whole.data.filter(
    ([line]) => line.includes(",") && !writtenNumber(line)?.isLabelled,
  );
  if (readWhole.length >= CONTENDER_SHARE * comma.support) {
    return commaOrWhole(comma, whole);
  }
  const isSpaces =
    !comma.headerFits &&
    spaces.support >= CONTENDER_SHARE * comma.support &&
    coverage(spaces) > coverage(comma);
  return { separator: isSpaces ? "spaces" : "comma" };
}

/** Papa Parse's own guess splits `1,5;2,5` at the commas, and fails on titles and single columns. */
export function guessSeparator(head: string): SeparatorGuess {
  const trials = (["tab", "semicolon", "pipe", "comma", "spaces", "none"] as const).map(
    (separator) => trySeparator(head, separator),
  );
  const [comma, spaces, whole] = trials.slice(3);
  const best = bestMark(trials.slice(0, 4), whole, spaces);
  if (best) {
    return best === comma ? commaOrOther(comma, whole, spaces) : { separator: best.separator };
  }
  const textual = whole.support === 0 ? splittingMost(trials.slice(0, 4)) : undefined;
  const guess = textual ? { separator: textual.separator } : spacesOrWhole(spaces, whole);
  // Commas inside quotes show that commas separate, even with nothing to separate.
  const isQuoted = guess.separator === "none" && comma.support === 0 && /^"[^"]*\d,\d/m.test(head);
  return isQuoted ? { separator: "comma" } : guess;
}
