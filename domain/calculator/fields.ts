import { showCount } from "@/domain/numbers/display";
import {
  countField,
  numberField,
  type NumberField,
  orPercent,
  positiveField,
} from "@/domain/numbers/number-field";
import { MAX_COUNT, MIN_GEOMETRIC_P } from "@/math";

/** Below this, what is found by subtraction has fewer than 6 digits left. */
const MILLIONTH = 1e-6;

const dfField = (name: string): NumberField =>
  numberField(
    (df) => df < MILLIONTH && `${name} must be ${df > 0 ? "at least 0.000001" : "above 0"}.`,
  );

const shareField = (isValid: (p: number) => boolean, message: string): NumberField =>
  orPercent(numberField((p) => !isValid(p) && message));

/** Each meaning has a field of its own, so that what is typed for one never shows up as another. */
export const FIELDS = {
  mean: { label: "Mean μ", start: "0", rule: numberField() },
  sd: { label: "SD σ", start: "1", rule: positiveField("σ") },
  df: { label: "Degrees of freedom df", start: "10", rule: dfField("df") },
  df1: { label: "Numerator df1", start: "5", rule: dfField("df1") },
  df2: { label: "Denominator df2", start: "10", rule: dfField("df2") },
  rate: { label: "Rate λ", start: "1", rule: positiveField("λ") },
  min: { label: "Lower bound a", start: "0", rule: numberField() },
  max: { label: "Upper bound b", start: "1", rule: numberField() },
  trials: { label: "Trials n", start: "10", rule: countField("n", 1, MAX_COUNT) },
  binomialP: {
    label: "Success probability",
    start: "0.5",
    rule: shareField((p) => p >= 0 && p <= 1, "The success probability must be from 0 to 1."),
  },
  meanCount: {
    label: "Mean count λ",
    start: "1",
    rule: numberField((mean) =>
      mean > MAX_COUNT
        ? `λ must be at most ${showCount(MAX_COUNT)}.`
        : mean <= 0 && "λ must be above 0.",
    ),
  },
  geometricP: {
    label: "Success probability",
    start: "0.5",
    rule: shareField(
      (p) => p >= MIN_GEOMETRIC_P && p <= 1,
      `The success probability must be from ${MIN_GEOMETRIC_P} to 1.`,
    ),
  },
  population: { label: "Population N", start: "50", rule: countField("N", 1, MAX_COUNT) },
  successes: {
    label: "Successes in the population K",
    start: "5",
    rule: countField("K", 0, MAX_COUNT),
  },
  draws: { label: "Draws n", start: "10", rule: countField("n", 1, MAX_COUNT) },
  x: { label: "Value x", start: "", rule: numberField() },
  from: { label: "Lower value x1", start: "", rule: numberField() },
  to: { label: "Upper value x2", start: "", rule: numberField() },
  count: { label: "Count x", start: "", rule: countField("x", 0) },
  fromCount: { label: "Lower count x1", start: "", rule: countField("x1", 0) },
  toCount: { label: "Upper count x2", start: "", rule: countField("x2", 0) },
  p: {
    label: "Probability p",
    start: "",
    rule: shareField((p) => p > 0 && p < 1, "p must lie between 0 and 1, both excluded."),
  },
  area: {
    label: "Area between the limits",
    start: "",
    rule: shareField(
      (area) => area >= MILLIONTH && area < 1,
      "The area must be at least 0.000001, and below 1. A percentage needs its sign: 95%.",
    ),
  },
};

export type FieldName = keyof typeof FIELDS;
export type ByField<Value> = Record<FieldName, Value>;

/** Rules between two fields. One with a field that is hidden or invalid does not apply. */
export function conflictsIn(n: ByField<number>): [field: FieldName, message: string][] {
  const rules: [isBroken: boolean, field: FieldName, message: string][] = [
    [n.max <= n.min, "max", "b must be above a."],
    [n.successes > n.population, "successes", "K must be at most the population N."],
    [n.draws > n.population, "draws", "n must be at most the population N."],
    [n.to < n.from, "to", "x2 must be at least x1."],
    [n.toCount < n.fromCount, "toCount", "x2 must be at least x1."],
  ];
  return rules.filter(([isBroken]) => isBroken).map(([, field, message]) => [field, message]);
}
