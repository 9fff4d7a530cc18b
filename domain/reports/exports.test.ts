import Papa from "papaparse";

import { loadSample, sampleSpreadReport } from "@/domain/analysis/sample-analysis";
import { factorReport } from "@/domain/factors/factor-report";
import { unfactorableMessage } from "@/domain/factors/unfactorable";
import { testResult } from "@/domain/inference/hypothesis";
import { intervalContext, intervalResult } from "@/domain/inference/interval-result";
import { factorize } from "@/math";
import { studyOf } from "@/testing/factor-study";
import factorizations from "@/testing/fixtures/reference/factorizations.json";
import samples from "@/testing/fixtures/reference/samples.json";

import { exportFileName, reportCsv } from "./csv-export";
import { descriptivesReport } from "@/domain/analysis/descriptives";
import { fitResult } from "@/domain/analysis/fit";
import { joinReports } from "./join-reports";
import { printPage } from "./print-page";
import { cellValue, decisionCells, reportSchema, showReport } from "./report";
import { markedStale } from "./staleness";

const loaded = (name, values) =>
  loadSample({ record: { name, n: values.length }, cells: values, excluded: [] });
const describing = (name, values) => descriptivesReport(loaded(name, values));
const reportsOf = (values) => {
  const sample = loaded("S", values);
  const { study } = sample;
  const choices = { confidence: 0.99, side: "twoSided", sigma: null };
  const tested = (about, nullValue, alternative) =>
    testResult(study, { about, nullValue, alternative, alpha: 0.05, sigma: null }).report;
  return [
    descriptivesReport(sample),
    joinReports([
      intervalResult(
        study,
        choices,
        intervalContext(study, (i) => i),
      ).report,
      sampleSpreadReport(sample, 0.99),
    ]),
    fitResult(sample, { alpha: 0.05, binCount: 5 }).report,
    tested("mean", 1e300, "less"),
    tested("sd", 1e-300, "greater"),
  ];
};

test("a name is plain text in CSV and in print, and a negative number stays a number", () => {
  const csv = reportCsv(describing("=1+1", [-1, -2]));
  expect(csv).toMatch(/^\ufeffStatistic,Value\r\n/);
  expect(csv).toContain("\r\nMean,-1.5\r\n");
  expect(csv).toContain(`\r\nSample,"'=1+1"\r\n`);
  expect(printPage(showReport(describing("<b>x</b>", [1, 2]), 3))).toContain(
    "Sample:\u00a0&#60;b&#62;x&#60;/b&#62;",
  );
});

test.each([
  ["../../etc/passwd", "etc passwd - R.csv"],
  ["=1+1", "1 1 - R.csv"],
  ["<>:?*", "R.csv"],
  ["Größe", "Größe - R.csv"],
  ["😀".repeat(80), `${"😀".repeat(40)} - R.csv`],
])("%p gives a safe file name", (name, file) =>
  expect(exportFileName([name, "R"], "csv")).toBe(file),
);

test("a stale report says so in its CSV and on its page", () => {
  const stale = markedStale(describing("A", [1, 2]));
  for (const text of [reportCsv(stale), printPage(showReport(stale, 3))]) {
    expect(text).toMatch(/Descriptives \(stale\)[^]*Stale: /);
  }
});

test("CSV keeps every digit, and print every column, of a 24-factor solution", () => {
  const { names, matrix } = factorizations[1];
  const options = { method: "components", rotation: "varimax", factors: 24 };
  const report = factorReport(studyOf({ varNames: names, values: matrix }, options, { n: 145 }));
  const lines = Papa.parse(reportCsv(report), { dynamicTyping: true }).data;
  const shown = showReport(report, 3);
  for (const { columns, rows } of report.tables) {
    expect(lines).toEqual(
      expect.arrayContaining([columns, ...rows.map((row) => row.map(cellValue))]),
    );
  }
  expect(printPage(shown).match(/<td[ >]/g)).toHaveLength(
    shown.tables.flatMap(({ rows }) => rows.flatMap((row) => row.slice(1))).length,
  );
});

test.each(
  [
    ...samples.map(({ values }) => values),
    [0, 0],
    [5e-324, 0, 0, 1e-323],
    [1e150, -1e150],
    [1e-200, 3e-200, 2e-200, 9e-200],
    [1, 1 + 2 ** -52, 1, 1],
  ].map((values) => [values]),
)("the reports of sample %# can be stored, and show no NaN, Infinity, -0 or p of 0", (values) => {
  for (const report of reportsOf(values)) {
    expect(reportSchema.parse(JSON.parse(JSON.stringify(report))).tables).toHaveLength(
      report.tables.length,
    );
    for (const { columns, rows } of showReport(report, 3).tables) {
      expect(rows.flat().filter((text) => /NaN|Infinity|undefined|^-0(\.0*)?$/.test(text))).toEqual(
        [],
      );
      expect(rows.filter((row) => Number(row[columns.indexOf("p")]) === 0)).toEqual([]);
    }
  }
});

test("the verdict is not the lenient plain KS one", () => {
  // R's ks.test gives D = 0.255 and p = 0.149, so D* is 1.18, past 0.895.
  const values = [1, 1, 1, 2, 2, 2, 2, 3, 3, 3, 4, 4, 5, 5, 6, 8, 10, 13, 17, 25];
  const { tables, notes } = reportsOf(values)[2];
  expect([tables[2].rows[0].at(-1), tables[3].rows[0].at(-1)].map(cellValue)).toEqual([
    "Accept (do not reject)",
    "Reject",
  ]);
  expect(tables[2].caption).toContain("approximate");
  expect(notes[0]).toMatch(/^Normal: rejected/);
});

test.each([
  [0.9, -0.9, "-0.800. No data"],
  [0.87, 0.5, "Rounding"],
])("r = %p, %p is explained", (r, last, advice) => {
  const values = [
    [1, r, r],
    [r, 1, last],
    [r, last, 1],
  ];
  expect(
    unfactorableMessage(factorize(values, { method: "components", rotation: "none" }), { values }),
  ).toContain(advice);
});

test("a test with no p-value has no decision", () => {
  expect(decisionCells({ statistic: 1, p: NaN }, 0.05)).toEqual(["out of range"]);
});
