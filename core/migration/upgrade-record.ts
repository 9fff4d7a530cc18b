import type { Collection } from "@/domain/records/folder-contents";
import type { BulkRef, Folder } from "@/domain/records/index-records";
import { correlationsSchema } from "@/domain/records/matrix";
import { DEFAULT_FACTOR_SETTINGS } from "@/domain/records/result-settings";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/records/settings";
import { factorizationProblem } from "@/domain/reports/factorization";
import { showLine } from "@/domain/reports/report";

import { FORMAT_1 } from "./format-1";
import { parseStoredReport } from "./upgrade-report";

/** Gives undefined where the bulk cannot be read. */
type ReadBulk = <T>(ref: BulkRef, check: (parts: unknown[]) => T) => Promise<T | undefined>;

const UPGRADES: Record<Collection, (old: unknown, read: ReadBulk) => Promise<object>> = {
  samples: async (old) => ({ ...FORMAT_1.sample.parse(old), excluded: [] }),
  matrices: async (old, read) => {
    const matrix = FORMAT_1.matrix.parse(old);
    const problem = await read(matrix.bulk, ([json]) =>
      factorizationProblem(correlationsSchema.parse(json)),
    );
    return {
      ...matrix,
      factorSettings: DEFAULT_FACTOR_SETTINGS,
      isFactorizable: !problem,
      pairedByPosition: false,
      remarks: [],
    };
  },
  histograms: async (old) => FORMAT_1.histogram.parse(old),
  results: async (old, read) => {
    const { sourceType, sourceId, sourceName, ...result } = FORMAT_1.result.parse(old);
    const report = await read(result.bulk, ([json]) => parseStoredReport(json));
    return {
      ...result,
      sources: [{ type: sourceType, id: sourceId, name: sourceName }],
      settings: report?.settings ?? {},
      line: report ? showLine(report.headline, DEFAULT_SETTINGS.decimals) : "",
    };
  },
};

/** Rejects if it is no record of format 1. */
export function upgradeRecord(
  collection: Collection,
  old: unknown,
  read: ReadBulk,
): Promise<object> {
  return UPGRADES[collection](old, read);
}

export function upgradeSettings(old: unknown): Settings | undefined {
  const { data } = FORMAT_1.settings.safeParse(old);
  return data && { ...data, lastBackupAt: null };
}

export function upgradeFolder(old: unknown): Folder {
  return FORMAT_1.folder.parse(old);
}
