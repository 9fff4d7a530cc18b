import { backupOf, restore } from "./library-contents";
import { MemoryStore } from "./memory-store";
import { contentOf, TableModel, trimmed } from "./table-model";
import { DraftStore } from "@/core/drafts/draft-store";
import { mayHoldItem } from "@/core/library/catalog";
import { loadColumns } from "@/core/library/columns";
import { addFolder } from "@/core/library/folders";
import { Library } from "@/core/library/library";
import { readCorrelations } from "@/core/library/matrices";
import { allItems } from "@/domain/records/folder-contents";
import { isStale, sourceIdsOf } from "@/domain/records/sources";
import { Refusal } from "@/domain/refusal";
import { alignSamples, completeValues } from "@/domain/tables/alignment";

/** Far quicker than `expect`, which runs only to show a difference. */
export function expectSame(actual, expected) {
  if (JSON.stringify(actual) !== JSON.stringify(expected)) {
    expect(actual).toEqual(expected);
  }
}

export const withNulls = (cells) => cells.map((cell) => (Number.isNaN(cell) ? null : cell));

const KIND_BY_FIELD = { groups: "table", excluded: "sample", k: "matrix", title: "result" };
const kindOf = (record) =>
  KIND_BY_FIELD[Object.keys(KIND_BY_FIELD).find((key) => key in record)] ?? "groups";
const stampOf = (record) => (record.derived ?? record).sourceFingerprint;

function pairsOf(columns) {
  try {
    const alignment = alignSamples(columns, "comparison");
    return completeValues(alignment, 0).map((x, i) => [x, completeValues(alignment, 1)[i]]);
  } catch (error) {
    if (error instanceof Refusal) {
      return null;
    }
    throw error;
  }
}

/** A real library with two folders, beside the model of what it should hold. */
export class ModelledLibrary {
  backups = [];

  async newDevice() {
    this.store = new MemoryStore();
    this.model = new TableModel();
    await this.launch();
    await addFolder(this.library, "Other");
  }

  async launch() {
    this.library = await Library.open(this.store);
    this.drafts = await DraftStore.open(this.store, (id) => mayHoldItem(this.catalog(), id));
  }

  catalog() {
    return this.library.catalog.getState();
  }

  folderId(folder) {
    return this.catalog().folders.find(({ name }) => name === folder).id;
  }

  /** A group column's record gains its table's and its folder's id. */
  records() {
    return allItems(this.catalog().contentsByFolder).flatMap((item) => [
      item,
      ...(item.groups ?? []).map((one) => ({ ...one, tableId: item.id, folderId: item.folderId })),
    ]);
  }

  record(id) {
    return this.records().find((record) => record.id === id);
  }

  newRecords() {
    return this.records().filter(({ id }) => !this.model.has(id));
  }

  /** The model learns only the ids of what has been added. */
  add(...items) {
    const added = this.newRecords();
    expectSame(
      added.map(kindOf),
      items.map(({ kind }) => kind),
    );
    items.forEach((item, i) =>
      this.model.set(added[i].id, Object.assign(item, { id: added[i].id })),
    );
  }

  async figuresOf(matrix) {
    return { n: matrix.n, r: (await readCorrelations(this.library, matrix)).values[0][1] };
  }

  /** An item as the app shows it, in the model's terms, and a sample's column. */
  async read(record) {
    const { id, title, tableId } = record;
    const kind = kindOf(record);
    const folder = this.catalog().folders.find((one) => one.id === record.folderId).name;
    const item = {
      id,
      kind,
      folder,
      title,
      table: tableId ?? undefined,
      sources: sourceIdsOf(record),
    };
    if (kind === "sample") {
      const [column] = (await loadColumns(this.library, [id])).samples;
      const [cells, label] = [trimmed(withNulls(column.cells)), record.derived?.recipe.label];
      return [{ ...item, cells, excluded: column.excluded, label }, column];
    }
    if (kind === "groups") {
      const [{ labels, codes }] = (await loadColumns(this.library, [id])).groups;
      return [{ ...item, labels, cells: trimmed(codes.map((code) => labels[code] ?? null)) }];
    }
    const figures = kind === "matrix" ? await this.figuresOf(record) : undefined;
    return [{ ...item, figures, rowCount: record.rowCount }];
  }

  /** Every item, whether it is stale, and the pairs of every two samples. */
  async expectAsModelled() {
    const [{ model }, records, columns] = [this, this.records(), []];
    const facts = (item) => [
      contentOf(item),
      item.folder,
      item.table,
      item.sources,
      item.label,
      item.rowCount,
    ];
    expectSame(records.map(({ id }) => id).sort(), [...model.keys()].sort());
    for (const record of records) {
      const [[shown, column], item] = [await this.read(record), model.get(record.id)];
      expectSame(
        [facts(shown), isStale(this.catalog().contentsByFolder, record)],
        [facts(item), model.isStale(item)],
      );
      for (const other of column ? columns.slice() : []) {
        expectSame(pairsOf([column, other]), model.pairs(item, model.get(other.record.id)));
      }
      columns.push(...(column ? [column] : []));
    }
  }

  async backUp() {
    const model = this.model.copy();
    this.records().forEach((record) => (model.get(record.id).stamp = stampOf(record)));
    this.backups.push({ model, text: await backupOf(this.library) });
  }

  /**
   * The model does not foretell which items a restore adds. Each must be one of the backup's, whole,
   * and none of the backup's may be missing afterwards. A second restore must add nothing.
   */
  async adoptRestored({ model: backup, text }) {
    const [{ model }, added] = [this, this.newRecords()];
    for (const record of added) {
      model.set(record.id, (await this.read(record))[0]);
    }
    const shape = (all, { id, folder, label, rowCount }) =>
      String([folder, label, rowCount, all.columnsOf(id).length]);
    for (const record of added) {
      const item = model.get(record.id);
      const [origin] = backup.where(
        (old) =>
          old.stamp === stampOf(record) &&
          shape(backup, old) === shape(model, item) &&
          model.standsFor(item, old, backup) &&
          model.hasSourcesOf(item, old, backup),
      );
      expectSame(origin ? null : { notInBackup: item }, null);
      item.used = origin.used;
    }
    const isMissing = (old) =>
      model.where((item) => model.standsFor(item, old, backup)).length === 0;
    expectSame(backup.where(isMissing), []);
    expectSame((await restore(this.library, text)).added, 0);
  }
}
