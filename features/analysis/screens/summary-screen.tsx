import type { ReactElement } from "react";

import { useOpenSaved } from "@/core/navigation";
import { useActiveFolder, useContentsByFolder } from "@/core/state/services";
import { savedSummaryRows } from "@/domain/records/saved-rows";
import { IntervalCard } from "@/features/analysis/components/interval-card";
import { LevelChips } from "@/features/analysis/components/level-chips";
import { ResultBar } from "@/features/analysis/components/result-bar";
import { SampleSizeForm } from "@/features/analysis/components/sample-size-form";
import { SpreadCard } from "@/features/analysis/components/spread-card";
import { SummaryForm } from "@/features/analysis/components/summary-form";
import { TestForm } from "@/features/analysis/components/test-form";
import {
  SUMMARY_SECTIONS,
  type SummaryView,
  useSummary,
} from "@/features/analysis/hooks/use-summary";
import { Card } from "@/shared/components/card";
import { Page } from "@/shared/components/page";
import { SavedList } from "@/shared/components/saved-list";
import { SectionTabs } from "@/shared/components/section-tabs";
import { ThemedText } from "@/shared/components/themed-text";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { LabeledInput } from "@/shared/forms/labeled-input";

interface SectionProps {
  readonly view: SummaryView;
}

function IntervalSection({ view: { typed, interval, spread } }: SectionProps): ReactElement {
  return (
    <>
      {!typed.study && (
        <ThemedText color="secondary">Fill in the fields above to see the interval.</ThemedText>
      )}
      <IntervalCard interval={interval} />
      {typed.spreadStudy && (
        <SpreadCard report={spread}>{!typed.study && <LevelChips />}</SpreadCard>
      )}
    </>
  );
}

function TestSection({ view: { typed, testing } }: SectionProps): ReactElement {
  if (!testing.test) {
    return <ThemedText color="secondary">Fill in the fields above to test them.</ThemedText>;
  }
  const isOfSd = testing.testsSd && !typed.study;
  return (
    <Card lead hideTitle={!isOfSd} title={isOfSd ? "Test of the SD" : "Test"}>
      {typed.spreadStudy && typed.study && (
        <ChoiceChips
          hideLabel
          label="What to test"
          options={[false, true]}
          nameOf={(sd) => (sd ? "Test the SD" : "Test the mean")}
          value={testing.testsSd}
          onChange={testing.setTestsSd}
        />
      )}
      <TestForm test={testing.test} />
    </Card>
  );
}

function SizeSection({ view: { typed, sizing } }: SectionProps): ReactElement {
  return (
    <Card lead title="How many values do I need?">
      <LevelChips />
      <SampleSizeForm size={sizing.size}>
        {sizing.expected ? (
          <LabeledInput {...sizing.expected} />
        ) : (
          <ThemedText variant="small" color="secondary">
            {`It needs only the ${typed.sampleCount === 1 ? "SD" : "two SDs"} above.`}
          </ThemedText>
        )}
      </SampleSizeForm>
    </Card>
  );
}

const SECTIONS = { Interval: IntervalSection, Test: TestSection, "Sample size": SizeSection };

export function SummaryScreen(): ReactElement {
  const view = useSummary();
  const { section, report, refused } = view;
  const saved = savedSummaryRows(useContentsByFolder(), useActiveFolder().folder.id);
  const OpenSection = SECTIONS[section];
  return (
    <Page
      title="From a summary"
      toolbar={<SectionTabs names={SUMMARY_SECTIONS} value={section} onChange={view.setSection} />}
      scrollKey={section}
      footer={(report ?? refused) && <ResultBar report={report} refused={refused} sources={[]} />}
    >
      <SummaryForm typed={view.typed} mayFold={section !== "Interval"} />
      <OpenSection view={view} />
      <SavedList rows={saved} onOpen={useOpenSaved()} />
    </Page>
  );
}
