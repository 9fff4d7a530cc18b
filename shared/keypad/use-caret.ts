import { type RefObject, useLayoutEffect, useMemo, useState } from "react";
import type { TextInput } from "react-native";

import type { Caret } from "./caret";
import { PhoneCaret } from "./phone-caret";

export function useCaret(input: RefObject<TextInput | null>, value: string): Caret {
  const [caret] = useState(
    () => new PhoneCaret(value, ({ start, end }) => input.current?.setSelection(start, end)),
  );
  useLayoutEffect(() => caret.drawn(value), [caret, value]);

  return useMemo(
    () => ({
      split: (text) => caret.split(text),
      moveTo: (index, text) => caret.moveTo(index, text),
      selectAll: () => caret.selectAll(),
      selectOnTapProps: { onPress: () => caret.selectAll() },
      inputProps: {
        showSoftInputOnFocus: false,
        // iOS recycles fields, and raises its keyboard in one that comes back with another
        // `multiline` but the same `showSoftInputOnFocus`. So all keypad fields agree on both.
        multiline: true,
        onPressIn: () => caret.yieldToUser(),
        onChange: () => caret.yieldToUser(),
        onSelectionChange: ({ nativeEvent }) => caret.reported(nativeEvent),
      },
    }),
    [caret],
  );
}
