import { fireEvent, screen } from "@testing-library/react-native";

import { Library } from "@/core/library/library";
import { MemoryStore } from "@/testing/memory-store";
import { createSample, fill, launch, layOut, press } from "@/testing/phone";
import { rowTexts, storeWithSample } from "@/testing/sample-editor";

test("a sample goes from the editor to its interval and the clipboard", async () => {
  const { clipboard } = await launch();
  await createSample("A", "2, 4, 4, 4, 5, 5, 7, 9");
  layOut();
  await press("Copy report line");
  expect(clipboard.text).toBe("A: mean 5.000, 95% CI [3.213, 6.787], n = 8");
  await press("99%", "radio");
  expect(screen.getByText("5.000 ± 2.645")).toBeOnTheScreen();
});

test("the keypad types values, and raises no system keyboard", async () => {
  const { clipboard } = await launch();
  await press("New sample");
  expect(screen.getByLabelText("Values")).toHaveProp("showSoftInputOnFocus", false);
  await press("Minus");
  expect(screen.queryByRole("alert")).toBeNull();
  for (const key of ["1", "Next", "3", "9", "Backspace", "Exponent", "1"]) {
    await press(key);
  }
  await press("Save");
  await press("Copy report line");
  expect(clipboard.text).toMatch(/^Sample 1: mean 14.500,.*n = 2$/);
});

test("a keypad key and a long press on a sample are each felt", async () => {
  const { haptics } = await launch(await storeWithSample({ values: [1, 2, 4] }));
  fireEvent(screen.getByRole("button", { name: /^x,/ }), "longPress");
  expect(haptics.mock.calls).toEqual([["longPress"]]);
  await press("Cancel selection");
  await press("New sample");
  await press("7");
  expect(haptics.mock.calls).toEqual([["longPress"], ["key"]]);
});

test("a late report of the selection does not move the keypad's caret", async () => {
  await launch();
  await press("New sample");
  await press("1");
  await press("2");
  const box = screen.getByLabelText("Values");
  fireEvent(box, "selectionChange", { nativeEvent: { selection: { start: 1, end: 1 } } });
  await press("3");
  expect(box).toHaveDisplayValue("123");
  fireEvent(box, "pressIn");
  fireEvent(box, "selectionChange", { nativeEvent: { selection: { start: 1, end: 1 } } });
  await press("Decimal point");
  expect(box).toHaveDisplayValue("1.23");
});

test("a long-press paste that the field cuts short is read whole, or not at all", async () => {
  const { clipboard } = await launch();
  await press("New sample");
  const copied = "12.25\r\n".repeat(5000);
  const taken = copied.slice(0, screen.getByLabelText("Values").props.maxLength);
  await fill("Values", taken);
  expect(screen.getByText(/none of it was added/)).toBeOnTheScreen();
  expect(screen.getByText(/^n.0$/)).toBeOnTheScreen();
  clipboard.text = copied;
  await fill("Values", taken);
  expect(await screen.findByText(/^n.5,000 · mean.12.250$/)).toBeOnTheScreen();
});

test("a column pasted after a row's value becomes new rows", async () => {
  await launch();
  await press("New sample");
  await fill("Values", "5 7");
  await fill("Value 1", "5900\n930");
  expect(rowTexts()).toEqual(["5", "900", "930", "7"]);
});

test("an unsaved sample comes back after a kill, until it is discarded", async () => {
  const { store } = await launch();
  await press("New sample");
  await fill("Name", "Lab");
  await fill("Values", "1 x 3");
  screen.unmount();
  await launch(store);
  await press("New sample");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lab");
  expect(screen.getByLabelText("Value 2")).toHaveDisplayValue("x");
  await press("Back");
  await press("Discard");
  expect([...store.data.keys()].filter((key) => key.startsWith("draft"))).toEqual([]);
});

test("a long paste leaves the text box for the list", async () => {
  const { clipboard } = await launch();
  clipboard.text = "1.5\n".repeat(5000);
  await press("New sample");
  await press("Paste");
  expect(screen.getByLabelText("Add values")).toHaveDisplayValue("");
  expect(screen.getByText(/n 5,000/)).toBeOnTheScreen();
});

test("a failed save shows an error and keeps the form", async () => {
  const { store } = await launch();
  store.fault = { after: 0, lasting: true };
  await createSample("A", "1 2 3");
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  expect(rowTexts()).toEqual(["1", "2", "3"]);
  store.fault = null;
  await press("Save");
  expect(screen.getByText("Interval for the mean")).toBeOnTheScreen();
});

test("a failed save shows its error after a refused paste too", async () => {
  const { store, clipboard } = await launch();
  await press("New sample");
  await fill("Name", "A");
  await fill("Values", "1 2 3");
  clipboard.text = "1\n".repeat(100_001);
  await press("Paste");
  expect(screen.getByText(/at most 100,000/)).toBeOnTheScreen();
  store.fault = { after: 0 };
  await press("Save");
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
});

test("leaving with unsaved changes asks first", async () => {
  await launch();
  await press("New sample");
  await fill("Values", "1 2");
  await press("Back");
  await press("Keep editing");
  expect(rowTexts()).toEqual(["1", "2"]);
  await press("Back");
  await press("Discard");
  expect(screen.getByText("No samples yet")).toBeOnTheScreen();
});

test("a launch that cannot read says so, and can be tried again", async () => {
  const store = new MemoryStore();
  await Library.open(store);
  store.unreadable.add("folders").add("copy:folders");
  await launch(store);
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  store.unreadable.clear();
  await press("Try again");
  expect(screen.getByText("No samples yet")).toBeOnTheScreen();
});
