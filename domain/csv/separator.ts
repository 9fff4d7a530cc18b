import { quoted } from "@/domain/numbers/token";
import { Refusal } from "@/domain/refusal";
import { isNumber } from "./cells";
import type { Separator } from "./options";
import { commonestWidth, isBlankRow, looseRows, occursIn, type Row } from "./rows";

/** How well one separator explains the top of a file. */
interface Trial {
  readonly separator: Separator;
  /** The rows that it splits and that hold a number. */
  readonly data: readonly Row[];
  readonly support: number;
  /** How many characters end up in numbers. */
  readonly coverage: number;
  /** The row just above the first number, unless that is blank. */
  readonly header: Row | null;
  readonly headerFits: boolean;
}

/** A separator is in the running if it explains this share of the rows that the best one does. */
const CONTENDER_SHARE = 0.6;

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
  const numbers = rows.map((row) => row.filter(isNumber));
  const data = rows.filter(
    (row, i) => numbers[i].length > 0 && (row.length > 1 || separator === "none"),
  );
  const above = rows[numbers.findIndex((found) => found.length > 0) - 1];
  const header = above && !isBlankRow(above) ? above : null;
  return {
    separator,
    data,
    support:
      separator === "spaces"
        ? longestRun(
            rows.filter((row) => !isBlankRow(row)),
            new Set(data),
          )
        : data.length,
    coverage: numbers.flat().join("").replace(/\D/g, "").length,
    header,
    headerFits: header?.length === commonestWidth(data),
  };
}

function ask(line: string, separator: string): never {
  throw new Refusal(
    `A row such as ${quoted(line)} can be one number or several columns. Choose the separator: One column or ${separator}.`,
  );
}

/** `36,7` on each line is one column with decimal commas, or two columns of whole numbers. */
function commaOrWhole(comma: Trial, whole: Trial): Separator {
  const { header, data } = comma;
  const example = data[0].join(",");
  if (header?.length === 1) {
    return "none";
  }
  // "Mass, g" may well be one heading.
  if (header && !header[1].startsWith(" ")) {
    return "comma";
  }
  const hasLeadingZero = data.some((row) => /^0\d/.test(row[1]));
  if (!header && (hasLeadingZero || whole.support > comma.support)) {
    return "none";
  }
  return ask(example, "Comma");
}

function spacesOrWhole(spaces: Trial, whole: Trial): Separator {
  if (whole.support > spaces.support || spaces.support === 0) {
    return "none";
  }
  const inDoubt = whole.support === spaces.support && spaces.header?.length === 1;
  return inDoubt ? ask(spaces.data[0].join(" "), "Spaces") : "spaces";
}

function bestMark(marks: readonly Trial[], whole: Trial, spaces: Trial): Trial | undefined {
  const most = Math.max(whole.support, spaces.support, ...marks.map(({ support }) => support));
  return marks
    .filter(
      ({ support, headerFits }) =>
        support > 0 &&
        (support >= CONTENDER_SHARE * most || (headerFits && whole.support === most)),
    )
    .sort((a, b) => Number(b.headerFits) - Number(a.headerFits) || b.coverage - a.coverage)[0];
}

/** Papa Parse's own guess splits `1,5;2,5` at the commas, and fails on titles and single columns. */
export function findSeparator(head: string): Separator {
  const [tab, semicolon, comma, spaces, whole] = (
    ["tab", "semicolon", "comma", "spaces", "none"] as const
  ).map((separator) => trySeparator(head, separator));
  const best = bestMark([tab, semicolon, comma], whole, spaces);
  if (!best) {
    const found = spacesOrWhole(spaces, whole);
    // Commas inside quotes show that commas separate, even with nothing to separate.
    return found === "none" && comma.support === 0 && /^"[^"]*\d,\d/m.test(head) ? "comma" : found;
  }
  if (best !== comma) {
    return best.separator;
  }
  const readWhole = whole.data.filter(([line]) => line.includes(",")).length;
  if (readWhole >= CONTENDER_SHARE * comma.support) {
    return commaOrWhole(comma, whole);
  }
  return !comma.headerFits &&
    spaces.support >= CONTENDER_SHARE * comma.support &&
    spaces.coverage > comma.coverage
    ? "spaces"
    : "comma";
}
