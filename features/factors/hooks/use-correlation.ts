import { useEffect, useState } from "react";

import { addMatrix } from "@/core/library/matrices";
import { readGaps, readValues } from "@/core/library/samples";
import { useStack } from "@/core/navigation";
import { pacer, runPaced } from "@/core/pacing";
import { useActiveFolder, useServices, type Services } from "@/core/state/services";
import { type Pairing, pairingOf } from "@/domain/pairing";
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
  readonly pairing: Pairing;
  readonly signal: AbortSignal;
  readonly onProgress: (share: number) => void;
}

/** The list shows the newest first. The samples of one file keep the order of its columns. */
function oldestFirst(samples: SampleRecord[]): SampleRecord[] {
  return samples.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

/** Resolves to the new matrix's id, or to null if cancelled. */
async function buildMatrix(
  { library }: Services,
  { samples, pairing, signal, onProgress }: Job,
): Promise<string | null> {
  const pace = pacer(onProgress);
  const columns: (readonly number[])[] = [];
  for (const [i, sample] of samples.entries()) {
    if (signal.aborted) {
      return null;
    }
    columns.push(pairing.column(i, await readValues(library, sample)));
    await pace((READING_SHARE * (i + 1)) / samples.length);
  }
  const result = await runPaced(
    correlationSteps(columns),
    (share) => pace(READING_SHARE + (1 - READING_SHARE) * share),
    signal,
  );
  if (!result) {
    return null;
  }
  if (isUnavailable(result)) {
    throw new Refusal(`These samples cannot be correlated: ${result.unavailable}.`);
  }
  const varNames = samples.map(({ name }) => name);
  const name =
    varNames.length > 3
      ? `${varNames[0]} to ${varNames[varNames.length - 1]}`
      : varNames.join(", ");
  return addMatrix(
    library,
    samples[0].folderId,
    { name, varNames, values: result.matrix },
    { origin: "computed", samples, n: pairing.n },
  );
}

/** Starts at once unless the pairing needs the user's consent. Leaving the screen cancels it. */
export function useCorrelation(sampleIds: readonly string[]): CorrelationRun {
  const services = useServices();
  const stack = useStack();
  const { contents } = useActiveFolder();
  const [samples] = useState(() =>
    oldestFirst(contents?.samples.filter(({ id }) => sampleIds.includes(id)) ?? []),
  );
  const [agreed, setAgreed] = useState(false);
  const [consent, setConsent] = useState<Pairing["consent"]>(null);
  const [progress, setProgress] = useState(0);
  const [problem, setProblem] = useState<string | null>(null);

  useEffect(() => {
    const running = new AbortController();
    const run = async (): Promise<void> => {
      const withGaps = samples.map(async (sample) => ({
        ...sample,
        gaps: await readGaps(services.library, sample),
      }));
      const pairing = pairingOf(await Promise.all(withGaps));
      if (pairing.consent && !agreed) {
        return setConsent(pairing.consent);
      }
      const matrixId = await buildMatrix(services, {
        samples,
        pairing,
        signal: running.signal,
        onProgress: setProgress,
      });
      if (matrixId === null || running.signal.aborted) {
        return;
      }
      services.session.setState({ selection: null });
      stack.reset({
        index: 1,
        routes: [
          { name: "Tabs", params: { screen: "Factors" } },
          { name: "Factorization", params: { matrixId } },
        ],
      });
    };
    run().catch((error: Error) => setProblem(error.message));
    return () => running.abort();
  }, [services, stack, samples, agreed]);

  return {
    progress,
    problem,
    consent: agreed ? null : consent,
    agree: () => setAgreed(true),
    leave: stack.goBack,
  };
}
