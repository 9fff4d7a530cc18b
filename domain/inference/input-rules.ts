import { z } from "zod";

import { MAX_MAGNITUDE } from "@/domain/limits";
import { showCount } from "@/domain/numbers/display";
import { type NumberField, numberField } from "@/domain/numbers/number-field";
import { confidenceSchema } from "@/domain/records/settings";

const MAX_COUNT = 1e15;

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

export function shareRule(name: string): NumberField {
  return numberField((p) => (p <= 0 || p >= 1) && `${name} must lie between 0 and 1.`);
}

/** A count has no decimals, so `1,200` can only be thousands. */
export function countRule(name: string, least: number, most: number = MAX_COUNT): NumberField {
  const range = most === MAX_COUNT ? `at least ${least}` : `from ${least} to ${showCount(most)}`;
  return z
    .string()
    .transform((text) => text.replace(/(\d),(?=\d{3}(?:,|\s*$))/g, "$1"))
    .pipe(
      numberField((count) =>
        count > MAX_COUNT
          ? `${name} must be at most 1e15.`
          : !(Number.isInteger(count) && count >= least && count <= most) &&
            `${name} must be a whole number, ${range}.`,
      ),
    );
}

const asShare = (level: number): number =>
  level < 1 ? level : Number((level / 100).toPrecision(14));

/** Takes 96, 96% or 0.96. */
export const LEVEL_RULE: NumberField = z
  .string()
  .transform((text) => text.replace(/\s*%\s*$/, "").replace(",", "."))
  .pipe(
    numberField(
      (level) =>
        !confidenceSchema.safeParse(asShare(level)).success &&
        "The level must be from 50 to 99.999.",
    ),
  )
  .transform(asShare);
