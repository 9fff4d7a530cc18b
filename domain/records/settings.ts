import { z } from "zod";

export const CONFIDENCE_LEVELS = [0.9, 0.95, 0.99] as const;
export const ALPHAS = [0.1, 0.05, 0.01] as const;
export const DECIMALS = [2, 3, 4, 5, 6, 7, 8] as const;

export type Alpha = (typeof ALPHAS)[number];

export const confidenceSchema = z.number().min(0.5).max(0.99999);

export const settingsSchema = z.object({
  defaultConfidence: confidenceSchema,
  defaultAlpha: z.literal(ALPHAS),
  decimals: z.literal(DECIMALS),
  lastBackupAt: z.iso.datetime().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  defaultConfidence: 0.95,
  defaultAlpha: 0.05,
  decimals: 3,
  lastBackupAt: null,
};
