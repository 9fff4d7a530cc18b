import * as fc from "fast-check";

import { assertProperty } from "@/testing/assertions";
import released from "@/testing/fixtures/drafts-1.1.0.json";
import { MemoryStore } from "@/testing/memory-store";

import { DraftStore, NEW_SAMPLE } from "./draft-store";

const open = (store) => DraftStore.open(store, (id) => id === "kept");
const piecesOf = (texts) => () => [
  "[",
  ...texts.map((text, i) => (i ? "," : "") + JSON.stringify(text)),
  "]",
];

test("a kill at any write leaves the older draft or the newer, whole", () => {
  const texts = fc.array(
    fc.constantFrom("a", "b".repeat(3000), "c".repeat(3000), "😀".repeat(300_000)),
    { maxLength: 3 },
  );
  return assertProperty(
    fc.asyncProperty(texts, texts, fc.nat(6), async (older, newer, after) => {
      const store = new MemoryStore();
      const drafts = await open(store);
      await drafts.write(NEW_SAMPLE, piecesOf(older));
      store.fault = { after, lasting: true };
      const failed = await drafts.write(NEW_SAMPLE, piecesOf(newer)).catch(() => true);
      store.fault = null;
      const reopened = await open(store);
      expect(failed ? [older, newer] : [newer]).toContainEqual(await reopened.read(NEW_SAMPLE));
      await reopened.write(NEW_SAMPLE, null);
      expect(store.data.size).toBe(0);
    }),
    40,
  );
});

test("a piece that has not changed is not written again", async () => {
  const store = new MemoryStore();
  const drafts = await open(store);
  await drafts.write("kept", piecesOf(["x".repeat(5000), "1"]));
  const writes = jest.spyOn(store, "set");
  await drafts.write("kept", piecesOf(["x".repeat(5000), "12"]));
  expect(writes.mock.calls.map(([key]) => key)).toEqual(["draft:kept"]);
});

test.each([0, 1, 2, 3])(
  "a shared draft opens whole if its move stops at write %i",
  async (after) => {
    const store = MemoryStore.holding(released);
    const drafts = await open(store);
    const whole = { rows: Array(600).fill(1.5), text: "7", name: "Lab" };
    store.fault = { after, lasting: true };
    await drafts.moveSharedTo("kept");
    expect(await drafts.read(drafts.ownerIn("kept", NEW_SAMPLE))).toMatchObject(whole);
    store.fault = null;
    const reopened = await open(store);
    await reopened.moveSharedTo("kept");
    expect(await reopened.read(reopened.ownerIn("kept", NEW_SAMPLE))).toMatchObject(whole);
    expect(reopened.has(reopened.ownerIn("other", NEW_SAMPLE))).toBe(false);
  },
);

test("the draft of a deleted item goes at the next launch", async () => {
  const store = new MemoryStore();
  const drafts = await open(store);
  await drafts.write("kept", piecesOf([]));
  await drafts.write("gone", piecesOf(["x".repeat(5000)]));
  await open(store);
  expect([...store.data.keys()]).toEqual(["draft:kept"]);
});

test("one changed character is harmless or reported", async () => {
  const store = new MemoryStore();
  const texts = ["12.5", "7".repeat(2100), "3"];
  await (await open(store)).write("kept", piecesOf(texts));
  for (const [key, text] of store.data) {
    for (let at = 0; at < 170; at++) {
      for (const character of '8x",]} \\') {
        const changed = MemoryStore.holding(store.data);
        changed.data.set(key, text.slice(0, at) + character + text.slice(at + 1));
        const found = await (await open(changed)).read("kept").catch(() => "reported");
        expect([texts, "reported"]).toContainEqual(found);
      }
    }
  }
});
