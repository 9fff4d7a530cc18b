import { memo, type ReactElement, type SyntheticEvent, useContext } from "react";
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "@/shared/components/icon";
import { ThemedText } from "@/shared/components/themed-text";
import { useColors } from "@/shared/theme/colors";
import { layout, TOUCH_TARGET } from "@/shared/theme/sizes";

import { BACKSPACE } from "./keypad-keys";
import { KeypadContext } from "./keypad-link";
import { useSystemKeyboard } from "./use-system-keyboard";

const NEXT = "Next";
const KEY_ROWS = [
  ["7", "8", "9", BACKSPACE],
  ["4", "5", "6", "-"],
  ["1", "2", "3", "e"],
  ["0", ".", NEXT],
];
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
  readonly height: number;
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

function Key({ symbol, height }: KeyProps): ReactElement {
  const colors = useColors();
  const link = useContext(KeypadContext);
  const isNext = symbol === NEXT;
  return (
    <Pressable
      role="button"
      aria-label={SPOKEN[symbol] ?? symbol}
      onPress={() => (isNext ? link.target?.next() : link.target?.press(symbol))}
      style={[styles.target, { height, width: isNext ? "50%" : "25%" }]}
      {...KEEP_FOCUS}
    >
      {({ pressed }) => (
        <View
          style={[
            layout.fill,
            layout.centred,
            styles.face,
            {
              backgroundColor: isNext || pressed ? colors.accentTint : colors.inset,
              borderColor: pressed ? colors.accent : colors.border,
            },
          ]}
        >
          <KeyFace symbol={symbol} />
        </View>
      )}
    </Pressable>
  );
}

/**
 * The app's own number keys, since the numeric keyboards of iOS and of some Android phones have no
 * minus. It gives way to the system keyboard while a name is being typed.
 */
export const Keypad = memo(function Keypad(): ReactElement | null {
  const { height } = useWindowDimensions();
  if (useSystemKeyboard()) {
    return null;
  }
  const keyHeight = height < TALL_SCREEN ? TOUCH_TARGET + KEY_INSET : TALL_KEY;
  return (
    <View role="group" aria-label="Keypad" style={styles.keys}>
      {KEY_ROWS.flat().map((symbol) => (
        <Key key={symbol} symbol={symbol} height={keyHeight} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  keys: { flexDirection: "row", flexWrap: "wrap", margin: -KEY_INSET },
  target: { padding: KEY_INSET },
  face: { borderRadius: 12, borderWidth: 1 },
});
