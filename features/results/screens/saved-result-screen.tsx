import type { ReactElement } from "react";

import { readResult } from "@/core/library/saved";
import type { ScreenProps } from "@/core/navigation";
import { useStored } from "@/core/state/use-stored";
import { useCatalog } from "@/core/state/workbench";
import { WaitingPage } from "@/shared/components/waiting-page";

import { SavedPage } from "../components/saved-page";

export function SavedResultScreen({ route: { params } }: ScreenProps<"SavedResult">): ReactElement {
  const entry = useCatalog(({ shelves }) =>
    shelves[params.folderId]?.results.find(({ id }) => id === params.id),
  );
  const saved = useStored(entry, readResult);
  if (!saved.ready) return <WaitingPage title="Saved result" problem={saved.problem} />;
  return <SavedPage entry={saved.entry} report={saved.content} />;
}
