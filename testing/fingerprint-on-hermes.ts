// The entry that fingerprint.test.ts bundles and runs on the Hermes VM.
import { fingerprint } from "@/domain/records/fingerprint";

declare const INPUT;
declare function print(line: string): void;

print(JSON.stringify(INPUT.map(({ pieces }) => fingerprint(...pieces))));
