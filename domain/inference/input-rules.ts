import { z } from "zod";

import { MAX_MAGNITUDE } from "@/domain/limits";
import { showLevel } from "@/domain/numbers/display";
import { type NumberField, numberField, orPercent } from "@/domain/numbers/number-field";
import { parseField } from "@/domain/numbers/token";
import { CONFIDENCE_LEVELS, confidenceSchema } from "@/domain/records/settings";

const beyondLimit = (name: string, value: number): string | false =>
  Math.abs(value) > MAX_MAGNITUDE && `${name} must be within ±1e150.`;

export function valueRule(name: string): NumberField {
  return numberField((value) => beyondLimit(name, value));
}

export function positiveRule(name: string): NumberField {
  return numberField((value) =>
    value <= 0 ? `${name} must be above 0.` : beyondLimit(name, value),
  );
}

export const SD_RULE = numberField((s) =>
  s < 0 ? "The SD s cannot be negative." : beyondLimit("s", s),
);
export const SIGMA_RULE = positiveRule("σ");
export const MARGIN_RULE = positiveRule("The margin");

export function shareRule(name: string, below: number = 1): NumberField {
  const complaint = `${name} must lie between 0 and ${below}. A percentage needs its sign: 5% is 0.05.`;
  return orPercent(numberField((p) => (p <= 0 || p >= below) && complaint));
}

/** ± 0.5 already spans every proportion. */
export const SHARE_MARGIN_RULE = shareRule("The margin", 0.5);

export const LEVEL_LABEL = "Level in %";

/** Takes 96, 96% or 0.96. */
export const LEVEL_RULE: NumberField = z
  .string()
  .transform((text) => text.replace(",", "."))
  .transform((text) => (parseField(text) >= 1 ? `${text}%` : text))
  .pipe(
    orPercent(
      numberField(
        (level) =>
          !confidenceSchema.safeParse(level).success && "The level must be from 50 to 99.999.",
      ),
    ),
  );

/** What the field under Other holds for this level; null if the level has a chip. */
export function otherLevelText(level: number): string | null {
  return CONFIDENCE_LEVELS.some((usual) => usual === level) ? null : showLevel(level);
}
