// The entry that math/inference/drift.test.ts bundles and runs on the Hermes VM.
import { driftInterval, driftTest } from "@/math";

declare const INPUT;
declare function print(line: string): void;

print(
  JSON.stringify(
    INPUT.map(({ values }) => ({ ...driftTest(values), ...driftInterval(values, 0.95) })),
  ),
);
