import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useColors } from "@/shared/theme/colors";
import { CORNER_RADIUS } from "@/shared/theme/sizes";

import { region } from "./region";
import { ThemedText } from "./themed-text";

interface NameListProps {
  readonly label: string;
  readonly names: readonly string[];
}

/** A long list scrolls in its own box, so that what follows it stays in view. */
export function NameList({ label, names }: NameListProps): ReactElement {
  const { inset, border } = useColors();
  return (
    <ScrollView
      nestedScrollEnabled
      persistentScrollbar
      tabIndex={0}
      {...region(label)}
      style={[styles.box, { backgroundColor: inset, borderColor: border }]}
      contentContainerStyle={styles.names}
    >
      {names.map((name, i) => (
        <ThemedText key={i}>{name}</ThemedText>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The height cuts a line in half, which shows that there are more.
  box: { maxHeight: 168, borderWidth: 1, borderRadius: CORNER_RADIUS },
  names: { padding: 12, gap: 4 },
});
