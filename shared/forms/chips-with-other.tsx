import { type ReactElement, useState } from "react";
import type { ZodType } from "zod";

import { ChoiceChips, type ChoiceChipsProps } from "./choice-chips";
import { LabeledInput } from "./labeled-input";

const OTHER = -1;

interface ChipsWithOtherProps extends ChoiceChipsProps<number> {
  readonly otherLabel: string;
  readonly rule: ZodType<number, string>;
}

/** The usual values as chips, and a field for any other. */
export function ChipsWithOther({ otherLabel, rule, ...chips }: ChipsWithOtherProps): ReactElement {
  const { options, value, nameOf, onChange } = chips;
  const [typed, setTyped] = useState<string | null>(null);
  const isOther = typed !== null || !options.includes(value);
  const text = typed ?? nameOf(value);
  return (
    <>
      <ChoiceChips
        {...chips}
        options={[...options, OTHER]}
        nameOf={(option) => (option === OTHER ? "Other" : nameOf(option))}
        value={isOther ? OTHER : value}
        onChange={(option) => {
          setTyped(option === OTHER ? (isOther ? text : "") : null);
          if (option !== OTHER) {
            onChange(option);
          }
        }}
      />
      {isOther && (
        <LabeledInput
          numeric
          autoFocus={typed === ""}
          label={otherLabel}
          value={text}
          error={text === "" ? undefined : rule.safeParse(text).error?.issues[0].message}
          onChangeText={(changed) => {
            setTyped(changed);
            const { data } = rule.safeParse(changed);
            if (data !== undefined) {
              onChange(data);
            }
          }}
        />
      )}
    </>
  );
}
