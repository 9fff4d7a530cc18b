import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useStore } from "zustand";

import { pacer, runPaced } from "@/core/pacing";
import { useActiveFolder, useServices } from "@/core/state/services";

import type { DraftPieces } from "./draft-store";

const RESTORED = "Restored what you had not saved.";
const UNREADABLE = "What you had not saved could not be restored.";
const NOT_KEPT = "Storage is full: save before you close the app.";

export interface RestoredDraft<T> {
  readonly owner: string;
  readonly content: T | null;
  /** What the user is told on opening. */
  readonly note: string | null;
}

/** Tells whether an item, by its id, or the active folder's NEW_… has a draft. */
export function useHasDraft(): (subject: string) => boolean {
  const { drafts } = useServices();
  const { folder } = useActiveFolder();
  const owners = useStore(drafts.owners);
  return (subject) => owners.includes(drafts.ownerIn(folder.id, subject));
}

/**
 * What the editor of an item, or of the active folder's NEW_…, held when it was last open. Null
 * while that is being read. `parse` gives null for a draft that is of no more use.
 */
export function useRestoredDraft<T>(
  subject: string,
  parse: (json: unknown) => Generator<number, T | null>,
): RestoredDraft<T> | null {
  const { drafts } = useServices();
  const { folder } = useActiveFolder();
  const [owner] = useState(() => drafts.ownerIn(folder.id, subject));
  const parsePaced = useEffectEvent((json: unknown) => runPaced(parse(json), pacer()));
  const [draft, setDraft] = useState<RestoredDraft<T> | null>(() =>
    drafts.has(owner) ? null : { owner, content: null, note: null },
  );
  const isRead = draft !== null;

  useEffect(() => {
    if (isRead) {
      return;
    }
    drafts
      .read(owner)
      .then((json) => (json === null ? null : parsePaced(json)))
      .then(
        (content) => setDraft({ owner, content, note: content && RESTORED }),
        () => setDraft({ owner, content: null, note: UNREADABLE }),
      );
  }, [drafts, owner, isRead]);

  return draft;
}

export interface KeptDraft {
  /** Set while the draft cannot be written. */
  readonly problem: string | null;
  /** Runs the editor's save, and drops the draft once that has succeeded. */
  readonly save: <T>(job: () => Promise<T>) => Promise<T>;
  readonly discard: () => void;
  /** True once it has been saved or discarded. */
  readonly isClosed: () => boolean;
}

/** Keeps an editor's state in the store. `pieces` is null while there is nothing unsaved. */
export function useKeptDraft(
  { owner, note }: RestoredDraft<unknown>,
  pieces: DraftPieces | null,
): KeptDraft {
  const { drafts } = useServices();
  const [problem, setProblem] = useState<string | null>(null);
  const closed = useRef(false);
  const mayWrite = useRef(note !== UNREADABLE);

  useEffect(() => {
    // A draft that could not be read is left alone until there is a new one.
    mayWrite.current = mayWrite.current || pieces !== null;
    if (mayWrite.current && !closed.current) {
      drafts.write(owner, pieces).then(
        () => setProblem(null),
        () => setProblem(pieces && NOT_KEPT),
      );
    }
  }, [drafts, owner, pieces]);

  const close = (): Promise<void> => {
    closed.current = true;
    return drafts.write(owner, null).catch(() => undefined);
  };
  const save: KeptDraft["save"] = async (job) => {
    const result = await drafts.makingRoom({ owner, pieces }, job);
    await close();
    return result;
  };
  return { problem, save, discard: () => void close(), isClosed: () => closed.current };
}
