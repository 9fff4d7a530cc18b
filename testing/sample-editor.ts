import { act, fireEvent, screen } from "@testing-library/react-native";
import { VirtualizedList } from "react-native";

import { activeFolder } from "@/core/library/catalog";
import { Library } from "@/core/library/library";
import { importSamples, readGaps, readValues, setExcluded } from "@/core/library/samples";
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
  screen.queryAllByLabelText(/^Value \d/).map(({ props }) => props.value);

export const valueList = () => screen.UNSAFE_getAllByType(VirtualizedList).at(-1);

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

/** A store with one imported sample, x. */
export async function storeWithSample({ values, gaps = [], excluded = [] }) {
  const store = new MemoryStore();
  const library = await Library.open(store);
  const { id } = activeFolder(library.catalog.getState());
  await importSamples(library, id, { columns: [{ name: "x", values, gaps }] });
  await setExcluded(library, samplesIn(library)[0], { values, places: excluded, excluded: true });
  return store;
}

/** The newest sample of the active folder, as the next launch would find it. */
export async function savedSample(store) {
  const library = await Library.open(MemoryStore.holding(store.data));
  const [record] = samplesIn(library);
  return {
    ...record,
    values: await readValues(library, record),
    gaps: await readGaps(library, record),
  };
}
