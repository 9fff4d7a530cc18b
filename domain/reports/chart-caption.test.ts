import { factorReport } from "@/domain/factors/factor-report";
import { studyOf } from "@/testing/factor-study";

import { chartCaption } from "./chart-caption";
import { STALE_NOTE } from "./staleness";

test("a scree chart's caption says how the matrix's rows were chosen, and that it is stale", () => {
  const remarks = ["Rows with an excluded value are left out (1 value)."];
  const values = [
    [1, 0.6],
    [0.6, 1],
  ];
  const report = factorReport(
    studyOf({ varNames: ["a", "b"], values }, {}, { n: 9, pairedByPosition: true, remarks }),
  );
  expect(chartCaption(report.charts[0], report, { decimals: 3, stale: true })).toEqual([
    STALE_NOTE,
    expect.stringContaining("n:\u00a09 · Rows:\u00a0paired by position"),
    ...remarks,
  ]);
});
