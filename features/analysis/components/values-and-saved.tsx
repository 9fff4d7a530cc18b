import type { ReactElement } from "react";

import { useValuesExport } from "@/core/state/use-export-actions";
import { useSavedRows } from "@/core/state/use-saved-rows";
import { counted } from "@/domain/numbers/display";
import { ActionBar } from "@/shared/components/action-bar";
import { Card } from "@/shared/components/card";
import { SavedList } from "@/shared/components/saved-list";
import { ThemedText } from "@/shared/components/themed-text";

import type { LoadedSample } from "@/features/analysis/hooks/use-loaded-sample";

interface ValuesAndSavedProps {
  readonly sample: LoadedSample;
}

export function ValuesAndSaved({ sample: { record, values } }: ValuesAndSavedProps): ReactElement {
  return (
    <>
      <Card title="Values">
        <ThemedText color="secondary">{`All ${counted(record.n, "value")} as a CSV file, at full precision.`}</ThemedText>
        <ActionBar {...useValuesExport(record.name, values)} />
      </Card>
      <SavedList rows={useSavedRows(record.folderId, record.id)} />
    </>
  );
}
