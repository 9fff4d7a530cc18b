import { fireEvent, screen } from "@testing-library/react-native";

import { createSample, launch, press, settle } from "@/testing/phone";
import { storeWithTable } from "@/testing/sample-editor";

async function openSettings() {
  await press("Folders", "tab");
  await press("Settings");
}

/** Jest's Modal never reports that it is shown. */
async function backUp() {
  await press("Back up");
  fireEvent(screen.getByText("Back up and restore"), "show");
  await settle();
}

test("a backup is saved to a folder where that is possible, and restored on another phone", async () => {
  const first = await launch();
  await createSample("A", "1 2 3");
  await press("Back");
  await openSettings();
  first.files.canSave = true;
  await backUp();
  expect(screen.getByText("Last backup: never")).toBeOnTheScreen();
  await press("Save to a folder");
  expect(screen.getByText(/The backup holds 1 item/)).toBeOnTheScreen();
  expect(screen.queryByText("Last backup: never")).toBeNull();
  screen.unmount();

  const { files } = await launch();
  await openSettings();
  files.toPick = { name: "x.csv", bytes: Buffer.from("1,2") };
  await press("Restore");
  expect(screen.getByText(/not a backup of this app/)).toBeOnTheScreen();
  await press("Done");
  files.toPick = {
    name: "b.jsonl",
    bytes: Buffer.from(first.files.written.get(first.files.saved[0])),
  };
  await press("Restore");
  expect(screen.getByText(/1 folder, 1.sample, 0.matrices/)).toBeOnTheScreen();
  await press("Restore backup");
  await press("Done");
  await press("Back");
  await press("Samples", "tab");
  expect(screen.getByRole("button", { name: /^A, n 3/ })).toBeOnTheScreen();
});

test("the error screen backs up what can be read", async () => {
  const { store } = await launch();
  await createSample("A", "1 2 3");
  screen.unmount();
  store.unreadable.add("folders").add("copy:folders");
  const { files } = await launch(store);
  await backUp();
  expect(files.written.get(files.shared[0])).toContain("[1,2,3]");
});

test("damage is named at launch, and what was set aside can be deleted", async () => {
  const { store } = await launch();
  await createSample("A", "1 2 3");
  screen.unmount();
  [...store.data.keys()]
    .filter((key) => key.includes("samples:"))
    .forEach((key) => store.data.set(key, "[{"));
  await launch(store);
  expect(
    screen.getByText(/list of samples in “Default” was damaged.*“Recovered” has 1 item/),
  ).toBeOnTheScreen();
  await press("Dismiss");
  await openSettings();
  await press("Delete damaged data");
  await press("Delete");
  expect(screen.queryByText("Set aside")).toBeNull();
});

test("an import that fails after Back is announced", async () => {
  const { store, files } = await launch();
  files.toPick = { name: "x.csv", bytes: Buffer.from("x\n1\n2\n4") };
  await press("Import CSV");
  let fail;
  store.set = () => new Promise((_, reject) => (fail = reject));
  await press("Import 1 sample");
  await press("Back");
  fail(new Error("full"));
  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
});

test("the preview names a table that is added under a numbered name", async () => {
  const first = await launch(await storeWithTable({ x: [1, 2, 3], y: [4, 5, 6] }));
  await openSettings();
  await backUp();
  const bytes = Buffer.from(first.files.written.get(first.files.shared[0]));
  screen.unmount();
  const { files } = await launch(await storeWithTable({ x: [1, 2, 3], y: [4, 5, 7] }));
  await openSettings();
  files.toPick = { name: "b.jsonl", bytes };
  await press("Restore");
  expect(
    await screen.findByText("“Study” differs from the one here, and is added as “Study (2)”."),
  ).toBeOnTheScreen();
});
