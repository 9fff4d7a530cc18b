import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useContext } from "react";
import { StyleSheet, View } from "react-native";

import { GUTTER, layout } from "@/shared/theme/sizes";

import { Banner } from "./banner";
import { IconButton } from "./icon-button";
import { NoticeActionsContext, NoticeContext } from "./notices";

interface PageMessagesProps {
  readonly problem: string | null | undefined;
}

/** The page's own error and the app's notice, pinned under the page's title. */
export function PageMessages({ problem }: PageMessagesProps): ReactElement | null {
  const notice = useContext(NoticeContext);
  const { announce } = useContext(NoticeActionsContext);
  if (!useIsFocused() || !(notice ?? problem)) {
    return null;
  }
  return (
    <View style={[layout.column, styles.messages]}>
      {notice && (
        <View style={layout.row}>
          <View style={layout.fill}>
            <Banner tone="bad" text={notice} />
          </View>
          <IconButton label="Dismiss" icon="close" onPress={() => announce(null)} />
        </View>
      )}
      <Banner tone="bad" text={problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  messages: { paddingHorizontal: GUTTER, paddingBottom: 12, gap: 8 },
});
