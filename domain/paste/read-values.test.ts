import * as fc from "fast-check";

import { exactText } from "@/domain/numbers/token";
import { runToEnd } from "@/math";
import { assertProperty } from "@/testing/assertions";
import pastes from "@/testing/fixtures/inputs/pastes.json";

import { readValueText } from "./read-values";

const DECIMAL = "Decimal commas";
const THOUSANDS = "Thousands commas";
const SEPARATE = "Commas separate values";
const SPACED = "Thousands spaces";

const read = (text, context = {}) =>
  runToEnd(readValueText(text, { continues: false, style: null, ...context }));
const answer = (text, label, context = {}) =>
  read(text, context).readings.find((reading) => reading.label === label);
const markedIn = (reading) => [...reading.marked.values()];

test.each(pastes)("pasted: $name", ({ text, choose, values, mayStop }) => {
  const { question, readings } = read(text);
  const reading = choose ? answer(text, choose) : readings[0];
  const stops = (question !== null && !choose) || reading.marked.size > 0;
  expect(stops && !mayStop).toBe(false);
  expect(stops ? values : reading.values).toEqual(values);
});

test.each([
  ["", []],
  ["1,2,3", [1, 2, 3]],
  ["36,7", [36, 7]],
  ["1, 2; 3 4\n5", [1, 2, 3, 4, 5]],
  ["1.5,2.5\n3.5,4.5", [1.5, 2.5, 3.5, 4.5]],
  ["1 2 3\n4 5 6\n7 8 9", [1, 2, 3, 4, 5, 6, 7, 8, 9]],
  ["850 740 900 930\n850 950 980 980", [850, 740, 900, 930, 850, 950, 980, 980]],
  ["850\u00a0740\u00a0900\u00a0930", [850, 740, 900, 930]],
  ["1.5\u00a02.5 3", [1.5, 2.5, 3]],
  ["1.5,\r\n\r\n2.5,\r\n3", [1.5, 2.5, 3]],
  ["1\t\n2\t\n3\t", [1, 2, 3]],
  ["1'234.5\n987", [1234.5, 987]],
  ["1\u2009234\n12\u2009000", [1234, 12000]],
  ["1\u00a0234 2\u00a0345", [1234, 2345]],
  ["1，2，3", [1, 2, 3]],
  ["$12\n-$3.5\n($4)", [12, -3.5, NaN]],
  ["₱12\n₱-\n₱ 13.5", [12, 0, 13.5]],
  ["12 %, 13 %, 14 %", [12, 13, 14]],
  ["12 % 13 %", [12, NaN, 13, NaN]],
  ["(1.5)\n2-\n−3", [NaN, NaN, -3]],
  ["1. 12.5\n2. 13.1\n3. 12", [12.5, 13.1, 12]],
  ["1. 2. 3.", [1, 2, 3]],
  ["1, 2, x, 4", [1, 2, NaN, 4]],
  ["3 x 5", [3, NaN, 5]],
  ["1 2 1e200", [1, 2, NaN]],
  ["Body mass, kg\n1.5\n2", [NaN, 1.5, 2]],
  ["Data\n1 2 3", [NaN, 1, 2, 3]],
  ["[1] 1.2 3.4", [NaN, 1.2, 3.4]],
  ["[1, 2, 3]", [NaN, 2, NaN]],
])("%p asks nothing and is %p", (text, values) => {
  expect(read(text)).toMatchObject({ question: null, isTable: false, readings: [{ values }] });
});

test.each([
  ["36,7680\n35,02\n34", DECIMAL, [36.768, 35.02, 34]],
  ["36,7680\n35,02\n34", SEPARATE, [36, 7680, 35, 2, 34]],
  ["1,2,3\n4,5", SEPARATE, [1, 2, 3, 4, 5]],
  ["36,7\n", DECIMAL, [36.7]],
  ["1,234.5", THOUSANDS, [1234.5]],
  ["1 234,5", DECIMAL, [1234.5]],
  ["12,5%", DECIMAL, [12.5]],
  ["1,5; 2,5", DECIMAL, [1.5, 2.5]],
  ["1,5, 2,5, 3", DECIMAL, [1.5, 2.5, 3]],
  ["0,5 , 1,5 , 2,5", DECIMAL, [0.5, 1.5, 2.5]],
  ["1,5,\n2,\n2,5", DECIMAL, [1.5, 2, 2.5]],
  ["1,5,\n2,5,", DECIMAL, [1.5, 2.5]],
  ["1,234 12,000.5", THOUSANDS, [1234, 12000.5]],
  ["1.234,5 2.000 3,5", DECIMAL, [1234.5, 2000, 3.5]],
  ["1\u00a0234,5\n2,5", DECIMAL, [1234.5, 2.5]],
  ["1 234,50 €\n2,50 €", DECIMAL, [1234.5, 2.5]],
  ["1.234.567\n2.000", "Thousands points", [1234567, 2000]],
  ["3.456\n3,4\n3.458", "Decimal points", [3.456, NaN, 3.458]],
  ["Reading\n36,7\n35,1", DECIMAL, [NaN, 36.7, 35.1]],
  ["36,7\n35,1\n3,4,9", DECIMAL, [36.7, 35.1, NaN]],
  ["12\n13,5\n14\n1o,5\n15", DECIMAL, [12, 13.5, 14, NaN, 15]],
  ["1,250\n1,29", THOUSANDS, [1250, NaN]],
  ["1 234\n2 345\n987", SPACED, [1234, 2345, 987]],
  ["1 234\n2 345\n987", "Spaces separate values", [1, 234, 2, 345, 987]],
  ["1 234; 2 345", SPACED, [1234, 2345]],
  ["12，15\n14，18", SEPARATE, [12, 15, 14, 18]],
  ["12，15\n14，18", DECIMAL, [12.15, 14.18]],
])("%p is asked about, and as %s is %p", (text, label, values) => {
  expect(read(text).question).not.toBeNull();
  expect(answer(text, label).values).toEqual(values);
});

test.each([
  ["3.45\n3 45\n3.46", ["3 45"]],
  ["3.45\n3,45\n3.46", ["3,45"]],
  ["3.456\n3,456\n3.458", ["3,456"]],
  ["3.456\n3 456\n3.458", ["3 456"]],
  ["3 45\n3.46", ["3 45"]],
  ["12\n12 3", ["12 3"]],
  ["12\n13\t4\n15", ["13\t4"]],
  ["3.45\n3.46 3.47\n3.48", ["3.46 3.47"]],
  ["3,6,7\n36,9", ["3,6,7"]],
  ["36,7\n36,\n36,9", ["36,"]],
  ["36,7; 36,9; 36,", ["36,"]],
  ["36,7\n36.8\n36,9", ["36.8"]],
  ["3.45, 3 45, 3.46", ["3 45"]],
  ["3.45 3,45 3.46", ["3,45"]],
  ["36,7 36,9 36, 8 37,1", ["36, 8"]],
  ["36,7 36,9 36 ,8 37,1", ["36 ,8"]],
  ["36,7 36,9 36 8 37,1", ["36 8"]],
  ["36,7; 36,9; 36;8; 37,1", ["36 8"]],
  ["36,7, 36,9, 36, 8, 37,1", ["36 8"]],
  ["36,7 36,9 3 7,1 36,5", ["3 7,1"]],
  ["36,75 36,92 37,1 5 36,50", ["37,1 5"]],
  ["36,736,9\n37,1", ["36,736,9"]],
  ["1 0 00 000,0\n1 000 000,0", ["1 0 00 000,0"]],
  ["36,7\n36, 8\n36, 9", ["36, 8", "36, 9"]],
  ["1 234,5 2 345,6", ["1 234,5 2 345,6"]],
  ["7. 45\n8. 46", ["7. 45", "8. 46"]],
  ["36,7 3o,9", ["3o,9"]],
  ["12 kg", ["12 kg"]],
  ["12 kg 13 kg", ["kg", "kg"]],
  ["1 2 3\n4", ["1 2 3"]],
  ["12,5 kg\n13 kg", ["12,5 kg", "13 kg"]],
  ["1. 12\n2. 13\n3.14", ["3.14"]],
])("in %p, %p is marked", (text, cells) => {
  expect(markedIn(read(text).readings[0])).toEqual(cells);
});

test.each([
  ["209\t199\n210\t207", [209, 210, 199, 207]],
  ["1,5\t2,5\r\n\t3,5\r\n4,5", [1.5, 4.5, 2.5, 3.5]],
  ["x,y\n1.5,2\n3.5,4", [NaN, 1.5, 3.5, NaN, 2, 4]],
  ["12.5,a\n13.1,b\n11,a", [12.5, 13.1, 11, NaN, NaN, NaN]],
  ["12.5 ctl\n13.1 drug\n11 ctl", [12.5, 13.1, 11, NaN, NaN, NaN]],
  ["a;b\n1,5;2,5\n3,5;2", [NaN, 1.5, 3.5, NaN, 2.5, 2]],
  ["1  2.5\n2  1.5\n3  2.1", [1, 2, 3, 2.5, 1.5, 2.1]],
  ["170, 65\n182, 80\n175, 71", [170, 182, 175, 65, 80, 71]],
  ["5 6\n7 5\n6 6\n4 7\n5 5", [5, 7, 6, 4, 5, 6, 5, 6, 7, 5]],
])("%p is a table, and as one sample is %p", (text, values) => {
  expect(read(text)).toMatchObject({
    isTable: true,
    question: expect.any(String),
    readings: [{ label: "One sample", values }],
  });
});

test.each(["Temp,C\n36,7\n36,9", "Group A  Group B\n36,7  36,9\n35,1  36,2"])(
  "%p offers both columns and decimal commas",
  (text) => {
    const { isTable, question, readings } = read(text);
    expect([isTable, question, readings[0].style.decimal]).toEqual([
      true,
      expect.any(String),
      "comma",
    ]);
    expect(readings[0].values).toEqual(expect.arrayContaining([36.7, 36.9]));
  },
);

test.each(["Group A  Group B", "Day 1  Day 2"])("the headings %p are those of a table", (top) => {
  expect(read(`${top}\n12 14\n13 12`).isTable).toBe(true);
});

test("a table whose commas read two ways offers both", () => {
  const { readings } = read("1,250\t1,310\n1,275\t1,290");
  expect(readings.map(({ values }) => values[0])).toEqual([1250, 1.25]);
});

test("one decimal-comma value added to a sample is not split", () => {
  expect(answer("36,7", DECIMAL, { continues: true }).values).toEqual([36.7]);
});

test.each([
  ["36,7", [36.7]],
  ["36.7", [36.7]],
  ["36, 8", [NaN]],
  ["1,201\n1,5", [1.201, 1.5]],
  ["2, 4, 4", [2, 4, 4]],
])("once decimal commas are chosen, %p is %p", (text, values) => {
  const { style } = answer("1,5\n2,5", DECIMAL);
  expect(read(text, { continues: true, style })).toMatchObject({
    question: null,
    readings: [{ values }],
  });
});

test.each([
  "2, 4, 4, 4, 5, 5, 7, 9",
  "3.45\n3.5\n12\n4.25\n",
  "850 740 900 930",
  "1.5,2.5\n3.5,4.5",
  "12.1 13.4 11.8 12.9\n13.0 12.2 14.1 12.6\n11.9 13.3",
])("typing %p raises no question and no mark", (text) => {
  for (let end = 0; end <= text.length; end++) {
    const { question, readings } = read(text.slice(0, end));
    expect([end, question, markedIn(readings[0])]).toEqual([end, null, []]);
  }
});

test.each([
  ["\n", 100_000],
  [" , ", 60_000],
  [" ", 20_000],
])("a long paste with %p between its %d values is read whole", (gap, count) => {
  const values = Array.from({ length: count }, (_, i) => i + 0.5);
  const reading = answer(values.map((x) => String(x).replace(".", ",")).join(gap), DECIMAL);
  expect(reading.tooMany).toBe(false);
  expect(reading.values.join()).toBe(values.join());
});

test.each(["\n", " "])("a slip deep in a long paste with %p is marked", (gap) => {
  const text = `${`12${gap}`.repeat(1000)}13,5${gap}${`12${gap}`.repeat(9000)}`;
  expect([...read(text).readings[0].marked]).toEqual([[1000, "13,5"]]);
});

test("two very long rows are a table", () => {
  expect(read(`${"1\t".repeat(9000)}\n${"2\t".repeat(7000)}`).isTable).toBe(true);
});

test.each(["1\n", "1,", "1,5\n", "1\t2\n"])("too many of %p are flagged", (unit) => {
  expect(read(unit.repeat(100_001)).readings.every(({ tooMany }) => tooMany)).toBe(true);
});

test("values come back whatever separates them", () => {
  const values = fc.array(fc.double({ min: -1e150, max: 1e150, noNaN: true }), { minLength: 2 });
  const gaps = fc.constantFrom(" ", "\n", "\r\n", "\t", ", ", ";", " ; ", "\n\n", ",\n");
  assertProperty(
    fc.property(values, gaps, (list, gap) => {
      expect(read(list.map(exactText).join(gap)).readings[0].values).toEqual(list);
    }),
  );
});

describe("a column in one style with one typo", () => {
  const styles = fc.constantFrom(
    { decimal: ".", thousands: "" },
    { decimal: ".", thousands: "", unit: "%" },
    { decimal: ".", thousands: "'" },
    { decimal: ".", thousands: ",", label: THOUSANDS },
    { decimal: ".", thousands: " ", label: SPACED },
    { decimal: ",", thousands: "", label: DECIMAL },
    { decimal: ",", thousands: "", label: DECIMAL, unit: " €" },
    { decimal: ",", thousands: ".", label: DECIMAL },
    { decimal: ",", thousands: "\u00a0", label: DECIMAL },
  );
  const columns = fc.record({
    style: styles,
    decimals: fc.integer({ min: 0, max: 3 }),
    size: fc.constantFrom(1, 10, 100, 1000, 100_000, 1_000_000),
    draws: fc.array(fc.integer({ min: 1000, max: 9999 }), { minLength: 2, maxLength: 8 }),
  });
  const typos = fc.record({
    line: fc.nat(),
    at: fc.nat(),
    key: fc.constantFrom(" ", ";", ",", ".", ", ", "o", "x"),
    replacesMark: fc.boolean(),
  });

  function written(value, decimals, { decimal, thousands, unit = "" }) {
    const [whole, fraction] = value.toFixed(decimals).split(".");
    return (
      whole.replace(/\B(?=(\d{3})+$)/g, thousands) + (fraction ? decimal + fraction : "") + unit
    );
  }

  function mistyped(cell, { at, key, replacesMark }) {
    if (replacesMark && /[.,]/.test(cell)) {
      return cell.replace(/[.,](?=[^.,]*$)/, key);
    }
    const place = 1 + (at % cell.length);
    return cell.slice(0, place) + key + cell.slice(place);
  }

  test("gives the right values or a marked cell, never another n", () => {
    assertProperty(
      fc.property(columns, typos, ({ style, decimals, size, draws }, typo) => {
        // Without decimals, 1.234 is a plain fraction to any reader.
        const places = style.thousands === "." ? Math.max(1, decimals) : decimals;
        const values = draws.map((draw) => Number(((draw * size) / 1000).toFixed(places)));
        const lines = values.map((value) => written(value, places, style));
        const line = typo.line % lines.length;
        lines[line] = mistyped(lines[line], typo);
        const { readings } = read(lines.join("\n"));
        const reading =
          readings.find(({ label }) => label === style.label) ??
          readings.find(({ label }) => !label.includes("separate"));
        // Two typos make another good number: a mark in a whole one, and 1.000.000 for 1.000,000.
        const mayBeNumber =
          (places === 0 && /^[.,]$/.test(typo.key)) ||
          (places === 3 && typo.key === style.thousands);
        const wrong = values.filter(
          (value, i) =>
            reading.values[i] !== value && !reading.marked.has(i) && !(mayBeNumber && i === line),
        );
        expect([lines, reading.values.length]).toEqual([lines, values.length]);
        expect([lines, reading.marked.size > 0 ? [] : wrong]).toEqual([lines, []]);
      }),
      3000,
    );
  });
});
