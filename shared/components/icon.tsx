import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactElement } from "react";

import { type ColorName, useColors } from "@/shared/theme/colors";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface IconProps {
  readonly name: IconName;
  readonly color: ColorName;
  readonly size?: number;
}

export function Icon({ name, color, size = 22 }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
