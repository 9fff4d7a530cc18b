import type { ReactElement } from "react";
import { View } from "react-native";

import type { Result } from "@/features/distributions/hooks/use-calculator";
import { ChartView } from "@/shared/charts/chart-view";
import { Card } from "@/shared/components/card";
import { LabelValueRow } from "@/shared/components/label-value-row";
import { StatTile } from "@/shared/components/stat-tile";
import { ThemedText } from "@/shared/components/themed-text";
import { layout } from "@/shared/theme/sizes";

/** The page scrolls to its end. The figures come last, so that they are in view on any phone. */
export function AnswerCard({ title, moments, chart, figures, related }: Result): ReactElement {
  return (
    <Card lead title="Result">
      <View style={layout.tight}>
        <ThemedText>{title}</ThemedText>
        {moments.map((figure) => (
          <LabelValueRow key={figure.label} {...figure} />
        ))}
      </View>
      {chart ? (
        <ChartView {...chart} />
      ) : (
        <ThemedText color="secondary">This density is too narrow or too wide to draw.</ThemedText>
      )}
      {figures.map((figure) => (
        <StatTile key={figure.label} {...figure} />
      ))}
      {related.map(({ label, value, note }) => (
        <LabelValueRow key={label} label={label} value={value} detail={note} />
      ))}
    </Card>
  );
}
