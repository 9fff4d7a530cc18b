import * as fc from "fast-check";

import { assertProperty } from "@/testing/assertions";

import { linearScale, originOf, placedTicks, roundTicks, titleFrom } from "./axis";
import { chartOf } from "./chart-spec";
import { densityPlot } from "./density-plot";
import { plotChart } from "./plot-chart";

const labels = (span, length = 260) =>
  roundTicks(span, length, { room: (label) => label.length * 8 + 10 }).map(({ label }) => label);

test("ticks are round, with the digits that tell them apart", () => {
  expect(labels([1.8, 9.2], 120)).toEqual(["2", "4", "6", "8"]);
  expect(labels([2.00164, 2.00207])).toEqual(["2.0017", "2.0018", "2.0019", "2.0020"]);
  expect(labels([-1e-9, 1e-9], 120)).toEqual(["-1e-9", "0", "1e-9"]);
});

test("a span of no length has one tick, in the middle", () => {
  expect(labels([5, 5])).toEqual(["5"]);
  expect(linearScale([5, 5], [0, 100])(5)).toBe(50);
});

test("any span has distinct labels that state their values", () => {
  assertProperty(
    fc.property(
      fc.integer({ min: -999, max: 999 }),
      fc.integer({ min: -140, max: 140 }),
      fc.integer({ min: -10, max: 4 }),
      (digits, size, depth) => {
        const [from, range] = [digits * 10 ** size, 3 * 10 ** (size + depth)];
        const ticks = roundTicks([from, from + range], 260, { room: (label) => label.length * 8 });
        expect(new Set(ticks.map(({ label }) => label)).size).toBe(Math.max(1, ticks.length));
        for (const { value, label } of ticks) {
          expect(Math.abs(Number(label) - value)).toBeLessThan(range / 100);
        }
      },
    ),
  );
});

test("only long labels that begin alike are counted from an origin", () => {
  expect(originOf([2.00164, 2.00207])).toBe(0);
  expect(originOf([299_620, 300_070])).toBe(0);
  expect(originOf([1e9, 9e9])).toBe(0);
  expect(titleFrom("Value", originOf([9_999_999.99, 10_000_000.02]))).toBe("Value − 10000000");
  expect(titleFrom("Value", originOf([-10_000_000.02, -10_000_000]))).toBe("Value + 10000000");
});

test("a small phone's axis has two ticks or more at any distance from zero, each at its value", () => {
  assertProperty(
    fc.property(
      fc.integer({ min: -99_999, max: 99_999 }),
      fc.integer({ min: -30, max: 30 }),
      fc.integer({ min: -700, max: 500 }),
      (digits, size, depth) => {
        const [from, range] = [digits * 10 ** size, 10 ** (size + depth / 100)];
        const span = [from, from + range];
        const origin = originOf(span);
        const room = (label) => 8.25 * label.length + 10;
        const ticks = placedTicks({ span, pixels: [0, 190], origin }, { room });
        expect(ticks.length).toBeGreaterThan(1);
        expect(ticks[1].pixel - ticks[0].pixel).toBeGreaterThan(room(ticks[1].label) - 1);
        for (const { label, pixel } of ticks) {
          expect(((origin - from + Number(label)) / range) * 190).toBeCloseTo(pixel, 0);
        }
      },
    ),
    1000,
  );
});

describe("values near 10000000.015", () => {
  const [low, middle, high] = [10_000_000.01, 10_000_000.015, 10_000_000.02];
  const histogram = { edges: [low, middle, high], counts: [1, 2], fittedDensities: [] };
  const interval = (lower, upper) => ({
    kind: "interval",
    title: "Mean",
    estimate: middle,
    confidence: 0.95,
    levels: [{ confidence: 0.95, lower, upper }],
    data: { dots: [low, middle, high] },
  });
  const points = [low, middle, high].map((value, i) => [i - 1, value]);

  test.each([
    ["interval", chartOf(interval(low, high))],
    ["close-up", chartOf(interval(middle - 0.001, middle + 0.001))],
    ["box", chartOf({ kind: "box", low, q1: low, median: middle, q3: high, high, outliers: [] })],
    ["histogram", chartOf({ kind: "histogram", histogram })],
    ["CDF", chartOf({ kind: "cdf", histogram, steps: [[high, 1]] })],
    ["Q-Q", chartOf({ kind: "qq", mean: middle, sd: 0.005, points })],
    [
      "density",
      plotChart(densityPlot({ kind: "normal", mean: middle, sd: 0.003 }, [[-Infinity, middle]])),
    ],
  ])("the %s chart has short labels, and names their origin", (_, chart) => {
    const svg = chart.draw(230, { colors: {}, fonts: {} });
    expect(svg).toMatch(/>\+0\.010?<.*>\+0\.020?</);
    expect(svg).toMatch(/ − 10000000[<,]/);
    expect(svg).not.toMatch(/>10000000\./);
  });
});
