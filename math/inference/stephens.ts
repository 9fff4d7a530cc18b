/** The KS verdict for a distribution whose parameters come from the sample. */
export interface Correction {
  readonly modified: number;
  /** Null, as the verdict is, at any α but 0.10, 0.05 and 0.01. */
  readonly limit: number | null;
  readonly correctedRejected: boolean | null;
}

const LIMITS: Record<"normal" | "exponential", Partial<Record<number, number>>> = {
  normal: { 0.1: 0.819, 0.05: 0.895, 0.01: 1.035 },
  exponential: { 0.1: 0.99, 0.05: 1.094, 0.01: 1.308 },
};

/** Stephens (1974): a modified D whose critical values hardly depend on n. */
export function stephensCorrection(
  kind: keyof typeof LIMITS,
  { distance, n }: { readonly distance: number; readonly n: number },
  alpha: number,
): Correction {
  const root = Math.sqrt(n);
  const modified =
    kind === "normal"
      ? distance * (root - 0.01 + 0.85 / root)
      : (distance - 0.2 / n) * (root + 0.26 + 0.5 / root);
  const limit = LIMITS[kind][alpha] ?? null;
  return { modified, limit, correctedRejected: limit === null ? null : modified > limit };
}
