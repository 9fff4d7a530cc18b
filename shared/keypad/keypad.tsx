import { memo, type ReactElement, type SyntheticEvent, useRef } from "react";
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "@/shared/components/icon";
import { ThemedText } from "@/shared/components/themed-text";
import { useHaptics } from "@/shared/hooks/use-haptics";
import { useColors } from "@/shared/theme/colors";
import { layout, TOUCH_TARGET } from "@/shared/theme/sizes";

import { COLUMNS, KEY_ROWS, NEXT } from "./key-grid";
import { BACKSPACE } from "./keypad-keys";
import { useKeyTouches } from "./use-key-touches";
import { useSystemKeyboard } from "./use-system-keyboard";
import { useTyping } from "./use-typing";

const SPOKEN: Partial<Record<string, string>> = {
  [BACKSPACE]: "Backspace",
  "-": "Minus",
  ".": "Decimal point",
  e: "Exponent",
};
const PRINTED: Partial<Record<string, string>> = { "-": "−", e: "EXP" };
const TALL_SCREEN = 700;
const TALL_KEY = 54;
const KEY_INSET = 2;

// In a browser, a click would take the focus and the caret out of the field.
const KEEP_FOCUS = Platform.select({
  web: { onMouseDown: (event: SyntheticEvent) => event.preventDefault(), tabIndex: -1 as const },
});

interface KeyProps {
  readonly symbol: string;
  readonly columns: number;
  readonly held: boolean;
  /** For a mouse, a keyboard and a screen reader. Touches go to the keypad as a whole. */
  readonly onActivate: (symbol: string) => void;
}

function KeyFace({ symbol }: Pick<KeyProps, "symbol">): ReactElement {
  if (symbol === BACKSPACE) {
    return <Icon name="backspace-outline" color="text" />;
  }
  const text = PRINTED[symbol] ?? symbol;
  return (
    <ThemedText
      variant={text.length > 1 ? "strong" : "figure"}
      color={symbol === NEXT ? "accentText" : "text"}
      maxFontSizeMultiplier={1.3}
      selectable={false}
    >
      {text}
    </ThemedText>
  );
}

const Key = memo(function Key({ symbol, columns, held, onActivate }: KeyProps): ReactElement {
  const colors = useColors();
  const isNext = symbol === NEXT;
  return (
    <Pressable
      role="button"
      aria-label={SPOKEN[symbol] ?? symbol}
      onPress={() => onActivate(symbol)}
      style={[styles.target, { width: `${(100 * columns) / COLUMNS}%` }]}
      {...KEEP_FOCUS}
    >
      {({ pressed }) => (
        <View
          style={[
            layout.fill,
            layout.centred,
            styles.face,
            {
              backgroundColor: isNext || pressed || held ? colors.accentTint : colors.inset,
              borderColor: pressed || held ? colors.accent : colors.border,
            },
          ]}
        >
          <KeyFace symbol={symbol} />
        </View>
      )}
    </Pressable>
  );
});

function Keys(): ReactElement {
  const keypad = useRef<View>(null);
  const send = useTyping();
  const tick = useHaptics();
  const type = (symbol: string): void => {
    tick("key");
    send(symbol);
  };
  const { heldKey, touchProps } = useKeyTouches(keypad, type);
  const height = useWindowDimensions().height < TALL_SCREEN ? TOUCH_TARGET + KEY_INSET : TALL_KEY;
  return (
    <View ref={keypad} role="group" aria-label="Keypad" style={styles.keys} {...touchProps}>
      {KEY_ROWS.map((row) => (
        <View key={row[0]} style={[styles.row, { height }]}>
          {row.map((symbol, column) => (
            <Key
              key={symbol}
              symbol={symbol}
              columns={column === row.length - 1 ? COLUMNS - column : 1}
              held={symbol === heldKey}
              onActivate={type}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

/**
 * The app's own number keys, since the numeric keyboards of iOS and of some Android phones have no
 * minus. It gives way to the system keyboard while a name is being typed.
 */
export const Keypad = memo(function Keypad(): ReactElement | null {
  return useSystemKeyboard() ? null : <Keys />;
});

const styles = StyleSheet.create({
  // Keys are found by position, so a right-to-left phone must not mirror them.
  keys: { margin: -KEY_INSET, ...Platform.select({ native: { direction: "ltr" as const } }) },
  row: { flexDirection: "row" },
  target: { padding: KEY_INSET },
  face: { borderRadius: 12, borderWidth: 1 },
});
