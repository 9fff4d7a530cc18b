import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useContext,
  useRef,
} from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/shared/theme/colors";
import { GUTTER, layout, TOUCH_TARGET } from "@/shared/theme/sizes";

import { IconButton } from "./icon-button";
import { PageMessages } from "./page-messages";
import { ThemedText } from "./themed-text";

interface PageProps extends PropsWithChildren {
  readonly title: string;
  readonly subtitle?: string;
  /** Stays in view, under the title, wherever the page is scrolled to. */
  readonly problem?: string | null;
  /** At the right of the title. */
  readonly action?: ReactNode;
  /** Stays in view, under the title. */
  readonly toolbar?: ReactNode;
  /** Stays in view, above the keyboard. */
  readonly footer?: ReactNode;
  /** The child is a list that scrolls by itself. */
  readonly hasList?: boolean;
  /** When it changes, the content starts again from its top. */
  readonly scrollKey?: string;
  /** Content added at the end is scrolled into view. */
  readonly showEnd?: boolean;
}

/** The room that scrolled content leaves for the tab bar or the home bar. */
export function useBottomRoom(): number {
  const { bottom } = useSafeAreaInsets();
  return GUTTER + (useContext(BottomTabBarHeightContext) ?? bottom);
}

export function Page({
  title,
  subtitle,
  problem,
  action,
  toolbar,
  footer,
  hasList,
  scrollKey,
  showEnd,
  children,
}: PageProps): ReactElement {
  const colors = useColors();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = useBottomRoom();
  const scroller = useRef<ScrollView>(null);
  const frame = {
    backgroundColor: colors.background,
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    // Android draws edge to edge, so the keyboard covers the window there as it does on iOS.
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, frame]}>
      <View style={[layout.column, styles.header, { paddingLeft: isTab ? GUTTER : 6 }]}>
        <View style={styles.titleRow}>
          {!isTab && (
            <IconButton label="Back" icon="arrow-left" color="text" onPress={navigation.goBack} />
          )}
          <View style={isTab ? styles.tabTitle : layout.fill}>
            <ThemedText variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {title}
            </ThemedText>
          </View>
          {action}
        </View>
        {Boolean(subtitle) && (
          <View style={[styles.subtitle, !isTab && styles.pastBack]}>
            <ThemedText aria-live="polite" color="secondary" numberOfLines={2}>
              {subtitle}
            </ThemedText>
          </View>
        )}
      </View>
      <PageMessages problem={problem} />
      {toolbar && <View style={[layout.column, styles.toolbar]}>{toolbar}</View>}
      {hasList ? (
        <View style={[layout.fill, layout.column]}>{children}</View>
      ) : (
        <ScrollView
          key={scrollKey}
          ref={scroller}
          onContentSizeChange={() => showEnd && scroller.current?.scrollToEnd()}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.column, styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <View
          style={{
            backgroundColor: colors.card,
            borderColor: colors.border,
            borderTopWidth: 1,
            paddingBottom: bottom,
          }}
        >
          <View style={[layout.column, styles.footer]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: "center", minHeight: 68, paddingRight: 12, paddingVertical: 4 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 4 },
  // It runs under the actions, and must not take their touches.
  subtitle: { marginTop: -8, paddingBottom: 4, pointerEvents: "none" },
  pastBack: { paddingLeft: TOUCH_TARGET + 4 },
  toolbar: { paddingHorizontal: GUTTER, paddingBottom: 12, gap: 8 },
  tabTitle: { flexGrow: 1, paddingRight: 8 },
  content: { paddingHorizontal: GUTTER, gap: GUTTER },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 8, gap: 6 },
});
