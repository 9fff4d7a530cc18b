import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { textColorOn, type Tone, useColors } from "@/shared/theme/colors";
import { CORNER_RADIUS, layout } from "@/shared/theme/sizes";

import { Icon, type IconName } from "./icon";
import { ThemedText } from "./themed-text";
import { useSpokenError } from "./use-spoken-error";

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
  const isError = tone === "bad";
  useSpokenError(isError ? text : null);
  if (!text) {
    return null;
  }
  return (
    <View
      accessible
      role={isError ? "alert" : "status"}
      // As a live region too, an error would be spoken twice on Android.
      aria-live={isError && Platform.OS !== "web" ? undefined : "polite"}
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
