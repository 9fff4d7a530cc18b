import type { ReactElement } from "react";

import { addDerivedSamples } from "@/core/library/derived-samples";
import { useContentsByFolder, useServices } from "@/core/state/services";
import type { GroupStudy } from "@/domain/groups/group-study";
import { missingSplits } from "@/domain/groups/split";
import type { SampleRecord } from "@/domain/records/index-records";
import { Banner } from "@/shared/components/banner";
import { Card } from "@/shared/components/card";
import { PillButton } from "@/shared/components/pill-button";
import { ThemedText } from "@/shared/components/themed-text";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

interface SplitCardProps {
  readonly sample: SampleRecord;
  readonly study: GroupStudy;
}

export function SplitCard({ sample, study }: SplitCardProps): ReactElement | null {
  const { library } = useServices();
  const recipes = missingSplits(study, useContentsByFolder()[sample.folderId]?.samples ?? []);
  const { runAction, busy, problem } = useAsyncAction();
  const large = study.groups.filter(({ summary }) => summary).length;
  const each = large < study.groups.length ? "Each group of at least 2 values" : "Each group";
  if (large === 0) {
    return null;
  }
  return recipes.length === 0 ? (
    <Banner tone="good" text={`${each} has its own sample in the list.`} />
  ) : (
    <Card compact>
      <ThemedText color="secondary">{`${each} can become a sample, to analyze like any other.`}</ThemedText>
      <PillButton
        variant="outlined"
        label="Split into samples"
        disabled={busy}
        onPress={() => runAction(() => addDerivedSamples(library, sample, recipes))}
      />
      <Banner tone="bad" text={problem} />
    </Card>
  );
}
