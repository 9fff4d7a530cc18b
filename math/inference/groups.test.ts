import * as fc from "fast-check";

import { hasHermes, runOnHermes } from "@/scripts/hermes";
import { assertProperty, expectClose } from "@/testing/assertions";
import generated from "@/testing/fixtures/reference/groups-generated.json";
import reference from "@/testing/fixtures/reference/groups.json";
import { groupErrors } from "@/testing/group-errors";

import { differenceTest, groupTests, pairwiseDifferences, summarize } from "../index";

// The generated cases are random groups, answered by R's oneway.test and t.test.
const cases = [...reference.groups, ...generated];
const summaries = (groups) => groups.map((values) => summarize(values));

test("the tests and pairs are R's", () => {
  expect(Math.max(...groupErrors(cases))).toBeLessThan(1e-9);
});

(hasHermes ? test : test.skip)(
  "they are R's on Hermes too",
  async () => {
    const errors = JSON.parse(await runOnHermes("testing/groups-on-hermes.ts", cases));
    expect(errors).toHaveLength(groupErrors(cases).length);
    expect(Math.max(...errors.map(Number))).toBeLessThan(1e-9);
  },
  60_000,
);

const group = fc.uniqueArray(fc.integer({ min: -99, max: 99 }), { minLength: 2, maxLength: 9 });

test("for two groups, Welch's F is the square of his t", () => {
  assertProperty(
    fc.property(group, group, (a, b) => {
      const { welch } = groupTests(summaries([a, b]));
      const t = differenceTest(summaries([a, b]), 0, "twoSided");
      expectClose(1 + welch.statistic, 1 + t.statistic ** 2, 1e-12);
      expectClose(welch.df2, t.df, 1e-12);
      expectClose(welch.p, t.p, 1e-9);
    }),
  );
});

test("order, units and origin change nothing", () => {
  const moves = [(x) => x + 1e12, (x) => x * 1e140, (x) => x * 1e-200];
  assertProperty(
    fc.property(fc.array(group, { minLength: 2, maxLength: 6 }), (groups) => {
      const plain = groupTests(summaries(groups));
      for (const move of moves) {
        const moved = groupTests(summaries(groups.map((values) => values.map(move)).reverse()));
        expectClose(1 + moved.welch.statistic, 1 + plain.welch.statistic, 1e-9);
        expectClose(1 + moved.classic.statistic, 1 + plain.classic.statistic, 1e-9);
      }
    }),
  );
});

test("what cannot be computed has a reason, and takes nothing else with it", () => {
  const estimates = summaries([
    [5, 5],
    [7, 7],
    [1, 2, 3],
  ]);
  const noSpread = { unavailable: expect.stringContaining("variance") };
  const { welch, classic } = groupTests(estimates);
  expect(welch).toEqual(noSpread);
  // Between: 160 − 900/7 on 2 df. Within: 2 on 4 df.
  expectClose(classic.statistic, 220 / 7, 1e-12);
  expect(pairwiseDifferences(estimates, 0.95)).toMatchObject([
    noSpread,
    { difference: 3 },
    { difference: 5 },
  ]);
  expect(groupTests(estimates.slice(0, 2))).toEqual(noSpread);
  expect(groupTests(estimates.slice(2))).toHaveProperty("unavailable");
  expect(groupTests(summaries([[1], [1, 2]]))).toHaveProperty("unavailable");
  expect(pairwiseDifferences(estimates, 1)).toHaveProperty("unavailable");
});
