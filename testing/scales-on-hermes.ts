// The entry that math/scale/reliability.test.ts bundles and runs on the Hermes VM.
import { scaleErrors } from "./scale-errors";

declare const INPUT;
declare function print(line: string): void;

print(JSON.stringify(INPUT.map(scaleErrors)));
