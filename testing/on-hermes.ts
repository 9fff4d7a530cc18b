// The entry that hermes.test.ts bundles and runs on the Hermes VM.
import "./expo-text-decoder";
import "@/core/adapters/text-decoder";
import { readMatrix, requireMatrix } from "@/domain/csv/read-matrix";
import { isTickedAtFirst, readSamples } from "@/domain/csv/read-samples";
import { readValueText } from "@/domain/paste/read-values";
import * as math from "@/math";
import { countErrors } from "./count-errors";
import { intervalErrors } from "@/math/testing/interval-errors";

declare const INPUT;
declare function print(line: string): void;

function read({ bytes, isMatrix }) {
  try {
    if (isMatrix) {
      const { varNames, values } = requireMatrix(math.runToEnd(readMatrix(Uint8Array.from(bytes))));
      return { names: varNames, matrix: values };
    }
    const { columns, question } = math.runToEnd(readSamples(Uint8Array.from(bytes)));
    return { columns: columns.filter(isTickedAtFirst), question: question?.text };
  } catch (error) {
    return { refused: error.message };
  }
}

function analyze(values) {
  const summary = math.summarize(values);
  return {
    summary,
    interval: math.meanInterval(summary, 0.95),
    counts: math.histogram(values).counts,
    fits: math.fitTests(values, 0.05),
  };
}

const pasted = analyze(
  math.runToEnd(readValueText(INPUT.paste, { continues: false, style: null })).readings[0].values,
);

print(
  JSON.stringify({
    quantiles: INPUT.quantiles.map(({ df, p }) => math.quantile({ kind: "t", df }, p)),
    distributions: INPUT.distributions.map(({ distribution: d, p, x }) => ({
      x: math.quantile(d, p),
      cdf: math.cdf(d, x),
      upperTail: math.upperTail(d, x),
      density: math.density(d, x),
    })),
    samples: INPUT.samples.map(({ values }) => analyze(values)),
    factorizations: INPUT.factorizations.map(({ matrix }) =>
      math.factorize(matrix, { method: "principalFactors", rotation: "varimax" }),
    ),
    r: math.correlate([
      [1, 2, 3],
      [1, 3, 2],
    ]).matrix[0][1],
    files: INPUT.files.map(read),
    intervalErrors: intervalErrors(INPUT.intervals),
    // As text, since JSON would turn a NaN into null.
    countErrors: Object.fromEntries(
      Object.entries(countErrors(INPUT.counts)).map(([name, errors]) => [name, errors.map(String)]),
    ),
    pasted: { n: pasted.summary.n, ...pasted.interval },
  }),
);
