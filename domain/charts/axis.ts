import { exactText } from "@/domain/numbers/token";

export type Span = readonly [from: number, to: number];
export type Scale = (value: number) => number;

export interface Tick {
  readonly value: number;
  readonly label: string;
}

interface TickSpacing {
  readonly room: (label: string) => number;
  readonly smallestStep?: number;
}

/** A small phone's axis has no room for three labels that are longer. */
const LONGEST_LABEL = 7;

/** A span of no length maps to the middle. */
export function linearScale([from, to]: Span, [start, end]: Span): Scale {
  if (from === to) {
    return () => (start + end) / 2;
  }
  return (value) => start + ((value - from) / (to - from)) * (end - start);
}

export function padded([from, to]: Span, share: number): Span {
  const margin = (to - from) * share;
  return [from - margin, to + margin];
}

/** The multiples of `multiple`·10^`exponent` in the span, with just the digits that differ. */
function multiples([from, to]: Span, multiple: number, exponent: number): Tick[] {
  const step = Number(`${multiple}e${exponent}`);
  const first = Math.ceil(from / step - 1e-9);
  const count = Math.min(Math.floor(to / step + 1e-9) - first + 1, 60);
  const size = Math.floor(Math.log10(Math.max(-from, to)));
  const plain = size >= -4 && (size < 7 || exponent < 4) && exponent > -20;
  const values = Array.from({ length: count }, (_, i) => (first + i) * step + 0);
  return [...new Set(values)].map((value) => {
    if (plain) {
      return { value, label: value.toFixed(Math.max(0, -exponent)) };
    }
    const digits = Math.min(16, Math.max(0, size - exponent));
    return { value, label: value === 0 ? "0" : value.toExponential(digits).replace("e+", "e") };
  });
}

/** The round number from which ticks are counted: 0, unless labels would be long and begin alike. */
export function originOf(span: Span): number {
  const [from, range] = [span[0], span[1] - span[0]];
  if (!(range > 1e-300 && Math.abs(from) > 100 * range)) {
    return 0;
  }
  const ticks = multiples(span, 1, Math.floor(Math.log10(range / 2)));
  const exponent = Math.ceil(Math.log10(range)) + 1;
  return ticks.some(({ label }) => label.length > LONGEST_LABEL)
    ? Number(`${Math.round(from / 10 ** exponent)}e${exponent}`)
    : 0;
}

/** The title of an axis whose ticks are counted from `origin`. */
export function titleFrom(title: string, origin: number): string {
  return origin === 0 ? title : `${title} ${origin > 0 ? "−" : "+"} ${exactText(Math.abs(origin))}`;
}

/**
 * The finest round ticks (steps of 1, 2 or 5 times a power of ten) that fit in `length` pixels,
 * when a label needs `room(label)` of them.
 */
export function roundTicks(
  span: Span,
  length: number,
  { room, smallestStep = 0 }: TickSpacing,
): Tick[] {
  const range = span[1] - span[0];
  if (!(range > 1e-300 && range < Infinity)) {
    return [{ value: span[0], label: String(span[0]) }];
  }
  const start = Math.floor(Math.log10(Math.max(range / 10, smallestStep)));
  const fit = (some: readonly Tick[], step: number): boolean =>
    some.every(({ label }) => room(label) <= (step / range) * length);
  let fallback: Tick[] = [];
  for (let i = 0; i < 9; i++) {
    const multiple = [1, 2, 5][i % 3];
    const exponent = start + Math.floor(i / 3);
    const ticks = multiples(span, multiple, exponent);
    if (ticks.length > 1 && fit(ticks, multiple * 10 ** exponent)) {
      return ticks;
    }
    // Where no step fits, its two outer ticks still show the scale, and one is better than none.
    const ends = [ticks[0], ticks[ticks.length - 1]];
    if (ticks.length > 1 && fit(ends, ends[1].value - ends[0].value)) {
      fallback = ends;
    } else if (ticks.length > 0 && fallback.length < 2) {
      fallback = [ticks[0]];
    }
  }
  return fallback;
}

/** Round ticks at their pixels. Counted from an origin, they carry a sign, so as not to pass for values. */
export function placedTicks(
  { span, pixels, origin }: { readonly span: Span; readonly pixels: Span; readonly origin: number },
  { room, smallestStep }: TickSpacing,
): { label: string; pixel: number }[] {
  const offsets: Span = [span[0] - origin, span[1] - origin];
  const scale = linearScale(offsets, pixels);
  const signed = (label: string): string =>
    origin !== 0 && Number(label) > 0 ? `+${label}` : label;
  return roundTicks(offsets, Math.abs(pixels[1] - pixels[0]), {
    room: (label) => room(signed(label)),
    smallestStep,
  }).map(({ value, label }) => ({ label: signed(label), pixel: scale(value) }));
}
