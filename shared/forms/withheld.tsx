import { type PropsWithChildren, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ThemedText } from "@/shared/components/themed-text";
import { useColors } from "@/shared/theme/colors";
import { CORNER_RADIUS, layout } from "@/shared/theme/sizes";

interface WithheldProps extends PropsWithChildren {
  /** While it is set, it stands in the place of the children. */
  readonly because: string | null;
}

/** It keeps the children's room: 0.5 is typed by way of a refused 0, and a field below must not jump. */
export function Withheld({ because, children }: WithheldProps): ReactElement {
  const { inset, border } = useColors();
  const [height, setHeight] = useState(0);
  const room = { minHeight: height, backgroundColor: inset, borderColor: border };
  return (
    <View style={layout.stack} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {because === null ? (
        children
      ) : (
        <View role="status" style={[layout.centred, styles.room, room]}>
          <ThemedText color="secondary" style={styles.reason}>
            {because}
          </ThemedText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { padding: 16, borderRadius: CORNER_RADIUS, borderWidth: 1 },
  reason: { textAlign: "center" },
});
