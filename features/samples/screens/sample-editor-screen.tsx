import type { ReactElement } from "react";

import type { ScreenProps } from "@/core/navigation";
import { useSample } from "@/core/state/use-sample";
import { useFirstReading } from "@/core/state/use-stored";
import { WaitingPage } from "@/shared/components/waiting-page";

import { SampleEditor } from "../components/sample-editor";

export function SampleEditorScreen({
  route: { params },
}: ScreenProps<"SampleEditor">): ReactElement {
  const sample = useFirstReading(useSample(params.sampleId));
  if (sample.ready || params.sampleId === undefined)
    return <SampleEditor original={sample.ready ? sample : null} />;
  return <WaitingPage title="Edit sample" problem={sample.problem} />;
}
