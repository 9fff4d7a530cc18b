import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/shared/theme/colors";
import { layout } from "@/shared/theme/sizes";

import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { ThemedText } from "./themed-text";

interface EmptyStateProps extends PropsWithChildren {
  readonly icon: IconName;
  readonly title: string;
  readonly hint: string;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactElement {
  const colors = useColors();
  return (
    <Card>
      <View style={[layout.centred, styles.disc, { backgroundColor: colors.accentTint }]}>
        <Icon name={icon} color="accentText" size={44} />
      </View>
      <ThemedText variant="heading" style={styles.centred}>
        {title}
      </ThemedText>
      <ThemedText color="secondary" style={styles.centred}>
        {hint}
      </ThemedText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  disc: { width: 96, height: 96, borderRadius: 48, alignSelf: "center" },
  centred: { textAlign: "center" },
});
