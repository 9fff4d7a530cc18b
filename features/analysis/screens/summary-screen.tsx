import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IntervalCard } from "@/features/analysis/components/interval-card";
import { LevelChips } from "@/features/analysis/components/level-chips";
import { ResultBar } from "@/features/analysis/components/result-bar";
import { SampleSizeForm } from "@/features/analysis/components/sample-size-form";
import { SpreadCard } from "@/features/analysis/components/spread-card";
import { TestForm } from "@/features/analysis/components/test-form";
import { SUMMARY_KINDS, type SummaryKind, useSummary } from "@/features/analysis/hooks/use-summary";
import { Card } from "@/shared/components/card";
import { Page } from "@/shared/components/page";
import { ThemedText } from "@/shared/components/themed-text";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { LabeledInput } from "@/shared/forms/labeled-input";
import { layout } from "@/shared/theme/sizes";

const KINDS = Object.keys(SUMMARY_KINDS) as SummaryKind[];

export function SummaryScreen(): ReactElement {
  const view = useSummary();
  const { interval, hasSpread, spread, test, report, refused } = view;
  return (
    <Page
      title="From a summary"
      footer={(report ?? refused) && <ResultBar report={report} refused={refused} sources={[]} />}
    >
      <Card>
        <ChoiceChips
          label="What you have"
          options={KINDS}
          nameOf={(kind) => SUMMARY_KINDS[kind]}
          value={view.kind}
          onChange={view.setKind}
        />
        <View style={[layout.wrap, styles.fields]}>
          {view.fields.map((field) => (
            <View key={field.label} style={styles.field}>
              <LabeledInput {...field} />
            </View>
          ))}
        </View>
      </Card>
      <IntervalCard interval={interval} />
      {hasSpread && <SpreadCard report={spread}>{!interval.study && <LevelChips />}</SpreadCard>}
      {test && (
        <Card title="Test">
          {hasSpread && interval.study && (
            <ChoiceChips
              hideLabel
              label="What to test"
              options={[false, true]}
              nameOf={(sd) => (sd ? "Test the SD" : "Test the mean")}
              value={view.testsSd}
              onChange={view.setTestsSd}
            />
          )}
          <TestForm test={test} />
        </Card>
      )}
      <Card title="How many values do I need?">
        {!interval.study && !hasSpread && <LevelChips />}
        <SampleSizeForm size={view.size}>
          {view.expected ? (
            <LabeledInput {...view.expected} />
          ) : (
            <ThemedText variant="small" color="secondary">
              It needs only the SD above.
            </ThemedText>
          )}
        </SampleSizeForm>
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: "flex-start", rowGap: 12 },
  field: { flexGrow: 1, flexBasis: 110 },
});
