import * as fc from "fast-check";

import { parseValues } from "@/core/storage/content";
import { allItems } from "@/domain/records/folder-contents";
import { isStale } from "@/domain/records/sources";
import { assertProperty } from "@/testing/assertions";
import { backupOf, everything, restore } from "@/testing/library-contents";
import { MemoryStore } from "@/testing/memory-store";

import { activeFolder } from "./catalog";
import { activateFolder, addFolder, renameFolder } from "./folders";
import { Library } from "./library";
import { addMatrix, editMatrix, readCorrelations, renameMatrix } from "./matrices";
import { addSample, editSample, renameSample } from "./samples";
import { readHistogram, readResult, saveHistogram, saveResult } from "./saved";
import { importTable } from "./tables";

const editTo = (library, sample, { name, values }) =>
  editSample(library, sample, { name, change: () => ({ cells: values, excluded: [] }) });
const deleteSample = (library, { id }) => library.delete([id]);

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
const reportWith = (stamp, title) => ({
  kind: "descriptives",
  title,
  sources: [],
  settings: { nullValue: stamp },
  params: [],
  headline: [],
  tables: [],
  charts: [],
  notes: [],
});
const saveOn = (library, source, stamp, title = "R") =>
  saveResult(library, source.folderId, { report: reportWith(stamp, title), sources: [source] });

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
        stale: isStale(contentsByFolder, record),
        ...more,
      });
    for (const record of samples) {
      put(record, { stamp: (await library.read(record, parseValues)).values[0] });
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
        source: record.sources[0].id,
        from: (await readResult(library, record)).settings.nullValue,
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
  const hasResult = (source) =>
    catalog.contentsByFolder[here].results.some(
      ({ id }) => seen.get(id).source === source.id && seen.get(id).from === stampOf(source),
    );
  return [
    [null, 1, () => addSample(library, here, data)],
    [
      null,
      2,
      () =>
        importTable(library, here, {
          name: "T",
          fileName: null,
          samples: [data, { ...data, gaps: [0, 1] }],
        }),
    ],
    [null, 1, () => addFolder(library, `F${stamp}`)],
    [null, 0, () => activateFolder(library, folder.id)],
    [folder.id, 0, () => renameFolder(library, folder.id, `F${stamp}`)],
    ...(pick % 3 === 0
      ? [[folder.id, catalog.folders.length > 1 ? 0 : 1, () => library.delete([folder.id])]]
      : []),
    ...(sample
      ? [
          [sample.id, 0, () => editTo(library, sample, data)],
          [sample.id, 0, () => renameSample(library, sample, data.name)],
          [sample.id, 0, () => deleteSample(library, sample)],
          [null, hasResult(sample) ? 0 : 1, () => saveOn(library, sample, stampOf(sample))],
          [
            null,
            1,
            () =>
              saveHistogram(library, sample, {
                edges: [stampOf(sample), stamp],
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
          [matrix.id, 0, () => library.delete([matrix.id])],
          [null, 1, () => saveOn(library, matrix, stampOf(matrix), `R${stamp}`)],
          [null, 1, () => saveOn(library, matrix, stampOf(matrix), `R${stamp}`)],
        ]
      : []),
    ...(result ? [[result.id, 0, () => library.delete([result.id])]] : []),
  ];
}

/** All but the target, and what goes with it, is as it was; and the change came whole or not at all. */
function expectNothingLost(before, after, [target, adds, change], failed) {
  const [old, now] = [withoutMarks(before), withoutMarks(after)];
  const isDeletion = String(change).includes("deleteSample");
  const goesWithTarget = (item) =>
    (!now.has(target) && item.folder === target) ||
    (item.isHistogram && item.source === target && isDeletion);
  for (const [id, item] of old) {
    if (id !== target && !goesWithTarget(item)) {
      expect(now.get(id)).toEqual(item);
    }
  }
  expect(failed ? [0, adds] : [adds]).toContain(
    [...now.keys()].filter((id) => !old.has(id)).length,
  );
}

const DAMAGE = {
  lost: (store, key) => store.data.delete(key),
  unreadable: (store, key) => store.unreadable.add(key),
  cut: (store, key) => store.data.set(key, store.data.get(key).trim().slice(0, -1)),
  emptied: (store, key) => store.data.set(key, key.startsWith("bulk:") ? "null" : "[]"),
  garbled: (store, key) =>
    store.data.set(key, store.data.get(key).replace(/"(id|name)":"|^(?=\d)|^\[(?=\d)/, "$&x")),
};

/** One key is damaged. Only the item whose own bulk it held may suffer, now and at the next launch. */
async function expectDamageStaysSmall(sound, { key: pick, kind }) {
  const store = MemoryStore.holding(sound.data);
  const before = await everything(await Library.open(store));
  const key = [...store.data.keys()][pick % store.data.size];
  DAMAGE[kind](store, key);
  for (let launch = 0; launch < 2; launch++) {
    const after = await everything(await Library.open(store));
    const hurt = after.items.filter(({ content }) => content === "unreadable");
    const isUnhurt = ({ id }) => id !== hurt[0]?.id;
    expect(hurt.length).toBeLessThanOrEqual(key.startsWith("bulk:") ? 1 : 0);
    expect({ ...after, items: after.items.filter(isUnhurt) }).toEqual({
      ...before,
      items: before.items.filter(isUnhurt),
    });
    store.unreadable.clear();
  }
}

/** The same data as release 1.0.0 would have stored it. */
function asFormat1({ data }, all) {
  const byId = new Map(allItems(all).map((item) => [item.id, item]));
  const oldRecord = ({
    excluded,
    factorSettings,
    remarks,
    isFactorizable,
    pairedByPosition,
    sources,
    settings,
    line,
    digest,
    fingerprint,
    valuesFingerprint,
    sourceFingerprint,
    tableId,
    rowCount,
    derived,
    ...record
  }) => ({
    ...record,
    ...(excluded ? { fileId: tableId } : { stale: isStale(all, byId.get(record.id)) }),
    ...(sources && {
      sourceType: "k" in (byId.get(sources[0].id) ?? {}) ? "matrix" : "sample",
      sourceId: sources[0].id,
      sourceName: sources[0].name,
    }),
  });
  const entries = [...data].flatMap(([key, text]) => {
    const json = JSON.parse(text);
    if (/^(samples|matrices|results|histograms):/.test(key)) {
      return json.length > 0 ? [[key, JSON.stringify(json.map(oldRecord))]] : [];
    }
    return /^(bulk:|folders)/.test(key) ? [[key, text]] : [];
  });
  return MemoryStore.holding(new Map([...entries, ["format", "1"]]));
}

/** A killed migration, and a backup and restore, each give back what the store held. */
async function expectRoundTrips(sound, killedAfter) {
  const store = MemoryStore.holding(sound.data);
  const library = await Library.open(store);
  const whole = await everything(library);
  const old = Object.assign(asFormat1(store, library.catalog.getState().contentsByFolder), {
    fault: { after: killedAfter, lasting: true },
  });
  await Library.open(old);
  old.fault = null;
  // That release kept no table's name, and only a mark for what was stale.
  const asKept = ({ tables, items, ...rest }) => ({
    ...rest,
    items: items.map(({ digest, facts, tableId, sourceFingerprint, ...item }) => item),
  });
  expect(asKept(await everything(await Library.open(old)))).toEqual(asKept(whole));
  const [text, blank] = [await backupOf(library), await Library.open(new MemoryStore())];
  for (const target of whole.items.length > 0 ? [blank, blank, library] : []) {
    await restore(target, text);
    expect(await everything(target)).toEqual(whole);
  }
}

const step = fc.record({
  move: fc.nat(999),
  pick: fc.nat(20),
  fault: fc.option(fc.record({ after: fc.nat(9), lasting: fc.boolean(), lands: fc.boolean() }), {
    freq: 2,
  }),
  restart: fc.boolean(),
  damage: fc.record({ key: fc.nat(999), kind: fc.constantFrom(...Object.keys(DAMAGE)) }),
});

test("through any changes, failed writes, restarts, damage, migration and restore, nothing is lost and nothing outdated looks fresh", () =>
  assertProperty(
    fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 40 }), async (steps) => {
      const store = new MemoryStore();
      let library = await Library.open(store);
      for (const [i, { move, pick, fault, restart, damage }] of steps.entries()) {
        const before = await visibleItems(library);
        const open = moves(library, before, i + 1, pick);
        const chosen = open[move % open.length];
        store.fault = fault && { ...fault };
        const failed = await chosen[2]().then(
          () => false,
          (error) =>
            /^Could not (save|finish deleting)|may not have been saved/.test(error.message) ||
            Promise.reject(error),
        );
        store.fault = null;
        const shown = await visibleItems(library);
        if (failed) {
          expect(shown).toEqual(before);
        }
        // A restart on a copy shows what the store holds, whether or not this run restarts.
        const reopened = await Library.open(restart ? store : MemoryStore.holding(store.data));
        const stored = await visibleItems(reopened);
        if (!failed || !fault.lasting) {
          // When the last folder goes, the empty one that replaces it may be made anew.
          const comparable = (seen) => (seen.size === 1 ? [...seen.values()] : seen);
          expect(comparable(stored)).toEqual(comparable(shown));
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
        await expectDamageStaysSmall(store, damage);
      }
      await expectRoundTrips(store, steps[0].pick);
    }),
    60,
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
  await saveOn(library, contents().matrices[0], 1);
  await renameSample(library, contents().samples[0], "B");
  await editTo(library, contents().samples[0], { name: "C", values: [1, 2] });
  await editMatrix(library, contents().matrices[0], { ...matrixWith(1), varNames: ["p", "q"] });
  expect((await everything(library)).items.map(({ stale }) => stale)).toEqual([
    false,
    false,
    false,
  ]);
});
