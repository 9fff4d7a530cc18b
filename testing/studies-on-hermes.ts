// The entry that studies.test.ts bundles and runs on the Hermes VM.
import { studyErrors } from "@/math/testing/study-errors";

declare const INPUT;
declare function print(line: string): void;

print(JSON.stringify(INPUT.map(studyErrors)));
