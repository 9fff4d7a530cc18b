import { readQuery, START_INPUT } from "./query";

const read = (input) => readQuery({ ...START_INPUT, x: "1", count: "1", ...input });

test.each([
  [{ sd: "0" }, { sd: "σ must be above 0." }],
  [{ kind: "f", df2: "-1" }, { df2: "df2 must be above 0." }],
  [
    { kind: "uniform", mode: "quantile", min: "2", max: "2", p: "1" },
    { max: "b must be above a.", p: "p must lie between 0 and 1, both excluded." },
  ],
  [{ mode: "between", from: "2", to: "1" }, { to: "x2 must be at least x1." }],
  [
    { mode: "central", area: "95" },
    { area: "The area must be at least 0.000001, and below 1. A percentage needs its sign: 95%." },
  ],
  [
    { kind: "binomial", trials: "2.5", binomialP: "101%", count: "-1" },
    {
      trials: "n must be a whole number, from 1 to 1,000,000,000.",
      binomialP: "The success probability must be from 0 to 1.",
      count: "x must be a whole number, at least 0.",
    },
  ],
  [
    { kind: "binomial", trials: "1000000001" },
    { trials: "n must be a whole number, from 1 to 1,000,000,000." },
  ],
  [{ kind: "poisson", meanCount: "2e9" }, { meanCount: "λ must be at most 1,000,000,000." }],
  [
    { kind: "poisson", mode: "between", fromCount: "3", toCount: "2" },
    { toCount: "x2 must be at least x1." },
  ],
  [
    { kind: "geometric", geometricP: "0" },
    { geometricP: "The success probability must be from 1e-9 to 1." },
  ],
  [
    { kind: "hypergeometric", population: "4" },
    {
      successes: "K must be at most the population N.",
      draws: "n must be at most the population N.",
    },
  ],
])("%j names its fields", (input, errors) => {
  expect(read(input)).toEqual({ query: null, errors });
});

test("every probability can be a percentage", () => {
  expect(
    read({ kind: "binomial", binomialP: "25%", mode: "quantile", p: "1.1%" }).query,
  ).toMatchObject({
    distribution: { kind: "binomial", trials: 10, p: 0.25 },
    given: [0.011],
  });
  expect(
    read({ kind: "geometric", geometricP: "20%", mode: "central", area: "95%" }).query,
  ).toMatchObject({
    distribution: { kind: "geometric", p: 0.2 },
    given: [0.95],
  });
});

test("a field that is not on screen neither counts nor blocks", () => {
  const { query } = read({ kind: "poisson", mean: "100", sd: "0", x: "1.96", from: "2", to: "1" });
  expect(query).toMatchObject({ distribution: { kind: "poisson", mean: 1 }, given: [1] });
});
