import { standardQuantile } from "./distributions/normal-quantile";

export interface Draws {
  /** In (0, 1). */
  readonly uniform: () => number;
  readonly normal: () => number;
  /** For df ≥ 1. */
  readonly chiSquare: (df: number) => number;
}

/** Each try is accepted with a chance above 0.95. */
const TRY_CAP = 100;

/** Marsaglia's (2003) xorshift on 32 bits. One seed, one sequence, on every engine. */
export function seededDraws(seed: number): Draws {
  let state = Math.imul(seed, 0x9e3779b9) || 1;
  const uniform = (): number => {
    let word = state ^ (state << 13);
    word ^= word >>> 17;
    state = word ^= word << 5;
    return (word + 2147483648.5) / 4294967296;
  };
  const normal = (): number => standardQuantile(uniform());
  // Marsaglia and Tsang (2000), which needs a shape of 1 or more.
  const chiSquare = (df: number): number => {
    if (df < 2) {
      return chiSquare(df + 2) * uniform() ** (2 / df);
    }
    const d = df / 2 - 1 / 3;
    for (let tries = 0; tries < TRY_CAP; tries++) {
      const z = normal();
      const root = 1 + z / Math.sqrt(9 * d);
      const v = root * root * root;
      if (v > 0 && Math.log(uniform()) < (z * z) / 2 + d * (1 - v + Math.log(v))) {
        return 2 * d * v;
      }
    }
    return df;
  };
  return { uniform, normal, chiSquare };
}
