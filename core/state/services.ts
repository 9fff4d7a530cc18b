import { createContext, useContext } from "react";
import { type StoreApi, useStore } from "zustand";

import type { DraftStore } from "@/core/drafts/draft-store";
import type { FileGateway } from "@/core/files/file-gateway";
import { activeFolder, type Catalog } from "@/core/library/catalog";
import type { Library } from "@/core/library/library";
import type {
  ContentsByFolder,
  FolderContents,
  ItemRecord,
} from "@/domain/records/folder-contents";
import type { Folder } from "@/domain/records/index-records";
import { isStale } from "@/domain/records/sources";

import type { Session } from "./session";

export interface TextClipboard {
  read(): Promise<string>;
  write(text: string): Promise<void>;
}

/** What the screens work with. The root builds it, from the device or from a test's stand-ins. */
export interface Services {
  readonly library: Library;
  readonly drafts: DraftStore;
  readonly session: StoreApi<Session>;
  readonly files: FileGateway;
  readonly clipboard: TextClipboard;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error("This screen is outside the ServicesContext.");
  }
  return services;
}

export function useCatalog<T>(select: (catalog: Catalog) => T): T {
  return useStore(useServices().library.catalog, select);
}

export function useSession<T>(select: (session: Session) => T): T {
  return useStore(useServices().session, select);
}

export function useDecimals(): number {
  return useCatalog(({ settings }) => settings.decimals);
}

/** The contents are null when the folder could not be read. */
export function useActiveFolder(): { folder: Folder; contents: FolderContents | null } {
  const folder = useCatalog(activeFolder);
  return { folder, contents: useCatalog(({ contentsByFolder }) => contentsByFolder[folder.id]) };
}

export function useContentsByFolder(): ContentsByFolder {
  return useCatalog(({ contentsByFolder }) => contentsByFolder);
}

export function useIsStale(record: ItemRecord): boolean {
  return useCatalog(({ contentsByFolder }) => isStale(contentsByFolder, record));
}
