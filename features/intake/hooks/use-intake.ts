import { useEffect, useState } from "react";

import { pacer, runPaced } from "@/core/pacing";
import type { CsvOptions } from "@/domain/csv/options";

export type Reader<Sheet> = (bytes: Uint8Array, options: CsvOptions) => Generator<number, Sheet>;

export interface Intake<Sheet> {
  readonly options: CsvOptions;
  readonly setOptions: (options: CsvOptions) => void;
  /** Exactly one of these three is set. */
  readonly progress: number | null;
  readonly sheet: Sheet | null;
  readonly problem: string | null;
}

interface Reading<Sheet> extends Partial<Pick<Intake<Sheet>, "progress" | "sheet" | "problem">> {
  readonly options: CsvOptions;
}

/** Reads the file, and again whenever an option changes. Nothing is stored. */
export function useIntake<Sheet>(bytes: Uint8Array, read: Reader<Sheet>): Intake<Sheet> {
  const [options, setOptions] = useState<CsvOptions>({});
  const [reading, setReading] = useState<Reading<Sheet> | null>(null);

  useEffect(() => {
    const running = new AbortController();
    const report = (state: Omit<Reading<Sheet>, "options">): void => {
      if (!running.signal.aborted) setReading({ ...state, options });
    };
    // The timer lets the screen show its progress line before the first step.
    setTimeout(() =>
      runPaced(
        read(bytes, options),
        pacer((progress) => report({ progress })),
        running.signal,
      ).then(
        (sheet) => report({ sheet }),
        (error: Error) => report({ problem: error.message }),
      ),
    );
    return () => running.abort();
  }, [bytes, options, read]);

  const current = reading?.options === options ? reading : { progress: 0 };
  return { progress: null, sheet: null, problem: null, ...current, options, setOptions };
}
