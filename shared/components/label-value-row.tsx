import type { ReactElement } from "react";
import { View } from "react-native";

import { layout } from "@/shared/theme/sizes";

import { ThemedText } from "./themed-text";

interface LabelValueRowProps {
  readonly label: string;
  readonly value: string;
  readonly detail?: string | null;
}

export function LabelValueRow({ label, value, detail }: LabelValueRowProps): ReactElement {
  return (
    <View accessible>
      <View style={layout.wrap}>
        <ThemedText color="secondary">{label}</ThemedText>
        <ThemedText variant="number" style={{ flexGrow: 1, textAlign: "right" }}>
          {value}
        </ThemedText>
      </View>
      {detail && <ThemedText variant="small">{detail}</ThemedText>}
    </View>
  );
}
