import { scatterDots, type ScatterSpec } from "@/domain/charts/scatter-plot";
import { quoted } from "@/domain/numbers/token";
import { Refusal } from "@/domain/refusal";
import { byPositionFact, droppedRowsFact, excludedFact } from "@/domain/reports/qualifiers";
import type { Report } from "@/domain/reports/report";
import {
  alignmentRemarks,
  alignSamples,
  completeValues,
  type Consent,
} from "@/domain/tables/alignment";
import type { SampleColumn } from "@/domain/tables/column";
import { exclusionsOf } from "@/domain/tables/exclusions";
import { isUnavailable, lineAt, type LineFit, lineFitSteps } from "@/math";

/** All of a relation that takes a pass over the values. */
export interface PairStudy {
  readonly fit: LineFit;
  readonly scatter: ScatterSpec;
  readonly consent: Consent | null;
  /** How the rows were chosen, as facts and as sentences. */
  readonly facts: Report["params"];
  readonly remarks: readonly string[];
}

/** The first sample is x. Throws a Refusal where there is no r. */
export function* pairStudySteps(samples: readonly SampleColumn[]): Generator<number, PairStudy> {
  const alignment = alignSamples(samples, "correlation");
  const [xs, ys] = [0, 1].map((i) => completeValues(alignment, i));
  const names = samples.map(({ record }) => record.name);
  yield 0;
  const fit = yield* lineFitSteps([xs, ys]);
  if (isUnavailable(fit)) {
    const constant = [xs, ys].findIndex((values) => values.every((value) => value === values[0]));
    throw new Refusal(
      constant < 0
        ? `These samples cannot be related: ${fit.unavailable}.`
        : `${quoted(names[constant])} has the same value in every pair, so there is no r and no line.`,
    );
  }
  yield 1;
  const { x, y } = fit;
  return {
    fit,
    scatter: {
      kind: "scatter",
      x: { title: names[0], span: [x.min, x.max] },
      y: { title: names[1], span: [y.min, y.max] },
      dots: scatterDots({ ...x, values: xs }, { ...y, values: ys }),
      line: [lineAt(fit, x.min), lineAt(fit, x.max)],
    },
    consent: alignment.consent,
    facts: [
      ...byPositionFact(alignment.isByPosition),
      ...droppedRowsFact({ kept: fit.n, rows: alignment.rowCount }),
      ...excludedFact(exclusionsOf(samples).join("; ")),
    ],
    remarks: alignmentRemarks(samples, alignment),
  };
}
