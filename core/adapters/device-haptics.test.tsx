import * as haptics from "expo-haptics";
import { Platform } from "react-native";

import { deviceHaptics } from "./device-haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(async () => undefined),
  impactAsync: jest.fn(() => Promise.reject(new Error("no engine"))),
  performAndroidHapticsAsync: jest.fn(() => Promise.reject(new Error("no activity"))),
}));

test("Android ticks by the one call that needs no permission, and a failure is let pass", async () => {
  deviceHaptics("key");
  deviceHaptics("longPress");
  await Promise.resolve();
  const calls = [haptics.performAndroidHapticsAsync, haptics.selectionAsync, haptics.impactAsync];
  expect(calls.map(({ mock }) => mock.calls)).toEqual(
    Platform.OS === "android"
      ? [[["keyboard-tap"], ["long-press"]], [], []]
      : [[], [[]], [["light"]]],
  );
});
