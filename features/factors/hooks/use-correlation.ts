import { useCallback, useEffect, useState } from "react";

import type { Library } from "@/core/library/library";
import {
  addMatrix,
  type MatrixSource,
  readCorrelations,
  rebuildMatrix,
} from "@/core/library/matrices";
import { readGaps, readValues } from "@/core/library/samples";
import { type StackParams, useStack } from "@/core/navigation";
import { type Pace, runPaced, stageOf } from "@/core/pacing";
import { useActiveFolder, useServices } from "@/core/state/services";
import { usePacedJob } from "@/core/state/use-paced";
import {
  matrixName,
  oldestFirst,
  type Pairing,
  pairingOf,
  pairingRemarks,
  UNMATCHED_REMARK,
} from "@/domain/pairing";
import { EMPTY_FOLDER } from "@/domain/records/folder-contents";
import type { MatrixRecord, SampleRecord } from "@/domain/records/index-records";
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
  readonly name: string;
  /** The matrix that is built again, if one is. */
  readonly existing: MatrixRecord | undefined;
  readonly agreed: boolean;
}

/** A rebuild asks only if the rows can no longer be matched. */
function isAgreed({ agreed, existing }: Job, { isUnmatched }: Pairing): boolean {
  return (
    agreed ||
    (existing !== undefined && (!isUnmatched || existing.remarks.includes(UNMATCHED_REMARK)))
  );
}

async function storeMatrix(
  library: Library,
  { samples, name, existing }: Job,
  { values, pairing }: { values: number[][]; pairing: Pairing },
): Promise<string> {
  const source: MatrixSource = {
    origin: "computed",
    samples,
    n: pairing.n,
    pairedByPosition: pairing.isByPosition,
    remarks: pairingRemarks(samples, pairing),
  };
  const varNames = samples.map((sample) => sample.name);
  if (!existing) {
    return addMatrix(library, samples[0].folderId, { name, varNames, values, source });
  }
  const own =
    existing.k === samples.length ? await readCorrelations(library, existing) : { varNames };
  await rebuildMatrix(library, existing, { varNames: own.varNames, values, source });
  return existing.id;
}

/** Resolves to the matrix's id, or to what the user must agree to first. */
async function buildMatrix(
  library: Library,
  job: Job,
  pace: Pace,
): Promise<{ matrixId?: string; consent?: Pairing["consent"] }> {
  const { samples } = job;
  const withGaps = samples.map(async (sample) => ({
    ...sample,
    gaps: await readGaps(library, sample),
  }));
  const pairing = pairingOf(await Promise.all(withGaps));
  if (pairing.consent && !isAgreed(job, pairing)) {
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
  return { matrixId: await storeMatrix(library, job, { values: result.matrix, pairing }) };
}

/** Starts at once unless the pairing needs the user's consent. Leaving the screen cancels it. */
export function useCorrelation(params: StackParams["Correlation"]): CorrelationRun {
  const { library, session } = useServices();
  const stack = useStack();
  const { contents } = useActiveFolder();
  const [plan] = useState((): Omit<Job, "agreed"> => {
    const { samples: all, matrices } = contents ?? EMPTY_FOLDER;
    const chosen = params.sampleIds.flatMap((id) => all.find((sample) => sample.id === id) ?? []);
    const existing = matrices.find(({ id }) => id === params.matrixId);
    const samples = existing ? chosen : oldestFirst(chosen);
    return { samples, existing, name: matrixName(samples, all) };
  });
  const [agreed, setAgreed] = useState(false);
  const { progress, problem, value } = usePacedJob(
    useCallback(
      (pace: Pace) => buildMatrix(library, { ...plan, agreed }, pace),
      [library, plan, agreed],
    ),
  );
  const matrixId = value?.matrixId;

  useEffect(() => {
    if (matrixId && plan.existing) {
      stack.goBack();
    } else if (matrixId) {
      session.setState({ selection: null });
      stack.reset({
        index: 1,
        routes: [
          { name: "Tabs", params: { screen: "Factors" } },
          { name: "Factorization", params: { matrixId } },
        ],
      });
    }
  }, [matrixId, plan, session, stack]);

  return {
    progress: progress ?? 1,
    problem: problem ?? null,
    consent: value?.consent ?? null,
    agree: () => setAgreed(true),
    leave: stack.goBack,
  };
}
