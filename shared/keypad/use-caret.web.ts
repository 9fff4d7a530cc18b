import { type RefObject, useLayoutEffect, useMemo, useRef } from "react";
import type { TextInput, TextInputProps } from "react-native";

import type { Caret } from "./caret";
import { splitAtSelection } from "./keypad-keys";

export function useCaret(input: RefObject<TextInput | null>, value: string): Caret {
  const field = input as RefObject<HTMLInputElement | null>;
  // A field that has not been touched would have its caret before its text.
  const wanted = useRef<number | null>(value.length);

  useLayoutEffect(() => {
    if (wanted.current !== null) {
      field.current?.setSelectionRange(wanted.current, wanted.current);
      wanted.current = null;
    }
  }, [field, value]);

  return useMemo(
    () => ({
      split: (text) => {
        const shown = field.current?.value === text ? field.current : null;
        const unknown = wanted.current ?? text.length;
        return splitAtSelection(
          text,
          shown?.selectionStart ?? unknown,
          shown?.selectionEnd ?? unknown,
        );
      },
      moveTo: (index, text) => {
        if (field.current?.value === text) {
          field.current.setSelectionRange(index, index);
        } else {
          wanted.current = index;
        }
      },
      selectAll: () => field.current?.select(),
      selectOnTapProps: { onClick: () => field.current?.select() } as TextInputProps,
      inputProps: { inputMode: "none", blurOnSubmit: false },
    }),
    [field],
  );
}
