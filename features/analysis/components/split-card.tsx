import type { ReactElement } from "react";

import { addDerivedSamples, rebuildStaleSamples } from "@/core/library/derived-samples";
import { useContentsByFolder, useServices } from "@/core/state/services";
import type { GroupStudy } from "@/domain/groups/group-study";
import { missingSplits, splitSamples } from "@/domain/groups/split";
import type { SampleRecord } from "@/domain/records/index-records";
import { isStale } from "@/domain/records/sources";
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
  const all = useContentsByFolder();
  const samples = all[sample.folderId]?.samples ?? [];
  const recipes = missingSplits(study, samples);
  const staleIds = splitSamples(study, samples).flatMap((one) => (isStale(all, one) ? one.id : []));
  const { runAction, busy, problem } = useAsyncAction();
  const large = study.groups.filter(({ summary }) => summary).length;
  const each = large < study.groups.length ? "Each group of at least 2 values" : "Each group";
  if (large === 0) {
    return null;
  }
  if (recipes.length === 0 && staleIds.length > 0) {
    return (
      <Card compact>
        <Banner tone="caution" text="The samples split from these groups are stale." />
        <PillButton
          variant="outlined"
          label="Rebuild them"
          disabled={busy}
          onPress={() => runAction(() => rebuildStaleSamples(library, staleIds))}
        />
        <Banner tone="bad" text={problem} />
      </Card>
    );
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
