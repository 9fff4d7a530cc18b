import { z } from "zod";

import { confidenceSchema } from "./settings";

export const resultKindSchema = z.enum([
  "descriptives",
  "intervals",
  "fit",
  "hypothesis",
  "factorization",
  "comparison",
  "groups",
  "relation",
  "sampleSize",
  "scale",
]);

export const USUAL_CUTOFF = 0.3;

/** A variable's place in the whole matrix, which renaming it does not change. */
const placesSchema = z.array(z.int().min(0));

/** The choices that decide a solution's figures. */
export const factorModelSchema = z.object({
  method: z.enum(["components", "principalFactors", "maximumLikelihood"]),
  rotation: z.enum(["none", "varimax", "oblimin", "promax"]),
  /** Null for the eigenvalue > 1 rule. */
  factors: z.int().min(1).nullable(),
  /** Kaiser normalization of an oblique rotation. */
  kaiser: z.boolean(),
});

export const factorSettingsSchema = factorModelSchema.extend({
  kaiser: z.boolean().default(true),
  leftOut: placesSchema.default([]),
  /** A name belongs to the variables that marked its factor, and not to a column. */
  names: z.array(z.object({ name: z.string(), markers: placesSchema })).default([]),
  sorted: z.boolean().default(true),
  /** Smaller loadings are hidden on the screen. 0 shows them all. */
  cutoff: z.number().min(0).max(1).default(USUAL_CUTOFF),
});

const alternativeSchema = z.enum(["twoSided", "less", "greater"]);

/** The choices behind a result. Each kind has those that apply to it. */
export const resultSettingsSchema = z
  .object({
    confidence: confidenceSchema,
    side: alternativeSchema,
    /** The population's SD, where it is known. */
    sigma: z.number(),
    alpha: z.number(),
    bins: z.int(),
    about: z.enum(["mean", "sd", "proportion", "difference"]),
    nullValue: z.number(),
    alternative: alternativeSchema,
    paired: z.boolean(),
    margin: z.number(),
    predictAt: z.number(),
    ...factorModelSchema.shape,
  })
  .partial();

export type ResultKind = z.infer<typeof resultKindSchema>;
export type FactorModel = z.infer<typeof factorModelSchema>;
export type FactorSettings = z.infer<typeof factorSettingsSchema>;
export type ResultSettings = z.infer<typeof resultSettingsSchema>;

export const DEFAULT_FACTOR_SETTINGS: FactorSettings = factorSettingsSchema.parse({
  method: "components",
  rotation: "none",
  factors: null,
});
