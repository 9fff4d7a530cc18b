import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { BlankSlate } from "@/shared/components/blank-slate";
import { PillButton } from "@/shared/components/pill-button";
import { GUTTER, layout } from "@/shared/theme/measures";

interface Props {
  readonly title: string;
  readonly message: string;
  readonly onRetry: () => void;
}

export function FailurePage({ title, message, onRetry }: Props): ReactElement {
  return (
    <SafeAreaView style={layout.fill}>
      <ScrollView
        contentContainerStyle={[
          layout.column,
          { flexGrow: 1, justifyContent: "center", padding: GUTTER },
        ]}
      >
        <BlankSlate icon="alert-circle-outline" title={title} hint={message}>
          <PillButton label="Try again" onPress={onRetry} />
        </BlankSlate>
      </ScrollView>
    </SafeAreaView>
  );
}
