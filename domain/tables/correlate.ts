import { quoted } from "@/domain/numbers/token";
import { Refusal } from "@/domain/refusal";
import { correlationSteps, isUnavailable } from "@/math";

import { type Alignment, completeValues } from "./alignment";
import type { SampleColumn } from "./column";

/** Throws a Refusal that names the sample that cannot be correlated. */
export function* correlateSamples(
  samples: readonly SampleColumn[],
  alignment: Alignment,
): Generator<number, number[][]> {
  const columns: (readonly number[])[] = [];
  for (const [i, { record }] of samples.entries()) {
    const kept = completeValues(alignment, i);
    if (kept.every((value) => value === kept[0])) {
      throw new Refusal(
        `${quoted(record.name)} is constant${kept.length < record.n ? " on the complete rows" : ""}, so its correlations are undefined. Leave it out.`,
      );
    }
    columns.push(kept);
    yield 0;
  }
  const result = yield* correlationSteps(columns);
  if (isUnavailable(result)) {
    throw new Refusal(`These samples cannot be correlated: ${result.unavailable}.`);
  }
  return result.matrix;
}
