import * as fc from "fast-check";

import { draw, seededRandom } from "@/testing/random";
import { expectClose, assertProperty } from "@/testing/assertions";
import reference from "@/testing/fixtures/reference/samples.json";

import {
  cdf,
  fittedDistributions,
  fitTests,
  histogram,
  meanTest,
  sdTest,
  shapeTests,
  summarize,
} from "..";

function expectTest(actual, expected) {
  if (expected === null) {
    return expect(actual).toEqual({ unavailable: expect.any(String) });
  }
  if (Math.abs(expected.statistic) < 1e-12) {
    expect(actual.statistic).toBeCloseTo(0, 12);
  } else {
    expectClose(actual.statistic, expected.statistic, 1e-6);
  }
  expectClose(actual.p, expected.p, 1e-6);
  expect(actual.df).toBe(expected.df);
}

describe.each(reference)("$name", (sample) => {
  const summary = summarize(sample.values);

  test.each(["twoSided", "less", "greater"])("has the reference %s tests", (side) => {
    const { meanTest: t, sdTest: chi } = sample;
    expectTest(meanTest(summary, t.mu0, side), { statistic: t.statistic, p: t.p[side] });
    expectTest(sdTest(summary, chi.sigma0, side), { statistic: chi.statistic, p: chi.p[side] });
  });

  test("has the reference shape tests, bins and fits", () => {
    const shape = shapeTests(summary);
    if (sample.shape === null) {
      expect(shape).toEqual({ unavailable: "n too small" });
    } else {
      for (const key of ["skewness", "kurtosis"]) {
        expectTest(shape[key], sample.shape[key]);
      }
    }
    const { edges, counts } = histogram(sample.values);
    expect(counts).toEqual(sample.histogram.counts);
    edges.forEach((edge, i) => expectClose(edge, sample.histogram.edges[i], 1e-13));
    const fits = fitTests(sample.values, 0.05);
    for (const family of ["pearson", "kolmogorov"]) {
      for (const [distribution, expected] of Object.entries(sample[family])) {
        expectTest(fits[family][distribution], expected);
      }
    }
  });
});

test("a value on a decimal edge goes right, wherever the sample lies", () => {
  expect(
    histogram(
      draw(11, (i) => i / 10),
      10,
    ).counts,
  ).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 1, 2]);
  assertProperty(
    fc.property(
      fc.integer({ min: -1e9, max: 1e9 }),
      fc.integer({ min: 1, max: 999 }),
      fc.integer({ min: 0, max: 12 }),
      fc.integer({ min: 3, max: 50 }),
      (start, step, places, bins) => {
        const values = draw(bins + 1, (i) => Number(`${start + i * step}e-${places}`));
        expect(histogram(values, bins).counts).toEqual([...Array(bins - 1).fill(1), 2]);
      },
    ),
  );
});

test("zero variance disables the tests, the fit and the histogram", () => {
  const values = Array(7).fill(14.3);
  const summary = summarize(values);
  const { pearson, kolmogorov } = fitTests(values, 0.05);
  const outcomes = [
    meanTest(summary, 1, "less"),
    sdTest(summary, 1, "less"),
    shapeTests(summary),
    histogram(values),
    ...Object.values(pearson),
    ...Object.values(kolmogorov),
  ];
  expect(outcomes).toEqual(Array(9).fill({ unavailable: "zero variance" }));
});

test("the pruned KS search finds the distance that a full scan finds", () => {
  assertProperty(
    fc.property(
      fc.nat(),
      fc.constantFrom(5, 60, 998, 999, 3000),
      fc.constantFrom(2, 1e9),
      (seed, n, grain) => {
        const { normal } = seededRandom(seed);
        const values = [0, ...draw(n, () => Math.round(Math.abs(4 + normal()) * grain) / grain)];
        const sorted = [...values].sort((a, b) => a - b);
        const { kolmogorov } = fitTests(values, 0.05);
        for (const [name, distribution] of Object.entries(fittedDistributions(summarize(values)))) {
          const gaps = sorted.flatMap((x, i) => [
            cdf(distribution, x) - i / (n + 1),
            (i + 1) / (n + 1) - cdf(distribution, x),
          ]);
          expect(kolmogorov[name].statistic).toBeCloseTo(Math.max(...gaps), 13);
        }
      },
    ),
    60,
  );
});

describe.each(["normal", "exponential"])(
  "the corrected verdict on true %s samples",
  (distribution) => {
    test.each([8, 50, 300])("rejects 3.5%% to 6.5%% at α = 0.05 and n = %p", (n) => {
      const next = seededRandom(n)[distribution];
      const rate =
        draw(
          3000,
          () => fitTests(draw(n, next), 0.05).kolmogorov[distribution].correctedRejected,
        ).filter(Boolean).length / 3000;
      expect(rate).toBeGreaterThan(0.035);
      expect(rate).toBeLessThan(0.065);
    });
  },
);
