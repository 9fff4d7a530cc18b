import type { Eigensystem } from "../linear-algebra/jacobi";
import type { Matrix } from "../linear-algebra/matrix";
import type { Extraction } from "./extraction";
import { leadingFactors } from "./loadings";

export function* components(
  matrix: Matrix,
  system: Eigensystem,
  count: number,
): Generator<number, Extraction> {
  yield 1;
  return {
    factors: leadingFactors(system, count),
    initialCommunalities: matrix.map(() => 1),
    iterations: 0,
    converged: true,
    singular: false,
    heywoodVariables: [],
  };
}
