import * as fc from "fast-check";

export function expectClose(actual, expected, tolerance, context = "") {
  const error = actual === expected ? 0 : Math.abs(actual / expected - 1);
  if (!(error <= tolerance)) {
    throw new Error(
      `${JSON.stringify(context)}: got ${actual}, expected ${expected}; off by ${error}`,
    );
  }
}

/** Runs a property on the same cases every time. */
export function assertProperty(property, numRuns = 300) {
  return fc.assert(property, { seed: 1908, numRuns });
}
