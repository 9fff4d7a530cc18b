import type { ReactElement } from "react";

import type { IntervalView } from "@/features/analysis/hooks/use-interval";
import { isUnavailable } from "@/math";
import { Banner } from "@/shared/components/banner";
import { TextButton } from "@/shared/components/text-button";
import { useDoubleTapGuard } from "@/shared/hooks/use-double-tap-guard";

interface OutlierActionsProps {
  readonly interval: IntervalView;
  /** What is left out, in words; empty if nothing. */
  readonly excluded: string;
  readonly onExclude: (rows: readonly number[]) => void;
  readonly onInclude?: () => void;
}

/** Excludes the values that the caution names, and includes them again. */
export function OutlierActions({
  interval: { result },
  excluded,
  onExclude,
  onInclude,
}: OutlierActionsProps): ReactElement {
  const outliers = result && !isUnavailable(result) && result.caution?.outliers;
  // After values are excluded, the next button may take the same place.
  const { resting, guarded } = useDoubleTapGuard();
  return (
    <>
      {outliers && (
        <TextButton
          label={`Exclude ${outliers.name}`}
          disabled={resting}
          onPress={() => guarded(() => onExclude(outliers.rows))}
        />
      )}
      {excluded !== "" && (
        <>
          <Banner tone="accent" text={`Excluded: ${excluded}.`} />
          {onInclude && (
            <TextButton
              label="Include again"
              disabled={resting}
              onPress={() => guarded(onInclude)}
            />
          )}
        </>
      )}
    </>
  );
}
