import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useDecimals } from "@/core/state/services";
import type { SampleRecord } from "@/domain/records/index-records";
import { showLine } from "@/domain/reports/report";
import type { ItemFigures } from "@/domain/scales/scale-result";
import { rangeText } from "@/domain/scales/scale-score";
import type { ListedItem, ScaleItems, ScaleView } from "@/features/analysis/hooks/use-scale";
import { Card } from "@/shared/components/card";
import { Fold } from "@/shared/components/fold";
import { region } from "@/shared/components/region";
import { TextButton } from "@/shared/components/text-button";
import { ThemedText } from "@/shared/components/themed-text";
import { ChipGroup } from "@/shared/forms/chips";
import { LabeledInput } from "@/shared/forms/labeled-input";
import { firstRefused } from "@/shared/forms/number-input";
import { useColors } from "@/shared/theme/colors";
import { layout } from "@/shared/theme/sizes";

interface ItemRowProps {
  readonly item: ListedItem;
  readonly name: string;
  readonly figures?: ItemFigures;
  readonly onChange: (item: ListedItem) => void;
}

function ItemRow({ item, name, figures, onChange }: ItemRowProps): ReactElement {
  const { border } = useColors();
  const decimals = useDecimals();
  const { reversed, leftOut } = item;
  const line = figures
    ? ["Item–rest r ", figures.itemRest, " · α\u00a0without\u00a0it ", figures.alphaWithout]
    : [leftOut ? "Left out" : "…"];
  const turn = reversed ? "Unreverse" : "Reverse";
  const move = leftOut ? "Put back" : "Leave out";
  return (
    <View {...region(name)} style={[styles.row, { borderColor: border }]}>
      <View style={[layout.wrap, styles.head]}>
        <ThemedText variant="strong" color={leftOut ? "secondary" : "text"} style={styles.name}>
          {reversed ? `${name} (reversed)` : name}
        </ThemedText>
        <View style={layout.row}>
          {!leftOut && (
            <TextButton
              label={turn}
              spoken={`${turn} ${name}`}
              onPress={() => onChange({ ...item, reversed: !reversed })}
            />
          )}
          <TextButton
            label={move}
            spoken={`${move} ${name}`}
            onPress={() => onChange({ ...item, leftOut: !leftOut })}
          />
        </View>
      </View>
      <ThemedText variant="small" color="secondary">
        {showLine(line, decimals)}
      </ThemedText>
      {figures?.isOpposed && (
        <ThemedText variant="tag" color="bad">
          Runs against the rest
        </ThemedText>
      )}
    </View>
  );
}

interface ScaleItemsCardProps {
  readonly items: ScaleItems;
  readonly view: ScaleView;
  /** The items, and those that can be added. */
  readonly samples: readonly SampleRecord[];
}

export function ScaleItemsCard({ items, view, samples }: ScaleItemsCardProps): ReactElement {
  const { study, result, lowest, highest } = view;
  const others = samples.filter(({ id }) => !items.listed.some(({ sampleId }) => sampleId === id));
  return (
    <Card compact title="Items">
      <View>
        {items.listed.map((item) => (
          <ItemRow
            key={item.sampleId}
            item={item}
            name={samples.find(({ id }) => id === item.sampleId)?.name ?? "Deleted sample"}
            figures={result?.items.find(({ id }) => id === item.sampleId)}
            onChange={items.change}
          />
        ))}
      </View>
      {others.length > 0 && (
        <Fold title="Add items">
          <ChipGroup
            label="Other samples"
            chips={others.map(({ id, name }) => ({
              role: "checkbox",
              label: name,
              checked: false,
              onPress: () => items.add(id),
            }))}
          />
        </Fold>
      )}
      <Fold
        title="Answer range"
        detail={study && !view.refused ? rangeText(study.range) : undefined}
        problem={firstRefused([lowest, highest])?.reason}
      >
        <ThemedText variant="small" color="secondary">
          A reversed answer is the lowest plus the highest, less the answer. Type the
          questionnaire’s ends if no one gave those answers.
        </ThemedText>
        <LabeledInput {...lowest.props} placeholder="From the answers" />
        <LabeledInput {...highest.props} placeholder="From the answers" />
        {view.noResult && <ThemedText variant="small">{view.noResult}</ThemedText>}
      </Fold>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, paddingBottom: 10 },
  head: { alignItems: "center" },
  name: { flexGrow: 1, flexShrink: 1, paddingVertical: 4 },
});
