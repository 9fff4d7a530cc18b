import { useMemo } from "react";

import { activeFolder } from "@/core/library/catalog";
import { packedAtHand, readPacked } from "@/core/library/columns";
import type { Library } from "@/core/library/library";
import type { SampleRecord } from "@/domain/records/index-records";
import { tableOfSample } from "@/domain/records/tables";
import { type PackedValues, unpackCells } from "@/domain/tables/column";

import { useCatalog } from "./services";
import { type Stored, useStored } from "./use-stored";

function readValues(library: Library, record: SampleRecord): Promise<PackedValues> {
  return library.inspect(({ storage }) => readPacked(storage, record));
}

export function useSampleRecord(id: string | undefined): SampleRecord | undefined {
  return useCatalog((catalog) =>
    catalog.contentsByFolder[activeFolder(catalog).id]?.samples.find((sample) => sample.id === id),
  );
}

/** A sample's cells, one for each row of its table. */
export function useSampleCells(
  record: SampleRecord | undefined,
): Stored<SampleRecord, readonly number[]> {
  const rowCount = useCatalog(
    ({ contentsByFolder }) => (record && tableOfSample(contentsByFolder, record)?.rowCount) ?? 0,
  );
  const stored = useStored(record, readValues, packedAtHand);
  const packed = stored.ready && stored.content;
  const content = useMemo(() => (packed ? unpackCells(packed, rowCount) : []), [packed, rowCount]);
  return stored.ready ? { ...stored, content } : stored;
}
