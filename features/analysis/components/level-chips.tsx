import type { ReactElement } from "react";

import { useConfidence } from "@/core/state/use-levels";
import { LEVEL_RULE } from "@/domain/inference/input-rules";
import { showLevel } from "@/domain/numbers/display";
import { CONFIDENCE_LEVELS } from "@/domain/records/settings";
import { ChipsWithOther } from "@/shared/forms/chips-with-other";

export function LevelChips(): ReactElement {
  const [confidence, setConfidence] = useConfidence();
  return (
    <ChipsWithOther
      hideLabel
      label="Confidence level"
      otherLabel="Level in %"
      rule={LEVEL_RULE}
      options={CONFIDENCE_LEVELS}
      nameOf={showLevel}
      value={confidence}
      onChange={setConfidence}
    />
  );
}
