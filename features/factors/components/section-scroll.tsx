import { createContext, type PropsWithChildren, type ReactElement, useMemo, useState } from "react";
import { Animated, Platform, View } from "react-native";

import { useBottomRoom } from "@/shared/components/page";
import { GUTTER } from "@/shared/theme/sizes";

interface ScrollPlace {
  readonly offset: Animated.Value;
  readonly content: View | null;
  /** When it changes, whatever lies in the content may have moved. */
  readonly contentHeight: number;
}

export const ScrollPlaceContext = createContext<ScrollPlace>({
  offset: new Animated.Value(0),
  content: null,
  contentHeight: 0,
});

/** Scrolls as a page does, and tells a `PinnedHead` inside it how far. */
export function SectionScroll({ children }: PropsWithChildren): ReactElement {
  const [offset] = useState(() => new Animated.Value(0));
  const [content, setContent] = useState<View | null>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const place = useMemo(
    () => ({ offset, content, contentHeight }),
    [offset, content, contentHeight],
  );
  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { y: offset } } }], {
        useNativeDriver: Platform.OS !== "web",
      }),
    [offset],
  );
  const room = { paddingHorizontal: GUTTER, gap: GUTTER, paddingBottom: useBottomRoom() };
  return (
    <Animated.ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={onScroll}
      onContentSizeChange={(_, height) => setContentHeight(height)}
    >
      <View ref={setContent} collapsable={false} style={room}>
        <ScrollPlaceContext value={place}>{children}</ScrollPlaceContext>
      </View>
    </Animated.ScrollView>
  );
}
