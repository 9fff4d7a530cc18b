import { type RefObject, useEffect, useEffectEvent } from "react";
import type { TextInput, TextInputProps } from "react-native";

import type { PasteOptions } from "./caret";

/** Dictation and keyboard apps insert text with no paste event. */
const SEVERAL_VALUES = /\S[\s;]\s*\S|.{100}/;

/** Takes a paste before the browser lays it out, which for 100,000 lines takes many seconds. */
export function usePaste(
  input: RefObject<TextInput | null>,
  { value, caret, onChangeText, onPaste }: PasteOptions,
): TextInputProps {
  const take = useEffectEvent((event: Event, text: string | null | undefined): void => {
    if (onPaste && text) {
      event.preventDefault();
      onPaste({ ...caret.split(value), text, cutShort: false });
    }
  });

  useEffect(() => {
    const field = input.current as unknown as HTMLInputElement | null;
    const listening = new AbortController();
    const { signal } = listening;
    field?.addEventListener("paste", (event) => take(event, event.clipboardData?.getData("text")), {
      signal,
    });
    field?.addEventListener(
      "beforeinput",
      (event) => take(event, SEVERAL_VALUES.test(event.data ?? "") ? event.data : null),
      { signal },
    );
    return () => listening.abort();
  }, [input]);

  return { onChangeText };
}
