import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { showCount } from "@/domain/numbers/display";
import type { InputActions } from "@/features/samples/hooks/use-sample-input";
import { IconButton } from "@/shared/components/icon-button";
import { ThemedText } from "@/shared/components/themed-text";
import { KeypadField } from "@/shared/keypad/keypad-field";
import { layout, TOUCH_TARGET } from "@/shared/theme/sizes";

const LONGEST_SHOWN = 400;

export interface RowHandlers extends Pick<InputActions, "edit" | "remove" | "pasteInRow"> {
  readonly focused: (id: number) => void;
  readonly next: (id: number) => void;
}

interface ValueRowProps {
  readonly id: number;
  readonly index: number;
  readonly inTable: boolean;
  readonly text: string;
  readonly error: string | undefined;
  readonly isExcluded: boolean;
  readonly height: number;
  readonly focusRequest: object | false | null;
  /** A value has just been removed, and this row may have slid under the finger. */
  readonly resting: boolean;
  readonly handlers: RowHandlers;
}

/** Its height is fixed, so that no row moves when another is marked or mended. */
export const ValueRow = memo(function ValueRow({
  id,
  index,
  inTable,
  text,
  error,
  isExcluded,
  height,
  focusRequest,
  resting,
  handlers,
}: ValueRowProps): ReactElement {
  return (
    <View style={[styles.row, { top: index * height, height }]}>
      <ThemedText variant="cell" color="secondary" style={styles.number}>
        {showCount(index + 1)}
      </ThemedText>
      <View style={layout.fill}>
        <KeypadField
          hideLabel
          errorShownElsewhere
          focusRequest={focusRequest}
          label={`${inTable ? "Row" : "Value"} ${index + 1}`}
          placeholder={inTable ? "Blank" : undefined}
          value={text.slice(0, LONGEST_SHOWN)}
          error={error}
          help={isExcluded ? "Excluded from the analysis." : undefined}
          onChangeText={(typed) => handlers.edit(id, typed)}
          onPaste={(paste) =>
            handlers.pasteInRow({ id, replaces: text.trim() === paste.selected.trim() }, paste)
          }
          onFocus={() => handlers.focused(id)}
          onNext={() => handlers.next(id)}
          style={[styles.field, isExcluded && styles.struck, { height: height - 2 }]}
        />
      </View>
      {isExcluded && (
        <ThemedText variant="small" color="secondary" style={styles.tag}>
          Excluded
        </ThemedText>
      )}
      {inTable && text === "" ? (
        <View style={{ width: TOUCH_TARGET }} />
      ) : (
        <IconButton
          label={`${inTable ? "Clear row" : "Remove value"} ${index + 1}`}
          icon="close"
          resting={resting}
          onPress={() => handlers.remove(id)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: "absolute", left: 0, right: 0, flexDirection: "row", alignItems: "center" },
  number: { minWidth: 32, paddingRight: 8, textAlign: "right" },
  field: { minHeight: 0 },
  struck: { textDecorationLine: "line-through" },
  tag: { paddingLeft: 8 },
});
