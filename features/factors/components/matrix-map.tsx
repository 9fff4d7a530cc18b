import { type ReactElement, useMemo, useState } from "react";
import { type GestureResponderEvent, Pressable, View } from "react-native";

import { useStack } from "@/core/navigation";
import { useActiveFolder, useDecimals } from "@/core/state/services";
import { useChoice } from "@/core/state/use-choice";
import { useLevelChoice } from "@/core/state/use-levels";
import { type HeatMap, heatMapChart, heatMapGrid, pairAt } from "@/domain/charts/heat-map";
import type { FactorStudy } from "@/domain/factors/study";
import { cellName } from "@/domain/records/matrix";
import { factorBlocks, knownOfCell } from "@/domain/relation/matrix-cells";
import { showLine } from "@/domain/reports/report";
import type { StoredMatrix } from "@/features/factors/hooks/use-matrix";
import { ChartView } from "@/shared/charts/chart-view";
import { BottomSheet } from "@/shared/components/bottom-sheet";
import { useCardContentWidth } from "@/shared/components/card";
import { Fold } from "@/shared/components/fold";
import { PillButton } from "@/shared/components/pill-button";
import { ThemedText } from "@/shared/components/themed-text";
import { Chip } from "@/shared/forms/chips";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { useMeasuredWidth } from "@/shared/hooks/use-measured-width";
import { layout } from "@/shared/theme/sizes";

type Pair = readonly [x: number, y: number];

interface MapProps {
  readonly map: HeatMap;
  readonly onPair: (pair: Pair) => void;
}

/** A browser's click has an offset where a phone's touch has a location. */
function pointOf({ nativeEvent }: GestureResponderEvent): Pair {
  const { offsetX = 0, offsetY = 0 } = nativeEvent as { offsetX?: number; offsetY?: number };
  return [nativeEvent.locationX ?? offsetX, nativeEvent.locationY ?? offsetY];
}

function TappableMap({ map, onPair }: MapProps): ReactElement {
  const [width, onLayout] = useMeasuredWidth(useCardContentWidth());
  const chart = useMemo(() => heatMapChart(map), [map]);
  const grid = heatMapGrid(map, width);
  const { left, top, side } = grid;
  return (
    <View onLayout={onLayout}>
      <ChartView {...chart} />
      {!grid.isNamed && (
        <ThemedText variant="small" color="secondary">
          {map.blocks
            .flat()
            .map((place, i) => `${i + 1}\u00a0${map.varNames[place]}`)
            .join(" · ")}
        </ThemedText>
      )}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={{ position: "absolute", left, top, width: side, height: side }}
        onPress={(event) => onPair(pairAt(map, grid, pointOf(event)))}
      />
    </View>
  );
}

/** The way to a cell for a screen reader, and where the cells are too small for a finger. */
function PairChooser({ map: { blocks, varNames }, onPair }: MapProps): ReactElement {
  const order = blocks.flat();
  const [x, setX] = useState(order[0]);
  const [picked, setY] = useState(order[1]);
  const others = order.filter((place) => place !== x);
  const y = others.includes(picked) ? picked : others[0];
  const nameOf = (place: number): string => `${order.indexOf(place) + 1}. ${varNames[place]}`;
  return (
    <>
      <ChoiceChips
        label="First variable"
        options={order}
        nameOf={nameOf}
        value={x}
        onChange={setX}
      />
      <ChoiceChips
        label="Second variable"
        options={others}
        nameOf={nameOf}
        value={y}
        onChange={setY}
      />
      <PillButton label="Show this pair" onPress={() => onPair([x, y])} />
    </>
  );
}

interface MatrixMapProps extends StoredMatrix {
  /** Null while there is no solution to order by. */
  readonly study: FactorStudy | null;
}

/** The heat map. A cell opens its two samples, or without them, says what the matrix knows. */
export function MatrixMap({ record, content, study }: MatrixMapProps): ReactElement {
  const stack = useStack();
  const { contents } = useActiveFolder();
  const { picked: confidence } = useLevelChoice();
  const decimals = useDecimals();
  const [byFactor, setByFactor] = useChoice(record.id, "ordered by factor", false);
  const [described, describe] = useState<Pair | null>(null);
  const ordering = byFactor ? study : null;
  const map = useMemo(
    () => ({ ...content, blocks: factorBlocks(content, ordering) }),
    [content, ordering],
  );
  const open = ([x, y]: Pair): void => {
    const sampleIds = [x, y].map((place) => record.sourceSampleIds[place]);
    const hasData =
      record.sourceSampleIds.length === record.k &&
      sampleIds.every((id) => contents?.samples.some((sample) => sample.id === id));
    if (x !== y && hasData) {
      stack.navigate("Related", { sampleIds, matrixR: content.values[x][y] });
    } else if (x !== y) {
      describe([x, y]);
    }
  };
  const known =
    described && knownOfCell(record, content.values[described[0]][described[1]], confidence);
  return (
    <>
      <TappableMap map={map} onPair={open} />
      <View style={layout.row}>
        <ThemedText variant="small" color="secondary" style={layout.fill}>
          Tap a cell for its pair.
        </ThemedText>
        {study && record.k > 2 && (
          <Chip
            label="Order by factor"
            role="checkbox"
            checked={byFactor}
            onPress={() => setByFactor(!byFactor)}
          />
        )}
      </View>
      <Fold title="Choose a pair by name">
        <PairChooser key={record.k} map={map} onPair={open} />
      </Fold>
      {described && known && (
        <BottomSheet
          title={cellName(content.varNames, ...described)}
          onClose={() => describe(null)}
        >
          <ThemedText variant="strong">{showLine(known.line, decimals)}</ThemedText>
          <ThemedText color="secondary">{known.lack}</ThemedText>
        </BottomSheet>
      )}
    </>
  );
}
