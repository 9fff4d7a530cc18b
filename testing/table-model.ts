// What a library should hold, in the plainest terms, with none of the app's code. An item has a
// kind, a folder and perhaps a table. A column's cells go by row, with null for a blank. What is
// computed has its sources' ids, and in `used` their whole content at the time.

/** The app must refuse this change too. */
export class Impossible extends Error {}

function demand(condition) {
  if (!condition) {
    throw new Impossible();
  }
}

export function trimmed(cells) {
  return cells.slice(0, cells.findLastIndex((cell) => cell !== null) + 1);
}

export const contentOf = ({ cells, excluded, labels, figures, title }) =>
  JSON.stringify([cells, excluded, labels, figures, title]);

const inUse = ({ cells, excluded }) => cells.map((x, row) => (excluded.includes(row) ? null : x));
const count = (cells) => cells.filter((cell) => cell !== null).length;

export class TableModel extends Map {
  copy() {
    return new TableModel(JSON.parse(JSON.stringify([...this])));
  }

  where(isWanted) {
    return [...this.values()].filter(isWanted);
  }

  columnsOf(tableId) {
    return this.where(({ table }) => table === tableId);
  }

  /** With all the rows of its table. */
  rowsOf({ cells, table }) {
    const length = table ? this.get(table).rowCount : cells.length;
    return Array.from({ length }, (_, row) => cells[row] ?? null);
  }

  usedNow(sources) {
    return sources.map((id) => contentOf(this.get(id)));
  }

  isStale({ sources, used }) {
    return sources.some((id, i) => {
      const source = this.get(id);
      return !source || contentOf(source) !== used[i] || this.isStale(source);
    });
  }

  /** A value stays excluded only while it is the one that was excluded. */
  write(sample, cells, excluded = sample.excluded.filter((i) => cells[i] === sample.cells[i])) {
    demand(count(inUse({ cells, excluded })) >= 2);
    if (
      JSON.stringify([cells, excluded]) !== JSON.stringify([this.rowsOf(sample), sample.excluded])
    ) {
      sample.draft = undefined;
    }
    Object.assign(sample, { cells: trimmed(cells), excluded });
    const table = this.get(sample.table) ?? {};
    table.rowCount = Math.max(table.rowCount, sample.cells.length);
  }

  exclude(sample, row, isExcluded) {
    const excluded = sample.cells.flatMap((cell, at) =>
      cell !== null && (at === row ? isExcluded : sample.excluded.includes(at)) ? at : [],
    );
    demand(count(sample.cells) - excluded.length >= 2);
    sample.excluded = excluded;
  }

  renameLabel(groups, old, name) {
    const renamed = (label) => (label === old ? name : label);
    const merges = name !== old && groups.labels.includes(name);
    const labels = merges ? groups.labels.filter((one) => one !== old) : groups.labels.map(renamed);
    demand(labels.length >= 2);
    Object.assign(groups, { labels, cells: groups.cells.map(renamed) });
    for (const sample of this.where(({ label, sources }) => label && sources[1] === groups.id)) {
      sample.label = renamed(sample.label);
    }
  }

  /** Computes a sample that was split off by a group. */
  derive(derived) {
    const [sample, groups] = derived.sources.map((id) => this.get(id));
    demand([sample, groups].every((source) => source?.table === derived.table));
    this.write(
      derived,
      inUse(sample).map((cell, row) => (groups.cells[row] === derived.label ? cell : null)),
    );
    derived.used = this.usedNow(derived.sources);
  }

  rebuildSamples(ids) {
    for (const sample of ids.map((id) => this.get(id))) {
      if (sample?.label && this.isStale(sample)) {
        this.rebuildSamples(sample.sources);
        this.derive(sample);
      }
    }
  }

  /** The values that go together, or null if these two cannot be paired. */
  pairs(a, b) {
    const areOtherGroups =
      a.label && b.label && a.sources[1] === b.sources[1] && a.label !== b.label;
    const byRow = a.table && a.table === b.table && !areOtherGroups;
    const [x, y] = [a, b].map((one) => inUse(one).filter((_, i) => byRow || one.cells[i] !== null));
    const pairs = x.map((cell, i) => [cell, y[i] ?? null]).filter((pair) => count(pair) === 2);
    return (byRow || x.length === y.length) && pairs.length >= 2 ? pairs : null;
  }

  /** The values are small whole numbers, so the sums are exact. */
  correlation(ids) {
    demand(ids.every((id) => this.has(id)));
    const pairs = this.pairs(...ids.map((id) => this.get(id))) ?? [];
    const sum = (term) => pairs.reduce((total, pair) => total + term(pair), 0);
    const spread = (i, j) =>
      pairs.length * sum((p) => p[i] * p[j]) - sum((p) => p[i]) * sum((p) => p[j]);
    demand(pairs.length >= 3 && spread(0, 0) > 0 && spread(1, 1) > 0);
    return { n: pairs.length, r: spread(0, 1) / Math.sqrt(spread(0, 0) * spread(1, 1)) };
  }

  remove({ id, table }) {
    [id, ...this.columnsOf(id).map((column) => column.id)].forEach((one) => this.delete(one));
    if (this.has(table) && !this.columnsOf(table).some(({ kind }) => kind === "sample")) {
      this.remove(this.get(table));
    }
  }

  move(item, folder) {
    const from = item.folder;
    if (from !== folder) {
      item.folder = folder;
      this.where(
        ({ id, table, sources }) =>
          table === item.id || id === item.table || sources.includes(item.id),
      ).forEach((other) => other.folder === from && this.move(other, folder));
    }
  }

  /** Whether `item` holds all that the backup's `old` does, in a table and on sources that do too. */
  standsFor(item, old, backup) {
    if (
      item?.kind !== old.kind ||
      contentOf(item) !== contentOf(old) ||
      !item.table !== !old.table
    ) {
      return false;
    }
    if (old.kind === "table" || old.table) {
      const here = this.columnsOf(item.table ?? item.id).map(contentOf);
      return backup.columnsOf(old.table ?? old.id).every((one) => here.includes(contentOf(one)));
    }
    return this.hasSourcesOf(item, old, backup);
  }

  hasSourcesOf({ sources }, old, backup) {
    const inOneTable = (model, [a, b]) =>
      !!model.get(a)?.table && model.get(a).table === model.get(b)?.table;
    return (
      sources.length === old.sources.length &&
      old.sources.every((id, i) =>
        backup.has(id)
          ? this.standsFor(this.get(sources[i]), backup.get(id), backup)
          : sources[i] === id,
      ) &&
      (!old.sources.every((id) => backup.has(id)) ||
        inOneTable(this, sources) === inOneTable(backup, old.sources))
    );
  }
}

/** A sample's editor. `from` is the stored row that a value came from. */
export class EditorModel {
  undos = [];

  constructor(rows, inTable) {
    this.rows = rows.map((row) => ({ ...row }));
    this.inTable = inTable;
  }

  append(value) {
    this.rows.push({ value, from: this.inTable ? this.rows.length : null });
  }

  edit(at, value) {
    this.rows[at].value = value;
  }

  remove(at) {
    const [row, above, { value }] = [this.rows[at], this.rows[at - 1], this.rows[at]];
    if (!this.inTable) {
      this.rows.splice(at, 1);
      this.undos.push(() => this.rows.splice(this.rows.indexOf(above) + 1, 0, row));
    } else if (value !== null) {
      row.value = null;
      this.undos.push(() => this.edit(at, value));
    }
  }

  /** Over a row: down the column in a table, and pushing the later values down in a lone sample. */
  paste(at, values) {
    if (!this.inTable) {
      this.edit(at, values[0]);
      this.rows.splice(at + 1, 0, ...values.slice(1).map((value) => ({ value, from: null })));
      return;
    }
    const old = this.rows.map(({ value }) => value);
    values.forEach((x, i) => (at + i < old.length ? this.edit(at + i, x) : this.append(x)));
    const { length } = this.rows;
    this.undos.push(() => {
      values.forEach((_, i) => this.edit(at + i, old[at + i] ?? null));
      this.rows.length = this.rows.length === length ? old.length : this.rows.length;
    });
  }

  undo() {
    this.undos.pop()?.();
  }
}
