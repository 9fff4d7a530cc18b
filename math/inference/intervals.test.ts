import { expectClose } from "@/testing/assertions";
import reference from "@/testing/fixtures/reference/samples.json";

import { meanInterval, sdInterval, summarize, varianceInterval } from "..";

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
