import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BOX_CAPACITY } from "@/domain/numbers/value-entry";
import { ButtonRow } from "@/shared/components/button-row";
import { Panel } from "@/shared/components/panel";
import { PillButton } from "@/shared/components/pill-button";
import { BoundEntry } from "@/shared/forms/bound-entry";
import { EntryField } from "@/shared/forms/entry-field";
import { useLongPaste } from "@/shared/forms/use-long-paste";
import { GUTTER } from "@/shared/theme/measures";

import type { SampleForm } from "../hooks/use-sample-form";
import { CommaQuestion } from "./comma-question";

export function EditorHead({ form }: { readonly form: SampleForm }): ReactElement {
  const { entry } = form;
  const box = useLongPaste(BOX_CAPACITY, form.type);
  return (
    <View style={styles.head}>
      <Panel>
        <BoundEntry control={form.control} name="name" label="Name" />
        {!entry.held && (
          <EntryField
            ref={box}
            numeric
            multiline
            label={entry.listed > 0 ? "Add values" : "Values"}
            help="One a line, or split by spaces, commas or semicolons."
            value={entry.box}
            onChangeText={form.type}
            style={styles.box}
          />
        )}
        {entry.choices.length > 0 && <CommaQuestion entry={entry} onChoose={form.choose} />}
        <ButtonRow>
          {entry.held ? (
            <PillButton
              grow
              look="outlined"
              label="Discard this paste"
              onPress={() => form.type("")}
            />
          ) : (
            <PillButton
              grow
              look="outlined"
              label="Paste"
              icon="content-paste"
              onPress={form.paste}
            />
          )}
          {entry.texts.length > 0 && (
            <PillButton grow look="outlined" label="Clear all" onPress={form.clear} />
          )}
        </ButtonRow>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingBottom: GUTTER },
  box: { height: 96, textAlignVertical: "top" },
});
