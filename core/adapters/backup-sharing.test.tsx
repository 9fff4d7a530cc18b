import { fireEvent, render, screen } from "@testing-library/react-native";
import { Directory } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Modal, Platform } from "react-native";

import { Root } from "@/app/root";
import { MemoryStore } from "@/testing/memory-store";
import { press, settle } from "@/testing/phone";

import { deviceClipboard } from "./device-clipboard";
import { deviceFiles } from "./device-files";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const QUESTION = "Did you save or send the file?";
const isRecorded = () => !screen.getByText(/^Last backup/).props.children.endsWith("never");

async function openSettings(store = new MemoryStore()) {
  render(<Root store={store} files={deviceFiles} clipboard={deviceClipboard} />);
  await settle();
  await settle();
  await press("Folders", "tab");
  await press("Settings");
  return store;
}

async function finishPresenting() {
  fireEvent(screen.UNSAFE_getByType(Modal), "show");
  await settle();
}

async function shareBackup() {
  await press("Back up");
  await finishPresenting();
  if (Platform.OS === "android") {
    await press("Share");
  }
}

// The native module resolves in the same way whether the file was sent or not.
beforeEach(() => shareAsync.mockReset().mockResolvedValue(undefined));

test("a shared backup is recorded only when the user says that it was kept", async () => {
  const store = await openSettings();
  for (const refusal of ["No", "Close"]) {
    await shareBackup();
    expect(isRecorded()).toBe(false);
    await press(refusal);
    expect(isRecorded()).toBe(false);
  }
  await shareBackup();
  await press("Yes, I did");
  expect(screen.queryByText(QUESTION)).toBeNull();
  screen.unmount();
  await openSettings(store);
  expect(isRecorded()).toBe(true);
});

test("Try again shares the same file, and the question outlasts a failure", async () => {
  await openSettings();
  await shareBackup();
  shareAsync.mockRejectedValueOnce(new Error("busy"));
  await press("Try again");
  expect(shareAsync.mock.calls[1]).toEqual(shareAsync.mock.calls[0]);
  expect(screen.getByRole("alert")).toHaveTextContent(/share sheet could not/);
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  expect(isRecorded()).toBe(false);
});

test("a store too full for the date says so", async () => {
  const store = await openSettings();
  await shareBackup();
  store.set = () => Promise.reject(new Error("full"));
  await press("Yes, I did");
  expect(screen.getByText(/too full to note its date/)).toBeOnTheScreen();
  expect(isRecorded()).toBe(false);
});

test("a backup that is cancelled while its sheet appears shares nothing, and the next one works", async () => {
  await openSettings();
  await press("Back up");
  await press("Close");
  expect(shareAsync).not.toHaveBeenCalled();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  await shareBackup();
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

if (Platform.OS === "ios") {
  test("the share sheet waits until our sheet is presented, each time", async () => {
    await openSettings();
    for (const earlier of [0, 1]) {
      await press("Back up");
      expect(shareAsync).toHaveBeenCalledTimes(earlier);
      await finishPresenting();
      expect(shareAsync).toHaveBeenCalledTimes(earlier + 1);
      await press("Yes, I did");
    }
  });

  test("our sheets have no native transition, in which iOS would drop what else is presented", async () => {
    await openSettings();
    await press("Back up");
    expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe("none");
  });
} else {
  test("a cancelled choice of folder records nothing, and the ways stay on offer", async () => {
    jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue({ code: "ERR_PICKER_CANCELLED" });
    await openSettings();
    await press("Back up");
    await finishPresenting();
    await press("Save to a folder");
    expect(isRecorded()).toBe(false);
    expect(screen.getByRole("button", { name: "Share" })).toBeOnTheScreen();
  });
}
