/** The exact standard error of G1 in a normal sample (Fisher, 1930). */
export function skewnessError(n: number): number {
  return Math.sqrt((6 * n * (n - 1)) / ((n - 2) * (n + 1) * (n + 3)));
}

/** The exact standard error of G2 in a normal sample. */
export function kurtosisError(n: number): number {
  return 2 * skewnessError(n) * Math.sqrt((n * n - 1) / ((n - 3) * (n + 5)));
}
