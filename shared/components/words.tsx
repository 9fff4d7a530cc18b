import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { type Ink, useColors } from "../theme/colors";
import { FACES } from "../theme/measures";

export const voices = StyleSheet.create({
  title: { fontFamily: FACES.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FACES.bold, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: FACES.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FACES.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FACES.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FACES.semibold, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: FACES.mono, fontSize: 24, lineHeight: 32 },
  number: { fontFamily: FACES.mono, fontSize: 15, lineHeight: 21 },
  cell: { fontFamily: FACES.mono, fontSize: 13, lineHeight: 18 },
});

interface Props extends TextProps {
  readonly voice?: keyof typeof voices;
  readonly ink?: Ink;
}

export function Words({ voice = "body", ink = "text", style, ...rest }: Props): ReactElement {
  const color = useColors()[ink];
  const role = voice === "title" || voice === "heading" ? "heading" : undefined;
  return <Text role={role} style={[voices[voice], { color }, style]} {...rest} />;
}
