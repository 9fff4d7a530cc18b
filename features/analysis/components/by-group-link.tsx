import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useStack } from "@/core/navigation";
import type { SampleRecord } from "@/domain/records/index-records";
import { useGroupings } from "@/features/analysis/hooks/use-groupings";
import { TextButton } from "@/shared/components/text-button";
import { ThemedText } from "@/shared/components/themed-text";
import { layout } from "@/shared/theme/sizes";

interface ByGroupLinkProps {
  readonly sample: SampleRecord;
}

/** One slim line, and only for a sample that can be grouped. */
export function ByGroupLink({ sample }: ByGroupLinkProps): ReactElement | null {
  const stack = useStack();
  const groupings = useGroupings(sample, "any");
  return groupings?.length ? (
    <View style={[layout.row, styles.line]}>
      <ThemedText variant="small" color="secondary" style={layout.fill}>
        {sample.derived ? "" : "All rows together"}
      </ThemedText>
      <TextButton
        label="By group"
        onPress={() => stack.navigate("Groups", { sampleIds: [sample.id] })}
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({ line: { marginVertical: -8 } });
