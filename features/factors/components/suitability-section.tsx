import type { ReactElement } from "react";

import type { MatrixStudy } from "@/domain/factors/study";
import { suitability } from "@/domain/factors/suitability";
import type { MatrixRecord } from "@/domain/records/index-records";
import { Banner } from "@/shared/components/banner";
import { BelowTheFold } from "@/shared/components/below-the-fold";
import { Card } from "@/shared/components/card";
import { ThemedText } from "@/shared/components/themed-text";

import { FigureTable } from "./figure-table";
import { SampleSizeForm } from "./sample-size-form";

interface SuitabilitySectionProps {
  readonly record: MatrixRecord;
  readonly examined: MatrixStudy;
}

export function SuitabilitySection({ record, examined }: SuitabilitySectionProps): ReactElement {
  const { tone, verdict, reasons, needsN, overall, byVariable } = suitability(examined);
  return (
    <>
      <Card lead title="Is the matrix suitable?">
        <Banner tone={tone} text={verdict} />
        <ThemedText>{reasons.join(" ")}</ThemedText>
        {needsN && <SampleSizeForm record={record} />}
        <FigureTable table={{ ...overall, caption: "" }} />
      </Card>
      {byVariable && (
        <BelowTheFold>
          <Card>
            <FigureTable table={byVariable} />
          </Card>
        </BelowTheFold>
      )}
    </>
  );
}
