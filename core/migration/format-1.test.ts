import { loadColumns } from "@/core/library/columns";
import { Library } from "@/core/library/library";
import { readCorrelations } from "@/core/library/matrices";
import { readHistogram, readResult } from "@/core/library/saved";
import { bulkKeys } from "@/core/storage/bulk";
import { bulkOf } from "@/domain/records/folder-contents";
import { isStale } from "@/domain/records/sources";
import { cellValue, reportFacts, showReport } from "@/domain/reports/report";
import webStore from "@/testing/fixtures/format-1-web.json";
import stored from "@/testing/fixtures/format-1.json";
import { MemoryStore } from "@/testing/memory-store";

// The fixtures are stores as the app wrote them. They must never be edited: every release opens them.
test("a format 1 store opens whole", async () => {
  const store = MemoryStore.holding(stored);
  const library = await Library.open(store);
  const { folders, settings, contentsByFolder } = library.catalog.getState();
  const { tables, samples, matrices, results, histograms } = contentsByFolder[folders[0].id];
  expect(folders).toMatchObject([{ name: "Default", isActive: true }, { name: "Other" }]);
  expect(settings.decimals).toBe(5);
  expect(samples.map(({ name }) => name)).toEqual(["A", "x", "y"]);
  const [a, x] = (await loadColumns(library, [samples[0].id, samples[1].id])).samples;
  expect(a.cells).toEqual([-0, 4, 4, 4, 5, 5, 7, 9]);
  const [first, ...rest] = JSON.parse(stored[`bulk:${samples[1].bulk.id}:0`]);
  expect(x.cells).toEqual([first, NaN, ...rest]);
  expect(tables).toMatchObject([{ name: "x, y", rowCount: x.cells.length }]);
  expect(samples.map(({ tableId }) => tableId)).toEqual([null, tables[0].id, tables[0].id]);
  expect(await readCorrelations(library, matrices[0])).toEqual({
    varNames: ["x", "y"],
    values: [
      [1, 1],
      [1, 1],
    ],
  });
  expect(results.map((one) => [one.kind, isStale(contentsByFolder, one)])).toEqual([
    ["intervals", true],
    ["factorization", false],
  ]);
  expect(showReport(await readResult(library, results[0]), 3).tables[0].rows[0]).toEqual([
    "Mean",
    "5.000",
    "3.213",
    "6.787",
  ]);
  expect((await readHistogram(library, histograms[0])).counts).toEqual([1, 5, 1, 1]);
  expect(library.notes).toEqual([]);
});

const keyOf = (prefix, text) =>
  Object.keys(webStore).find((key) => key.startsWith(prefix) && webStore[key].includes(text));

test("every kind of record comes through with every field and figure", async () => {
  const library = await Library.open(MemoryStore.holding(webStore));
  const { folders, settings, contentsByFolder } = library.catalog.getState();
  const inOldTerms = (record) => ({
    ...record,
    stale: isStale(contentsByFolder, record),
    hasTable: !!record.tableId,
  });
  expect(folders).toEqual(JSON.parse(webStore.folders));
  expect(settings).toMatchObject(JSON.parse(webStore.settings));
  for (const { id } of folders) {
    for (const type of ["samples", "matrices", "histograms"]) {
      const old = JSON.parse(webStore[`${type}:${id}`] ?? "[]");
      // No two of its samples still share a file, so only a blank calls for a table.
      expect(contentsByFolder[id][type].map(inOldTerms)).toMatchObject(
        old.map(({ fileId, ...record }) => ({ ...record, hasTable: !!record.gaps })),
      );
    }
  }
  const { results } = contentsByFolder[folders[0].id];
  for (const result of results) {
    const old = JSON.parse(webStore[`bulk:${result.bulk.id}:0`]);
    const report = await readResult(library, result);
    expect(report.tables.map(({ rows }) => rows.map((row) => row.map(cellValue)))).toEqual(
      old.tables.map(({ rows }) =>
        rows.map((row) => row.map((cell) => (cell === "Accept" ? "Accept (do not reject)" : cell))),
      ),
    );
    expect(reportFacts(report).map((fact) => fact.map(cellValue))).toEqual(old.params);
  }
  expect(
    results
      .map(inOldTerms)
      .map(({ sources, settings: chosen, stale }) => [sources[0].name, chosen, stale]),
  ).toEqual([
    ["M", { method: "principalFactors", rotation: "varimax", factors: 2 }, false],
    ["x, Reject", { method: "components", rotation: "none", factors: null }, true],
    ["Accept", { confidence: 0.95 }, true],
    ["A", { about: "sd", nullValue: 1.5, alternative: "twoSided", alpha: 0.05 }, false],
    ["A", { about: "mean", nullValue: 3, alternative: "greater", alpha: 0.05 }, false],
    ["A", { alpha: 0.05, bins: 4 }, false],
    ["A", { confidence: 0.95 }, false],
    ["A", {}, false],
  ]);
  expect(results[6].line).toBe("95% CI [3.213, 6.787]");
  const shown = async (i) => showReport(await readResult(library, results[i]), 3);
  expect((await shown(4)).tables[0].kinds[0].at(-1)).toBe("rejected");
  expect((await shown(1)).tables[1].kinds[1][0]).toBe("text");
});

test.each(Object.keys(webStore))(
  "with %s lost or cut, the migration loses nothing else",
  async (key) => {
    for (const damage of [
      (data) => data.delete(key),
      (data) => data.set(key, webStore[key].trim().slice(0, -1)),
    ]) {
      const store = MemoryStore.holding(webStore);
      damage(store.data);
      await Library.open(store);
      const { contentsByFolder } = (await Library.open(store)).catalog.getState();
      const listed = Object.values(contentsByFolder).flatMap(bulkOf).flatMap(bulkKeys);
      const bulk = Object.keys(webStore).filter(
        (other) => other.startsWith("bulk:") && other !== key,
      );
      expect(listed).toEqual(expect.arrayContaining(bulk));
      expect(bulk.map((other) => store.data.get(other))).toEqual(
        bulk.map((other) => webStore[other]),
      );
    }
  },
);

test("one bad field sets one record aside by name, and everything else opens", async () => {
  const key = keyOf("results:", "Descriptives");
  const text = webStore[key].replace('"kind":"descriptives"', '"kind":7');
  const library = await Library.open(
    MemoryStore.holding({ ...webStore, [key]: text, settings: '{"deci' }),
  );
  const { folders, settings, contentsByFolder, setAside } = library.catalog.getState();
  expect(contentsByFolder[folders[0].id]).toMatchObject({
    samples: { length: 3 },
    results: { length: 7 },
  });
  expect(settings.decimals).toBe(3);
  expect(setAside).toMatchObject([{ label: "“Descriptives” in the list of results in “Default”" }]);
  expect(library.notes.join(" ")).toMatch(/Descriptives.*set aside.*settings were damaged/);
});
