import * as fc from "fast-check";

import { runToEnd } from "@/math";
import { assertProperty } from "@/testing/assertions";

import { inputStatus, showRunningMean } from "./input-status";
import { readSampleDraft, sampleDraftPieces } from "./sample-draft";
import {
  addPaste,
  allIds,
  allValues,
  answerQuestion,
  editRow,
  finishBox,
  inputOf,
  inputOfSample,
  readText,
  removeAllRows,
  removeRow,
  typeInBox,
  undoRemoval,
} from "./sample-input";
import { tallyRows } from "./tally";

const typed = (text, values = []) => typeInBox(inputOf(values), text);
const pasted = (input, text, place = null) =>
  addPaste(input, { text, read: runToEnd(readText(input, text)), place });
const statusOf = (input, focusedId = null) => inputStatus(input, tallyRows(input.rows), focusedId);

test("an invalid token is found by row, and blocks saving", () => {
  expect(statusOf(typed("1, 2, x, 4"))).toMatchObject({
    tally: { n: 3, min: 1, max: 4 },
    errorRows: [2],
    canSave: false,
  });
  expect(statusOf(typed("1 2 1e200")).errorRows).toEqual([2]);
});

test("a value that is still being typed is no error, but cannot be saved", () => {
  expect(statusOf(typed("-", [1, 2]))).toMatchObject({ errorRows: [], canSave: false });
  const left = finishBox(typed("-", [1, 2]));
  expect(statusOf(left).errorRows).toEqual([2]);
  expect(statusOf(left, 2).errorRows).toEqual([]);
});

test("the running mean shows no rounding noise", () => {
  expect(showRunningMean(tallyRows([-0.1, -0.2, 0.3]), 3)).toBe("n\u00a03 · mean\u00a00.000");
});

test("one decimal-comma value is not split, beside others or at Next", () => {
  expect(statusOf(typed("36,7", [35, 36])).canSave).toBe(false);
  expect(allValues(answerQuestion(typed("36,7", [35, 36]), "Decimal commas"))).toEqual([
    35, 36, 36.7,
  ]);
  expect(finishBox(typed("36,7")).open.read.question).not.toBeNull();
});

test("an answer governs a later value, but not a later paste", () => {
  const answered = finishBox(answerQuestion(typed("1,5\n2,5"), "Decimal commas"));
  expect(allValues(typeInBox(answered, "1,201"))).toEqual([1.5, 2.5, 1.201]);
  expect(statusOf(pasted(answered, "1,250\n1,310\n1,275")).canSave).toBe(false);
});

test("changing a row keeps what is in the box", () => {
  expect(allValues(editRow(typed("3 x 5", [1, 2]), 3, "0,4"))).toEqual([1, 2, 3, 0.4, 5]);
  expect(removeRow(typed("3,5", [1, 2]), 0)).toMatchObject({
    rows: [2],
    open: { text: "3,5" },
  });
});

test("a paste is never run together with the value in the box", () => {
  expect(allValues(pasted(typed("3.4"), "5\n6"))).toEqual([3.4, 5, 6]);
  expect(allValues(typeInBox(pasted(typed("12"), "13"), "1"))).toEqual([12, 13, 1]);
  expect(typeInBox(pasted(inputOf([]), "1,5 2,5"), "1,5 2,53").open.text).toBe("1,5 2,5\n3");
});

test.each(["1.5;20.5\n2.5;30.5\n3.5;40.5", "1.5,2.5\n3.5,4.5\n5.5,6.5"])(
  "%p is asked about as columns",
  (text) => {
    expect(typed(text).open.read.isTable).toBe(true);
  },
);

test("a long paste moves to the list, after its answer if it needs one", () => {
  expect(pasted(inputOf([]), "1.5\n".repeat(100_000)).rows).toHaveLength(100_000);
  const waiting = pasted(inputOf([]), "0,5 , ".repeat(60_000));
  expect(waiting.rows).toEqual([]);
  expect(answerQuestion(waiting, "Commas separate values").refusal).toMatch("100,000");
  expect(answerQuestion(waiting, "Decimal commas").rows).toHaveLength(60_000);
});

test("typing past the box's capacity cuts no number in two", () => {
  let input = typed("1 ".repeat(999));
  for (const key of "12345.5 7") {
    input = typeInBox(input, input.open.text + key);
  }
  expect(allValues(input).slice(-3)).toEqual([1, 12345.5, 7]);
});

test.each(["1\n", "1,", "1,5\n"])("too many of %p are refused, and nothing is lost", (unit) => {
  const refused = pasted(typed("1 2"), unit.repeat(100_001));
  expect(refused.refusal).toMatch("100,000");
  expect(allValues(refused)).toEqual([1, 2]);
});

const value = fc.oneof(fc.integer({ min: 1, max: 99 }), fc.constantFrom(-0, 0.1, 1e-300));

test("stored values keep their ids and order, and undoing every removal gives each back", () => {
  const move = fc.tuple(fc.constantFrom("type", "paste", "remove", "clear", "undo"), fc.nat(9));
  assertProperty(
    fc.property(fc.array(value), fc.array(move, { maxLength: 30 }), (first, moves) => {
      let input = inputOf(first);
      for (const [kind, at] of moves) {
        const id = input.ids[at] ?? null;
        input = {
          type: () => finishBox(typeInBox(input, "700")),
          paste: () => pasted(input, "700", { id, replaces: false }),
          remove: () => removeRow(input, id),
          clear: () => removeAllRows(input),
          undo: () => undoRemoval(input),
        }[kind]();
      }
      while (input.removals.length > 0) {
        input = undoRemoval(input);
      }
      const ids = allIds(input);
      const added = moves.filter(([kind]) => kind === "type" || kind === "paste").length;
      expect(new Set(ids).size).toBe(first.length + added);
      expect(ids.filter((id) => id < first.length)).toEqual([...first.keys()]);
      expect(allValues(input)).toEqual(ids.map((id) => first[id] ?? 700));
    }),
  );
});

test("a paste over a row corrects that row, and an empty one leaves it", () => {
  const over = (text) => pasted(inputOf([1, 2, 3]), text, { id: 1, replaces: true });
  expect(over("7\n8")).toMatchObject({ rows: [1, 7, 8, 3], ids: [0, 1, 3, 2] });
  expect(over(" ")).toMatchObject({ rows: [1, 2, 3], ids: [0, 1, 2] });
});

test("the row at which a paste waits for its answer cannot be removed", () => {
  const waiting = pasted(inputOf([1, 2, 3]), "1,5\n2,5", { id: 1, replaces: true });
  const refused = removeRow(waiting, 1);
  expect(refused.refusal).toMatch("Answer the question first");
  expect(allValues(answerQuestion(refused, "Decimal commas"))).toEqual([1, 1.5, 2.5, 3]);
});

test("a draft gives back the rows, their marks and the text that waits for an answer", () => {
  const text = fc.constantFrom("", "-", "1 2 x", "1,5\n2,5", "1,5\n".repeat(600));
  assertProperty(
    fc.property(fc.array(value, { minLength: 1 }), fc.string(), text, (values, typo, open) => {
      const edited = editRow(inputOf(Array(300).fill(values).flat()), 0, typo);
      const input = open === "" ? edited : pasted(edited, open);
      const draft = { name: typo, input, focusedId: 0, bulkId: null };
      const json = JSON.parse([...sampleDraftPieces(draft)].join(""));
      expect(runToEnd(readSampleDraft(json))).toEqual(draft);
    }),
    40,
  );
});

test("each draft of a long list follows the edit before it, wherever that falls", () => {
  const step = fc.tuple(fc.nat(4100), fc.constantFrom("7", "-0", "x", "remove"));
  assertProperty(
    fc.property(fc.array(step, { minLength: 2, maxLength: 6 }), (steps) => {
      let input = inputOf(Array.from({ length: 6100 }, (_, i) => i));
      for (const [at, text] of steps) {
        input = text === "remove" ? removeRow(input, at) : editRow(input, at, text);
        const json = JSON.parse([...sampleDraftPieces({ name: null, input })].join(""));
        expect(runToEnd(readSampleDraft(json)).input).toEqual({ ...input, removals: [] });
      }
    }),
    10,
  );
});

test("a draft stays when a restore mends its sample, and goes when that is saved", () => {
  const column = (id) => ({ record: { tableId: "t", n: 2, bulk: { id } }, cells: [1, NaN, 3] });
  const input = editRow(inputOfSample(column("first")), 0, "5");
  const json = JSON.parse([...sampleDraftPieces({ name: null, input, bulkId: "first" })].join(""));
  expect(allValues(runToEnd(readSampleDraft(json, column("first-2"))).input)).toEqual([5, NaN, 3]);
  expect(runToEnd(readSampleDraft(json, column("second")))).toBeNull();
});
