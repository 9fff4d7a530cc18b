import { type ReactElement, useMemo } from "react";

import { NEW_SAMPLE } from "@/core/drafts/draft-store";
import { useRestoredDraft } from "@/core/drafts/use-draft";
import type { ScreenProps } from "@/core/navigation";
import { useServices } from "@/core/state/services";
import { useSampleCells, useSampleRecord } from "@/core/state/use-sample";
import { useFirstReading } from "@/core/state/use-stored";
import { sourcesById } from "@/domain/records/sources";
import { isSavedSince, readSampleDraft } from "@/domain/sample-input/sample-draft";
import { sampleColumn } from "@/domain/tables/column";
import { SampleEditor } from "@/features/samples/components/sample-editor";
import type { SampleFormSource } from "@/features/samples/hooks/use-sample-form";
import { LoadingPage } from "@/shared/components/loading-page";

const DERIVED = "This sample is computed from others, so it cannot be edited.";

function RestoredEditor({ original }: Pick<SampleFormSource, "original">): ReactElement {
  const { library } = useServices();
  const exists = (id: string): boolean =>
    sourcesById(library.catalog.getState().contentsByFolder).has(id);
  const restored = useRestoredDraft(original?.record.id ?? NEW_SAMPLE, function* (json) {
    return isSavedSince(json, original?.record, exists)
      ? null
      : yield* readSampleDraft(json, original ?? undefined);
  });
  return restored ? (
    <SampleEditor original={original} restored={restored} />
  ) : (
    <LoadingPage title={original ? "Edit sample" : "New sample"} problem={null} />
  );
}

export function SampleEditorScreen({
  route: { params },
}: ScreenProps<"SampleEditor">): ReactElement {
  const sample = useFirstReading(useSampleCells(useSampleRecord(params.sampleId)));
  const [record, cells] = sample.ready ? [sample.record, sample.content] : [];
  const original = useMemo(
    () => (record && cells ? sampleColumn(record, cells) : null),
    [record, cells],
  );
  if (record?.derived) {
    return <LoadingPage title="Edit sample" problem={DERIVED} />;
  }
  if (params.sampleId !== undefined && !sample.ready) {
    return <LoadingPage title="Edit sample" problem={sample.problem} />;
  }
  return <RestoredEditor original={original} />;
}
