import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** The width is 0 until the first layout. A screen that is hidden keeps its last width. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent: { layout } }) => setWidth((last) => layout.width || last)];
}
