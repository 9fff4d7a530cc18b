import type { ReactElement } from "react";

import { showLevel } from "@/domain/numbers/display";
import { CONFIDENCE_LEVELS } from "@/domain/records/settings";
import { useLevel } from "@/features/analysis/hooks/use-level";
import { ChipsWithOther } from "@/shared/forms/chips-with-other";

export function LevelChips(): ReactElement {
  const { picked, pick, other, type } = useLevel();
  return (
    <ChipsWithOther
      hideLabel
      label="Confidence level"
      options={CONFIDENCE_LEVELS}
      nameOf={showLevel}
      value={picked}
      onChange={pick}
      other={other}
      onOther={() => type("")}
    />
  );
}
