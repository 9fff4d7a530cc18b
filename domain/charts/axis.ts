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
  let ticks: Tick[] = [];
  for (let i = 0; i < 9; i++) {
    const multiple = [1, 2, 5][i % 3];
    const exponent = start + Math.floor(i / 3);
    const coarser = multiples(span, multiple, exponent);
    // Where no step fits, one tick is better than none.
    if (coarser.length === 0) {
      return ticks.slice(0, 1);
    }
    ticks = coarser;
    const apart = ((multiple * 10 ** exponent) / range) * length;
    if (ticks.every(({ label }) => room(label) <= apart)) {
      break;
    }
  }
  return ticks;
}
