import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";

import { solutionWarnings } from "@/domain/factors/factor-report";
import { loadingsView } from "@/domain/factors/loadings";
import { METHODS } from "@/domain/factors/methods";
import type { FactorStudy } from "@/domain/factors/study";
import { explainedVariance, extractionTables, obliqueTables } from "@/domain/factors/tables";
import { counted, showFixed } from "@/domain/numbers/display";
import type { FactorChoices } from "@/features/factors/hooks/use-factor-settings";
import { Banner } from "@/shared/components/banner";
import { BelowTheFold } from "@/shared/components/below-the-fold";
import { Card } from "@/shared/components/card";
import { TextButton } from "@/shared/components/text-button";
import { ThemedText } from "@/shared/components/themed-text";
import { layout } from "@/shared/theme/sizes";

import { FigureTable } from "./figure-table";
import { DisplaySheet, NamesSheet } from "./loadings-sheets";
import { LoadingsTable } from "./loadings-table";

interface LoadingsSectionProps {
  readonly study: FactorStudy;
  readonly choose: FactorChoices["choose"];
}

function LoadingsCard({ study, choose }: LoadingsSectionProps): ReactElement {
  const [sheet, setSheet] = useState<"names" | "display" | null>(null);
  const view = useMemo(() => loadingsView(study), [study]);
  const { method, sorted, cutoff } = study.settings;
  const kept = counted(view.columns.length, METHODS[method].unit.toLowerCase());
  const named = view.columns.filter(({ name }) => name !== "").map(({ title }) => title);
  const hidden = cutoff > 0 ? `Loadings under ${showFixed(cutoff, 2)} are hidden. ` : "";
  const sheetProps = { study, choose, onClose: () => setSheet(null) };
  return (
    <Card compact title={view.caption}>
      {[...study.facts.remarks, ...solutionWarnings(study)].map((note) => (
        <Banner key={note} tone="caution" text={note} />
      ))}
      <ThemedText variant="small" color="secondary">
        {`${kept} · ${showFixed(explainedVariance(study), 1)}% of variance`}
      </ThemedText>
      <View style={[layout.wrap, { justifyContent: "space-between", marginVertical: -10 }]}>
        <TextButton label="Name the factors" onPress={() => setSheet("names")} />
        <TextButton label="Display" onPress={() => setSheet("display")} />
      </View>
      <LoadingsTable view={view} isSorted={sorted} />
      {[named.join(" · "), `${hidden}h² is the communality.`, ...view.marks]
        .filter(Boolean)
        .map((line) => (
          <ThemedText key={line} variant="small" color="secondary">
            {line}
          </ThemedText>
        ))}
      {sheet === "names" && <NamesSheet {...sheetProps} columns={view.columns} />}
      {sheet === "display" && <DisplaySheet {...sheetProps} />}
    </Card>
  );
}

export function LoadingsSection({ study, choose }: LoadingsSectionProps): ReactElement {
  const oblique = obliqueTables(study);
  const [extracted, ...others] = extractionTables(study);
  return (
    <>
      <LoadingsCard study={study} choose={choose} />
      <BelowTheFold>
        {oblique && (
          <Card>
            <FigureTable table={oblique.correlations} />
            <FigureTable folded table={oblique.structure} />
          </Card>
        )}
        <Card>
          <FigureTable table={extracted} />
          {others.map((table) => (
            <FigureTable key={table.caption} folded table={table} />
          ))}
        </Card>
      </BelowTheFold>
    </>
  );
}
