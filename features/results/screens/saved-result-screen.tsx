import type { ReactElement } from "react";

import { readResult } from "@/core/library/saved";
import type { ScreenProps } from "@/core/navigation";
import { useStored } from "@/core/state/use-stored";
import { useCatalog } from "@/core/state/services";
import { LoadingPage } from "@/shared/components/loading-page";

import { SavedPage } from "@/features/results/components/saved-page";

export function SavedResultScreen({ route: { params } }: ScreenProps<"SavedResult">): ReactElement {
  const record = useCatalog(({ contentsByFolder }) =>
    contentsByFolder[params.folderId]?.results.find(({ id }) => id === params.id),
  );
  const saved = useStored(record, readResult);
  if (!saved.ready) {
    return <LoadingPage title="Saved result" problem={saved.problem} />;
  }
  return <SavedPage record={saved.record} report={saved.content} />;
}
