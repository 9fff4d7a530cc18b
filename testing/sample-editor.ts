import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { activeFolder } from "@/core/library/catalog";
import { readSampleColumn } from "@/core/library/columns";
import { Library } from "@/core/library/library";
import { addSample } from "@/core/library/samples";
import { importTable } from "@/core/library/tables";
import { packColumn } from "@/domain/tables/column";
import { DOUBLE_TAP_MS } from "@/shared/hooks/use-double-tap-guard";

import { MemoryStore } from "./memory-store";
import { launch } from "./phone";

const KEY_NAMES = { " ": "Next", ".": "Decimal point", "⌫": "Backspace" };

/** Long enough that the next tap is no double tap. It needs Jest's fake timers. */
export const pause = () => act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_MS));

export async function tap(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await pause();
  }
}

/** Taps the keypad. A space stands for Next, and ⌫ for Backspace. */
export const keys = (text) => tap(...[...text].map((key) => KEY_NAMES[key] ?? key));

/** Puts the caret at this index of the field's text, or at its end if that comes first. */
export async function tapField(label, index = Infinity) {
  const field = screen.getByLabelText(label);
  const start = Math.min(index, field.props.value.length);
  fireEvent(field, "pressIn");
  fireEvent(field, "focus");
  fireEvent(field, "selectionChange", { nativeEvent: { selection: { start, end: start } } });
  await pause();
}

export const rowTexts = () =>
  screen.queryAllByLabelText(/^(Value|Row) \d+$/).map(({ props }) => props.value);

export const valueList = () =>
  screen.UNSAFE_getAllByType(ScrollView).findLast((list) => within(list).queryByLabelText("Name"));

/** Gives the list its sizes, as a phone does. Without them it draws only its first rows. */
export async function layOutList(height) {
  const [scroller] = valueList().findAllByType("RCTScrollView");
  fireEvent(scroller, "layout", { nativeEvent: { layout: { width: 390, height } } });
  fireEvent(scroller, "contentSizeChange", 390, 5000);
  await pause();
}

/** Kills the app, and starts it again. */
export function restart(store) {
  screen.unmount();
  return launch(store);
}

function samplesIn(library) {
  const catalog = library.catalog.getState();
  return catalog.contentsByFolder[activeFolder(catalog).id].samples;
}

async function storeAfter(add) {
  const store = new MemoryStore();
  const library = await Library.open(store);
  await add(library, activeFolder(library.catalog.getState()).id);
  return store;
}

/** A store with one lone sample, x. */
export const storeWithSample = (data) =>
  storeAfter((library, folderId) => addSample(library, folderId, { name: "x", ...data }));

/** A store with one table. Each column, by its name, is its cells, with NaN for a blank. */
export function storeWithTable(columns, excludedRows = {}) {
  const samples = Object.entries(columns).map(([name, cells]) => ({
    name,
    ...packColumn({ cells, excluded: excludedRows[name] ?? [] }),
  }));
  return storeAfter((library, folderId) =>
    importTable(library, folderId, { name: "Study", fileName: "study.csv", samples }),
  );
}

/** The named or else the newest sample of the active folder, as the next launch would find it. */
export async function savedSample(store, name) {
  const library = await Library.open(MemoryStore.holding(store.data));
  const record = samplesIn(library).find((sample) => sample.name === (name ?? sample.name));
  const { cells, excluded } = await library.inspect((now) => readSampleColumn(now, record));
  const values = cells.filter((cell) => !Number.isNaN(cell));
  return { ...record, values, cells, excludedRows: excluded };
}
