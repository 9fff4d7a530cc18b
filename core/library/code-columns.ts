import type { Pace } from "@/core/pacing";
import { codeCount } from "@/domain/groups/groupings";
import type { SampleRecord } from "@/domain/records/index-records";

import { loadColumns } from "./columns";
import type { Library } from "./library";

/** A record is replaced whenever its values change. */
const counts = new WeakMap<SampleRecord, number | null>();

/** The ids of up to `most` of these samples that hold group codes, with the fewest codes first. */
export async function findCodeColumns(
  library: Library,
  samples: readonly SampleRecord[],
  { most, pace }: { readonly most: number; readonly pace: Pace },
): Promise<string[]> {
  const found: { id: string; count: number }[] = [];
  for (let i = 0; i < samples.length && found.length < most; i++) {
    const record = samples[i];
    await pace(i / samples.length);
    // A column that cannot be read is not offered. Its own screen says why.
    const read = counts.has(record)
      ? null
      : await loadColumns(library, [record.id]).catch(() => null);
    if (read) {
      counts.set(record, codeCount(read.samples[0]));
    }
    const count = counts.get(record);
    if (count) {
      found.push({ id: record.id, count });
    }
  }
  return found.sort((a, b) => a.count - b.count).map(({ id }) => id);
}
