import type { PropsWithChildren, ReactElement } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";

import { useColors } from "@/shared/theme/colors";
import { COLUMN_WIDTH, CORNER_RADIUS, GUTTER, layout } from "@/shared/theme/sizes";

import { ThemedText } from "./themed-text";

interface CardProps extends PropsWithChildren {
  readonly title?: string;
  readonly lead?: boolean;
  /** Less padding, for a wide table. */
  readonly compact?: boolean;
}

function paddingAt(windowWidth: number, compact?: boolean): number {
  return compact || windowWidth < 360 ? 14 : 24;
}

/** The width inside a card on a page, known before any layout. */
export function useCardContentWidth(compact?: boolean): number {
  const { width } = useWindowDimensions();
  return Math.min(width, COLUMN_WIDTH) - 2 * (GUTTER + paddingAt(width, compact) + 1);
}

export function Card({ title, lead, compact, children }: CardProps): ReactElement {
  const colors = useColors();
  const padding = paddingAt(useWindowDimensions().width, compact);
  const paint = { backgroundColor: colors.card, borderColor: colors.border, padding };
  // TalkBack would read a container's label in place of the text inside it.
  const region = Platform.OS === "web" ? title : undefined;
  return (
    <View
      role={region ? "region" : undefined}
      aria-label={region}
      style={[layout.stack, styles.card, paint]}
    >
      {lead && <View style={[styles.dash, { backgroundColor: colors.accent }]} />}
      {title && <ThemedText variant="heading">{title}</ThemedText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER_RADIUS, borderWidth: 1 },
  dash: { width: 40, height: 4, borderRadius: 2 },
});
