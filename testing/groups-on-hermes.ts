// The entry that math/inference/groups.test.ts bundles and runs on the Hermes VM.
import { groupErrors } from "./group-errors";

declare const INPUT;
declare function print(line: string): void;

print(JSON.stringify(groupErrors(INPUT).map(String)));
