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
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/shared/theme/colors";
import { GUTTER, layout } from "@/shared/theme/sizes";

import { IconButton } from "./icon-button";
import { ShieldedWindow } from "./tap-shield";
import { ThemedText } from "./themed-text";
import { WindowReadyContext } from "./use-auto-focus";

interface BottomSheetProps extends PropsWithChildren {
  readonly title: string;
  readonly onClose: () => void;
}

/** Open for as long as it is rendered. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactElement {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const [ready, setReady] = useState(Platform.OS !== "android");
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onShow={() => setReady(true)}
      onRequestClose={onClose}
    >
      <ShieldedWindow scene={title}>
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
      </ShieldedWindow>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  header: { paddingLeft: GUTTER, paddingRight: 10, paddingVertical: 12 },
});
