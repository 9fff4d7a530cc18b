import type { ReactElement } from "react";

import { type SampleFormSource, useSampleForm } from "@/features/samples/hooks/use-sample-form";
import { BottomSheet } from "@/shared/components/bottom-sheet";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { ThemedText } from "@/shared/components/themed-text";
import { LeaveGuard } from "@/shared/forms/leave-guard";
import { KeypadScope } from "@/shared/keypad/keypad-scope";

import { InputDock } from "./input-dock";
import { ValueList } from "./value-list";

export function SampleEditor(source: SampleFormSource): ReactElement {
  const form = useSampleForm(source);
  const save = (
    <PillButton
      label="Save"
      disabled={!form.status.canSave || form.busy || form.progress !== null}
      onPress={form.save}
    />
  );
  return (
    <KeypadScope>
      <Page
        hasList
        title={source.original ? "Edit sample" : "New sample"}
        action={save}
        footer={<InputDock form={form} />}
      >
        <ValueList form={form} />
        {form.rowWarning && (
          <BottomSheet title="Its rows will no longer line up" onClose={form.rowWarning.dismiss}>
            <ThemedText color="secondary">
              This sample shares its rows with others from one file. An added value has no row
              there, so it could then be paired with them only by position.
            </ThemedText>
            <PillButton label="Keep editing" onPress={form.rowWarning.dismiss} />
            <PillButton variant="outlined" label="Save anyway" onPress={form.rowWarning.accept} />
          </BottomSheet>
        )}
        <LeaveGuard unsaved={form.unsaved} draft={form.draft} />
      </Page>
    </KeypadScope>
  );
}
