import * as fc from "fast-check";
import { readFileSync } from "node:fs";

import "@/core/adapters/text-decoder";
import { runToEnd } from "@/math";
import { assertProperty } from "@/testing/assertions";
import { expectSamples } from "@/testing/expected-inputs";
import expected from "@/testing/fixtures/inputs/expected.json";

import { Refusal } from "@/domain/refusal";
import { columnsCsv } from "@/domain/reports/csv-export";
import { isTickedAtFirst, readSamples } from "./read-samples";
import { columnRemark } from "@/domain/csv/5-columns/remarks";

const sheet = (content, options) => runToEnd(readSamples(Buffer.from(content), options));
const valuesCsv = (name, cells, excluded = []) =>
  runToEnd(columnsCsv({ samples: [{ record: { name }, cells, excluded }], groups: [] }));
function ticked(content, options = {}) {
  const { columns, question } = sheet(content, options);
  expect(question).toBeNull();
  return Object.fromEntries(
    columns.filter(isTickedAtFirst).map(({ name, values }) => [name, values]),
  );
}

test.each(Object.entries(expected).filter(([file]) => !file.startsWith("matrix")))(
  "%s reads with no setting changed",
  (file, reading) => {
    const { columns, question } = sheet(readFileSync(`testing/fixtures/inputs/${file}`));
    expectSamples({ columns: columns.filter(isTickedAtFirst), question: question?.text }, reading);
  },
);

test.each([
  ["mixed line ends and empty rows", "x,y\r\n1.5,20\r\r,\n2.5,30\n\n"],
  ["aligned spaces", "   x     y\n 1.5    20\n 2.5    30\n"],
  ["spaces and decimal commas", "x y\n1,5 20\n2,5 30"],
  ["R's write.table", '"x" "y"\n"1" 1.5 20\n"2" 2.5 30\n'],
  ["a pandas index", ",x,y\n0,1.5,20\n1,2.5,30\n"],
  ["a commented header", "# made by rig 4\n# x y\n1.5 20\n2.5 30\n"],
  ["Excel's separator line", "sep=;\nx;y\n1,5;20\n2,5;30"],
  ["a title with commas", "Run 4, Monday, cold\nx;y\n1,5;20\n2,5;30"],
  ["settings above the table", "Operator,Ann\nRate,100\nx,y\n1.5,20\n2.5,30"],
  ["settings above named rows", "Rate,100\n\nid,x,y\na,1.5,20\nb,2.5,30"],
  ["a row of group names", "Details,Values\nx,y\n1.5,20\n2.5,30"],
  ["units in brackets", "x,y\n[furlong],[widget]\n1.5,20\n2.5,30"],
  ["a rule under the header", "x y\n--- ---\n1.5 20\n2.5 30"],
  ["totals under the table", "id,x,y\na,1.5,20\nb,2.5,30\n\nMean,2,25\nSD,0.7,7\n"],
  ["a year as its title", "2024\n\nx,y\n1.5,20\n2.5,30"],
  ["a logger's preamble", "LOG,Station 1,1234,v2\ntime,x,y\nTS,V,%\n10:00,1.5,20\n10:10,2.5,30"],
  ["pipes", "| x | y |\n|---|:---:|\n| 1.5 | 20 |\n| 2.5 | 30 |"],
  ["a footer", "x,y\n1.5,20\n2.5,30\nSource: our lab"],
  ["names that end in a number", "Plot name,x,y\nPlot 1,1.5,20\nPlot 2,2.5,30"],
  ["quoted decimal commas", 'x,y\n"1,5",20\n"2,5",30'],
  ["spaces before quotes", '"x", "y"\n"1.5", "20"\n2.5, 30'],
  ["a line break in a cell", 'x,note,y\n1.5,"a\nb",20\n2.5,c,30'],
  ["both decimal marks", "x;y\n1,5;20\n2.5;30"],
  ["a first row with nothing in it", "id,x,y\na,NA,\nb,1.5,20\nc,2.5,30"],
  ["a row of errors", "id,x,y\na,1.5,20\nb,err,err\nc,2.5,30"],
  ["a comment among the data", "x,y\n1.5,20\n# cold, windy\n2.5,30"],
  ["labels that start with #", "id,x,y\n#1,1.5,20\n#2,2.5,30"],
  ["stray quotes in a remark", 'x,note,y\n1.5,"the "old", wet one",20\n2.5,"Best" plot,30'],
  ["an open quote in a note", 'x,y\n1.5,20\n2.5,30\n"Source: our lab'],
  ["a row below the limit", "id,x,y\nMill,<0.2,n.d.\nWeir,1.5,20\nFord,2.5,30"],
  ["a repeated header", "x,y\n1.5,20\n\nx,y\n2.5,30"],
])("a file with %s reads as a clean one", (_, content) => {
  expect(ticked(content)).toEqual({ x: [1.5, 2.5], y: [20, 30] });
});

test.each([
  ["x,x\n1,2\n3,4", { x: [1, 3], "x (2)": [2, 4] }],
  ["Country,2019,2020\nFrance,1.2,3.4\nPeru,5,6", { 2019: [1.2, 5], 2020: [3.4, 6] }],
  [
    "Source,Bank\n\nName,Code,1960,1961\nAruba,ABW,54,58\nPeru,PER,9,7",
    { 1960: [54, 9], 1961: [58, 7] },
  ],
  ["id,400,410\ns1,0.1,0.2\ns2,0.3,0.4", { 400: [0.1, 0.3], 410: [0.2, 0.4] }],
  ["0,1\n0.5,0.7\n0.1,0.4", { 0: [0.5, 0.1], 1: [0.7, 0.4] }],
  [",0\n0,1.5\n1,2.5", { 0: [1.5, 2.5] }],
  [
    ",20,30\n1.5,25,21\n2.5,28,22",
    { "Column 1": [1.5, 2.5], "Column 2": [20, 25, 28], "Column 3": [30, 21, 22] },
  ],
  [",20,30\n,25,21\n,28,22", { "Column 2": [20, 25, 28], "Column 3": [30, 21, 22] }],
  [",20,30\na,25,21\nb,28,22", { 20: [25, 28], 30: [21, 22] }],
  ["1,2,3\n4,7,9", { "Column 1": [1, 4], "Column 2": [2, 7], "Column 3": [3, 9] }],
  ["x,2020\n1.2,3.4\n5,6", { x: [1.2, 5], 2020: [3.4, 6] }],
  ["a,1,2\nb,5,7\nc,6,9", { "Column 2": [1, 5, 6], "Column 3": [2, 7, 9] }],
  ["My run\n1.5,2\n3.5,4", { "Column 1": [1.5, 3.5], "Column 2": [2, 4] }],
  ["My run\nMass\nkg\n1\n2", { Mass: [1, 2] }],
  ["Mass\nabout 1.5\n1\n2", { Mass: [1, 2] }],
  ["x,,y\n7.5,1,20\n2.5,2,31\n4,3,26", { x: [7.5, 2.5, 4], y: [20, 31, 26] }],
  ["x,,y\n7.5,4,20\n2.5,2,31", { x: [7.5, 2.5], "Column 2": [4, 2], y: [20, 31] }],
  [
    "a,b\n5.9%,44\n2.4%,21\n3%,30\nNext day,\n6.3%,22",
    { "a (%)": [5.9, 2.4, 3, 6.3], b: [44, 21, 30, 22] },
  ],
  ["a,b\n1,2\n3,4\n5\n6\n7\n8", { a: [1, 3, 5, 6, 7, 8], b: [2, 4] }],
  ['Cost\n"1,234"\n980', { Cost: [1234, 980] }],
  ["a;b\n1,234;1\n2,345;2", { a: [1.234, 2.345], b: [1, 2] }],
  ["a;b\n1.234;1,5\n987;2,5", { a: [1234, 987], b: [1.5, 2.5] }],
  ["x\n1 never\n3\n4\n7 always", { x: [1, 3, 4, 7] }],
  ["1. Age,2. Mood\n31,1 - Very hard\n45,3", { "1. Age": [31, 45], "2. Mood": [1, 3] }],
  ["Body mass\n4.5 g\n5 g", { "Body mass (g)": [4.5, 5] }],
  ["x\n(1.5)\n2-\n3", { x: [-1.5, -2, 3] }],
  ["rating,x\nAverage,1\nGood,2\nAverage,3", { x: [1, 2, 3] }],
  [
    "Data: 3 values\n 1 Response : y\n 0 Predictors\nMean: 2\n\nY\n-----\n1\n3\n2",
    { Y: [1, 3, 2] },
  ],
])("%j reads as %j", (content, samples) => expect(ticked(content)).toEqual(samples));

test.each([
  [
    "a,b\n1,1\n2,2\n4,3\n\nc,d\n5,6\n7,9",
    "table",
    { tables: "joined" },
    { a: [1, 2, 4, 5, 7], b: [1, 2, 3, 6, 9] },
  ],
  [
    "a,b\n2,71\n99,99\n4,64\n5,92\n3,58",
    "99",
    { missingCodes: [99], realValues: { "0:1": [99] } },
    { a: [2, 4, 5, 3], b: [71, 99, 64, 92, 58] },
  ],
  [
    "Year,x\n2020,5\n2021,7\n2022,4\nAll,90",
    "Row 5",
    { rowRoles: { 5: "leftOut" } },
    { Year: [2020, 2021, 2022], x: [5, 7, 4] },
  ],
  [
    "Dose,0.1,1,10\nOak,41,75,93\nElm,52,81,88",
    "header",
    { rowRoles: { 1: "header" } },
    { 0.1: [41, 52], 1: [75, 81], 10: [93, 88] },
  ],
  [
    "36,7681\n35,02",
    "Choose the separator",
    { separator: "none" },
    { "Column 1": [36.7681, 35.02] },
  ],
  [
    "100 200\n150 300",
    "Choose the separator",
    { separator: "spaces" },
    { "Column 1": [100, 150], "Column 2": [200, 300] },
  ],
  [
    "Land,2019,2020\nPeru,1.5,3.4\nMali,5.1,6\n\nLand,2021,2022\nPeru,2.5,4\nMali,7,9.5",
    "table",
    { tables: "joined" },
    { 2019: [1.5, 5.1, 2.5, 7], 2020: [3.4, 6, 4, 9.5] },
  ],
  ["1,20\n2,30", "Choose the separator", { separator: "none" }, { "Column 1": [1.2, 2.3] }],
  ["Mass, g\n1,5\n2,5", "Choose the separator", { separator: "none" }, { "Mass, g": [1.5, 2.5] }],
  [
    "a\tb\n1,234\t1\n2,345\t2",
    "“1,234” in column “a”",
    { decimal: "point" },
    { a: [1234, 2345], b: [1, 2] },
  ],
  [
    "a;b\n1.234;1\n987;2",
    "Choose the decimal mark",
    { decimal: "comma" },
    { a: [1234, 987], b: [1, 2] },
  ],
])("%j is asked about, and the answer is followed", (content, question, options, samples) => {
  expect(sheet(content).question.text).toContain(question);
  expect(sheet(content).question.answers.map((answer) => answer.options)).toContainEqual(options);
  expect(ticked(content, options)).toEqual(samples);
});

test.each([
  ["PK\u0003\u0004\u0014\u0000workbook", "not a text file"],
  [" \n", "empty"],
  ["a,b\n1,234.5,2\n3,4", "Row 2 has 3 cells"],
  ["a b c\n1 2 3\n4 5\n6 7 8\n9 10 11", "Row 3 has 2 cells"],
  ['a,b\n1,2\n3,"4\n5,6', "Row 3 has a quotation mark"],
  [`a\n${"1\n".repeat(400_000)}`, "A column of this file is too long"],
  ["1,".repeat(2_000_000), "Row 1 is longer"],
])("case %# is refused with its cause", (content, cause) =>
  expect(() => sheet(content)).toThrow(cause),
);

test.each([
  ["a\n1", "it has 1 value"],
  [`a\n${"1\n".repeat(100_002)}`, "it has 100,002 values"],
  ["a\n4.5 g\n5 kg\n3 g", "mixes units"],
  ['a,b\n"x",y\n"z",w', "holds no numbers"],
])("case %# has no sample, and still shows its table", (content, cause) => {
  const { notes, columns, rows } = sheet(content);
  expect(notes).toEqual(["No column can become a sample."]);
  expect(columnRemark(columns[0])).toContain(cause);
  expect(rows.at(1).role).toBe("header");
});

test("the user's roles overrule every guess", () => {
  const content = "Title\nid,x\nA,1.5\nB,2.5\nC,3.5\nSum,7.5";
  const { count, at } = sheet(content).rows;
  expect(Array.from({ length: count }, (_, i) => at(i + 1).role).join()).toBe(
    "leftOut,header,data,data,data,leftOut",
  );
  expect(ticked(content, { rowRoles: { 6: "data", 4: "leftOut" } })).toEqual({
    x: [1.5, 3.5, 7.5],
  });
  expect(ticked(content, { rowRoles: { 2: "data" } })).toEqual({ "Column 2": [1.5, 2.5, 3.5] });
  expect(ticked(content, { rowRoles: { 3: "header", 6: "leftOut" } })).toEqual({ 1.5: [2.5, 3.5] });
});

test("a named code leaves a gap, and a row that is left out leaves none", () => {
  const [x, y] = sheet("x,y\n1,5\n8,8\n0,6\n3,9", {
    missingCodes: [0],
    rowRoles: { 3: "leftOut" },
  }).columns;
  expect([x.values, x.gaps, x.skipped, y.gaps]).toEqual([
    [1, 3],
    [1, 1],
    [{ row: 4, text: "0" }],
    [],
  ]);
});

test("a long quoted cell is read, and refused once it is longer than a spreadsheet holds", () => {
  const file = (lines) => `x,note\n1,"${'ab""\r\n'.repeat(lines)}"\n5,"${"b".repeat(lines)}"\n3,c`;
  expect(ticked(file(5000))).toEqual({ x: [1, 5, 3] });
  expect(() => sheet(file(50_000))).toThrow("Row 2 has a quotation mark that is not closed in");
});

test("skipped cells are reported by the file's row, and remembered as gaps", () => {
  const [x] = sheet("Title\n\nx,y\n1,1\n,2\n\nabc,3\n4,4\n,5").columns;
  expect(columnRemark(x)).toBe("3 cells skipped: row 5 (empty); row 7 (“abc”); row 9 (empty).");
  expect(x.gaps).toEqual([1, 2, 4, 1]);
});

test("a decimal mark that shows only far down applies to the rows above", () => {
  expect(ticked(`a\tb\n${"1,250\t1\n".repeat(2000)}0,5\t1`).a.slice(-2)).toEqual([1.25, 0.5]);
});

test("a long file with line breaks in its cells loses no row, and reports progress", () => {
  const content = `n,note\n${Array.from({ length: 20_000 }, (_, i) => `${i},"a\nb\nc"`).join("\n")}`;
  expect(ticked(content).n).toEqual(Array.from({ length: 20_000 }, (_, i) => i));
  expect([...readSamples(Buffer.from(content))].length).toBeGreaterThan(2);
});

test("any table comes back, in any dialect", () => {
  const cell = fc.option(
    fc.integer({ min: -1e6, max: 1e6 }).map((x) => x / 100),
    { freq: 8 },
  );
  const dialect = fc.constantFrom(
    [",", "."],
    [";", ","],
    [";", "."],
    ["\t", ","],
    ["\t", "."],
    [" ", "."],
    [" ", ","],
  );
  assertProperty(
    fc.property(
      fc.array(fc.tuple(cell, cell, cell)),
      dialect,
      fc.constantFrom("\n", "\r\n", "\r"),
      fc.boolean(),
      (more, [gap, mark], end, titled) => {
        const rows = [...more, [1, 2, 3], [4, 5, 6]];
        const lines = rows.map((row) =>
          row.map((x) => (x === null ? "NA" : String(x).replace(".", mark))).join(gap),
        );
        const content = [
          ...(titled ? ["Results of run 7", ""] : []),
          ["a", "b", "c"].join(gap),
          ...lines,
        ].join(end);
        const [a, b, c] = [0, 1, 2].map((i) => rows.map((row) => row[i]).filter((x) => x !== null));
        const { columns, question } = sheet(content);
        expect(question ? [a, b, c] : columns.map(({ values }) => values)).toEqual([a, b, c]);
      },
    ),
  );
});

test("exported values import back bit for bit, under their name", () => {
  const values = fc.array(
    fc.oneof(
      fc.double({ min: -1e150, max: 1e150, noNaN: true }),
      fc.constantFrom(1.234, 12, -1.5, -999, 24),
    ),
    { minLength: 2 },
  );
  const name = fc.constantFrom(
    "A",
    "=1+1",
    "-x",
    "2024",
    "1,5",
    "(3)",
    "Mass, g",
    'say "hi"',
    "a;b",
    "Run 4",
    "<b>x</b>",
    "Größe",
    "PM 2.5",
    "Total",
    "Na",
    "None",
    "5 kg",
    "a|b",
    "# x",
    "a;=1+1",
    "'=x",
    "a;'-b",
    "---",
    "sep=;",
    "'tis",
  );
  assertProperty(
    fc.property(name, values, fc.array(fc.nat()), (title, list, picks) => {
      const excluded = [...new Set(picks.map((pick) => pick % list.length))];
      expect(ticked(valuesCsv(title, list))).toEqual({ [title]: list });
      expect(ticked(valuesCsv(title, list, excluded))).toEqual({ [title]: list });
    }),
  );
});

test("a name stays text where semicolons separate", () => {
  expect(valuesCsv("a;=1+1", [1, 2])).toContain(`"a;'=1+1"`);
});

test("any text is read or refused, and never crashes the reader", () => {
  assertProperty(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'12,,;.\n\n\t "a-#'), maxLength: 40, size: "max" }),
      (content) => {
        try {
          return sheet(content).columns.every(({ values }) => values.every(Number.isFinite));
        } catch (error) {
          if (error instanceof Refusal) {
            return true;
          }
          throw error;
        }
      },
    ),
    5000,
  );
});
