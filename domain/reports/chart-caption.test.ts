import { factorize } from "@/math";

import { chartCaption } from "./chart-caption";
import { factorizationReport } from "./factorization";
import { STALE_NOTE } from "./staleness";

test("a scree chart's caption says how the matrix's rows were chosen, and that it is stale", () => {
  const options = { method: "components", rotation: "none", factors: 1 };
  const remarks = ["Rows with an excluded value are left out (1 value)."];
  const report = factorizationReport(
    { name: "M", n: 9, varNames: ["a", "b"], pairedByPosition: true, remarks },
    options,
    factorize(
      [
        [1, 0.6],
        [0.6, 1],
      ],
      options,
    ),
  );
  expect(chartCaption(report.charts[0], report, { decimals: 3, stale: true })).toEqual([
    STALE_NOTE,
    expect.stringContaining("n:\u00a09 · Rows:\u00a0paired by position"),
    ...remarks,
  ]);
});
