import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

/** iOS also reports the thin bar that it shows for a hardware keyboard. */
const LEAST_KEYBOARD_HEIGHT = 120;

/** The keypad can come back while the keyboard is up, and no event then says so. */
function isUp(): boolean {
  return Keyboard.isVisible() && (Keyboard.metrics()?.height ?? 0) > LEAST_KEYBOARD_HEIGHT;
}

/** Whether the phone's own keyboard is on screen. */
export function useSystemKeyboard(): boolean {
  const [shown, setShown] = useState(isUp);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener("keyboardDidShow", ({ endCoordinates }) =>
        setShown(endCoordinates.height > LEAST_KEYBOARD_HEIGHT),
      ),
      Keyboard.addListener("keyboardDidHide", () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}
