import { runToEnd } from "@/math";

import { readSamples } from "@/domain/csv/read-samples";

const RUNS = "Runner,Time\nAda,10.6\nBen,11.4\nCy,10.7\nDi,12.2\nEve,12.0";
const TIMES = [10.6, 11.4, 10.7, 12.2, 12];

function read(text, options = {}) {
  const { columns, question } = runToEnd(readSamples(Buffer.from(text), options));
  return { values: columns.at(-1).values, question: question?.text };
}

test.each([
  "Average,11.4",
  "Grand total:,56.9",
  "Écart-type,0.73",
  "Min,10.6\nMax,12.2",
  "\nNotes\n1 - Ada ran twice.\n2 - Ben fell.",
  "Total,56.9\n(1) Ada ran twice.\n(2) Ben fell.",
  '\n1,"Ada ran twice."\n2,"Ben fell."',
])("%j under a table is left out with no question", (rows) => {
  expect(read(`${RUNS}\n${rows}`)).toEqual({ values: TIMES, question: undefined });
});

test.each(["Total,44.9", "Team,56.9"])(
  "%j has one sign of a summary, and is asked about",
  (row) => {
    expect(read(`${RUNS}\n${row}`)).toEqual({
      values: TIMES,
      question: expect.stringContaining("summary"),
    });
  },
);

test.each([
  ["Flo,11.4", 11.4],
  ["Max,11.9", 11.9],
  ["\nFlo,13", 13],
])("%j is data", (row, value) => {
  expect(read(`${RUNS}\n${row}`)).toEqual({ values: [...TIMES, value], question: undefined });
});

test("an answer about one row changes no other", () => {
  const text = `${RUNS}\nTotal,56.9\nMean,11.38`;
  expect(read(text, { rowRoles: { 2: "leftOut" } })).toEqual({ values: TIMES.slice(1) });
  expect(read(text, { rowRoles: { 8: "data" } })).toEqual({ values: [...TIMES, 11.38] });
});

test("a number among the notes is asked about", () => {
  expect(read("x,y\n1.5,20\n2.5,30\n\nExported by,Tool\nVersion,2.1")).toEqual({
    values: [20, 30],
    question: expect.stringContaining("Row 6"),
  });
});
