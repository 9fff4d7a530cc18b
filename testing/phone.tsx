import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { Root } from "@/app/root";

import { MemoryStore } from "./memory-store";
import { RecordingFiles } from "./recording-files";

export const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 70)));

/** The whole app, on stand-ins for the device. */
export async function launch(store = new MemoryStore()) {
  const clipboard = {
    text: "",
    read: async () => clipboard.text,
    write: async (text) => void (clipboard.text = text),
  };
  const files = new RecordingFiles();
  const haptics = jest.fn();
  render(<Root store={store} files={files} clipboard={clipboard} haptics={haptics} />);
  await settle();
  await settle();
  return { store, files, clipboard, haptics };
}

export async function press(name, role = "button") {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await settle();
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

export async function createSample(name, values) {
  await press("New sample");
  await fill("Name", name);
  await fill("Values", values);
  await press("Save");
}

/** Gives every measured view a width, so that charts draw. */
export function layOut() {
  for (const view of screen.getAllByRole("img")) {
    fireEvent(view, "layout", { nativeEvent: { layout: { width: 300 } } });
  }
}
