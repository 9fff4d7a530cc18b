import type { PropsWithChildren, ReactElement } from "react";

import { showCount } from "@/domain/numbers/display";
import type { SampleSizeView } from "@/features/analysis/hooks/use-sample-size";
import { isUnavailable } from "@/math";
import { Banner } from "@/shared/components/banner";
import { StatTile } from "@/shared/components/stat-tile";
import { LabeledInput } from "@/shared/forms/labeled-input";

import { CopyLine } from "./copy-line";

interface SampleSizeFormProps extends PropsWithChildren {
  readonly size: SampleSizeView;
}

export function SampleSizeForm({
  size: { margin, result },
  children,
}: SampleSizeFormProps): ReactElement {
  return (
    <>
      <LabeledInput {...margin} />
      {children}
      {result && isUnavailable(result) && (
        <Banner tone="caution" text={`No sample size: ${result.unavailable}.`} />
      )}
      {result && !isUnavailable(result) && (
        <>
          <StatTile label="Values needed" value={`n = ${showCount(result.n)}`} />
          <CopyLine line={result.line} label="Copy sample size" />
        </>
      )}
    </>
  );
}
