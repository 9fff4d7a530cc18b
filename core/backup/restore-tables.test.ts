import { readFileSync } from "node:fs";

import { loadColumns } from "@/core/library/columns";
import { addFolder, moveItem } from "@/core/library/folders";
import { setCell, setExcluded } from "@/core/library/samples";
import { renameTable, setGroupCell } from "@/core/library/tables";
import { checksum } from "@/core/storage/checksum";
import format2 from "@/testing/fixtures/format-2.json";
import { backupOf, everything, restore } from "@/testing/library-contents";
import { MemoryStore } from "@/testing/memory-store";
import { openStudy, X, Y } from "@/testing/study";

const version1 = readFileSync("testing/fixtures/backup-1.jsonl", "utf8");
const columnOf = async ({ library, named }, name) =>
  (await loadColumns(library, [named(name).id])).samples[0];

async function analysed(columns) {
  const study = await openStudy();
  await study.importTable(columns);
  await study.correlate("x", "y");
  await study.save("Paired", "x", "y");
  return study;
}

describe("a version 1 backup", () => {
  const migrated = () => openStudy(MemoryStore.holding(format2));

  test("gives a blank device what the migration of its store gives", async () => {
    const { library } = await openStudy();
    await restore(library, version1);
    const whole = await everything((await migrated()).library);
    expect(whole.tables).not.toEqual([]);
    // That release wrote a saved item's fields to a backup in another order.
    const items = whole.items.map((item) =>
      "name" in item ? item : { ...item, fingerprint: expect.any(String) },
    );
    expect(await everything(library)).toEqual({ ...whole, items });
  });

  test("is already here on the device that made it", async () => {
    const { library } = await migrated();
    const before = await everything(library);
    const present = version1.match(/^{"type":"(samples|matrices|results|histograms)"/gm).length;
    expect(await restore(library, version1)).toEqual({ added: 0, mended: 0, present });
    expect(await everything(library)).toEqual(before);
  });

  describe("onto a sample whose gaps were lost before the migration", () => {
    let study;
    beforeEach(async () => {
      const store = MemoryStore.holding(format2);
      store.data.delete(`bulk:${(await migrated()).named("x").gaps.id}:0`);
      study = await openStudy(store);
    });

    test("puts each value back in its row", async () => {
      expect(await restore(study.library, version1)).toMatchObject({ added: 0, mended: 1 });
      expect((await columnOf(study, "x")).cells).toEqual([10, 20, NaN, 40, 57, 60, 71, 80, 95]);
    });

    test("does not mend it with values that had lost their gaps too", async () => {
      const lines = version1.trim().split("\n").slice(0, -1);
      const at = lines.findIndex((line) => line.includes(`"id":"${study.named("x").id}"`));
      const record = { ...JSON.parse(lines[at]).record, gaps: null, fileId: null };
      lines.splice(at, 3, JSON.stringify({ type: "samples", record }), lines[at + 1]);
      const sum = lines.reduce((soFar, line) => checksum(line, soFar), checksum(""));
      await restore(study.library, [...lines, `{"type":"end","checksum":${sum}}`].join("\n"));
      await expect(columnOf(study, "x")).rejects.toThrow("could not be read");
      expect(study.named("x (2)")).toMatchObject({ n: 8, tableId: null });
    });
  });
});

test("where the same file was imported again, the table comes with its exclusions and results", async () => {
  const old = await openStudy();
  await old.importTable();
  await setExcluded(old.library, old.named("y"), { rows: [3], excluded: true });
  await old.correlate("x", "y");
  await old.save("Paired", "x", "y");
  const study = await openStudy();
  await study.importTable();
  await restore(study.library, await backupOf(old.library));
  expect(study.names()).toEqual(["T", "T (2)", "x", "y", "x (2)", "y (2)", "x, y", "Paired"]);
  expect((await columnOf(study, "y")).excluded).toEqual([]);
  expect((await columnOf(study, "y (2)")).excluded).toEqual([3]);
  expect(study.stale()).toEqual([]);
  await setExcluded(study.library, study.named("y (2)"), { rows: [3], excluded: false });
  expect(study.stale()).toEqual(["x, y", "Paired"]);
  await study.rebuild(study.named("x, y"));
  expect(study.named("x, y")).toMatchObject({ n: 6, pairedByPosition: false });
});

test("where it was imported again unchanged, the results join the device's table", async () => {
  const study = await openStudy();
  await study.importTable();
  await restore(study.library, await backupOf((await analysed()).library));
  expect([study.names(), study.stale()]).toEqual([["T", "x", "y", "x, y", "Paired"], []]);
  await setCell(study.library, study.named("x"), { row: 0, value: NaN });
  await study.rebuild(study.named("x, y"));
  expect([study.named("x, y").n, study.stale()]).toEqual([5, ["Paired"]]);
});

test.each([
  ["value", ({ library, named }) => setCell(library, named("x"), { row: 0, value: 9 })],
  ["blank", ({ library, named }) => setCell(library, named("x"), { row: 5, value: NaN })],
  [
    "exclusion",
    ({ library, named }) => setExcluded(library, named("x"), { rows: [0], excluded: true }),
  ],
  [
    "group",
    ({ library, named }) =>
      setGroupCell(
        library,
        { table: named("T"), groupsId: named("T").groups[0].id },
        { row: 0, label: "b" },
      ),
  ],
])("a table that differs in one %s is added whole, and only once", async (_, change) => {
  const study = await analysed();
  const text = await backupOf(study.library);
  await change(study);
  const stale = study.stale();
  expect(await restore(study.library, text)).toEqual({ added: 4, present: 0, mended: 0 });
  expect(await columnOf(study, "x (2)")).toMatchObject({ cells: X, excluded: [] });
  expect(study.named("y (2)").tableId).toBe(study.named("T (2)").id);
  expect(study.stale()).toEqual(stale);
  expect(await restore(study.library, text)).toEqual({ added: 0, present: 4, mended: 0 });
});

test("a table that was renamed and moved is already here", async () => {
  const { library, named } = await analysed();
  const text = await backupOf(library);
  await addFolder(library, "Other");
  await moveItem(library, named("T"), library.catalog.getState().folders[1].id);
  await renameTable(library, named("T"), "Study");
  expect(await restore(library, text)).toEqual({ added: 0, present: 4, mended: 0 });
});

describe("lost gaps", () => {
  const GAPPED = [10, NaN, 35, 40, 57, 60];
  const loseGaps = ({ store, named }) => store.data.delete(`bulk:${named("x").gaps.id}:0`);

  test("are mended by a backup of the very same column", async () => {
    const study = await analysed({ x: GAPPED, y: Y });
    const [text, whole] = [await backupOf(study.library), await everything(study.library)];
    loseGaps(study);
    await restore(study.library, text);
    expect(await everything(study.library)).toEqual(whole);
  });

  test("are not mended by one with the same values in other rows", async () => {
    const study = await analysed({ x: GAPPED, y: Y });
    const text = await backupOf(study.library);
    await setCell(study.library, study.named("x"), { row: 1, value: 35 });
    await setCell(study.library, study.named("x"), { row: 2, value: NaN });
    loseGaps(study);
    expect(await restore(study.library, text)).toMatchObject({ mended: 0 });
    await expect(columnOf(study, "x")).rejects.toThrow("could not be read");
    expect((await columnOf(study, "x (2)")).cells).toEqual(GAPPED);
  });

  test("leave a backup with the values, outside the table", async () => {
    const study = await analysed({ x: GAPPED, y: Y });
    loseGaps(study);
    const other = await openStudy();
    await restore(other.library, await backupOf(study.library));
    expect(other.named("Unchecked copy of x")).toMatchObject({ n: 5, tableId: null });
    expect(other.stale()).toEqual(["x, y", "Paired"]);
  });
});
