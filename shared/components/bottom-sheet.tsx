import { type PropsWithChildren, type ReactElement, useState } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import Animated, { css } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/shared/theme/colors";
import { GUTTER, layout } from "@/shared/theme/sizes";

import { IconButton } from "./icon-button";
import { ShieldedWindow } from "./tap-shield";
import { ThemedText } from "./themed-text";
import { WindowReadyContext } from "./use-auto-focus";

/**
 * While a modal animates in or out, iOS can drop whatever else is presented (a share sheet, a picker,
 * print, another modal), and the call never settles. So there the modal is not animated; its content is.
 */
const FADES_ITSELF = Platform.OS === "ios";

interface BottomSheetProps extends PropsWithChildren {
  readonly title: string;
  readonly onClose: () => void;
  /** From now on, the system can present something over it. */
  readonly onShown?: () => void;
}

/** Open for as long as it is rendered. */
export function BottomSheet({ title, onClose, onShown, children }: BottomSheetProps): ReactElement {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const [ready, setReady] = useState(Platform.OS !== "android");
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={FADES_ITSELF ? "none" : "fade"}
      aria-label={title}
      onShow={() => {
        setReady(true);
        onShown?.();
      }}
      onRequestClose={onClose}
    >
      <ShieldedWindow scene={title}>
        <Animated.View style={[layout.fill, FADES_ITSELF && motion.fadeIn]}>
          <KeyboardAvoidingView
            behavior="padding"
            style={[layout.fill, { backgroundColor: colors.scrim }]}
          >
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={onClose}
              style={{ flexGrow: 1, minHeight: top + GUTTER }}
            />
            <View style={[layout.column, styles.sheet, { backgroundColor: colors.card }]}>
              <View style={[layout.row, styles.header]}>
                <ThemedText variant="heading" numberOfLines={2} style={layout.fill}>
                  {title}
                </ThemedText>
                <IconButton label="Close" icon="close" onPress={onClose} />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[
                  layout.stack,
                  { paddingHorizontal: GUTTER, paddingBottom: bottom + GUTTER },
                ]}
              >
                <WindowReadyContext value={ready}>{children}</WindowReadyContext>
              </ScrollView>
            </View>
          </KeyboardAvoidingView>
        </Animated.View>
      </ShieldedWindow>
    </Modal>
  );
}

const motion = css.create({
  fadeIn: { animationName: { from: { opacity: 0 }, to: { opacity: 1 } }, animationDuration: 200 },
});

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  header: { paddingLeft: GUTTER, paddingRight: 10, paddingVertical: 12 },
});
