import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";

/**
 * The value as it was when this screen was last in front. Screens behind stay mounted, and would
 * otherwise redo their work at every change made in front of them.
 */
export function useHeldWhileHidden<T>(value: T, beforeShown: T = value): T {
  const focused = useIsFocused();
  const held = useRef(beforeShown);
  useEffect(() => {
    if (focused) {
      held.current = value;
    }
  });
  // eslint-disable-next-line react-hooks/refs -- it changes only while it is not being read
  return focused ? value : held.current;
}
