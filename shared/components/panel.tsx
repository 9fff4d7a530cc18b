import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useColors } from "../theme/colors";
import { CORNER, layout } from "../theme/measures";
import { Words } from "./words";

interface Props extends PropsWithChildren {
  readonly title?: string;
  readonly lead?: boolean;
}

export function Panel({ title, lead, children }: Props): ReactElement {
  const colors = useColors();
  const padding = useWindowDimensions().width < 360 ? 14 : 24;
  const paint = { backgroundColor: colors.card, borderColor: colors.border, padding };
  return (
    <View
      role={title ? "region" : undefined}
      aria-label={title}
      style={[layout.stack, styles.card, paint]}
    >
      {lead && <View style={[styles.dash, { backgroundColor: colors.accent }]} />}
      {title && <Words voice="heading">{title}</Words>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER, borderWidth: 1 },
  dash: { width: 40, height: 4, borderRadius: 2 },
});
