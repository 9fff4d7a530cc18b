import { createStore, type StoreApi } from "zustand/vanilla";

import type { PickedFile } from "@/core/files/file-gateway";
import type { Alpha } from "@/domain/records/settings";

export interface PreviewedFile extends PickedFile {
  readonly onImported?: () => void;
}

/** Choices that last until the app closes. */
export interface Session {
  /** Null while the default from Settings applies. */
  readonly confidence: number | null;
  readonly alpha: Alpha | null;
  /** The text under Other, which overrules `confidence` unless it is empty. Null while a chip is chosen. */
  readonly typedLevel: string | null;
  /** What `useChoice` keeps. */
  readonly choices: Readonly<Record<string, unknown>>;
  /** Ids of the samples picked for a correlation matrix; null when not picking. */
  readonly selection: readonly string[] | null;
  /** The file in the import preview. */
  readonly pickedFile: PreviewedFile | null;
}

export function startSession(): StoreApi<Session> {
  return createStore<Session>(() => ({
    confidence: null,
    alpha: null,
    typedLevel: null,
    choices: {},
    selection: null,
    pickedFile: null,
  }));
}
