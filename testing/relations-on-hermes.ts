// The entry that math/inference/relation.test.ts bundles and runs on the Hermes VM.
import { relation } from "@/math";

declare const INPUT;
declare function print(line: string): void;

print(JSON.stringify(INPUT.map(({ x, y }) => relation([x, y], 0.95))));
