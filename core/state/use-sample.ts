import { useMemo } from "react";

import type { Library } from "@/core/library/library";
import { parseValues } from "@/core/storage/content";
import type { SampleRecord } from "@/domain/records/index-records";
import { tableOfSample } from "@/domain/records/tables";
import { type PackedValues, unpackCells } from "@/domain/tables/column";

import { useActiveFolder, useCatalog } from "./services";
import { type Stored, useStored } from "./use-stored";

/** The screens of one sample lie on each other, and share one reading of it. */
const lastRead = new WeakMap<Library, { bulkId: string; packed: Promise<PackedValues> }>();

function readShared(library: Library, record: SampleRecord): Promise<PackedValues> {
  const last = lastRead.get(library);
  if (last?.bulkId === record.bulk.id) {
    return last.packed;
  }
  const packed = library.read(record, parseValues);
  lastRead.set(library, { bulkId: record.bulk.id, packed });
  packed.catch(() => lastRead.delete(library));
  return packed;
}

export function useSampleRecord(id: string | undefined): SampleRecord | undefined {
  return useActiveFolder().contents?.samples.find((sample) => sample.id === id);
}

/** A sample's cells, one for each row of its table. */
export function useSampleCells(
  record: SampleRecord | undefined,
): Stored<SampleRecord, readonly number[]> {
  const rowCount = useCatalog(
    ({ contentsByFolder }) => (record && tableOfSample(contentsByFolder, record)?.rowCount) ?? 0,
  );
  const stored = useStored(record, readShared);
  const packed = stored.ready && stored.content;
  const content = useMemo(() => (packed ? unpackCells(packed, rowCount) : []), [packed, rowCount]);
  return stored.ready ? { ...stored, content } : stored;
}
