import { useEffect, useRef, useState } from "react";

export const DOUBLE_TAP_MS = 350;

export interface DoubleTapGuard {
  /** True while a tap would count as the second of a pair. */
  readonly resting: boolean;
  readonly guarded: (action: () => void) => void;
}

/** Drops the second tap of a double tap. The wait starts once the first has been drawn. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const blocked = useRef(false);
  const [resting, setResting] = useState(false);

  useEffect(() => {
    if (!resting) {
      return;
    }
    const timer = setTimeout(() => {
      blocked.current = false;
      setResting(false);
    }, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [resting]);

  const guarded = (action: () => void): void => {
    if (!blocked.current) {
      blocked.current = true;
      setResting(true);
      action();
    }
  };
  return { resting, guarded };
}
