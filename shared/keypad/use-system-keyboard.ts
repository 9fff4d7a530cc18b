import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

/** iOS also reports the thin bar that it shows for a hardware keyboard. */
const LEAST_KEYBOARD_HEIGHT = 120;

/** Whether the phone's own keyboard is on screen. */
export function useSystemKeyboard(): boolean {
  const [shown, setShown] = useState(false);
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
