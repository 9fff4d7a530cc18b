import type { PropsWithChildren, ReactElement } from "react";

import type { ScreenProps } from "@/core/navigation";
import { shorten } from "@/domain/shorten";
import { DifferenceCard } from "@/features/analysis/components/difference-card";
import { FiguresPage, NAME_IN_SUBTITLE } from "@/features/analysis/components/figures-page";
import { IntervalCard } from "@/features/analysis/components/interval-card";
import { OutlierActions } from "@/features/analysis/components/outlier-actions";
import { RelatedPage } from "@/features/analysis/components/related-page";
import { ResultBar } from "@/features/analysis/components/result-bar";
import { TestForm } from "@/features/analysis/components/test-form";
import {
  type ComparisonView,
  type Design,
  useComparison,
} from "@/features/analysis/hooks/use-comparison";
import type { IntervalView } from "@/features/analysis/hooks/use-interval";
import type { TestView } from "@/features/analysis/hooks/use-test";
import { isUnavailable } from "@/math";
import { Banner } from "@/shared/components/banner";
import { Card } from "@/shared/components/card";
import { PillButton } from "@/shared/components/pill-button";
import { TextButton } from "@/shared/components/text-button";
import { ThemedText } from "@/shared/components/themed-text";
import { ChoiceChips } from "@/shared/forms/choice-chips";

const DESIGN_NAMES = { paired: "Paired", independent: "Independent", related: "Related" };

/** The interval, with the test's conclusion at the head of the line that is copied. */
function ledBy(test: TestView, interval: IntervalView): IntervalView {
  const { result } = interval;
  const conclusion = test.result?.conclusion;
  return result && !isUnavailable(result) && conclusion
    ? { ...interval, result: { ...result, line: [...conclusion.line, " ", ...result.line] } }
    : interval;
}

export function ComparisonScreen({ route: { params } }: ScreenProps<"Comparison">): ReactElement {
  const view = useComparison(params.sampleIds);
  const { design } = view;
  const designs = (
    <ChoiceChips<Design | null>
      hideLabel
      label="Design"
      options={["paired", "independent", "related"]}
      nameOf={(option) => DESIGN_NAMES[option ?? "paired"]}
      value={design}
      onChange={(option) => option && view.setDesign(option)}
    />
  );
  return design === "related" ? (
    <RelatedPage loaded={view.loaded}>{designs}</RelatedPage>
  ) : (
    <DifferencePage view={view}>{designs}</DifferencePage>
  );
}

function DifferencePage({
  view,
  children,
}: PropsWithChildren<{ readonly view: ComparisonView }>): ReactElement {
  const { samples, design, consent, study, report, refused } = view;
  return (
    <FiguresPage
      samples={samples}
      title="Compare"
      subtitle={samples.map(({ name }) => shorten(name, NAME_IN_SUBTITLE)).join(" − ")}
      action={<TextButton label="Swap" onPress={view.swap} />}
      footer={
        (report ?? refused) && <ResultBar report={report} refused={refused} sources={samples} />
      }
    >
      {children}
      {design === null && (
        <Card title="How were they measured?">
          <ThemedText>Paired: each row is one subject, measured twice.</ThemedText>
          <ThemedText>Independent: two separate groups.</ThemedText>
          <ThemedText>Related: whether one rises with the other.</ThemedText>
        </Card>
      )}
      <Banner tone="bad" text={view.problem} />
      {consent && (
        <Card>
          <Banner tone="caution" text={consent.question} />
          <PillButton label={consent.answer} onPress={view.agree} />
        </Card>
      )}
      {study && <DifferenceCard test={view.test} />}
      <IntervalCard
        interval={ledBy(view.test, view.interval)}
        remedies={
          <OutlierActions
            interval={view.interval}
            excluded={study?.excluded ?? ""}
            onExclude={view.excludePairs}
            onInclude={view.pairs?.hasExcluded ? view.includePairs : undefined}
          />
        }
      />
      {study && (
        <Card title="Test">
          <TestForm test={view.test} />
        </Card>
      )}
    </FiguresPage>
  );
}
