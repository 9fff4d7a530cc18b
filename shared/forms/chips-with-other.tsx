import { type ReactElement, useState } from "react";

import { ChoiceChips, type ChoiceChipsProps } from "./choice-chips";
import { LabeledInput, type LabeledInputProps } from "./labeled-input";

const OTHER = -1;

interface ChipsWithOtherProps extends ChoiceChipsProps<number> {
  /** Null while one of the options is chosen. */
  readonly other: LabeledInputProps | null;
  readonly onOther: () => void;
}

/** The usual values as chips, and a field for any other. */
export function ChipsWithOther({ other, onOther, ...chips }: ChipsWithOtherProps): ReactElement {
  const { options, value, nameOf, onChange } = chips;
  const [wasAskedFor, setAskedFor] = useState(false);
  return (
    <>
      <ChoiceChips
        {...chips}
        options={[...options, OTHER]}
        nameOf={(option) => (option === OTHER ? "Other" : nameOf(option))}
        value={other ? OTHER : value}
        onChange={(option) => {
          setAskedFor(option === OTHER);
          return option === OTHER ? onOther() : onChange(option);
        }}
      />
      {other && <LabeledInput autoFocus={wasAskedFor} placeholder={nameOf(value)} {...other} />}
    </>
  );
}
