import { type ReactElement, useState } from "react";

import { exactText, parseField } from "@/domain/numbers/token";
import { LabeledInput } from "@/shared/forms/labeled-input";

interface MissingCodesInputProps {
  readonly codes: readonly number[];
  readonly onChange: (codes: readonly number[]) => void;
}

function parseCodes(text: string): number[] {
  return text
    .split(/[;,\s]+/)
    .filter(Boolean)
    .map(parseField);
}

export function MissingCodesInput({ codes, onChange }: MissingCodesInputProps): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const [focused, setFocused] = useState(false);
  const isBad = typed !== null && parseCodes(typed).some(Number.isNaN);
  return (
    <LabeledInput
      numeric
      label="Missing-value codes"
      help="Such as 8, 9 or -99.9, with a point for decimals."
      error={isBad && !focused ? "Each code must be a number." : undefined}
      value={(focused || isBad ? typed : null) ?? codes.map(exactText).join(", ")}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        setTyped(isBad ? typed : null);
      }}
      onChangeText={(text) => {
        setTyped(text);
        onChange(parseCodes(text).filter((code) => !Number.isNaN(code)));
      }}
    />
  );
}
