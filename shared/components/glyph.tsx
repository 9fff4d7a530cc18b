import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactElement } from "react";

import { type Ink, useColors } from "../theme/colors";

export type GlyphName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface Props {
  readonly name: GlyphName;
  readonly ink: Ink;
  readonly size?: number;
}

export function Glyph({ name, ink, size = 22 }: Props): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[ink]} />;
}
