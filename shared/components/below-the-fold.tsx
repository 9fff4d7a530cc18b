import { type PropsWithChildren, type ReactNode, useDeferredValue } from "react";

/**
 * Draws its children, and each change to them, a moment after the figure that leads the page.
 * It must hold no text field, whose value would lag behind the keys.
 */
export function BelowTheFold({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}
