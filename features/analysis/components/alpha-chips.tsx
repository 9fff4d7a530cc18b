import type { ReactElement } from "react";

import { useAlpha } from "@/core/state/use-levels";
import { showAlpha } from "@/domain/numbers/display";
import { ALPHAS } from "@/domain/records/settings";
import { ChoiceChips } from "@/shared/forms/choice-chips";

export function AlphaChips(): ReactElement {
  const [alpha, setAlpha] = useAlpha();
  return (
    <ChoiceChips
      label="Significance α"
      options={ALPHAS}
      nameOf={showAlpha}
      value={alpha}
      onChange={setAlpha}
    />
  );
}
