import { type ReactElement, useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { DraftStore } from "@/core/drafts/draft-store";
import { mayHoldItem } from "@/core/library/catalog";
import { Library } from "@/core/library/library";
import { type Services, ServicesContext } from "@/core/state/services";
import { startSession } from "@/core/state/session";
import type { KeyValueStore } from "@/core/storage/key-value-store";
import { messageForUser } from "@/domain/refusal";
import { ErrorMessageContext } from "@/shared/hooks/use-async-action";
import { ColorsContext, colorsFor } from "@/shared/theme/colors";

import { ErrorBoundary } from "./error-boundary";
import { ErrorPage } from "./error-page";
import { Navigators } from "./navigators";

interface RootProps extends Pick<Services, "files" | "clipboard"> {
  readonly store: KeyValueStore;
  /** Called once there is something to show in place of the splash screen. */
  readonly onShown?: () => void;
}

async function openStores(store: KeyValueStore): Promise<Pick<Services, "library" | "drafts">> {
  const library = await Library.open(store);
  const drafts = await DraftStore.open(store, (id) => mayHoldItem(library.catalog.getState(), id));
  return { library, drafts };
}

export function Root({ store, files, clipboard, onShown }: RootProps): ReactElement {
  const colors = colorsFor(useColorScheme() === "dark");
  const [launch, setLaunch] = useState<Services | Error | null>(null);

  useEffect(() => {
    if (launch) {
      onShown?.();
    } else {
      openStores(store).then(
        (stores) => setLaunch({ ...stores, session: startSession(), files, clipboard }),
        setLaunch,
      );
    }
  }, [launch, store, files, clipboard, onShown]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <ColorsContext value={colors}>
        <SafeAreaProvider>
          {launch instanceof Error ? (
            <ErrorPage
              title="Your data could not be opened"
              message={messageForUser(launch)}
              onRetry={() => setLaunch(null)}
            />
          ) : (
            launch && (
              <ServicesContext value={launch}>
                <ErrorBoundary>
                  <ErrorMessageContext value={messageForUser}>
                    <Navigators />
                  </ErrorMessageContext>
                </ErrorBoundary>
              </ServicesContext>
            )
          )}
        </SafeAreaProvider>
      </ColorsContext>
    </GestureHandlerRootView>
  );
}
