import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Lets the reader finish echoing the key or button, and lets a passing error pass unspoken. */
const PAUSE_MS = 600;

/** How many mounted views show each spoken text: screens behind the front one show it too. */
const holders = new Map<string, number>();

function hold(text: string): () => void {
  const count = holders.get(text) ?? 0;
  holders.set(text, count + 1);
  if (count === 0) {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }
  return () => {
    const left = (holders.get(text) ?? 1) - 1;
    if (left > 0) {
      holders.set(text, left);
    } else {
      holders.delete(text);
    }
  };
}

/**
 * Has a phone's screen reader speak an error once for each `subject`, though its words may change
 * at every key. A browser needs none of this, as it speaks live regions.
 */
export function useSpokenError(text: string | null | undefined, subject: unknown = text): void {
  const speak = useEffectEvent(() => (text ? hold(text) : undefined));
  const isWrong = Boolean(text);
  useEffect(() => {
    if (!isWrong || Platform.OS === "web") {
      return;
    }
    let release: (() => void) | undefined;
    const timer = setTimeout(() => {
      release = speak();
    }, PAUSE_MS);
    return () => {
      clearTimeout(timer);
      release?.();
    };
  }, [isWrong, subject]);
}
