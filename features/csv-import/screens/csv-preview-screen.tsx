import { type ReactElement, useEffect } from "react";

import type { ScreenProps } from "@/core/navigation";
import { useServices, useSession } from "@/core/state/services";
import { MatrixPreview } from "@/features/csv-import/components/matrix-preview";
import { SamplePreview } from "@/features/csv-import/components/sample-preview";
import { LoadingPage } from "@/shared/components/loading-page";

export function CsvPreviewScreen({ route: { params } }: ScreenProps<"CsvPreview">): ReactElement {
  const { session } = useServices();
  const file = useSession(({ pickedFile }) => pickedFile);
  useEffect(() => () => session.setState({ pickedFile: null }), [session]);
  if (!file) {
    return <LoadingPage title="Import" problem="Go back and choose the file again." />;
  }
  return params.target === "samples" ? (
    <SamplePreview file={file} />
  ) : (
    <MatrixPreview file={file} />
  );
}
