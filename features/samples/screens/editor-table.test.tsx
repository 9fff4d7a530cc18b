import { screen } from "@testing-library/react-native";

import format2 from "@/testing/fixtures/format-2.json";
import { MemoryStore } from "@/testing/memory-store";
import { fill, launch, press } from "@/testing/phone";
import {
  keys,
  restart,
  rowTexts,
  savedSample,
  storeWithTable,
  tap,
  tapField,
} from "@/testing/sample-editor";

jest.useFakeTimers({ advanceTimers: true });

const X = [10, 20, 35, 40, 57, 60];
const Y = [11, 22, 36, 42, 58, 62];

const openTable = async (excluded) => launch(await storeWithTable({ x: X, y: Y }, excluded));
const draftsIn = (store) => [...store.data].filter(([key]) => key.startsWith("draft:"));

async function edit(name, change) {
  await press(`Actions for ${name}`);
  await press("Edit values");
  await change?.();
}

async function save() {
  await press("Save");
  await press("Back");
}

test("an added value and a removed one leave the pairs as they were", async () => {
  const { store } = await openTable();
  await edit("x", () => keys("21"));
  await save();
  await edit("x", () => tap("Clear row 2"));
  await save();
  expect((await savedSample(store, "x")).cells).toEqual([10, NaN, 35, 40, 57, 60, 21]);
  expect((await savedSample(store, "y")).cells).toEqual([...Y, NaN]);
  for (const name of ["Select", "Select all", "Compare"]) {
    await press(name);
  }
  await press("Paired", "radio");
  await press(/^Use /);
  // R: t.test(c(10, 35, 40, 57, 60), c(11, 36, 42, 58, 62), paired = TRUE)
  expect(screen.getByText(/^\[[-−]2.080, [-−]0.720\]$/)).toBeOnTheScreen();
});

test("a paste says what it replaced, and Undo takes back the paste and then the removal", async () => {
  const { store } = await openTable({ x: [2] });
  await edit("x", () => tap("Clear row 3"));
  await fill("Row 1", "107\n");
  expect(rowTexts()).toEqual(["7", "20", "", "40", "57", "60"]);
  expect(screen.getByRole("alert", { name: "The paste replaced 1 value." })).toBeOnTheScreen();
  await press("Undo");
  expect(rowTexts()).toEqual(["10", "20", "", "40", "57", "60"]);
  await press("Undo");
  await save();
  expect(await savedSample(store, "x")).toMatchObject({ cells: X, excludedRows: [2] });
});

test("keys after ✕ refill that row, and a pasted column keeps its empty lines", async () => {
  const { store, clipboard } = await openTable();
  await edit("x", () => tap("Clear row 1"));
  await keys("9");
  await tapField("Row 4");
  clipboard.text = "1\r\n\r\n3\r\n4\r\n";
  await press("Paste");
  await save();
  expect((await savedSample(store, "x")).cells).toEqual([9, 20, 35, 1, NaN, 3, 4]);
});

test("a draft that outlived its own save is not listed, and changes nothing", async () => {
  const { store } = await openTable({ x: [4] });
  await edit("x", () => tap("Clear row 2"));
  const left = draftsIn(store);
  await save();
  left.forEach(([key, text]) => store.data.set(key, text));
  await restart(store);
  expect(screen.queryByText("Unsaved changes")).toBeNull();
  await edit("x");
  await save();
  expect(await savedSample(store, "x")).toMatchObject({
    cells: [10, NaN, 35, 40, 57, 60],
    excludedRows: [4],
  });
});

test("a draft keeps its rows when another column has added some", async () => {
  const { store } = await openTable();
  await edit("x", () => keys("7 8"));
  await restart(store);
  await edit("y", () => keys("1 2 3"));
  await save();
  await press("Resume editing x");
  expect(rowTexts().slice(5)).toEqual(["60", "7", "8", ""]);
  await save();
  expect((await savedSample(store, "x")).cells).toEqual([...X, 7, 8, NaN]);
});

test("a draft from before tables opens by rows, with its exclusion", async () => {
  const { store } = await launch(MemoryStore.holding(format2));
  await press("Resume editing y");
  await press("Save");
  expect(await savedSample(store, "y")).toMatchObject({
    cells: [12, NaN, NaN, 42, 580, 62, 70, 83, 94, 99],
    excludedRows: [4],
  });
});

test("the caution and Values name a value by its row, and Sorted has no blanks", async () => {
  await launch(await storeWithTable({ x: [9.8, NaN, 10.1, 98.2, 10.4, 9.9, 10.2, 9.7, 10], y: Y }));
  await press(/^x,/);
  expect(await screen.findByText(/^Row 4, 98.2, lies far/)).toBeOnTheScreen();
  await press("Exclude row 4");
  expect(screen.getByText("Excluded: row 4 (98.2).")).toBeOnTheScreen();
  await press("Descriptives", "tab");
  await press("Show values");
  expect(screen.getByText("Blank")).toBeOnTheScreen();
  await press("Sorted", "radio");
  const buttons = await screen.findAllByLabelText(/^(Ex|In)clude row/);
  const rows = buttons.map(({ props }) => Number(props.accessibilityLabel.slice(12)));
  expect(rows).toEqual([8, 1, 6, 9, 3, 7, 5, 4]);
  expect(screen.queryByText("Blank")).toBeNull();
});

test("a pair that is added one column at a time shares its row", async () => {
  const { store } = await openTable();
  await edit("x", () => keys("21"));
  await save();
  await edit("y", () => keys("23"));
  await save();
  expect((await savedSample(store, "x")).cells).toEqual([...X, 21]);
  expect((await savedSample(store, "y")).cells).toEqual([...Y, 23]);
});

test("after Clear all the box starts at row 1, and Undo brings everything back", async () => {
  const { store } = await openTable();
  await edit("x", () => press("Clear all"));
  await fill("Add values", "1\n2\n3\n4\n5\n6\n7\n");
  expect(rowTexts()).toEqual(["1", "2", "3", "4", "5", "6", "7"]);
  await press("Undo");
  await press("Undo");
  expect(rowTexts()).toEqual(X.map(String));
  await press("Clear all");
  await tapField("Add values");
  await keys("8 9");
  await save();
  expect((await savedSample(store, "x")).cells).toEqual([8, 9, NaN, NaN, NaN, NaN]);
  expect((await savedSample(store, "y")).cells).toEqual(Y);
});

test("a column that was begun again goes on in its next row after a kill", async () => {
  const { store } = await openTable();
  await edit("x", () => press("Clear all"));
  await tapField("Add values");
  await keys("8 9 ");
  await restart(store);
  await press("Resume editing x");
  await keys("7");
  expect(rowTexts()).toEqual(["8", "9", "7", "", "", ""]);
});

test.each(["NA\r\n1\r\nNA\r\n3\r\n", "NA 1 NA 3", "NA\n1\n\n3"])(
  "a pasted NA is a blank in %j",
  async (text) => {
    const { store, clipboard } = await openTable();
    await edit("x", () => tapField("Row 2"));
    clipboard.text = text;
    await press("Paste");
    await save();
    expect((await savedSample(store, "x")).cells).toEqual([10, NaN, 1, NaN, 3, 60]);
  },
);
