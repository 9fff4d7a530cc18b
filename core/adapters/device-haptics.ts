import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

/** On Android the library's other calls need the VIBRATE permission. In a browser they buzz. */
export function deviceHaptics(gesture: "key" | "longPress"): void {
  const isKey = gesture === "key";
  const tick = Platform.select({
    android: () =>
      performAndroidHapticsAsync(isKey ? AndroidHaptics.Keyboard_Tap : AndroidHaptics.Long_Press),
    ios: () => (isKey ? selectionAsync() : impactAsync(ImpactFeedbackStyle.Light)),
  });
  tick?.().catch(() => undefined);
}
