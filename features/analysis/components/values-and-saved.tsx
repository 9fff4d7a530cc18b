import type { ReactElement } from "react";

import { useValueOutlets } from "@/core/state/use-outlets";
import { useSavedRows } from "@/core/state/use-saved-rows";
import { counted } from "@/domain/numbers/display";
import { ActionStrip } from "@/shared/components/action-strip";
import { Panel } from "@/shared/components/panel";
import { SavedList } from "@/shared/components/saved-list";
import { Words } from "@/shared/components/words";

import type { Subject } from "../hooks/use-subject";

export function ValuesAndSaved({
  subject: { entry, values },
}: {
  readonly subject: Subject;
}): ReactElement {
  return (
    <>
      <Panel title="Values">
        <Words ink="secondary">{`All ${counted(entry.n, "value")} as a CSV file, at full precision.`}</Words>
        <ActionStrip {...useValueOutlets(entry.name, values)} />
      </Panel>
      <SavedList rows={useSavedRows(entry.folderId, entry.id)} />
    </>
  );
}
