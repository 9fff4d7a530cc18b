import type { ReactElement } from "react";

import { useOpenSaved, useStack } from "@/core/navigation";
import { useActiveFolder } from "@/core/state/services";
import { useValuesExport } from "@/core/state/use-export-actions";
import { counted } from "@/domain/numbers/display";
import { savedRows } from "@/domain/reports/saved-rows";
import type { LoadedSample } from "@/features/analysis/hooks/use-loaded-sample";
import { ActionBar } from "@/shared/components/action-bar";
import { Card } from "@/shared/components/card";
import { PillButton } from "@/shared/components/pill-button";
import { SavedList } from "@/shared/components/saved-list";
import { ThemedText } from "@/shared/components/themed-text";

interface ValuesAndSavedProps {
  readonly sample: LoadedSample;
}

export function ValuesAndSaved({
  sample: { record, allValues },
}: ValuesAndSavedProps): ReactElement {
  const stack = useStack();
  return (
    <>
      <Card title="Values">
        <ThemedText color="secondary">{`All ${counted(record.n, "value")} as a CSV file, at full precision.`}</ThemedText>
        <PillButton
          variant="outlined"
          label="Show values"
          onPress={() => stack.navigate("Values", { sampleId: record.id })}
        />
        <ActionBar actions={useValuesExport(record, allValues)} />
      </Card>
      <SavedList rows={savedRows(useActiveFolder().contents, record.id)} onOpen={useOpenSaved()} />
    </>
  );
}
