import type { ReactElement } from "react";

import { readResult } from "@/core/library/saved";
import type { ScreenProps } from "@/core/navigation";
import { useStored } from "@/core/state/use-stored";
import { DeleteSavedButton } from "@/features/results/components/delete-saved-button";
import { SavedPage } from "@/features/results/components/saved-page";
import { useSaved } from "@/features/results/hooks/use-saved";
import { LoadingPage } from "@/shared/components/loading-page";

export function SavedResultScreen({ route: { params } }: ScreenProps<"SavedResult">): ReactElement {
  const record = useSaved(params.folderId).results.find(({ id }) => id === params.id);
  const saved = useStored(record, readResult);
  if (!saved.ready) {
    return (
      <LoadingPage
        title="Saved result"
        problem={saved.problem}
        action={record && <DeleteSavedButton record={record} />}
      />
    );
  }
  const sources = saved.content.sources.map((source, place) => ({
    ...source,
    name: saved.record.sources.at(place)?.name ?? source.name,
  }));
  return <SavedPage record={saved.record} report={{ ...saved.content, sources }} />;
}
