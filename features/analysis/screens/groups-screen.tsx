import type { PropsWithChildren, ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import type { ScreenProps } from "@/core/navigation";
import { useActiveFolder } from "@/core/state/services";
import { useChoice } from "@/core/state/use-choice";
import type { Grouping } from "@/domain/groups/groupings";
import type { SampleRecord } from "@/domain/records/index-records";
import { oldestFirst } from "@/domain/tables/sample";
import { FiguresPage } from "@/features/analysis/components/figures-page";
import { GroupConclusion, GroupTables } from "@/features/analysis/components/group-cards";
import { LevelChips } from "@/features/analysis/components/level-chips";
import { ReportCharts } from "@/features/analysis/components/report-charts";
import { ResultBar } from "@/features/analysis/components/result-bar";
import { SplitCard } from "@/features/analysis/components/split-card";
import { useGroupings } from "@/features/analysis/hooks/use-groupings";
import { type GroupsView, useGroups } from "@/features/analysis/hooks/use-groups";
import { BelowTheFold } from "@/shared/components/below-the-fold";
import { Card } from "@/shared/components/card";
import { Fold } from "@/shared/components/fold";
import { LoadingPage } from "@/shared/components/loading-page";
import { ReportNote } from "@/shared/components/report-note";
import { TextButton } from "@/shared/components/text-button";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { Withheld } from "@/shared/forms/withheld";
import { useColors } from "@/shared/theme/colors";

const TITLE = "By group";

interface LeadCardProps {
  readonly view: GroupsView;
}

function LeadCard({
  view: { study, result, noResult, problem },
}: LeadCardProps): ReactElement | null {
  const { accent } = useColors();
  if (!study) {
    return problem ? null : <ActivityIndicator aria-label="Loading" color={accent} />;
  }
  return (
    <Card lead>
      <Withheld because={noResult}>{result && <GroupConclusion result={result} />}</Withheld>
      <LevelChips />
      {result && <ReportCharts report={result.report} />}
    </Card>
  );
}

interface GroupsPageProps extends PropsWithChildren {
  readonly samples: readonly SampleRecord[];
  readonly grouping?: Grouping;
}

function GroupsPage({ samples, grouping, children }: GroupsPageProps): ReactElement {
  const view = useGroups(samples, grouping?.id);
  const { study, result, refused } = view;
  return (
    <FiguresPage
      samples={samples}
      title={TITLE}
      subtitle={
        grouping
          ? `${samples[0].name} by ${grouping.name}`
          : `${samples.length} samples, as independent groups`
      }
      problem={view.problem}
      action={result && <TextButton label="Report" onPress={view.sharePage} />}
      footer={
        study && (
          <ResultBar report={result?.report ?? null} refused={refused} sources={study.records} />
        )
      }
    >
      {children}
      <LeadCard view={view} />
      <BelowTheFold>
        {result && <GroupTables result={result} />}
        {study && grouping && <SplitCard sample={samples[0]} study={study} />}
      </BelowTheFold>
      {result && <ReportNote {...view.note} onReport={view.sharePage} />}
    </FiguresPage>
  );
}

interface GroupedSampleProps {
  readonly sample: SampleRecord;
}

function GroupedSample({ sample }: GroupedSampleProps): ReactElement {
  const groupings = useGroupings(sample, "all");
  const [chosenId, choose] = useChoice(sample.id, "grouped by", "");
  const grouping = groupings?.find(({ id }) => id === chosenId) ?? groupings?.[0];
  if (!groupings || !grouping) {
    return (
      <LoadingPage title={TITLE} problem={groupings && "This table has no column of groups."} />
    );
  }
  return (
    <GroupsPage samples={[sample]} grouping={grouping}>
      {groupings.length > 1 && (
        <Fold title="Group by" detail={grouping.name}>
          <ChoiceChips
            hideLabel
            label="Group by"
            options={groupings}
            nameOf={({ name }) => name}
            value={grouping}
            onChange={({ id }) => choose(id)}
          />
        </Fold>
      )}
    </GroupsPage>
  );
}

export function GroupsScreen({ route: { params } }: ScreenProps<"Groups">): ReactElement {
  const { contents } = useActiveFolder();
  const samples = oldestFirst(
    contents?.samples.filter(({ id }) => params.sampleIds.includes(id)) ?? [],
  );
  if (samples.length < params.sampleIds.length) {
    return <LoadingPage title={TITLE} problem="A sample has been deleted." />;
  }
  return samples.length === 1 ? (
    <GroupedSample sample={samples[0]} />
  ) : (
    <GroupsPage samples={samples} />
  );
}
