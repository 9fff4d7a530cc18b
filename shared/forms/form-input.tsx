import type { ReactElement } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

import { LabeledInput, type LabeledInputProps } from "./labeled-input";

interface FormInputProps<Fields extends FieldValues, Output> extends Omit<
  LabeledInputProps,
  "ref"
> {
  readonly control: Control<Fields, unknown, Output>;
  readonly name: FieldPath<Fields>;
}

interface FieldBinding {
  readonly ref: (field: unknown) => void;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly onBlur: () => void;
  readonly error: string | undefined;
}

/** The props that tie a text field to a react-hook-form form. */
export function useFieldBinding<Fields extends FieldValues, Output>(
  control: Control<Fields, unknown, Output>,
  name: FieldPath<Fields>,
): FieldBinding {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return {
    ref,
    value: value ?? "",
    onChangeText: onChange,
    onBlur,
    error: fieldState.error?.message,
  };
}

export function FormInput<Fields extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FormInputProps<Fields, Output>): ReactElement {
  return <LabeledInput {...useFieldBinding(control, name)} {...inputProps} />;
}
