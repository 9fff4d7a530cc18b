import { expectClose } from "@/testing/assertions";
import { draw, seededRandom } from "@/testing/random";

import { findTies, orderStatistics, roundedFitTests, summarize } from "..";

const tiesIn = (values) => findTies(orderStatistics(values));

/** The counts are those of 0, 1, 2, … steps. */
function testsOf(counts, { step = 1, offset = 0 } = {}) {
  const values = counts.flatMap((count, i) => draw(count, () => offset + step * i));
  return roundedFitTests(tiesIn(values), summarize(values), 0.05);
}

test("ties are found with their step, and only where there are some", () => {
  expect(tiesIn([4, 2.5, 2, 2.5])).toEqual({ step: 0.5, places: [0, 1, 4], starts: [0, 1, 3, 4] });
  expect(tiesIn([1, 2, 3])).toBeNull();
  expect(tiesIn([7, 7, 7])).toBeNull();
});

test("a large continuous sample is told from a few of its values", () => {
  const values = draw(100_000, seededRandom(2).normal);
  const { n, at } = orderStatistics(values);
  const counting = jest.fn(at);
  expect(findTies({ n, at: counting })).toBeNull();
  expect(counting.mock.calls.length).toBeLessThan(500);
});

// From R: `optim` on the likelihood of the steps, or Sheppard's SD, then `shapiro.test` and
// `ks.test` on the spread values.
describe.each([1, 0.1, 5])("in steps of %p", (step) => {
  test("a skewed sample meets R", () => {
    const { shapiro, kolmogorov } = testsOf([5, 14, 9, 6, 3, 0, 2, 0, 0, 1], { step });
    expectClose(shapiro.statistic, 0.868715531113, 1e-6);
    expectClose(shapiro.p, 0.000264925146944, 1e-5);
    expectClose(kolmogorov.normal.statistic, 0.119800621297, 1e-6);
    expectClose(kolmogorov.uniform.statistic, 0.425694443469, 1e-6);
    expectClose(kolmogorov.exponential.statistic, 0.0347667139917, 1e-6);
  });

  test.each([0, 1e7])("a sample at %p with an SD below one step meets R", (offset) => {
    const { shapiro, kolmogorov } = testsOf([9, 60, 24, 7], { step, offset });
    expectClose(shapiro.p, 0.194954725772, 1e-5);
    expectClose(kolmogorov.normal.statistic, 0.0721280183795, 1e-6);
  });
});

test("a die meets R's chisq.test, without an end that is rarer than the rest", () => {
  const whole = testsOf([22, 15, 35, 14, 12, 22]).wholeSteps;
  const part = testsOf([8, 15, 35, 14, 12, 22]).wholeSteps;
  expect([whole.df, part.df]).toEqual([5, 4]);
  expectClose(whole.p, 0.00307437897355, 1e-6);
  expectClose(part.p, 0.00122281573413, 1e-6);
  expect(testsOf([24, 24, 0, 24, 24, 24]).equalCounts.statistic).toBeCloseTo(24, 9);
  expect(testsOf([4, 4, 4, 4, 4, 4]).equalCounts).toEqual({ unavailable: "not enough data" });
});
