export interface Random {
  /** In (0, 1). */
  readonly uniform: () => number;
  readonly normal: () => number;
  readonly exponential: () => number;
}

/** Marsaglia's xorshift128, with Box–Muller for the normal. One seed, one sequence. */
export function seededRandom(seed: number): Random {
  let [x, y, z, w] = [123456789, 362436069, 521288629, 88675123 ^ seed];
  const word = (): number => {
    const t = x ^ (x << 11);
    x = y;
    y = z;
    z = w;
    w = w ^ (w >>> 19) ^ t ^ (t >>> 8);
    return w >>> 6;
  };
  for (let i = 0; i < 64; i++) {
    word();
  }
  const uniform = (): number => (word() * 2 ** 26 + word() + 0.5) / 2 ** 52;
  return {
    uniform,
    normal: () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform()),
    exponential: () => -Math.log(uniform()),
  };
}

export function draw<T>(count: number, next: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => next(index));
}

/** A stationary normal series with mean 0, SD 1 and this correlation between neighbours. */
export function seriesFrom({ normal }: Random, count: number, serial: number): number[] {
  let value = normal();
  return draw(count, () => (value = serial * value + Math.sqrt(1 - serial ** 2) * normal()));
}
