import { gammaTails } from "../special/incomplete-gamma";

/** From here Pearson's (1959) three-moment fit takes over; its error is below 1e-5. */
const LARGE_NONCENTRALITY = 1e4;
const HALVINGS = 60;

/** P(X ≤ x), to an absolute error: a Poisson mixture of central χ² distributions. */
function noncentralCdf(x: number, df: number, noncentrality: number): number {
  if (noncentrality > LARGE_NONCENTRALITY) {
    const scale = (df + 3 * noncentrality) / (df + 2 * noncentrality);
    const shape = (df + 2 * noncentrality) / (2 * scale * scale);
    return gammaTails(shape, shape + (x - df - noncentrality) / (2 * scale)).lower;
  }
  const mean = noncentrality / 2;
  const reach = 8 * Math.sqrt(mean) + 12;
  const first = Math.max(0, Math.floor(mean - reach));
  let { lower, slope } = gammaTails(df / 2 + first, x / 2);
  let weight = gammaTails(first + 1, mean).slope / mean;
  let sum = 0;
  for (let j = first; j < mean + reach; j++) {
    sum += weight * lower;
    weight *= mean / (j + 1);
    lower -= slope / (df / 2 + j);
    slope *= x / (df + 2 * j);
  }
  return sum;
}

/** The noncentrality at which P(X ≤ x) is `p`, for p of 0.001 or more; 0 if it is less at any. */
export function noncentralityFor(x: number, df: number, p: number): number {
  if (gammaTails(df / 2, x / 2).lower <= p) {
    return 0;
  }
  let low = 0;
  let high = (Math.sqrt(x) + 4) ** 2;
  for (let i = 0; i < HALVINGS; i++) {
    const middle = (low + high) / 2;
    [low, high] = noncentralCdf(x, df, middle) > p ? [middle, high] : [low, middle];
  }
  return low;
}
