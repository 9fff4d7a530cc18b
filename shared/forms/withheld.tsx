import { type PropsWithChildren, type ReactElement, useState } from "react";
import { View } from "react-native";

import { Banner } from "@/shared/components/banner";
import { layout } from "@/shared/theme/sizes";

interface WithheldProps extends PropsWithChildren {
  /** While it is set, it stands in the place of the children. */
  readonly because: string | null;
}

/** It keeps the children's room: 0.5 is typed by way of a refused 0, and a field below must not jump. */
export function Withheld({ because, children }: WithheldProps): ReactElement {
  const [height, setHeight] = useState(0);
  return (
    <View
      style={[layout.stack, because !== null && { minHeight: height }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {because === null ? children : <Banner tone="caution" text={because} />}
    </View>
  );
}
