import { readFileSync } from "node:fs";

import { COUNT_TARGETS } from "./count-errors";
import { INTERVAL_TARGETS } from "@/math/testing/interval-errors";
import { hasHermes, runOnHermes } from "@/scripts/hermes";

import { expectClose } from "./assertions";
import { expectSamples } from "./expected-inputs";
import inputs from "@/testing/fixtures/inputs/expected.json";
import { points } from "@/testing/fixtures/reference/discrete.json";
import distributions from "@/testing/fixtures/reference/distributions.json";
import factorizations from "@/testing/fixtures/reference/factorizations.json";
import { proportions } from "@/testing/fixtures/reference/groups.json";
import intervals from "@/testing/fixtures/reference/intervals.json";
import samples from "@/testing/fixtures/reference/samples.json";
import quantiles from "@/testing/fixtures/reference/t-quantiles.json";

// Node hides what Hermes lacks. There is no Hermes VM for Linux on Arm.
(hasHermes ? describe : describe.skip)("on Hermes", () => {
  let got;

  beforeAll(async () => {
    const files = Object.keys(inputs).map((name) => ({
      bytes: [...readFileSync(`testing/fixtures/inputs/${name}`)],
      isMatrix: name.startsWith("matrix"),
    }));
    const paste = Array.from({ length: 100_000 }, (_, i) => i + 1).join("\n");
    got = JSON.parse(
      await runOnHermes("testing/on-hermes.ts", {
        quantiles,
        distributions,
        samples,
        intervals,
        counts: { points, proportions },
        factorizations,
        files,
        paste,
      }),
    );
  });

  test("quantiles, tails and densities meet the reference", () => {
    quantiles.forEach((row, i) =>
      expectClose(
        got.quantiles[i],
        row.x,
        [0.95, 0.975, 0.995].includes(row.p) ? 4e-15 : 1e-12,
        row,
      ),
    );
    distributions.forEach((row, i) =>
      Object.entries(got.distributions[i]).forEach(([key, value]) =>
        expectClose(value, row[key], 1e-10, row),
      ),
    );
  });

  test("the analysis of each sample meets the reference", () => {
    samples.forEach((sample, i) => {
      const { summary, interval, counts, fits } = got.samples[i];
      expectClose(summary.variance, sample.variance, 1e-13);
      expectClose(interval.lower, sample.intervals[1].mean[0], 1e-13);
      expectClose(fits.kolmogorov.normal.p, sample.kolmogorov.normal.p, 1e-6);
      expect(counts).toEqual(sample.histogram.counts);
    });
  });

  test.each(Object.entries(INTERVAL_TARGETS))("%s meet the reference", (name, target) => {
    expect(Math.max(...got.intervalErrors[name])).toBeLessThanOrEqual(target);
  });

  test.each(Object.entries(COUNT_TARGETS))("%s meet the reference", (name, target) => {
    expect(Math.max(...got.countErrors[name].map(Number))).toBeLessThanOrEqual(target);
  });

  test("correlation and factorization meet the reference", () => {
    expect(got.r).toBe(0.5);
    factorizations.forEach(({ principalFactors: { varimax } }, i) => {
      expect(got.factorizations[i].loadings).toEqual(
        varimax.map((row) => row.map((x) => expect.closeTo(x, 4))),
      );
    });
  });

  test("every input file reads right", () => {
    Object.entries(inputs).forEach(([name, reading], i) => {
      if (!name.startsWith("matrix")) {
        expectSamples(got.files[i], reading);
      } else if ("refused" in reading) {
        expect(got.files[i].refused).toContain(
          reading.refused.replace(/^it must ask.* holds /, ""),
        );
      } else {
        expect(got.files[i]).toMatchObject(reading);
      }
    });
  });

  test("100,000 pasted values reach their interval", () => {
    // From R: t.test(1:100000).
    expect(got.pasted).toMatchObject({
      n: 100_000,
      lower: expect.closeTo(49821.578, 3),
      upper: expect.closeTo(50179.422, 3),
    });
  });
});
