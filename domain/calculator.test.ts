import * as fc from "fast-check";

import { densityPlot } from "@/domain/charts/density-plot";
import { assertProperty } from "@/testing/assertions";

import { answer, KINDS, readQuery } from "./calculator";

const ask = (kind, mode, texts) => answer(readQuery(kind, mode, texts).query);

test("answers have 6 digits, and a tail is 0 only where it truly is", () => {
  expect(ask("t", "quantile", { df: "7", p: "0,975" }).value).toBe("2.36462");
  expect(ask("chiSquare", "cdf", { df: "4", x: "161.1336015828745" }).otherTail.value).toBe(
    "8.35211e-34",
  );
  expect(ask("normal", "cdf", { mean: "0", sd: "1", x: "-50" }).value).toBe("< 1e-300");
  expect(ask("exponential", "cdf", { rate: "1", x: "-1" }).value).toBe("0");
  expect(ask("t", "quantile", { df: "0.001", p: "0.99" }).value).toBe("out of range");
});

test.each([
  ["normal", "cdf", { mean: "0", sd: "0", x: "1" }, { sd: "σ must be above 0." }],
  ["f", "cdf", { df1: "2", df2: "-1", x: "1" }, { df2: "df2 must be above 0." }],
  [
    "uniform",
    "quantile",
    { min: "2", max: "2", p: "1" },
    { max: "b must be above a.", p: expect.stringContaining("between 0 and 1") },
  ],
])("invalid %s input names its field", (kind, mode, texts, errors) => {
  expect(readQuery(kind, mode, texts)).toEqual({ query: null, errors });
});

test.each([
  { kind: "chiSquare", df: 1 },
  { kind: "chiSquare", df: 1e15 },
  { kind: "t", df: 1 },
  { kind: "f", df1: 1, df2: 1 },
  { kind: "f", df1: 1e9, df2: 1e9 },
])("the curve of %j fills its frame", (distribution) => {
  const {
    span: [from, to],
    top,
    series,
  } = densityPlot(distribution, [[-Infinity, 1]]);
  const tall = Array.from({ length: 100 }, (_, i) =>
    series[0].shape(from + ((to - from) * (i + 0.5)) / 100),
  ).filter((y) => y > top / 4);
  expect(tall.length).toBeGreaterThan(3);
});

test("any valid input gives an answer in words or digits, and a finite frame or none", () => {
  const size = fc.integer({ min: -6, max: 300 }).map((e) => `1e${e}`);
  assertProperty(
    fc.property(
      fc.constantFrom(...KINDS),
      fc.constantFrom("cdf", "quantile"),
      size,
      size,
      size,
      fc.constantFrom("1e-200", "0.5", "0.999999"),
      (kind, mode, a, b, x, p) => {
        const { query } = readQuery(kind, mode, {
          mean: a,
          sd: b,
          df: a,
          df1: a,
          df2: b,
          rate: a,
          min: `-${a}`,
          max: b,
          x,
          p,
        });
        const found = answer(query);
        const plot = densityPlot(query.distribution, [[-Infinity, found.x]]);
        expect(found.value).toMatch(/^(out of range|(< )?-?[\d.]+(e-?\d+)?)$/);
        expect(plot === null || [...plot.span, plot.top].every(Number.isFinite)).toBe(true);
      },
    ),
  );
});

test.each([
  ["f", { df1: "10", df2: "0.01", p: "0.99" }],
  ["f", { df1: "0.01", df2: "10", p: "0.01" }],
  ["chiSquare", { df: "0.01", p: "0.01" }],
])("a %s quantile outside the doubles is out of range: %j", (kind, texts) => {
  expect(ask(kind, "quantile", texts).value).toBe("out of range");
});

test("an answer names its distribution and parameters", () => {
  const texts = {
    mean: "0",
    sd: "1",
    df: "7",
    df1: "10",
    df2: "0,01",
    rate: "2",
    min: "-1",
    max: "3",
    x: "1",
    p: "0.5",
  };
  for (const mode of ["cdf", "quantile"]) {
    expect(KINDS.map((kind) => ask(kind, mode, texts).title)).toEqual([
      "Normal(μ = 0, σ = 1)",
      "t(df = 7)",
      "χ²(df = 7)",
      "F(df1 = 10, df2 = 0.01)",
      "Exponential(λ = 2)",
      "Uniform(a = -1, b = 3)",
    ]);
  }
});
