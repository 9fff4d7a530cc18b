import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  SUMMARY_KINDS,
  type SummaryKind,
  type TypedSummary,
} from "@/features/analysis/hooks/use-typed-summary";
import { Card } from "@/shared/components/card";
import { TextButton } from "@/shared/components/text-button";
import { ThemedText } from "@/shared/components/themed-text";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { LabeledInput } from "@/shared/forms/labeled-input";
import { layout } from "@/shared/theme/sizes";

const KINDS = Object.keys(SUMMARY_KINDS) as SummaryKind[];

interface SummaryFormProps {
  readonly typed: TypedSummary;
  /** A summary that is already whole starts as one line, which leaves the screen to its answer. */
  readonly mayFold: boolean;
}

/** One sample's fields flow across the card. Two samples take a column each. */
export function SummaryForm({ typed, mayFold }: SummaryFormProps): ReactElement {
  const { fields, sampleCount } = typed;
  const [isFolded, setFolded] = useState(mayFold && typed.study !== null);
  if (isFolded) {
    const lines = fields.map((own) =>
      own.map(({ props }) => `${props.label}: ${props.value}`.replace(/ /g, "\u00a0")),
    );
    return (
      <Card compact>
        <View style={layout.row}>
          <ThemedText variant="small" color="secondary" style={layout.fill}>
            {lines.map((line) => line.join(" · ")).join("\n")}
          </ThemedText>
          <TextButton label="Edit" spoken="Edit the summary" onPress={() => setFolded(false)} />
        </View>
      </Card>
    );
  }
  const columns = sampleCount === 2 ? fields : fields[0].map((field) => [field]);
  return (
    <Card compact>
      <View>
        <ChoiceChips<1 | 2>
          hideLabel
          label="How many samples"
          options={[1, 2]}
          nameOf={(count) => (count === 1 ? "One sample" : "Two samples")}
          value={sampleCount}
          onChange={typed.setSampleCount}
        />
        <ChoiceChips
          hideLabel
          label="What you have"
          options={KINDS}
          nameOf={(kind) => SUMMARY_KINDS[kind]}
          value={typed.kind}
          onChange={typed.setKind}
        />
      </View>
      <View style={[layout.wrap, styles.columns]}>
        {columns.map((column) => (
          <View key={column[0].props.label} style={[layout.stack, styles.column]}>
            {column.map(({ props }) => (
              <LabeledInput key={props.label} {...props} />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: "flex-start", rowGap: 12 },
  column: { flexGrow: 1, flexBasis: 100 },
});
