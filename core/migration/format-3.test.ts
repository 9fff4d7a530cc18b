import { readFileSync } from "node:fs";

import { loadColumns } from "@/core/library/columns";
import { Library } from "@/core/library/library";
import stored from "@/testing/fixtures/format-3.json";
import { everything, restore } from "@/testing/library-contents";
import { MemoryStore } from "@/testing/memory-store";
import { named } from "@/testing/rich-store";

async function restored() {
  const library = await Library.open(new MemoryStore());
  await restore(library, readFileSync("testing/fixtures/backup-2.jsonl", "utf8"));
  return library;
}

test.each([
  ["a format 3 store", () => Library.open(MemoryStore.holding(stored))],
  ["a version 2 backup", restored],
])("%s opens whole and fresh", async (_, open) => {
  const library = await open();
  const { items } = await everything(library);
  expect(library.notes).toEqual([]);
  expect(items).toHaveLength(8);
  expect(items.filter(({ stale, content }) => stale || content === "unreadable")).toEqual([]);
  const ids = ["x", "y", "x, drug", "Score"].map((name) => named(library, name).id);
  const { samples, groups } = await loadColumns(library, [
    ...ids,
    named(library, "Study").groups[0].id,
  ]);
  expect(samples.map(({ cells, excluded }) => [cells, excluded])).toEqual([
    [[10, 20, NaN, 40, 57, 60], []],
    [[11, 22, 36, 420, 58, 62], [3]],
    [[10, NaN, NaN, 40, NaN, 60], []],
    [[21, 42, NaN, NaN, 115, 122], []],
  ]);
  expect(groups).toMatchObject([{ labels: ["drug", "placebo"], codes: [0, 1, -1, 0, 1, 0] }]);
});
