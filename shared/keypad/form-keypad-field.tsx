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
  isFallback,
  ...field
}: FormKeypadFieldProps<Fields, Output>): ReactElement {
  const binding = useFieldBinding(control, name);
  // With no caret in sight, a key may start a number but must not change one.
  return (
    <KeypadField
      isFormField
      isFallback={isFallback && binding.value === ""}
      {...binding}
      {...field}
    />
  );
}
