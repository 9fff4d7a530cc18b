import type { ReactElement } from "react";
import { View } from "react-native";

import { layout } from "../theme/measures";
import { Words } from "./words";

interface Props {
  readonly label: string;
  readonly value: string;
  readonly detail?: string | null;
}

export function FactRow({ label, value, detail }: Props): ReactElement {
  return (
    <View accessible>
      <View style={layout.wrap}>
        <Words ink="secondary">{label}</Words>
        <Words voice="number" style={{ flexGrow: 1, textAlign: "right" }}>
          {value}
        </Words>
      </View>
      {detail && <Words voice="small">{detail}</Words>}
    </View>
  );
}
