import { activateFolder, addFolder } from "@/core/library/folders";
import { Library } from "@/core/library/library";
import format1 from "@/testing/fixtures/format-1-web.json";
import format2 from "@/testing/fixtures/format-2.json";
import { backupOf, everything, restore } from "@/testing/library-contents";
import { MemoryStore } from "@/testing/memory-store";
import { named } from "@/testing/rich-store";

/** As text, which is far quicker to compare. */
const seen = async (library) => JSON.stringify([library.notes, await everything(library)], null, 1);
const seenAtLaunch = async (store) => seen(await Library.open(store));
/**
 * An item whose source was deleted before the migration is stale, and cannot know what it used. A
 * table that is made only after a deletion is named for the samples that are left.
 */
const afterDeleting = async (library) =>
  (await seen(library)).replace(/"sourceFingerprint": .*/g, "").replace('"x, z"', '"x, y, z"');

function expectMigrated({ data }) {
  expect(data.get("format").trim()).toBe("3");
  expect(["recovery", "deleted", "unfinished"].filter((key) => data.has(key))).toEqual([]);
}

describe.each([
  ["format 1", format1, ["A", "M", "Größe", "Empty"]],
  ["format 2", format2, ["Empty", "y", "q", "M", "x, y, z", "Lab 2"]],
])("the migration from %s", (_, stored, names) => {
  let whole;
  beforeAll(async () => {
    whole = await seenAtLaunch(MemoryStore.holding(stored));
  });

  // A failed write ends the launch's writing, so a kill that lands is a kill at the next write.
  test("that is killed at any write runs again to the same end", async () => {
    const unharmed = MemoryStore.holding(stored);
    const catalog = (await Library.open(unharmed)).catalog.getState();
    const expectWhole = (library) =>
      expect([library.catalog.getState(), library.notes]).toEqual([catalog, []]);
    for (let after = 0, isKilled = true; isKilled; after++) {
      const store = MemoryStore.holding(stored);
      store.fault = { after, lasting: true };
      await Library.open(store);
      isKilled = store.fault.after < 0;
      store.fault = null;
      expectWhole(await Library.open(store));
      expect(store.data).toEqual(unharmed.data);
    }
  }, 30_000);

  test.each([false, true])(
    "that fails at any write (which lands: %p) is finished by the next change",
    async (lands) => {
      for (let after = 0, isHit = true; isHit; after++) {
        const store = Object.assign(MemoryStore.holding(stored), { fault: { after, lands } });
        const library = await Library.open(store);
        isHit = store.fault.after < 0;
        store.fault = null;
        await addFolder(library, "New");
        expect(store.data.get("format").trim()).toBe("3");
        const { catalog, notes } = await Library.open(store);
        expect([catalog.getState(), notes]).toEqual([library.catalog.getState(), []]);
      }
    },
    30_000,
  );

  test("of a full store waits, and its backup holds everything", async () => {
    const store = MemoryStore.holding(stored);
    store.capacity = store.size;
    const library = await Library.open(store);
    expect(await seen(library)).toBe(whole);
    await expect(addFolder(library, "New")).rejects.toThrow("Nothing was changed");
    const elsewhere = await Library.open(new MemoryStore());
    await restore(elsewhere, await backupOf(library));
    expect(await everything(elsewhere)).toEqual(await everything(library));
  });

  describe.each([0, 40, 1500, 4000])("with room for %i characters", (slack) => {
    test.each([false, true])(
      "lets the user switch folders and delete (relaunching: %p)",
      async (relaunches) => {
        const store = MemoryStore.holding(stored);
        store.capacity = store.size + slack;
        const roomy = await Library.open(MemoryStore.holding(stored));
        let library = await Library.open(store);
        for (const name of names) {
          const [{ id }, folder] = [name, "Default"].map((one) => named(roomy, one));
          for (const one of [library, roomy]) {
            await activateFolder(one, folder.id);
            await one.delete([id]);
          }
          expect(await afterDeleting(library)).toBe(await afterDeleting(roomy));
          library = relaunches ? await Library.open(store) : library;
        }
        store.capacity = Infinity;
        library = await Library.open(store);
        expectMigrated(store);
        await activateFolder(library, named(roomy, "Default").id);
        expect(await afterDeleting(library)).toBe(await afterDeleting(roomy));
      },
    );
  });
});

test("a format 2 store whose format key is damaged opens whole", async () => {
  expect(await seenAtLaunch(MemoryStore.holding({ ...format2, format: "7" }))).toBe(
    await seenAtLaunch(MemoryStore.holding(format2)),
  );
});
