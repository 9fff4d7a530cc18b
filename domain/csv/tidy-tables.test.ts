import { runToEnd } from "@/math";
import { draw, seededRandom } from "@/testing/random";

import { readSamples } from "./read-samples";

/** TIDY_TABLES=20000 makes the long run. */
const TABLES = Number(process.env.TIDY_TABLES ?? 1500);
const NAMES = "Ash Birch Cedar Elm Fir Hazel Larch Maple Oak Pine Rowan Yew".split(" ");
const LABELS = [null, null, (r) => `P${r + 1}`, (r) => NAMES[r], (r) => r + 1];

function tidyTable({ uniform }) {
  const between = (low, high) => low + Math.floor(uniform() * (high - low + 1));
  const pick = (list) => list[between(0, list.length - 1)];
  const rows = between(3, 12);
  const likert = () => draw(rows, () => between(1, 5));
  const counts = (most = pick([3, 9, 20])) => draw(rows, () => between(0, most));
  const doubling = (start = between(1, 5)) => draw(rows, (r) => start * 2 ** r);
  const order = pick([1, -1]);
  const sorted = () => pick([likert, counts])().sort((a, b) => order * (a - b));
  const mixed = () => pick([likert, counts, doubling, sorted])();
  const column = pick([likert, counts, doubling, sorted, mixed]);
  const factors = pick([null, null, [1], [1, 2, 3, 10, 0.5]]);
  const columns = [column()];
  for (let more = between(0, 9); more > 0; more--) {
    const factor = factors && uniform() < 0.8 ? pick(factors) : 0;
    columns.push(factor ? pick(columns).map((x) => x * factor) : column());
  }
  const label = pick(LABELS);
  const header = [...(label ? ["Id"] : []), ...columns.map((_, c) => `Item ${"abcdefghij"[c]}`)];
  const body = draw(rows, (r) => [...(label ? [label(r)] : []), ...columns.map((xs) => xs[r])]);
  return { rows, text: [header, ...body].join("\n") };
}

function timeLog({ uniform }) {
  const pick = (list) => list[Math.floor(uniform() * list.length)];
  const rows = 4 + Math.floor(uniform() * 17);
  const [start, step] = [pick([0, 1]), pick([0.05, 0.1, 0.5, 1, 2, 5, 10])];
  const [width, decimals, remarked] = [pick([1, 2, 3]), pick([0, 1, 2]), pick([0, 0.2, 0.5])];
  const remark = () => (uniform() < remarked ? pick(["lamp on", "door shut", "stirred"]) : "");
  const body = draw(rows, (r) => [
    +((start + r) * step).toFixed(2),
    ...draw(width, () => (1 + 8 * uniform()).toFixed(decimals)),
    ...(remarked ? [remark()] : []),
  ]);
  const header = [
    "Time",
    ...["Volts", "Amps", "Lux"].slice(0, width),
    ...(remarked ? ["Remark"] : []),
  ];
  return { rows, text: [header, ...body].join("\n") };
}

function outcome({ rows, text }) {
  const { question, columns } = runToEnd(readSamples(Buffer.from(text)));
  if (question) {
    return "asked";
  }
  return columns.findLast(({ name }) => name !== "Remark").values.length === rows
    ? "whole"
    : "lost";
}

test("ten columns that repeat one another are no evidence of a summary", () => {
  const lines = [NAMES.slice(0, 10), ...[1, 2, 4].map((x) => draw(10, () => x))];
  expect(outcome({ rows: 3, text: lines.join("\n") })).toBe("whole");
});

test("no small tidy table or time log loses a row in silence, and few are asked about", () => {
  const random = seededRandom(12);
  const found = { whole: [], asked: [], lost: [] };
  for (const table of draw(TABLES, (i) => (i % 2 ? timeLog : tidyTable)(random))) {
    found[outcome(table)].push(table.text);
  }
  expect(found.lost).toEqual([]);
  expect(found.asked.length / TABLES).toBeLessThan(0.005);
});
