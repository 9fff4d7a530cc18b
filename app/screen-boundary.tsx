import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { type PropsWithChildren, type ReactElement, useContext } from "react";

import { useServices } from "@/core/state/services";
import { BackupCard } from "@/features/settings/components/backup-card";
import { PillButton } from "@/shared/components/pill-button";

import { ErrorBoundary } from "./error-boundary";

/** The way on from a screen that has failed. A backup stays in reach, even if Settings does not. */
function Rescue(): ReactElement {
  const { files, library } = useServices();
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <>
      {!isTab && navigation.canGoBack() && (
        <PillButton variant="outlined" label="Back" onPress={navigation.goBack} />
      )}
      <BackupCard files={files} openLibrary={async () => library} />
    </>
  );
}

/** A fault stays within its screen, so that the others keep what they hold. */
export function ScreenBoundary({ children }: PropsWithChildren): ReactElement {
  return <ErrorBoundary rescue={<Rescue />}>{children}</ErrorBoundary>;
}
