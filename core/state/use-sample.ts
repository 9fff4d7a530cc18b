import type { SampleEntry } from "@/domain/records/entries";

import { readValues } from "../library/samples";
import { type Stored, useStored } from "./use-stored";
import { useActiveShelf } from "./workbench";

export function useSample(id: string | undefined): Stored<SampleEntry, readonly number[]> {
  const { shelf } = useActiveShelf();
  return useStored(
    shelf?.samples.find((sample) => sample.id === id),
    readValues,
  );
}
