import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { showCount } from "@/domain/numbers/display";
import { boxText, chosenReading, firstBoxId } from "@/domain/sample-input/sample-input";
import type { SampleForm } from "@/features/samples/hooks/use-sample-form";
import { Banner } from "@/shared/components/banner";
import { PillButton } from "@/shared/components/pill-button";
import { useDoubleTapGuard } from "@/shared/hooks/use-double-tap-guard";
import { Keypad } from "@/shared/keypad/keypad";
import { KeypadField } from "@/shared/keypad/keypad-field";
import { CONTROL_HEIGHT, layout } from "@/shared/theme/sizes";

import { InputStatusLine } from "./input-status-line";
import { PasteQuestion } from "./paste-question";
import { useFormInScope } from "./sample-form-scope";

interface ValuesBoxProps {
  readonly form: SampleForm;
}

function ValuesBox({ form }: ValuesBoxProps): ReactElement {
  const { input, status, actions, focus } = form;
  const { resting, guarded } = useDoubleTapGuard();
  const height = CONTROL_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  const text = boxText(input.open);
  const label = input.rows.length > 0 ? "Add values" : "Values";
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <KeypadField
          hideLabel
          multiline
          autoFocus={focus.focusedId === null}
          isFallback
          errorShownElsewhere
          focusRequest={focus.focusedId === null && focus.request}
          label={label}
          placeholder={input.inTable ? `Add row ${showCount(firstBoxId(input) + 1)}` : label}
          help="One a line, or split by spaces, commas or semicolons."
          error={status.errorAt(status.rowCount)}
          value={text}
          onChangeText={actions.type}
          onNext={actions.next}
          onPaste={actions.pasteInBox}
          onFocus={() => focus.moves.focused(null)}
          beforeKey={actions.textForKey}
          style={[styles.box, /\n|.{16}/.test(text) && styles.twoLines, { height }]}
        />
      </View>
      <PillButton
        variant="outlined"
        label="Paste"
        disabled={resting}
        onPress={() => guarded(() => actions.pasteClipboard(focus.focusedId))}
      />
    </View>
  );
}

/** Stays under the rows: the running figures, the box that takes new values, and the keypad. */
export function InputDock(): ReactElement {
  const form = useFormInScope();
  const { open, refusal } = form.input;
  const asking = chosenReading(open) === undefined;
  return (
    <>
      <Banner tone="bad" text={refusal} />
      <Banner tone="bad" text={form.problem} />
      {!asking && <InputStatusLine form={form} />}
      {open.place === null && <ValuesBox form={form} />}
      {asking ? <PasteQuestion form={form} /> : <Keypad />}
    </>
  );
}

const styles = StyleSheet.create({
  box: { fontSize: 18, lineHeight: 24, paddingVertical: 11, textAlignVertical: "top" },
  twoLines: { fontSize: 16, lineHeight: 21, paddingVertical: 2 },
});
