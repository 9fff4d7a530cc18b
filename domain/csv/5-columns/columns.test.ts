import { isTickedAtFirst, readSamples } from "@/domain/csv/read-samples";
import { runToEnd } from "@/math";
import { draw } from "@/testing/random";

const sheet = (text, options = {}) => runToEnd(readSamples(Buffer.from(text), options));
const fileOf = (columns) =>
  [
    Object.keys(columns),
    ...draw(columns.a.length, (row) => Object.values(columns).map((cells) => cells[row])),
  ].join("\n");

test("Missing applies to every column, but for one that is named as keeping the code", () => {
  const text = fileOf({
    a: [1, 2, 3, 4, 5, 5, 9, 2, 3, 4, 9, 1],
    b: [1, 1, 2, 1, 9, 2, 1, 6, 1, 2, 3, 1],
    age: [12, 9, 7, 14, 8, 11, 9, 13, 10, 6, 15, 12],
  });
  const { columns } = sheet(text, sheet(text).question.answers[0].options);
  expect(columns.map(({ codes, values }) => [codes, values.length])).toEqual([
    [[{ code: 9, count: 2, isKept: false }], 10],
    [[{ code: 9, count: 1, isKept: false }], 11],
    [[{ code: 9, count: 2, isKept: true }], 12],
  ]);
  expect(sheet(text, { missingCodes: [9] }).columns[2].values).toHaveLength(10);
});

test.each([
  [
    [8, 9],
    [1, 2, 3, 4, 5, 5, 2, 3, 4],
  ],
  [
    [97, 98, 99],
    [1, 2, 3, 4, 5, 5, 2, 3, 4],
  ],
  [
    [-9, -8, -7],
    [31, 45, 27, 52, 38],
  ],
  [
    [-99.9, 999.9],
    [-3.5, 4.1, 7.2, 0.4],
  ],
  [[-0.99], [0.16, 0.21, 0.12, 0.25]],
  [[-6999], [-3.5, 4.1, 7.2, 0.4]],
])("the codes %j beside %j are asked about together", (codes, values) => {
  const text = fileOf({ a: [...values.slice(0, 2), ...codes, ...codes, ...values.slice(2)] });
  expect(sheet(text).question.answers[0].options).toEqual({ missingCodes: codes });
});

test("−1 is a code under positive values, and a value on a scale from −1 to 1", () => {
  const text = fileOf({ a: [34, -1, 51, 28, -1], b: [0, -1, 1, -1, 1], c: [1, 2, -1, 2, 1] });
  expect(sheet(text).question.answers[0].options).toEqual({
    missingCodes: [-1],
    realValues: { "0:1": [-1] },
  });
});

test("a dash in the accounting format is zero, and a bare one is no value", () => {
  const { columns } = sheet("a;b;c\n$-;2,50 €;1\n$(4.00);- €;-\n$3.50;1,25 €;3");
  expect(columns.filter(isTickedAtFirst).map(({ values }) => values)).toEqual([
    [0, -4, 3.5],
    [2.5, 0, 1.25],
    [1, 3],
  ]);
});

test.each(["\t", ",", " "])("labels beside values, split by %p, are groups", (gap) => {
  const rows = ["mass diet", "12.5 ctl", "13.1 drug", "11.2 Ctl", "14.6 NA", "12.9 drug"];
  const { groups, columns } = sheet(rows.join("\n").split(" ").join(gap));
  expect(groups).toMatchObject([{ labels: ["ctl", "drug"], codes: [0, 1, 0, -1, 1], doubt: null }]);
  expect(columns.map(({ values }) => values)).toEqual([[12.5, 13.1, 11.2, 14.6, 12.9]]);
});

test("a long file keeps each row's group, and no text with over 30 labels", () => {
  const labels = draw(5000, (row) => ["north", "", "south"][row % 3]);
  const names = draw(5000, (row) => `plot${row % 31}x`);
  const { groups } = sheet(fileOf({ a: draw(5000, (row) => 1.5 + (row % 7)), labels, names }));
  expect(groups.map(({ codes }) => codes)).toEqual([draw(5000, (row) => [0, -1, 1][row % 3])]);
});
