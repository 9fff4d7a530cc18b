import { useCallback, useInsertionEffect, useRef } from "react";

/**
 * One function for the life of the component, which calls the latest `handle`. What is given it does
 * not render again merely because the handler has new values to act on. Never call it in a render.
 */
export function useHandler(handle: () => unknown): () => void {
  const latest = useRef(handle);
  useInsertionEffect(() => {
    latest.current = handle;
  });
  return useCallback(() => void latest.current(), []);
}
