import { histogramOf, loadSample } from "@/domain/analysis/sample-analysis";
import { descriptivesReport } from "@/domain/analysis/descriptives";
import { sampleColumn } from "@/domain/tables/column";
import { backupOf, restore } from "@/testing/library-contents";
import { MemoryStore } from "@/testing/memory-store";

import { activeFolder } from "./catalog";
import { Library } from "./library";
import { addSample, renameSample, setExcluded } from "./samples";
import { isSaved, saveHistogram, saveResult } from "./saved";

const values = [2, 4, 4, 4, 5, 5, 7, 9];

const folderOf = (library) => activeFolder(library.catalog.getState()).id;
const contentsOf = (library) => library.catalog.getState().contentsByFolder[folderOf(library)];
const newestSample = (library) => contentsOf(library).samples[0];

describe.each([
  [
    "results",
    descriptivesReport,
    (library, sample, report) =>
      saveResult(library, sample.folderId, { report, sources: [sample] }),
  ],
  [
    "histograms",
    (sample) => histogramOf(sample, { binCount: 5, isCentred: false, curves: ["normal"] }),
    saveHistogram,
  ],
])("saved %s", (collection, contentOf, write) => {
  const shown = (library) => contentOf(loadSample(sampleColumn(newestSample(library), values)));
  const save = (library) => write(library, newestSample(library), shown(library));
  const saysSaved = (library) =>
    isSaved(contentsOf(library), shown(library), [newestSample(library)]);
  const stored = (library) => contentsOf(library)[collection];
  let store, library;
  beforeEach(async () => {
    store = new MemoryStore();
    library = await Library.open(store);
    await addSample(library, folderOf(library), { name: "A", values });
  });

  test("a double tap, a restart and a new name leave one copy", async () => {
    await Promise.all([save(library), save(library)]);
    const keys = await store.keys();
    library = await Library.open(store);
    await renameSample(library, newestSample(library), "B");
    expect(saysSaved(library)).toBe(true);
    await save(library);
    expect(stored(library)).toHaveLength(1);
    expect(await store.keys()).toEqual(keys);
  });

  test("a restored one counts as saved, and a deleted one does not", async () => {
    await save(library);
    const other = await Library.open(new MemoryStore());
    await restore(other, await backupOf(library));
    expect(saysSaved(other)).toBe(true);
    await other.delete([stored(other)[0].id]);
    expect(saysSaved(other)).toBe(false);
  });

  test("another sample with the same values gets its own", async () => {
    await save(library);
    await addSample(library, folderOf(library), { name: "B", values });
    expect(saysSaved(library)).toBe(false);
    await save(library);
    expect(stored(library)).toHaveLength(2);
  });

  test("after a change is taken back, it counts as saved, and saving adds nothing", async () => {
    await save(library);
    const first = stored(library);
    for (const excluded of [true, false]) {
      await setExcluded(library, newestSample(library), { rows: [7], excluded });
      expect(saysSaved(library)).toBe(!excluded);
    }
    await save(library);
    expect(stored(library)).toEqual(first);
  });
});
