import * as fc from "fast-check";

import { assertProperty } from "@/testing/assertions";
import { MemoryStore } from "@/testing/memory-store";

import { activeFolder } from "./catalog";
import { activateFolder, addFolder, deleteFolder, renameFolder } from "./folders";
import { Library } from "./library";
import { addMatrix, deleteMatrix, editMatrix, readCorrelations, renameMatrix } from "./matrices";
import {
  addSample,
  deleteSample,
  editSample,
  importSamples,
  readValues,
  renameSample,
} from "./samples";
import { deleteSaved, readHistogram, readResult, saveHistogram, saveResult } from "./saved";

// Every write carries a stamp in its numbers, and every derived item the stamp of its source. So
// whether an item is outdated can be told from the data, without the library's own marks.
const matrixWith = (stamp, from = 0) => ({
  name: `M${stamp}`,
  varNames: [String(from), "y"],
  values: [
    [1, stamp / 1000],
    [stamp / 1000, 1],
  ],
});
const reportWith = (stamp) => ({ title: "R", params: [["Stamp", stamp]], tables: [], notes: [] });

/** Everything that the user can see, by id. Reading it fails if any bulk is missing. */
async function visibleItems(library) {
  const { folders, contentsByFolder } = library.catalog.getState();
  expect(folders.filter(({ isActive }) => isActive)).toHaveLength(1);
  const seen = new Map(folders.map(({ id, name }) => [id, { name }]));
  for (const { samples, matrices, results, histograms } of Object.values(contentsByFolder)) {
    const put = (record, more) =>
      seen.set(record.id, {
        name: record.name,
        folder: record.folderId,
        stale: record.stale,
        ...more,
      });
    for (const record of samples) {
      put(record, { stamp: (await readValues(library, record))[0] });
    }
    for (const record of matrices) {
      const { varNames, values } = await readCorrelations(library, record);
      put(record, {
        stamp: Math.round(values[0][1] * 1000),
        source: record.sourceSampleIds[0],
        from: Number(varNames[0]),
      });
    }
    for (const record of results) {
      put(record, {
        source: record.sourceId,
        from: (await readResult(library, record)).params[0][1],
      });
    }
    for (const record of histograms) {
      put(record, {
        source: record.sampleId,
        from: (await readHistogram(library, record)).edges[0],
        isHistogram: true,
      });
    }
  }
  return seen;
}

function isOutdated(seen, { source, from }) {
  return (
    source !== undefined && (seen.get(source)?.stamp !== from || isOutdated(seen, seen.get(source)))
  );
}

const withoutMarks = (seen) =>
  new Map([...seen].map(([id, item]) => [id, { ...item, stale: undefined }]));

/** The changes open to the user: [the id it acts on, how many items it adds, the change]. */
function moves(library, seen, stamp, pick) {
  const catalog = library.catalog.getState();
  const { id: here } = activeFolder(catalog);
  const [sample, matrix, result, folder] = [
    catalog.contentsByFolder[here].samples,
    catalog.contentsByFolder[here].matrices,
    catalog.contentsByFolder[here].results,
    catalog.folders,
  ].map((list) => list[pick % list.length]);
  const data = { name: `S${stamp}`, values: [stamp, 0] };
  const stampOf = ({ id }) => seen.get(id).stamp;
  return [
    [null, 1, () => addSample(library, here, data)],
    [null, 2, () => importSamples(library, here, { columns: [data, { ...data, gaps: [0, 1] }] })],
    [null, 1, () => addFolder(library, `F${stamp}`)],
    [null, 0, () => activateFolder(library, folder.id)],
    [folder.id, 0, () => renameFolder(library, folder.id, `F${stamp}`)],
    ...(pick % 3 === 0
      ? [[folder.id, catalog.folders.length > 1 ? 0 : 1, () => deleteFolder(library, folder.id)]]
      : []),
    ...(sample
      ? [
          [sample.id, 0, () => editSample(library, sample, data)],
          [sample.id, 0, () => renameSample(library, sample, data.name)],
          [sample.id, 0, () => deleteSample(library, sample)],
          [
            null,
            1,
            () =>
              saveResult(library, sample, {
                kind: "descriptives",
                report: reportWith(stampOf(sample)),
              }),
          ],
          [
            null,
            1,
            () =>
              saveHistogram(library, sample, {
                edges: [stampOf(sample)],
                counts: [],
                fittedDensities: [],
              }),
          ],
          [
            null,
            1,
            () =>
              addMatrix(library, here, {
                ...matrixWith(stamp, stampOf(sample)),
                source: {
                  origin: "computed",
                  samples: [sample],
                  n: 3,
                },
              }),
          ],
        ]
      : []),
    ...(matrix
      ? [
          [matrix.id, 0, () => editMatrix(library, matrix, matrixWith(stamp))],
          [matrix.id, 0, () => renameMatrix(library, matrix, `M${stamp}`)],
          [matrix.id, 0, () => deleteMatrix(library, matrix)],
          [
            null,
            1,
            () =>
              saveResult(library, matrix, {
                kind: "factorization",
                report: reportWith(stampOf(matrix)),
              }),
          ],
          [
            null,
            1,
            () =>
              saveResult(library, matrix, {
                kind: "factorization",
                report: reportWith(stampOf(matrix)),
              }),
          ],
        ]
      : []),
    ...(result ? [[result.id, 0, () => deleteSaved(library, result)]] : []),
  ];
}

/** All but the target, and what goes with it, is as it was; and the change came whole or not at all. */
function expectNothingLost(before, after, [target, adds], failed) {
  const [old, now] = [withoutMarks(before), withoutMarks(after)];
  const goesWithTarget = (item) =>
    !now.has(target) && (item.folder === target || (item.isHistogram && item.source === target));
  for (const [id, item] of old) {
    if (id !== target && !goesWithTarget(item)) {
      expect(now.get(id)).toEqual(item);
    }
  }
  expect(failed ? [0, adds] : [adds]).toContain(
    [...now.keys()].filter((id) => !old.has(id)).length,
  );
}

const step = fc.record({
  move: fc.nat(999),
  pick: fc.nat(20),
  fault: fc.option(fc.record({ after: fc.nat(5), lasting: fc.boolean(), lands: fc.boolean() }), {
    freq: 2,
  }),
  restart: fc.boolean(),
});

test("through any changes, failed writes and restarts, nothing is lost and nothing outdated looks fresh", () =>
  assertProperty(
    fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 40 }), async (steps) => {
      const store = new MemoryStore();
      let library = await Library.open(store);
      for (const [i, { move, pick, fault, restart }] of steps.entries()) {
        const before = await visibleItems(library);
        const open = moves(library, before, i + 1, pick);
        const chosen = open[move % open.length];
        store.fault = fault && { ...fault };
        const failed = await chosen[2]().then(
          () => false,
          (error) => error.message.startsWith("Could not save") || Promise.reject(error),
        );
        store.fault = null;
        const shown = await visibleItems(library);
        if (failed) {
          expect(shown).toEqual(before);
        }
        // A restart on a copy shows what the store holds, whether or not this run restarts.
        const reopened = await Library.open(
          restart ? store : Object.assign(new MemoryStore(), { data: new Map(store.data) }),
        );
        const stored = await visibleItems(reopened);
        if (!failed || !fault.lasting) {
          expect(stored).toEqual(shown);
        }
        expectNothingLost(before, stored, chosen, failed);
        for (const seen of [shown, stored]) {
          expect(
            [...seen.values()].filter((item) => isOutdated(seen, item) && !item.stale),
          ).toEqual([]);
        }
        if (restart) {
          library = reopened;
        }
      }
    }),
    120,
  ));

test("renaming, and saving the same numbers, make nothing stale", async () => {
  const library = await Library.open(new MemoryStore());
  const { id } = activeFolder(library.catalog.getState());
  const contents = () => library.catalog.getState().contentsByFolder[id];
  await addSample(library, id, { name: "A", values: [1, 2] });
  await addMatrix(library, id, {
    ...matrixWith(1),
    source: {
      origin: "computed",
      samples: contents().samples,
      n: 3,
    },
  });
  await saveResult(library, contents().matrices[0], {
    kind: "factorization",
    report: reportWith(1),
  });
  await renameSample(library, contents().samples[0], "B");
  await editSample(library, contents().samples[0], { name: "C", values: [1, 2] });
  await editMatrix(library, contents().matrices[0], { ...matrixWith(1), varNames: ["p", "q"] });
  expect([...contents().matrices, ...contents().results].map(({ stale }) => stale)).toEqual([
    false,
    false,
  ]);
});
