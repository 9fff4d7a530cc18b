import { hasHermes, runOnHermes } from "@/scripts/hermes";
import { expectClose } from "@/testing/assertions";
import studies from "@/testing/fixtures/reference/studies.json";

import { runToEnd } from "../steps";
import { correlationTest, lineFitSteps, prediction, relation } from "./relation";

const { pairs } = studies;
const [cars] = pairs;

function expectReference(found, pair) {
  const { r, limits, p, intercept, slope, slopeLimits } = pair;
  const expected = {
    r,
    lower: limits[0],
    upper: limits[1],
    intercept,
    slope,
    slopeLower: slopeLimits[0],
    slopeUpper: slopeLimits[1],
  };
  Object.entries(expected).forEach(([key, value]) => expectClose(found[key], value, 1e-13, key));
  expect(found.p / p).toBeCloseTo(1, 11);
}

test.each(pairs)("$name meets R", (pair) => {
  expectReference(relation([pair.x, pair.y], 0.95), pair);
  expect(correlationTest(pair.r, pair.x.length, 0.95).p / pair.p).toBeCloseTo(1, 10);
});

(hasHermes ? test : test.skip)("the pairs meet R on Hermes", async () => {
  const found = JSON.parse(await runOnHermes("testing/relations-on-hermes.ts", pairs));
  pairs.forEach((pair, i) => expectReference(found[i], pair));
});

test("a prediction meets R's predict.lm", () => {
  const found = prediction(runToEnd(lineFitSteps([cars.x, cars.y])), 21, 0.95);
  expectClose(found.value, 65.0014890510949, 1e-13);
  expectClose(found.lower, 33.4225736404645, 1e-13);
  expectClose(found.upper, 96.5804044617253, 1e-13);
});

test.each([
  [1e15, 1],
  [-1e9, 1],
  [0, 1e200],
  [0, 1e-200],
])("an offset of %d and a unit of %d change neither r nor the slope", (offset, unit) => {
  const found = relation(
    [cars.x, cars.y].map((values) => values.map((value) => offset + value * unit)),
    0.95,
  );
  expectClose(found.r, cars.r, 1e-13);
  expectClose(found.slopeLower, cars.slopeLimits[0], 1e-13);
});

test("an exact line and three pairs have sound intervals", () => {
  const exact = relation(
    [
      [0.1, 0.2, 0.3, 0.7],
      [-0.3, -0.6, -0.9, -2.1],
    ],
    0.95,
  );
  expect(exact).toMatchObject({ r: -1, lower: -1, upper: -1, p: 0, slopeLower: exact.slopeUpper });
  // With r = 1/2 and one degree of freedom, p = 1 − (2/π) asin r.
  expect(
    relation(
      [
        [1, 2, 3],
        [1, 3, 2],
      ],
      0.95,
    ),
  ).toMatchObject({ lower: -1, upper: 1, p: expect.closeTo(2 / 3, 13) });
});

test.each([
  [[1, 2, 3], [5, 5, 5], "zero variance"],
  [[1, 2], [3, 4], "n too small"],
  [[1, 2, 3], [1, 2], "unequal lengths"],
  [[1, NaN, 3], [1, 2, 4], "a value is not a finite number"],
  [[1e-300, 2e-300, 4e-300], [1e300, 3e300, 2e300], "out of range"],
])("%j and %j give a reason", (x, y, unavailable) => {
  expect(relation([x, y], 0.95)).toEqual({ unavailable });
});
