import type { ReactElement } from "react";

import type { ScreenProps } from "@/core/navigation";
import { useActiveFolder } from "@/core/state/services";
import { useColumns } from "@/core/state/use-columns";
import { RelatedPage } from "@/features/analysis/components/related-page";

export function RelatedScreen({ route: { params } }: ScreenProps<"Related">): ReactElement {
  const built = useActiveFolder().contents?.matrices.find(({ id }) => id === params.builtMatrixId);
  return (
    <RelatedPage {...params} loaded={useColumns(built?.sourceSampleIds ?? params.sampleIds)} />
  );
}
