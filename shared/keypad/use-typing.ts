import { useCallback, useContext, useEffect, useRef, useState } from "react";

import { NEXT } from "./key-grid";
import { KeypadContext } from "./keypad-link";

/**
 * Sends a key to the field that takes the keys. Next changes that field only once it is drawn, and
 * a busy phone delivers several touches before it draws, so the keys after Next wait for that.
 */
export function useTyping(): (symbol: string) => void {
  const link = useContext(KeypadContext);
  /** Null unless a Next has yet to be drawn. */
  const waiting = useRef<string[] | null>(null);
  const [moves, setMoves] = useState(0);
  const type = useCallback(
    (symbol: string): void => {
      if (waiting.current) {
        waiting.current.push(symbol);
      } else if (symbol === NEXT) {
        link.target?.next();
        waiting.current = [];
        setMoves((count) => count + 1);
      } else {
        link.target?.press(symbol);
      }
    },
    [link],
  );
  // The keypad comes after its fields in the tree, so their effects have moved the focus by now.
  useEffect(() => {
    const keys = waiting.current;
    waiting.current = null;
    keys?.forEach(type);
  }, [moves, type]);
  return type;
}
