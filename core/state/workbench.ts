import { createContext, useContext } from "react";
import { type StoreApi, useStore } from "zustand";

import type { Folder } from "@/domain/records/entries";
import type { Shelf } from "@/domain/records/shelf";

import type { DraftStore } from "../drafts/draft-store";
import type { FileGateway } from "../files/file-gateway";
import { activeFolder, type Catalog } from "../library/catalog";
import type { Library } from "../library/library";
import type { Session } from "./session";

export interface TextClipboard {
  read(): Promise<string>;
  write(text: string): Promise<void>;
}

/** What the screens work with. The root builds it, from the device or from a test's stand-ins. */
export interface Workbench {
  readonly library: Library;
  readonly drafts: DraftStore;
  readonly session: StoreApi<Session>;
  readonly files: FileGateway;
  readonly clipboard: TextClipboard;
}

export const WorkbenchContext = createContext<Workbench | null>(null);

export function useWorkbench(): Workbench {
  const workbench = useContext(WorkbenchContext);
  if (!workbench) throw new Error("This screen is outside the WorkbenchContext.");
  return workbench;
}

export function useCatalog<T>(select: (catalog: Catalog) => T): T {
  return useStore(useWorkbench().library.catalog, select);
}

export function useSession<T>(select: (session: Session) => T): T {
  return useStore(useWorkbench().session, select);
}

export function useDecimals(): number {
  return useCatalog(({ settings }) => settings.decimals);
}

/** The shelf is null when the folder could not be read. */
export function useActiveShelf(): { folder: Folder; shelf: Shelf | null } {
  const folder = useCatalog(activeFolder);
  return { folder, shelf: useCatalog(({ shelves }) => shelves[folder.id]) };
}
