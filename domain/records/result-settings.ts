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
  "sampleSize",
]);

export const factorSettingsSchema = z.object({
  method: z.enum(["components", "principalFactors"]),
  rotation: z.enum(["none", "varimax"]),
  /** Null for the eigenvalue > 1 rule. */
  factors: z.int().min(1).nullable(),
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
    ...factorSettingsSchema.shape,
  })
  .partial();

export type ResultKind = z.infer<typeof resultKindSchema>;
export type FactorSettings = z.infer<typeof factorSettingsSchema>;
export type ResultSettings = z.infer<typeof resultSettingsSchema>;

export const DEFAULT_FACTOR_SETTINGS: FactorSettings = {
  method: "components",
  rotation: "none",
  factors: null,
};
