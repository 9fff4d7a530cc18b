import { countField } from "@/domain/numbers/number-field";

import { LEVEL_RULE, SHARE_MARGIN_RULE, shareRule } from "./input-rules";

const read = (rule, text) => {
  const { data, error } = rule.safeParse(text);
  return data ?? error.issues[0].message;
};

test.each([
  ["10.000", "“10.000” reads two ways. Write 10000 or 10."],
  [" 1.000 ", "“1.000” reads two ways. Write 1000 or 1."],
  ["1.250", "n must be a whole number, at least 2."],
  ["10,000", 10000],
  ["10 000", 10000],
  ["1.000.000", 1e6],
  ["10.0", 10],
  ["1000.000", 1000],
])("the count %p gives %p", (text, outcome) =>
  expect(read(countField("n", 2), text)).toBe(outcome),
);

test.each([
  ["5%", 0.05],
  [" 2,5 % ", 0.025],
  ["1.1%", 0.011],
  ["0.5%", 0.005],
  ["５％", 0.05],
  ["0.05", 0.05],
  [" 1 / 6", 1 / 6],
  ["1/0", "“1/0” is not a number."],
  ["5", "p0 must lie between 0 and 1. A percentage needs its sign: 5% is 0.05."],
  ["100%", "p0 must lie between 0 and 1. A percentage needs its sign: 5% is 0.05."],
  ["5%%", "“5%%” is not a number."],
  ["%", "“%” is not a number."],
])("the proportion %p gives %p", (text, outcome) =>
  expect(read(shareRule("p0"), text)).toBe(outcome),
);

test.each(["5", "1", "0.5"])("a proportion's margin of %p gets a message on the unit", (text) =>
  expect(read(SHARE_MARGIN_RULE, text)).toContain("A percentage needs its sign"),
);

test("a level with a percent sign is never read as a share", () =>
  expect(read(LEVEL_RULE, "0.96%")).toBe("The level must be from 50 to 99.999."));
