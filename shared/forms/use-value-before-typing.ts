import { useRef } from "react";

export interface ValueBeforeTyping<T> {
  /** What to store after a key: the typed value or, without one, what was stored before the first key. */
  readonly typedOrBefore: (typed: T | undefined) => T;
  readonly endTyping: () => void;
}

/** For a field that is stored as it is typed. On its way to a refused 975 it reads 97, which must not stay. */
export function useValueBeforeTyping<T>(stored: T): ValueBeforeTyping<T> {
  const before = useRef<{ value: T } | null>(null);
  return {
    typedOrBefore: (typed) => {
      before.current ??= { value: stored };
      return typed === undefined ? before.current.value : typed;
    },
    endTyping: () => {
      before.current = null;
    },
  };
}
