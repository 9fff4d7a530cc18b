import { createContext, type RefObject, useContext, useEffect, useState } from "react";
import type { TextInput } from "react-native";

/** Android gives a new window the input focus a moment after it reports the window as shown. */
const WINDOW_FOCUS_MS = 100;

/** False in a sheet whose window cannot raise the keyboard yet. */
export const WindowReadyContext = createContext(true);

/** The `autoFocus` to give a field. In a window that is not ready, it is focused later instead. */
export function useAutoFocus(field: RefObject<TextInput | null>, wanted = false): boolean {
  const ready = useContext(WindowReadyContext);
  const [waits] = useState(wanted && !ready);
  useEffect(() => {
    if (!waits || !ready) {
      return;
    }
    const timer = setTimeout(() => field.current?.focus(), WINDOW_FOCUS_MS);
    return () => clearTimeout(timer);
  }, [field, waits, ready]);
  return wanted && !waits;
}
