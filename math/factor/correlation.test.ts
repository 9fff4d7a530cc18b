import * as fc from "fast-check";

import { hasHermes, runOnHermes } from "@/scripts/hermes";
import { assertProperty } from "@/testing/assertions";
import { items } from "@/testing/fixtures/reference/studies.json";
import { draw, seededRandom } from "@/testing/random";

import { correlate, CORRELATION_KINDS } from "..";

const farthest = (a, b) => Math.max(...a.flat().map((x, i) => Math.abs(x - b.flat()[i])));
const cases = items.flatMap(({ columns, complete, leastPairs, ...known }) => [
  { columns, options: { kind: "spearman" }, n: complete, matrix: known.spearman, within: 1e-12 },
  { columns, options: { kind: "polychoric" }, n: complete, matrix: known.polychoric, within: 1e-4 },
  { columns, options: { pairwise: true }, n: leastPairs, matrix: known.pairwise, within: 1e-12 },
]);
const expectReference = (results) =>
  cases.forEach(({ n, matrix, within }, i) => {
    expect(results[i].n).toBe(n);
    expect(farthest(results[i].matrix, matrix)).toBeLessThan(within);
  });

test("every kind meets R", () =>
  expectReference(
    cases.map(({ columns, options }) =>
      correlate(
        columns.map((column) => column.map((x) => x ?? NaN)),
        options,
      ),
    ),
  ));

(hasHermes ? test : test.skip)(
  "and on Hermes",
  async () =>
    expectReference(JSON.parse(await runOnHermes("testing/correlations-on-hermes.ts", cases))),
  60_000,
);

function ofTable(table) {
  const rows = table.flatMap((row, i) => row.flatMap((count, j) => draw(count, () => [i, j])));
  return correlate([rows.map(([i]) => i), rows.map(([, j]) => j)], { kind: "polychoric" });
}

test("only a 2 × 2 table with one empty cell is corrected", () => {
  // With both thresholds at 0, ρ = cos(π · the share that disagrees).
  expect(
    ofTable([
      [40, 10],
      [10, 40],
    ]),
  ).toMatchObject({
    matrix: [[1, expect.closeTo(Math.cos(0.2 * Math.PI), 5)], expect.anything()],
    corrected: [],
  });
  expect(
    ofTable([
      [40, 0],
      [10, 40],
    ]).corrected,
  ).toEqual([[0, 1]]);
  expect(
    ofTable([
      [0, 5],
      [7, 0],
    ]),
  ).toMatchObject({
    matrix: [
      [1, -1],
      [-1, 1],
    ],
    corrected: [],
  });
});

test.each(CORRELATION_KINDS)("%s: a pair is its shared rows, and turns with an item", (kind) =>
  assertProperty(
    fc.property(fc.nat(), (seed) => {
      const { normal, uniform } = seededRandom(seed);
      const trait = draw(60, normal);
      const answer = (x) => Math.max(-2, Math.min(2, Math.round(x + normal() / 2)));
      const [x, y, z] = draw(3, () => trait.map((t) => (uniform() < 0.1 ? NaN : answer(t))));
      const r = correlate([x, y, z], { kind, pairwise: true }).matrix[0][1];
      expect(correlate([y, x.map((value) => -value)], { kind }).matrix[0][1]).toBeCloseTo(-r, 5);
    }),
  ),
);

test("pairwise Spearman is Pearson's r of the ranks within the shared rows", () =>
  assertProperty(
    fc.property(fc.nat(), fc.constantFrom(1, 20, 1e9), (seed, fineness) => {
      const { normal, uniform } = seededRandom(seed);
      const cell = () => (uniform() < 0.2 ? NaN : Math.round(fineness * normal()));
      const pair = draw(2, () => draw(80, cell));
      const ranks = pair
        .map((column) => column.filter((_, row) => !Number.isNaN(pair[0][row] + pair[1][row])))
        .map((kept) => kept.map((x) => kept.reduce((sum, y) => sum + Math.sign(x - y) / 2, 0)));
      const { matrix, n } = correlate(pair, { kind: "spearman", pairwise: true });
      expect(n).toBe(ranks[0].length);
      expect(matrix[0][1]).toBeCloseTo(correlate(ranks).matrix[0][1], 13);
    }),
    100,
  ));

test.each(CORRELATION_KINDS)("%s names the columns at fault", (kind) => {
  const _ = NaN;
  const fault = (...columns) =>
    correlate([[1, 2, 3, 1, 2, 3], ...columns], { kind, pairwise: true });
  expect(fault([1, 2, 3, _, _, _], [_, _, _, 1, 2, 3])).toEqual({
    unavailable: "n too small",
    variables: [1, 2],
  });
  expect(fault([4, 4, 4, 4, 4, 4])).toEqual({ unavailable: "zero variance", variables: [1] });
  expect(fault([4, 5, 4, _, 4, -Infinity]).variables).toEqual([1]);
});
