import { groupTests, pairwiseDifferences, summarize } from "@/math";

/** The relative error of every figure of these reference cases. It runs on Hermes too. */
export function groupErrors(cases) {
  return cases.flatMap(({ groups, welch, classic, etaSquared, pairs }) => {
    const estimates = groups.map((values) => summarize(values));
    const tests = groupTests(estimates);
    const found = pairwiseDifferences(estimates, 0.95);
    return [
      ...Object.keys(welch).map((key) => [tests.welch[key], welch[key]]),
      ...Object.keys(classic).map((key) => [tests.classic[key], classic[key]]),
      [tests.etaSquared, etaSquared],
      [found.length, pairs.length],
      ...pairs.flatMap(({ limits, p }, i) => [
        [found[i].lower, limits[0]],
        [found[i].upper, limits[1]],
        [found[i].p, p],
      ]),
    ].map(([actual, expected]) => Math.abs(actual / expected - 1));
  });
}
