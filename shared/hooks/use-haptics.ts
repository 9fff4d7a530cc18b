import { createContext, useContext } from "react";

/** A light tick under the finger. It never fails, and nothing waits for it. */
export type Haptics = (gesture: "key" | "longPress") => void;

export const HapticsContext = createContext<Haptics>(() => undefined);

export function useHaptics(): Haptics {
  return useContext(HapticsContext);
}
