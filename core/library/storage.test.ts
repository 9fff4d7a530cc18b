import { copyText } from "@/core/storage/index-copy";
import { MemoryStore } from "@/testing/memory-store";
import { draw, seededRandom } from "@/testing/random";

import { activeFolder } from "./catalog";
import { loadColumns } from "./columns";
import { addFolder } from "./folders";
import { Library } from "./library";
import { addSample, editSample } from "./samples";
import { importTable } from "./tables";

const folderOf = (library) => activeFolder(library.catalog.getState()).id;
const samplesOf = (library) =>
  library.catalog.getState().contentsByFolder[folderOf(library)].samples;

const readValues = async (library, { id }) => (await loadColumns(library, [id])).samples[0].cells;
const importColumns = (library, samples) =>
  importTable(library, folderOf(library), { name: "T", fileName: null, samples });

async function withSampleA() {
  const store = new MemoryStore();
  const library = await Library.open(store);
  await addSample(library, folderOf(library), { name: "A", values: [1, 2, 3] });
  return { store, library, sample: samplesOf(library)[0], index: `samples:${folderOf(library)}` };
}

test("the first launch makes one active Default folder, and the second keeps it", async () => {
  const store = new MemoryStore();
  const { folders } = (await Library.open(store)).catalog.getState();
  expect(folders).toMatchObject([{ name: "Default", isActive: true }]);
  expect((await Library.open(store)).catalog.getState().folders).toEqual(folders);
});

test("a first launch that is killed at any write reports no damage at the next", async () => {
  for (let after = 0; after < 18; after++) {
    const store = Object.assign(new MemoryStore(), { fault: { after, lasting: true } });
    await Library.open(store);
    const library = await Library.open(MemoryStore.holding(store.data));
    expect(library.notes).toEqual([]);
    expect(library.catalog.getState().folders).toMatchObject([{ name: "Default" }]);
  }
});

test("three full samples come back bit for bit, and listing them reads no values", async () => {
  const store = new MemoryStore();
  const first = await Library.open(store);
  const { normal } = seededRandom(11);
  const lists = [1, 1e-6, 1e140].map((scale) => [
    -0,
    5e-324,
    ...draw(99_998, () => -Math.abs(normal()) * scale),
  ]);
  for (const values of lists) {
    await addSample(first, folderOf(first), { name: `S${values[2]}`, values });
  }
  store.reads = [];
  const second = await Library.open(store);
  expect(store.reads.filter((key) => key.startsWith("bulk:"))).toEqual([]);
  for (const [i, sample] of [...samplesOf(second)].reverse().entries()) {
    const bits = (values) => Buffer.from(new Float64Array(values).buffer);
    expect(bits(await readValues(second, sample)).equals(bits(lists[i]))).toBe(true);
  }
});

const big = draw(60_000, (i) => i);
describe.each([false, true])("a write that fails (and still lands: %p)", (lands) => {
  test.each([
    [
      "adding",
      6,
      ({ library }) => addSample(library, folderOf(library), { name: "B", values: big }),
    ],
    [
      "editing",
      6,
      ({ library, sample }) =>
        editSample(library, sample, { change: () => ({ cells: big, excluded: [] }) }),
    ],
    [
      "importing",
      6,
      ({ library }) =>
        importColumns(library, [
          { name: "x", values: [1, 2] },
          { name: "y", values: [3, 4] },
        ]),
    ],
  ])("at any step of %s leaves the store as it was", async (_, steps, change) => {
    for (let after = 0; after < steps; after++) {
      const setting = await withSampleA();
      const before = new Map(setting.store.data);
      setting.store.fault = { after, lands };
      await expect(change(setting)).rejects.toThrow("Could not save");
      expect(setting.store.data).toEqual(before);
      expect(samplesOf(setting.library)).toEqual([setting.sample]);
      await change(setting);
    }
  });
});

test("changes made at once are all kept", async () => {
  const { store, library } = await withSampleA();
  await Promise.all(
    ["B", "C", "D"].map((name) => addSample(library, folderOf(library), { name, values: [1, 2] })),
  );
  expect(samplesOf(await Library.open(store)).map(({ name }) => name)).toEqual([
    "D",
    "C",
    "B",
    "A",
  ]);
});

test("deleting frees the values first when storage is too full to write the list", async () => {
  const { store, library, sample } = await withSampleA();
  const set = store.set.bind(store);
  store.set = (key, text) =>
    store.data.has(`bulk:${sample.bulk.id}:0`) ? Promise.reject(new Error("full")) : set(key, text);
  await library.delete([sample.id]);
  expect(samplesOf(await Library.open(store))).toEqual([]);
});

test("deleting changes nothing when storage takes no change at all", async () => {
  const { store, library, sample } = await withSampleA();
  const before = new Map(store.data);
  store.fault = { after: 0, lasting: true };
  await expect(library.delete([sample.id])).rejects.toThrow("Could not finish deleting");
  expect(store.data).toEqual(before);
});

test("a folder whose index and copy both fail to read is neither empty, written over nor swept", async () => {
  const { store, index } = await withSampleA();
  store.unreadable.add(index).add(`copy:${index}`);
  const before = new Map(store.data);
  const library = await Library.open(store);
  expect(library.catalog.getState().contentsByFolder[folderOf(library)]).toBeNull();
  await expect(
    addSample(library, folderOf(library), { name: "B", values: [1, 2] }),
  ).rejects.toThrow("could not be read");
  expect(store.data).toEqual(before);
  await addFolder(library, "Other folders still work");
});

test.each([
  ["all of it", (data) => data.set("format", "4").set("copy:folders", copyText("{}", 4))],
  ["with copies of another shape", (data) => data.set("format", "4").set("copy:folders", "v4")],
  ["its first list", (data, index) => data.set(`copy:${index}`, copyText('[{"v":4}]', 4))],
])("a store of a newer version (%s) is left untouched, even by a salvage", async (_, upgrade) => {
  const { store, index } = await withSampleA();
  upgrade(store.data, index);
  const before = new Map(store.data);
  await expect(Library.open(store)).rejects.toThrow("newer version");
  await expect(addFolder(await Library.salvage(store), "F")).rejects.toThrow("newer version");
  expect(store.data).toEqual(before);
});

test("a launch writes nothing to a sound store", async () => {
  const { store } = await withSampleA();
  const writes = jest.spyOn(store, "set");
  expect((await Library.open(store)).notes).toEqual([]);
  expect(writes).not.toHaveBeenCalled();
});

test("missing or cut values are an error, not a shorter sample", async () => {
  const { store, library, sample } = await withSampleA();
  store.data.set(`bulk:${sample.bulk.id}:0`, "[1,2]");
  await expect(readValues(library, sample)).rejects.toThrow("could not be read");
  store.data.delete(`bulk:${sample.bulk.id}:0`);
  await expect(readValues(library, sample)).rejects.toThrow("could not be read");
});

test("launch sweeps orphans and nothing else", async () => {
  const { store } = await withSampleA();
  store.data.set("another app's key", "x");
  const before = new Map(store.data);
  store.data.set("bulk:orphan:0", "[1]").set("samples:gone", "[]");
  await Library.open(store);
  expect(store.data).toEqual(before);
});

test("a full folder's index is readable, and takes no more", async () => {
  const { store, library } = await withSampleA();
  await importColumns(
    library,
    draw(999, () => ({ name: "語".repeat(80), values: [Math.PI, 1e-7], gaps: [0, 1] })),
  );
  expect(samplesOf(await Library.open(store))).toHaveLength(1000);
  await expect(
    addSample(library, folderOf(library), { name: "B", values: [1, 2] }),
  ).rejects.toThrow("limit is 1,000");
});

test.each([
  [{ name: "A", values: [1, 2] }, "already in use"],
  [{ name: " ", values: [1, 2] }, "Enter a name"],
  [{ name: "B", values: [1] }, "2 to 100,000"],
])("the library refuses %j", async (data, message) => {
  const { library } = await withSampleA();
  await expect(addSample(library, folderOf(library), data)).rejects.toThrow(message);
});

test("an index that was too long for iOS's manifest never shrinks into it", async () => {
  const { store, library, index } = await withSampleA();
  await importColumns(
    library,
    draw(9, () => ({ name: "x", values: [1, 2] })),
  );
  for (const sample of samplesOf(library)) {
    await library.delete([sample.id]);
  }
  expect(store.data.get(index).length).toBeGreaterThan(1024);
});
