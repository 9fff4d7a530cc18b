import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { type ColorName, textColorOn, type Tone, useColors } from "@/shared/theme/colors";
import { CORNER_RADIUS, layout, PILL_RADIUS, touchFeedback } from "@/shared/theme/sizes";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { ThemedText } from "./themed-text";

export interface RowProps {
  readonly title: string;
  readonly figures?: string;
  /** Figures among words and Greek letters, which the font of `figures` lacks. */
  readonly summary?: string;
  readonly detail: string;
  readonly rail?: ColorName;
  readonly badge?: { readonly text: string; readonly tone: Tone } | false;
  /** Makes the row a tick box. */
  readonly ticked?: boolean;
  readonly disabled?: boolean;
  readonly onPress: () => void;
  readonly onLongPress?: () => void;
  readonly onMore?: () => void;
}

function TickMark({ ticked, disabled }: Pick<RowProps, "ticked" | "disabled">): ReactElement {
  if (disabled) {
    return <Icon name="cancel" color="secondary" />;
  }
  return ticked ? (
    <Icon name="checkbox-marked" color="accent" />
  ) : (
    <Icon name="checkbox-blank-outline" color="secondary" />
  );
}

export function ListRow({
  title,
  figures,
  summary,
  detail,
  rail = "accent",
  badge,
  ticked,
  disabled,
  onPress,
  onLongPress,
  onMore,
}: RowProps): ReactElement {
  const colors = useColors();
  const isTickBox = ticked !== undefined;
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: ticked ? colors.accent : colors.border },
      ]}
    >
      <Pressable
        role={isTickBox ? "checkbox" : "button"}
        aria-checked={ticked}
        disabled={disabled}
        aria-label={[title, badge && badge.text, figures, summary, detail]
          .filter(Boolean)
          .join(", ")}
        onPress={onPress}
        onLongPress={onLongPress}
        style={({ pressed }) => [styles.body, touchFeedback(pressed)]}
      >
        {isTickBox ? (
          <TickMark ticked={ticked} disabled={disabled} />
        ) : (
          <View style={[styles.rail, { backgroundColor: colors[rail] }]} />
        )}
        <View style={[layout.fill, { gap: 2 }]}>
          <View style={layout.row}>
            <ThemedText variant="strong" style={{ flexShrink: 1 }}>
              {title}
            </ThemedText>
            {badge && (
              <View style={[styles.badge, { backgroundColor: colors[`${badge.tone}Tint`] }]}>
                <ThemedText variant="tag" color={textColorOn(badge.tone)}>
                  {badge.text}
                </ThemedText>
              </View>
            )}
          </View>
          {figures && <ThemedText variant="cell">{figures}</ThemedText>}
          {summary && <ThemedText>{summary}</ThemedText>}
          {detail !== "" && (
            <ThemedText variant="small" color="secondary">
              {detail}
            </ThemedText>
          )}
        </View>
      </Pressable>
      {onMore && (
        <IconButton label={`Actions for ${title}`} icon="dots-vertical" onPress={onMore} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", borderRadius: CORNER_RADIUS, borderWidth: 1 },
  body: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, padding: 12 },
  rail: { width: 4, borderRadius: 2, alignSelf: "stretch" },
  badge: { borderRadius: PILL_RADIUS, paddingHorizontal: 8, paddingVertical: 2 },
});
