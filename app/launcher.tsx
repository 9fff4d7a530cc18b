import { type ReactElement, useContext, useEffect, useState } from "react";

import { DraftStore } from "@/core/drafts/draft-store";
import { removeSavedDrafts } from "@/core/drafts/saved-drafts";
import { activeFolder, mayHoldItem } from "@/core/library/catalog";
import { Library } from "@/core/library/library";
import { type Services, ServicesContext } from "@/core/state/services";
import { startSession } from "@/core/state/session";
import type { KeyValueStore } from "@/core/storage/key-value-store";
import { messageForUser } from "@/domain/refusal";
import { BackupCard } from "@/features/settings/components/backup-card";
import { NoticeActionsContext } from "@/shared/components/notices";

import { ErrorBoundary } from "./error-boundary";
import { ErrorPage } from "./error-page";
import { Navigators } from "./navigators";

const NOTES_SHOWN = 3;

export interface LauncherProps extends Pick<Services, "files" | "clipboard"> {
  readonly store: KeyValueStore;
  /** Called once there is something to show in place of the splash screen. */
  readonly onShown?: () => void;
}

async function openStores(store: KeyValueStore): Promise<Pick<Services, "library" | "drafts">> {
  const library = await Library.open(store);
  const { getState, subscribe } = library.catalog;
  const drafts = await DraftStore.open(
    store,
    (id) => id in getState().contentsByFolder || mayHoldItem(getState(), id),
  );
  await drafts.moveSharedTo(activeFolder(getState()).id);
  await removeSavedDrafts(drafts, library);
  subscribe(() => void drafts.removeOrphans());
  return { library, drafts };
}

type Launch =
  | { readonly state: "opening" | "waiting" }
  | { readonly state: "failed"; readonly message: string }
  | { readonly state: "open"; readonly services: Services };

const OPENING: Launch = { state: "opening" };

function useLaunch({ store, files, clipboard }: LauncherProps): [Launch, () => void] {
  const [launch, setLaunch] = useState(OPENING);
  const [tries, setTries] = useState(0);
  useEffect(() => {
    store
      .acquire(() => setLaunch({ state: "waiting" }))
      .then(() => openStores(store))
      .then(
        (stores) =>
          setLaunch({
            state: "open",
            services: { ...stores, session: startSession(), files, clipboard },
          }),
        (error: unknown) => setLaunch({ state: "failed", message: messageForUser(error) }),
      );
  }, [store, files, clipboard, tries]);
  const retry = (): void => {
    setLaunch(OPENING);
    setTries(tries + 1);
  };
  return [launch, retry];
}

/** Opens the store, and shows the app or the reason why it cannot. */
export function Launcher(props: LauncherProps): ReactElement | null {
  const { store, files, onShown } = props;
  const [launch, retry] = useLaunch(props);
  const { announce } = useContext(NoticeActionsContext);
  useEffect(() => {
    if (launch !== OPENING) {
      onShown?.();
    }
    if (launch.state === "open" && launch.services.library.notes.length > 0) {
      announce(summarizeNotes(launch.services.library.notes));
    }
  }, [launch, onShown, announce]);

  switch (launch.state) {
    case "opening":
      return null;
    case "waiting":
      return (
        <ErrorPage
          title="Open in another window"
          message="One window at a time can use your data. Close the other one, and this one will open by itself."
        />
      );
    case "failed":
      return (
        <ErrorPage title="Your data could not be opened" message={launch.message} onRetry={retry}>
          <BackupCard files={files} openLibrary={() => Library.salvage(store)} onRestored={retry} />
        </ErrorPage>
      );
    case "open":
      return (
        <ServicesContext value={launch.services}>
          <ErrorBoundary>
            <Navigators />
          </ErrorBoundary>
        </ServicesContext>
      );
  }
}

function summarizeNotes(notes: readonly string[]): string {
  const more = notes.length - NOTES_SHOWN;
  return [...notes.slice(0, NOTES_SHOWN), more > 0 ? `There are ${more} more; see Settings.` : ""]
    .join(" ")
    .trim();
}
