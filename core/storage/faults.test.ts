import { addFolder, moveItem, activateFolder } from "@/core/library/folders";
import { Library } from "@/core/library/library";
import { setCell } from "@/core/library/samples";
import { importTable, setGroupCell } from "@/core/library/tables";
import { everything } from "@/testing/library-contents";
import { MemoryStore } from "@/testing/memory-store";
import { named, richStore } from "@/testing/rich-store";

/** What the user sees, with new ids and times left out. */
const seen = async (library) => {
  const { folders, tables, items } = await everything(library);
  const folderOf = ({ folderId }) => folders.find(({ id }) => id === folderId).name;
  return {
    notes: library.notes,
    folders: folders.map(({ name, isActive }) => [name, isActive]),
    tables: tables.map((one) => [
      folderOf(one),
      one.name,
      one.rowCount,
      one.groups.map((group) => group.content),
    ]),
    items: items.map((one) => [
      folderOf(one),
      one.name,
      one.content,
      one.gaps,
      one.excluded,
      one.stale,
    ]),
  };
};
const seenAtLaunch = async (store) => seen(await Library.open(MemoryStore.holding(store.data)));
const deleting =
  (...names) =>
  (library) =>
    library.delete(names.map((name) => named(library, name).id));

const CHANGES = {
  "editing a cell": (library) => setCell(library, named(library, "x"), { row: 2, value: 35 }),
  "editing a group": (library) => {
    const table = named(library, "Study");
    return setGroupCell(
      library,
      { table, groupsId: table.groups[0].id },
      { row: 2, label: "drug" },
    );
  },
  "importing a table": (library) =>
    importTable(library, named(library, "Other").id, {
      name: "New",
      samples: [{ name: "u", values: [1, 2], gaps: [1, 1] }],
      fileName: null,
    }),
  "adding a folder": (library) => addFolder(library, "New"),
  "moving a table": (library) =>
    moveItem(library, named(library, "Study"), named(library, "Other").id),
  "deleting a sample": deleting("x"),
  "deleting a table": deleting("Study"),
  "deleting a folder": deleting("Default"),
  "deleting every folder": deleting("Default", "Other"),
};

jest.setTimeout(30_000);

let rich;
beforeAll(async () => {
  rich = await richStore();
});

async function launched() {
  const store = MemoryStore.holding(rich);
  return { store, library: await Library.open(store) };
}

// A lasting fault is a kill, or a disk that stays broken.
describe.each([
  { lasting: true, lands: true },
  { lasting: false, lands: false },
  { lasting: false, lands: true },
])("a fault %j at any write", (fault) => {
  test.each(Object.keys(CHANGES))("of %s leaves all or none, as the user is told", async (name) => {
    const { library: unharmed } = await launched();
    const none = await seen(unharmed);
    await CHANGES[name](unharmed);
    const all = await seen(unharmed);
    expect(all).not.toEqual(none);
    for (let after = 0, isHit = true; isHit; after++) {
      const { store, library } = await launched();
      store.fault = { ...fault, after };
      const error = await CHANGES[name](library).then(
        () => "",
        ({ message }) => message,
      );
      isHit = store.fault.after < 0;
      const allowed = !error ? [all] : /Nothing was changed/.test(error) ? [none] : [all, none];
      expect(allowed).toContainEqual(await seenAtLaunch(store));
      expect(await seen(library)).toEqual(error ? none : all);

      // If the app lives on, the next change makes the store what the screen shows.
      store.fault = null;
      await addFolder(library, "Next");
      expect(await seenAtLaunch(store)).toEqual(await seen(library));
    }
  });
});

test("a launch that is killed while it takes a change back still leaves all or none", async () => {
  const move = CHANGES["moving a table"];
  for (let after = 0; after < 24; after += 3) {
    const { store, library } = await launched();
    store.fault = { after, lasting: true };
    await move(library).catch(() => undefined);
    const shown = await seen(library);
    for (let launch = 0; launch < 12; launch++) {
      store.fault = { after: 1, lasting: true };
      expect(await seen(await Library.open(store))).toEqual(shown);
    }
  }
});

test("a store that is full to the last character switches folders and deletes", async () => {
  const { store, library } = await launched();
  await addFolder(library, "Empty");
  for (const name of ["Empty", "A", "x", "M", "Study", "Other"]) {
    store.capacity = store.size;
    await expect(addFolder(library, "No room")).rejects.toThrow("Nothing was changed");
    await activateFolder(library, named(library, "Other").id);
    await deleting(name)(library);
    expect(named(library, name)).toBeUndefined();
    expect(await seenAtLaunch(store)).toEqual(await seen(library));
  }
});
