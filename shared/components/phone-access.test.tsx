import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Modal, Platform, Text, TextInput } from "react-native";

import { LabeledInput } from "@/shared/forms/labeled-input";

import { Banner } from "./banner";
import { BottomSheet } from "./bottom-sheet";
import { Card } from "./card";
import { DataGrid } from "./data-grid";
import { StackedRows } from "./stacked-rows";

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const pause = () => act(() => jest.advanceTimersByTime(1000));
function spoken() {
  pause();
  return announce.mock.calls.map(([text]) => text);
}

beforeEach(() => jest.useFakeTimers().clearAllMocks());

test.each([DataGrid, StackedRows])("a row of %p is one element that names its columns", (Table) => {
  render(
    <Table
      caption="Fits"
      columns={["Fit", "df", "p"]}
      rows={[["Normal", "3", "0.2"]]}
      kinds={[[]]}
    />,
  );
  expect(screen.getByLabelText("Normal, df 3, p 0.2")).toHaveProp("accessible", true);
});

test("a titled card has a heading, and no label to hide its text", () => {
  render(
    <Card title="Mean">
      <Text>5</Text>
    </Card>,
  );
  expect(screen.getByRole("heading", { name: "Mean" })).toBeOnTheScreen();
  expect(screen.queryByLabelText("Mean")).toBeNull();
});

test("an error in banners is spoken once each time that it comes", () => {
  const pages = (text) => (
    <>
      <Banner tone="bad" text={text} />
      <Banner tone="bad" text={text} />
      <Banner tone="accent" text="A note" />
    </>
  );
  render(pages("Full"));
  expect(spoken()).toEqual(["Full"]);
  expect(screen.getAllByRole("alert")[0]).not.toHaveProp("aria-live", "polite");
  screen.rerender(pages(null));
  screen.rerender(pages("Full"));
  expect(spoken()).toEqual(["Full", "Full"]);
});

test("a field's error is spoken once, not at every key, and not if it passes", () => {
  render(<LabeledInput label="Bins" error="Passing" />);
  screen.rerender(<LabeledInput label="Bins" />);
  expect(spoken()).toEqual([]);
  for (const typed of ["x", "xy", "xyz"]) {
    screen.rerender(<LabeledInput label="Bins" error={`${typed} is no number`} />);
    pause();
  }
  expect(spoken()).toEqual(["Bins: x is no number"]);
});

test("on Android a new sheet's field takes the focus only once the sheet is shown", () => {
  const android = Platform.OS === "android";
  render(
    <BottomSheet title="Rename" onClose={jest.fn()}>
      <LabeledInput label="Name" autoFocus />
    </BottomSheet>,
  );
  pause();
  expect(screen.getByLabelText("Name")).toHaveProp("autoFocus", !android);
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(Modal), "show");
  pause();
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(android ? 1 : 0);
});
