import { useCallback, useState } from "react";

import { usePaced } from "@/core/state/use-paced";
import type { CsvOptions, RowRole } from "@/domain/csv/options";
import type { Sheet } from "@/domain/csv/6-preview/sheet";

/** A small file is read within the tap, so its preview does not flicker. */
const HEAD_START_MS = 30;

type Reader<Read> = (bytes: Uint8Array, options: CsvOptions) => Generator<number, Read>;

export interface CsvImport<Read extends Sheet = Sheet> {
  readonly options: CsvOptions;
  readonly setOptions: (options: CsvOptions) => void;
  readonly setRole: (row: number, role: RowRole) => void;
  readonly progress?: number;
  /** While the file is read again, the last reading stays. */
  readonly sheet?: Read;
  readonly problem?: string;
  /** The sheet is up to date, and no question is open. */
  readonly isSettled: boolean;
}

/** Reads the file, and again whenever an option changes. Nothing is stored. */
export function useCsvImport<Read extends Sheet>(
  bytes: Uint8Array,
  read: Reader<Read>,
): CsvImport<Read> {
  const [options, setOptions] = useState<CsvOptions>({});
  const start = useCallback(() => read(bytes, options), [read, bytes, options]);
  const { value, progress, problem } = usePaced(start, HEAD_START_MS);
  const [last, setLast] = useState(value);
  if (progress === undefined && value !== last) {
    setLast(value);
  }
  const sheet = progress === undefined ? value : last;
  const setRole = useCallback(
    (row: number, role: RowRole) =>
      setOptions((old) => ({ ...old, rowRoles: { ...old.rowRoles, [row]: role } })),
    [],
  );
  return {
    options,
    setOptions,
    setRole,
    progress,
    sheet,
    problem,
    isSettled: value !== undefined && value.question === null,
  };
}
