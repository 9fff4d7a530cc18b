import type { ReactElement } from "react";

import { modelFit } from "@/domain/factors/model-fit";
import { type FactorStudy, isPolychoric } from "@/domain/factors/study";
import type { MatrixRecord } from "@/domain/records/index-records";
import { Card } from "@/shared/components/card";
import { ThemedText } from "@/shared/components/themed-text";

import { FigureTable } from "./figure-table";
import { SampleSizeForm } from "./sample-size-form";

interface FitSectionProps {
  readonly record: MatrixRecord;
  readonly study: FactorStudy;
}

export function FitSection({ record, study }: FitSectionProps): ReactElement {
  const { line, sentences, needsN, indices, residuals } = modelFit(study);
  return (
    <>
      <Card lead title="How well does it fit?">
        <ThemedText selectable variant="strong">
          {line}
        </ThemedText>
        <ThemedText>{sentences.join(" ")}</ThemedText>
        {study.settings.method !== "maximumLikelihood" && !isPolychoric(study) && (
          <ThemedText variant="small" color="secondary">
            Maximum likelihood also gives χ², RMSEA and TLI.
          </ThemedText>
        )}
        {needsN && <SampleSizeForm record={record} />}
        <FigureTable table={{ ...indices, caption: "" }} />
      </Card>
      <Card>
        <FigureTable table={residuals} />
      </Card>
    </>
  );
}
