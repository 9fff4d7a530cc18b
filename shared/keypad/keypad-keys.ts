export const BACKSPACE = "\b";

const MINUS = /[-\u2010-\u2015\u2212]/;
const EXPONENT = new RegExp(`[\\d.]e((?:\\+|${MINUS.source})?\\d*)$`, "i");

/** A field's text, cut at its selection. */
export interface AroundCaret {
  readonly before: string;
  readonly selected: string;
  readonly after: string;
}

export function splitAtSelection(text: string, start: number, end: number): AroundCaret {
  return { before: text.slice(0, start), selected: text.slice(start, end), after: text.slice(end) };
}

/** The index at which the sign belongs, for the number or the exponent that `before` ends in. */
function signIndex(before: string, isList: boolean): number {
  const exponent = EXPONENT.exec(before);
  if (exponent) {
    return before.length - exponent[1].length;
  }
  return before.search(isList ? /[^\s,;]*$/ : /\S|$/);
}

/** Changes the sign. Over a selection it always gives a minus, since a new number is being typed. */
function withMinus({ before, selected, after }: AroundCaret, isList: boolean): AroundCaret {
  const text = before + after;
  const at = signIndex(before, isList);
  const wasNegative = MINUS.test(text.charAt(at));
  const digits = wasNegative || text[at] === "+" ? at + 1 : at;
  const sign = wasNegative && selected === "" ? "" : "-";
  return {
    before: text.slice(0, at) + sign + before.slice(digits),
    selected: "",
    after: text.slice(Math.max(digits, before.length)),
  };
}

/**
 * The field once a key has been pressed: a character, or BACKSPACE. Spaces and commas part the
 * numbers of a list, and elsewhere belong to the field's one number.
 */
export function withKey(text: AroundCaret, key: string, isList = false): AroundCaret {
  const { before, selected, after } = text;
  if (key === "-") {
    return withMinus(text, isList);
  }
  if (key !== BACKSPACE) {
    return { before: before + key, selected: "", after };
  }
  return { before: selected === "" ? before.slice(0, -1) : before, selected: "", after };
}
