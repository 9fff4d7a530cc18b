import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { textColorOn, type Tone, useColors } from "@/shared/theme/colors";
import { CORNER_RADIUS, layout } from "@/shared/theme/sizes";

import { Icon, type IconName } from "./icon";
import { ThemedText } from "./themed-text";

const ICONS: Record<Tone, IconName> = {
  accent: "information-outline",
  good: "check-circle-outline",
  bad: "alert-circle-outline",
  caution: "alert-outline",
};

interface BannerProps {
  readonly tone: Tone;
  /** Without text there is no banner. */
  readonly text: string | null | undefined;
}

export function Banner({ tone, text }: BannerProps): ReactElement | null {
  const colors = useColors();
  if (!text) {
    return null;
  }
  return (
    <View
      accessible
      role={tone === "bad" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={ICONS[tone]} color={textColorOn(tone)} size={18} />
      <ThemedText variant="small" color={textColorOn(tone)} style={layout.fill}>
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: 8, padding: 12, borderRadius: CORNER_RADIUS },
});
