import { draw, seededRandom } from "@/testing/random";
import { expectClose } from "@/testing/assertions";
import reference from "@/testing/fixtures/reference/samples.json";

import { intervalWarning, meanInterval, sdInterval, summarize, varianceInterval } from "..";

test.each(reference)("$name has the reference intervals", ({ values, intervals }) => {
  const summary = summarize(values);
  for (const { confidence, critical, margin, mean, variance } of intervals) {
    const interval = meanInterval(summary, confidence);
    expectClose(interval.critical, critical, 4e-15);
    expectClose(interval.margin, margin, 1e-13);
    ["lower", "upper"].forEach((end, i) => {
      expectClose(interval[end], mean[i], 1e-13);
      expectClose(varianceInterval(summary, confidence)[end], variance[i], 1e-13);
      expectClose(sdInterval(summary, confidence)[end], Math.sqrt(variance[i]), 1e-13);
    });
  }
});

test("one value is too few, and equal values give zero width", () => {
  expect(meanInterval(summarize([3]), 0.95)).toEqual({ unavailable: "n too small" });
  expect(meanInterval(summarize([3, 3, 3]), 0.95)).toMatchObject({ lower: 3, upper: 3, margin: 0 });
});

describe("the caution", () => {
  const { normal } = seededRandom(7);
  const rate = (n, next) =>
    draw(4000, () => intervalWarning(summarize(draw(n, next)))).filter(Boolean).length / 4000;

  test.each([4, 6, 10, 20, 50, 200])("reaches under 5%% of normal samples at n = %p", (n) => {
    expect(rate(n, normal)).toBeLessThan(0.05);
  });

  test("reaches most lognormal samples at n = 20", () => {
    expect(rate(20, () => Math.exp(normal()))).toBeGreaterThan(0.75);
  });

  test("names a slipped decimal point as an outlier", () => {
    expect(intervalWarning(summarize([9.8, 9.9, 10.1, 10, 9.7, 10.2, 101]))).toBe("outlier");
  });

  test("lets skew pass once n is large enough for it", () => {
    expect(intervalWarning(summarize(draw(5000, seededRandom(1).exponential)))).toBeNull();
  });
});
