import type { ReactElement } from "react";

import type { LoadedSample } from "@/domain/analysis/sample-analysis";
import { ChoiceChips } from "@/shared/forms/choice-chips";

interface BarChipsProps {
  readonly sample: LoadedSample;
  readonly isCentred: boolean;
  readonly onChange: (isCentred: boolean) => void;
}

/** Offered only for whole numbers in a small range, where equal bins give uneven bars. */
export function BarChips({ sample, isCentred, onChange }: BarChipsProps): ReactElement | null {
  return (
    sample.centredBins() && (
      <ChoiceChips
        hideLabel
        label="Bars"
        options={[false, true]}
        nameOf={(centred) => (centred ? "A bar for each value" : "Equal bins")}
        value={isCentred}
        onChange={onChange}
      />
    )
  );
}
