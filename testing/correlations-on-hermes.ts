// The entry that correlation.test.ts bundles and runs on the Hermes VM.
import { correlate } from "@/math";

declare const INPUT;
declare function print(line: string): void;

print(
  JSON.stringify(
    INPUT.map(({ columns, options }) =>
      correlate(
        columns.map((column) => column.map((x) => x ?? NaN)),
        options,
      ),
    ),
  ),
);
