import { createContext } from "react";

import { useCatalog } from "@/core/state/services";
import type { SampleRecord } from "@/domain/records/index-records";
import { isStale } from "@/domain/records/sources";

/** Whether the screen's figures come from a stale derived sample. All that leaves it must say so. */
export const StaleContext = createContext(false);

export function useAnyStale(samples: readonly SampleRecord[]): boolean {
  return useCatalog(({ contentsByFolder }) =>
    samples.some((sample) => isStale(contentsByFolder, sample)),
  );
}
