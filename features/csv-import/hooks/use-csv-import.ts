import { useCallback, useState } from "react";

import { usePaced } from "@/core/state/use-paced";
import type { CsvOptions } from "@/domain/csv/options";

type Reader<Sheet> = (bytes: Uint8Array, options: CsvOptions) => Generator<number, Sheet>;

export interface CsvImport<Sheet> {
  readonly options: CsvOptions;
  readonly setOptions: (options: CsvOptions) => void;
  readonly progress?: number;
  readonly sheet?: Sheet;
  readonly problem?: string;
}

/** Reads the file, and again whenever an option changes. Nothing is stored. */
export function useCsvImport<Sheet>(bytes: Uint8Array, read: Reader<Sheet>): CsvImport<Sheet> {
  const [options, setOptions] = useState<CsvOptions>({});
  const start = useCallback(() => read(bytes, options), [read, bytes, options]);
  const { value, ...rest } = usePaced(start, 0);
  return { ...rest, sheet: value, options, setOptions };
}
