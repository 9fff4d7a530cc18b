import type { ZodType } from "zod";

import type { LabeledInputProps } from "./labeled-input";

/** A field whose text is not a value that it takes. Nothing may be shown or stored in its stead. */
export interface RefusedField {
  readonly label: string;
  readonly reason: string;
}

export interface NumberInput {
  /** Undefined while the field is empty or refused. */
  readonly value: number | undefined;
  readonly refused: RefusedField | null;
  readonly props: Pick<LabeledInputProps, "label" | "value" | "onChangeText" | "error" | "numeric">;
}

/** A number field whose result follows as the user types. Empty, it is not refused. */
export function numberInput(
  label: string,
  rule: ZodType<number, string>,
  [text, onChangeText]: readonly [string, (text: string) => void],
): NumberInput {
  const parsed = text.trim() === "" ? undefined : rule.safeParse(text);
  const reason = parsed?.error?.issues[0].message;
  const isUnfinished = /^\s*[-−+]?[.,]?$/.test(text);
  const error = isUnfinished ? undefined : reason;
  return {
    value: parsed?.data,
    refused: reason === undefined ? null : { label, reason },
    props: { label, numeric: true, value: text, onChangeText, error },
  };
}

export function firstRefused(
  parts: readonly (Pick<NumberInput, "refused"> | null)[],
): RefusedField | null {
  return parts.find((part) => part?.refused)?.refused ?? null;
}

/** Such as "No interval until “Known σ” is corrected." Null while nothing is refused. */
export function untilCorrected(lack: string, refused: RefusedField | null): string | null {
  return refused && `${lack} until “${refused.label}” is corrected.`;
}
