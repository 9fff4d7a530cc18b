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
  /** Ids of the samples picked for a correlation matrix; null when not picking. */
  readonly selection: readonly string[] | null;
  /** The file in the import preview. */
  readonly pickedFile: PreviewedFile | null;
}

export function startSession(): StoreApi<Session> {
  return createStore<Session>(() => ({
    confidence: null,
    alpha: null,
    selection: null,
    pickedFile: null,
  }));
}
