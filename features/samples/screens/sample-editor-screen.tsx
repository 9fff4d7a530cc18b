import { type ReactElement, useState } from "react";

import type { ScreenProps } from "@/core/navigation";
import { useSample } from "@/core/state/use-sample";
import { WaitingPage } from "@/shared/components/waiting-page";

import { SampleEditor } from "../components/sample-editor";
import type { Original } from "../hooks/use-sample-form";

export function SampleEditorScreen({
  route: { params },
}: ScreenProps<"SampleEditor">): ReactElement {
  const sample = useSample(params.sampleId);
  // The first reading is kept, so that saving does not take the form away while it leaves.
  const [original, setOriginal] = useState<Original | null>(null);
  if (sample.ready && !original) setOriginal(sample);
  if (params.sampleId === undefined || original) return <SampleEditor original={original} />;
  return <WaitingPage title="Edit sample" problem={sample.ready ? null : sample.problem} />;
}
