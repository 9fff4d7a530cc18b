import { type DecimalMark, quoted } from "@/domain/numbers/token";
import { Refusal } from "@/domain/refusal";
import type { ValuesByMark } from "./cells";
import type { Separator } from "./options";

/** One example of each kind of cell that a column holds. */
export interface Evidence {
  /** Reads with that mark alone: 1.5, or 1,5. */
  point?: string;
  comma?: string;
  /** Reads with either mark: 1.234, or 1,234. */
  either?: string;
  /** Has no mark. */
  bare?: string;
}

export function noteCell(evidence: Evidence, cell: string, { point, comma }: ValuesByMark): void {
  if (Number.isNaN(comma)) {
    evidence.point ??= cell;
  } else if (Number.isNaN(point)) {
    evidence.comma ??= cell;
  } else if (point === comma) {
    evidence.bare ??= cell;
  } else if (!evidence.either?.includes(",")) {
    evidence.either = cell;
  }
}

/** Files use semicolons because their decimal mark is the comma. */
const CUSTOMARY: Partial<Record<Separator, DecimalMark>> = { comma: "point", semicolon: "comma" };

function provenMarks(columns: readonly Evidence[]): DecimalMark[] {
  return (["point", "comma"] as const).filter((mark) => columns.some((column) => column[mark]));
}

/** For a column whose own cells settle nothing, such as 1,234 and 2,345. */
function markFromContext(
  { either = "", bare }: Evidence,
  inFile: DecimalMark[],
  separator: Separator,
): DecimalMark | undefined {
  const written = either.includes(",") ? "comma" : "point";
  const customary = CUSTOMARY[separator];
  if (inFile.length > 1) {
    return undefined;
  }
  if (inFile.length === 1) {
    return inFile[0] === written || customary !== written ? inFile[0] : undefined;
  }
  if (written === "comma") {
    return customary;
  }
  // Between semicolons, 987 beside 1.234 suggests thousands.
  return customary === "comma" && bare !== undefined ? undefined : "point";
}

/** Each column's decimal mark, or undefined where the file cannot settle it. */
export function columnMarks(
  columns: readonly Evidence[],
  separator: Separator,
): (DecimalMark | undefined)[] {
  const inFile = provenMarks(columns);
  return columns.map((column) => {
    const own = provenMarks([column]);
    if (!column.either) {
      return own[0] ?? inFile[0] ?? "point";
    }
    if (own.length > 0) {
      return own.length === 1 ? own[0] : undefined;
    }
    return markFromContext(column, inFile, separator);
  });
}

export function markQuestion(name: string, { either = "" }: Evidence): Refusal {
  return new Refusal(
    `${quoted(either.trim())} in column ${quoted(name)} can be a decimal or thousands. Choose the decimal mark: Point or Comma.`,
  );
}
