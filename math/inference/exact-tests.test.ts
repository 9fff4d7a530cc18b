import { expectClose } from "@/testing/assertions";

import { proportionTest } from "..";

const twoSided = (successes, n, p0) => proportionTest({ successes, n }, p0, "twoSided").exactP;

test.each([
  [5, 20, 0.1, 0.0431744952844634],
  [15, 20, 0.9, 0.0431744952844633],
  [4, 16, 0.5, 0.076812744140625],
  [10, 10, 0.3, 5.9049e-6],
  [2, 20, 0.1, 1],
  [3, 9, 0.4, 1],
  [3_003_000, 1e7, 0.3, 0.0384662322310399],
])("%p of %p against %p has the p-value of R's binom.test", (successes, n, p0, p) =>
  expectClose(twoSided(successes, n, p0), p, 1e-10),
);

test("at n = 1e15, too many outcomes to add up, it meets the normal limit", () => {
  // 2 * pnorm(-5e7 / sqrt(1e15 * 0.3 * 0.7))
  expectClose(twoSided(3e14 + 5e7, 1e15, 0.3), 0.000559906248006, 1e-6);
});
