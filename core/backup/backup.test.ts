import * as fc from "fast-check";

import { keysInUse } from "@/core/library/catalog";
import { Library } from "@/core/library/library";
import { addSample, editSample, renameSample } from "@/core/library/samples";
import { changeSettings } from "@/core/library/settings";
import { importTable } from "@/core/library/tables";
import { parseValues } from "@/core/storage/content";
import { sourceIdsOf } from "@/domain/records/sources";
import { assertProperty } from "@/testing/assertions";
import webStore from "@/testing/fixtures/format-1-web.json";
import { backupOf, everything, restore } from "@/testing/library-contents";
import { MemoryStore } from "@/testing/memory-store";
import { draw, seededRandom } from "@/testing/random";

const filled = () => Library.open(MemoryStore.holding(webStore));
const firstFolder = (library) => {
  const { folders, contentsByFolder } = library.catalog.getState();
  return contentsByFolder[folders[0].id];
};

test("an install with no data gets exactly what was backed up, and keeps it", async () => {
  const source = await filled();
  const store = new MemoryStore();
  await restore(await Library.open(store), await backupOf(source));
  const reopened = await Library.open(store);
  expect(await everything(reopened)).toEqual(await everything(source));
  expect(new Set(store.data.keys())).toEqual(
    new Set([
      ...keysInUse(reopened.catalog.getState()),
      "format",
      ...["folders", "settings", "set-aside"].flatMap((key) => [key, `copy:${key}`]),
    ]),
  );
});

test("full samples come back bit for bit", async () => {
  const { normal } = seededRandom(4);
  const source = await Library.open(new MemoryStore());
  const columns = draw(3, (i) => ({
    name: `語 "${i}"`,
    values: [-0, 5e-324, ...draw(99_998, normal)],
    gaps: [3, 2],
  }));
  await importTable(source, source.catalog.getState().folders[0].id, {
    name: "T",
    fileName: null,
    samples: columns,
  });
  const target = await Library.open(new MemoryStore());
  await restore(target, (await backupOf(source)).replaceAll("\n", "\r\n"));
  const bits = (values) => Buffer.from(new Float64Array(values).buffer).toString("base64");
  const restored = await Promise.all(
    firstFolder(target).samples.map((sample) => target.read(sample, parseValues)),
  );
  expect(restored.map(({ values, gaps }) => [bits(values), gaps])).toEqual(
    columns.map(({ values, gaps }) => [bits(values), gaps]),
  );
});

test("a restore adds what is missing, overwrites nothing, and a second one adds nothing", async () => {
  const library = await filled();
  const text = await backupOf(library);
  const named = (name) => firstFolder(library).samples.find((sample) => sample.name === name);
  await editSample(library, named("A"), { change: () => ({ cells: [1, 2], excluded: [] }) });
  await renameSample(library, named("x"), "Renamed");
  await library.delete([named("Reject").id]);
  await changeSettings(library, { decimals: 8 });
  const before = await everything(library);
  await restore(library, text);
  const after = await everything(library);
  expect(after).toMatchObject({ folders: before.folders, settings: before.settings });
  expect(after.items).toEqual(expect.arrayContaining(before.items));
  const added = after.items.filter(({ id }) => !before.items.some((item) => item.id === id));
  expect(added.filter(({ name }) => name)).toMatchObject([
    { name: "Reject", content: [1, 5, 9, 2, 7] },
    { name: "A (2)", content: [2, 4, 4, 4, 5, 5, 7, 9] },
  ]);
  const savedOn = ({ id }) => after.items.filter((item) => sourceIdsOf(item).includes(id));
  const [ofEdited, ofCopy] = [named("A"), named("A (2)")].map(savedOn);
  expect(ofEdited.length).toBeGreaterThan(0);
  expect(ofEdited).toMatchObject(ofCopy.map(({ content }) => ({ content, stale: true })));
  expect(ofCopy.filter(({ stale }) => stale)).toEqual([]);
  await restore(library, text);
  expect(await everything(library)).toEqual(after);
});

test("a backup of a damaged sample has the values that are left, and an older one mends it", async () => {
  const store = new MemoryStore();
  const library = await Library.open(store);
  await addSample(library, library.catalog.getState().folders[0].id, {
    name: "A",
    values: draw(25_003, (i) => i),
  });
  const [text, whole] = [await backupOf(library), await everything(library)];
  store.data.delete(`bulk:${firstFolder(library).samples[0].bulk.id}:0`);
  const other = await Library.open(new MemoryStore());
  await restore(other, await backupOf(library));
  expect((await everything(other)).items).toMatchObject([
    { name: "Part of A", content: [25_000, 25_001, 25_002] },
  ]);
  await restore(library, text);
  expect(await everything(library)).toEqual(whole);
});

test.each([false, true])(
  "a restore that fails or is killed at any write (which lands: %p) is whole or absent",
  async (lands) => {
    const text = await backupOf(await filled());
    const start = new MemoryStore();
    const first = await Library.open(start);
    await addSample(first, first.catalog.getState().folders[0].id, { name: "A", values: [1, 2] });
    const before = await everything(first);
    for (let after = 0; after < 110; after++) {
      const store = MemoryStore.holding(start.data);
      const library = await Library.open(store);
      store.fault = { after, lasting: true, lands };
      const failed = await restore(library, text).then(
        () => false,
        () => true,
      );
      expect((await everything(library)).items).toHaveLength(failed ? 1 : 17);
      store.fault = null;
      const found = await everything(await Library.open(store));
      if (found.items.length !== 17) {
        expect([failed, found]).toEqual([true, before]);
      }
      expect(found.items.map(({ content }) => content)).not.toContain("unreadable");
    }
  },
);

test("a file that is cut anywhere, foreign, newer or damaged is refused, and changes nothing", async () => {
  const text = await backupOf(await filled());
  const store = new MemoryStore();
  const library = await Library.open(store);
  const before = new Map(store.data);
  const refused = (file, message) => expect(restore(library, file)).rejects.toThrow(message);
  await assertProperty(
    fc.asyncProperty(fc.integer({ min: 30, max: text.length - 2 }), (end) =>
      refused(text.slice(0, end), "incomplete"),
    ),
    60,
  );
  for (const foreign of ["", "x,y\n1,2", '{"kind":"other"}', "x".repeat(3e6)]) {
    await refused(foreign, "not a backup");
  }
  await refused(text.replace('"version":2', '"version":3'), "newer version");
  await refused(text.replace(",7,9]", ",7,8]"), "damaged");
  await refused(text + text, "damaged");
  await refused(text.replace("[2,4,4,4,", "[2,4,4,"), "damaged");
  await refused(text.replace(/\{"type":"histograms".*\n.*\n/, ""), "damaged");
  expect(store.data).toEqual(before);
});

test("when the folder list cannot be read, everything is still backed up", async () => {
  const store = MemoryStore.holding(webStore);
  const whole = await everything(await Library.open(store));
  store.unreadable.add("folders").add("copy:folders");
  await expect(Library.open(store)).rejects.toThrow("could not be read");
  const before = new Map(store.data);
  const target = await Library.open(new MemoryStore());
  await restore(target, await backupOf(await Library.salvage(store)));
  expect(store.data).toEqual(before);
  expect((await everything(target)).items).toEqual(expect.arrayContaining(whole.items));
});
