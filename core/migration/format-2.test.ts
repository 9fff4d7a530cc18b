import { readFileSync } from "node:fs";

import { loadColumns } from "@/core/library/columns";
import { Library } from "@/core/library/library";
import { readCorrelations } from "@/core/library/matrices";
import { readHistogram, readResult } from "@/core/library/saved";
import { copyText } from "@/core/storage/index-copy";
import { isStale } from "@/domain/records/sources";
import stored from "@/testing/fixtures/format-2.json";
import { everything, restore } from "@/testing/library-contents";
import { MemoryStore } from "@/testing/memory-store";

const backup = readFileSync("testing/fixtures/backup-1.jsonl", "utf8");

async function restoredOnFreshInstall() {
  const library = await Library.open(new MemoryStore());
  await restore(library, backup);
  return library;
}

const oldFolders = JSON.parse(stored.folders);
const oldRecords = (type) => oldFolders.flatMap(({ id }) => JSON.parse(stored[`${type}:${id}`]));
// A box chart was written with a count that no release reads.
const oldBulk = ({ bulk }) =>
  JSON.parse(stored[`bulk:${bulk.id}:0`], (key, value) =>
    key === "outlierCount" ? undefined : value,
  );

describe.each([
  ["a format 2 store", () => Library.open(MemoryStore.holding(stored))],
  ["a version 1 backup", restoredOnFreshInstall],
])("%s opens whole", (_, open) => {
  let library;
  beforeAll(async () => {
    library = await open();
  });
  const records = (type) => {
    const { folders, contentsByFolder } = library.catalog.getState();
    return folders
      .flatMap(({ id }) => contentsByFolder[id][type])
      .map((record) => ({ ...record, stale: isStale(contentsByFolder, record) }));
  };
  const column = async (name) => (await loadColumns(library, [sample(name).id])).samples[0];
  const sample = (name) => records("samples").find((record) => record.name === name);

  test("its folders and settings, with nothing set aside", () => {
    expect(library.catalog.getState()).toMatchObject({
      folders: oldFolders,
      settings: { defaultConfidence: 0.95, defaultAlpha: 0.01, decimals: 4 },
      setAside: [],
    });
    expect(library.notes).toEqual([]);
  });

  test("its samples, with their blanks and exclusions", async () => {
    expect(records("samples").map(({ name, n, mean }) => [name, n, mean])).toEqual(
      oldRecords("samples").map(({ name, n, mean }) => [name, n, mean]),
    );
    expect((await column("Größe, “µm”")).cells).toEqual([
      -0, 9.8, 10.1, 98.2, 10.4, 9.9, 10.2, 9.7, 10, 10.3,
    ]);
    expect((await column("Long")).cells).toEqual(Array.from({ length: 25_010 }, (__, i) => i % 10));
    expect(await Promise.all([..."xyzpqr"].map(column))).toMatchObject([
      { cells: [10, 20, NaN, 40, 57, 60, 71, 80, 95], excluded: [] },
      { cells: [11, NaN, 36, 42, 580, 62, 70, 83, 94], excluded: [4] },
      { cells: [3, 1, 4, 1, 5, 9, 2, 6, NaN], excluded: [] },
      { cells: [1, 3, 4, 5, 6] },
      { cells: [2, NaN, 5, 9, 11, 12] },
      { cells: [7, 1, 8, 2, 8] },
    ]);
    expect((await column("Größe, “µm”")).excluded).toEqual([3]);
  });

  test("samples that shared a file as a table, and one with a blank as a table of its own", () => {
    const columns = ({ id }) => records("samples").filter(({ tableId }) => tableId === id);
    expect(
      records("tables").map((table) => [table.name, table.rowCount, columns(table).length]),
    ).toEqual([
      ["q", 6, 1],
      ["x, y, z", 9, 3],
    ]);
  });

  test("its matrices, with their settings", async () => {
    const old = oldRecords("matrices");
    expect(records("matrices")).toMatchObject(
      old.map(({ name, n, origin, factorSettings, remarks, pairedByPosition, stale }) => ({
        name,
        n,
        origin,
        factorSettings,
        remarks,
        pairedByPosition,
        stale,
      })),
    );
    for (const [i, matrix] of records("matrices").entries()) {
      expect(await readCorrelations(library, matrix)).toEqual(oldBulk(old[i]));
    }
  });

  test("its results of every kind, with every figure and chart", async () => {
    const old = oldRecords("results");
    expect(old).toHaveLength(17);
    expect(records("results")).toMatchObject(
      old.map(({ title, line, settings, sources, stale }) => ({
        title,
        line,
        settings,
        sources: sources.map(({ id, name }) => ({ id, name })),
        stale,
      })),
    );
    for (const [i, result] of records("results").entries()) {
      expect(await readResult(library, result)).toMatchObject(oldBulk(old[i]));
    }
  });

  test("its histograms", async () => {
    const old = oldRecords("histograms");
    expect(records("histograms").map(({ stale }) => stale)).toEqual([true, false]);
    for (const [i, histogram] of records("histograms").entries()) {
      expect(await readHistogram(library, histogram)).toEqual(oldBulk(old[i]));
    }
  });
});

test("a restore that format 2 left unfinished is finished, even through a kill", async () => {
  const keys = ["samples", "results"].map((type) => `${type}:${oldFolders[0].id}`);
  const staged = keys.flatMap((key) => [`copy:${key}`, key]).map((key, i) => [key, `bulk:s${i}:0`]);
  const cutOff = new Map(Object.entries({ ...stored, journal: JSON.stringify(staged) }));
  for (const [key, from] of staged) {
    cutOff.set(from, stored[key]).set(key, key.startsWith("copy:") ? copyText("[]", 2) : "[]");
  }
  const whole = await everything(await Library.open(MemoryStore.holding(stored)));
  for (let after = 0, isKilled = true; isKilled; after++) {
    const store = Object.assign(MemoryStore.holding(cutOff), { fault: { after, lasting: true } });
    await Library.open(store);
    isKilled = store.fault.after < 0;
    store.fault = null;
    expect(await everything(await Library.open(store))).toEqual(whole);
    expect([...store.data.keys()].filter((key) => /^(journal|bulk:s\d)/.test(key))).toEqual([]);
  }
});

test("a sample whose exclusions are damaged is reported, not opened without them", async () => {
  const key = `samples:${oldFolders[0].id}`;
  const damaged = stored[key].replace('"excluded":[3]', '"excluded":[3.5]');
  const store = MemoryStore.holding({ ...stored, [key]: damaged, [`copy:${key}`]: "" });
  expect((await Library.open(store)).notes[0]).toMatch(/^“y” in .* set aside/);
});
