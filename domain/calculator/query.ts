import type { Distribution } from "@/math";

import { type ByField, conflictsIn, type FieldName, FIELDS } from "./fields";
import { isDiscrete, type Kind, KINDS } from "./kinds";

export type Mode = "cdf" | "quantile" | "between" | "central";
export type Tail = "lower" | "upper";

export interface Input extends ByField<string> {
  readonly kind: Kind;
  readonly mode: Mode;
  /** Where a quantile's p lies. */
  readonly tail: Tail;
}

export const START_INPUT = {
  kind: "normal",
  mode: "cdf",
  tail: "lower",
  ...Object.fromEntries(Object.entries(FIELDS).map(([name, { start }]) => [name, start])),
} as Input;

export interface Query {
  readonly distribution: Distribution;
  readonly mode: Mode;
  readonly tail: Tail;
  /** By mode: x, p, the two values, or the area. */
  readonly given: readonly number[];
}

function givenFields({ kind, mode }: Input): FieldName[] {
  switch (mode) {
    case "cdf":
      return [isDiscrete(kind) ? "count" : "x"];
    case "quantile":
      return ["p"];
    case "between":
      return isDiscrete(kind) ? ["fromCount", "toCount"] : ["from", "to"];
    case "central":
      return ["area"];
  }
}

export function fieldsOf(input: Input): FieldName[] {
  const parameters = Object.values(KINDS[input.kind].parameters).map(([field]) => field);
  return [...parameters, ...givenFields(input)];
}

export function readQuery(input: Input): { query: Query | null; errors: Partial<ByField<string>> } {
  const errors: Partial<ByField<string>> = {};
  const numbers = {} as ByField<number>;
  for (const name of fieldsOf(input)) {
    const parsed = FIELDS[name].rule.safeParse(input[name]);
    if (parsed.success) {
      numbers[name] = parsed.data;
    } else {
      errors[name] = parsed.error.issues[0].message;
    }
  }
  Object.assign(errors, Object.fromEntries(conflictsIn(numbers)));
  if (Object.keys(errors).length > 0) {
    return { query: null, errors };
  }
  const { kind, mode, tail } = input;
  const parameters = Object.entries(KINDS[kind].parameters).map(([name, [field]]) => [
    name,
    numbers[field],
  ]);
  const distribution = { kind, ...Object.fromEntries(parameters) } as Distribution;
  const given = givenFields(input).map((name) => numbers[name]);
  return { query: { distribution, mode, tail, given }, errors };
}
