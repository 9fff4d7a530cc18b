import { type PropsWithChildren, type ReactElement, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { useColors } from "@/shared/theme/colors";
import { useReveal, useTouchFeedback } from "@/shared/theme/motion";
import { CONTROL_HEIGHT, layout } from "@/shared/theme/sizes";

import { Banner } from "./banner";
import { Icon } from "./icon";
import { ThemedText } from "./themed-text";

interface FoldProps extends PropsWithChildren {
  readonly title: string;
  /** What is chosen inside it, shown while it is closed too. */
  readonly detail?: string;
  /** What is wrong inside it, shown while it is closed. */
  readonly problem?: string;
}

/** Options and detail that stay out of the way until they are asked for. */
export function Fold({ title, detail, problem, children }: FoldProps): ReactElement {
  const touchFeedback = useTouchFeedback();
  const { border } = useColors();
  const reveal = useReveal();
  const [open, setOpen] = useState(false);
  return (
    <View style={[styles.fold, { borderColor: border }]}>
      <Pressable
        role="button"
        aria-label={title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={({ pressed }) => [layout.row, styles.head, touchFeedback(pressed)]}
      >
        <ThemedText variant="strong" style={layout.fill}>
          {title}
        </ThemedText>
        {Boolean(detail) && (
          <ThemedText variant="small" color="accentText" style={{ flexShrink: 1 }}>
            {detail}
          </ThemedText>
        )}
        <Icon name={open ? "chevron-up" : "chevron-down"} color="secondary" />
      </Pressable>
      {open && (
        <Animated.View style={[layout.stack, styles.body, reveal]}>{children}</Animated.View>
      )}
      {!open && problem && (
        <View style={styles.body}>
          <Banner tone="bad" text={problem} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // It takes back its card's gap, so that folds stack like the rows of a list.
  fold: { borderTopWidth: 1, marginBottom: -12 },
  head: { minHeight: CONTROL_HEIGHT },
  body: { paddingBottom: 12 },
});
