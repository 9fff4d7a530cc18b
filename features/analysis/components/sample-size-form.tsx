import type { PropsWithChildren, ReactElement } from "react";

import { useDecimals } from "@/core/state/services";
import { selectionPhrases } from "@/domain/reports/qualifiers";
import { type Report, showLine } from "@/domain/reports/report";
import type { SampleSizeView } from "@/features/analysis/hooks/use-sample-size";
import { isUnavailable } from "@/math";
import { Banner } from "@/shared/components/banner";
import { StatTile } from "@/shared/components/stat-tile";
import { LabeledInput } from "@/shared/forms/labeled-input";

import { CopyLine } from "./copy-line";

interface SampleSizeFormProps extends PropsWithChildren {
  readonly size: SampleSizeView;
  /** Of the sample whose spread the plan rests on. */
  readonly facts?: Report["params"];
}

export function SampleSizeForm({
  size: { margin, result },
  facts = [],
  children,
}: SampleSizeFormProps): ReactElement {
  const decimals = useDecimals();
  return (
    <>
      <LabeledInput {...margin} />
      {children}
      {result && isUnavailable(result) && (
        <Banner tone="caution" text={`No sample size: ${result.unavailable}.`} />
      )}
      {result && !isUnavailable(result) && (
        <>
          <StatTile
            label="Values needed"
            value={result.needed}
            note={showLine(result.basis, decimals)}
          />
          <CopyLine line={[...result.line, ...selectionPhrases(facts)]} label="Copy sample size" />
        </>
      )}
    </>
  );
}
