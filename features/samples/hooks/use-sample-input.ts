import { useState } from "react";
import { useStore } from "zustand";
import { createStore, type StoreApi } from "zustand/vanilla";

import { pacer, runPaced } from "@/core/pacing";
import { type TextClipboard, useServices } from "@/core/state/services";
import { messageForUser, Refusal } from "@/domain/refusal";
import {
  addPaste,
  answerQuestion,
  BOX_CAPACITY,
  boxRows,
  boxText,
  discardOpenText,
  editRow,
  finishBox,
  firstBoxId,
  type Place,
  readText,
  readyForPaste,
  removeAllRows,
  removeRow,
  type SampleInput,
  typeInBox,
  undoRemoval,
} from "@/domain/sample-input/sample-input";
import type { Paste } from "@/shared/keypad/caret";
import { type AroundCaret, BACKSPACE } from "@/shared/keypad/keypad-keys";

import type { FocusMoves } from "./use-row-focus";

const CUT_SHORT = "That text is too long for the field, so none of it was added. Tap Paste.";

/** Rows are named by id. After whatever adds or removes rows, the keys go to the box, or in a table to the row that was emptied. */
export interface InputActions {
  readonly type: (text: string) => void;
  /** The text that a keypad key works on. After a list of values, a digit starts a new one. */
  readonly textForKey: (text: AroundCaret, key: string) => AroundCaret;
  readonly next: () => void;
  readonly answer: (label: string | null) => void;
  readonly discardOpenText: () => void;
  readonly edit: (id: number, text: string) => void;
  readonly remove: (id: number) => void;
  readonly clear: () => void;
  readonly undo: () => void;
  /** In a table it goes over the row that has the focus, if one has. */
  readonly pasteClipboard: (focusedId: number | null) => void;
  readonly pasteInBox: (paste: Paste) => void;
  readonly pasteInRow: (place: Place, paste: Paste) => void;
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

function firstPastedId(input: SampleInput, place: Place | null): number {
  return (input.inTable ? place?.id : null) ?? firstBoxId(input);
}

/** Reads the text between frames. If it is refused, the input stays as it was. */
async function readPaste(store: InputStore, moves: FocusMoves, job: PasteJob): Promise<void> {
  const { source, place = null, makeRoom = (input) => input } = job;
  if (store.getState().progress !== null) {
    return;
  }
  store.setState({ progress: 0 });
  moves.goToBox();
  try {
    const text = await source();
    const ready = readyForPaste(makeRoom(store.getState().input));
    const read = await runPaced(
      readText(ready, text),
      pacer((progress) => store.setState({ progress })),
    );
    apply(store, (input) => {
      const added = addPaste(makeRoom(input), { text, read, place });
      return added.refusal === null || added.open.read.question !== null
        ? added
        : { ...input, refusal: added.refusal };
    });
    moves.goToBox(firstPastedId(ready, place));
  } catch (error) {
    apply(store, (input) => ({ ...input, refusal: messageForUser(error) }));
  }
  store.setState({ progress: null });
}

function pasteActions(
  store: InputStore,
  clipboard: TextClipboard,
  moves: FocusMoves,
): Pick<InputActions, "pasteClipboard" | "pasteInBox" | "pasteInRow"> {
  return {
    pasteClipboard: (id) => {
      const atRow = id !== null && store.getState().input.inTable;
      const place = atRow ? { id, replaces: true } : undefined;
      void readPaste(store, moves, { source: () => clipboardText(clipboard), place });
    },
    pasteInBox: (paste) => {
      const { before, selected, after, text } = paste;
      const atEnd = after.trim() === "";
      if (!atEnd && !paste.cutShort && text.length <= BOX_CAPACITY) {
        apply(store, (input) => typeInBox(input, before + text + after));
        return;
      }
      void readPaste(store, moves, {
        source: () => wholeText(paste, clipboard),
        makeRoom: atEnd && selected !== "" ? (input) => typeInBox(input, before) : undefined,
      });
    },
    pasteInRow: (place, paste) =>
      void readPaste(store, moves, { source: () => wholeText(paste, clipboard), place }),
  };
}

function inputActions(
  store: InputStore,
  clipboard: TextClipboard,
  moves: FocusMoves,
): InputActions {
  const moveRows = (change: Change, shownId?: number): void => {
    // A paste that is being read has its place among the rows, so those must stay.
    if (store.getState().progress === null) {
      apply(store, change);
      moves.goToBox(shownId);
    }
  };
  const empty = (change: Change, firstId: number): void => {
    moveRows(change);
    const { input, progress } = store.getState();
    if (input.inTable && progress === null && input.refusal === null) {
      moves.goToRow(firstId);
    }
  };
  return {
    ...pasteActions(store, clipboard, moves),
    type: (text) => {
      apply(store, (input) => typeInBox(input, text));
      moves.typedIn(null);
    },
    textForKey: (split, key) => {
      const { input } = store.getState();
      const atEnd = split.selected + split.after === "";
      if (atEnd && key !== BACKSPACE && boxRows(input).length > 1) {
        apply(store, finishBox);
      }
      return atEnd ? { ...split, before: boxText(store.getState().input.open) } : split;
    },
    next: () => {
      apply(store, finishBox);
      moves.typedIn(null);
    },
    answer: (label) => {
      const { input } = store.getState();
      moveRows((last) => answerQuestion(last, label), firstPastedId(input, input.open.place));
    },
    discardOpenText: () => moveRows(discardOpenText),
    edit: (id, text) => {
      apply(store, (input) => editRow(input, id, text));
      moves.typedIn(id);
    },
    remove: (id) => empty((input) => removeRow(input, id), id),
    clear: () => empty(removeAllRows, 0),
    undo: () => moveRows(undoRemoval, store.getState().input.removals.at(-1)?.ids[0]),
  };
}

/** In a store, so that each action works on what the last one left, drawn or not. */
export function useSampleInput(
  first: SampleInput,
  moves: FocusMoves,
): InputState & { actions: InputActions } {
  const { clipboard } = useServices();
  const [store] = useState(() => createStore<InputState>(() => ({ input: first, progress: null })));
  const actions = inputActions(store, clipboard, moves);
  return { ...useStore(store), actions };
}
