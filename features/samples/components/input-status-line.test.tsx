import { act } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { fill, launch, press } from "@/testing/phone";

const pause = () => act(() => new Promise((resolve) => setTimeout(resolve, 700)));

test("a row's error is spoken once, however long the typing goes on", async () => {
  await launch();
  await press("New sample");
  await fill("Values", "x");
  await press("Next");
  await pause();
  await fill("Value 1", "xy");
  await pause();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
    [expect.stringMatching(/^Row 1: /), { queue: true }],
  ]);
});
