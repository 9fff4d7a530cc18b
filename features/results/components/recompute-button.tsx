import type { ReactElement } from "react";

import { canRecompute, recomputeResult } from "@/core/library/recompute";
import { useStack } from "@/core/navigation";
import { useContentsByFolder, useServices } from "@/core/state/services";
import type { ResultRecord } from "@/domain/records/index-records";
import { Banner } from "@/shared/components/banner";
import { PillButton } from "@/shared/components/pill-button";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

interface RecomputeButtonProps {
  readonly record: ResultRecord;
}

export function RecomputeButton({ record }: RecomputeButtonProps): ReactElement | false {
  const { library } = useServices();
  const stack = useStack();
  const { runAction, busy, problem } = useAsyncAction();
  const recompute = async (): Promise<void> =>
    stack.setParams({ id: await recomputeResult(library, record) });
  return (
    canRecompute(useContentsByFolder(), record) && (
      <>
        <PillButton
          label="Rebuild as a new result"
          disabled={busy}
          onPress={() => runAction(recompute)}
        />
        <Banner tone="bad" text={problem} />
      </>
    )
  );
}
