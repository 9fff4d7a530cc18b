import { type Ref, useCallback } from "react";
import type { TextInput } from "react-native";

/**
 * Takes a paste longer than `length` before the browser lays it out, which for 100,000 lines
 * takes many seconds. `onText` gets the text that the field would have held.
 */
export function useLongPaste(length: number, onText: (text: string) => void): Ref<TextInput> {
  return useCallback(
    (input: TextInput | null) => {
      const field = input as unknown as HTMLTextAreaElement | null;
      if (!field) return;
      const take = (event: Event, text: string | null | undefined): void => {
        if (!text || text.length <= length) return;
        event.preventDefault();
        onText(
          field.value.slice(0, field.selectionStart) + text + field.value.slice(field.selectionEnd),
        );
      };
      const listening = new AbortController();
      const { signal } = listening;
      field.addEventListener(
        "paste",
        (event) => take(event, event.clipboardData?.getData("text")),
        { signal },
      );
      field.addEventListener("beforeinput", (event) => take(event, event.data), { signal });
      return () => listening.abort();
    },
    [length, onText],
  );
}
