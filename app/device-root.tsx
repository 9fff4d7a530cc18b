import { IBMPlexMono_500Medium } from "@expo-google-fonts/ibm-plex-mono/500Medium";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { deviceClipboard } from "@/core/adapters/device-clipboard";
import { clearTemporaryFiles, deviceFiles } from "@/core/adapters/device-files";
import { deviceHaptics } from "@/core/adapters/device-haptics";
import { deviceStore } from "@/core/adapters/device-store";
import "@/core/adapters/text-decoder";

import { Root } from "./root";

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  IBMPlexMono_500Medium,
  ...MaterialCommunityIcons.font,
};

void preventAutoHideAsync();
clearTemporaryFiles();

export function DeviceRoot(): ReactElement | null {
  const [loaded, failure] = useFonts(FONTS);
  // If the fonts fail to load, the system's will do.
  if (!loaded && !failure) {
    return null;
  }
  return (
    <>
      <StatusBar style="auto" />
      <Root
        store={deviceStore}
        files={deviceFiles}
        clipboard={deviceClipboard}
        haptics={deviceHaptics}
        onShown={hide}
      />
    </>
  );
}
