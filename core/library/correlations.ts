import { type Pace, runPaced } from "@/core/pacing";
import { type CorrelationMethod, USUAL_CORRELATION } from "@/domain/records/correlation-method";
import type { MatrixRecord } from "@/domain/records/index-records";
import type { Correlations } from "@/domain/records/matrix";
import { nameOfSelection, oldestFirst } from "@/domain/tables/sample";
import { sourcesById } from "@/domain/records/sources";
import { Refusal } from "@/domain/refusal";
import {
  type Alignment,
  alignSamples,
  type Consent,
  UNMATCHED_REMARK,
} from "@/domain/tables/alignment";
import type { SampleColumn } from "@/domain/tables/column";
import { correlateSamples, READING_SHARE } from "@/domain/tables/correlate";

import { loadColumns } from "./columns";
import { contentsOf, type Library } from "./library";
import { addMatrix, type MatrixSource, readCorrelations, rebuildMatrix } from "./matrices";

export interface CorrelationRequest {
  readonly sampleIds: readonly string[];
  /** The matrix that is built again, if one is. */
  readonly matrixId?: string;
  /** Without it, a matrix keeps its own, and a new one is Pearson's on complete rows. */
  readonly method?: CorrelationMethod;
  /** The user has agreed to how the rows are paired. */
  readonly agreed: boolean;
}

/** Exactly one of the two is set. */
export interface CorrelationOutcome {
  readonly matrixId?: string;
  readonly consent?: Consent;
}

/** A rebuild asks only if the rows can no longer be matched. */
function wasAgreed(existing: MatrixRecord | undefined, { isUnmatched }: Alignment): boolean {
  return existing !== undefined && (!isUnmatched || existing.remarks.includes(UNMATCHED_REMARK));
}

function matrixById(library: Library, id: string): MatrixRecord {
  const found = sourcesById(library.catalog.getState().contentsByFolder).get(id);
  if (!found || !("k" in found)) {
    throw new Refusal("That item has been deleted.");
  }
  return found;
}

function inListOrder(library: Library, columns: readonly SampleColumn[]): SampleColumn[] {
  const { samples } = contentsOf(library.catalog.getState(), columns[0].record.folderId);
  const order = oldestFirst(samples).map(({ id }) => id);
  return [...columns].sort((a, b) => order.indexOf(a.record.id) - order.indexOf(b.record.id));
}

async function storeMatrix(
  library: Library,
  existing: MatrixRecord | undefined,
  {
    source,
    ...numbers
  }: Omit<Correlations, "varNames"> & { source: Extract<MatrixSource, { origin: "computed" }> },
): Promise<string> {
  const { samples } = source;
  const varNames = samples.map((sample) => sample.name);
  if (!existing) {
    const [{ folderId }] = samples;
    const name = nameOfSelection(samples, contentsOf(library.catalog.getState(), folderId).samples);
    return addMatrix(library, folderId, { name, varNames, ...numbers, source });
  }
  // Damaged correlations are no obstacle to computing them again.
  const own = await readCorrelations(library, existing).catch(() => null);
  const names = own?.varNames.length === samples.length ? own.varNames : varNames;
  await rebuildMatrix(library, existing, { varNames: names, ...numbers, source });
  return existing.id;
}

/** Builds a matrix from samples, or builds it again from them as they are. */
export async function buildMatrix(
  library: Library,
  { sampleIds, matrixId, method, agreed }: CorrelationRequest,
  pace: Pace,
): Promise<CorrelationOutcome> {
  const existing = matrixId === undefined ? undefined : matrixById(library, matrixId);
  const loaded = await loadColumns(library, sampleIds, {
    pace: (share) => pace(share * READING_SHARE),
  });
  const samples =
    existing || sampleIds.length === 0 ? loaded.samples : inListOrder(library, loaded.samples);
  const correlation = method ?? existing?.correlation ?? USUAL_CORRELATION;
  const alignment = alignSamples(
    samples,
    correlation.pairwise ? "pairwise correlation" : "correlation",
  );
  if (alignment.consent && !agreed && !wasAgreed(existing, alignment)) {
    return { consent: alignment.consent };
  }
  const { n, remarks, hasFewAnswers, ...numbers } = await runPaced(
    correlateSamples(samples, alignment, correlation),
    pace,
  );
  const source = {
    origin: "computed" as const,
    samples: samples.map(({ record }) => record),
    n,
    pairedByPosition: alignment.isByPosition,
    remarks,
    correlation,
    hasFewAnswers,
  };
  return { matrixId: await storeMatrix(library, existing, { ...numbers, source }) };
}
