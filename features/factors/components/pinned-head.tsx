import {
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useRef,
  useState,
} from "react";
import { Animated, View } from "react-native";

import { ScrollPlaceContext } from "./section-scroll";

export interface PinnedHeadProps extends PropsWithChildren {
  readonly head: ReactElement;
}

/** Inside a `SectionScroll`, the head stays in view for as long as the children do. */
export function PinnedHead({ head, children }: PinnedHeadProps): ReactElement {
  const { offset, content, contentHeight } = useContext(ScrollPlaceContext);
  const whole = useRef<View>(null);
  const [top, setTop] = useState(0);
  const [travel, setTravel] = useState(0);
  useEffect(() => {
    if (content) {
      whole.current?.measureLayout(content, (_, y) => setTop(y));
    }
  }, [content, contentHeight]);
  const translateY = offset.interpolate({
    inputRange: [top, top + travel],
    outputRange: [0, travel],
    extrapolate: "clamp",
  });
  return (
    <View ref={whole} collapsable={false}>
      <Animated.View style={{ zIndex: 1, transform: [{ translateY }] }}>{head}</Animated.View>
      <View onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.height)}>{children}</View>
    </View>
  );
}
