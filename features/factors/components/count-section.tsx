import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { screeSpec } from "@/domain/factors/charts";
import { countAdvice, type CountRule } from "@/domain/factors/counts";
import type { MatrixStudy } from "@/domain/factors/study";
import { eigenvalueTable } from "@/domain/factors/tables";
import { counted } from "@/domain/numbers/display";
import type { MatrixRecord } from "@/domain/records/index-records";
import type { Counting } from "@/features/factors/hooks/use-counts";
import type { FactorChoices } from "@/features/factors/hooks/use-factor-settings";
import { useStudyChart } from "@/features/factors/hooks/use-study-chart";
import { ChartView } from "@/shared/charts/chart-view";
import { Banner } from "@/shared/components/banner";
import { BelowTheFold } from "@/shared/components/below-the-fold";
import { Card } from "@/shared/components/card";
import { PillButton } from "@/shared/components/pill-button";
import { ProgressBar } from "@/shared/components/progress-bar";
import { StatTile } from "@/shared/components/stat-tile";
import { TextButton } from "@/shared/components/text-button";
import { ThemedText } from "@/shared/components/themed-text";
import { layout, TOUCH_TARGET } from "@/shared/theme/sizes";

import { FigureTable } from "./figure-table";
import { SampleSizeForm } from "./sample-size-form";

const FIRST_EIGENVALUES = 10;

interface RuleRowProps {
  readonly rule: CountRule;
  readonly choices: FactorChoices;
}

function RuleRow({ rule, choices: { settings, choose } }: RuleRowProps): ReactElement {
  const { name, meaning, count, factors } = rule;
  const inUse = settings.factors === factors || settings.factors === count;
  return (
    <View style={[layout.row, { minHeight: TOUCH_TARGET }]}>
      <View style={layout.fill}>
        <ThemedText variant="strong">{`${name}: ${count}`}</ThemedText>
        <ThemedText variant="small" color="secondary">
          {meaning}
        </ThemedText>
      </View>
      {inUse && (
        <ThemedText variant="tag" color="good">
          In use
        </ThemedText>
      )}
      {!inUse && count > 0 && (
        <TextButton label="Use" spoken={`Use ${name}`} onPress={() => choose({ factors })} />
      )}
    </View>
  );
}

interface CountSectionProps {
  readonly record: MatrixRecord;
  readonly examined: MatrixStudy;
  readonly counting: Counting;
  readonly choices: FactorChoices;
}

export function CountSection({
  record,
  examined,
  counting,
  choices,
}: CountSectionProps): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const { suggested, sentence, needsN, rules } = countAdvice(examined);
  const scree = useStudyChart(record, examined, screeSpec);
  const table = eigenvalueTable(examined);
  const rows = showsAll ? table.rows : table.rows.slice(0, FIRST_EIGENVALUES);
  const inUse = choices.settings.factors === suggested;
  return (
    <>
      <Card lead title="How many factors?">
        {!needsN && counting.progress !== undefined && (
          <ProgressBar label="Simulating" share={counting.progress} />
        )}
        <Banner tone="bad" text={counting.problem} />
        {suggested !== null && (
          <StatTile
            label="Suggested"
            value={counted(suggested, "factor")}
            note={inUse ? "In use" : undefined}
          />
        )}
        {sentence && <ThemedText>{sentence}</ThemedText>}
        {needsN && <SampleSizeForm record={record} />}
        {suggested !== null && !inUse && (
          <PillButton
            label={`Use ${counted(suggested, "factor")}`}
            onPress={() => choices.choose({ factors: suggested })}
          />
        )}
        {rules.map((rule) => (
          <RuleRow key={rule.name} rule={rule} choices={choices} />
        ))}
      </Card>
      <BelowTheFold>
        <Card title="Eigenvalues">
          <ChartView {...scree} />
          <FigureTable table={{ ...table, rows }} />
          {rows.length < table.rows.length && (
            <TextButton
              label={`Show all ${table.rows.length} eigenvalues`}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Card>
      </BelowTheFold>
    </>
  );
}
