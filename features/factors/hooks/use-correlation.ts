import { useCallback, useEffect, useState } from "react";

import type { Library } from "@/core/library/library";
import { addMatrix } from "@/core/library/matrices";
import { readGaps, readValues } from "@/core/library/samples";
import { useStack } from "@/core/navigation";
import { type Pace, runPaced, stageOf } from "@/core/pacing";
import { useActiveFolder, useServices } from "@/core/state/services";
import { usePacedJob } from "@/core/state/use-paced";
import { counted } from "@/domain/numbers/display";
import { oldestFirst, type Pairing, pairingOf } from "@/domain/pairing";
import type { SampleRecord } from "@/domain/records/index-records";
import { Refusal } from "@/domain/refusal";
import { correlationSteps, isUnavailable } from "@/math";

/** Reading the values is about this share of the work. */
const READING_SHARE = 0.5;

export interface CorrelationRun {
  readonly progress: number;
  readonly problem: string | null;
  readonly consent: Pairing["consent"];
  readonly agree: () => void;
  readonly leave: () => void;
}

interface Job {
  readonly samples: readonly SampleRecord[];
  readonly agreed: boolean;
}

function exclusionRemarks(samples: readonly SampleRecord[]): string[] {
  const count = samples.reduce((sum, { excluded }) => sum + excluded.length, 0);
  return count > 0
    ? [`Rows with an excluded value are left out (${counted(count, "value")}).`]
    : [];
}

/** Resolves to the new matrix's id, or to what the user must agree to first. */
async function buildMatrix(
  library: Library,
  { samples, agreed }: Job,
  pace: Pace,
): Promise<{ matrixId?: string; consent?: Pairing["consent"] }> {
  const withGaps = samples.map(async (sample) => ({
    ...sample,
    gaps: await readGaps(library, sample),
  }));
  const pairing = pairingOf(await Promise.all(withGaps));
  if (pairing.consent && !agreed) {
    return { consent: pairing.consent };
  }
  const columns: (readonly number[])[] = [];
  for (const [i, sample] of samples.entries()) {
    columns.push(pairing.column(i, await readValues(library, sample)));
    await pace((READING_SHARE * (i + 1)) / samples.length);
  }
  const result = await runPaced(correlationSteps(columns), stageOf(pace, READING_SHARE, 1));
  if (isUnavailable(result)) {
    throw new Refusal(`These samples cannot be correlated: ${result.unavailable}.`);
  }
  const varNames = samples.map(({ name }) => name);
  const name =
    varNames.length > 3
      ? `${varNames[0]} to ${varNames[varNames.length - 1]}`
      : varNames.join(", ");
  const matrixId = await addMatrix(library, samples[0].folderId, {
    name,
    varNames,
    values: result.matrix,
    source: { origin: "computed", samples, n: pairing.n, remarks: exclusionRemarks(samples) },
  });
  return { matrixId };
}

/** Starts at once unless the pairing needs the user's consent. Leaving the screen cancels it. */
export function useCorrelation(sampleIds: readonly string[]): CorrelationRun {
  const { library, session } = useServices();
  const stack = useStack();
  const { contents } = useActiveFolder();
  const [samples] = useState(() =>
    oldestFirst(contents?.samples.filter(({ id }) => sampleIds.includes(id)) ?? []),
  );
  const [agreed, setAgreed] = useState(false);
  const { progress, problem, value } = usePacedJob(
    useCallback(
      (pace: Pace) => buildMatrix(library, { samples, agreed }, pace),
      [library, samples, agreed],
    ),
  );
  const matrixId = value?.matrixId;

  useEffect(() => {
    if (matrixId) {
      session.setState({ selection: null });
      stack.reset({
        index: 1,
        routes: [
          { name: "Tabs", params: { screen: "Factors" } },
          { name: "Factorization", params: { matrixId } },
        ],
      });
    }
  }, [matrixId, session, stack]);

  return {
    progress: progress ?? 1,
    problem: problem ?? null,
    consent: value?.consent ?? null,
    agree: () => setAgreed(true),
    leave: stack.goBack,
  };
}
