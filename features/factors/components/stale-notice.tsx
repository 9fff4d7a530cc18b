import type { ReactElement } from "react";

import { useStack } from "@/core/navigation";
import { useContentsByFolder, useIsStale } from "@/core/state/services";
import type { MatrixRecord } from "@/domain/records/index-records";
import { currentSources } from "@/domain/records/sources";
import { STALE_NOTE } from "@/domain/reports/staleness";
import { Banner } from "@/shared/components/banner";
import { PillButton } from "@/shared/components/pill-button";

interface StaleNoticeProps {
  readonly record: MatrixRecord;
}

export function StaleNotice({ record }: StaleNoticeProps): ReactElement | false {
  const stack = useStack();
  const hasSamples = (currentSources(useContentsByFolder(), record)?.length ?? 0) > 0;
  const rebuild = (): void =>
    stack.navigate("Correlation", { sampleIds: record.sourceSampleIds, matrixId: record.id });
  return (
    useIsStale(record) && (
      <>
        <Banner tone="caution" text={STALE_NOTE} />
        {hasSamples && <PillButton label="Rebuild from its samples" onPress={rebuild} />}
      </>
    )
  );
}
