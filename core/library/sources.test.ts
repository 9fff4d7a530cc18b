import { expectClose } from "@/testing/assertions";
import { everything } from "@/testing/library-contents";
import { MemoryStore } from "@/testing/memory-store";
import { openStudy } from "@/testing/study";

import { loadColumns } from "./columns";
import { addFolder, moveItem } from "./folders";
import { Library } from "./library";
import { readCorrelations } from "./matrices";
import { addSample, renameSample, setCell, setExcluded } from "./samples";
import { renameLabel, setGroupCell } from "./tables";

let study, library, named;
const groups = () => ({ table: named("T"), groupsId: named("T").groups[0].id });
const cellsOf = async (name) => (await loadColumns(library, [named(name).id])).samples[0].cells;
const correlation = async () => (await readCorrelations(library, named("xa, ya"))).values[0][1];

beforeEach(async () => {
  study = await openStudy();
  ({ library, named } = study);
  await study.importTable();
  await study.split("x");
  await study.split("y");
  await study.correlate("xa", "ya");
  await study.save("Factors", "xa, ya");
  await study.save("Mean", "y");
});

describe("a chain of sample, derived sample, matrix and result", () => {
  test.each([
    [
      "Exclude, then Include",
      (on) => setExcluded(library, named("x"), { rows: [1], excluded: on }),
    ],
    ["a correction", (on) => setCell(library, named("x"), { row: 1, value: on ? 21 : 20 })],
    ["a blank", (on) => setCell(library, named("x"), { row: 5, value: on ? NaN : 60 })],
  ])("is stale to its end, and fresh once the change is taken back: %s", async (_, change) => {
    await change(true);
    expect(study.stale()).toEqual(["xa", "xa, ya", "Factors"]);
    await change(false);
    expect(study.stale()).toEqual([]);
  });

  test("rebuilds in one step, and only the saved result stays stale", async () => {
    await setGroupCell(library, groups(), { row: 1, label: "b" });
    expect(study.stale()).toEqual(["xa", "ya", "xa, ya", "Factors"]);
    await study.rebuild(named("xa, ya"));
    expect(study.stale()).toEqual(["Factors"]);
    expect(await cellsOf("xa")).toEqual([10, NaN, 35, 40, NaN, NaN]);
    // Of (10, 11), (35, 36) and (40, 42), by hand: three times each sum of products.
    expectClose(await correlation(), 1585 / Math.sqrt(1550 * 1622), 1e-14);
  });

  test("is all fresh after a rebuild that gives the same figures", async () => {
    await renameLabel(library, groups(), { label: "a", name: "first" });
    await setCell(library, named("x"), { row: 5, value: 61 });
    await study.rebuild(named("xa, ya"));
    expect(study.stale()).toEqual([]);
  });

  test("rebuilds though what it had computed is damaged", async () => {
    const before = await correlation();
    await setCell(library, named("x"), { row: 5, value: 61 });
    ["xa", "xa, ya"].forEach((name) => study.store.data.delete(`bulk:${named(name).bulk.id}:0`));
    await study.rebuild(named("xa, ya"));
    expect(await correlation()).toBe(before);
  });

  test("keeps what it has when a source is deleted", async () => {
    await library.delete([named("x").id]);
    expect(study.stale()).toEqual(["xa", "xa, ya", "Factors"]);
    await expect(study.rebuild(named("xa, ya"))).rejects.toThrow("deleted");
    expect(await cellsOf("xa")).toEqual([10, 20, 35, 40, NaN, NaN]);
  });
});

test("what cannot be right is refused, and changes nothing", async () => {
  const [matrix, { groupsId }] = [named("xa, ya"), groups()];
  await library.delete([matrix.id]);
  await study.importTable({ z: [1, 2, 3, 4, 5, 6] });
  const before = await everything(library);
  await expect(study.rebuild(matrix)).rejects.toThrow("deleted");
  await expect(study.split("z", groupsId)).rejects.toThrow("its own table");
  await expect(setCell(library, named("xa"), { row: 0, value: 1 })).rejects.toThrow("computed");
  await expect(setGroupCell(library, groups(), { row: 0, label: "c" })).rejects.toThrow("“c”");
  expect(await everything(library)).toEqual(before);
});

describe("Move", () => {
  const ALL = ["T", "x", "y", "xa", "ya", "xa, ya", "Mean", "Factors"];
  let other;
  beforeEach(async () => {
    await addFolder(library, "Other");
    other = library.catalog.getState().folders[1].id;
  });

  test.each(["T", "y"])("of %s takes the table and all that depends on it", async (name) => {
    await addSample(library, named("T").folderId, { name: "Lone", values: [1, 2] });
    await moveItem(library, named(name), other);
    expect([study.names(), study.names(other), study.stale()]).toEqual([["Lone"], ALL, []]);
    expect(await everything(await Library.open(study.store))).toEqual(await everything(library));
  });

  test("of a matrix takes its results, and it still follows its samples", async () => {
    await moveItem(library, named("xa, ya"), other);
    expect([study.names(other), study.stale()]).toEqual([["xa, ya", "Factors"], []]);
    await setCell(library, named("x"), { row: 0, value: 12 });
    await study.rebuild(named("xa, ya"));
    expect([study.names(other), study.stale()]).toEqual([["xa, ya", "Factors"], ["Factors"]]);
  });

  test("numbers a name that is in use, and a double tap moves once", async () => {
    await addSample(library, other, { name: "x", values: [1, 2] });
    await Promise.all([0, 1].map(() => moveItem(library, named("T"), other)));
    expect(study.names(other).sort()).toEqual([...ALL, "x (2)"].sort());
    expect(await cellsOf("x")).toEqual([1, 2]);
  });

  test.each([false, true])(
    "is whole or absent after a kill (its write lands: %p)",
    async (lands) => {
      const outcomes = new Set();
      for (let after = 0; after < 25; after++) {
        const killed = await openStudy(MemoryStore.holding(study.store.data));
        killed.store.fault = { after, lasting: true, lands };
        await moveItem(killed.library, named("T"), other).catch(() => undefined);
        const { names } = await openStudy(MemoryStore.holding(killed.store.data));
        outcomes.add(`${names().length} and ${names(other).length}`);
      }
      expect([...outcomes]).toEqual(["8 and 0", "0 and 8"]);
    },
  );
});

test("a split sample's name follows its label", async () => {
  await renameSample(library, named("xa"), "x (a)");
  await renameLabel(library, groups(), { label: "a", name: "first" });
  expect(named("x (first)").derived.recipe.label).toBe("first");
  expect(named("ya").derived.recipe.label).toBe("first");
});
