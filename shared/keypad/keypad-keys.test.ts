import { withKey } from "./keypad-keys";

/** `|` is the caret, and a pair of them a selection. */
function minus(marked, isList = false) {
  const parts = marked.split("|");
  const text = {
    before: parts[0],
    selected: parts.length > 2 ? parts[1] : "",
    after: parts.at(-1),
  };
  const { before, selected, after } = withKey(text, "-", isList);
  return `${before}|${selected}${after}`;
}

test.each([
  ["|", "-|"],
  ["-|", "|"],
  ["-0.464|", "0.464|"],
  ["0.4|64", "-0.4|64"],
  ["|5", "-|5"],
  ["|-5", "|5"],
  ["−4|", "4|"],
  ["+2|", "-2|"],
  [" 1 234,5|", " -1 234,5|"],
  ["1|e-3", "-1|e-3"],
])("minus changes the sign of the number: %s becomes %s", (text, expected) => {
  expect(minus(text)).toBe(expected);
});

test.each([
  ["1e|", "1e-|"],
  ["-1e-|", "-1e|"],
  ["-1.E3|", "-1.E-3|"],
  ["1e+2|1", "1e-2|1"],
  ["1e|-3", "1e|3"],
])("in an exponent, minus changes the exponent's sign: %s becomes %s", (text, expected) => {
  expect(minus(text)).toBe(expected);
});

test.each([
  ["|-0.464|", "-|"],
  ["-|0.464|", "-|"],
  ["1e|-3|", "1e-|"],
])("over a selection, minus starts a negative number: %s becomes %s", (text, expected) => {
  expect(minus(text)).toBe(expected);
});

test.each([
  ["-1 |", "-1 -|"],
  ["1,2|,3", "1,-2|,3"],
  ["1e3;-2|\n3", "1e3;2|\n3"],
])("in a list, minus keeps to the number at the caret: %j becomes %j", (text, expected) => {
  expect(minus(text, true)).toBe(expected);
});
