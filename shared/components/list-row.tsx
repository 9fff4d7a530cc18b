import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { type ColorName, textColorOn, type Tone, useColors } from "@/shared/theme/colors";
import { useTouchFeedback } from "@/shared/theme/motion";
import { CORNER_RADIUS, layout, PILL_RADIUS } from "@/shared/theme/sizes";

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
  /** Set while the item has unsaved changes, which it reopens. */
  readonly onResume?: (() => void) | false;
}

const UNSAVED = "Unsaved changes";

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

function RowText({ title, badge, figures, summary, detail, onResume }: RowProps): ReactElement {
  const colors = useColors();
  return (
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
      {onResume && (
        <ThemedText variant="small" color="accentText">
          {UNSAVED}
        </ThemedText>
      )}
    </View>
  );
}

export function ListRow(row: RowProps): ReactElement {
  const touchFeedback = useTouchFeedback();
  const { title, figures, summary, detail, rail = "accent", badge, ticked, disabled } = row;
  const { onPress, onLongPress, onMore, onResume } = row;
  const colors = useColors();
  const isTickBox = ticked !== undefined;
  const [pressed, setPressed] = useState(false);
  // A browser never reports the end of a touch whose button has become a tick box.
  const letGo = (): void => {
    setPressed(false);
    onLongPress?.();
  };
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
        aria-label={[title, badge && badge.text, figures, summary, detail, onResume && UNSAVED]
          .filter(Boolean)
          .join(", ")}
        onPress={onPress}
        onPressIn={() => setPressed(true)}
        onPressOut={() => setPressed(false)}
        onLongPress={onLongPress && letGo}
        style={[styles.body, touchFeedback(pressed)]}
      >
        {isTickBox ? (
          <TickMark ticked={ticked} disabled={disabled} />
        ) : (
          <View style={[styles.rail, { backgroundColor: colors[rail] }]} />
        )}
        <RowText {...row} />
      </Pressable>
      {onResume && !isTickBox && (
        <IconButton
          label={`Resume editing ${title}`}
          icon="playlist-edit"
          color="accentText"
          onPress={onResume}
        />
      )}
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
