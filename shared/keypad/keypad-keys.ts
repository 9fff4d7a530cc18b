export const BACKSPACE = "\b";

/** A field's text, cut at its selection. */
export interface AroundCaret {
  readonly before: string;
  readonly selected: string;
  readonly after: string;
}

export function splitAtSelection(text: string, start: number, end: number): AroundCaret {
  return { before: text.slice(0, start), selected: text.slice(start, end), after: text.slice(end) };
}

/** The field once a key has been pressed: a character, or BACKSPACE. */
export function withKey({ before, selected, after }: AroundCaret, key: string): AroundCaret {
  if (key !== BACKSPACE) {
    return { before: before + key, selected: "", after };
  }
  return { before: selected === "" ? before.slice(0, -1) : before, selected: "", after };
}
