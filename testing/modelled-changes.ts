// Each change picks its subject at random, and gives `run` for the app and `apply` for the model.
// It gives nothing if the library has no such subject.
import { loadColumns } from "@/core/library/columns";
import {
  addDerivedSamples,
  buildFreshMatrix,
  rebuildStaleSamples,
} from "@/core/library/derived-samples";
import { moveItem } from "@/core/library/folders";
import { addSample, editSample, setCell, setExcluded } from "@/core/library/samples";
import { saveResult } from "@/core/library/saved";
import { importTable, renameLabel, setGroupCell } from "@/core/library/tables";
import { columnAfterEdit } from "@/domain/tables/sample-edit";
import { readSampleDraft, sampleDraftPieces } from "@/domain/sample-input/sample-draft";
import * as editor from "@/domain/sample-input/sample-input";
import { packColumn } from "@/domain/tables/column";
import { groupsOfTexts } from "@/domain/tables/groups";
import { runToEnd } from "@/math";

import { restore } from "./library-contents";
import { expectSame, withNulls } from "./modelled-library";
import { draw, seededRandom } from "./random";
import { reportTitled } from "./study";
import { EditorModel, trimmed } from "./table-model";

const FOLDERS = ["Default", "Other"];
const LABELS = ["a", "b", "c", "d"];

export function dice(seed) {
  const { uniform } = seededRandom(seed);
  const below = (count) => Math.floor(uniform() * count);
  // So few values that a change is often taken back by chance.
  const value = () => 1 + below(5);
  const cell = () => (below(6) === 0 ? null : value());
  const column = () => [cell(), value(), cell(), value(), cell(), cell(), cell()];
  const file = { x: column(), y: column(), g: ["a", "b", "a", "c", "a", "a", null] };
  return { below, value, cell, file, pick: (list) => list[below(list.length)] };
}

const ofKind = ({ model }, ...kinds) => model.where(({ kind }) => kinds.includes(kind));
const editable = (app) => ofKind(app, "sample").filter(({ label }) => !label);
const addressOf = (app, { id, table }) => ({ table: app.record(table), groupsId: id });

function importFile(app, { file: { x, y, g } }) {
  const samples = Object.entries({ x, y }).map(([name, cells]) => ({
    name,
    ...packColumn({ cells: cells.map((cell) => cell ?? NaN), excluded: [] }),
  }));
  const groups = [{ name: "g", ...groupsOfTexts(g.map((label) => label ?? "")) }];
  const data = { name: "T", fileName: "T.csv", samples, groups };
  return {
    run: () => importTable(app.library, app.folderId("Default"), data),
    apply: () => {
      const base = { folder: "Default", sources: [] };
      const table = app.newRecords()[0].id;
      app.add(
        { ...base, kind: "table", rowCount: g.length },
        { ...base, table, kind: "groups", labels: ["a", "b", "c"], cells: trimmed(g) },
        ...[x, y].map((all) => ({
          ...base,
          table,
          kind: "sample",
          cells: trimmed(all),
          excluded: [],
        })),
      );
    },
  };
}

function typeSample(app, { below, value, pick }, step) {
  const [cells, folder] = [draw(5 + below(3), value), pick(FOLDERS)];
  return {
    run: () => addSample(app.library, app.folderId(folder), { name: `S${step}`, values: cells }),
    apply: () => app.add({ kind: "sample", folder, sources: [], cells, excluded: [] }),
  };
}

function changeCell(app, { below, cell, pick, file }) {
  const sample = pick(editable(app));
  if (sample?.table) {
    const rows = app.model.rowsOf(sample);
    const asImported = file[app.record(sample.id).name[0]];
    const changed = asImported.findIndex((one, row) => one !== rows[row]);
    const [row, value] =
      changed >= 0 && below(2) ? [changed, asImported[changed]] : [below(rows.length), cell()];
    return {
      run: () => setCell(app.library, app.record(sample.id), { row, value: value ?? NaN }),
      apply: () => app.model.write(sample, rows.with(row, value)),
    };
  }
}

function exclude(app, { below, pick }) {
  const sample = pick(ofKind(app, "sample"));
  if (sample) {
    const row = (below(3) ? pick(sample.excluded) : undefined) ?? below(sample.cells.length);
    const excluded = !sample.excluded.includes(row);
    return {
      run: () => setExcluded(app.library, app.record(sample.id), { rows: [row], excluded }),
      apply: () => app.model.exclude(sample, row, excluded),
    };
  }
}

function changeGroups(app, { below, pick }) {
  const groups = pick(ofKind(app, "groups"));
  if (!groups) {
    return undefined;
  }
  const [rows, label, name] = [
    app.model.rowsOf(groups),
    pick([...groups.labels, null]),
    pick(LABELS),
  ];
  const row = below(rows.length);
  return label && below(2)
    ? {
        run: () => renameLabel(app.library, addressOf(app, groups), { label, name }),
        apply: () => app.model.renameLabel(groups, label, name),
      }
    : {
        run: () => setGroupCell(app.library, addressOf(app, groups), { row, label }),
        apply: () => void (groups.cells = trimmed(rows.with(row, label))),
      };
}

/** One key or paste, in the real editor and in the model's. */
function editOnce(input, modelled, { below, value, pick }) {
  const at = below(modelled.rows.length);
  const [id, values] = [editor.allIds(input)[at], draw(1 + below(3), value)];
  const move =
    id === undefined
      ? "append"
      : pick(["append", "edit", "remove", "remove", "paste", "undo", "undo"]);
  const text = values.join("\n");
  const read = () => runToEnd(editor.readText(input, text));
  modelled[move](move === "append" ? values[0] : at, move === "edit" ? values[0] : values);
  return {
    append: () => editor.typeInBox(editor.finishBox(input), String(values[0])),
    edit: () => editor.editRow(input, id, String(values[0])),
    remove: () => editor.removeRow(input, id),
    paste: () => editor.addPaste(input, { text, read: read(), place: { id, replaces: true } }),
    undo: () => editor.undoRemoval(input),
  }[move]();
}

async function openEditor(app, sample) {
  const [column] = (await loadColumns(app.library, [sample.id])).samples;
  const json = await app.drafts.read(sample.id);
  const resumed = json && runToEnd(readSampleDraft(json, column));
  const stored = app.model.rowsOf(sample).map((value, from) => ({ value, from }));
  const modelled = new EditorModel(sample.draft ?? stored, !!sample.table);
  while (sample.table && modelled.rows.length < stored.length) {
    modelled.append(null);
  }
  return { record: column.record, input: resumed?.input ?? editor.inputOfSample(column), modelled };
}

/** It is left as a draft, or saved; and a draft may outlive its save. */
async function edit(app, random) {
  const sample = random.pick(editable(app));
  if (!sample) {
    return undefined;
  }
  const { record, modelled, ...opened } = await openEditor(app, sample);
  let { input } = opened;
  for (let keys = random.below(6); keys > 0; keys--) {
    input = editOnce(input, modelled, random);
  }
  const cells = modelled.rows.map(({ value }) => value);
  expectSame(withNulls(editor.allValues(input)), cells);
  const unsaved = { name: null, input, focusedId: null, bulkId: record.bulk.id };
  await app.drafts.write(sample.id, () => sampleDraftPieces(unsaved));
  sample.draft = modelled.rows;
  const change = (old) => columnAfterEdit(old, editor.allValues(input), editor.allIds(input));
  const excluded = modelled.rows.flatMap(({ value, from }, row) =>
    sample.excluded.includes(from) && sample.cells[from] === value ? row : [],
  );
  const save = {
    run: () => editSample(app.library, record, { change }),
    apply: async () => {
      app.model.write(sample, cells, excluded);
      if (random.below(2)) {
        sample.draft = await app.drafts.write(sample.id, null);
      }
    },
  };
  return random.below(3) ? save : undefined;
}

function split(app, { below, pick }, step) {
  const groups = pick(ofKind(app, "groups"));
  if (groups) {
    const { folder, table } = groups;
    const sample = pick(ofKind(app, "sample").filter((one) => one.table === table));
    const label = below(3) ? groups.labels[0] : pick(groups.labels);
    const recipe = { kind: "group", sampleId: sample.id, groupsId: groups.id, label };
    const sources = [sample.id, groups.id];
    const derived = { kind: "sample", folder, table, sources, label, cells: [], excluded: [] };
    return {
      run: () =>
        addDerivedSamples(app.library, app.record(sample.id), [{ name: `D${step}`, recipe }]),
      apply: () => (app.model.derive(derived), app.add(derived)),
    };
  }
}

/** Once r is found right, the model keeps the app's last bits, by which a result goes stale. */
async function correlated(app, matrix, { n, r }) {
  const figures = await app.figuresOf(app.record(matrix.id));
  expectSame([figures.n, Math.abs(figures.r - r) < 1e-14 ? r : figures.r], [n, r]);
  Object.assign(matrix, { figures, used: app.model.usedNow(matrix.sources) });
}

const build = (app, sampleIds, matrixId?) =>
  buildFreshMatrix(app.library, { sampleIds, matrixId, agreed: true }, async () => undefined);

function correlate(app, { pick }) {
  const a = pick(ofKind(app, "sample"));
  const b = pick(ofKind(app, "sample").filter((one) => one !== a && one.folder === a.folder));
  const apply = () => {
    const truth = app.model.correlation([a.id, b.id]);
    const sources = app.newRecords()[0].sourceSampleIds;
    const matrix = { kind: "matrix", folder: a.folder, sources };
    expectSame(sources.toSorted(), [a.id, b.id].sort());
    app.add(matrix);
    return correlated(app, matrix, truth);
  };
  return b && { run: () => build(app, [a.id, b.id]), apply };
}

function rebuild(app, { pick }) {
  const { library, model } = app;
  const item = pick(ofKind(app, "matrix", "sample").filter((one) => model.isStale(one)));
  if (item?.kind === "sample") {
    const run = () => rebuildStaleSamples(library, [item.id]);
    return { run, apply: () => model.rebuildSamples([item.id]), hasStages: true };
  }
  const apply = () => {
    model.rebuildSamples(item.sources);
    return correlated(app, item, model.correlation(item.sources));
  };
  return item && { run: () => build(app, item.sources, item.id), apply, hasStages: true };
}

function save(app, { below, pick }, step) {
  const first = pick(ofKind(app, below(2) ? "matrix" : "sample"));
  if (first) {
    const second = pick(ofKind(app, "sample").filter((one) => one !== first));
    const sources = first.kind === "sample" && second ? [first.id, second.id] : [first.id];
    const [title, { folder }] = [`R${step}`, first];
    const result = { report: reportTitled(title), sources: sources.map((id) => app.record(id)) };
    return {
      run: () => saveResult(app.library, app.folderId(folder), result),
      apply: () =>
        app.add({ kind: "result", folder, title, sources, used: app.model.usedNow(sources) }),
    };
  }
}

function move(app, { pick }) {
  const [item, folder] = [pick(ofKind(app, "table", "sample", "matrix")), pick(FOLDERS)];
  const run = () => moveItem(app.library, app.record(item.id), app.folderId(folder));
  return item && { run, apply: () => app.model.move(item, folder) };
}

function remove(app, { pick }) {
  const item = pick([...app.model.values()]);
  const apply = () => (app.model.remove(item), app.drafts.removeOrphans());
  return item && { run: () => app.library.delete([item.id]), apply };
}

function restoreOne(app, { pick }) {
  const backup = pick(app.backups);
  const run = () => restore(app.library, backup.text);
  return backup && { run, apply: () => app.adoptRestored(backup) };
}

async function importElsewhere(app, random) {
  await app.newDevice();
  return importFile(app, random);
}

export function backUp(app) {
  return app.backUp();
}

export const OPENING = [importFile, split, correlate, save];

/** One that is listed twice is twice as likely. */
export const CHANGES = [
  ...[edit, edit, edit, edit, changeCell, changeCell, exclude, exclude, changeGroups],
  ...[typeSample, importFile, importElsewhere, split, correlate, rebuild, rebuild, save],
  ...[move, remove, backUp, backUp, restoreOne, restoreOne, restoreOne],
];
