import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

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
    <ErrorBoundary>
      <Screen />
    </ErrorBoundary>,
  );
  expect(screen.getByText("This screen stopped working")).toBeOnTheScreen();
  expect(screen.queryByText(/undefined/)).toBeNull();
  broken = false;
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(screen.getByText("Working")).toBeOnTheScreen();
});
