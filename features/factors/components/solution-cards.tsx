import { memo, type ReactElement, useState } from "react";

import { USUAL_CUTOFF } from "@/domain/records/result-settings";
import type { Solution } from "@/features/factors/hooks/use-factorization";
import { ChartView } from "@/shared/charts/chart-view";
import { Banner } from "@/shared/components/banner";
import { BelowTheFold } from "@/shared/components/below-the-fold";
import { Card } from "@/shared/components/card";
import { DataGrid } from "@/shared/components/data-grid";
import { Fold } from "@/shared/components/fold";
import { TextButton } from "@/shared/components/text-button";
import { ThemedText } from "@/shared/components/themed-text";

const LEAST_EIGENVALUES = 5;

type SolutionCardsProps = Pick<Solution, "shown" | "charts" | "count">;

/** The loadings lead. What is seldom read is folded, and still in every export. */
export const SolutionCards = memo(function SolutionCards({
  shown,
  charts,
  count,
}: SolutionCardsProps): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const [loadings, eigenvalues, ...others] = shown.tables;
  const few = showsAll ? Infinity : Math.max(LEAST_EIGENVALUES, count + 1);
  return (
    <>
      <Card lead compact title="Solution">
        <ThemedText variant="small" color="secondary">
          {shown.subtitle}
        </ThemedText>
        {shown.notes.map((note) => (
          <Banner key={note} tone="caution" text={note} />
        ))}
        <DataGrid {...loadings} compact />
        <ThemedText variant="small" color="secondary">
          {`Loadings of ±${USUAL_CUTOFF} or beyond stand out. h² is the communality.`}
        </ThemedText>
      </Card>
      <BelowTheFold>
        <Card title="Variance">
          <DataGrid {...eigenvalues} rows={eigenvalues.rows.slice(0, few)} />
          {eigenvalues.rows.length > few && (
            <TextButton
              label={`Show all ${eigenvalues.rows.length} eigenvalues`}
              onPress={() => setShowsAll(true)}
            />
          )}
          {charts.map((chart, i) => (
            <ChartView key={i} {...chart} />
          ))}
          {others.map((table) => (
            <Fold key={table.caption} title={table.caption}>
              <DataGrid {...table} caption="" />
            </Fold>
          ))}
        </Card>
      </BelowTheFold>
    </>
  );
});
