import { readFileSync } from "node:fs";

import { Library } from "@/core/library/library";
import { readCorrelations } from "@/core/library/matrices";
import { readGaps, readValues } from "@/core/library/samples";
import { readHistogram, readResult } from "@/core/library/saved";
import stored from "@/testing/fixtures/format-2.json";
import { restore } from "@/testing/library-contents";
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
    return folders.flatMap(({ id }) => contentsByFolder[id][type]);
  };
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
    expect(await readValues(library, sample("Größe, “µm”"))).toEqual([
      -0, 9.8, 10.1, 98.2, 10.4, 9.9, 10.2, 9.7, 10, 10.3,
    ]);
    expect(await readValues(library, sample("Long"))).toEqual(
      Array.from({ length: 25_010 }, (__, i) => i % 10),
    );
    expect(await readValues(library, sample("y"))).toEqual([11, 36, 42, 580, 62, 70, 83, 94]);
    expect(await readGaps(library, sample("y"))).toEqual([1, 1]);
    expect(sample("y").excluded).toEqual([3]);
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
        sources,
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
