import { useCallback, useInsertionEffect, useRef } from "react";

/**
 * One function for the life of the component, which calls the latest `handle`. What is given it does
 * not render again merely because the handler has new values to act on. Never call it in a render.
 */
export function useHandler<Args extends unknown[]>(
  handle: (...args: Args) => unknown,
): (...args: Args) => void {
  const latest = useRef(handle);
  useInsertionEffect(() => {
    latest.current = handle;
  });
  return useCallback((...args: Args) => void latest.current(...args), []);
}
