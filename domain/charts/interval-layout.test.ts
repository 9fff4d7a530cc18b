import { meanInterval, summarize } from "@/math";
import { draw, seededRandom } from "@/testing/random";

import { dotLifts, intervalSpans, spreadOf } from "./interval-layout";

test.each([
  [2, false],
  [8, false],
  [100, true],
  [100_000, true],
])("at n = %p the widest interval fills a third of its axis or more", (n, zoomed) => {
  const values = draw(n, seededRandom(3).normal);
  const summary = summarize(values);
  const widest = meanInterval(summary, 0.99);
  const spans = intervalSpans({
    estimate: summary.mean,
    levels: [widest],
    data: spreadOf(values, summary),
  });
  expect(spans.zoomed).toBe(zoomed);
  expect((2 * widest.margin) / (spans.intervals[1] - spans.intervals[0])).toBeGreaterThan(0.33);
  const spread = spreadOf(values, summary);
  expect((spread.dots ?? spread.heights).length).toBeLessThanOrEqual(40);
});

test("dots on one spot pile up within the strip", () => {
  expect(dotLifts([0, 50, 50, 50], 6, 20)).toEqual([0, 0, 6, 12]);
  expect(dotLifts([9, 9, 9, 9, 9], 6, 20).at(-1)).toBe(20);
});
