import type { Matrix } from "./jacobi";
import { varimax } from "./varimax";

export type Rotation = "none" | "varimax";

/** Each takes and gives a row for each factor. */
export const ROTATIONS: Readonly<Record<Rotation, (factors: Matrix) => Matrix>> = {
  none: (factors) => factors,
  varimax,
};
