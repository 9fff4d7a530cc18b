import type { ReactElement } from "react";

import type { LoadedSample } from "@/features/analysis/hooks/use-loaded-sample";
import { useTest } from "@/features/analysis/hooks/use-test";
import { BottomSheet } from "@/shared/components/bottom-sheet";
import type { NumberInput } from "@/shared/forms/use-number-input";

import { SigmaInput } from "./intervals-section";
import { ResultBar } from "./result-bar";
import { TestForm } from "./test-form";

interface HypothesisSheetProps {
  readonly sample: LoadedSample;
  readonly about: "mean" | "sd";
  readonly sigma: NumberInput;
  readonly onClose: () => void;
}

export function HypothesisSheet({
  sample,
  about,
  sigma,
  onClose,
}: HypothesisSheetProps): ReactElement {
  const test = useTest(sample.study, about, sigma.value ?? null);
  return (
    <BottomSheet title={about === "mean" ? "Test the mean" : "Test the SD"} onClose={onClose}>
      <TestForm test={test}>{about === "mean" && <SigmaInput sigma={sigma} />}</TestForm>
      {test.result && <ResultBar report={test.result.report} sources={[sample.record]} />}
    </BottomSheet>
  );
}
