import { MARGIN_RULE } from "@/domain/inference/input-rules";
import { type SizeBasis, type SizeResult, sizeResult } from "@/domain/inference/sample-size";
import type { Report } from "@/domain/reports/report";
import { isUnavailable, type Outcome } from "@/math";
import { type NumberInput, useNumberInput } from "@/shared/forms/use-number-input";

export interface SampleSizeView {
  readonly margin: NumberInput;
  /** Null until there is a basis and a margin. */
  readonly result: Outcome<SizeResult> | null;
  readonly report: Report | null;
}

export function useSampleSize(basis: SizeBasis | null, confidence: number): SampleSizeView {
  const margin = useNumberInput(MARGIN_RULE);
  const result =
    basis && margin.value !== undefined ? sizeResult(basis, margin.value, confidence) : null;
  return { margin, result, report: result && !isUnavailable(result) ? result.report : null };
}
