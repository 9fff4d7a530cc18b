import type { Ref } from "react";
import type { TextInput } from "react-native";

/** A phone's field reports a paste only as a change of text, so there is nothing to attach. */
export function useLongPaste(_length: number, _onText: (text: string) => void): Ref<TextInput> {
  return null;
}
