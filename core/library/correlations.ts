import { type Pace, runPaced, stageOf } from "@/core/pacing";
import type { MatrixRecord } from "@/domain/records/index-records";
import { nameOfSelection, oldestFirst } from "@/domain/records/sample";
import { sourcesById } from "@/domain/records/sources";
import { Refusal } from "@/domain/refusal";
import {
  type Alignment,
  alignmentRemarks,
  alignSamples,
  type Consent,
  UNMATCHED_REMARK,
} from "@/domain/tables/alignment";
import type { SampleColumn } from "@/domain/tables/column";
import { correlateSamples } from "@/domain/tables/correlate";

import { loadColumns } from "./columns";
import { contentsOf, type Library } from "./library";
import { addMatrix, type MatrixSource, readCorrelations, rebuildMatrix } from "./matrices";

/** Reading the values is about this share of the work. */
const READING_SHARE = 0.5;

export interface CorrelationRequest {
  readonly sampleIds: readonly string[];
  /** The matrix that is built again, if one is. */
  readonly matrixId?: string;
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

function inListOrder(library: Library, columns: readonly SampleColumn[]): SampleColumn[] {
  const { samples } = contentsOf(library.catalog.getState(), columns[0].record.folderId);
  const order = oldestFirst(samples).map(({ id }) => id);
  return [...columns].sort((a, b) => order.indexOf(a.record.id) - order.indexOf(b.record.id));
}

async function storeMatrix(
  library: Library,
  existing: MatrixRecord | undefined,
  { values, source }: { values: number[][]; source: Extract<MatrixSource, { origin: "computed" }> },
): Promise<string> {
  const { samples } = source;
  const varNames = samples.map((sample) => sample.name);
  if (!existing) {
    const [{ folderId }] = samples;
    const name = nameOfSelection(samples, contentsOf(library.catalog.getState(), folderId).samples);
    return addMatrix(library, folderId, { name, varNames, values, source });
  }
  // Damaged correlations are no obstacle to computing them again.
  const own = await readCorrelations(library, existing).catch(() => null);
  const names = own?.varNames.length === samples.length ? own.varNames : varNames;
  await rebuildMatrix(library, existing, { varNames: names, values, source });
  return existing.id;
}

/** Builds a matrix from samples, or builds it again from them as they are. */
export async function buildMatrix(
  library: Library,
  { sampleIds, matrixId, agreed }: CorrelationRequest,
  pace: Pace,
): Promise<CorrelationOutcome> {
  const found = sourcesById(library.catalog.getState().contentsByFolder).get(matrixId ?? "");
  const existing = found && "k" in found ? found : undefined;
  if (matrixId !== undefined && !existing) {
    throw new Refusal("That item has been deleted.");
  }
  const loaded = await loadColumns(library, sampleIds, { pace: stageOf(pace, 0, READING_SHARE) });
  const samples =
    existing || sampleIds.length === 0 ? loaded.samples : inListOrder(library, loaded.samples);
  const alignment = alignSamples(samples, "correlation");
  if (alignment.consent && !agreed && !wasAgreed(existing, alignment)) {
    return { consent: alignment.consent };
  }
  const values = await runPaced(
    correlateSamples(samples, alignment),
    stageOf(pace, READING_SHARE, 1),
  );
  const source = {
    origin: "computed" as const,
    samples: samples.map(({ record }) => record),
    n: alignment.completeRows.length,
    pairedByPosition: alignment.isByPosition,
    remarks: alignmentRemarks(samples, alignment),
  };
  return { matrixId: await storeMatrix(library, existing, { values, source }) };
}
