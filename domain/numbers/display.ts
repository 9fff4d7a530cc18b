export const OUT_OF_RANGE = "out of range";
export const SMALLEST_P = 1e-300;

const PLAIN_FROM = -4;
const PLAIN_BELOW = 15;
const DOUBLE_DIGITS = 17;

function exponentOf(value: number): number {
  return Number(value.toExponential().split("e")[1]);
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
  if (exponent < PLAIN_FROM || exponent >= PLAIN_BELOW) {
    const digits = Math.min(Math.max(needed, decimals), DOUBLE_DIGITS);
    return value.toExponential(digits - 1).replace("e+", "e");
  }
  const places = Math.max(decimals, needed - 1 - exponent);
  return value.toFixed(Math.min(places, DOUBLE_DIGITS - 1 - exponent));
}

/** One of a pair of limits, in the notation of `size`, the larger of the two. */
export function showLimit(
  value: number,
  decimals: number,
  { resolution, size }: { resolution: number; size: number },
): string {
  const isPlain = (x: number): boolean =>
    exponentOf(x) >= PLAIN_FROM && exponentOf(x) < PLAIN_BELOW;
  if (value === 0 || isPlain(value) === isPlain(size)) {
    return showFigure(value, decimals, resolution);
  }
  const digits = Math.max(3, resolution > 0 ? exponentOf(value) - exponentOf(resolution) + 2 : 0);
  return isPlain(size)
    ? showFixed(
        value,
        Math.min(digits - 1 - exponentOf(value), DOUBLE_DIGITS - 1 - exponentOf(size)),
      )
    : value.toExponential(Math.min(digits, DOUBLE_DIGITS) - 1).replace("e+", "e");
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
