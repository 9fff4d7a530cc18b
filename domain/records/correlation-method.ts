import { z } from "zod";

import { CORRELATION_KINDS, type CorrelationKind } from "@/math";

export const correlationMethodSchema = z.object({
  kind: z.enum(CORRELATION_KINDS),
  pairwise: z.boolean(),
});

export type CorrelationMethod = z.infer<typeof correlationMethodSchema>;

export const USUAL_CORRELATION: CorrelationMethod = { kind: "pearson", pairwise: false };

export const KINDS: Record<CorrelationKind, Record<"name" | "phrase" | "meaning", string>> = {
  pearson: {
    name: "Pearson",
    phrase: "Pearson",
    meaning: "The usual r, for measurements.",
  },
  spearman: {
    name: "Spearman",
    phrase: "Spearman",
    meaning: "The r of the ranks, which outliers and skew hardly move.",
  },
  polychoric: {
    name: "Polychoric",
    phrase: "polychoric",
    meaning: "For ratings with few answers, whose relations Pearson’s r understates.",
  },
};

export function methodName({ kind, pairwise }: CorrelationMethod): string {
  return `${KINDS[kind].name}${pairwise ? ", pairwise" : ""}`;
}

/** Null where the app cannot know it: the matrix was typed or imported. */
export function knownMethod(facts: {
  readonly origin?: string;
  readonly correlation?: CorrelationMethod;
}): CorrelationMethod | null {
  const { origin, correlation = USUAL_CORRELATION } = facts;
  return origin === "computed" || correlation.kind !== "pearson" || correlation.pairwise
    ? correlation
    : null;
}
