import * as fc from "fast-check";

import { densityPlot } from "@/domain/charts/density-plot";
import { assertProperty } from "@/testing/assertions";

import { answer } from "./answer";
import { isDiscrete, KINDS } from "./kinds";
import { readQuery, START_INPUT } from "./query";

const queryOf = (input) => readQuery({ ...START_INPUT, ...input }).query;
const ask = (input) => answer(queryOf(input));
const lines = ({ figures, related }) => [...figures, ...related];
const values = (input) =>
  lines(ask(input))
    .map(({ value }) => value)
    .join("; ");

const BINOMIAL = { kind: "binomial", trials: "10", binomialP: "0.25" };
const POISSON = { kind: "poisson", meanCount: "2.5" };
const GEOMETRIC = { kind: "geometric", geometricP: "0.2" };
const URN = { kind: "hypergeometric", population: "50", successes: "5", draws: "10" };

// The expected figures are R's.
test.each([
  [
    { ...BINOMIAL, count: "3" },
    "0.775875; 0.250282; 0.525593; 0.474407; 0.224125",
    "2.50000 1.36931",
  ],
  [
    { ...POISSON, count: "5" },
    "0.957979; 0.0668009; 0.891178; 0.108822; 0.0420210",
    "2.50000 1.58114",
  ],
  [
    { ...GEOMETRIC, count: "3" },
    "0.488000; 0.128000; 0.360000; 0.640000; 0.512000",
    "5.00000 4.47214",
  ],
  [{ ...URN, count: "2" }, "0.951740; 0.209840; 0.741900; 0.258100; 0.0482603", "1.00000 0.857143"],
])("%j gives ≤, =, <, ≥ and >, the mean and the SD", (input, probabilities, moments) => {
  expect(values(input)).toBe(probabilities);
  expect(
    ask(input)
      .moments.map(({ value }) => value)
      .join(" "),
  ).toBe(moments);
});

test.each([
  [{ x: "1.96" }, "0.975002; 0.0249979"],
  [{ kind: "chiSquare", df: "4", x: "161.1336015828745" }, "1.00000; 8.35211e-34"],
  [{ ...POISSON, mode: "between", fromCount: "60", toCount: "1000" }, "7.73839e-60"],
  [{ ...BINOMIAL, mode: "between", fromCount: "2", toCount: "4" }, "0.677848"],
  [{ mean: "100", sd: "15", mode: "between", from: "85", to: "120" }, "0.750134"],
  [{ mode: "between", from: "10", to: "11" }, "7.61966e-24"],
  [{ kind: "t", df: "7", mode: "quantile", p: "0,975" }, "2.36462"],
  [{ kind: "uniform", min: "-7", max: "93", mode: "quantile", p: "0.07" }, "0"],
  [{ kind: "uniform", min: "-7", max: "93", mode: "quantile", tail: "upper", p: "0.93" }, "0"],
  [{ kind: "uniform", min: "-7", max: "93", mode: "central", area: "0.86" }, "0; 86.0000"],
  [{ mode: "quantile", tail: "upper", p: "0.5" }, "0"],
  [{ mode: "quantile", tail: "upper", p: "1e-20" }, "9.26234"],
  [{ kind: "chiSquare", df: "4", mode: "central", area: "0.95" }, "0.484419; 11.1433"],
])("%j is %s", (input, expected) => {
  expect(values(input)).toBe(expected);
});

test.each([
  [
    { ...BINOMIAL, mode: "quantile", p: "0.9" },
    ["Least x with P(X ≤ x) ≥ 0.9: 4", "P(X ≤ 4): 0.921873"],
  ],
  [
    { ...BINOMIAL, mode: "quantile", tail: "upper", p: "0.05" },
    ["Least x with P(X > x) ≤ 0.05: 5", "P(X > 5): 0.0197277"],
  ],
  [
    { kind: "binomial", trials: "100", mode: "central", area: "0.95" },
    [
      "Lower limit of the central 95%: 40",
      "Upper limit of the central 95%: 60",
      "P(40 ≤ X ≤ 60): 0.964800",
    ],
  ],
  [
    { ...URN, population: "5", successes: "3", draws: "3", mode: "central", area: "0.8" },
    [
      "Lower limit of the central 80%: 1",
      "Upper limit of the central 80%: 2",
      "P(1 ≤ X ≤ 2): 0.900000",
    ],
  ],
])("the count found for %j comes with the probability that it really gives", (input, expected) => {
  expect(lines(ask(input)).map(({ label, value }) => `${label}: ${value}`)).toEqual(expected);
});

test.each([
  [{ x: "-50" }, "< 1e-300; 1.00000"],
  [{ kind: "exponential", x: "-1" }, "0; 1"],
  [{ mode: "between", from: "1", to: "1" }, "0"],
  [{ ...BINOMIAL, count: "11" }, "1; 0; 1; 0; 0"],
  [{ ...BINOMIAL, binomialP: "1", count: "10" }, "1; 1; 0; 1; 0"],
  [{ ...BINOMIAL, binomialP: "0", count: "0" }, "1; 1; 0; 1; 0"],
  [{ ...GEOMETRIC, count: "0" }, "0; 0; 0; 1; 1"],
  [{ ...GEOMETRIC, geometricP: "1", count: "1" }, "1; 1; 0; 1; 0"],
  [{ ...URN, successes: "48", count: "7" }, "0; 0; 0; 1; 1"],
  [{ ...POISSON, count: "1000" }, "1.00000; < 1e-300; 1.00000; < 1e-300; < 1e-300"],
])("only the impossible reads 0, and only the certain 1: %j", (input, expected) => {
  expect(values(input)).toBe(expected);
});

test.each([
  { kind: "t", df: "0.001", p: "0.99" },
  { kind: "f", df1: "10", df2: "0.01", p: "0.99" },
  { kind: "f", df1: "0.01", df2: "10", p: "0.01" },
  { kind: "chiSquare", df: "0.01", p: "0.01" },
])("a quantile outside the doubles is out of range: %j", (input) => {
  expect(values({ ...input, mode: "quantile" })).toBe("out of range");
});

test("an answer names its distribution and parameters", () => {
  const input = { df2: "0,01", min: "-1", mode: "quantile", p: "0.3" };
  expect(Object.keys(KINDS).map((kind) => ask({ ...input, kind }).title)).toEqual([
    "Normal(μ = 0, σ = 1)",
    "t(df = 10)",
    "χ²(df = 10)",
    "F(df1 = 5, df2 = 0.01)",
    "Exponential(λ = 1)",
    "Uniform(a = -1, b = 1)",
    "Binomial(n = 10, p = 0.5)",
    "Poisson(λ = 1)",
    "Geometric(p = 0.5)",
    "Hypergeometric(N = 50, K = 5, n = 10)",
  ]);
});

const power = (min, max) => fc.integer({ min, max }).map((e) => `1e${e}`);
const twoPowers = (min, max) =>
  fc.tuple(power(min, max), power(min, max)).map((pair) => pair.sort((a, b) => a - b));

const continuousInput = fc
  .tuple(power(-6, 300), power(-6, 300), twoPowers(-6, 300))
  .map(([a, b, [from, to]]) => ({
    mean: a,
    sd: b,
    df: a,
    df1: a,
    df2: b,
    rate: a,
    min: `-${a}`,
    max: b,
    x: from,
    from,
    to,
  }));

const discreteInput = fc
  .tuple(twoPowers(0, 9), power(-9, 0), power(-300, 9), twoPowers(0, 15))
  .map(([[few, many], share, meanCount, [fromCount, toCount]]) => ({
    trials: many,
    binomialP: share,
    geometricP: share,
    meanCount,
    population: many,
    successes: few,
    draws: few,
    count: fromCount,
    fromCount,
    toCount,
  }));

const anyInput = fc.constantFrom(...Object.keys(KINDS)).chain((kind) =>
  fc.tuple(
    isDiscrete(kind) ? discreteInput : continuousInput,
    fc.record({
      kind: fc.constant(kind),
      mode: fc.constantFrom("cdf", "quantile", "between", "central"),
      tail: fc.constantFrom("lower", "upper"),
      p: fc.constantFrom("1e-200", "0.5", "0.999999"),
      area: fc.constantFrom("1e-6", "0.95", "0.9999999999999999"),
    }),
  ),
);

test("any valid input gives an answer in words or digits, and a finite frame or none", () => {
  assertProperty(
    fc.property(anyInput, ([texts, choices]) => {
      const query = queryOf({ ...texts, ...choices });
      const found = answer(query);
      const plot = densityPlot(query.distribution, [found.shaded]);
      for (const { value } of [...lines(found), ...found.moments]) {
        expect(value).toMatch(/^(out of range|(< )?-?[\d.]+(e-?\d+)?)$/);
      }
      expect(plot === null || [...plot.span, plot.top].every(Number.isFinite)).toBe(true);
    }),
  );
});
