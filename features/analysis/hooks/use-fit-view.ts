import { useMemo } from "react";

import { useChoice } from "@/core/state/use-choice";
import { useAlpha } from "@/core/state/use-levels";
import { drawFit, type DrawnFit, wholeFitReport } from "@/domain/analysis/drawn-fit";
import type { HistogramChoices, LoadedSample } from "@/domain/analysis/sample-analysis";
import { countField } from "@/domain/numbers/number-field";
import { type FitName, FITS } from "@/domain/records/saved-histogram";
import { type FitResult, fitResult } from "@/domain/analysis/fit";
import type { Report } from "@/domain/reports/report";
import { automaticBins, exponentialApplies, MAX_BINS, MIN_BINS } from "@/math";
import type { LabeledInputProps } from "@/shared/forms/labeled-input";
import { type NumberInput, numberInput, type RefusedField } from "@/shared/forms/number-input";

const BIN_RULE = countField("Bins", MIN_BINS, MAX_BINS);

export interface FitView {
  readonly bins: LabeledInputProps;
  readonly refused: RefusedField | null;
  readonly isCentred: boolean;
  readonly setCentred: (centred: boolean) => void;
  readonly applicable: readonly FitName[];
  readonly curves: readonly FitName[];
  readonly toggle: (fit: FitName) => void;
  readonly fit: FitResult;
  /** Null while the bin count is refused, and for a sample with no spread. */
  readonly drawn: DrawnFit | null;
  /** All that the screen shows, for its exports. */
  readonly report: Report | null;
}

interface ChosenHistogram extends HistogramChoices {
  readonly typed: NumberInput;
  readonly setCentred: (centred: boolean) => void;
  readonly setCurves: (curves: readonly FitName[]) => void;
}

/** What is chosen in the fit view, which the sample's report follows. */
export function useHistogramChoices({ record: { id }, summary }: LoadedSample): ChosenHistogram {
  const typed = numberInput("Bins", BIN_RULE, useChoice(id, "bins", ""));
  const [isCentred, setCentred] = useChoice(id, "centred bars", false);
  const [curves, setCurves] = useChoice<readonly FitName[]>(id, "curves", FITS);
  const binCount = typed.value ?? automaticBins(summary.n);
  return { typed, binCount, isCentred, setCentred, curves, setCurves };
}

export function useFitView(sample: LoadedSample): FitView {
  const { summary } = sample;
  const [alpha] = useAlpha();
  const { typed, binCount, isCentred, setCentred, curves, setCurves } = useHistogramChoices(sample);
  const automatic = automaticBins(summary.n);
  const fit = useMemo(() => fitResult(sample, { alpha, binCount }), [sample, alpha, binCount]);
  const drawn = useMemo(
    () => drawFit(sample, { binCount, isCentred, curves }),
    [sample, binCount, isCentred, curves],
  );
  return {
    report: drawn && wholeFitReport(drawn, fit),
    bins: {
      ...typed.props,
      placeholder: "Automatic",
      help: `${MIN_BINS} to ${MAX_BINS}, or empty for automatic (${automatic}).${isCentred ? " The Pearson test uses these." : ""}`,
    },
    refused: typed.refused,
    isCentred,
    setCentred,
    applicable: FITS.filter((name) => name !== "exponential" || exponentialApplies(summary)),
    curves,
    toggle: (name) =>
      setCurves(
        curves.includes(name) ? curves.filter((other) => other !== name) : [...curves, name],
      ),
    fit,
    drawn: typed.refused ? null : drawn,
  };
}
