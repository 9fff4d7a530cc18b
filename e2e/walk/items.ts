/** The store, read without the app's code. */

export interface Item {
  readonly id: string;
  readonly kind: "folder" | "table" | "sample" | "groups" | "matrix";
  readonly name: string;
  readonly folderId?: string;
  readonly tableId?: string;
  /** As the grid speaks them: "12", "12, excluded", "blank" or a label. The last is no blank. */
  readonly cells: readonly string[];
  /** Its entry in the index, with a group column's labels. */
  readonly record: any;
}

export type Items = Readonly<Record<string, Item>>;

export const BLANK = "blank";
export const EXCLUDED = ", excluded";

export const cellAt = ({ cells }: Item, row: number) => cells[row] ?? BLANK;

/** NaN for a blank or an excluded value. */
export const usedAt = (item: Item, row: number) => Number(cellAt(item, row));

export function trimmed(cells: readonly string[]): string[] {
  return Array.from(cells, (cell) => cell ?? BLANK).slice(
    0,
    cells.findLastIndex((cell) => (cell ?? BLANK) !== BLANK) + 1,
  );
}

/** What a field's text would be as a cell. */
export function cellOfText(text: string, isExcluded = false): string {
  const number = Number(text.replace("−", "-").replace(",", "."));
  return text.trim() === "" ? BLANK : number + (isExcluded ? EXCLUDED : "");
}

/** In the active folder. */
export function named(items: Items, kind: Item["kind"], name: string): Item | undefined {
  return Object.values(items).find(
    (item) =>
      item.kind === kind &&
      item.name === name &&
      (kind === "folder" || items[item.folderId].record.isActive),
  );
}

export function columnOf(items: Items, tableName: string, name: string): Item | undefined {
  const table = named(items, "table", tableName);
  const found = Object.values(items).filter(
    (item) => table && item.tableId === table.id && item.name === name,
  );
  return found.length === 1 ? found[0] : undefined;
}

export function readItems(store: Record<string, string>): Items {
  const listed = (index) =>
    Object.keys(store).flatMap((key) => (key.startsWith(index) ? JSON.parse(store[key]) : []));
  const bulk = (ref) =>
    Array.from({ length: ref?.parts ?? 0 }, (_, i) =>
      JSON.parse(store[`bulk:${ref.id}:${i}`]),
    ).flat();
  const item = (kind, record, cells = []): Item => {
    const { id, name, folderId, tableId } = record;
    return { id, kind, name, folderId, tableId, cells: trimmed(cells), record };
  };
  const sample = (record) => {
    const cells = bulk(record.bulk).map(
      (x, i) => x + (record.excluded.includes(i) ? EXCLUDED : ""),
    );
    const gaps = bulk(record.gaps);
    for (let i = 0; i < gaps.length; i += 2) {
      cells.splice(gaps[i], 0, ...Array(gaps[i + 1]).fill(BLANK));
    }
    return item("sample", record, cells);
  };
  const groupsOf = ({ id: tableId, folderId, groups }) =>
    groups.map((record) => {
      const [{ labels }, ...codes] = bulk(record.bulk);
      const cells = codes.map((code) => labels[code]);
      return item("groups", { ...record, tableId, folderId, labels }, cells);
    });
  const all = [
    ...listed("folders").map((record) => item("folder", record)),
    ...listed("tables:").flatMap((record) => [item("table", record), ...groupsOf(record)]),
    ...listed("samples:").map(sample),
    ...listed("matrices:").map((record) => item("matrix", record)),
  ];
  return Object.fromEntries(all.map((one) => [one.id, one]));
}
