// The entry that math/factor/suggested-factors.test.ts bundles and runs on the Hermes VM.
import { adequacy, suggestedFactors } from "@/math";

declare const INPUT;
declare function print(line: string): void;

print(
  JSON.stringify(INPUT.map(({ matrix, n }) => [adequacy(matrix, n), suggestedFactors(matrix, n)])),
);
