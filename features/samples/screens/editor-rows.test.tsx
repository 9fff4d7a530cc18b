import { fireEvent, screen } from "@testing-library/react-native";

import { fill, launch, press } from "@/testing/phone";
import { draw } from "@/testing/random";
import {
  keys,
  layOutList,
  rowTexts,
  savedSample,
  storeWithSample,
  tap,
  tapField,
  valueList,
} from "@/testing/sample-editor";

jest.useFakeTimers({ advanceTimers: true });

async function pasteInNewSample(...lines) {
  const { store } = await launch();
  await press("New sample");
  await fill("Values", lines.join("\n"));
  return store;
}

async function edit(sample) {
  const { store } = await launch(await storeWithSample(sample));
  await press("Actions for x");
  await press("Edit values");
  return store;
}

test("keys after ✕ start a new value, and leave the next row alone", async () => {
  const store = await pasteInNewSample("36,7", "36,9", "3y,0", "37,1", "36,5", "36,8");
  await press(/^Decimal commas/, "checkbox");
  await press("Show");
  await tap("Remove value 3");
  await keys("37 ");
  expect(screen.getByText(/^n.6 · mean.36.833$/)).toBeOnTheScreen();
  await press("Save");
  expect((await savedSample(store)).values).toEqual([36.7, 36.9, 37.1, 36.5, 36.8, 37]);
});

test.each(["\n", " "])("a tap on the box puts no key into a paste split by %j", async (gap) => {
  const store = await pasteInNewSample([10, 20, 30, 40, 50].join(gap));
  await tapField("Values", 5);
  await keys("66");
  await press("Save");
  expect((await savedSample(store)).values).toEqual([10, 20, 30, 40, 50, 66]);
});

test("the reading of a paste can be changed after it has left the box", async () => {
  await pasteInNewSample("1,5", "2,5");
  await press(/^Decimal commas/, "checkbox");
  expect(screen.getByLabelText("Values")).toHaveDisplayValue("");
  await tapField("Value 2");
  await press("Change");
  await press(/^Commas separate/, "checkbox");
  await keys("7 ");
  expect(rowTexts()).toEqual(["1", "5", "2", "5", "7"]);
});

test("✕ leaves the list where it is", async () => {
  await pasteInNewSample(...draw(24, (i) => i + 1));
  await keys("25 ");
  await layOutList(400);
  const scrolls = jest.spyOn(valueList().instance, "scrollTo").mockClear();
  await tap("Remove value 3");
  await layOutList(400);
  expect(scrolls).not.toHaveBeenCalled();
  await keys("26 ");
  expect(scrolls).toHaveBeenCalled();
});

test("a key brings back the row that it goes to, if that has been scrolled away", async () => {
  await pasteInNewSample(...draw(25, (i) => i + 1));
  await layOutList(400);
  const scrolls = jest.spyOn(valueList().instance, "scrollTo").mockClear();
  await tapField("Value 2");
  await keys("5");
  expect(scrolls).not.toHaveBeenCalled();
  fireEvent.scroll(valueList(), { nativeEvent: { contentOffset: { y: 300 } } });
  await keys("5");
  expect(scrolls).toHaveBeenCalledWith({ y: 0, animated: false });
});

test("a long list draws the rows near its view, and the row that takes the keys", async () => {
  await pasteInNewSample(...draw(200, (i) => i + 1));
  // At the font scale of Jest's phone, which is 2.
  const rowHeight = 68;
  await layOutList(2 * rowHeight);
  await tapField("Value 2");
  fireEvent.scroll(valueList(), { nativeEvent: { contentOffset: { y: 100 * rowHeight } } });
  await keys("5");
  expect(rowTexts()).toEqual(["25", "99", "100", "101", "102", "103", "104"]);
});

test("Next leaves a row even when the only marked value is the one in the box", async () => {
  await pasteInNewSample(1, 2);
  await keys(".");
  await tapField("Value 1");
  await keys(" 5 ");
  expect(rowTexts()).toEqual(["1", "2", "0.5"]);
});

test("Undo puts a value back between its neighbours, whatever was pasted above it", async () => {
  const values = [10, 20, 35, 40, 57, 60];
  const store = await edit({ values });
  const before = await savedSample(store);
  await tap("Remove value 3");
  await fill("Value 1", "107\n");
  await press("Undo");
  expect(rowTexts()).toEqual(["10", "7", "20", "35", "40", "57", "60"]);
  await tap("Remove value 2");
  await press("Save");
  expect(await savedSample(store)).toEqual({ ...before, updatedAt: expect.any(String) });
});

test("an excluded value is marked and left out of the figures, until it is corrected", async () => {
  await edit({ values: [10, 900, 12], excluded: [1] });
  expect(screen.getByText(/^n.2 · mean.11.000$/)).toBeOnTheScreen();
  expect(screen.getByText(/1.excluded$/)).toBeOnTheScreen();
  expect(screen.getByHintText(/^Excluded/)).toHaveDisplayValue("900");
  await tap("Remove value 1");
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  await tapField("Value 1");
  await keys("⌫⌫");
  expect(screen.getByText(/^n.2 · mean.10.500$/)).toBeOnTheScreen();
  expect(screen.queryByText("Excluded")).toBeNull();
});

test("an excluded value that is removed and typed again counts", async () => {
  const store = await edit({ values: [1, 2, 9], excluded: [2] });
  await tap("Remove value 3");
  await keys("9");
  await press("Save");
  expect(await savedSample(store)).toMatchObject({ values: [1, 2, 9], excluded: [], mean: 4 });
});
