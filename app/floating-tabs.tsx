import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { type ReactElement, useContext } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import type { TabParams } from "@/core/navigation";
import { Icon, type IconName } from "@/shared/components/icon";
import { useShieldedScene } from "@/shared/components/tap-shield";
import { ThemedText } from "@/shared/components/themed-text";
import { useColors } from "@/shared/theme/colors";
import { useTouchFeedback } from "@/shared/theme/motion";
import { layout } from "@/shared/theme/sizes";

const ICONS: Record<keyof TabParams, IconName> = {
  Samples: "flask-outline",
  Factors: "view-grid-outline",
  Distributions: "chart-bell-curve",
  Folders: "folder-outline",
};

export function FloatingTabs({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const touchFeedback = useTouchFeedback();
  const colors = useColors();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  useShieldedScene(state.routes[state.index].key);
  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, 12) }]}
    >
      <View
        role="tablist"
        style={[
          layout.column,
          styles.bar,
          { backgroundColor: colors.card, borderColor: colors.border },
        ]}
      >
        {state.routes.map(({ key, name }, index) => {
          const active = index === state.index;
          return (
            <Pressable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={({ pressed }) => [styles.tab, touchFeedback(pressed)]}
            >
              <View
                style={[
                  layout.centred,
                  styles.disc,
                  active ? { top: -10, backgroundColor: colors.accent } : { top: -2 },
                ]}
              >
                <Icon
                  name={ICONS[name as keyof TabParams]}
                  color={active ? "onAccent" : "secondary"}
                  size={24}
                />
              </View>
              <ThemedText
                variant="tag"
                color={active ? "accentText" : "secondary"}
                maxFontSizeMultiplier={1.2}
                numberOfLines={1}
                style={styles.label}
              >
                {name}
              </ThemedText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: "absolute",
    left: 14,
    right: 14,
    bottom: 0,
    paddingTop: 10,
    pointerEvents: "box-none",
  },
  bar: {
    flexDirection: "row",
    height: 64,
    paddingHorizontal: 8,
    borderRadius: 32,
    borderWidth: 1,
    boxShadow: "0 6px 18px rgba(10,22,40,0.16)",
  },
  tab: { flexGrow: 1, alignItems: "center", justifyContent: "flex-end", paddingBottom: 5 },
  disc: { position: "absolute", width: 48, height: 48, borderRadius: 24 },
  label: { fontSize: 11 },
});
