import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { createSample, launch, press } from "@/testing/phone";

import { ErrorBoundary } from "./error-boundary";

test("a screen that throws is replaced by a page from which it can be tried again", () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  let broken = true;
  const Screen = () => {
    if (broken) {
      throw new TypeError("undefined is not a function");
    }
    return <Text>Working</Text>;
  };
  render(
    <SafeAreaProvider>
      <ErrorBoundary>
        <Screen />
      </ErrorBoundary>
    </SafeAreaProvider>,
  );
  expect(screen.getByText("This screen stopped working")).toBeOnTheScreen();
  expect(screen.queryByText(/undefined/)).toBeNull();
  broken = false;
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(screen.getByText("Working")).toBeOnTheScreen();
});

test("a fault in one screen leaves the one behind it as it was", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  await launch();
  await createSample("A", "1 2 4 8");
  const failing = jest.spyOn(Number.prototype, "toExponential").mockImplementation(() => {
    throw new TypeError("broken");
  });
  fireEvent.press(screen.getByRole("tab", { name: "Descriptives" }));
  failing.mockRestore();
  expect(screen.getByText("This screen stopped working")).toBeOnTheScreen();
  await press("Back");
  expect(screen.getByRole("button", { name: /^A, n 4/ })).toBeOnTheScreen();
});
