import { Library } from "@/core/library/library";
import { bulkRefsOf, allItems, contentRecordsOf } from "@/domain/records/folder-contents";
import { everything } from "@/testing/library-contents";
import { MemoryStore } from "@/testing/memory-store";
import { richStore } from "@/testing/rich-store";

import { bulkKeys, isBulkKey } from "./bulk";
import { parseAny } from "./content";
import { openCopy } from "./index-copy";

/** A digit stays a digit and a letter a letter, which is the damage that is hardest to see. */
function changedAt(text, at) {
  const other =
    { 9: "1", z: "a", Z: "A" }[text[at]] ?? String.fromCharCode(text.charCodeAt(at) + 1);
  return text.slice(0, at) + other + text.slice(at + 1);
}

/** A short text, such as a list of numbers, is changed at every place, and in several ways. */
function damagedTexts(text) {
  const [step, others] = text.length < 100 ? [1, [..."0-.e, "]] : [7, []];
  return Array.from({ length: Math.ceil(text.length / step) }, (_, i) => i * step).flatMap((at) => [
    changedAt(text, at),
    ...others.map((other) => text.slice(0, at) + other + text.slice(at + 1)),
  ]);
}

let rich;
beforeAll(async () => {
  rich = await richStore();
});

test("a changed character of bulk is an error, or leaves the content as it was", async () => {
  const store = MemoryStore.holding(rich);
  const library = await Library.open(store);
  const untried = new Set([...rich.keys()].filter(isBulkKey));
  for (const record of allItems(library.catalog.getState().contentsByFolder).flatMap(
    contentRecordsOf,
  )) {
    const read = () => library.read(record, parseAny).catch(({ message }) => message);
    const allowed = [
      await read(),
      "Some stored data could not be read. It has been left as it is.",
    ];
    expect(allowed[0]).not.toBe(allowed[1]);
    for (const key of bulkRefsOf(record).flatMap(bulkKeys)) {
      const text = rich.get(key);
      const outcomes = new Set();
      for (const damaged of damagedTexts(text)) {
        store.data.set(key, damaged);
        outcomes.add(await read());
      }
      expect(allowed).toEqual(expect.arrayContaining([...outcomes]));
      store.data.set(key, text);
      untried.delete(key);
    }
  }
  expect([...untried]).toEqual([]);
}, 30_000);

test("any changed character of a copy is seen, or leaves its content and format as they were", () => {
  for (const [, text] of [...rich].filter(([key]) => key.startsWith("copy:"))) {
    const opened = Array.from({ length: text.length }, (_, at) => openCopy(changedAt(text, at)));
    opened.filter(Boolean).forEach((copy) => expect(copy).toEqual(openCopy(text)));
  }
});

test("a launch mends a changed character in any index or copy, and loses nothing", async () => {
  const whole = await everything(await Library.open(MemoryStore.holding(rich)));
  const parsed = (data) =>
    Object.fromEntries(
      [...data].map(([key, text]) => [key, JSON.parse(openCopy(text)?.json ?? text)]),
    );
  for (const [key, text] of [...rich].filter(([one]) => !isBulkKey(one))) {
    for (let at = 0; at < text.length; at += at < 10 ? 10 : 331) {
      const store = MemoryStore.holding(new Map(rich).set(key, changedAt(text, at)));
      expect(await everything(await Library.open(store))).toEqual(whole);
      expect(parsed(store.data)).toEqual(parsed(rich));
    }
  }
}, 30_000);

test.each(["1", "2", "4", "9", "x", ""])("a format key that reads %j is mended", async (text) => {
  const store = MemoryStore.holding(new Map(rich).set("format", text));
  expect((await Library.open(store)).notes).toEqual([]);
  expect(store.data).toEqual(rich);
});
