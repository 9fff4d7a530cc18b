import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** The width is `expected` until the first layout. A screen that is hidden keeps its last width. */
export function useMeasuredWidth(
  expected: number = 0,
): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(expected);
  return [width, ({ nativeEvent: { layout } }) => setWidth((last) => layout.width || last)];
}
