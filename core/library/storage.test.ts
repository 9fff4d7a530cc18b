import { MemoryStore } from "@/testing/memory-store";
import { draw, seededRandom } from "@/testing/random";

import { activeFolder } from "./catalog";
import { addFolder } from "./folders";
import { Library } from "./library";
import {
  addSample,
  deleteSample,
  editSample,
  importSamples,
  readValues,
  renameSample,
} from "./samples";

const folderOf = (library) => activeFolder(library.catalog.getState()).id;
const samplesOf = (library) =>
  library.catalog.getState().contentsByFolder[folderOf(library)].samples;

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
      4,
      ({ library }) => addSample(library, folderOf(library), { name: "B", values: big }),
    ],
    [
      "editing",
      4,
      ({ library, sample }) => editSample(library, sample, { name: "A", values: big }),
    ],
    [
      "importing",
      3,
      ({ library }) =>
        importSamples(library, folderOf(library), {
          columns: [
            { name: "x", values: [1, 2] },
            { name: "y", values: [3, 4] },
          ],
        }),
    ],
    ["deleting", 1, ({ library, sample }) => deleteSample(library, sample)],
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

test("a second window cannot write over the first one's changes", async () => {
  const { store, library, sample } = await withSampleA();
  const other = await Library.open(store);
  await addSample(library, folderOf(library), { name: "B", values: [1, 2] });
  await expect(renameSample(other, sample, "C")).rejects.toThrow("outside this window");
  expect(samplesOf(await Library.open(store))).toHaveLength(2);
});

test.each([
  ["cannot be read", (store, key) => store.unreadable.add(key)],
  ["is not JSON", (store, key) => store.data.set(key, "[{")],
  ["has the wrong shape", (store, key) => store.data.set(key, '[{"id":1}]')],
])("an index that %s is neither empty, written over nor swept", async (_, damage) => {
  const { store, index } = await withSampleA();
  damage(store, index);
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
  ["newer version", (data) => data.set("format", "2")],
  ["could not be read", (data) => data.set("folders", "[]")],
  ["missing", (data) => data.delete("folders")],
])("a store whose launch says %p is left untouched", async (message, damage) => {
  const { store } = await withSampleA();
  damage(store.data);
  const before = new Map(store.data);
  await expect(Library.open(store)).rejects.toThrow(message);
  expect(store.data).toEqual(before);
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

test("a full folder's index is readable, padded for iOS, and takes no more", async () => {
  const { store, library, index } = await withSampleA();
  expect(store.data.get(index).length).toBeGreaterThan(1024);
  await importSamples(library, folderOf(library), {
    columns: draw(999, () => ({ name: "語".repeat(80), values: [Math.PI, 1e-7], gaps: [0, 1] })),
  });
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
