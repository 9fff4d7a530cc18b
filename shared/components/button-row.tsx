import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { layout } from "@/shared/theme/sizes";

export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return <View style={[layout.wrap, { rowGap: 8 }]}>{children}</View>;
}
