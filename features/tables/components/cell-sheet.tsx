import type { ReactElement } from "react";

import { useHasDraft } from "@/core/drafts/use-draft";
import { rebuildStaleSamples } from "@/core/library/derived-samples";
import { setGroupCell } from "@/core/library/tables";
import { useStack } from "@/core/navigation";
import { useServices } from "@/core/state/services";
import type { TableRecord } from "@/domain/records/index-records";
import { cellName, type TableColumn } from "@/features/tables/table-cells";
import { Banner } from "@/shared/components/banner";
import { BottomSheet } from "@/shared/components/bottom-sheet";
import { PillButton } from "@/shared/components/pill-button";
import { ThemedText } from "@/shared/components/themed-text";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

import { NumberCellForm } from "./number-cell-form";

export const DAMAGED = "This column could not be read. It has been left as it is.";

interface CellSheetProps {
  readonly table: TableRecord;
  readonly column: TableColumn;
  readonly row: number;
  readonly onClose: () => void;
}

function CellEditor({
  table,
  column: { record, content, isStale },
  row,
  onClose,
}: CellSheetProps): ReactElement {
  const { library } = useServices();
  const stack = useStack();
  const hasDraft = useHasDraft();
  const { runAction, problem } = useAsyncAction();
  const { id } = record;
  if (!content) {
    return content === null ? (
      <Banner tone="bad" text={DAMAGED} />
    ) : (
      <ThemedText>Loading…</ThemedText>
    );
  }
  if ("codes" in content) {
    const current = content.labels[content.codes[row]] ?? null;
    const choose = (label: string | null): Promise<void> =>
      runAction(() => setGroupCell(library, { table, groupsId: id }, { row, label }).then(onClose));
    return (
      <>
        <ChoiceChips
          hideLabel
          label="Group"
          options={content.labels}
          nameOf={String}
          value={current}
          onChange={choose}
        />
        <Banner tone="bad" text={problem} />
        {current !== null && (
          <PillButton variant="outlined" label="Clear" onPress={() => choose(null)} />
        )}
      </>
    );
  }
  if (content.record.derived) {
    const rebuild = (): Promise<void> => rebuildStaleSamples(library, [id]).then(onClose);
    return (
      <>
        <ThemedText color="secondary">
          This column is computed from others. Change those, and then rebuild it.
        </ThemedText>
        <Banner tone="caution" text={isStale ? "Stale: its sources have changed." : null} />
        <Banner tone="bad" text={problem} />
        {isStale && <PillButton label="Rebuild" onPress={() => runAction(rebuild)} />}
      </>
    );
  }
  if (hasDraft(id)) {
    const resume = (): void => {
      onClose();
      stack.navigate("SampleEditor", { sampleId: id });
    };
    return (
      <>
        <ThemedText color="secondary">
          This column has unsaved changes. Save or discard them in its editor first.
        </ThemedText>
        <PillButton label="Resume editing" onPress={resume} />
      </>
    );
  }
  return <NumberCellForm column={content} row={row} onDone={onClose} />;
}

export function CellSheet(props: CellSheetProps): ReactElement {
  return (
    <BottomSheet title={cellName(props.column.record, props.row)} onClose={props.onClose}>
      <CellEditor {...props} />
    </BottomSheet>
  );
}
