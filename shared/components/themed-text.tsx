import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { type ColorName, useColors } from "@/shared/theme/colors";
import { FONT_FAMILIES } from "@/shared/theme/sizes";

export const textVariants = StyleSheet.create({
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: FONT_FAMILIES.mono, fontSize: 24, lineHeight: 32 },
  number: { fontFamily: FONT_FAMILIES.mono, fontSize: 15, lineHeight: 21 },
  cell: { fontFamily: FONT_FAMILIES.mono, fontSize: 13, lineHeight: 18 },
});

interface ThemedTextProps extends TextProps {
  readonly variant?: keyof typeof textVariants;
  readonly color?: ColorName;
}

export function ThemedText({
  variant = "body",
  color = "text",
  style,
  ...rest
}: ThemedTextProps): ReactElement {
  const colors = useColors();
  const role = variant === "title" || variant === "heading" ? "heading" : undefined;
  return (
    <Text role={role} style={[textVariants[variant], { color: colors[color] }, style]} {...rest} />
  );
}
