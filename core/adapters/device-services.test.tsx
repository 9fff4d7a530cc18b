import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen } from "@testing-library/react-native";
import { getStringAsync, hasStringAsync, setStringAsync } from "expo-clipboard";
import { Platform } from "react-native";

import { Root } from "@/app/root";
import { createSample, press, settle } from "@/testing/phone";
import { RecordingFiles } from "@/testing/recording-files";

import { deviceClipboard } from "./device-clipboard";
import { deviceStore } from "./device-store";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-clipboard", () => ({
  getStringAsync: jest.fn(),
  hasStringAsync: jest.fn(),
  setStringAsync: jest.fn(),
}));

async function launchOnAdapters() {
  await AsyncStorage.clear();
  render(<Root store={deviceStore} files={new RecordingFiles()} clipboard={deviceClipboard} />);
  await settle();
  await settle();
}

test("the clipboard gives its text, or none, or a plain failure", async () => {
  hasStringAsync.mockResolvedValue(false);
  getStringAsync
    .mockResolvedValueOnce("1 2")
    .mockResolvedValueOnce("")
    .mockRejectedValueOnce(new Error("native"));
  expect([await deviceClipboard.read(), await deviceClipboard.read()]).toEqual(["1 2", ""]);
  await expect(deviceClipboard.read()).rejects.toThrow("Paste into the box");
});

test("a copy succeeds, or fails plainly", async () => {
  setStringAsync
    .mockResolvedValueOnce(true)
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce(new Error("native"));
  await deviceClipboard.write("a");
  expect(setStringAsync).toHaveBeenCalledWith("a");
  await expect(deviceClipboard.write("a")).rejects.toThrow("could not be copied");
  await expect(deviceClipboard.write("a")).rejects.toThrow("could not be copied");
});

test("a paste that is denied on iOS is not called an empty clipboard", async () => {
  getStringAsync.mockResolvedValue("");
  hasStringAsync.mockResolvedValue(true);
  await launchOnAdapters();
  await press("New sample");
  await press("Paste");
  expect(screen.getByRole("alert")).toHaveTextContent(
    Platform.OS === "ios" ? /not allowed/ : /holds no text/,
  );
});

test("a full store keeps the typed values, and saves them once there is room", async () => {
  await launchOnAdapters();
  const write = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error("database or disk is full (code 13)"));
  await createSample("A", "2 4 4 4 5 5 7 9");
  expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();
  AsyncStorage.multiSet.mockImplementation(write);
  await press("Save");
  expect(await screen.findByText("5.000 ± 1.787")).toBeOnTheScreen();
});
