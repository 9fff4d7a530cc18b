import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";

import { renameLabel } from "@/core/library/tables";
import { useServices } from "@/core/state/services";
import { counted } from "@/domain/numbers/display";
import type { TableRecord } from "@/domain/records/index-records";
import { nameRule } from "@/domain/records/names";
import { type GroupColumn, mergeTarget } from "@/domain/tables/groups";
import type { TableColumn } from "@/features/tables/table-cells";
import { Banner } from "@/shared/components/banner";
import { BottomSheet } from "@/shared/components/bottom-sheet";
import { ConfirmDelete } from "@/shared/components/confirm-delete";
import { ListRow } from "@/shared/components/list-row";
import { PillButton } from "@/shared/components/pill-button";
import { ThemedText } from "@/shared/components/themed-text";
import { FormInput } from "@/shared/forms/form-input";
import { useNameForm } from "@/shared/forms/use-name-form";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

import { DAMAGED } from "./cell-sheet";

interface LabelFormProps {
  readonly table: TableRecord;
  readonly groups: GroupColumn;
  readonly label: string;
  readonly onDone: () => void;
}

function LabelForm({ table, groups, label, onDone }: LabelFormProps): ReactElement {
  const { library } = useServices();
  const { control, handleSubmit } = useNameForm(label, nameRule([]));
  const { runAction, busy, problem } = useAsyncAction();
  const target = mergeTarget(groups, label, useWatch({ control, name: "name" }));
  const submit = handleSubmit(({ name }) =>
    runAction(() =>
      renameLabel(library, { table, groupsId: groups.record.id }, { label, name }).then(onDone),
    ),
  );
  return (
    <>
      <FormInput
        control={control}
        name="name"
        label="Name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => target ?? submit()}
      />
      <Banner
        tone="caution"
        text={target && `The rows of “${label}” will join “${target}”. This cannot be undone.`}
      />
      <Banner tone="bad" text={problem} />
      <PillButton label={target ? "Merge" : "Save"} disabled={busy} onPress={submit} />
      <PillButton variant="outlined" label="Cancel" onPress={onDone} />
    </>
  );
}

interface LabelListProps {
  readonly groups: GroupColumn;
  readonly onPress: (label: string) => void;
}

function LabelList({ groups: { labels, codes }, onPress }: LabelListProps): ReactElement {
  const counts = new Uint32Array(labels.length);
  codes.forEach((code) => code >= 0 && counts[code]++);
  return (
    <>
      <ThemedText color="secondary">
        Tap a label to rename it. Giving two labels one name merges them.
      </ThemedText>
      {labels.map((label, code) => (
        <ListRow
          key={label}
          title={label}
          detail={counted(counts[code], "row")}
          onPress={() => onPress(label)}
        />
      ))}
    </>
  );
}

interface GroupsSheetProps {
  readonly table: TableRecord;
  readonly column: TableColumn;
  readonly onClose: () => void;
}

/** One modal for all steps: iOS cannot present a second while the first is closing. */
export function GroupsSheet({ table, column, onClose }: GroupsSheetProps): ReactElement {
  const { library } = useServices();
  const [step, setStep] = useState<"labels" | "delete" | { rename: string }>("labels");
  const { record, content } = column;
  const groups = content && "codes" in content && content;
  const back = (): void => setStep("labels");
  if (step === "delete") {
    return (
      <BottomSheet title={`Delete “${record.name}”?`} onClose={onClose}>
        <ConfirmDelete
          consequence="The other columns stay. What was computed from this one becomes stale."
          remove={() => library.delete([record.id])}
          onDone={onClose}
        />
      </BottomSheet>
    );
  }
  if (groups && step !== "labels") {
    return (
      <BottomSheet title={`Rename “${step.rename}”`} onClose={onClose}>
        <LabelForm table={table} groups={groups} label={step.rename} onDone={back} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={record.name} onClose={onClose}>
      {groups && <LabelList groups={groups} onPress={(rename) => setStep({ rename })} />}
      <Banner tone="bad" text={content === null ? DAMAGED : null} />
      <PillButton variant="outlined" label="Delete column" onPress={() => setStep("delete")} />
    </BottomSheet>
  );
}
