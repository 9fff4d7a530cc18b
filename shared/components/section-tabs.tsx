import type { ReactElement } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";

import { useColors } from "@/shared/theme/colors";
import { useTouchFeedback } from "@/shared/theme/motion";
import { layout, TOUCH_TARGET } from "@/shared/theme/sizes";

import { ThemedText } from "./themed-text";

interface SectionTabsProps<Name> {
  readonly names: readonly Name[];
  readonly value: Name;
  readonly onChange: (name: Name) => void;
}

/** Every name stays in view: where one row is too narrow, they take two. */
export function SectionTabs<Name extends string>({
  names,
  value,
  onChange,
}: SectionTabsProps<Name>): ReactElement {
  const touchFeedback = useTouchFeedback();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < 384;
  return (
    <View role="tablist" style={styles.row}>
      {names.map((name) => (
        <Pressable
          key={name}
          role="tab"
          aria-label={name}
          aria-selected={name === value}
          onPress={() => onChange(name)}
          style={({ pressed }) => [
            layout.centred,
            styles.tab,
            isNarrow && styles.third,
            { borderColor: name === value ? colors.accent : colors.border },
            touchFeedback(pressed),
          ]}
        >
          <ThemedText
            variant="tag"
            color={name === value ? "accentText" : "secondary"}
            style={!isNarrow && styles.tight}
          >
            {name}
          </ThemedText>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -14, marginTop: -8 },
  tab: { flexGrow: 1, minHeight: TOUCH_TARGET, paddingHorizontal: 3, borderBottomWidth: 2 },
  third: { minWidth: "30%" },
  tight: { fontSize: 12 },
});
