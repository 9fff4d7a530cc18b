import type { ReactElement } from "react";

import { type SampleFormSource, useSampleForm } from "@/features/samples/hooks/use-sample-form";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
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
        <LeaveGuard unsaved={form.unsaved} draft={form.draft} />
      </Page>
    </KeypadScope>
  );
}
