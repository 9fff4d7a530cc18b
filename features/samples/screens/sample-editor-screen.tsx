import type { ReactElement } from "react";

import { NEW_SAMPLE } from "@/core/drafts/draft-store";
import { useRestoredDraft } from "@/core/drafts/use-draft";
import type { ScreenProps } from "@/core/navigation";
import { useSampleCells, useSampleRecord } from "@/core/state/use-sample";
import { useFirstReading } from "@/core/state/use-stored";
import { readSampleDraft } from "@/domain/sample-input/sample-draft";
import { SampleEditor } from "@/features/samples/components/sample-editor";
import type { SampleFormSource } from "@/features/samples/hooks/use-sample-form";
import { LoadingPage } from "@/shared/components/loading-page";

function RestoredEditor({ original }: Pick<SampleFormSource, "original">): ReactElement {
  const record = original?.record;
  const restored = useRestoredDraft(record?.id ?? NEW_SAMPLE, (json) =>
    readSampleDraft(
      json,
      original ? { record: original.record, cells: original.content } : undefined,
    ),
  );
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
  if (params.sampleId !== undefined && !sample.ready) {
    return <LoadingPage title="Edit sample" problem={sample.problem} />;
  }
  return <RestoredEditor original={sample.ready ? sample : null} />;
}
