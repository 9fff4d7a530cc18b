import * as fc from "fast-check";

import { assertProperty } from "@/testing/assertions";

import { exactText, fieldProblem, parseField, parseMarked, parseToken } from "./token";

test.each([
  ["1.5", 1.5],
  ["-.31", -0.31],
  ["+2", 2],
  ["1e-3", 0.001],
  ["−4", -4],
  ["–4", -4],
  ["5.", 5],
  ["007", 7],
  ["+160.8E-03", 0.1608],
  ["１２", 12],
])("%p is %p", (text, value) => expect(parseToken(text)).toBe(value));

test.each([
  "0x10",
  "0b1",
  " 0x1",
  "Infinity",
  "1e999",
  "1e-999",
  "3kg",
  "",
  " ",
  "-",
  ".",
  "1e",
  "NaN",
  "1.2.3",
  "1_000",
  "10²",
])("%p is not a number", (text) => expect(parseToken(text)).toBeNaN());

test.each([
  ["1,234.5", "point", 1234.5],
  ["1.234,5", "comma", 1234.5],
  ["1\u00a0234,5", "comma", 1234.5],
  ["12,34,567", "point", 1234567],
  ["1,23", "point", NaN],
  ["0,123", "point", NaN],
  ["1.5", "comma", NaN],
])("%p with a decimal %s is %p", (text, mark, value) =>
  expect(parseMarked(text, mark)).toBe(value),
);

test("a field takes a decimal comma, and says when a comma reads two ways", () => {
  expect(parseField("0,6")).toBe(0.6);
  expect(parseField("1,000")).toBeNaN();
  expect(fieldProblem("1,000")).toBe("“1,000” reads two ways. Write 1000 or 1.");
});

test("every double comes back from its text", () => {
  assertProperty(
    fc.property(fc.double({ noNaN: true, noDefaultInfinity: true }), (x) =>
      Object.is(parseToken(exactText(x)), x),
    ),
    2000,
  );
});

test("only text in the decimal grammar is a number", () => {
  const text = fc.string({ unit: fc.constantFrom(..."0119.+-exb o"), maxLength: 5 });
  assertProperty(
    fc.property(text, (token) => {
      const grammatical =
        /^ *[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)? *$/.test(token) && Number.isFinite(Number(token));
      expect(parseToken(token)).toBe(grammatical ? Number(token) : NaN);
    }),
    5000,
  );
});
