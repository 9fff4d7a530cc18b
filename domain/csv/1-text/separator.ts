import { isNumber } from "@/domain/csv/3-cells/cells";
import { DELIMITERS, type Separator } from "@/domain/csv/options";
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

function trySeparator(head: string, separator: Separator): Trial {
  const rows = occursIn(head, separator) ? looseRows(head, separator) : [];
  const numbered = rows.filter((row) => row.slice(0, CELLS_TRIED).some(holdsNumber));
  const data = numbered.filter((row) => row.length > 1 || separator === "none");
  const above = rows[rows.indexOf(numbered[0]) - 1];
  const header = above && !isBlankRow(above) ? above : null;
  // Spaces split any sentence, so only the rows of the usual width count for them.
  const width = commonestWidth(numbered);
  const support = data.filter((row) => separator !== "spaces" || row.length === width).length;
  return { separator, data, support, header, headerFits: header?.length === commonestWidth(data) };
}

/** How many digits end up in numbers. */
function coverage({ data }: Trial): number {
  const cells = data.slice(0, 40).flatMap((row) => row.slice(0, CELLS_TRIED).filter(holdsNumber));
  return cells.join("").replace(/\D/g, "").length;
}

/** `36,7` or `100 200` on each line is one column or two. Only a header settles which. */
function splitOrWhole({ separator, header, headerFits, data }: Trial): SeparatorGuess {
  if (header?.length === 1) {
    return { separator: "none" };
  }
  // "Mass, g" may well be one heading.
  if (headerFits && !header?.[1].startsWith(" ")) {
    return { separator };
  }
  const line = data[0].join(DELIMITERS[separator]);
  const choices: Separator[] = separator === "comma" ? ["none", "comma"] : ["spaces", "none"];
  return { separator: choices[0], doubt: separatorDoubt(line, choices) };
}

function spacesOrWhole(spaces: Trial, whole: Trial): SeparatorGuess {
  if (whole.support < spaces.support) {
    return { separator: "spaces" };
  }
  const units = new Set(whole.data.map(([line]) => writtenNumber(line)?.unit));
  const hasOneUnit = units.size === 1 && !whole.data.every(([line]) => isNumber(line));
  return whole.support > spaces.support || hasOneUnit
    ? { separator: "none" }
    : splitOrWhole(spaces);
}

/** Papa Parse's own guess splits `1,5;2,5` at the commas, and fails on titles and single columns. */
export function guessSeparator(head: string): SeparatorGuess {
  const trials = (["tab", "semicolon", "pipe", "comma", "spaces", "none"] as const).map(
    (separator) => trySeparator(head, separator),
  );
  const [comma, spaces, whole] = trials.slice(3);
  const most = Math.max(...trials.map(({ support }) => support));
  const contends = ({ support, headerFits }: Trial): boolean =>
    (support > 0 && support >= CONTENDER_SHARE * most) || (headerFits && whole.support === most);
  const [best] = trials
    .slice(0, 4)
    .filter(contends)
    .sort((a, b) => Number(b.headerFits) - Number(a.headerFits) || coverage(b) - coverage(a));
  if (!best) {
    // Commas inside quotes show that commas separate, even with nothing to separate.
    const isQuoted = whole.support === most && /^"[^"]*\d,\d/m.test(head);
    return most === 0 || isQuoted ? { separator: "comma" } : spacesOrWhole(spaces, whole);
  }
  if (best !== comma) {
    return { separator: best.separator };
  }
  const unsplit = whole.data.filter(
    ([line]) => line.includes(",") && !writtenNumber(line)?.isLabelled,
  );
  if (unsplit.length >= CONTENDER_SHARE * comma.support) {
    return splitOrWhole(comma);
  }
  const isSpaces = !comma.headerFits && contends(spaces) && coverage(spaces) > coverage(comma);
  return { separator: isSpaces ? "spaces" : "comma" };
}
