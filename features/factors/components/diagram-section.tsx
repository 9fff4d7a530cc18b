import type { ReactElement } from "react";

import { diagramSpec } from "@/domain/factors/charts";
import type { FactorStudy } from "@/domain/factors/study";
import type { MatrixRecord } from "@/domain/records/index-records";
import { useStudyChart } from "@/features/factors/hooks/use-study-chart";
import { ChartView } from "@/shared/charts/chart-view";
import { Card } from "@/shared/components/card";

interface DiagramSectionProps {
  readonly record: MatrixRecord;
  readonly study: FactorStudy;
}

export function DiagramSection({ record, study }: DiagramSectionProps): ReactElement {
  return (
    <Card compact hideTitle title="Diagram">
      <ChartView {...useStudyChart(record, study, diagramSpec)} />
    </Card>
  );
}
