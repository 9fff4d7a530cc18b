export const OUT_OF_RANGE = "out of range";
export const SMALLEST_P = 1e-300;

const PLAIN_FROM = -4;
const PLAIN_BELOW = 15;
const DOUBLE_DIGITS = 17;

function exponentOf(value: number): number {
  return Number(value.toExponential().split("e")[1]);
}

function isPlain(value: number): boolean {
  return exponentOf(value) >= PLAIN_FROM && exponentOf(value) < PLAIN_BELOW;
}

/** Exactly `decimals` places, and no minus on a zero. */
export function showFixed(value: number, decimals: number): string {
  const text = value.toFixed(decimals);
  return Number(text) === 0 ? text.replace("-", "") : text;
}

/**
 * At least `decimals` places and 3 significant digits. With a `resolution`, such as an interval's
 * margin, also enough places to show 2 digits of that.
 */
export function showFigure(value: number, decimals: number, resolution: number = 0): string {
  if (!Number.isFinite(value)) {
    return OUT_OF_RANGE;
  }
  if (value === 0) {
    return showFixed(0, decimals);
  }
  const exponent = exponentOf(value);
  const needed = Math.max(3, resolution > 0 ? exponent - exponentOf(resolution) + 2 : 0);
  if (!isPlain(value)) {
    const digits = Math.min(Math.max(needed, decimals), DOUBLE_DIGITS);
    return value.toExponential(digits - 1).replace("e+", "e");
  }
  const places = Math.max(decimals, needed - 1 - exponent);
  return value.toFixed(Math.min(places, DOUBLE_DIGITS - 1 - exponent));
}

/** A figure that is read against others, such as a limit or a margin. */
export interface ResolvedFigure {
  readonly value: number;
  /** It takes the notation of this, the largest of them. */
  readonly size?: number;
}

/**
 * One of the figures on a line, which share their decimals: enough for 3 digits of the largest, and
 * for 2 of the smallest and of `resolution`.
 */
export function showAmong(
  { value, size = value }: ResolvedFigure,
  decimals: number,
  { line, resolution }: { line: readonly ResolvedFigure[]; resolution: number },
): string {
  if (!isPlain(size)) {
    const digits = Math.max(3, resolution > 0 ? exponentOf(value) - exponentOf(resolution) + 2 : 0);
    return value !== 0 && isPlain(value)
      ? value.toExponential(Math.min(digits, DOUBLE_DIGITS) - 1).replace("e+", "e")
      : showFigure(value, decimals, resolution);
  }
  const exponents = line
    .filter((one) => one.value !== 0 && isPlain(one.size ?? one.value))
    .map((one) => exponentOf(one.value));
  if (exponents.length === 0) {
    return showFixed(0, decimals);
  }
  const largest = Math.max(...exponents);
  const finest = Math.min(...exponents, resolution > 0 ? exponentOf(resolution) : Infinity);
  const places = Math.max(decimals, 2 - largest, 1 - finest);
  return showFixed(value, Math.min(places, DOUBLE_DIGITS - 1 - largest));
}

export function showSignificant(value: number, digits: number): string {
  if (value === 0) {
    return "0";
  }
  const text =
    exponentOf(value) < PLAIN_FROM ? value.toExponential(digits - 1) : value.toPrecision(digits);
  return text.replace("e+", "e");
}

/** As journals print a correlation or a loading: ".89", "−.05". */
export function journalFigure(value: number, decimals: number = 2): string {
  return showFixed(value, decimals)
    .replace(/^(-?)0\./, "$1.")
    .replace("-", "−");
}

export function showCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ",");
}

export function counted(count: number, one: string, many: string = `${one}s`): string {
  return `${showCount(count)} ${count === 1 ? one : many}`;
}

export function showLevel(confidence: number): string {
  return `${Number((confidence * 100).toPrecision(12))}%`;
}

let timeFormat: Intl.DateTimeFormat | undefined;

export function showTime(isoTime: string): string {
  timeFormat ??= new Intl.DateTimeFormat(undefined, {
    year: "numeric",
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
  });
  return timeFormat.format(new Date(isoTime));
}

/** For chart labels: 3 digits, or as many as `resolution` needs, with no trailing zeros. */
export function showBrief(value: number, resolution: number): string {
  return showFigure(value, 0, resolution).replace(/(\.\d*?)0+$/, (_, kept: string) =>
    kept.replace(/\.$/, ""),
  );
}

export function showAlpha(alpha: number): string {
  return alpha.toFixed(2);
}

/** No-break spaces keep each label with its figure. */
export function showExtremes({ min, max }: Readonly<Record<"min" | "max", number>>): string {
  return `min\u00a0${min} · max\u00a0${max}`;
}

export function showRange(range: Readonly<Record<"n" | "min" | "max", number>>): string {
  return `n\u00a0${showCount(range.n)} · ${showExtremes(range)}`;
}

export function showSampleSize({
  n,
  excluded,
}: {
  n: number;
  excluded: readonly number[];
}): string {
  return (
    counted(n - excluded.length, "value") +
    (excluded.length > 0 ? `, ${showCount(excluded.length)} excluded` : "")
  );
}
