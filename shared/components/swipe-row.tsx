import { type ReactElement, useRef, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { useColors } from "@/shared/theme/colors";
import { useTouchFeedback } from "@/shared/theme/motion";
import { CORNER_RADIUS, layout } from "@/shared/theme/sizes";

import { Icon } from "./icon";
import type { ItemStep } from "./item-sheet";
import { ListRow, type RowProps } from "./list-row";
import { ThemedText } from "./themed-text";

const BLOCKS = [
  { step: "rename", label: "Rename", icon: "pencil-outline", fill: "accent" },
  { step: "delete", label: "Delete", icon: "trash-can-outline", fill: "bad" },
] as const;

interface SwipeRowProps extends Omit<RowProps, "onMore"> {
  readonly onManage: (step: ItemStep) => void;
}

export function SwipeRow({ onManage, onPress, onLongPress, ...row }: SwipeRowProps): ReactElement {
  const touchFeedback = useTouchFeedback();
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  const [open, setOpen] = useState(false);
  const selecting = row.ticked !== undefined;
  const blocks = (): ReactElement => (
    <View style={styles.blocks}>
      {open &&
        BLOCKS.map(({ step, label, icon, fill }) => (
          <Pressable
            key={step}
            role="button"
            aria-label={`${label} ${row.title}`}
            onPress={() => {
              swipeable.current?.close();
              onManage(step);
            }}
            style={({ pressed }) => [
              layout.fill,
              layout.centred,
              { backgroundColor: colors[fill] },
              touchFeedback(pressed),
            ]}
          >
            <Icon name={icon} color="onAccent" />
            <ThemedText variant="tag" color="onAccent" maxFontSizeMultiplier={1.4}>
              {label}
            </ThemedText>
          </Pressable>
        ))}
    </View>
  );
  // On the web a swipe with a mouse also counts as a press.
  const unlessOpen = (action?: () => void) => () => (open ? undefined : action?.());
  return (
    <Swipeable
      ref={swipeable}
      enabled={!selecting}
      overshootRight={false}
      renderRightActions={blocks}
      onSwipeableOpenStartDrag={() => setOpen(true)}
      onSwipeableClose={() => setOpen(false)}
    >
      <ListRow
        {...row}
        onPress={unlessOpen(onPress)}
        onLongPress={onLongPress && unlessOpen(onLongPress)}
        onMore={selecting ? undefined : () => onManage("menu")}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  blocks: {
    width: 2 * 84,
    flexDirection: "row",
    borderRadius: CORNER_RADIUS,
    overflow: "hidden",
    marginLeft: 8,
  },
});
