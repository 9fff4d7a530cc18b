import type { ReactElement } from "react";
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
  VirtualizedList,
} from "react-native";

import type { ScreenProps } from "@/core/navigation";
import type { LoadedSample } from "@/domain/analysis/sample-analysis";
import { showCount, showSampleSize } from "@/domain/numbers/display";
import { exactText } from "@/domain/numbers/token";
import { rowNoun } from "@/domain/tables/column";
import { useLoadedSample } from "@/features/analysis/hooks/use-loaded-sample";
import { useValues } from "@/features/analysis/hooks/use-values";
import { LoadingPage } from "@/shared/components/loading-page";
import { Page, useBottomRoom } from "@/shared/components/page";
import { TextButton } from "@/shared/components/text-button";
import { ThemedText } from "@/shared/components/themed-text";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { useColors } from "@/shared/theme/colors";
import { CONTROL_HEIGHT, GUTTER, layout } from "@/shared/theme/sizes";

interface ValuesPageProps {
  readonly sample: LoadedSample;
}

function ValuesPage({ sample }: ValuesPageProps): ReactElement {
  const { record, cells, excluded } = sample;
  const { isSorted, setSorted, count, rowAt, toggle, problem } = useValues(sample);
  const { border } = useColors();
  const height = CONTROL_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  const paddingBottom = useBottomRoom();
  const line = (row: number): ReactElement => {
    const isExcluded = excluded.includes(row);
    const isBlank = Number.isNaN(cells[row]);
    return (
      <View style={[layout.row, styles.row, { height, borderColor: border }]}>
        <ThemedText variant="cell" color="secondary" style={styles.number}>
          {showCount(row + 1)}
        </ThemedText>
        <ThemedText
          variant={isBlank ? "small" : "number"}
          color={isExcluded || isBlank ? "secondary" : "text"}
          style={[layout.fill, isExcluded && styles.struck]}
        >
          {isBlank ? "Blank" : exactText(cells[row])}
        </ThemedText>
        {!isBlank && (
          <TextButton
            label={isExcluded ? "Include" : "Exclude"}
            spoken={`${isExcluded ? "Include" : "Exclude"} ${rowNoun(record)} ${row + 1}`}
            onPress={() => toggle(row)}
          />
        )}
      </View>
    );
  };
  const order = (
    <ChoiceChips
      hideLabel
      label="Order"
      options={[false, true]}
      nameOf={(sorted) => (sorted ? "Sorted" : "As entered")}
      value={isSorted}
      onChange={setSorted}
    />
  );
  return (
    <Page
      hasList
      title="Values"
      subtitle={`${record.name} · ${showSampleSize(record)}`}
      problem={problem}
      toolbar={order}
    >
      {rowAt ? (
        <VirtualizedList<number>
          key={String(isSorted)}
          data={record}
          getItemCount={() => count}
          getItem={(_, index) => rowAt(index)}
          keyExtractor={String}
          getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
          renderItem={({ item }) => line(item)}
          initialNumToRender={16}
          windowSize={3}
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        />
      ) : (
        <ActivityIndicator aria-label="Sorting" />
      )}
    </Page>
  );
}

export function ValuesScreen({ route: { params } }: ScreenProps<"Values">): ReactElement {
  const { sample, problem } = useLoadedSample(params.sampleId);
  return sample ? <ValuesPage sample={sample} /> : <LoadingPage title="Values" problem={problem} />;
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  number: { minWidth: 36, textAlign: "right", paddingRight: 8 },
  struck: { textDecorationLine: "line-through" },
});
