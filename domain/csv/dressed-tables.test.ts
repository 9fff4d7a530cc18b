import * as fc from "fast-check";

import { runToEnd } from "@/math";
import { assertProperty } from "@/testing/assertions";
import { draw, seededRandom } from "@/testing/random";

import { isTickedAtFirst, readSamples } from "./read-samples";

const sum = (xs) => xs.reduce((a, b) => a + b, 0);
const mean = (xs) => sum(xs) / xs.length;
const sd = (xs, less) => Math.sqrt(sum(xs.map((x) => (x - mean(xs)) ** 2)) / (xs.length - less));
const median = (xs) => {
  const sorted = [...xs].sort((a, b) => a - b);
  return (sorted[(xs.length - 1) >> 1] + sorted[xs.length >> 1]) / 2;
};
const STATISTICS = {
  Summe: sum,
  Moyenne: mean,
  Standardabweichung: (xs) => sd(xs, 1),
  SD: (xs) => sd(xs, 0),
  Mediana: median,
  Count: (xs) => xs.length,
  Min: (xs) => Math.min(...xs),
  Max: (xs) => Math.max(...xs),
};
const SUMMARIES = [
  [],
  ["Summe"],
  ["Moyenne"],
  ["Moyenne", "Standardabweichung"],
  ["Summe", "Moyenne", "SD"],
  ["Count", "Moyenne", "Standardabweichung", "Min", "Mediana", "Max"],
];

const dress = fc.record({
  seed: fc.nat(),
  rows: fc.constantFrom(6, 10, 30, 80, 700),
  width: fc.integer({ min: 2, max: 4 }),
  dialect: fc.constantFrom([",", "."], [";", ","], ["\t", "."], ["|", "."], ["\t", ","]),
  title: fc.constantFrom([], [["Run 7, cold"], []], [["Plants"], ["Rate", "100"], []]),
  hasYears: fc.boolean(),
  label: fc.constantFrom(
    (i) => `P${i}`,
    (i) => `Site ${"aeiou"[i % 5]}${"klmnprs"[i % 7]}`,
  ),
  unit: fc.constantFrom("#", "# kg", "#%", "$#"),
  code: fc.constantFrom(null, "", "NA", "-999", "9999"),
  summaries: fc.constantFrom(...SUMMARIES),
  place: fc.constantFrom("below", "apart", "above", "subtotals"),
  hasBlank: fc.boolean(),
  hasFooter: fc.boolean(),
});

function dressed({ seed, rows, width, dialect: [gap, mark], ...form }) {
  const { normal } = seededRandom(seed);
  const table = draw(rows, (r) =>
    draw(width, (c) =>
      form.code !== null && r === 3 + c ? null : +(200 + 30 * normal()).toFixed(1),
    ),
  );
  const columnsOf = (part) =>
    draw(width, (c) => part.map((row) => row[c]).filter((x) => x !== null));
  const cell = (x, c) =>
    x === null
      ? form.code
      : (c === 0 ? form.unit : "#").split("#").join(String(x).replace(".", mark));
  const summary = (part, names) =>
    names.map((name) => [
      name,
      ...columnsOf(part).map((xs, c) => cell(+STATISTICS[name](xs).toFixed(2), c)),
    ]);
  const data = table.map((row, r) => [form.label(r), ...row.map(cell)]);
  const half = rows >> 1;
  const whole = summary(table, form.summaries);
  const [upper, lower] = [
    data.slice(0, half),
    [...(form.hasBlank ? [[]] : []), ...data.slice(half)],
  ];
  const body = {
    below: () => [...upper, ...lower, ...whole],
    apart: () => [...upper, ...lower, [], ...whole],
    above: () => [...whole, ...upper, ...lower],
    subtotals: () => [
      ...upper,
      ...summary(table.slice(0, half), ["Summe"]),
      ...lower,
      ...summary(table.slice(half), ["Summe"]),
      ...summary(
        table,
        form.summaries.slice(0, 1).filter((name) => name === "Summe"),
      ),
    ],
  }[form.place]();
  const header = ["Place", ...draw(width, (c) => (form.hasYears ? 2023 - c : `Mass ${"abcd"[c]}`))];
  const lines = [
    ...form.title,
    header,
    ...body,
    ...(form.hasFooter ? [[], ["Source: our lab"]] : []),
  ];
  return { text: lines.map((line) => line.join(gap)).join("\n"), clean: columnsOf(table) };
}

test("a dressed table gives its clean values, or questions that come to an end", () => {
  assertProperty(
    fc.property(dress, (form) => {
      const { text, clean } = dressed(form);
      let sheet = runToEnd(readSamples(Buffer.from(text)));
      const asked = [];
      while (sheet.question) {
        expect(asked).not.toContain(sheet.question.text);
        asked.push(sheet.question.text);
        sheet = runToEnd(readSamples(Buffer.from(text), sheet.question.answers[0].options));
      }
      if (asked.every((question) => question.includes("missing"))) {
        expect(sheet.columns.filter(isTickedAtFirst).map(({ values }) => values)).toEqual(clean);
      }
    }),
    200,
  );
});
