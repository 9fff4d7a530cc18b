import { useState } from "react";

import { setFactorSettings } from "@/core/library/matrices";
import { useServices } from "@/core/state/services";
import type { MatrixRecord } from "@/domain/records/index-records";
import type { FactorSettings } from "@/domain/records/result-settings";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

export interface FactorChoices {
  readonly settings: FactorSettings;
  readonly choose: (change: Partial<FactorSettings>) => void;
  /** Why the last choice was not stored. */
  readonly problem: string | null;
}

/** A choice shows at once, and is stored with the matrix. */
export function useFactorSettings(record: MatrixRecord): FactorChoices {
  const { library } = useServices();
  const { follow, problem } = useAsyncAction();
  const [settings, setSettings] = useState(record.factorSettings);
  return {
    settings,
    problem,
    choose: (change) => {
      const next = { ...settings, ...change };
      setSettings(next);
      follow(setFactorSettings(library, record, next));
    },
  };
}
