import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { type Ink, inkOf, type Tone, useColors } from "../theme/colors";
import { CORNER, layout, PILL, touchFeedback } from "../theme/measures";
import { Glyph } from "./glyph";
import { GlyphButton } from "./glyph-button";
import { Words } from "./words";

export interface RowProps {
  readonly title: string;
  readonly figures?: string;
  readonly detail: string;
  readonly rail?: Ink;
  readonly badge?: { readonly text: string; readonly tone: Tone } | false;
  /** Makes the row a tick box. */
  readonly ticked?: boolean;
  readonly disabled?: boolean;
  readonly onPress: () => void;
  readonly onLongPress?: () => void;
  readonly onMore?: () => void;
}

function TickMark({ ticked, disabled }: Pick<RowProps, "ticked" | "disabled">): ReactElement {
  if (disabled) return <Glyph name="cancel" ink="secondary" />;
  return ticked ? (
    <Glyph name="checkbox-marked" ink="accent" />
  ) : (
    <Glyph name="checkbox-blank-outline" ink="secondary" />
  );
}

export function ListRow({
  title,
  figures,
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
        aria-label={[title, badge && badge.text, figures, detail].filter(Boolean).join(", ")}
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
            <Words voice="strong" numberOfLines={2} style={{ flexShrink: 1 }}>
              {title}
            </Words>
            {badge && (
              <View style={[styles.badge, { backgroundColor: colors[`${badge.tone}Tint`] }]}>
                <Words voice="tag" ink={inkOf(badge.tone)}>
                  {badge.text}
                </Words>
              </View>
            )}
          </View>
          {figures && <Words voice="cell">{figures}</Words>}
          {detail !== "" && (
            <Words voice="small" ink="secondary">
              {detail}
            </Words>
          )}
        </View>
      </Pressable>
      {onMore && (
        <GlyphButton label={`Actions for ${title}`} icon="dots-vertical" onPress={onMore} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", borderRadius: CORNER, borderWidth: 1 },
  body: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, padding: 12 },
  rail: { width: 4, borderRadius: 2, alignSelf: "stretch" },
  badge: { borderRadius: PILL, paddingHorizontal: 8, paddingVertical: 2 },
});
