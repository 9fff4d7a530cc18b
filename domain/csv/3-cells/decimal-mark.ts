import type { DecimalMark } from "@/domain/numbers/token";
import type { Separator } from "@/domain/csv/options";
import { type Evidence, isNumeric, numberCount, type RawColumn } from "./raw-column";

export interface MarkChoice {
  readonly mark: DecimalMark;
  readonly takesOtherMark: boolean;
  /** A cell that reads two ways, where the file cannot settle which. */
  readonly unsettled?: string;
}

interface Context {
  /** The marks that the columns of numbers prove. */
  readonly proven: readonly DecimalMark[];
  readonly separator: Separator;
}

/** Files use semicolons because their decimal mark is the comma. */
const CUSTOMARY: Partial<Record<Separator, DecimalMark>> = { comma: "point", semicolon: "comma" };

function marksProvenBy(column: RawColumn): DecimalMark[] {
  const { point, comma, lists } = column.evidence;
  const hasCommas = comma !== undefined || 2 * lists > numberCount(column);
  return [...(point ? (["point"] as const) : []), ...(hasCommas ? (["comma"] as const) : [])];
}

/** For a column such as 1,234 and 2,345, whose own cells settle nothing. */
function markFromContext(
  { either = "", bare }: Evidence,
  { proven, separator }: Context,
): DecimalMark | undefined {
  const written = either.includes(",") ? "comma" : "point";
  const customary = CUSTOMARY[separator];
  // The file's one proven mark holds, unless the separator speaks for the other.
  if (proven.length > 0) {
    const expected = customary ?? (written === "point" && !bare ? "point" : proven[0]);
    return proven.length === 1 && [written, expected].includes(proven[0]) ? proven[0] : undefined;
  }
  // Between semicolons, 987 beside 1.234 suggests thousands.
  const isPoint = customary !== "comma" || bare === undefined;
  return written === "comma" ? customary : isPoint ? "point" : undefined;
}

/** For a column whose only commas are in cells such as 2,3, which may be a choice of answers. */
function markOfLists(column: RawColumn, { proven, separator }: Context): MarkChoice {
  const { point, list } = column.evidence;
  const isMost = marksProvenBy(column).includes("comma");
  if (separator !== "comma" && (isMost || point || !proven.includes("point"))) {
    return { mark: point ? "point" : "comma", takesOtherMark: true };
  }
  if (proven.includes("point")) {
    return { mark: "point", takesOtherMark: false };
  }
  return proven.includes("comma")
    ? { mark: "comma", takesOtherMark: true }
    : { mark: "point", takesOtherMark: false, unsettled: list };
}

function markOf(column: RawColumn, context: Context): MarkChoice {
  const { either, list, comma } = column.evidence;
  if (list && !comma && !either) {
    return markOfLists(column, context);
  }
  const own = marksProvenBy(column);
  if (!either) {
    return { mark: own[0] ?? column.reading.mark, takesOtherMark: true };
  }
  const mark =
    own.length === 1 ? own[0] : own.length === 0 && markFromContext(column.evidence, context);
  return mark
    ? { mark, takesOtherMark: true }
    : { mark: "point", takesOtherMark: true, unsettled: either };
}

/** Each column's decimal mark. Columns of text or addresses have no say in the others'. */
export function columnMarks(columns: readonly RawColumn[], separator: Separator): MarkChoice[] {
  const proven = [...new Set(columns.filter(isNumeric).flatMap(marksProvenBy))];
  return columns.map((column) => {
    const choice = markOf(column, { proven, separator });
    return isNumeric(column) ? choice : { ...choice, unsettled: undefined };
  });
}
