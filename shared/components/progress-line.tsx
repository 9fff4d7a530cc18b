import type { ReactElement } from "react";
import { View } from "react-native";

import { useColors } from "../theme/colors";
import { layout } from "../theme/measures";
import { Words } from "./words";

interface Props {
  readonly label: string;
  /** From 0 to 1. */
  readonly share: number;
}

export function ProgressLine({ label, share }: Props): ReactElement {
  const colors = useColors();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={layout.tight}
    >
      <Words ink="secondary">{`${label}… ${percent}%`}</Words>
      <View style={{ height: 8, borderRadius: 4, backgroundColor: colors.accentTint }}>
        <View
          style={{
            height: 8,
            borderRadius: 4,
            width: `${percent}%`,
            backgroundColor: colors.accent,
          }}
        />
      </View>
    </View>
  );
}
