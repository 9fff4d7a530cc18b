import { screen } from "@testing-library/react-native";

import released from "@/testing/fixtures/drafts-1.1.0.json";
import { MemoryStore } from "@/testing/memory-store";
import { fill, launch, press } from "@/testing/phone";
import {
  keys,
  restart,
  rowTexts,
  savedSample,
  storeWithSample,
  tap,
  tapField,
} from "@/testing/sample-editor";

jest.useFakeTimers({ advanceTimers: true });

const draftsIn = (store) => [...store.data].filter(([key]) => key.startsWith("draft:"));

async function addFolder(name) {
  await press(/Folders/, "tab");
  await press("New folder");
  await fill("Name", name);
  await press("Save");
}

async function enterFolder(name, tab) {
  await press(/Folders/, "tab");
  await press(new RegExp(`^${name},`));
  await press(new RegExp(tab), "tab");
}

test.each([
  ["sample", "Samples"],
  ["matrix", "Factors"],
])("each folder lists its own unsaved %s, which is deleted with it", async (kind, tab) => {
  const { store } = await launch();
  await addFolder("Lab");
  for (const folder of ["Default", "Lab"]) {
    await enterFolder(folder, tab);
    expect(screen.queryByText(`Unsaved ${kind}`)).toBeNull();
    await press(`New ${kind}`);
    await fill("Name", `In ${folder}`);
    await restart(store);
  }
  await enterFolder("Default", tab);
  await press(new RegExp(`^Unsaved ${kind}`));
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("In Default");
  await press("Back");
  await press("Discard");
  expect(screen.queryByText(`Unsaved ${kind}`)).toBeNull();
  expect(draftsIn(store).join()).toContain("In Lab");
  await press(/Folders/, "tab");
  for (const name of ["Actions for Lab", "Delete", "Delete"]) {
    await press(name);
  }
  expect(draftsIn(store)).toEqual([]);
});

test("an edit shows on its sample's row, and reopens in the row that had the keys", async () => {
  const { store } = await launch(await storeWithSample({ values: [1, 2, 3] }));
  await press("Actions for x");
  await press("Edit values");
  await tap("Remove value 1");
  await tapField("Value 1");
  await keys("4");
  await restart(store);
  expect(screen.getByRole("button", { name: /^x,.*Unsaved changes$/ })).toBeOnTheScreen();
  await press("Resume editing x");
  await keys("5");
  await press("Save");
  expect((await savedSample(store)).values).toEqual([245, 3]);
  await press("Back");
  expect(screen.queryByText("Unsaved changes")).toBeNull();
});

test("a draft that outlived its own save is dropped", async () => {
  const { store } = await launch(await storeWithSample({ values: [1, 2, 90, 4], excluded: [2] }));
  await press("Actions for x");
  await press("Edit values");
  await tap("Remove value 1");
  const left = draftsIn(store);
  await press("Save");
  left.forEach(([key, text]) => store.data.set(key, text));
  await restart(store);
  expect(draftsIn(store)).toEqual([]);
  await press("Actions for x");
  await press("Edit values");
  expect(screen.getByHintText(/^Excluded/)).toHaveDisplayValue("90");
});

test.each([
  ["a new sample", ["New sample"], () => keys("1 2")],
  ["a new name", ["Actions for x", "Edit values"], () => fill("Name", "Mass")],
])("the draft of %s goes at launch if it was saved", async (_, buttons, change) => {
  const { store } = await launch(await storeWithSample({ values: [1, 2, 3] }));
  for (const name of buttons) {
    await press(name);
  }
  await change();
  const left = draftsIn(store);
  expect(left).toHaveLength(1);
  await press("Save");
  left.forEach(([key, text]) => store.data.set(key, text));
  await restart(store);
  expect(draftsIn(store)).toEqual([]);
});

describe("as version 1.1.0 left it", () => {
  test("a new sample opens whole, and stays in the folder that was active", async () => {
    const { store } = await launch(MemoryStore.holding(released));
    await addFolder("Other");
    await enterFolder("Other", "Samples");
    await restart(store);
    expect(screen.queryByText("Unsaved sample")).toBeNull();
    await enterFolder("Default", "Samples");
    await press(/^Unsaved sample/);
    await keys("5");
    await press("Save");
    expect(await savedSample(store)).toMatchObject({
      name: "Lab",
      values: [...Array(600).fill(1.5), 75],
    });
  });

  test("an edit keeps its exclusion, and the place of a paste that waits for an answer", async () => {
    const { store } = await launch(MemoryStore.holding(released));
    await press("Resume editing A");
    await press(/^Decimal commas/, "checkbox");
    expect(rowTexts()).toEqual(["20", "1.5", "2.5", "900", "40", "6"]);
    await press("Save");
    expect(await savedSample(store)).toMatchObject({ n: 6, excluded: [3], mean: 14 });
  });

  test("a new matrix opens at its unfinished cell", async () => {
    await launch(MemoryStore.holding(released));
    await press(/Factors/, "tab");
    await press(/^Unsaved matrix/);
    expect(screen.getByLabelText("V1 × V3")).toHaveDisplayValue("-");
    await tap("Decimal point", "3");
    expect(screen.getByLabelText("V1 × V2")).toHaveDisplayValue(".5");
    expect(screen.getByLabelText("V1 × V3")).toHaveDisplayValue("-.3");
  });
});
