import { useMemo, useState } from "react";
import { useStore } from "zustand";
import { createStore, type StoreApi } from "zustand/vanilla";

import { pacer, runPaced } from "@/core/pacing";
import { type TextClipboard, useServices } from "@/core/state/services";
import { messageForUser, Refusal } from "@/domain/refusal";
import { rowText } from "@/domain/sample-input/rows";
import {
  addPaste,
  answerQuestion,
  BOX_CAPACITY,
  boxRows,
  discardOpenText,
  editRow,
  finishBox,
  type Place,
  readText,
  readyForPaste,
  removeRows,
  type SampleInput,
  settle,
  typeInBox,
  undoRemoval,
} from "@/domain/sample-input/sample-input";
import type { Paste } from "@/shared/keypad/caret";
import { type AroundCaret, BACKSPACE } from "@/shared/keypad/keypad-keys";

const CUT_SHORT = "That text is too long for the field, so none of it was added. Tap Paste.";

export interface InputActions {
  readonly type: (text: string) => void;
  /** The text that a keypad key works on. After a list of values, a digit starts a new one. */
  readonly textForKey: (text: AroundCaret, key: string) => AroundCaret;
  readonly next: () => void;
  readonly answer: (label: string | null) => void;
  readonly discardOpenText: () => void;
  readonly edit: (row: number, text: string) => void;
  readonly remove: (row: number) => void;
  readonly clear: () => void;
  readonly undo: () => void;
  readonly pasteClipboard: () => void;
  readonly pasteInBox: (paste: Paste) => void;
  readonly pasteInRow: (row: number, paste: Paste) => void;
}

interface InputState {
  readonly input: SampleInput;
  /** The share of a paste that has been read, while that goes on. */
  readonly progress: number | null;
}

type InputStore = StoreApi<InputState>;
type Change = (input: SampleInput) => SampleInput;

function apply(store: InputStore, change: Change): void {
  store.setState(({ input }) => ({ input: change(input) }));
}

/** The whole of a paste. What a field cut short is taken from the clipboard, if it is still there. */
async function wholeText({ text, cutShort }: Paste, clipboard: TextClipboard): Promise<string> {
  if (!cutShort) {
    return text;
  }
  const copied = await clipboard.read().catch(() => "");
  const withoutSpace = (part: string): string => part.replace(/\s+/g, "");
  if (!withoutSpace(copied.slice(0, 3 * text.length)).startsWith(withoutSpace(text))) {
    throw new Refusal(CUT_SHORT);
  }
  return copied;
}

async function clipboardText(clipboard: TextClipboard): Promise<string> {
  const text = await clipboard.read();
  if (text.trim() === "") {
    throw new Refusal("The clipboard holds no text.");
  }
  return text;
}

interface PasteJob {
  readonly source: () => Promise<string>;
  readonly place?: Place;
  /** Takes away the text that the paste replaces. */
  readonly makeRoom?: Change;
}

/** Reads the text between frames. If it is refused, the input stays as it was. */
async function readPaste(store: InputStore, job: PasteJob): Promise<void> {
  const { source, place = null, makeRoom = (input) => input } = job;
  if (store.getState().progress !== null) {
    return;
  }
  store.setState({ progress: 0 });
  try {
    const text = await source();
    const steps = readText(readyForPaste(makeRoom(store.getState().input)), text);
    const read = await runPaced(
      steps,
      pacer((progress) => store.setState({ progress })),
    );
    apply(store, (input) => {
      const added = addPaste(makeRoom(input), { text, read, place });
      return added.refusal === null || added.open.read.question !== null
        ? added
        : { ...input, refusal: added.refusal };
    });
  } catch (error) {
    apply(store, (input) => ({ ...input, refusal: messageForUser(error) }));
  }
  store.setState({ progress: null });
}

function pasteActions(
  store: InputStore,
  clipboard: TextClipboard,
): Pick<InputActions, "pasteClipboard" | "pasteInBox" | "pasteInRow"> {
  return {
    pasteClipboard: () => void readPaste(store, { source: () => clipboardText(clipboard) }),
    pasteInBox: (paste) => {
      const { before, selected, after, text } = paste;
      const atEnd = after.trim() === "";
      if (!atEnd && !paste.cutShort && text.length <= BOX_CAPACITY) {
        apply(store, (input) => typeInBox(input, before + text + after));
        return;
      }
      void readPaste(store, {
        source: () => wholeText(paste, clipboard),
        makeRoom: atEnd && selected !== "" ? (input) => typeInBox(input, before) : undefined,
      });
    },
    pasteInRow: (row, paste) => {
      const target = settle(store.getState().input).rows[row];
      const replaces = rowText(target).trim() === paste.selected.trim() ? 1 : 0;
      void readPaste(store, {
        source: () => wholeText(paste, clipboard),
        place: { at: row + 1 - replaces, replaces },
      });
    },
  };
}

function inputActions(store: InputStore, clipboard: TextClipboard): InputActions {
  // A paste that is being read has its place among the rows, so those must not move.
  const moveRows = (change: Change): void =>
    store.getState().progress === null ? apply(store, change) : undefined;
  return {
    ...pasteActions(store, clipboard),
    type: (text) => apply(store, (input) => typeInBox(input, text)),
    textForKey: (split, key) => {
      const { open } = store.getState().input;
      const atEnd = split.selected + split.after === "";
      if (atEnd && key !== BACKSPACE && boxRows(open).length > 1) {
        apply(store, finishBox);
      }
      const { text } = store.getState().input.open;
      return atEnd ? { ...split, before: text } : split;
    },
    next: () => apply(store, finishBox),
    answer: (label) => apply(store, (input) => answerQuestion(input, label)),
    discardOpenText: () => apply(store, discardOpenText),
    edit: (row, text) => apply(store, (input) => editRow(input, row, text)),
    remove: (row) => moveRows((input) => removeRows(input, row, 1)),
    clear: () => moveRows((input) => removeRows(input, 0, Infinity)),
    undo: () => moveRows(undoRemoval),
  };
}

/** In a store, so that each action works on what the last one left, drawn or not. */
export function useSampleInput(first: SampleInput): InputState & { actions: InputActions } {
  const { clipboard } = useServices();
  const [store] = useState(() => createStore<InputState>(() => ({ input: first, progress: null })));
  const actions = useMemo(() => inputActions(store, clipboard), [store, clipboard]);
  return { ...useStore(store), actions };
}
