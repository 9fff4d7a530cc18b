import type { ReactElement } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { messageForUser } from "@/domain/refusal";
import { NoticeProvider } from "@/shared/components/notices";
import { ColorsContext, colorsFor } from "@/shared/theme/colors";

import { Launcher, type LauncherProps } from "./launcher";

export function Root(props: LauncherProps): ReactElement {
  const colors = colorsFor(useColorScheme() === "dark");
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <ColorsContext value={colors}>
        <SafeAreaProvider>
          <NoticeProvider messageFor={messageForUser}>
            <Launcher {...props} />
          </NoticeProvider>
        </SafeAreaProvider>
      </ColorsContext>
    </GestureHandlerRootView>
  );
}
