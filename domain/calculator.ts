import { cdf, type Distribution, quantile, upperTail } from "@/math";

import { OUT_OF_RANGE, showSignificant, SMALLEST_P } from "@/domain/numbers/display";
import { type NumberField, numberField, positiveField } from "@/domain/numbers/number-field";

export type Kind = Distribution["kind"];
export type Mode = "cdf" | "quantile";

const DIGITS = 6;
/** Below this, the tail that is found by subtraction has fewer than 6 digits left. */
const SMALLEST_DF = 1e-6;

const dfField = (name: string): NumberField =>
  numberField(
    (df) => df < SMALLEST_DF && `${name} must be ${df > 0 ? "at least 0.000001" : "above 0"}.`,
  );

export const FIELDS = {
  mean: { label: "Mean μ", start: "0", rule: numberField() },
  sd: { label: "SD σ", start: "1", rule: positiveField("σ") },
  df: { label: "Degrees of freedom df", start: "10", rule: dfField("df") },
  df1: { label: "Numerator df1", start: "5", rule: dfField("df1") },
  df2: { label: "Denominator df2", start: "10", rule: dfField("df2") },
  rate: { label: "Rate λ", start: "1", rule: positiveField("λ") },
  min: { label: "Lower bound a", start: "0", rule: numberField() },
  max: { label: "Upper bound b", start: "1", rule: numberField() },
  x: { label: "Value x", start: "", rule: numberField() },
  p: {
    label: "Probability p",
    start: "",
    rule: numberField((p) => !(p > 0 && p < 1) && "p must lie between 0 and 1, both excluded."),
  },
};

export type FieldName = keyof typeof FIELDS;

const PARAMETERS: Record<Kind, readonly FieldName[]> = {
  normal: ["mean", "sd"],
  t: ["df"],
  chiSquare: ["df"],
  f: ["df1", "df2"],
  exponential: ["rate"],
  uniform: ["min", "max"],
};

export const KINDS = Object.keys(PARAMETERS) as Kind[];

export interface Query {
  readonly distribution: Distribution;
  readonly mode: Mode;
  /** x for the CDF, p for the quantile. */
  readonly argument: number;
}

export function fieldsOf(kind: Kind, mode: Mode): FieldName[] {
  return [...PARAMETERS[kind], mode === "cdf" ? "x" : "p"];
}

export function readQuery(
  kind: Kind,
  mode: Mode,
  texts: Record<FieldName, string>,
): { query: Query | null; errors: Partial<Record<FieldName, string>> } {
  const errors: Partial<Record<FieldName, string>> = {};
  const numbers: Record<string, number> = {};
  for (const name of fieldsOf(kind, mode)) {
    const parsed = FIELDS[name].rule.safeParse(texts[name]);
    if (parsed.success) {
      numbers[name] = parsed.data;
    } else {
      errors[name] = parsed.error.issues[0].message;
    }
  }
  if (numbers.max <= numbers.min) {
    errors.max = "b must be above a.";
  }
  if (Object.keys(errors).length > 0) {
    return { query: null, errors };
  }
  const { x, p, ...parameters } = numbers;
  return {
    query: { distribution: { kind, ...parameters } as Distribution, mode, argument: x ?? p },
    errors,
  };
}

export interface Answer {
  /** The distribution with its parameters. */
  readonly title: string;
  readonly x: number;
  readonly label: string;
  readonly value: string;
  readonly otherTail: { readonly label: string; readonly value: string } | null;
}

const showDigits = (value: number): string => showSignificant(value, DIGITS);

/** A result that is known not to be 0, though a double may be too coarse to say so. */
function showNonZero(value: number): string {
  return value < SMALLEST_P ? `< ${SMALLEST_P}` : showDigits(value);
}

function titleOf(d: Distribution): string {
  switch (d.kind) {
    case "normal":
      return `Normal(μ = ${d.mean}, σ = ${d.sd})`;
    case "t":
      return `t(df = ${d.df})`;
    case "chiSquare":
      return `χ²(df = ${d.df})`;
    case "f":
      return `F(df1 = ${d.df1}, df2 = ${d.df2})`;
    case "exponential":
      return `Exponential(λ = ${d.rate})`;
    case "uniform":
      return `Uniform(a = ${d.min}, b = ${d.max})`;
  }
}

export function answer({ distribution, mode, argument }: Query): Answer {
  const [low, high] = [quantile(distribution, 0), quantile(distribution, 1)];
  const title = titleOf(distribution);
  if (mode === "quantile") {
    const x = quantile(distribution, argument);
    const show = low === 0 ? showNonZero : showDigits;
    const underflowed = low === 0 && x === 0;
    return {
      title,
      x,
      label: `x with P(X ≤ x) = ${argument}`,
      value: Number.isFinite(x) && !underflowed ? show(x) : OUT_OF_RANGE,
      otherTail: null,
    };
  }
  return {
    title,
    x: argument,
    label: `P(X ≤ ${argument})`,
    value: argument <= low ? "0" : showNonZero(cdf(distribution, argument)),
    otherTail: {
      label: `P(X > ${argument})`,
      value: argument >= high ? "0" : showNonZero(upperTail(distribution, argument)),
    },
  };
}
