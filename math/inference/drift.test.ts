import { hasHermes, runOnHermes } from "@/scripts/hermes";
import groups from "@/testing/fixtures/reference/groups.json";
import { draw, seededRandom, seriesFrom } from "@/testing/random";

import { driftInterval, driftTest, meanInterval, summarize } from "..";

const [michelson] = groups.series;

function expectReference(got, { serial, p, limits }) {
  const ratios = [got.statistic / serial, got.p / p, got.lower / limits[0], got.upper / limits[1]];
  ratios.forEach((ratio) => expect(ratio).toBeCloseTo(1, 11));
}

test.each(groups.series)("$name agrees with R", (series) => {
  expectReference({ ...driftTest(series.values), ...driftInterval(series.values, 0.95) }, series);
});

(hasHermes ? test : test.skip)(
  "they agree on Hermes too",
  async () => {
    const got = JSON.parse(await runOnHermes("testing/drift-on-hermes.ts", groups.series));
    groups.series.forEach((series, i) => expectReference(got[i], series));
  },
  60_000,
);

test.each([1e-200, 1e200])("a unit of %p changes nothing", (unit) => {
  const values = michelson.values.map((value) => value * unit);
  expect(driftTest(values).statistic).toBeCloseTo(michelson.serial, 12);
  expect(driftInterval(values, 0.95).upper / unit).toBeCloseTo(michelson.limits[1], 9);
});

test("values far from zero lose nothing", () => {
  const values = michelson.values.map((value) => value + 1e12);
  expect(driftTest(values).statistic).toBeCloseTo(michelson.serial, 12);
  expect(driftInterval(values, 0.95).upper - 1e12).toBeCloseTo(michelson.limits[1], 3);
});

test("one side at 97.5% has the limit of two at 95%", () => {
  expect(driftInterval(michelson.values, 0.975, { side: "less" })).toEqual({
    lower: -Infinity,
    upper: expect.closeTo(michelson.limits[1], 9),
  });
});

test("what has no answer gets a reason", () => {
  expect(driftTest([1, 2])).toEqual({ unavailable: "n too small" });
  expect(driftTest([3, 3, 3])).toEqual({ unavailable: "zero variance" });
  for (const bad of [NaN, Infinity]) {
    expect(driftInterval([1, bad, 3], 0.95)).toHaveProperty("unavailable");
  }
  expect(driftInterval([1, 2, 4], 1)).toHaveProperty("unavailable");
});

test("99,999 values agree with the cosines taken one by one", () => {
  const n = 99_999;
  const values = seriesFrom(seededRandom(3), n, 0.8);
  const { mean } = summarize(values);
  const sums = draw(20, (j) =>
    values.reduce(
      (sum, x, i) => sum + (x - mean) * Math.cos((Math.PI * (j + 1) * (i + 0.5)) / n),
      0,
    ),
  );
  const margin = (2.085963447265864 * Math.hypot(...sums) * Math.sqrt(2 / 20)) / n;
  expect((driftInterval(values, 0.95).upper - mean) / margin).toBeCloseTo(1, 10);
});

test.each([0.5, 0.8])("it holds at least 92%% at n = 100 and serial correlation %p", (serial) => {
  const random = seededRandom(11);
  const runs = draw(3000, () => seriesFrom(random, 100, serial));
  const held = (intervalOf) =>
    runs.map(intervalOf).filter(({ lower, upper }) => lower < 0 && upper > 0).length / runs.length;
  expect(held((values) => driftInterval(values, 0.95))).toBeGreaterThan(0.92);
  expect(held((values) => meanInterval(summarize(values), 0.95))).toBeLessThan(0.8);
});
