import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { useHandler } from "@/shared/hooks/use-handler";
import type { ColorName } from "@/shared/theme/colors";
import { useTouchFeedback } from "@/shared/theme/motion";
import { layout, TOUCH_TARGET } from "@/shared/theme/sizes";

import { Icon, type IconName } from "./icon";

interface IconButtonProps {
  readonly label: string;
  readonly icon: IconName;
  readonly onPress: () => void;
  readonly color?: ColorName;
  /** It takes no taps for a moment, and looks the same. */
  readonly resting?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = "secondary",
  resting,
}: IconButtonProps): ReactElement {
  const touchFeedback = useTouchFeedback();
  const press = useHandler(() => onPress());
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={resting}
      onPress={press}
      style={({ pressed }) => [
        layout.centred,
        { width: TOUCH_TARGET, height: TOUCH_TARGET },
        touchFeedback(pressed),
      ]}
    >
      <Icon name={icon} color={color} size={24} />
    </Pressable>
  );
}
