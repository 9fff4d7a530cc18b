import type { ReactElement } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { messageForUser } from "@/domain/refusal";
import { NoticeProvider } from "@/shared/components/notices";
import { type Haptics, HapticsContext } from "@/shared/hooks/use-haptics";
import { ColorsContext, colorsFor } from "@/shared/theme/colors";

import { Launcher, type LauncherProps } from "./launcher";

interface RootProps extends LauncherProps {
  readonly haptics: Haptics;
}

export function Root({ haptics, ...props }: RootProps): ReactElement {
  const colors = colorsFor(useColorScheme() === "dark");
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <ColorsContext value={colors}>
        <SafeAreaProvider>
          <NoticeProvider messageFor={messageForUser}>
            <HapticsContext value={haptics}>
              <Launcher {...props} />
            </HapticsContext>
          </NoticeProvider>
        </SafeAreaProvider>
      </ColorsContext>
    </GestureHandlerRootView>
  );
}
