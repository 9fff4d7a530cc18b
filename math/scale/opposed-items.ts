import { decompose } from "../linear-algebra/jacobi";
import type { Matrix } from "../linear-algebra/matrix";
import { correlationsOf } from "./covariances";

const TURNS_CAP = 1000;

/**
 * The items to reverse so that none runs against the rest. Item–rest correlations alone cannot
 * tell: where half the items face the other way, all are near 0. So the first principal component
 * takes sides, and then any item that still opposes the rest changes its side.
 */
export function opposedItems(covariances: Matrix): number[] {
  const [component] = decompose(correlationsOf(covariances)).vectors;
  const signs = covariances.map((_, i) => (component[i] < 0 ? -1 : 1));
  const opposesRest = (row: Matrix[number], i: number): boolean =>
    signs[i] * row.reduce((sum, c, j) => (j === i ? sum : sum + signs[j] * c), 0) < 0;
  for (let turns = 0; turns < TURNS_CAP && covariances.some(opposesRest); turns++) {
    signs[covariances.findIndex(opposesRest)] *= -1;
  }
  const related = covariances.flatMap((row, i) => (row.some((c, j) => j !== i && c) ? [i] : []));
  const withFirst = related.filter((i) => signs[i] === signs[related[0]]);
  const others = related.filter((i) => !withFirst.includes(i));
  return withFirst.length < others.length ? withFirst : others;
}
