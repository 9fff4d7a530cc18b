import { type ReactElement, useEffect } from "react";

import type { ScreenProps } from "@/core/navigation";
import { useSession, useWorkbench } from "@/core/state/workbench";
import { WaitingPage } from "@/shared/components/waiting-page";

import { MatrixPreview } from "../components/matrix-preview";
import { SamplePreview } from "../components/sample-preview";

export function IntakeScreen({ route: { params } }: ScreenProps<"CsvIntake">): ReactElement {
  const { session } = useWorkbench();
  const file = useSession(({ pickedFile }) => pickedFile);
  useEffect(() => () => session.setState({ pickedFile: null }), [session]);
  if (!file) return <WaitingPage title="Import" problem="Go back and choose the file again." />;
  return params.target === "samples" ? (
    <SamplePreview file={file} />
  ) : (
    <MatrixPreview file={file} />
  );
}
