import type { ReactElement } from "react";

import { useOpenSaved } from "@/core/navigation";
import { useActiveFolder } from "@/core/state/services";
import { useValuesExport } from "@/core/state/use-export-actions";
import { counted } from "@/domain/numbers/display";
import { savedRows } from "@/domain/reports/saved-rows";
import type { LoadedSample } from "@/features/analysis/hooks/use-loaded-sample";
import { ActionBar } from "@/shared/components/action-bar";
import { Card } from "@/shared/components/card";
import { SavedList } from "@/shared/components/saved-list";
import { ThemedText } from "@/shared/components/themed-text";

interface ValuesAndSavedProps {
  readonly sample: LoadedSample;
}

export function ValuesAndSaved({ sample: { record, values } }: ValuesAndSavedProps): ReactElement {
  return (
    <>
      <Card title="Values">
        <ThemedText color="secondary">{`All ${counted(record.n, "value")} as a CSV file, at full precision.`}</ThemedText>
        <ActionBar actions={useValuesExport(record.name, values)} />
      </Card>
      <SavedList rows={savedRows(useActiveFolder().contents, record.id)} onOpen={useOpenSaved()} />
    </>
  );
}
