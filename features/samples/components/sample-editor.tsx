import type { ReactElement } from "react";

import type { SampleFormSource } from "@/features/samples/hooks/use-sample-form";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { KeypadScope } from "@/shared/keypad/keypad-scope";

import { InputDock } from "./input-dock";
import { SampleFormScope, useFormInScope } from "./sample-form-scope";
import { ValueList } from "./value-list";

function SaveButton(): ReactElement {
  const { status, busy, progress, save } = useFormInScope();
  const disabled = !status.canSave || busy || progress !== null;
  return <PillButton label="Save" disabled={disabled} onPress={save} />;
}

export function SampleEditor(source: SampleFormSource): ReactElement {
  return (
    <KeypadScope>
      <SampleFormScope source={source}>
        <Page
          hasList
          title={source.original ? "Edit sample" : "New sample"}
          action={<SaveButton />}
          footer={<InputDock />}
        >
          <ValueList />
        </Page>
      </SampleFormScope>
    </KeypadScope>
  );
}
