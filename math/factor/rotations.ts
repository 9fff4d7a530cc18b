import { identity, type Matrix } from "../linear-algebra/matrix";
import { isUnavailable, type Outcome } from "../unavailable";
import { type Pattern, uncorrelated } from "./loadings";
import { oblimin } from "./oblimin";
import { promax } from "./promax";
import { varimax } from "./varimax";

/** Takes a row for each factor, at least two and none of them empty. Yields the share done. */
type Rotate = (factors: Matrix, kaiser: boolean) => Generator<number, Outcome<Pattern>>;

function* none(factors: Matrix): Generator<number, Pattern> {
  yield 1;
  return uncorrelated(factors);
}

const ROTATIONS = { none, varimax, oblimin, promax } satisfies Record<string, Rotate>;

export type Rotation = keyof typeof ROTATIONS;

export function isRotation(name: string): name is Rotation {
  return Object.keys(ROTATIONS).includes(name);
}

/** Empty factors, which come last, stay empty: rotating into one would split a real one in two. */
export function* rotate(
  factors: Matrix,
  rotation: Rotation,
  kaiser: boolean,
): Generator<number, Outcome<Pattern>> {
  const real = factors.filter((factor) => factor.some((x) => x !== 0));
  if (real.length < 2) {
    return uncorrelated(factors);
  }
  const rotated = yield* ROTATIONS[rotation](real, kaiser);
  return isUnavailable(rotated)
    ? rotated
    : {
        factors: [...rotated.factors, ...factors.slice(real.length)],
        correlations: identity(factors.length).map((row, p) =>
          row.map((unit, q) => rotated.correlations[p]?.[q] ?? unit),
        ),
        converged: rotated.converged,
      };
}
