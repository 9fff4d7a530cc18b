import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { showCount } from "@/domain/numbers/display";
import type { InputActions } from "@/features/samples/hooks/use-sample-input";
import { IconButton } from "@/shared/components/icon-button";
import { ThemedText } from "@/shared/components/themed-text";
import { KeypadField } from "@/shared/keypad/keypad-field";
import { layout } from "@/shared/theme/sizes";

const LONGEST_SHOWN = 400;

export interface RowHandlers extends Pick<InputActions, "edit" | "remove" | "pasteInRow"> {
  readonly focused: (row: number) => void;
  readonly next: (row: number) => void;
}

interface ValueRowProps {
  readonly index: number;
  readonly text: string;
  readonly error: string | undefined;
  readonly height: number;
  readonly focusRequest: object | false;
  /** A value has just been removed, and this row may have slid under the finger. */
  readonly resting: boolean;
  readonly handlers: RowHandlers;
}

/** Its height is fixed, so that no row moves when another is marked or mended. */
export const ValueRow = memo(function ValueRow({
  index,
  text,
  error,
  height,
  focusRequest,
  resting,
  handlers,
}: ValueRowProps): ReactElement {
  return (
    <View style={[styles.row, { height }]}>
      <ThemedText variant="cell" color="secondary" style={styles.number}>
        {showCount(index + 1)}
      </ThemedText>
      <View style={layout.fill}>
        <KeypadField
          hideLabel
          errorShownElsewhere
          focusRequest={focusRequest}
          label={`Value ${index + 1}`}
          value={text.slice(0, LONGEST_SHOWN)}
          error={error}
          onChangeText={(typed) => handlers.edit(index, typed)}
          onPaste={(paste) => handlers.pasteInRow(index, paste)}
          onFocus={() => handlers.focused(index)}
          onNext={() => handlers.next(index)}
          style={[styles.field, { height: height - 2 }]}
        />
      </View>
      <IconButton
        label={`Remove value ${index + 1}`}
        icon="close"
        resting={resting}
        onPress={() => handlers.remove(index)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  number: { minWidth: 32, paddingRight: 8, textAlign: "right" },
  field: { minHeight: 0 },
});
