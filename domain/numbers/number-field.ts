import { z } from "zod";

import { showCount } from "./display";
import { fieldProblem, parseField, parseMarked, percentAsShare, quoted } from "./token";

/** Doubles hold every count up to here, and its neighbours. */
const LARGEST_COUNT = 1e15;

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

function fractionAsShare(text: string): string {
  const [, above, below] = /^\s*(\d+)\s*\/\s*(0*[1-9]\d*)\s*$/.exec(text) ?? [];
  return below ? String(Number(above) / Number(below)) : text;
}

/** The same field, which also takes `5%` or `1/20` for 0.05. */
export function orPercent(field: NumberField): NumberField {
  return z.string().transform(fractionAsShare).transform(percentAsShare).pipe(field);
}

export function positiveField(name: string): NumberField {
  return numberField((value) => value <= 0 && `${name} must be above 0.`);
}

/** `10.000` is a whole number whether its point marks decimals or thousands. */
function readsTwoWays(count: number, text: string): string | false {
  const grouped = parseMarked(text, "comma");
  return (
    Number.isInteger(count) &&
    grouped > count &&
    `${quoted(text.trim())} reads two ways. Write ${grouped} or ${count}.`
  );
}

/** A count has no decimals, so `1,200` can only be thousands. */
export function countField(name: string, least: number, most: number = LARGEST_COUNT): NumberField {
  const complaint = (count: number): string | false => {
    const isOpenEnded = most === LARGEST_COUNT && count <= most;
    const range = isOpenEnded ? `at least ${least}` : `from ${least} to ${showCount(most)}`;
    return (
      !(Number.isInteger(count) && count >= least && count <= most) &&
      `${name} must be a whole number, ${range}.`
    );
  };
  return z
    .string()
    .transform((text) => text.replace(/(\d),(?=\d{3}(?:,|\s*$))/g, "$1"))
    .pipe(numberField((count, text) => readsTwoWays(count, text) || complaint(count)));
}
