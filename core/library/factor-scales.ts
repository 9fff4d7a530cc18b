import { pacer, runPaced } from "@/core/pacing";
import { type ScaleReliabilities, scaleReliabilitySteps } from "@/domain/factors/factor-scales";
import type { FactorStudy } from "@/domain/factors/study";
import type { MatrixRecord } from "@/domain/records/index-records";
import { isStale } from "@/domain/records/sources";

import { loadColumns } from "./columns";
import type { Library } from "./library";

/** Null unless the samples still hold the answers that gave this matrix. */
export async function loadScaleReliabilities(
  library: Library,
  record: MatrixRecord,
  study: FactorStudy,
): Promise<ScaleReliabilities | null> {
  if (
    record.origin !== "computed" ||
    isStale(library.catalog.getState().contentsByFolder, record)
  ) {
    return null;
  }
  const pace = pacer();
  const { samples } = await loadColumns(library, record.sourceSampleIds, { pace });
  return runPaced(scaleReliabilitySteps(study, samples), pace);
}
