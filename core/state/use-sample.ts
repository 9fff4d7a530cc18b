import type { SampleRecord } from "@/domain/records/index-records";

import { readValues } from "@/core/library/samples";
import { type Stored, useStored } from "./use-stored";
import { useActiveFolder } from "./services";

export function useSample(id: string | undefined): Stored<SampleRecord, readonly number[]> {
  const { contents } = useActiveFolder();
  return useStored(
    contents?.samples.find((sample) => sample.id === id),
    readValues,
  );
}
