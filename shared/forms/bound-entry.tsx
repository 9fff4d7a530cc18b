import type { ReactElement } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

import { EntryField, type EntryProps } from "./entry-field";

interface Props<Fields extends FieldValues, Output> extends Omit<EntryProps, "ref"> {
  readonly control: Control<Fields, unknown, Output>;
  readonly name: FieldPath<Fields>;
}

/** A text field of a react-hook-form form. */
export function BoundEntry<Fields extends FieldValues, Output>({
  control,
  name,
  ...entry
}: Props<Fields, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <EntryField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...entry}
    />
  );
}
