import { useState } from "react";
import type { ZodType } from "zod";

import type { LabeledInputProps } from "./labeled-input";

export interface NumberInput {
  /** Undefined while the field is empty or wrong. */
  readonly value: number | undefined;
  readonly props: Pick<LabeledInputProps, "value" | "onChangeText" | "error" | "numeric">;
}

/** A number field whose result follows as the user types. Empty, it is not yet wrong. */
export function useNumberInput(rule: ZodType<number, string>, start: string = ""): NumberInput {
  const [text, onChangeText] = useState(start);
  const parsed = text.trim() === "" ? undefined : rule.safeParse(text);
  const isUnfinished = /^\s*[-−+]?[.,]?$/.test(text);
  const error = isUnfinished ? undefined : parsed?.error?.issues[0].message;
  return { value: parsed?.data, props: { numeric: true, value: text, onChangeText, error } };
}
