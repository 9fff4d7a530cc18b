import { showReport } from "@/domain/reports/report";
import stored from "@/testing/fixtures/format-1.json";
import { MemoryStore } from "@/testing/memory-store";

import { Library } from "./library";
import { readCorrelations } from "./matrices";
import { readGaps, readValues } from "./samples";
import { readHistogram, readResult } from "./saved";

// The fixture is a store as the app wrote it. It must never be edited: every release opens it.
test("a format 1 store opens whole, and is not rewritten", async () => {
  const store = Object.assign(new MemoryStore(), { data: new Map(Object.entries(stored)) });
  const library = await Library.open(store);
  const { folders, settings, contentsByFolder } = library.catalog.getState();
  const { samples, matrices, results, histograms } = contentsByFolder[folders[0].id];
  expect(folders).toMatchObject([{ name: "Default", isActive: true }, { name: "Other" }]);
  expect(settings.decimals).toBe(5);
  expect(samples.map(({ name }) => name)).toEqual(["A", "x", "y"]);
  expect(await readValues(library, samples[0])).toEqual([-0, 4, 4, 4, 5, 5, 7, 9]);
  expect(await readGaps(library, samples[1])).toEqual([1, 1]);
  expect(await readCorrelations(library, matrices[0])).toEqual({
    varNames: ["x", "y"],
    values: [
      [1, 1],
      [1, 1],
    ],
  });
  expect(results).toMatchObject([
    { kind: "intervals", stale: true },
    { kind: "factorization", stale: false },
  ]);
  expect(showReport(await readResult(library, results[0]), 3).tables[0].rows[0]).toEqual([
    "Mean",
    "5.000",
    "3.213",
    "6.787",
  ]);
  expect((await readHistogram(library, histograms[0])).counts).toEqual([1, 5, 1, 1]);
  expect(Object.fromEntries(store.data)).toEqual(stored);
});
