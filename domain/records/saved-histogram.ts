import { z } from "zod";

import {
  type Distribution,
  type FittedDistributions,
  type Histogram,
  isUnavailable,
  sumOf,
} from "@/math";

export const FITS = ["normal", "uniform", "exponential"] as const;
export type FitName = (typeof FITS)[number];

export const FIT_PARAMETERS: Record<FitName, readonly string[]> = {
  normal: ["mean", "sd"],
  uniform: ["min", "max"],
  exponential: ["rate"],
};

export const savedHistogramSchema = z.object({
  edges: z.array(z.number()),
  counts: z.array(z.int()),
  /** The values that were left out, in words. */
  excluded: z.string().optional(),
  /** The curves that were on, with parameters in the order of FIT_PARAMETERS. */
  fittedDensities: z.array(z.object({ dist: z.enum(FITS), params: z.array(z.number()) })),
});

/** A histogram with its curves: all that is needed to draw it again. */
export type SavedHistogram = z.infer<typeof savedHistogramSchema>;
export type FittedDensity = SavedHistogram["fittedDensities"][number];

export function withCurves(
  bins: Histogram,
  distributions: FittedDistributions,
  shown: readonly FitName[],
): SavedHistogram {
  const fittedDensities = FITS.flatMap((dist) => {
    const distribution: object = distributions[dist];
    if (!shown.includes(dist) || isUnavailable(distribution)) {
      return [];
    }
    return {
      dist,
      params: FIT_PARAMETERS[dist].map((name) => (distribution as Record<string, number>)[name]),
    };
  });
  return { ...bins, fittedDensities };
}

export function distributionOf({ dist, params }: FittedDensity): Distribution {
  return {
    kind: dist,
    ...Object.fromEntries(FIT_PARAMETERS[dist].map((name, i) => [name, params[i]])),
  } as Distribution;
}

export function binWidth({ edges, counts }: SavedHistogram): number {
  return (edges[counts.length] - edges[0]) / counts.length;
}

export function totalCount({ counts }: SavedHistogram): number {
  return sumOf(counts);
}
