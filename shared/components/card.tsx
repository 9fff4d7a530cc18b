import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useColors } from "@/shared/theme/colors";
import { COLUMN_WIDTH, CORNER_RADIUS, GUTTER, layout } from "@/shared/theme/sizes";

import { region } from "./region";
import { ThemedText } from "./themed-text";

interface CardProps extends PropsWithChildren {
  readonly title?: string;
  /** For a title that the screen already shows. It still names the card. */
  readonly hideTitle?: boolean;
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

export function Card({ title, hideTitle, lead, compact, children }: CardProps): ReactElement {
  const colors = useColors();
  const padding = paddingAt(useWindowDimensions().width, compact);
  const paint = { backgroundColor: colors.card, borderColor: colors.border, padding };
  return (
    <View {...region(title)} style={[layout.stack, styles.card, paint]}>
      {lead && <View style={[styles.dash, { backgroundColor: colors.accent }]} />}
      {title && !hideTitle && <ThemedText variant="heading">{title}</ThemedText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER_RADIUS, borderWidth: 1 },
  dash: { width: 40, height: 4, borderRadius: 2 },
});
