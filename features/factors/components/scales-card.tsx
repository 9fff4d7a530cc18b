import type { ReactElement } from "react";
import { View } from "react-native";

import { addDerivedSamples, rebuildStaleSamples } from "@/core/library/derived-samples";
import { useStack } from "@/core/navigation";
import { useContentsByFolder, useServices } from "@/core/state/services";
import { factorScales } from "@/domain/factors/factor-scales";
import { savedScores, scoreRecipes } from "@/domain/factors/factor-scores";
import { METHODS } from "@/domain/factors/methods";
import type { FactorStudy } from "@/domain/factors/study";
import { listed } from "@/domain/listed";
import { quoted } from "@/domain/numbers/token";
import type { MatrixRecord, SampleRecord } from "@/domain/records/index-records";
import { currentSources, isStale } from "@/domain/records/sources";
import { Banner } from "@/shared/components/banner";
import { Card } from "@/shared/components/card";
import { PillButton } from "@/shared/components/pill-button";
import { TextButton } from "@/shared/components/text-button";
import { ThemedText } from "@/shared/components/themed-text";
import { useAsyncAction } from "@/shared/hooks/use-async-action";
import { layout } from "@/shared/theme/sizes";

interface ScalesCardProps {
  readonly record: MatrixRecord;
  readonly study: FactorStudy;
}

interface SaveScoresProps extends ScalesCardProps {
  /** Any sample of the table that the scores join. */
  readonly beside: SampleRecord;
}

function SaveScores({ record, study, beside }: SaveScoresProps): ReactElement {
  const { library } = useServices();
  const all = useContentsByFolder();
  const { runAction, busy, problem } = useAsyncAction();
  const samples = all[beside.folderId]?.samples ?? [];
  const recipes = scoreRecipes(record, study);
  const saved = recipes.flatMap(({ recipe }) => savedScores(samples, recipe) ?? []);
  const missing = recipes.filter(({ recipe }) => !savedScores(samples, recipe));
  const staleIds = saved.filter((sample) => isStale(all, sample)).map(({ id }) => id);
  const scores = `${METHODS[study.settings.method].unit.toLowerCase()} scores`;
  const save = async (): Promise<void> => {
    await rebuildStaleSamples(library, staleIds);
    await addDerivedSamples(library, beside, missing);
  };
  const names = listed(saved.map(({ name }) => quoted(name)));
  return missing.length + staleIds.length === 0 ? (
    <Banner tone="good" text={`The ${scores} are among your samples: ${names}.`} />
  ) : (
    <>
      <PillButton
        variant="outlined"
        label={`${missing.length > 0 ? "Save" : "Rebuild the"} ${scores}`}
        disabled={busy}
        onPress={() => runAction(save)}
      />
      <Banner tone="bad" text={problem} />
    </>
  );
}

/** Only a matrix that still has its samples has scales or scores. */
export function ScalesCard({ record, study }: ScalesCardProps): ReactElement | null {
  const stack = useStack();
  const first = currentSources(useContentsByFolder(), record)?.[0];
  if (!first || !("tableId" in first) || record.origin !== "computed") {
    return null;
  }
  const scales = factorScales(record, study);
  const hasTable = !record.pairedByPosition;
  return scales.length === 0 && !hasTable ? null : (
    <Card title="Scales and scores">
      {scales.map(({ title, name, items, itemNames }) => (
        <View key={title} style={layout.row}>
          <View style={layout.fill}>
            <ThemedText variant="strong">{title}</ThemedText>
            <ThemedText variant="small" color="secondary">
              {itemNames}
            </ThemedText>
          </View>
          <TextButton
            label="Make a scale"
            spoken={`Make a scale of ${title}`}
            onPress={() => stack.navigate("Scale", { name, items })}
          />
        </View>
      ))}
      {hasTable && <SaveScores record={record} study={study} beside={first} />}
    </Card>
  );
}
