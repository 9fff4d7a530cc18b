import { useMemo, useState } from "react";

import { wholeField } from "@/domain/numbers/number-field";
import { type FitName, FITS } from "@/domain/records/saved-histogram";
import { automaticBins, MAX_BINS, MIN_BINS } from "@/math";

import { type Fit, useFit } from "./use-fit";
import type { LoadedSample } from "./use-loaded-sample";

const BIN_RULE = wholeField(MIN_BINS, MAX_BINS);

export interface FitView extends Fit {
  readonly binText: string;
  readonly setBinText: (text: string) => void;
  readonly binHelp: string;
  readonly binError: string | undefined;
  readonly applicable: readonly FitName[];
  readonly curves: readonly FitName[];
  readonly toggle: (fit: FitName) => void;
}

export function useFitView(sample: LoadedSample): FitView {
  const { n, min } = sample.summary;
  const [binText, setBinText] = useState("");
  const [curves, setCurves] = useState<readonly FitName[]>(FITS);
  const typed = useMemo(
    () => (binText.trim() === "" ? null : BIN_RULE.safeParse(binText)),
    [binText],
  );
  return {
    ...useFit(sample, typed?.data ?? automaticBins(n), curves),
    binText,
    setBinText,
    binHelp: `${MIN_BINS} to ${MAX_BINS}, or empty for automatic (${automaticBins(n)}).`,
    binError: typed?.error?.issues[0].message,
    applicable: FITS.filter((fit) => fit !== "exponential" || min >= 0),
    curves,
    toggle: (fit) =>
      setCurves(curves.includes(fit) ? curves.filter((other) => other !== fit) : [...curves, fit]),
  };
}
