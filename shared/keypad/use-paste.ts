import type { RefObject } from "react";
import type { TextInput, TextInputProps } from "react-native";

import { FIELD_CAPACITY, type PasteOptions } from "./caret";

/** iOS stops short of `maxLength` rather than cut a character in two. */
const CUT_SLACK = 32;

/**
 * A phone's field reports a paste only as a change of text, once it has laid that text out. So the
 * field is capped, and a paste that reaches the cap is reported as cut short. It must be multi-line,
 * since a single line would turn a pasted column's line ends into spaces.
 */
export function usePaste(
  _input: RefObject<TextInput | null>,
  { value, caret, onChangeText, onPaste }: PasteOptions,
): TextInputProps {
  if (!onPaste) {
    return { maxLength: FIELD_CAPACITY, onChangeText };
  }
  const onChange = (changed: string): void => {
    const split = caret.split(value);
    const inserted = changed.slice(split.before.length, changed.length - split.after.length);
    const atCaret = split.before + inserted + split.after === changed;
    const cutShort =
      changed.length > FIELD_CAPACITY - CUT_SLACK && changed.length <= FIELD_CAPACITY;
    if (atCaret && inserted.length > 1) {
      onPaste({ ...split, text: inserted, cutShort });
    } else if (changed.length > FIELD_CAPACITY - CUT_SLACK) {
      onPaste({ before: "", selected: value, after: "", text: changed, cutShort });
    } else {
      onChangeText(changed);
    }
  };
  return { maxLength: FIELD_CAPACITY, onChangeText: onChange };
}
