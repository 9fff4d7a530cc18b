import type { ReactElement } from "react";
import { View } from "react-native";

import { useColors } from "@/shared/theme/colors";
import { layout } from "@/shared/theme/sizes";

import { ThemedText } from "./themed-text";

interface ProgressBarProps {
  readonly label: string;
  /** From 0 to 1. */
  readonly share: number;
}

export function ProgressBar({ label, share }: ProgressBarProps): ReactElement {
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
      <ThemedText color="secondary">{`${label}… ${percent}%`}</ThemedText>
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
