import { readValues } from "@/core/library/samples";
import type { SampleRecord } from "@/domain/records/index-records";

import { useActiveFolder } from "./services";
import { type Stored, useStored } from "./use-stored";

export function useSample(id: string | undefined): Stored<SampleRecord, readonly number[]> {
  const { contents } = useActiveFolder();
  return useStored(
    contents?.samples.find((sample) => sample.id === id),
    readValues,
  );
}
