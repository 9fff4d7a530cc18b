import { type ReactElement, useContext, useMemo } from "react";

import type { SampleColumn } from "@/domain/tables/column";
import { useCellForm } from "@/features/tables/hooks/use-cell-form";
import { Banner } from "@/shared/components/banner";
import { ButtonRow } from "@/shared/components/button-row";
import { PillButton } from "@/shared/components/pill-button";
import { WindowReadyContext } from "@/shared/components/use-auto-focus";
import { FormKeypadField } from "@/shared/keypad/form-keypad-field";
import { Keypad } from "@/shared/keypad/keypad";
import { KeypadScope } from "@/shared/keypad/keypad-scope";

interface NumberCellFormProps {
  readonly column: SampleColumn;
  readonly row: number;
  readonly onDone: () => void;
}

export function NumberCellForm({ column, row, onDone }: NumberCellFormProps): ReactElement {
  const form = useCellForm(column, row, onDone);
  const isReady = useContext(WindowReadyContext);
  const focusRequest = useMemo(() => isReady && {}, [isReady]);
  return (
    <KeypadScope>
      <FormKeypadField
        isFallback
        control={form.control}
        name="value"
        label={form.isExcluded ? "Value (excluded)" : "Value"}
        focusRequest={focusRequest}
        onNext={form.save}
      />
      <Banner tone="bad" text={form.problem} />
      <ButtonRow>
        {!form.isBlank && (
          <>
            <PillButton grow variant="outlined" label="Clear" onPress={form.clear} />
            <PillButton
              grow
              variant="outlined"
              label={form.isExcluded ? "Include" : "Exclude"}
              disabled={form.isChanged}
              onPress={form.toggleExclusion}
            />
          </>
        )}
        <PillButton grow label="Save" onPress={form.save} />
      </ButtonRow>
      <Keypad />
    </KeypadScope>
  );
}
