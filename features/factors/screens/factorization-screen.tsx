import { type ReactElement, useState } from "react";

import type { ScreenProps } from "@/core/navigation";
import { FactorizationPage } from "@/features/factors/components/factorization-page";
import type { Section } from "@/features/factors/components/open-section";
import { useMatrix } from "@/features/factors/hooks/use-matrix";
import { LoadingPage } from "@/shared/components/loading-page";

export function FactorizationScreen({
  route: { params },
}: ScreenProps<"Factorization">): ReactElement {
  const matrix = useMatrix(params.matrixId);
  // The page is drawn anew after an edit, and comes back to the same section.
  const [section, setSection] = useState<Section>("Loadings");
  return matrix.ready ? (
    <FactorizationPage matrix={matrix} section={section} onSection={setSection} />
  ) : (
    <LoadingPage title="Matrix" problem={matrix.problem} />
  );
}
