import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { valueProblem } from "@/domain/numbers/value-entry";
import { GlyphButton } from "@/shared/components/glyph-button";
import { Words } from "@/shared/components/words";
import { EntryField } from "@/shared/forms/entry-field";
import { layout } from "@/shared/theme/measures";

const LONGEST_SHOWN = 400;

interface Props {
  readonly index: number;
  readonly text: string;
  readonly invalid: boolean;
  readonly onChange: (index: number, text: string | null) => void;
}

export const ValueRow = memo(function ValueRow({
  index,
  text,
  invalid,
  onChange,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Words voice="cell" ink="secondary" style={styles.number}>
        {index + 1}
      </Words>
      <View style={layout.fill}>
        <EntryField
          quiet
          numeric
          label={`Value ${index + 1}`}
          value={text.slice(0, LONGEST_SHOWN)}
          error={invalid ? valueProblem(text) : undefined}
          onChangeText={(typed) => onChange(index, typed)}
        />
      </View>
      <GlyphButton
        label={`Remove value ${index + 1}`}
        icon="close"
        onPress={() => onChange(index, null)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", paddingBottom: 6 },
  number: { minWidth: 32, paddingTop: 15, paddingRight: 8, textAlign: "right" },
});
