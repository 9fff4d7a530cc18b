import type { Matrix } from "../linear-algebra/matrix";
import { varimax } from "./varimax";

export type Rotation = "none" | "varimax";

function* unrotated(factors: Matrix): Generator<number, Matrix> {
  yield 1;
  return factors;
}

/** Each takes and gives a row for each factor, and yields the share done. */
export const ROTATIONS: Readonly<Record<Rotation, typeof unrotated>> = { none: unrotated, varimax };
