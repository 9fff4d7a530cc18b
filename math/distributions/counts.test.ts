import * as fc from "fast-check";

import { assertProperty, expectClose } from "@/testing/assertions";
import { COUNT_TARGETS, countErrors } from "@/testing/count-errors";
import { points } from "@/testing/fixtures/reference/discrete.json";
import { proportions } from "@/testing/fixtures/reference/groups.json";
import { draw } from "@/testing/random";

import {
  cdf,
  countMoments,
  density,
  isCountDistribution,
  MAX_COUNT,
  MIN_GEOMETRIC_P,
  probabilityBetween,
  quantile,
  upperQuantile,
  upperTail,
} from "..";

const binomial = (trials, p) => ({ kind: "binomial", trials, p });
const poisson = (mean) => ({ kind: "poisson", mean });
const geometric = (p) => ({ kind: "geometric", p });
const urn = (population, successes, draws) => ({
  kind: "hypergeometric",
  population,
  successes,
  draws,
});

const logUniform = (least, most) =>
  fc.integer({ min: 0, max: 1e6 }).map((k) => least * (most / least) ** (k / 1e6));

function distributions(most, leastP) {
  const size = logUniform(1, most).map(Math.floor);
  const share = fc.oneof(
    logUniform(leastP, 1),
    logUniform(leastP, 1).map((p) => 1 - p),
    fc.constantFrom(0, 0.5, 1),
  );
  return fc.oneof(
    fc.tuple(size, share).map(([n, p]) => binomial(n, p)),
    logUniform(leastP, most).map(poisson),
    logUniform(leastP, 1).map(geometric),
    fc.tuple(size, share, share).map(([n, a, b]) => urn(n, Math.round(n * a), Math.round(n * b))),
  );
}

test.each(Object.entries(COUNT_TARGETS))("%s meet the reference", (name, target) => {
  expect(Math.max(...countErrors({ points, proportions })[name])).toBeLessThanOrEqual(target);
});

// From R, but for the one in a billion.
test.each([
  ["density", binomial(10, 0.25), 3, 0.250282287597656],
  ["cdf", binomial(10, 0.25), 3.9, 0.775875091552734],
  ["upperTail", poisson(2.5), 4, 0.108821981085849],
  ["density", geometric(0.2), 3, 0.128],
  ["density", urn(50, 5, 10), 2, 0.209839717570654],
  ["cdf", binomial(1e9, 0.5), 499_500_000, 8.98740756787857e-220],
  ["upperTail", poisson(1e9), 1_001_000_000, 1.06014354290025e-219],
  ["upperTail", urn(1e9, 5e8, 5e8), 250_200_000, 1.66801186977843e-141],
  ["density", urn(1e9, 5e8, 5e8), 250_200_000, 5.35452933007118e-144],
  ["upperTail", urn(1e9, 1, 1), 0, 1e-9],
  ["upperQuantile", binomial(1e4, 0.3), 1e-300, 4768],
  ["upperQuantile", poisson(2.5), 1e-300, 201],
  ["upperQuantile", geometric(0.2), 1e-300, 3096],
])("the %s of %j at %d is %d", (name, d, at, expected) => {
  expectClose({ cdf, density, upperQuantile, upperTail }[name](d, at), expected, 1e-9);
});

test.each([
  [binomial(1, 0.5), 0.5, 0.5, 0],
  [binomial(2, 0.1), 0.81, 0.19, 0],
  [binomial(2, 0.1), 0.99, 0.01, 1],
  [binomial(6, 0.1), 0.999999, 0.000001, 5],
  [binomial(999, 0.5), 0.5, 0.5, 499],
  [binomial(1_999_999, 0.5), 0.5, 0.5, 999_999],
  [binomial(999_999_999, 0.5), 0.5, 0.5, 499_999_999],
  [geometric(0.2), 0.488, 0.512, 3],
  [geometric(0.9), 0.99999999, 1e-8, 8],
  [urn(10, 3, 1), 0.7, 0.3, 0],
  [urn(1e7, 5e6, 4_999_999), 0.5, 0.5, 2_499_999],
  [urn(1e9, 5e8, 499_999_999), 0.5, 0.5, 249_999_999],
])("%j, whose tails are exactly %d and %d at %d, has that quantile", (d, lower, upper, x) => {
  expect([quantile(d, lower), upperQuantile(d, upper)]).toEqual([x, x]);
  expect([quantile(d, lower + 1e-11), upperQuantile(d, upper - 1e-11)]).toEqual([x + 1, x + 1]);
});

test.each([
  [binomial(0, 0.3), 0],
  [binomial(7, 0), 0],
  [binomial(7, 1), 7],
  [poisson(0), 0],
  [geometric(1), 1],
  [urn(0, 0, 0), 0],
  [urn(1, 1, 1), 1],
  [urn(9, 0, 4), 0],
  [urn(9, 9, 4), 4],
  [urn(9, 3, 9), 3],
])("%j is always %d", (d, x) => {
  expect([density(d, x), cdf(d, x), upperTail(d, x - 1), probabilityBetween(d, x, x)]).toEqual([
    1, 1, 1, 1,
  ]);
  expect([density(d, x + 1), cdf(d, x - 1), upperTail(d, x)]).toEqual([0, 0, 0]);
  expect([0, 0.3, 1].flatMap((p) => [quantile(d, p), upperQuantile(d, p)])).toEqual(
    draw(6, () => x),
  );
  expect(countMoments(d)).toEqual({ mean: x, sd: 0 });
});

test.each([binomial(10, 0.25), poisson(2.5), geometric(0.2), urn(50, 5, 10)])(
  "%j has nothing off its counts",
  (d) => {
    expect([-Infinity, -1, 2.5, 1e300, Infinity].map((x) => density(d, x))).toEqual([
      0, 0, 0, 0, 0,
    ]);
    expect([-Infinity, -0.5, 1e300, Number.MAX_VALUE, Infinity].map((x) => cdf(d, x))).toEqual([
      0, 0, 1, 1, 1,
    ]);
    expect(probabilityBetween(d, 2.1, 2.9)).toBe(0);
    expect(probabilityBetween(d, 1.5, 2.5)).toBe(density(d, 2));
    expect(probabilityBetween(d, -Infinity, Infinity)).toBe(1);
  },
);

test.each([
  binomial(2.5, 0.5),
  binomial(-1, 0.5),
  binomial(5, 1.1),
  binomial(1e300, 0.5),
  poisson(-1),
  poisson(NaN),
  poisson(Infinity),
  geometric(0),
  urn(10, 11, 2),
  urn(10, 2, 11),
])("%j is refused", (d) => expect(() => cdf(d, 1)).toThrow(RangeError));

test("only the four kinds are counts", () => {
  expect([poisson(1), { kind: "t", df: 1 }].map(isCountDistribution)).toEqual([true, false]);
});

test("the masses add up to 1, to the tails, and to the mean and SD", () => {
  assertProperty(
    fc.property(distributions(300, 0.05), fc.nat(40), (d, x) => {
      const masses = draw(1000, (k) => density(d, k));
      const sum = (weight) => masses.reduce((total, mass, k) => total + mass * weight(k), 0);
      const { mean, sd } = countMoments(d);
      expectClose(
        sum(() => 1),
        1,
        1e-12,
      );
      expectClose(
        sum((k) => k),
        mean,
        1e-12,
      );
      expectClose(Math.sqrt(sum((k) => (k - mean) ** 2)), sd, 1e-10);
      expect(cdf(d, x)).toBeCloseTo(
        sum((k) => k <= x),
        12,
      );
      expect(probabilityBetween(d, x, x + 3)).toBeCloseTo(
        sum((k) => k >= x && k <= x + 3),
        12,
      );
    }),
  );
});

test("up to the limits, a quantile is the least count that reaches p, and the tails add up to 1", () => {
  const shares = fc.oneof(logUniform(1e-300, 0.5), logUniform(0.01, 0.99));
  assertProperty(
    fc.property(distributions(MAX_COUNT, MIN_GEOMETRIC_P), shares, (d, p) => {
      const [low, high] = [quantile(d, p), upperQuantile(d, p)];
      expect(cdf(d, low - 1)).toBeLessThan(p);
      expect(cdf(d, low)).toBeGreaterThanOrEqual(p * (1 - 1e-12));
      expect(upperTail(d, high - 1)).toBeGreaterThan(p);
      expect(upperTail(d, high)).toBeLessThanOrEqual(p * (1 + 1e-12));
      expect(cdf(d, low) + upperTail(d, low)).toBeCloseTo(1, 14);
      expect(density(d, low)).toBeGreaterThan(0);
    }),
    2000,
  );
});
