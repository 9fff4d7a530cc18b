import { chartSpecSchema } from "@/domain/charts/chart-spec";
import { OUT_OF_RANGE } from "@/domain/numbers/display";

type Fields = Record<string, unknown>;

/** Release 1.1.0 wrote a limit that overflowed as an open end, beside one with no format. */
const OVERFLOWED_LIMIT = "none";

const isFields = (json: unknown): json is Fields => typeof json === "object" && json !== null;
const hasLostFormat = (json: unknown): boolean => isFields(json) && json.format === null;

/** For lists of cells, to any depth, and for tables. */
function mendCells(json: unknown): unknown {
  if (Array.isArray(json)) {
    const hasOverflowed = json.some(hasLostFormat);
    return json.map((cell) =>
      hasOverflowed && cell === OVERFLOWED_LIMIT ? OUT_OF_RANGE : mendCells(cell),
    );
  }
  if (!isFields(json)) {
    return json === null ? OUT_OF_RANGE : json;
  }
  if ("rows" in json) {
    return { ...json, rows: mendCells(json.rows) };
  }
  if (json.value === null) {
    return OUT_OF_RANGE;
  }
  return hasLostFormat(json) ? { ...json, format: 0 } : json;
}

const holdsNull = (json: unknown): boolean =>
  isFields(json) ? Object.values(json).some(holdsNull) : json === null;

/** An interval's open end is null by design, so the schema has the last word. */
const hasLostPoint = (chart: unknown): boolean =>
  holdsNull(chart) && !chartSpecSchema.safeParse(chart).success;

/**
 * JSON writes null for a number that is not finite. In a stored report such a figure reads "out of
 * range", a chart that needs it is left out, and the rest opens.
 */
export function mendLostNumbers(report: unknown): unknown {
  if (!isFields(report) || !Array.isArray(report.charts)) {
    return report;
  }
  const parts = ["params", "headline", "tables", "caution"].filter((part) => part in report);
  return {
    ...report,
    ...Object.fromEntries(parts.map((part) => [part, mendCells(report[part])])),
    charts: report.charts.filter((chart) => !hasLostPoint(chart)),
  };
}
