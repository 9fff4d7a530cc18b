import type { ReactElement } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";

import { useFieldBinding } from "@/shared/forms/form-input";

import { KeypadField, type KeypadFieldProps } from "./keypad-field";

interface FormKeypadFieldProps<Fields extends FieldValues, Output> extends Omit<
  KeypadFieldProps,
  "ref" | "value" | "onChangeText"
> {
  readonly control: Control<Fields, unknown, Output>;
  readonly name: FieldPath<Fields>;
}

/** A keypad field of a react-hook-form form. */
export function FormKeypadField<Fields extends FieldValues, Output>({
  control,
  name,
  ...field
}: FormKeypadFieldProps<Fields, Output>): ReactElement {
  return <KeypadField {...useFieldBinding(control, name)} {...field} />;
}
