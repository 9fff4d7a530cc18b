import { useChoice } from "@/core/state/use-choice";
import { MARGIN_RULE, SHARE_MARGIN_RULE } from "@/domain/inference/input-rules";
import { type SizeBasis, type SizeResult, sizeResult } from "@/domain/inference/sample-size";
import { showLevel } from "@/domain/numbers/display";
import { reportIn } from "@/domain/reports/join-reports";
import type { Report } from "@/domain/reports/report";
import type { Outcome } from "@/math";
import type { LabeledInputProps } from "@/shared/forms/labeled-input";
import { numberInput, type RefusedField } from "@/shared/forms/number-input";

import { useLevel } from "./use-level";

export interface SampleSizeView {
  readonly margin: LabeledInputProps;
  /** The margin, if it is. */
  readonly refused: RefusedField | null;
  /** Null until there is a basis, a level and a margin. */
  readonly result: Outcome<SizeResult> | null;
  readonly report: Report | null;
}

export function useSampleSize(
  subject: string,
  basis: SizeBasis | null,
  isProportion: boolean,
): SampleSizeView {
  const { confidence } = useLevel();
  const { value, refused, props } = numberInput(
    "Margin",
    isProportion ? SHARE_MARGIN_RULE : MARGIN_RULE,
    // The two are in different units, so one must not stand for the other.
    useChoice(subject, isProportion ? "margin of proportion" : "margin of mean", ""),
  );
  const result =
    basis && value !== undefined && confidence !== null
      ? sizeResult(basis, value, confidence)
      : null;
  const atLevel = confidence === null ? "" : `, at ${showLevel(confidence)}`;
  const help = `The ± that you want${atLevel}.${isProportion ? " Write it as 0.03 or 3%." : ""}`;
  return { margin: { ...props, help }, refused, result, report: reportIn(result) };
}
