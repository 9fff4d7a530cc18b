import type { ReactElement } from "react";

import { NEW_SAMPLE } from "@/core/drafts/draft-store";
import { useRestoredDraft } from "@/core/drafts/use-draft";
import type { ScreenProps } from "@/core/navigation";
import { useSample } from "@/core/state/use-sample";
import { useFirstReading } from "@/core/state/use-stored";
import { readSampleDraft } from "@/domain/sample-input/sample-draft";
import { SampleEditor } from "@/features/samples/components/sample-editor";
import { LoadingPage } from "@/shared/components/loading-page";

export function SampleEditorScreen({
  route: { params },
}: ScreenProps<"SampleEditor">): ReactElement {
  const sample = useFirstReading(useSample(params.sampleId));
  const restored = useRestoredDraft(params.sampleId ?? NEW_SAMPLE, readSampleDraft);
  if (params.sampleId !== undefined && !sample.ready) {
    return <LoadingPage title="Edit sample" problem={sample.problem} />;
  }
  if (!restored) {
    return <LoadingPage title={sample.ready ? "Edit sample" : "New sample"} problem={null} />;
  }
  return <SampleEditor original={sample.ready ? sample : null} restored={restored} />;
}
