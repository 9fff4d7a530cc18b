/** What each tap may do to the items that are stored. Any other change is a fault. */
import type { Scene, Tap } from "./in-page";
import {
  BLANK,
  cellAt,
  cellOfText,
  columnOf,
  EXCLUDED,
  type Item,
  type Items,
  named,
  trimmed,
} from "./items";

export interface Change {
  /** `after` is undefined for an item that has gone. */
  readonly explains: (before: Item, after: Item | undefined, now: Items) => boolean;
  /** If it has this, it must come true, unless the app refuses it. */
  readonly isMade?: (now: Items) => boolean;
}

export const factsOf = (item?: Item) =>
  item && JSON.stringify([item.name, item.folderId, item.tableId, trimmed(item.cells)]);

const same = (a?: Item, b?: Item) => factsOf(a) === factsOf(b);
const typed = ({ controls }: Scene, label: RegExp) =>
  controls.find(({ role, name }) => role === "field" && label.test(name))?.value ?? "";
const typedName = (tap: Tap) => typed(tap, /^Name$/).trim();
const quotedIn = (title: string) => /“(.*)”/s.exec(title)?.[1];

function becomes(item: Item, facts: Partial<Item>): Change {
  const wanted = { ...item, ...facts };
  return {
    explains: ({ id }, after) => id === item.id && same(after, wanted),
    isMade: (now) => same(now[item.id], wanted),
  };
}

function withCell(item: Item, row: number, cell: string): Change {
  return becomes(item, { cells: Object.assign([...item.cells], { [row]: cell }) });
}

function exclusion(item: Item, row: number, verb: string): Change {
  const value = cellAt(item, row).replace(EXCLUDED, "");
  return withCell(item, row, value + (verb === "Exclude" ? EXCLUDED : ""));
}

/** On the analysis, or in its list of values. */
function valuesChange({ name }: Tap, item: Item): Change {
  const [, verb, row] = /^(Exclude|Include) (?:row|value) (\d+)$/.exec(name) ?? [];
  const included = ({ cells }: Item) => cells.map((cell) => cell.replace(EXCLUDED, ""));
  if (verb) {
    return exclusion(item, Number(row) - 1, verb);
  }
  if (name === "Include again") {
    return becomes(item, { cells: included(item) });
  }
  const excludesMore = (after: Item) =>
    same(item, { ...after, cells: item.cells }) &&
    String(included(after)) === String(included(item)) &&
    item.cells.every((cell, i) => after.cells[i].startsWith(cell));
  return { explains: ({ id }, after) => id === item.id && after && excludesMore(after) };
}

function cellChange(tap: Tap, item: Item, row: number): Change | undefined {
  if (item.kind === "groups") {
    const label = tap.role === "radio" ? tap.name : tap.name === "Clear" && BLANK;
    return label ? withCell(item, row, label) : undefined;
  }
  if (/^(Ex|In)clude$/.test(tap.name)) {
    return exclusion(item, row, tap.name);
  }
  const cell = cellOfText(typed(tap, /^Value/));
  const isKept = cellAt(item, row) === cell + EXCLUDED;
  return /^(Save|Next)$/.test(tap.name) && !isKept ? withCell(item, row, cell) : undefined;
}

/** A label's rows get the new name, and a sample that was split off by it may follow. */
function labelChange(tap: Tap, groups: Item): Change {
  const [old, name] = [quotedIn(tap.sheet), typedName(tap)];
  const label =
    groups.record.labels.find((one) => one !== old && one.toLowerCase() === name.toLowerCase()) ??
    name;
  const { explains, isMade } = becomes(groups, {
    cells: groups.cells.map((cell) => (cell === old ? label : cell)),
  });
  const follows = (before: Item, after?: Item) =>
    before.record.derived?.recipe.groupsId === groups.id &&
    after?.name.includes(`${label})`) &&
    same(before, { ...after, name: before.name });
  return { explains: (...both) => explains(...both) || follows(both[0], both[1]), isMade };
}

/** Whether the rows that the editor has drawn are those of this sample. */
export function hasEditorRows({ controls }: Scene, sample: Item): boolean {
  return controls.every(({ name, value, isStruck }) => {
    const row = Number(/^(?:Row|Value) (\d+)$/.exec(name)?.[1]) - 1;
    return Number.isNaN(row) || cellAt(sample, row) === cellOfText(value, isStruck);
  });
}

function editorSave(tap: Tap, edited?: Item): Change {
  const fits = (item?: Item) => item?.name === typedName(tap) && hasEditorRows(tap, item);
  return {
    explains: ({ id }, after) => id === edited?.id && fits(after),
    isMade: (now) => fits(edited ? now[edited.id] : named(now, "sample", typedName(tap))),
  };
}

function move(tap: Tap, moved: Item, items: Items): Change {
  const folderId = named(items, "folder", tap.name.slice("Move to ".length)).id;
  const unnumbered = (name) => name.replace(/( \(\d+\))+$/, "");
  return {
    explains: (before, after) =>
      after?.folderId === folderId &&
      unnumbered(after.name) === unnumbered(before.name) &&
      same(before, { ...after, name: before.name, folderId: before.folderId }),
    isMade: (now) => now[moved.id]?.folderId === folderId,
  };
}

/** What the sheet names goes, with all that it holds. A table goes with its last sample. */
function deletion({ sheet, text }: Tap, subject?: Item): Change {
  const isOne = subject && quotedIn(sheet) === subject.name;
  return {
    explains: ({ id, kind, name, folderId, tableId }, after, now) =>
      !after &&
      ((isOne ? id === subject.id : text.includes(name)) ||
        [folderId, tableId].some((owner) => owner && !now[owner]) ||
        (kind === "table" && !Object.values(now).some((item) => item.tableId === id))),
    isMade: isOne ? (now) => !now[subject.id] : undefined,
  };
}

/** The model works out for itself what the new cells must be. */
const REBUILD: Change = {
  explains: (before, after) =>
    after?.record.derived && same(before, { ...after, cells: before.cells }),
};

function cellOfSheet({ title, sheet }: Tap, items: Items): [Item | undefined, number] {
  const [, name, row] = /^(.*), row ([\d,]+)$/s.exec(sheet) ?? [];
  return [name && columnOf(items, title, name), Number(row?.replace(",", "")) - 1];
}

/** Of an analysis, or of its list of values. */
export function sampleShown({ title, text }: Scene, items: Items): Item | undefined {
  const name = title === "Values" ? /^(.*) · [\d,]+ values/m.exec(text)?.[1] : title;
  return named(items, "sample", name);
}

/** The item that this tap opens a sheet or an editor on, which may not name it again. */
export function subjectOf(tap: Tap, items: Items): Item | undefined {
  const [, table, name] = /^(?:Actions for|Resume editing) (table )?(.*)$/s.exec(tap.name) ?? [];
  const listed = { Samples: "sample", Factors: "matrix", Folders: "folder" }[tap.title];
  const groups = /^Column (.*), Groups$/s.exec(tap.name)?.[1];
  const edited = /^Edit (sample|matrix)$/.exec(tap.name)?.[1] as Item["kind"];
  return (
    (name && named(items, table ? "table" : listed, name)) ||
    (groups && columnOf(items, tap.title, groups)) ||
    (edited && named(items, edited, tap.title)) ||
    cellOfSheet(tap, items)[0]
  );
}

export function changeOf(tap: Tap, items: Items, subject?: Item): Change | undefined {
  const [column, row] = cellOfSheet(tap, items);
  const sample = sampleShown(tap, items);
  const rules: [RegExp, () => Change | undefined][] = [
    [/> Rebuild[^>]*$/, () => REBUILD],
    [/, row [\d,]+ > /, () => column && cellChange(tap, column, row)],
    [/> (Ex|In)clude /, () => sample && valuesChange(tap, sample)],
    [/^Rename “.*> (Save|Merge)$/, () => labelChange(tap, subject)],
    [/^(Rename|Edit matrix) > Save/, () => becomes(subject, { name: typedName(tap) })],
    [/^Edit sample > Save$/, () => editorSave(tap, subject)],
    [/^New sample > Save$/, () => editorSave(tap)],
    [/^Move to another folder > Move to /, () => move(tap, subject, items)],
    [/^Delete .*> Delete$/, () => deletion(tap, subject)],
  ];
  return rules.find(([way]) => way.test(`${tap.sheet || tap.title} > ${tap.name}`))?.[1]();
}
