import { type RefObject, useLayoutEffect, useMemo, useRef } from "react";
import type { TextInput } from "react-native";

import type { Caret } from "./caret";
import { splitAtSelection } from "./keypad-keys";

interface Selection {
  readonly start: number;
  readonly end: number;
}

/**
 * A phone reports its selection late: after quick keys, a report can describe text that has since
 * grown. So reports count only from a touch or a hardware key until the keypad's next key.
 */
export function useCaret(input: RefObject<TextInput | null>, value: string): Caret {
  /** Null at the end of the text. */
  const selection = useRef<Selection | null>(null);
  const placedByUs = useRef(true);

  useLayoutEffect(() => {
    if (value === "") {
      selection.current = null;
    } else if (placedByUs.current) {
      const index = selection.current?.start ?? value.length;
      input.current?.setSelection(index, index);
    }
  }, [input, value]);

  return useMemo(() => {
    const trustReports = (): void => {
      placedByUs.current = false;
    };
    return {
      split: (text) => {
        const { start, end } = selection.current ?? { start: text.length, end: text.length };
        return splitAtSelection(text, start, end);
      },
      moveTo: (index, text) => {
        placedByUs.current = true;
        selection.current = index < text.length ? { start: index, end: index } : null;
      },
      inputProps: {
        showSoftInputOnFocus: false,
        onPressIn: trustReports,
        onChange: trustReports,
        onSelectionChange: ({ nativeEvent }) => {
          if (!placedByUs.current) {
            selection.current = nativeEvent.selection;
          }
        },
      },
    };
  }, []);
}
