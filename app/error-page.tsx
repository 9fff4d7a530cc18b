import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { EmptyState } from "@/shared/components/empty-state";
import { useBottomRoom } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { GUTTER, layout } from "@/shared/theme/sizes";

interface ErrorPageProps extends PropsWithChildren {
  readonly title: string;
  readonly message: string;
  readonly onRetry?: () => void;
}

export function ErrorPage({ title, message, onRetry, children }: ErrorPageProps): ReactElement {
  const paddingBottom = useBottomRoom();
  return (
    <SafeAreaView style={layout.fill}>
      <ScrollView
        contentContainerStyle={[
          layout.column,
          { flexGrow: 1, justifyContent: "center", padding: GUTTER, paddingBottom, gap: GUTTER },
        ]}
      >
        <EmptyState icon="alert-circle-outline" title={title} hint={message}>
          {onRetry && <PillButton label="Try again" onPress={onRetry} />}
        </EmptyState>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}
