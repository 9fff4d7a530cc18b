import * as fc from "fast-check";

import {
  histogramOf,
  loadSample,
  noSpreadNote,
  sampleSpreadReport,
} from "@/domain/analysis/sample-analysis";
import { samplePage } from "@/domain/analysis/sample-page";
import { chartOf } from "@/domain/charts/chart-spec";
import { cdfSteps } from "@/domain/charts/fit-plots";
import { testResult } from "@/domain/inference/hypothesis";
import { intervalContext, intervalResult } from "@/domain/inference/interval-result";
import { sizeResult } from "@/domain/inference/sample-size";
import { spreadReport } from "@/domain/inference/spread-intervals";
import { comparisonStudy } from "@/domain/inference/study";
import { meanStudy, proportionStudy } from "@/domain/inference/summary-studies";
import { resultSchema } from "@/domain/records/index-records";
import { FITS } from "@/domain/records/saved-histogram";
import { reportCsv } from "@/domain/reports/csv-export";
import { descriptivesReport } from "@/domain/analysis/descriptives";
import { factorReport } from "@/domain/factors/factor-report";
import { studyOf } from "@/testing/factor-study";
import { fitResult } from "@/domain/analysis/fit";
import { histogramReport } from "@/domain/analysis/histogram";
import { printPage, reportPageHtml } from "@/domain/reports/print-page";
import { reportSchema, showLine, showReport } from "@/domain/reports/report";
import { alignSamples } from "@/domain/tables/alignment";
import { sampleColumn } from "@/domain/tables/column";
import { correlate, isUnavailable } from "@/math";
import { assertProperty } from "@/testing/assertions";

import { newItem, resultRecord } from "./new-records";

const RUNS = 100;
const NOT_A_FIGURE = /.{0,80}(NaN|Infinity|undefined).{0,40}/;

const size = fc.oneof(
  fc.constantFrom(5e-324, 1e-320, 3e-308, 1e-300, 1e-150, 1, 1 + 2 ** -52, 1e15, 1e149, 1e150),
  fc.integer({ min: -3230, max: 1500 }).map((exponent) => 10 ** (exponent / 10)),
);
const value = fc.oneof(
  size,
  size.map((x) => -x),
  fc.constantFrom(0, 1),
);
const count = fc.constantFrom(2, 3, 20, 1e6, 1e15);
const share = fc.constantFrom(5e-324, 1e-300, 1e-15, 0.1, 0.5, 1 - 2 ** -53);
const listOf = (item) => fc.array(item, { minLength: 2, maxLength: 60, size: "medium" });
const few = (item) => fc.array(item, { minLength: 2, maxLength: 5 });
const digit = fc.integer({ min: 0, max: 9 });
const values = fc.oneof(
  few(value),
  listOf(value),
  fc
    .tuple(fc.oneof(few(digit), listOf(digit)), value)
    .map(([digits, x]) => digits.map((d) => (d / 9) * x)),
  fc
    .tuple(fc.oneof(few(digit), listOf(digit)), value)
    .map(([digits, x]) => digits.map((d) => x * (1 - d * 2 ** -53))),
);
const choices = fc.record({
  confidence: fc.constantFrom(0.5, 0.95, 0.99999),
  side: fc.constantFrom("twoSided", "less", "greater"),
  sigma: fc.option(size, { freq: 2 }),
  mean: value,
  positive: size,
  decimals: fc.constantFrom(2, 6),
  binCount: fc.constantFrom(3, 50),
  isCentred: fc.boolean(),
});

const columnOf = (cells) =>
  sampleColumn({ name: "S", n: cells.length, excluded: [], tableId: null, derived: null }, cells);
const stored = (record) => JSON.parse(JSON.stringify(record));

function expectFigures(...texts) {
  const faulty = texts.filter((text) => /NaN|Infinity|undefined/.test(text));
  expect(faulty.map((text) => NOT_A_FIGURE.exec(text)[0])).toEqual([]);
}

/** By the schema alone: what is saved today must need no mending. */
function expectToOpen(report, { decimals }) {
  const opened = reportSchema.parse(stored(report));
  const record = resultRecord(newItem("folder", { id: "bulk", parts: 1 }), report, decimals);
  const page = printPage(showReport(opened, decimals));
  expect(showReport(opened, decimals).tables).toEqual(showReport(report, decimals).tables);
  expectFigures(
    page,
    reportCsv(opened),
    resultSchema.parse(stored(record)).line,
    ...opened.charts.map((spec) => chartOf(spec).summary),
  );
}

function expectSound(result, chosen) {
  if (!isUnavailable(result)) {
    const { line, limits = [], estimate = [], basis = [], working = [] } = result;
    const lines = [line, limits, estimate, basis, ...working.map(({ formula }) => formula)];
    expectFigures(...lines.map((cells) => showLine(cells, chosen.decimals)));
    expectToOpen(result.report, chosen);
  }
}

/** Gives the interval, which every study within the app's limits has. */
function expectStudy(study, chosen, nullValues) {
  const interval = intervalResult(
    study,
    chosen,
    intervalContext(study, (place) => place),
  );
  expect(interval).toHaveProperty("report");
  expectSound(interval, chosen);
  for (const [about, nullValue] of Object.entries(nullValues)) {
    const hypothesis = { about, nullValue, alternative: chosen.side, alpha: 0.01 };
    expectSound(testResult(study, { ...hypothesis, sigma: chosen.sigma }), chosen);
  }
  return interval;
}

function expectFits(sample, chosen) {
  const histogram = histogramOf(sample, { ...chosen, curves: FITS });
  const { report } = fitResult(sample, { ...chosen, alpha: 0.05 });
  expectToOpen(report, chosen);
  if (histogram) {
    const bars = histogramReport("S", histogram);
    const cdf = { kind: "cdf", histogram, steps: cdfSteps(sample.sorted()) };
    expectToOpen({ ...bars, charts: [...bars.charts, cdf] }, chosen);
  }
}

describe("at the ends of what the app takes, a result opens again and shows no NaN or Infinity", () => {
  test("of a sample", () => {
    assertProperty(
      fc.property(values, choices, (numbers, chosen) => {
        const sample = loadSample(columnOf(numbers));
        const interval = expectStudy(sample.study, chosen, {
          mean: chosen.mean,
          sd: chosen.positive,
        });
        expectToOpen(descriptivesReport(sample), chosen);
        expectToOpen(sampleSpreadReport(sample, chosen.confidence), chosen);
        if (!noSpreadNote(sample)) {
          expectFits(sample, chosen);
        }
        const page = samplePage(sample, {
          ...chosen,
          alpha: 0.05,
          curves: FITS,
          tests: [],
          interval,
        });
        expectFigures(reportPageHtml(page, { stale: false, fileNames: [], note: "" }));
      }),
      RUNS,
    );
  });

  test("of a summary", () => {
    assertProperty(
      fc.property(count, value, size, choices, (n, mean, sd, chosen) => {
        const sigmaKnown = chosen.sigma !== null;
        const study = meanStudy([{ n, mean, sd: chosen.sigma ?? sd }], sigmaKnown);
        expectStudy(study, chosen, { mean: chosen.mean, sd: chosen.positive });
        expectToOpen(spreadReport(study, chosen.confidence), chosen);
        expectSound(
          sizeResult(
            { assumed: sigmaKnown ? "σ" : "s", values: [sd] },
            chosen.positive,
            chosen.confidence,
          ),
          chosen,
        );
      }),
      5 * RUNS,
    );
  });

  test("of a proportion", () => {
    assertProperty(
      fc.property(count, share, share, choices, (n, seen, p0, chosen) => {
        const study = proportionStudy([{ successes: Math.round(n * seen), n }]);
        expectStudy(study, { ...chosen, sigma: null }, { proportion: p0 });
        expectSound(sizeResult({ assumed: "π", values: [seen] }, p0, chosen.confidence), chosen);
      }),
      RUNS,
    );
  });

  test("of a comparison", () => {
    assertProperty(
      fc.property(values, values, fc.boolean(), choices, (a, b, paired, chosen) => {
        const samples = [a, b]
          .map((numbers) => (paired ? numbers.slice(0, Math.min(a.length, b.length)) : numbers))
          .map(columnOf);
        const study = comparisonStudy(samples, paired ? alignSamples(samples, "comparison") : null);
        expectStudy(study, { ...chosen, sigma: null }, { difference: chosen.mean });
      }),
      RUNS,
    );
  });

  test("of a factorization", () => {
    const column = fc.uniqueArray(value, { minLength: 4, maxLength: 4 });
    const settings = fc.record({
      method: fc.constantFrom("components", "principalFactors"),
      rotation: fc.constantFrom("none", "varimax"),
      factors: fc.constantFrom(1, 2),
    });
    assertProperty(
      fc.property(few(column), settings, choices, (columns, options, chosen) => {
        const matrix = {
          varNames: columns.map((_, i) => `V${i}`),
          values: correlate(columns).matrix,
        };
        expectToOpen(factorReport(studyOf(matrix, options, { n: 4 })), chosen);
      }),
      RUNS,
    );
  });
});
