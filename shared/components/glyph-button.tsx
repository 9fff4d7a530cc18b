import type { ReactElement } from "react";
import { Pressable } from "react-native";

import type { Ink } from "../theme/colors";
import { layout, TOUCH, touchFeedback } from "../theme/measures";
import { Glyph, type GlyphName } from "./glyph";

interface Props {
  readonly label: string;
  readonly icon: GlyphName;
  readonly onPress: () => void;
  readonly ink?: Ink;
  /** It takes no taps for a moment, and looks the same. */
  readonly resting?: boolean;
}

export function GlyphButton({
  label,
  icon,
  onPress,
  ink = "secondary",
  resting,
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={resting}
      onPress={() => onPress()}
      style={({ pressed }) => [
        layout.centred,
        { width: TOUCH, height: TOUCH },
        touchFeedback(pressed),
      ]}
    >
      <Glyph name={icon} ink={ink} size={24} />
    </Pressable>
  );
}
