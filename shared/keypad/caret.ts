import type { TextInputProps } from "react-native";

import type { AroundCaret } from "./keypad-keys";

export interface Caret {
  /** `text`, cut where the field's selection is. */
  readonly split: (text: string) => AroundCaret;
  /** Puts the caret at this index of the text that the field is about to show. */
  readonly moveTo: (index: number, text: string) => void;
  readonly selectAll: () => void;
  /** With these, a tap selects the whole text rather than place a caret. */
  readonly selectOnTapProps: TextInputProps;
  readonly inputProps: TextInputProps;
}

export interface Paste extends AroundCaret {
  readonly text: string;
  /** The field took only the start of it, so the rest must come from the clipboard. */
  readonly cutShort: boolean;
}

export interface PasteOptions {
  readonly value: string;
  readonly caret: Caret;
  readonly onChangeText: (text: string) => void;
  /** Takes a paste in place of the field, which would run it together with its own text. */
  readonly onPaste?: (paste: Paste) => void;
}

/** Android can freeze on a long multi-line field, so a field never holds more than this. */
export const FIELD_CAPACITY = 4000;
