import { z } from "zod";

import { fieldProblem, parseField, percentAsShare } from "./token";

export type NumberField = z.ZodType<number, string>;

/** A form's text, parsed at validation. `complaint` names what is wrong with a number, if anything. */
export function numberField(
  complaint: (value: number, text: string) => string | false = () => false,
): NumberField {
  return z.string().transform((text, context) => {
    const value = parseField(text);
    const message = Number.isNaN(value) ? fieldProblem(text) : complaint(value, text);
    if (message) {
      context.addIssue({ code: "custom", message });
    }
    return value;
  });
}

/** The same field, which also takes `5%` for 0.05. */
export function orPercent(field: NumberField): NumberField {
  return z.string().transform(percentAsShare).pipe(field);
}

export function positiveField(name: string): NumberField {
  return numberField((value) => value <= 0 && `${name} must be above 0.`);
}

export function wholeField(least: number, most: number): NumberField {
  return numberField(
    (value) =>
      !(Number.isInteger(value) && value >= least && value <= most) &&
      `Enter a whole number from ${least} to ${most}.`,
  );
}
