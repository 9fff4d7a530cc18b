import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { MemoryStore } from "@/testing/memory-store";
import { createSample, fill, launch, layOut, press } from "@/testing/phone";

test("a sample goes from the editor to its interval and the clipboard", async () => {
  const { clipboard } = await launch();
  await createSample("A", "2, 4, 4, 4, 5, 5, 7, 9");
  layOut();
  await press("Copy report line");
  expect(clipboard.text).toBe("A: mean 5.000, 95% CI [3.213, 6.787], n = 8");
  await press("99%", "radio");
  expect(screen.getByText("5.000 ± 2.645")).toBeOnTheScreen();
});

test("the values box has a keyboard with a minus sign", async () => {
  await launch();
  await press("New sample");
  expect(screen.getByLabelText("Values")).toHaveProp(
    "keyboardType",
    Platform.OS === "ios" ? "numbers-and-punctuation" : "default",
  );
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
  store.fault = { after: 1 };
  await createSample("A", "1 2 3");
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Values")).toHaveDisplayValue("1 2 3");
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
  expect(screen.getByLabelText("Values")).toHaveDisplayValue("1 2");
  await press("Back");
  await press("Discard");
  expect(screen.getByText("No samples yet")).toBeOnTheScreen();
});

test("a launch that cannot read says so, and can be tried again", async () => {
  const store = new MemoryStore();
  store.unreadable.add("folders");
  await launch(store);
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  store.unreadable.clear();
  await press("Try again");
  expect(screen.getByText("No samples yet")).toBeOnTheScreen();
});
